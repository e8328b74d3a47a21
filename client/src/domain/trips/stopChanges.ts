import {
  type Change,
  type ChangeContext,
  editRecords,
} from "@/domain/data/change";
import { mendReferences } from "@/domain/data/references";
import type { TripPlan } from "@/domain/schedule/plan";
import { byPosition, renumberStops } from "./positions";
import { DEFAULT_DWELL_MINUTES, type LegChoice, type TripStop } from "./schema";

/** Every change to stops goes through here, which renumbers them. */
const changeStops =
  (
    tripId: string,
    change: (own: TripStop[], context: ChangeContext) => TripStop[],
  ): Change =>
  (data, context) => {
    const trip = data.trips.find(each => each.id === tripId);
    if (!trip) return data;
    const own = change(
      data.tripStops.filter(stop => stop.tripId === tripId),
      context,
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

const newStop = (id: string, tripId: string, placeId: string): TripStop => ({
  id,
  tripId,
  placeId,
  dayIndex: null,
  position: 0,
  dwellMinutes: DEFAULT_DWELL_MINUTES,
});

/** Adds stops to a day, or to the backup list when `dayIndex` is null. */
export const addStops = (
  tripId: string,
  dayIndex: number | null,
  placeIds: readonly string[],
) =>
  changeStops(tripId, (own, { newId }) =>
    insert(
      own,
      placeIds.map(placeId => newStop(newId(), tripId, placeId)),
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
  changeStops(trip.id, (own, { newId }) => {
    const ideas = new Map(
      dayIndex === null ? [] : backup.map(({ stop }) => [stop.placeId, stop]),
    );
    return insert(
      own,
      placeIds.map(
        placeId => ideas.get(placeId) ?? newStop(newId(), trip.id, placeId),
      ),
      dayIndex,
    );
  });

export type StopPatch = Partial<
  Pick<TripStop, "dayIndex" | "position" | "dwellMinutes" | "arrivalLeg">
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

/** Ends a run of days with a 0-minute stop, in place of their earlier hotel. */
export const sleepAt = (
  tripId: string,
  placeId: string,
  firstDay: number,
  nights: number,
) =>
  changeStops(tripId, (all, { newId }) => {
    let own = all;
    for (let dayIndex = firstDay; dayIndex < firstDay + nights; dayIndex++) {
      const list = listOf(own, dayIndex);
      const last = list.at(-1);
      const same = last?.placeId === placeId ? last : undefined;
      const hotel = {
        ...(same ?? newStop(newId(), tripId, placeId)),
        dwellMinutes: 0,
        isOvernight: true,
      };
      const rest = own.filter(
        stop =>
          stop !== same && !(stop.dayIndex === dayIndex && stop.isOvernight),
      );
      own = insert(rest, [hotel], dayIndex, list.length);
    }
    return own;
  });
