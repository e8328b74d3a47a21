import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { BUILT_IN } from "@/domain/categories/builtIn";
import type { Place } from "@/domain/places/schema";
import { NEWEST_FIRST, sortPlaces } from "@/domain/places/search/sort";
import type { TripPlan } from "@/domain/schedule/plan";
import { listName } from "@/domain/trips/dates";
import { anchorsOf, nearestFirst } from "@/domain/trips/nearby";
import { formatDistance } from "@/domain/wording";
import { placesAtom } from "@/store/atoms";

/** Further off than this, a distance says less than the city does. */
const TOLD_METERS = 200_000;

/** The saved places in the order that a day, or the backup list, would want them. */
export function useNearestPlaces(
  plan: TripPlan,
  dayIndex: number | null,
  putsStaysFirst?: boolean,
) {
  const all = useAtomValue(placesAtom);
  return useMemo(() => {
    const used = new Map(
      [...plan.backup, ...plan.days.flatMap(day => day.stops)].map(
        ({ stop }) => [stop.placeId, stop.dayIndex],
      ),
    );
    const anchors = anchorsOf(plan, dayIndex);
    const near = anchors.length > 0 ? nearestFirst(all, anchors) : undefined;
    const places =
      near?.map(({ item }) => item) ?? sortPlaces(all, NEWEST_FIRST);
    // What is already planned would otherwise always be the nearest.
    const leads = (place: Place) =>
      putsStaysFirst
        ? place.categoryId === BUILT_IN.stay.id
        : !used.has(place.id) ||
          (dayIndex !== null && used.get(place.id) === null);
    const distances = new Map(
      near
        ?.filter(({ meters }) => meters > 0 && meters < TOLD_METERS)
        .map(({ item, meters }) => [item.id, meters]),
    );
    return {
      ordered: [
        ...places.filter(leads),
        ...places.filter(place => !leads(place)),
      ],
      anchor: anchors[0],
      isInTrip: (id: string) => used.has(id) || id === plan.home?.id,
      /** How far it is, and where the trip has it already. */
      remarkOn(id: string) {
        const [meters, where] = [distances.get(id), used.get(id)];
        return [
          meters && formatDistance(meters),
          where !== undefined && listName(where),
        ]
          .filter(Boolean)
          .join(" · ");
      },
    };
  }, [all, plan, dayIndex, putsStaysFirst]);
}
