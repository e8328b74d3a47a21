import { clearDays } from "@/domain/planning/filling/clearDays";
import type { LeftOut } from "@/domain/planning/leftOut";
import { firstOpenDay } from "@/domain/planning/openDays";
import { changeInto, isHarmless } from "@/domain/planning/revision";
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

const NO_BETTER_PLAN = "No other layout works, so nothing was moved.";

/**
 * Fill days: spreads a trip's backup list over the days that have not passed.
 * Afresh, it first takes from those days all that is not fixed.
 */
export async function fillTrip(
  context: ActionContext,
  tripId: string,
  isAfresh = false,
): Promise<FillOutcome> {
  await context.atoms.set(loadConditionsAtom);
  const data = context.readData();
  const plan = readPlan(context, tripId);
  if (!plan) return { notice: TRIP_CHANGED };
  const limitHours = data.settings.dailyLimitHours;
  const toFill = isAfresh
    ? clearDays(plan, firstOpenDay(plan, new Date()))
    : plan;
  const filling = await fillByRoads(context, toFill, limitHours);

  if (hasTripChanged(context, tripId, data)) return { notice: TRIP_CHANGED };
  // With its sights gone, a day may be left with a longer way than it can hold.
  if (
    isAfresh &&
    (filling.placedCount === 0 || !isHarmless(plan, filling.plan, limitHours))
  )
    return { notice: NO_BETTER_PLAN };
  const result =
    filling.placedCount > 0
      ? context.commit(changeInto(plan, filling.plan))
      : undefined;
  if (result?.ok) reportBrokenPlan(context, "fillTrip", plan);
  return {
    notice: describeFilling(filling),
    result,
    firstFilledDay: filling.filledDays[0],
    leftOut: filling.leftOut,
  };
}
