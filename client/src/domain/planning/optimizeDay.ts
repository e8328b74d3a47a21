import type { Change } from "@/domain/data/change";
import type { Job } from "@/domain/data/job";
import { fixedStops } from "@/domain/schedule/fixedStops";
import {
  countDisplacedMeals,
  hasMealsInARow,
  isMeal,
  mealTimeOf,
} from "@/domain/schedule/meals";
import {
  hotelOf,
  type PlannedDay,
  type PlannedStop,
  planDay,
  secondsWithTransfer,
  type TripPlan,
} from "@/domain/schedule/plan";
import { type TimeWarning, timeWarnings } from "@/domain/schedule/warnings";
import { allowanceFor, allowanceOf } from "./posing/allowance";
import {
  type DayQuestion,
  solveDay,
  splitAtDone,
  stopAtFault,
} from "./posing/dayProblem";
import { changeInto, idOf, isHarmless, revise } from "./revision";

export const MAX_OPTIMIZED_STOPS = 300;
export const LEAST_SAVING_SECONDS = 30;
const MOST_FIRSTS_TRIED = 12;

export interface Optimized {
  /** Absent when no order is better than the present one. */
  change?: Change;
  /** Negative when a longer way was needed to keep the day's times. */
  savedSeconds: number;
  mendedCount: number;
  /** The day as it would be, and the warnings that no order clears. */
  day: PlannedDay;
  causes: TimeWarning[];
}

/** Whether the day sets out from last night's hotel or from home. */
function hasMorningBase(plan: TripPlan, dayIndex: number) {
  const earlier = plan.days
    .slice(0, dayIndex)
    .filter(day => day.stops.length > 0)
    .pop();
  return !!(earlier ? hotelOf(earlier.stops) : plan.home);
}

/**
 * The order with the least travel that keeps the day's hours, bookings, meal
 * times and whatever else is fixed. `hasAllRoads` says that every pair of its places has
 * a road time, since a road time against an estimate proves nothing.
 */
export function* optimizeDay(
  plan: TripPlan,
  day: PlannedDay,
  limitHours: number,
  hasAllRoads = false,
): Job<Optimized> {
  const { settled, rest } = splitAtDone(plan, day);
  const warnings = timeWarnings(day);
  const compared = (stops: readonly PlannedStop[]) =>
    planDay(hasAllRoads ? plan : { ...plan, roadTimes: undefined }, day, stops);
  const before = compared(day.stops);
  const question: Omit<DayQuestion, "isExcused"> = {
    day: rest,
    fixings: fixedStops(plan),
    allowance: allowanceFor(rest, day, allowanceOf(day, limitHours)),
    // Less travel is no gain if it means waiting into the night.
    until:
      warnings.length > 0
        ? Infinity
        : Math.max(day.endsAt, day.startsAt + limitHours * 60),
    comparesEstimates: !hasAllRoads,
  };

  function judge(order: PlannedStop[]): Optimized | undefined {
    const stops = [...settled, ...order];
    const revised = revise(plan, [[day.dayIndex, stops]]);
    const after = revised.days[day.dayIndex] ?? day;
    const causes = timeWarnings(after);
    const mendedCount = warnings.length - causes.length;
    const { totalSeconds } = compared(stops);
    const savedSeconds =
      secondsWithTransfer(before) - secondsWithTransfer(compared(stops));
    const isShorter =
      savedSeconds >= LEAST_SAVING_SECONDS &&
      totalSeconds <= before.totalSeconds &&
      after.totalSeconds <= day.totalSeconds;
    if (!(isShorter || mendedCount > 0)) return undefined;
    if (!isHarmless(plan, revised, limitHours)) return undefined;
    const spoilsMeals =
      countDisplacedMeals(day.stops, after.stops) > 0 ||
      (hasMealsInARow(stops) && !hasMealsInARow(day.stops));
    if (spoilsMeals && mendedCount <= 0) return undefined;
    const change = changeInto(plan, revised);
    return { change, savedSeconds, mendedCount, day: after, causes };
  }

  /** The exact order if it suits the meals, else a search for one that does. Only a warning outranks them. */
  function* bestOrder(excused: Set<string>): Job<Optimized | undefined> {
    const partsMeals = !hasMealsInARow(day.stops);
    const exact = yield* orderBy({ partsMeals }, excused);
    const isHeld =
      exact && countDisplacedMeals(day.stops, exact.day.stops) === 0;
    const held =
      !isHeld && rest.stops.some(mealTimeOf)
        ? yield* orderBy({ partsMeals, holdsMealsOf: day.stops }, excused)
        : undefined;
    const found =
      held && held.mendedCount >= (exact?.mendedCount ?? 0) ? held : exact;
    const mayPairMeals =
      partsMeals && warnings.length > 0 && rest.stops.some(isMeal);
    return found ?? (mayPairMeals ? yield* orderBy({}, excused) : undefined);
  }

  /** Moving the first or the last stop changes a transfer, so each is held if the order that moves it is no gain. */
  function* orderBy(
    meals: Pick<DayQuestion, "partsMeals" | "holdsMealsOf">,
    excused: Set<string>,
  ): Job<Optimized | undefined> {
    const isExcused = (entry: PlannedStop) => excused.has(idOf(entry));
    let isSettled = false;
    function* startingWith(first?: number): Job<Optimized | undefined> {
      for (const keepsLast of [false, true]) {
        const asked = { ...question, ...meals, isExcused, first, keepsLast };
        const order = yield* solveDay(plan, asked);
        const isSame = order?.every((entry, at) => entry === rest.stops[at]);
        if (!order || isSame) {
          isSettled = !keepsLast;
          break;
        }
        const found = judge(order);
        if (found) return found;
      }
      return undefined;
    }

    if (settled.length === 0 && !hasMorningBase(plan, day.dayIndex))
      return (
        (yield* startingWith(0)) ??
        (warnings.length > 0 ? yield* startingWith() : undefined)
      );
    let best = yield* startingWith();
    if (best || isSettled) return best;
    // The shortest way of all lengthens the total, which leaves out the transfer. Another first stop may not.
    const isExact =
      rest.stops.length <= MOST_FIRSTS_TRIED && !rest.stops.some(mealTimeOf);
    for (const first of isExact ? [...rest.stops.keys()] : [0]) {
      const found = yield* startingWith(first);
      if (found && (!best || found.savedSeconds > best.savedSeconds))
        best = found;
    }
    return best;
  }

  const atFault = new Set(
    warnings.flatMap(warning => stopAtFault(day, warning)?.stop.id ?? []),
  );
  let found = yield* bestOrder(new Set());
  // When no order works, find the fewest stops that it fails for.
  if (!found && atFault.size > 1) {
    const working = yield* solveDay(plan, {
      ...question,
      isExcused: () => false,
      worthOf: ({ stop }) =>
        atFault.has(stop.id) ? (stop.bookedTime ? 2 : 1) : undefined,
    });
    const causes = new Set(atFault);
    for (const entry of working ?? []) causes.delete(idOf(entry));
    if (causes.size < atFault.size) found = yield* bestOrder(causes);
  }
  if (!found && atFault.size > 0)
    found = yield* bestOrder(new Set(day.stops.map(idOf)));
  return found ?? { savedSeconds: 0, mendedCount: 0, day, causes: warnings };
}
