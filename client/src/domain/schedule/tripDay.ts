import { MINUTES_PER_DAY } from "./clockTime";
import type { TripPlan } from "./plan";
import { momentOfDay } from "./restOfDay";

const MS_PER_DAY = 86_400_000;
/** No zone's date is further than this from the date in UTC. */
export const MOST_ZONE_DAYS = 1;

/** Whole days from a trip's first date to now, in UTC. */
export const utcDayIndex = (startDate: string, now: Date) =>
  Math.floor((now.getTime() - Date.parse(startDate)) / MS_PER_DAY);

function firstPlace({ days, home, backup }: TripPlan) {
  const stops = days.find(day => day.stops.length > 0)?.stops ?? backup;
  return home ?? stops[0]?.place;
}

/** Where the plan has the traveler when a day ends. On a night flight, it is where that left from. */
function placeAtMidnight(plan: TripPlan, dayIndex: number) {
  const day = plan.days[Math.min(dayIndex, plan.days.length - 1)];
  if (day?.returnHome && day.returnHome.arrivesAt < MINUTES_PER_DAY)
    return day.end;
  const reached = day?.stops.filter(
    ({ visit }) => visit.arrivesAt < MINUTES_PER_DAY,
  );
  return reached?.at(-1)?.place ?? day?.start ?? firstPlace(plan);
}

/**
 * Today's date where the trip is, counted from its first day: negative before
 * the trip, and `dayCount` or more after it. A trip with no places goes by the device.
 */
export function dayIndexAt(plan: TripPlan, now: Date): number | undefined {
  const { startDate } = plan.trip;
  if (!startDate) return undefined;
  const hasEnded = (dayIndex: number) =>
    (momentOfDay(plan, dayIndex, now, placeAtMidnight(plan, dayIndex)) ?? 0) >=
    MINUTES_PER_DAY;
  let dayIndex = utcDayIndex(startDate, now) - MOST_ZONE_DAYS;
  while (hasEnded(dayIndex)) dayIndex++;
  return dayIndex;
}

/** The day that a trip under way has reached. */
export function dayUnderWay(plan: TripPlan, now: Date) {
  if (plan.trip.status === "done") return undefined;
  return plan.days[dayIndexAt(plan, now) ?? -1];
}
