import type { Place } from "@/domain/places/schema";
import { isoDateOfDay } from "@/domain/trips/dates";
import type { Trip, TripStop } from "@/domain/trips/schema";
import {
  DEFAULT_DAY_START_TIME,
  dayOffsetAt,
  fixedMoment,
  MINUTES_PER_DAY,
  minutesOf,
} from "./clockTime";
import { type Leg, legMinutes } from "./legs";
import { isClosedOn, openSpans, type Span, weekdayOf } from "./openingHours";
import { instantAt, momentAt, type ZoneOf } from "./zones";

/** What the times of one day depend on. */
export interface DayClock {
  trip: Trip;
  dayIndex: number;
  startsAt: number;
  /** Absent on an undated trip. */
  weekday?: number;
  zoneOf?: ZoneOf;
}

export interface TimedLeg extends Leg {
  leavesAt: number;
  arrivesAt: number;
  /** The wait for its departure. */
  freeMinutes: number;
  /** By how much its departure is missed. */
  lateMinutes: number;
}

export interface Visit {
  arrivesAt: number;
  /** After any wait for a booking or for opening time. */
  startsAt: number;
  leavesAt: number;
  /** By how much its booking is missed. */
  lateMinutes: number;
  /** Set when the place is closed all that day. Monday is 0. */
  closedWeekday?: number;
  /** Set when the place closes before the stay is over. */
  closesAt?: number;
}

export function dayClock(
  context: { trip: Trip; dayStartTime?: string; zoneOf?: ZoneOf },
  dayIndex: number,
): DayClock {
  const { trip, dayStartTime = DEFAULT_DAY_START_TIME, zoneOf } = context;
  const startsAt = minutesOf(trip.days?.[dayIndex]?.startTime ?? dayStartTime);
  const weekday = weekdayOf(trip, dayIndex);
  return { trip, dayIndex, startsAt, weekday, zoneOf };
}

/** The local time at a leg's end, for a traveler who sets out at `leavesAt`. */
export function arrivalMoment(clock: DayClock, leg: Leg, leavesAt: number) {
  const minutes = legMinutes(leg);
  const { trip, dayIndex, zoneOf } = clock;
  if (!zoneOf) return leavesAt + minutes;
  const [from, to] = [zoneOf(leg.from), zoneOf(leg.to)];
  // Within one zone, only a typed leg is likely to run through a clock change.
  if (from === to && !(leg.mode === "typed" && trip.startDate))
    return leavesAt + minutes;
  const date = trip.startDate
    ? isoDateOfDay(trip.startDate, dayIndex)
    : trip.createdAt.slice(0, 10);
  return momentAt(date, instantAt(date, leavesAt, from) + minutes * 60_000, to);
}

export function timeLeg(clock: DayClock, leg: Leg, readyAt: number): TimedLeg {
  const departsAt = leg.departureTime
    ? fixedMoment(leg.departureTime, clock.startsAt, readyAt)
    : readyAt;
  const leavesAt = Math.max(readyAt, departsAt);
  return Object.assign(leg, {
    leavesAt,
    arrivesAt: arrivalMoment(clock, leg, leavesAt),
    freeMinutes: leavesAt - readyAt,
    lateMinutes: leavesAt - departsAt,
  });
}

/** A night at a hotel is not bound by the place's hours. */
const hoursOf = ({ weekday }: DayClock, stop: TripStop, place: Place) =>
  weekday === undefined || stop.isOvernight ? undefined : place.hours;

export function timeVisit(
  clock: DayClock,
  stop: TripStop,
  place: Place,
  arrivesAt: number,
): Visit {
  const stay = stop.dwellMinutes;
  const bookedAt = stop.bookedTime
    ? fixedMoment(stop.bookedTime, clock.startsAt, arrivesAt)
    : arrivesAt;
  const readyAt = Math.max(arrivesAt, bookedAt);
  const visit: Visit = {
    arrivesAt,
    startsAt: readyAt,
    leavesAt: readyAt + stay,
    lateMinutes: readyAt - bookedAt,
  };
  const hours = hoursOf(clock, stop, place);
  if (!hours) return visit;

  const dayOffset = dayOffsetAt(readyAt);
  const midnight = dayOffset * MINUTES_PER_DAY;
  const weekday = (clock.weekday ?? 0) + dayOffset;
  const spans = openSpans(hours, weekday);
  const ready = readyAt - midnight;
  // A booking is kept to the minute, even one before opening time.
  const startIn = ([opens]: Span) =>
    stop.bookedTime ? ready : Math.max(ready, opens);
  const next = spans.find(([, closes]) => closes > ready);
  const choices = stop.bookedTime && next ? [next] : spans;
  const fitting = choices.find(span => startIn(span) + stay <= span[1]);
  if (!fitting && isClosedOn(hours, weekday))
    return { ...visit, closedWeekday: (weekday + 7) % 7 };
  const span = fitting ?? next ?? spans.at(-1);
  if (!span) return visit;
  visit.startsAt = midnight + startIn(span);
  visit.leavesAt = visit.startsAt + stay;
  if (!fitting) visit.closesAt = midnight + span[1];
  return visit;
}

/**
 * The moments at which a visit may begin without a warning. None means not on
 * this day, and undefined means at any time.
 */
export function visitStarts(
  clock: DayClock,
  stop: TripStop,
  place: Place,
): Span[] | undefined {
  if (stop.bookedTime) {
    const at = fixedMoment(stop.bookedTime, clock.startsAt);
    const { closedWeekday, closesAt } = timeVisit(clock, stop, place, at);
    return (closedWeekday ?? closesAt) === undefined ? [[at, at]] : [];
  }
  const hours = hoursOf(clock, stop, place);
  return (
    hours &&
    openSpans(hours, clock.weekday ?? 0)
      .map(([opens, closes]): Span => [opens, closes - stop.dwellMinutes])
      .filter(([earliest, latest]) => earliest <= latest)
  );
}
