import { reasonNeverFilled } from "@/domain/planning/leftOut";
import { splitAtDone } from "@/domain/planning/posing/dayProblem";
import { idOf, revise } from "@/domain/planning/revision";
import { fixedStops } from "@/domain/schedule/fixedStops";
import type { TripPlan } from "@/domain/schedule/plan";

/** The plan with each stop that Fill days could have placed back on the backup list. */
export function clearDays(plan: TripPlan, firstOpenDay: number): TripPlan {
  const fixings = fixedStops(plan);
  return revise(
    plan,
    plan.days.slice(firstOpenDay).map(day => {
      const { settled } = splitAtDone(plan, day);
      const kept = day.stops.filter(
        entry =>
          settled.includes(entry) ||
          fixings.has(idOf(entry)) ||
          reasonNeverFilled(entry, plan.home),
      );
      return [day.dayIndex, kept] as const;
    }),
  );
}
