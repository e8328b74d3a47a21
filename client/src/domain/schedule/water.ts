import { dateOfDay, listName } from "@/domain/trips/dates";
import type { PlannedDay, TripPlan } from "./plan";

const THIRSTY_WALK_HOURS = 2;
const NAMED_DAYS = 3;
const NORTHERN_SUMMER = [6, 7, 8];
const SOUTHERN_SUMMER = [12, 1, 2];

export const isLongWalk = (day: PlannedDay) =>
  day.walkingSeconds > THIRSTY_WALK_HOURS * 3600;

function hasSummerDay({ trip: { startDate }, days, backup }: TripPlan) {
  if (!startDate) return false;
  // An empty day is spent where the trip last was, or else where it begins.
  let places = (days.find(day => day.stops.length > 0)?.stops ?? backup).map(
    ({ place }) => place,
  );
  return days.some(({ dayIndex, stops }) => {
    if (stops.length > 0) places = stops.map(({ place }) => place);
    const month = dateOfDay(startDate, dayIndex).getMonth() + 1;
    return places.some(({ lat }) =>
      (lat >= 0 ? NORTHERN_SUMMER : SOUTHERN_SUMMER).includes(month),
    );
  });
}

/** Static advice. It never says that tap water is safe anywhere. */
export function waterAdvice(plan: TripPlan): string | undefined {
  const long = plan.days.filter(isLongWalk);
  const when =
    long.length > NAMED_DAYS
      ? `${long.length} days`
      : long.map(day => listName(day.dayIndex)).join(", ");
  const walking = `${THIRSTY_WALK_HOURS} h of walking on ${when}`;
  if (hasSummerDay(plan))
    return `Summer days${when && `, and over ${walking}`}: carry drinking water and rest in the shade.`;
  return when
    ? `Over ${walking}: carry drinking water and refill it when you can.`
    : undefined;
}
