import { ANY_TIME, type Span, type Visit } from "@/domain/planning/solve";
import { arrivalMoment, dayClock, visitStarts } from "@/domain/schedule/clock";
import type { Fixing } from "@/domain/schedule/fixedStops";
import { legBy } from "@/domain/schedule/legs";
import {
  legTo,
  type PlanContext,
  type PlannedDay,
  type PlannedStop,
  type TimedStop,
} from "@/domain/schedule/plan";

/** A problem keeps one clock for a day: that of the place where the day begins. */
function onDayClock(
  context: PlanContext,
  day: PlannedDay,
  { place }: PlannedStop,
  spans: Span[],
): Span[] {
  const first = day.start ?? day.stops[0]?.place;
  if (!first || !context.zoneOf || spans === ANY_TIME) return spans;
  const instant = { ...legBy("walk", first, first), to: place };
  const clock = dayClock(context, day.dayIndex);
  const ahead = arrivalMoment(clock, instant, day.startsAt) - day.startsAt;
  return spans.map(([from, until]) => [from - ahead, until - ahead]);
}

/** When a stop that is new to a day may begin there. */
export function startsOfIdea(
  context: PlanContext,
  day: PlannedDay,
  idea: PlannedStop,
): Span[] {
  const clock = dayClock(context, day.dayIndex);
  const spans = visitStarts(clock, idea.stop, idea.place) ?? ANY_TIME;
  return onDayClock(context, day, idea, spans);
}

/** Widens the spans just enough to take the visit as it stands. */
function excuse(spans: Span[], { stop, visit }: TimedStop): Span[] {
  const { startsAt, lateMinutes, closedWeekday } = visit;
  if (stop.bookedTime) return [[startsAt - lateMinutes, startsAt]];
  if (closedWeekday !== undefined) return ANY_TIME;
  const opens = spans.filter(([from]) => from <= startsAt).at(-1)?.[0];
  return [...spans, [opens ?? -Infinity, startsAt]];
}

/**
 * When one of a day's stops may begin: by its hours, its booking, and the
 * departures of the typed legs on either side. An excused stop may stay as
 * late as it is.
 */
export function startsOfStop(
  context: PlanContext,
  day: PlannedDay,
  index: number,
  isExcused: boolean,
): Span[] {
  const entry = day.stops[index] as TimedStop;
  const { stop, place, visit } = entry;
  const arriving = legTo(day, index);
  const leaving =
    day.stops[index + 1]?.arrival ??
    (day.stops[index + 1] ? undefined : day.returnHome);
  const earliest = arriving?.departureTime
    ? arriving.arrivesAt - arriving.lateMinutes
    : -Infinity;
  const latest = leaving?.departureTime
    ? leaving.leavesAt - leaving.lateMinutes - stop.dwellMinutes
    : Infinity;
  const own = visitStarts(dayClock(context, day.dayIndex), stop, place);
  // After a night train, the evaluator knows best which morning a booking means.
  const bookedAt = visit.startsAt - visit.lateMinutes;
  const spans = (own ?? ANY_TIME)
    .map((span): Span => (stop.bookedTime ? [bookedAt, bookedAt] : span))
    .map(
      ([from, until]): Span => [
        Math.max(from, earliest),
        Math.min(until, latest),
      ],
    )
    .filter(([from, until]) => from <= until);
  const allowed = isExcused || stop.doneAt ? excuse(spans, entry) : spans;
  return onDayClock(context, day, entry, allowed);
}

/** What the user has fixed about a stop, as the solver's rules. `before` is the visit ahead of it. */
export const rulesOf = (
  fixing: Fixing | undefined,
  before: number | undefined,
): Partial<Visit> => ({
  isFirst: fixing?.staysFirst || (!!fixing?.mustFollow && before === undefined),
  isLast: fixing?.staysLast,
  mustFollow: fixing?.mustFollow ? before : undefined,
});

/** One favorite is worth more than all the others of a list this long. */
export const worthOf = ({ place }: PlannedStop, count: number) =>
  place.isFavorite ? count + 1 : 1;
