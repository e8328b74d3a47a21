import type { Place } from "@/domain/places/schema";
import { isoDateOfDay } from "@/domain/trips/dates";
import { isStayOrTransport } from "@/domain/trips/stays";
import { legMinutes } from "./legs";
import { legTo, type PlannedDay, planDay, type TripPlan } from "./plan";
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
 * The stops still to do. A tick beyond a train or flight shows that it was
 * taken, so its stations and all before it are behind, ticked or not.
 */
export function stopsAhead(day: PlannedDay) {
  const { stops } = day;
  const lastDone = stops.map(({ stop }) => !!stop.doneAt).lastIndexOf(true);
  const arrival = stops
    .map((_, at) => at <= lastDone && legTo(day, at)?.mode === "typed")
    .lastIndexOf(true);
  return stops.filter(
    ({ stop, place }, at) =>
      !stop.doneAt &&
      (at > arrival || (at === arrival && !isStayOrTransport(place))),
  );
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
 * The stops still to do, going on from the last one ticked. Times run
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
  const ahead = stopsAhead(day);
  const goOn = (start: Place | undefined, at: number, isFromStop: boolean) =>
    planDay(plan, { ...day, start, resume: { at, isFromStop } }, ahead);
  const rest = goOn(
    last?.place ?? day.start,
    at ?? leftAt ?? day.startsAt,
    !!last,
  );

  // A station is ticked on board or later, so its train was caught, and not missed.
  const ride = ahead.length > 0 ? legTo(rest, 0) : rest.returnHome;
  if (!last || !ride?.lateMinutes) return rest;
  return ride.lateMinutes <= legMinutes(ride)
    ? goOn(last.place, ride.leavesAt - ride.lateMinutes, true)
    : goOn(ride.to, ride.arrivesAt - legMinutes(ride), false);
}
