import { daysPastMidnight } from "@/domain/schedule/clockTime";
import { typedLegsOf } from "@/domain/schedule/fixedStops";
import type { TripPlan } from "@/domain/schedule/plan";
import { momentOfDay } from "@/domain/schedule/restOfDay";

/** The first day that has not passed where the trip is; `dayCount` once all have. */
export function firstOpenDay(plan: TripPlan, now: Date): number {
  const dayAt = (dayIndex: number) => {
    const day = plan.days[Math.min(dayIndex, plan.days.length - 1)];
    const place =
      day?.stops.at(-1)?.place ?? day?.start ?? plan.backup[0]?.place;
    const moment = momentOfDay(plan, 0, now, place) ?? 0;
    return Math.max(0, Math.min(plan.days.length, daysPastMidnight(moment)));
  };
  // The zone depends on the day, and the day on the zone.
  return dayAt(dayAt(0));
}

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
