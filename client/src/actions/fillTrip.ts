import type { LeftOut } from "@/domain/planning/leftOut";
import { describeFilling } from "@/domain/planning/toolWords";
import type { CommitResult } from "@/store/dataStore";
import { loadConditionsAtom } from "@/store/planConditions";
import type { ActionContext } from "./context";
import { reportBrokenPlan } from "./planning/checkTool";
import { fillByRoads } from "./planning/fillByRoads";
import { hasTripChanged, readPlan, TRIP_CHANGED } from "./planning/readPlan";

export interface FillOutcome {
  notice: string;
  /** Absent when nothing was moved. */
  result?: CommitResult;
  firstFilledDay?: number;
  leftOut?: LeftOut[];
}

/** Fill days: spreads a trip's backup list over the days that have not passed. */
export async function fillTrip(
  context: ActionContext,
  tripId: string,
): Promise<FillOutcome> {
  await context.atoms.set(loadConditionsAtom);
  const data = context.readData();
  const plan = readPlan(context, tripId);
  if (!plan) return { notice: TRIP_CHANGED };
  const limitHours = data.settings.dailyLimitHours;
  const filling = await fillByRoads(context, plan, limitHours);

  if (hasTripChanged(context, tripId, data)) return { notice: TRIP_CHANGED };
  const result =
    filling.placedCount > 0 ? context.commit(filling.change) : undefined;
  if (result?.ok) reportBrokenPlan(context, "fillTrip", plan);
  return {
    notice: describeFilling(filling),
    result,
    firstFilledDay: filling.filledDays[0],
    leftOut: filling.leftOut,
  };
}
