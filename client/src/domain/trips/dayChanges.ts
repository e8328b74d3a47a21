import { type Change, editRecords } from "@/domain/data/change";
import { reorderDayKeys } from "@/domain/data/dayKeys";
import {
  endedTypedLegs,
  type TypedLeg,
  typedLegsOf,
} from "@/domain/schedule/fixedStops";
import {
  hotelOf,
  type PlannedStop,
  planDays,
  type TripPlan,
} from "@/domain/schedule/plan";
import type { TripDay, TripStop } from "./schema";
import { nightLike } from "./stays";
import { changeStops } from "./stopChanges";

const isBlank = (day: TripDay) =>
  Object.values(day).every(value => value === undefined);

/** Days that hold nothing are left off the end. */
function trimDays(days: TripDay[]): TripDay[] | undefined {
  let count = days.length;
  while (count > 0 && isBlank(days[count - 1] ?? {})) count--;
  return count > 0 ? days.slice(0, count) : undefined;
}

/** Sets a day's title, note or start time. */
export const editDay =
  (tripId: string, dayIndex: number, fields: TripDay): Change =>
  data => ({
    ...data,
    trips: editRecords(data.trips, [tripId], ({ days = [] }) => ({
      days: trimDays(
        Array.from({ length: Math.max(days.length, dayIndex + 1) }, (_, at) =>
          at === dayIndex ? { ...days[at], ...fields } : (days[at] ?? {}),
        ),
      ),
    })),
  });

/**
 * A trip's days in a new order. Each entry gives the present index of the day
 * that goes there and of the night that ends it. A new day has
 * neither, but may repeat a night: it then ends at the same hotel.
 */
export type DayOrder = { day?: number; night?: number; repeats?: number }[];

const asTheyAre = (dayCount: number): DayOrder =>
  Array.from({ length: dayCount }, (_, at) => ({ day: at, night: at }));

export const withDaysSwapped = (dayCount: number, a: number, b: number) =>
  asTheyAre(dayCount).map(({ night }) => ({
    day: night === a ? b : night === b ? a : night,
    night,
  }));

export function withDayMoved(dayCount: number, from: number, to: number) {
  const days = asTheyAre(dayCount);
  days.splice(to, 0, ...days.splice(from, 1));
  return days.map(({ day }, night) => ({ day, night }));
}

export function withDayAdded(dayCount: number, at: number) {
  const days = asTheyAre(dayCount);
  // A day within the trip is one more night where the traveler already is.
  days.splice(at, 0, at < dayCount ? { repeats: at - 1 } : {});
  return days;
}

export const withDayRemoved = (dayCount: number, dayIndex: number) =>
  asTheyAre(dayCount).filter(({ day }) => day !== dayIndex);

/** The stop for one more night has this id until it is stored. */
const EXTRA_NIGHT = "extra night";

function listsInOrder({ days }: TripPlan, order: DayOrder): PlannedStop[][] {
  return order.map(({ day = -1, night = -1, repeats = -1 }) => {
    const repeated = hotelOf(days[repeats]?.stops);
    if (repeated)
      return [
        { place: repeated.place, stop: nightLike(repeated.stop, EXTRA_NIGHT) },
      ];
    const stops = days[day]?.stops ?? [];
    const visits = hotelOf(stops) ? stops.slice(0, -1) : stops;
    return visits.concat(hotelOf(days[night]?.stops) ?? []);
  });
}

/** A night that only repeats another night's hotel is not worth keeping as an idea. */
const isSpareNight = (stop: TripStop, kept: readonly PlannedStop[]) =>
  stop.isOvernight &&
  !stop.note &&
  !stop.bookedTime &&
  kept.some(({ place }) => place.id === stop.placeId);

/** Titles, notes and start times go with their days. A removed day's stops go to the backup list. */
export const reorderDays =
  (plan: TripPlan, order: DayOrder): Change =>
  (data, context) => {
    const { trip, days, backup } = plan;
    const lists = listsInOrder(plan, order);
    const spots = new Map<string, Partial<TripStop>>();
    lists.forEach((list, dayIndex) => {
      list.forEach(({ stop }, position) => {
        spots.set(stop.id, { dayIndex, position });
      });
    });
    const spare = new Set<string>();
    let position = backup.length;
    for (const { stop } of days.flatMap(day => day.stops)) {
      if (spots.has(stop.id)) continue;
      if (isSpareNight(stop, lists.flat())) spare.add(stop.id);
      else
        spots.set(stop.id, {
          dayIndex: null,
          position: position++,
          isOvernight: undefined,
        });
    }
    const trips = editRecords(data.trips, [trip.id], now => ({
      dayCount: order.length,
      days: trimDays(order.map(({ day = -1 }) => now.days?.[day] ?? {})),
      dayKeys: reorderDayKeys(
        now.dayKeys,
        now.dayCount,
        order.map(({ day }) => day),
      ),
    }));
    const extraNights = lists
      .flat()
      .filter(({ stop }) => stop.id === EXTRA_NIGHT)
      .map(({ stop }) => ({
        ...stop,
        ...spots.get(stop.id),
        id: context.newId(),
      }));
    return changeStops(trip.id, own =>
      own
        .concat(extraNights)
        .filter(stop => !spare.has(stop.id))
        .map(stop =>
          spots.has(stop.id) ? { ...stop, ...spots.get(stop.id) } : stop,
        ),
    )({ ...data, trips }, context);
  };

/** What the user fixed that a new order of days would disturb. */
export interface Disturbed {
  /** Null is the backup list. */
  bookings: (PlannedStop & { toDay: number | null })[];
  movedLegs: (TypedLeg & { toDay: number })[];
  endedLegs: TypedLeg[];
}

export function disturbedBy(plan: TripPlan, order: DayOrder): Disturbed {
  const after = { days: planDays(plan, listsInOrder(plan, order)) };
  const stopDays = new Map(
    after.days.flatMap(({ stops, dayIndex }) =>
      stops.map(({ stop }) => [stop.id, dayIndex]),
    ),
  );
  const legDays = new Map(
    typedLegsOf(after).map(typed => [typed.arriving?.id, typed.dayIndex]),
  );
  return {
    bookings: plan.days
      .flatMap(day => day.stops)
      .filter(({ stop }) => stop.bookedTime)
      .map(entry => ({ ...entry, toDay: stopDays.get(entry.stop.id) ?? null }))
      .filter(({ stop, toDay }) => toDay !== stop.dayIndex),
    movedLegs: typedLegsOf(plan)
      .map(typed => ({
        ...typed,
        toDay: legDays.get(typed.arriving?.id) ?? typed.dayIndex,
      }))
      .filter(({ dayIndex, toDay }) => toDay !== dayIndex),
    endedLegs: endedTypedLegs(plan, after),
  };
}
