import { byText } from "@/domain/data/grouping";
import type { TripPlan } from "@/domain/schedule/plan";
import {
  dayIndexAt,
  MOST_ZONE_DAYS,
  utcDayIndex,
} from "@/domain/schedule/tripDay";
import { isoDateOfDay } from "./dates";
import type { Trip } from "./schema";

export interface TripGroups {
  underWay: Trip[];
  /** The soonest first, then the undated. */
  upcoming: { trip: Trip; daysLeft?: number }[];
  /** The latest first. */
  past: Trip[];
}

/** Whether it is the trip's dates somewhere in the world, so that its own zones decide. */
export function mayBeUnderWay({ startDate, dayCount }: Trip, now: Date) {
  if (!startDate) return false;
  const dayIndex = utcDayIndex(startDate, now);
  return dayIndex >= -MOST_ZONE_DAYS && dayIndex < dayCount + MOST_ZONE_DAYS;
}

const startOrder = ({ startDate = "9", createdAt }: Trip) =>
  `${startDate} ${createdAt}`;
const endOrder = ({ startDate, dayCount, createdAt }: Trip) =>
  startDate ? isoDateOfDay(startDate, dayCount - 1) : createdAt;

/** Sorts trips into the Trips tab's three groups. Only those near today are planned. */
export function groupTrips(
  trips: readonly Trip[],
  now: Date,
  planOf: (trip: Trip) => TripPlan,
): TripGroups {
  const groups: TripGroups = { underWay: [], upcoming: [], past: [] };
  const soonestFirst = [...trips].sort((a, b) =>
    byText(startOrder(a), startOrder(b)),
  );
  for (const trip of soonestFirst) {
    const dayIndex = dayIndexAt(
      mayBeUnderWay(trip, now) ? planOf(trip) : { trip, days: [], backup: [] },
      now,
    );
    if (trip.status === "done" || (dayIndex ?? 0) >= trip.dayCount)
      groups.past.push(trip);
    else if (dayIndex === undefined) groups.upcoming.push({ trip });
    else if (dayIndex < 0) groups.upcoming.push({ trip, daysLeft: -dayIndex });
    else groups.underWay.push(trip);
  }
  groups.past.sort((a, b) => byText(endOrder(b), endOrder(a)));
  return groups;
}
