import { BUILT_IN } from "@/domain/categories/builtIn";
import {
  type Change,
  type ChangeContext,
  editRecords,
} from "@/domain/data/change";
import type { Data } from "@/domain/data/data";
import { indexById } from "@/domain/data/grouping";
import { mendReferences } from "@/domain/data/references";
import type { Place } from "@/domain/places/schema";
import type { TripPlan } from "@/domain/schedule/plan";
import { byPosition, renumberStops } from "./positions";
import type { LegChoice, TripStop } from "./schema";
import { usualStayMinutes } from "./stays";

/** Every change that may move stops goes through here, which renumbers them. */
export const changeStops =
  (
    tripId: string,
    change: (own: TripStop[], context: ChangeContext, data: Data) => TripStop[],
  ): Change =>
  (data, context) => {
    const trip = data.trips.find(each => each.id === tripId);
    if (!trip) return data;
    const own = change(
      data.tripStops.filter(stop => stop.tripId === tripId),
      context,
      data,
    );
    const next = new Map(renumberStops(own).map(stop => [stop.id, stop]));
    // Records keep their order, so that only the touched pages are stored.
    const tripStops: TripStop[] = [];
    for (const stop of data.tripStops) {
      const kept = stop.tripId === tripId ? next.get(stop.id) : stop;
      if (kept) tripStops.push(kept);
      next.delete(stop.id);
    }
    const changed = {
      ...data,
      tripStops: tripStops.concat([...next.values()]),
    };
    const isStranded = own.some(stop => (stop.dayIndex ?? 0) >= trip.dayCount);
    return isStranded ? mendReferences(changed) : changed;
  };

const listOf = (own: readonly TripStop[], dayIndex: number | null) =>
  own.filter(stop => stop.dayIndex === dayIndex).sort(byPosition);

/** Puts stops at a position of a list; by default last, but before the hotel. */
function insert(
  own: TripStop[],
  stops: TripStop[],
  dayIndex: number | null,
  position?: number,
) {
  const ids = new Set(stops.map(stop => stop.id));
  const others = own.filter(stop => !ids.has(stop.id));
  const list = listOf(others, dayIndex);
  const endsAtHotel = dayIndex !== null && list.at(-1)?.isOvernight;
  list.splice(position ?? list.length - (endsAtHotel ? 1 : 0), 0, ...stops);
  return others
    .filter(stop => stop.dayIndex !== dayIndex)
    .concat(
      list.map((stop, at) =>
        stop.dayIndex === dayIndex && stop.position === at
          ? stop
          : { ...stop, dayIndex, position: at },
      ),
    );
}

const newStop = (id: string, tripId: string, place: Place): TripStop => ({
  id,
  tripId,
  placeId: place.id,
  dayIndex: null,
  position: 0,
  dwellMinutes: usualStayMinutes(place),
});

/** In the order of the ids, less any that have been deleted. */
function placesWith({ places }: Data, ids: readonly string[]): Place[] {
  const wanted = new Set(ids);
  const found = indexById(places.filter(({ id }) => wanted.has(id)));
  return ids.flatMap(id => found.get(id) ?? []);
}

/** Adds stops to a day, or to the backup list when `dayIndex` is null. */
export const addStops = (
  tripId: string,
  dayIndex: number | null,
  placeIds: readonly string[],
) =>
  changeStops(tripId, (own, { newId }, data) =>
    insert(
      own,
      placesWith(data, placeIds).map(place => newStop(newId(), tripId, place)),
      dayIndex,
    ),
  );

/** The one move behind dragging, the stop's menu, screen readers and remedies. */
export const moveStops = (
  tripId: string,
  ids: readonly string[],
  dayIndex: number | null,
  position?: number,
) =>
  changeStops(tripId, own =>
    insert(
      own,
      ids.flatMap(id => own.find(stop => stop.id === id) ?? []),
      dayIndex,
      position,
    ),
  );

/** Like `addStops`, but an idea on the backup list moves to the day instead. */
export const scheduleOrAdd = (
  { trip, backup }: TripPlan,
  dayIndex: number | null,
  placeIds: readonly string[],
) =>
  changeStops(trip.id, (own, { newId }, data) => {
    const ideas = new Map(
      dayIndex === null ? [] : backup.map(({ stop }) => [stop.placeId, stop]),
    );
    return insert(
      own,
      placesWith(data, placeIds).map(
        place => ideas.get(place.id) ?? newStop(newId(), trip.id, place),
      ),
      dayIndex,
    );
  });

export type StopPatch = Partial<
  Omit<TripStop, "id" | "tripId" | "placeId" | "editedAt">
>;

export const editStops = (
  tripId: string,
  patches: ReadonlyMap<string, StopPatch>,
) =>
  changeStops(tripId, own =>
    own.map(stop =>
      patches.has(stop.id) ? { ...stop, ...patches.get(stop.id) } : stop,
    ),
  );

export const editStop = ({ tripId, id }: TripStop, patch: StopPatch) =>
  editStops(tripId, new Map([[id, patch]]));

export const removeStop = ({ tripId, id }: TripStop) =>
  changeStops(tripId, own => own.filter(stop => stop.id !== id));

/** Sets how the leg to a stop is made; with no stop, the return home. */
export const chooseLeg = (
  tripId: string,
  arriving: TripStop | undefined,
  choice: LegChoice,
): Change =>
  arriving
    ? editStop(arriving, { arrivalLeg: choice })
    : data => ({
        ...data,
        trips: editRecords(data.trips, [tripId], () => ({
          returnLeg: choice,
        })),
      });

/**
 * Ticks a stop or takes its tick back. The first tick marks its place visited,
 * and taking that very tick back unmarks it.
 */
export const setStopDone =
  (stop: TripStop, isDone: boolean): Change =>
  (data, context) => {
    const doneAt = isDone ? (stop.doneAt ?? context.now) : undefined;
    const place = data.places.find(({ id }) => id === stop.placeId);
    const followsTick = place?.visitedAt === (isDone ? undefined : stop.doneAt);
    const places = followsTick
      ? editRecords(data.places, [stop.placeId], () => ({ visitedAt: doneAt }))
      : data.places;
    const tripStops = editRecords(data.tripStops, [stop.id], () => ({
      doneAt,
    }));
    return { ...data, places, tripStops };
  };

/** Ends a run of days with a 0-minute stop of its own, in place of their earlier hotel. The hotel leaves the backup list. */
export const sleepAt = (
  tripId: string,
  placeId: string,
  firstDay: number,
  nights: number,
) =>
  changeStops(tripId, (all, { newId }, data) => {
    const [place] = placesWith(data, [placeId]);
    if (!place) return all;
    const isHotel = (stop: TripStop) =>
      stop.placeId === place.id &&
      (stop.isOvernight ||
        (stop.dwellMinutes === 0 && place.categoryId === BUILT_IN.stay.id));
    let own = all;
    for (let dayIndex = firstDay; dayIndex < firstDay + nights; dayIndex++) {
      const list = listOf(own, dayIndex);
      const last = list.at(-1);
      const hotel =
        last && isHotel(last)
          ? last
          : (listOf(own, null).find(
              idea => isHotel(idea) && !idea.bookedTime,
            ) ?? {
              ...newStop(newId(), tripId, place),
              dwellMinutes: 0,
            });
      const rest = own.flatMap(stop => {
        if (stop.dayIndex !== dayIndex || !stop.isOvernight) return stop;
        // An earlier hotel that was given a stay remains, as a visit.
        return stop.dwellMinutes > 0 ? { ...stop, isOvernight: undefined } : [];
      });
      own = insert(
        rest,
        [{ ...hotel, isOvernight: true }],
        dayIndex,
        list.length,
      );
    }
    return own;
  });
