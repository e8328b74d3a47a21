import type { Job } from "@/domain/data/job";
import { daysWithinTypedLegs } from "@/domain/planning/openDays";
import { idOf } from "@/domain/planning/revision";
import type { Day, Problem, Span, Visit } from "@/domain/planning/solve";
import { fixedStops } from "@/domain/schedule/fixedStops";
import { type Leg, legMinutes } from "@/domain/schedule/legs";
import { weekdayOf } from "@/domain/schedule/openingHours";
import {
  hotelOf,
  legTo,
  type PlannedDay,
  type PlannedStop,
  type TripPlan,
} from "@/domain/schedule/plan";
import { allowanceOf, roundingMinutes } from "./allowance";
import { mealTimes } from "./mealTimes";
import { rulesOf, startsOfIdea, startsOfStop, worthOf } from "./visits";
import { type Way, type Ways, waysAmong } from "./ways";

/** How far past its hours of activity waiting may carry a day. */
const LONGEST_OVERRUN_MINUTES = 60;
const WAITING_COST = 0.05;
/** A meal on time is worth a longer detour where all the ways are longer, up to a point. */
const OFF_TIME_SHARE = 0.6;
const MOST_OFF_TIME_COST = 2;
const SPACING_SAMPLES = 24;
const LEAST_EVENNESS = 0.3;
const NO_WAY: Way = { minutes: 0, walkedMeters: 0 };

export interface TripQuestion {
  plan: TripPlan;
  /** The days that have not passed. */
  days: PlannedDay[];
  ideas: PlannedStop[];
  limitHours: number;
  padding: number;
}

export interface TripProblem extends Problem {
  /** By visit: the ideas, then the stops that the days have. */
  entries: PlannedStop[];
  ways: Ways;
}

/** Evening out the days is worth a third of a typical way between ideas for each hour squared. */
function evennessOf(count: number, { cost }: Ways) {
  const spacings: number[] = [];
  for (let idea = 0; idea < count; idea += Math.ceil(count / SPACING_SAMPLES)) {
    let least = Infinity;
    for (let other = 0; other < count; other++)
      if (other !== idea) least = Math.min(least, cost(idea, other));
    if (least < Infinity) spacings.push(least);
  }
  const typical = spacings.sort((a, b) => a - b)[spacings.length >> 1] ?? 0;
  return Math.max(LEAST_EVENNESS, typical / 3);
}

/** An idea's starts on each day. It ends by evening, unless it only opens then. */
function startsByDay({ plan, days, limitHours }: TripQuestion) {
  // Days with the same weekday, start and zone give the same answer.
  const keys = days.map(day => {
    const first = day.start ?? day.stops[0]?.place;
    const zone = first && plan.zoneOf?.(first);
    return [weekdayOf(plan.trip, day.dayIndex), day.startsAt, zone].join();
  });
  const likeDays = keys.map(key => keys.indexOf(key));
  const withoutHours = new Map<number, Span[][]>();
  return (idea: PlannedStop): Span[][] => {
    const stay = idea.stop.dwellMinutes;
    const hasHours = !!(idea.place.hours && plan.trip.startDate);
    const known = hasHours ? undefined : withoutHours.get(stay);
    if (known) return known;
    const starts: Span[][] = [];
    days.forEach((day, index) => {
      const evening = day.startsAt + limitHours * 60 + LONGEST_OVERRUN_MINUTES;
      const latest = (opens: number) =>
        Math.max(evening - stay, opens + LONGEST_OVERRUN_MINUTES);
      starts.push(
        starts[likeDays[index] ?? index] ??
          startsOfIdea(plan, day, idea)
            .filter(([, until]) => until >= day.startsAt)
            .map(([from, until]) => [from, Math.min(until, latest(from))]),
      );
    });
    if (!hasHours) withoutHours.set(stay, starts);
    return starts;
  };
}

/**
 * The hotel of the first two nights. The way to the trip's first stop takes no
 * time, but is weighed from here, or the trip would begin at its remotest idea.
 */
function baseOf([first, second]: PlannedDay[]) {
  const hotel = hotelOf(first?.stops)?.place;
  return hotel === hotelOf(second?.stops)?.place ? hotel : undefined;
}

/** Fill days as one journey: the stops that it has stay as they are, and ideas go between. */
export function* poseTrip(question: TripQuestion): Job<TripProblem> {
  const { plan, days, ideas, limitHours, padding } = question;
  const visits: Visit[] = [];
  const startsOf = startsByDay(question);
  for (const idea of ideas) {
    visits.push({
      stay: idea.stop.dwellMinutes,
      worth: worthOf(idea, ideas.length),
      starts: startsOf(idea),
      ...mealTimes(idea),
    });
    if (visits.length % 16 === 0) yield;
  }

  const entries = ideas.concat(days.flatMap(day => day.stops));
  const [start, end] = [entries.length, entries.length + 1];
  const firstPlace = days[0]?.start;
  const base = firstPlace ? undefined : baseOf(days);
  const fixings = fixedStops(plan);
  const barred = daysWithinTypedLegs(plan);
  // A leg that the trip already has keeps its own figures, by the point that it reaches.
  const present: ({ from: number; way: Way } | undefined)[] = Array.from(
    { length: end + 1 },
    () => undefined,
  );
  let previous = start;
  const arriveAt = (to: number, leg?: Leg) => {
    const minutes = leg ? legMinutes(leg) : 0;
    const walkedMeters = leg?.mode === "walk" ? leg.meters : 0;
    present[to] = { from: previous, way: { minutes, walkedMeters } };
    previous = to;
  };
  const posedDays: Day[] = [];
  for (const day of days) {
    const doneCount =
      day.stops.map(({ stop }) => !!stop.doneAt).lastIndexOf(true) + 1;
    const keeps = day.stops.map((entry, index) => {
      const before = index > 0 ? visits.length - 1 : undefined;
      const starts: Span[][] = [];
      starts[posedDays.length] = startsOfStop(plan, day, index, true);
      arriveAt(visits.length, legTo(day, index));
      visits.push({
        stay: entry.stop.dwellMinutes,
        worth: 0,
        starts,
        ...mealTimes(entry),
        ...rulesOf(fixings.get(idOf(entry)), before),
        ...(index < doneCount && { isFirst: index === 0, mustFollow: before }),
      });
      return previous;
    });
    const { seconds, walkedMeters } = allowanceOf(day, limitHours);
    yield void posedDays.push({
      from: day.startsAt,
      until: Infinity,
      keeps,
      isClosed: barred.has(day.dayIndex) || seconds > limitHours * 3600,
      mostBusy: seconds / 60 + roundingMinutes(day) + 1e-6,
      mostWalked: walkedMeters,
    });
  }
  const returning = days.find(day => day.end);
  if (returning) arriveAt(end, returning.returnHome);

  const nowhere = { lat: 0, lng: 0 };
  const ways = waysAmong(
    [
      ...entries.map(({ place }) => place),
      firstPlace ?? base ?? nowhere,
      plan.home ?? nowhere,
    ],
    plan.trip,
    padding,
  );
  const wayOf = (from: number, to: number) => {
    if (base && from === start) return NO_WAY;
    const leg = present[to];
    return leg !== undefined && leg.from === from
      ? leg.way
      : ways.way(from, to);
  };
  const evenness = evennessOf(ideas.length, ways);
  const lastNight = days.map(day => !!hotelOf(day.stops)).lastIndexOf(true);
  return {
    entries,
    ways,
    visits,
    days: posedDays,
    journey: {
      start: (firstPlace ?? base) && start,
      end: plan.home && end,
      earliestEndDay: Math.min(lastNight + 1, days.length - 1),
    },
    travel: (from, to) => wayOf(from, to).minutes,
    walked: (from, to) => wayOf(from, to).walkedMeters,
    cost: ways.cost,
    isSymmetric: true,
    evenness,
    offTimeCost: Math.min(
      MOST_OFF_TIME_COST,
      OFF_TIME_SHARE * Math.max(1, evenness),
    ),
    waitingCost: WAITING_COST,
  };
}
