import {
  MAX_OPTIMIZED_STOPS,
  optimizeDay,
} from "@/domain/planning/optimizeDay";
import { describeOptimized } from "@/domain/planning/toolWords";
import type { FormatTime } from "@/domain/schedule/clockTime";
import { planWith } from "@/domain/schedule/plan";
import type { CommitResult } from "@/store/dataStore";
import { loadConditionsAtom } from "@/store/planConditions";
import type { ActionContext } from "./context";
import { reportBrokenPlan } from "./planning/checkTool";
import { hasTripChanged, readPlan, TRIP_CHANGED } from "./planning/readPlan";
import { askRoadsOfDay, within } from "./planning/roads";

/** After this, the answer comes from estimates. */
const ROAD_WAIT_MS = 800;

export interface OptimizeOutcome {
  notice: string;
  /** Absent when nothing was moved. */
  result?: CommitResult;
}

/** Optimize order: puts one day in its best order, or says why it has none. */
export async function optimizeOrder(
  context: ActionContext,
  tripId: string,
  dayIndex: number,
  formatTime?: FormatTime,
): Promise<OptimizeOutcome> {
  const { router, runJob } = context.services;
  await context.atoms.set(loadConditionsAtom);
  const data = context.readData();
  const shown = readPlan(context, tripId, data);
  const shownDay = shown?.days[dayIndex];
  if (!shown || !shownDay) return { notice: TRIP_CHANGED };
  if (shownDay.stops.length > MAX_OPTIMIZED_STOPS)
    return {
      notice: `Optimize order takes up to ${MAX_OPTIMIZED_STOPS} stops in a day.`,
    };

  const roads = await within(
    ROAD_WAIT_MS,
    askRoadsOfDay(router, shown, shownDay),
  );
  const plan = roads ? planWith(shown, { roadTimes: roads }) : shown;
  const limitHours = data.settings.dailyLimitHours;
  const found = await runJob(
    optimizeDay(plan, plan.days[dayIndex] ?? shownDay, limitHours, !!roads),
  );

  if (hasTripChanged(context, tripId, data)) return { notice: TRIP_CHANGED };
  const result = found.change && context.commit(found.change);
  if (result?.ok) reportBrokenPlan(context, "optimizeOrder", plan);
  return { notice: describeOptimized(found, !roads, formatTime), result };
}
