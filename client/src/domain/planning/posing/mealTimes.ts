import { idOf } from "@/domain/planning/revision";
import type { Span, Visit } from "@/domain/planning/solve";
import { isMeal, isSnack, mealTimeOf } from "@/domain/schedule/meals";
import type { PlannedStop, TimedStop } from "@/domain/schedule/plan";

/** The best of lunchtime and dinnertime. Padded legs put the solver's clock ahead, by about an hour come evening. */
const PADDED_LUNCH: Span = [12 * 60 + 30, 14 * 60];
const PADDED_DINNER: Span = [18 * 60 + 45, 21 * 60];
/** The solver only aims at a time, so it aims this far inside. */
const MARGIN_MINUTES = 30;

/** When Fill days would like a stop to be, if it is a meal. */
export function mealTimes(entry: PlannedStop): Partial<Visit> {
  if (!isMeal(entry)) return {};
  if (isSnack(entry)) return { keepsApart: true };
  return { keepsApart: true, prefers: [PADDED_LUNCH, PADDED_DINNER] };
}

/** Holds a meal to the time of day that it has among `planned`. */
export function heldMealTimes(
  entry: PlannedStop,
  planned: readonly TimedStop[] = [],
): Partial<Visit> {
  const own = planned.find(each => idOf(each) === idOf(entry));
  const time = own && mealTimeOf(own);
  if (!time) return {};
  return { prefers: [[time[0] + MARGIN_MINUTES, time[1] - MARGIN_MINUTES]] };
}
