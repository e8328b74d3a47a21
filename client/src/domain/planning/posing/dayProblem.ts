import type { Job } from "@/domain/data/job";
import { idOf } from "@/domain/planning/revision";
import { type Span, solve } from "@/domain/planning/solve";
import type { Fixing } from "@/domain/schedule/fixedStops";
import { type Leg, legMinutes, resolveLeg } from "@/domain/schedule/legs";
import { isMeal } from "@/domain/schedule/meals";
import {
  legTo,
  type PlanContext,
  type PlannedDay,
  type PlannedStop,
  planDay,
  type TimedStop,
} from "@/domain/schedule/plan";
import { type Allowance, roundingMinutes } from "./allowance";
import { heldMealTimes } from "./mealTimes";
import { rulesOf, startsOfIdea, startsOfStop } from "./visits";

/** Phones run this without a compiler, and a day needs less search than a whole trip. */
const EFFORT = 0.5;

/** One day, or the rest of one, as a question for the solver. */
export interface DayQuestion {
  day: PlannedDay;
  fixings: ReadonlyMap<string, Fixing>;
  allowance: Allowance;
  until?: number;
  /** Stops to bring in. With any, the day's own keep their order. */
  ideas?: readonly PlannedStop[];
  /** Whether a stop may keep the warning that it has. */
  isExcused: (entry: PlannedStop) => boolean;
  /** The worth of a stop that may be left out. All others are required. */
  worthOf?: (entry: PlannedStop, index: number) => number | undefined;
  /** Two meals are never made neighbours. */
  partsMeals?: boolean;
  /** These stops' lunch and dinner are kept at their times, as far as can be. */
  holdsMealsOf?: readonly TimedStop[];
  /** When a stop must begin by, beyond its own hours. */
  latestStartOf?: (entry: PlannedStop) => number;
  /** The position of the stop that is to come first. */
  first?: number;
  keepsLast?: boolean;
  keepsOrder?: boolean;
  /** Orders are compared without any road times, when only some legs have them. */
  comparesEstimates?: boolean;
  waitingCost?: number;
  effort?: number;
}

/** A day up to its last done stop, which stays as it is, and the rest. */
export function splitAtDone(context: PlanContext, day: PlannedDay) {
  const count =
    day.stops.map(({ stop }) => !!stop.doneAt).lastIndexOf(true) + 1;
  const last = day.stops[count - 1];
  const settled = day.stops.slice(0, count);
  const resume = last && { at: last.visit.leavesAt, isFromStop: true };
  return {
    settled,
    rest: last
      ? planDay(
          context,
          { ...day, start: last.place, resume },
          day.stops.slice(count),
        )
      : day,
  };
}

/** The stop that a warning is about. For a missed departure, it is the one that is left too late. */
export function stopAtFault(
  day: PlannedDay,
  { kind, stopId }: { kind: string; stopId?: string },
): PlannedStop | undefined {
  const index = day.stops.findIndex(entry => idOf(entry) === stopId);
  if (kind !== "lateDeparture") return day.stops[index];
  return index < 0 ? day.stops.at(-1) : day.stops[Math.max(0, index - 1)];
}

/** The best list of stops for a day, or nothing if a required one does not fit. */
export function* solveDay(
  context: PlanContext,
  question: DayQuestion,
): Job<PlannedStop[] | undefined> {
  const { trip, roadTimes } = context;
  const { day, fixings, allowance, ideas = [], isExcused, worthOf } = question;
  const entries: PlannedStop[] = [...day.stops, ...ideas];
  const [start, end] = [entries.length, entries.length + 1];
  const places = [...entries.map(({ place }) => place), day.start, day.end];

  function legsBy(roads: typeof roadTimes) {
    const known = new Map<number, Pick<Leg, "seconds" | "meters" | "mode">>();
    return (a: number, b: number) => {
      const key = a * places.length + b;
      let leg = known.get(key);
      if (leg) return leg;
      const [from, to] = [places[a], places[b]];
      const isTransfer = b === end || (a === start && !day.resume?.isFromStop);
      const choice = b === end ? trip.returnLeg : entries[b]?.stop.arrivalLeg;
      leg =
        from && to && !(isTransfer && from.id === to.id)
          ? resolveLeg(trip, { from, to, choice, isTransfer }, roads)
          : { seconds: 0, meters: 0, mode: "walk" };
      known.set(key, leg);
      return leg;
    };
  }
  const legOf = legsBy(roadTimes);
  const comparedLegOf = question.comparesEstimates ? legsBy(undefined) : legOf;

  const visits = entries.map((entry, index) => {
    const stay = entry.stop.dwellMinutes;
    if (index >= day.stops.length) {
      const starts = [startsOfIdea(context, day, entry)];
      return { stay, worth: 1, isRequired: true, starts };
    }
    const worth = worthOf?.(entry, index);
    const rules = rulesOf(
      fixings.get(idOf(entry)),
      index > 0 ? index - 1 : undefined,
    );
    const latest = question.latestStartOf?.(entry) ?? Infinity;
    const spans = startsOfStop(context, day, index, isExcused(entry)).map(
      ([from, until]): Span => [from, Math.min(until, latest)],
    );
    const isTypedFirst = index === 0 && legTo(day, 0)?.mode === "typed";
    return {
      ...rules,
      stay,
      worth: worth ?? 1,
      isRequired: worth === undefined,
      keepsApart: question.partsMeals && isMeal(entry),
      ...heldMealTimes(entry, question.holdsMealsOf),
      isFirst: rules.isFirst || isTypedFirst || index === question.first,
      isLast:
        rules.isLast || (question.keepsLast && index === day.stops.length - 1),
      starts: [spans],
    };
  });
  const [order = []] = yield* solve({
    visits,
    travel: (a, b) => legMinutes(legOf(a, b)),
    cost: (a, b) => comparedLegOf(a, b).seconds / 60,
    walked: (a, b) => (legOf(a, b).mode === "walk" ? legOf(a, b).meters : 0),
    days: [
      {
        start,
        end,
        from: day.startsAt,
        until: question.until ?? Infinity,
        keeps: ideas.length > 0 ? [...day.stops.keys()] : undefined,
        mostBusy: Math.floor(
          allowance.seconds / 60 + roundingMinutes(day) + 1e-6,
        ),
        mostWalked: allowance.walkedMeters,
      },
    ],
    keepsOrder: question.keepsOrder,
    waitingCost: question.waitingCost,
    needsRequired: true,
    effort: question.effort ?? EFFORT,
  });
  const isWhole = visits.every(
    (visit, index) => !visit.isRequired || order.includes(index),
  );
  return isWhole ? order.flatMap(index => entries[index] ?? []) : undefined;
}
