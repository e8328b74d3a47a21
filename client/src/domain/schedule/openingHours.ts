import type { OpeningHours } from "@/domain/places/schema";
import type { Trip } from "@/domain/trips/schema";
import { MINUTES_PER_DAY, minutesOf } from "./clockTime";

/** From one moment of a day to another. */
export type Span = [from: number, until: number];

const MS_PER_DAY = 86_400_000;
/** 1 January 1970 was a Thursday. */
const EPOCH_WEEKDAY = 3;

const wrapWeekday = (weekday: number) => ((weekday % 7) + 7) % 7;

/** Monday is 0. An undated trip has no weekdays, so its hours never count. */
export const weekdayOf = (
  { startDate }: Pick<Trip, "startDate">,
  dayIndex: number,
) =>
  startDate
    ? wrapWeekday(Date.parse(startDate) / MS_PER_DAY + EPOCH_WEEKDAY + dayIndex)
    : undefined;

export const isClosedOn = (hours: OpeningHours, weekday: number) =>
  hours[wrapWeekday(weekday)]?.length === 0;

/**
 * When a place is open on a weekday, in order. Ranges that touch are one span,
 * and what is left of the night before is included.
 */
export function openSpans(hours: OpeningHours, weekday: number): Span[] {
  const ranges = [-1, 0, 1].flatMap(offset =>
    (hours[wrapWeekday(weekday + offset)] ?? []).map(([from, until]): Span => {
      const opens = minutesOf(from);
      const closes = minutesOf(until);
      const midnight = offset * MINUTES_PER_DAY;
      return [
        midnight + opens,
        midnight + closes + (closes <= opens ? MINUTES_PER_DAY : 0),
      ];
    }),
  );
  const spans: Span[] = [];
  for (const range of ranges.sort((a, b) => a[0] - b[0])) {
    const last = spans.at(-1);
    if (last && range[0] <= last[1]) last[1] = Math.max(last[1], range[1]);
    else spans.push(range);
  }
  return spans.filter(([from, until]) => until > 0 && from < MINUTES_PER_DAY);
}
