import { chordMeters, type LatLng, toVector } from "@saved-places/common/geo";
import type { Place } from "@/domain/places/schema";
import { stopsOf, type TripPlan } from "@/domain/schedule/plan";

/** A sample of this many stops stands for a longer list. */
const MOST_ANCHORS = 12;

/** Where a list is: its stops and where the day starts, else the whole trip. */
export function anchorsOf(plan: TripPlan, dayIndex: number | null): Place[] {
  const start = dayIndex === null ? undefined : plan.days[dayIndex]?.start;
  const choices = [
    (dayIndex === null ? [] : stopsOf(plan, dayIndex))
      .map(({ place }) => place)
      .concat(start && start !== plan.home ? start : []),
    [...plan.days.flatMap(day => day.stops), ...plan.backup].map(
      ({ place }) => place,
    ),
  ];
  const places = choices.find(list => list.length > 0) ?? [];
  const step = Math.ceil(places.length / MOST_ANCHORS);
  return places.filter((_, index) => index % step === 0);
}

/** Each item with its distance to the closest anchor, nearest first. */
export function nearestFirst<Item extends LatLng>(
  items: readonly Item[],
  anchors: readonly LatLng[],
) {
  const vectors = anchors.map(toVector);
  return items
    .map(item => {
      const at = toVector(item);
      let meters = Number.MAX_VALUE;
      for (const anchor of vectors)
        meters = Math.min(meters, chordMeters(at, anchor));
      return { item, meters };
    })
    .sort((a, b) => a.meters - b.meters);
}
