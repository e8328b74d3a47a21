import type { Place } from "@/domain/places/schema";
import { isoDateOfDay } from "@/domain/trips/dates";
import { type PlannedDay, planDay, type TripPlan } from "./plan";
import { momentAt } from "./zones";

/** The stop that was ticked most recently. */
export function lastTicked({ stops }: PlannedDay) {
  let last: (typeof stops)[number] | undefined;
  for (const each of stops)
    if (each.stop.doneAt && each.stop.doneAt >= (last?.stop.doneAt ?? ""))
      last = each;
  return last;
}

/**
 * An instant as a moment of a trip's day, by the clocks at a place. Without a
 * place or its zone, it is by the device's. An undated trip has no such moment.
 */
export function momentOfDay(
  { trip, zoneOf }: TripPlan,
  dayIndex: number,
  instant: Date,
  place?: Place,
): number | undefined {
  if (!trip.startDate) return undefined;
  const date = isoDateOfDay(trip.startDate, dayIndex);
  return place && zoneOf
    ? momentAt(date, instant.getTime(), zoneOf(place))
    : Math.floor((instant.getTime() - Date.parse(date)) / 60_000) -
        instant.getTimezoneOffset();
}

/**
 * The stops that are not done, going on from the last one ticked. Times run
 * from `at`, else from that tick, else as planned.
 */
export function restOfDay(
  plan: TripPlan,
  day: PlannedDay,
  at?: number,
): PlannedDay {
  const last = lastTicked(day);
  const tickedAt =
    last?.stop.doneAt === undefined
      ? undefined
      : momentOfDay(plan, day.dayIndex, new Date(last.stop.doneAt), last.place);
  // A tick made before the day began says nothing about how the day is going.
  const leftAt =
    tickedAt !== undefined && tickedAt >= 0 ? tickedAt : last?.visit.leavesAt;
  return planDay(
    plan,
    {
      ...day,
      start: last?.place ?? day.start,
      resume: { at: at ?? leftAt ?? day.startsAt, isFromStop: !!last },
    },
    day.stops.filter(({ stop }) => !stop.doneAt),
  );
}
