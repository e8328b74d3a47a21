import type { Change } from "@/domain/data/change";
import type { Job } from "@/domain/data/job";
import type { TripPlan } from "@/domain/schedule/plan";
import { withCheckIns } from "./filling/checkIns";
import { trimToFit } from "./filling/trimToFit";
import { explainLeftOut, type LeftOut, reasonNeverFilled } from "./leftOut";
import { poseTrip } from "./posing/tripProblem";
import { changeInto } from "./revision";
import { solve } from "./solve";

/** Real walks took 1.1 to 1.8 times their straight-line estimate. */
export const USUAL_PADDING = 1.5;
/**
 * Phones run this without a compiler, so the search is short. A few ideas can
 * afford more of it, and more ideas than any trip's days hold need no more.
 */
const effortFor = (ideaCount: number) =>
  0.22 * Math.min(3, Math.max(0.6, 40 / ideaCount), 500 / ideaCount);

export interface FillOptions {
  limitHours: number;
  firstOpenDay?: number;
  padding?: number;
}

export interface Filling {
  change: Change;
  /** The plan as it would be. */
  plan: TripPlan;
  placedCount: number;
  filledDays: number[];
  leftOut: LeftOut[];
}

/** Spreads the backup list over the days that have not passed. */
export function* fillDays(
  plan: TripPlan,
  { limitHours, firstOpenDay = 0, padding = USUAL_PADDING }: FillOptions,
): Job<Filling> {
  const posed = withCheckIns(plan, firstOpenDay);
  const days = posed.days.slice(firstOpenDay);
  const ideas = plan.backup.filter(idea => !reasonNeverFilled(idea, plan.home));
  const problem = yield* poseTrip({
    plan: posed,
    days,
    ideas,
    limitHours,
    padding,
  });
  const tour = yield* solve({ ...problem, effort: effortFor(ideas.length) });
  const lists = [
    ...plan.days.slice(0, firstOpenDay).map(day => [...day.stops]),
    ...tour.map(visits =>
      visits.flatMap(visit => problem.entries[visit] ?? []),
    ),
  ];
  const filled = yield* trimToFit(plan, lists, limitHours);
  return {
    change: changeInto(plan, filled),
    plan: filled,
    placedCount: plan.backup.length - filled.backup.length,
    filledDays: filled.days
      .filter(day => day.stops.length !== plan.days[day.dayIndex]?.stops.length)
      .map(day => day.dayIndex),
    leftOut: yield* explainLeftOut(filled, problem, tour),
  };
}
