import type { Place } from "@/domain/places/schema";
import type { TimedLeg } from "@/domain/schedule/clock";
import {
  legTo,
  type PlannedDay,
  type TimedStop,
  type TripPlan,
} from "@/domain/schedule/plan";
import {
  lastTicked,
  momentOfDay,
  restOfDay,
  stopsAhead,
} from "@/domain/schedule/restOfDay";
import { dayUnderWay } from "@/domain/schedule/tripDay";
import {
  type TimeWarning,
  timeWarnings,
  warningKey,
} from "@/domain/schedule/warnings";
import { nearestFirst } from "./nearby";
import { isStayOrTransport } from "./stays";

const MOST_NEARBY_IDEAS = 3;
const NEARBY_METERS = { walk: 3_000, transit: 8_000, drive: 30_000 };

/** Where the traveler goes next: a stop, or home. */
export interface NextStop {
  place: Place;
  /** Absent for home. */
  entry?: TimedStop;
  /** Absent when the day begins there. */
  leg?: TimedLeg;
  /** The last moment to set out that keeps the day's times. */
  leaveBy: number;
  arrivesAt: number;
}

/** The day under way. Its numbers are moments of that day, in local time. */
export interface Today {
  plan: TripPlan;
  /** As it was planned. */
  day: PlannedDay;
  done: TimedStop[];
  /** What is not done, with times that run on from the last tick. */
  rest: PlannedDay;
  next?: NextStop;
  nowAt: number;
  /** When a new plan for the rest could begin. */
  freeAt: number;
  /** Always 0 until a stop is ticked today. */
  behindMinutes: number;
  /** The bookings, departures and closing times that the delay breaks, or breaks by more. */
  brokenByDelay: TimeWarning[];
}

export function nextStopOf(rest: PlannedDay): NextStop | undefined {
  const [entry] = rest.stops;
  const leg = entry ? legTo(rest, 0) : rest.returnHome;
  if (!entry)
    return (
      leg && {
        place: leg.to,
        leg,
        leaveBy: leg.leavesAt,
        arrivesAt: leg.arrivesAt,
      }
    );
  const { arrivesAt, startsAt } = entry.visit;
  // The wait for a booking can be spent before leaving, unless a train sets the time.
  const spare = leg?.departureTime ? 0 : startsAt - arrivesAt;
  return {
    place: entry.place,
    entry,
    leg,
    leaveBy: (leg?.leavesAt ?? arrivesAt) + spare,
    arrivesAt: arrivesAt + spare,
  };
}

const minutesOver = (warning: TimeWarning) =>
  "minutes" in warning ? warning.minutes : 0;

function worsenedWarnings(before: PlannedDay, after: PlannedDay) {
  const had = new Map(
    timeWarnings(before).map(each => [warningKey(each), minutesOver(each)]),
  );
  return timeWarnings(after).filter(
    warning => minutesOver(warning) > (had.get(warningKey(warning)) ?? -1),
  );
}

/** When the plan has the traveler ready to set out for the first stop still to do. */
function plannedReadyAt(day: PlannedDay) {
  const [first] = stopsAhead(day);
  const index = first ? day.stops.indexOf(first) : -1;
  const last = day.stops[index < 0 ? day.stops.length - 1 : index - 1];
  return last?.visit.leavesAt ?? day.startsAt;
}

/** A tick on another date says nothing about how this day is going. */
function lastTickAt(plan: TripPlan, day: PlannedDay) {
  const last = lastTicked(day);
  if (!last?.stop.doneAt) return undefined;
  const doneAt = new Date(last.stop.doneAt);
  const at = momentOfDay(plan, day.dayIndex, doneAt, last.place) ?? -1;
  return at < 0 ? undefined : at;
}

/** How long after its planned time the day goes on. A wait for a train or a booking can be used up. */
function minutesBehind(day: PlannedDay, rest: PlannedDay, tickedAt: number) {
  const next = day.stops.map(({ stop }) => !!stop.doneAt).lastIndexOf(true) + 1;
  const visit = day.stops[next]?.visit;
  const leg = visit ? legTo(day, next) : day.returnHome;
  const wait = visit ? visit.startsAt - visit.arrivesAt : 0;
  if (!leg) return Math.max(0, tickedAt - day.endsAt);
  if (!leg.departureTime) return Math.max(0, tickedAt - leg.leavesAt - wait);
  // Nobody is behind on a train, only once it should have arrived.
  return rest.start === leg.to
    ? Math.max(0, rest.startsAt - leg.arrivesAt - wait)
    : 0;
}

/** A late tick moves the times. An early one leaves them as planned, unless the day needs the head start. */
function runOn(plan: TripPlan, day: PlannedDay, tickedAt?: number) {
  const asPlanned = restOfDay(plan, day, plannedReadyAt(day));
  if (tickedAt === undefined) return asPlanned;
  const fromTick = restOfDay(plan, day, tickedAt);
  const isEarly = tickedAt < asPlanned.startsAt;
  return isEarly && worsenedWarnings(fromTick, asPlanned).length === 0
    ? asPlanned
    : fromTick;
}

/** Nothing, unless the trip is under way. */
export function todayOf(plan: TripPlan, now: Date): Today | undefined {
  const day = dayUnderWay(plan, now);
  if (!day) return undefined;
  const done = day.stops.filter(({ stop }) => stop.doneAt);
  const tickedAt = lastTickAt(plan, day);
  const rest = runOn(plan, day, tickedAt);
  const here = rest.start ?? rest.stops[0]?.place;
  const nowAt = momentOfDay(plan, day.dayIndex, now, here) ?? 0;
  const hasTick = tickedAt !== undefined;
  return {
    plan,
    day,
    done,
    rest,
    next: nextStopOf(rest),
    nowAt,
    freeAt: Math.max(nowAt, tickedAt ?? rest.startsAt),
    behindMinutes: hasTick ? minutesBehind(day, rest, tickedAt) : 0,
    brokenByDelay: hasTick ? worsenedWarnings(day, rest) : [],
  };
}

/** The backup list's sights that are closest to the last stop done, or else to the day's first. */
export function nearbyIdeas({ plan, day }: Pick<Today, "plan" | "day">) {
  const here = (lastTicked(day) ?? day.stops[0])?.place ?? day.start;
  if (!here) return [];
  const { travelMode, longLegMode } = plan.trip;
  const mostMeters =
    NEARBY_METERS[travelMode === "walk" ? (longLegMode ?? "walk") : "drive"];
  const listed = new Set(day.stops.map(({ place }) => place.id));
  const ideas = plan.backup.flatMap(idea => {
    const { id, lat, lng } = idea.place;
    if (idea.stop.doneAt || isStayOrTransport(idea.place) || listed.has(id))
      return [];
    listed.add(id);
    return { idea, lat, lng };
  });
  return nearestFirst(ideas, [here])
    .slice(0, MOST_NEARBY_IDEAS)
    .filter(({ meters }) => meters <= mostMeters)
    .map(({ item, meters }) => ({ idea: item.idea, meters }));
}
