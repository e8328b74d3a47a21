import type { LeftOut } from "@/domain/planning/leftOut";
import { describeFilling } from "@/domain/planning/toolWords";
import type { CommitResult } from "@/store/dataStore";
import { loadConditionsAtom } from "@/store/planConditions";
import type { ActionContext } from "./context";
import { fillByRoads } from "./planning/fillByRoads";
import { hasTripChanged, TRIP_CHANGED } from "./planning/readPlan";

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
  const filling = await fillByRoads(context, data, tripId);
  if (!filling || hasTripChanged(context, tripId, data))
    return { notice: TRIP_CHANGED };
  return {
    notice: describeFilling(filling),
    result:
      filling.placedCount > 0 ? context.commit(filling.change) : undefined,
    firstFilledDay: filling.filledDays[0],
    leftOut: filling.leftOut,
  };
}
