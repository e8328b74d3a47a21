import type { Change } from "@/domain/data/change";
import type { Job } from "@/domain/data/job";
import { MINUTES_PER_DAY } from "@/domain/schedule/clockTime";
import { fixedStops } from "@/domain/schedule/fixedStops";
import {
  countDisplacedMeals,
  DINNER,
  hasMealsInARow,
  LATEST_LUNCH,
  LUNCH,
  mealTimeOf,
} from "@/domain/schedule/meals";
import {
  type PlannedDay,
  type PlannedStop,
  planDay,
  secondsWithTransfer,
  type TripPlan,
} from "@/domain/schedule/plan";
import { restOfDay, stopsAhead } from "@/domain/schedule/restOfDay";
import { newWarnings, timeWarnings } from "@/domain/schedule/warnings";
import { LEAST_SAVING_SECONDS } from "./optimizeDay";
import { allowanceFor, allowanceOf } from "./posing/allowance";
import { solveDay } from "./posing/dayProblem";
import { worthOf } from "./posing/visits";
import { changeInto, idOf, isHarmless, revise } from "./revision";

/** Against a minute of travel. Without it, an afternoon would be idled away to save a short ride. */
const WAITING_COST = 0.5;

export interface Replan {
  /** The stops still to do, in their new order. */
  kept: PlannedStop[];
  /** What goes to the backup list. */
  dropped: PlannedStop[];
  change: Change;
}

/** The whole day, with `kept` in the places of the undone stops that remain. */
function aroundDone(day: PlannedDay, kept: PlannedStop[]): PlannedStop[] {
  const ids = new Set(kept.map(idOf));
  const left = [...kept];
  const ahead = stopsAhead(day);
  return day.stops.flatMap(entry => {
    if (!ahead.includes(entry)) return entry;
    return (ids.has(idOf(entry)) && left.shift()) || [];
  });
}

/**
 * The most of a day that still works from `at`, or else from the last tick.
 * What is fixed stays, even if it is missed, and is then as little late as it can be.
 */
export function* replanRestOfDay(
  plan: TripPlan,
  dayIndex: number,
  at: number | undefined,
  limitHours: number,
): Job<Replan> {
  const day = plan.days[dayIndex];
  if (!day) return { kept: [], dropped: [], change: data => data };
  const rest = restOfDay(plan, day, at);
  const fixings = fixedStops(plan);
  const isFixed = (entry: PlannedStop) => fixings.has(idOf(entry));
  // With nothing else in the way, the fixed stops show how late each has to be.
  const bare = planDay(plan, rest, rest.stops.filter(isFixed));
  const soonest = new Map(bare.stops.map(entry => [idOf(entry), entry.visit]));
  const stops = rest.stops.map(entry => ({
    ...entry,
    visit: soonest.get(idOf(entry)) ?? entry.visit,
  }));
  const until = Math.max(MINUTES_PER_DAY, day.endsAt, bare.endsAt);
  const isWorking = timeWarnings(rest).length === 0 && rest.endsAt <= until;
  const allowsMealsInARow = hasMealsInARow(stops) || hasMealsInARow(bare.stops);
  // A lunch that would come just before dinner is better dropped.
  const lunches = day.stops.some(entry => mealTimeOf(entry) === DINNER)
    ? day.stops
        .filter(entry => mealTimeOf(entry) === LUNCH && !isFixed(entry))
        .map(idOf)
    : [];

  // Moving the last stop moves tomorrow's start, and any move changes the planned times.
  for (const holds of [{}, { keepsLast: true }, { keepsOrder: true }]) {
    const kept = yield* solveDay(plan, {
      ...holds,
      day: { ...rest, stops },
      fixings,
      allowance: allowanceFor(rest, day, allowanceOf(day, limitHours)),
      until,
      partsMeals: !allowsMealsInARow,
      holdsMealsOf: day.stops,
      latestStartOf: entry =>
        lunches.includes(idOf(entry)) ? LATEST_LUNCH : Infinity,
      isExcused: entry => isFixed(entry) || isWorking,
      worthOf: (entry, index) =>
        isFixed(entry) || ("keepsLast" in holds && index === stops.length - 1)
          ? undefined
          : worthOf(entry, stops.length),
      comparesEstimates: true,
      waitingCost: WAITING_COST,
    });
    if (!kept) continue;
    const after = planDay(plan, rest, kept);
    const saved = secondsWithTransfer(rest) - secondsWithTransfer(after);
    if (
      isWorking &&
      (kept.length < stops.length ||
        saved < LEAST_SAVING_SECONDS ||
        countDisplacedMeals(rest.stops, after.stops) > 0)
    )
      break;
    if (newWarnings(rest, after, limitHours).length > 0) continue;
    const revised = revise(plan, [[dayIndex, aroundDone(day, kept)]]);
    if (!isHarmless(plan, revised, limitHours)) continue;
    const dropped = stops.filter(entry => !kept.includes(entry));
    return { kept, dropped, change: changeInto(plan, revised) };
  }
  return { kept: rest.stops, dropped: [], change: data => data };
}
