import { typedLegsOf } from "@/domain/schedule/fixedStops";
import type { TripPlan } from "@/domain/schedule/plan";
import { dayIndexAt } from "@/domain/schedule/tripDay";

/** The first day that has not passed where the trip is; `dayCount` once all have. */
export const firstOpenDay = (plan: TripPlan, now: Date) =>
  Math.max(0, Math.min(plan.days.length, dayIndexAt(plan, now) ?? 0));

/** Empty days between the two ends of a typed leg, where any stop would part them. */
export function daysWithinTypedLegs(plan: TripPlan): Set<number> {
  const within = new Set<number>();
  for (const { leaving, arriving } of typedLegsOf(plan)) {
    const until = arriving?.dayIndex ?? plan.days.length;
    for (let day = (leaving?.dayIndex ?? -1) + 1; day < until; day++)
      within.add(day);
  }
  return within;
}
