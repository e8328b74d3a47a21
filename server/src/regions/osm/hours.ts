import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { LRUCache } from "lru-cache";
import OpeningHours from "opening_hours";

type Week = NonNullable<GeocodeHit["hours"]>;

const DAY_MINUTES = 24 * 60;
/** Counted from a Monday, in weeks when no time zone changed its clock. */
const midnight = (day: number) => new Date(2024, 5, 10 + day);

const minutesAt = (time: Date) => (+time - +midnight(0)) / 60_000;
const clock = (minutes: number) =>
  [Math.floor(minutes / 60), minutes % 60]
    .map(part => `${part}`.padStart(2, "0"))
    .join(":");

function readWeek(text: string): Week | undefined {
  // The library takes 06:00 and 18:00 for these when it has no position.
  if (/sunrise|sunset|dawn|dusk/i.test(text)) return undefined;
  const rules = new OpeningHours(text);
  const spans = rules.getOpenIntervals(midnight(-1), midnight(9));
  const isUnsure = spans.some(
    ([, , isUnknown, comment]) => isUnknown || comment,
  );
  if (!rules.isWeekStable() || isUnsure || spans.length === 0) return undefined;

  const week: Week = Array.from({ length: 7 }, () => []);
  for (const [opens, closes] of spans) {
    const end = minutesAt(closes);
    for (let start = minutesAt(opens); start < end; ) {
      const day = Math.floor(start / DAY_MINUTES);
      const [from, until] = [start, end].map(at => at - day * DAY_MINUTES) as [
        number,
        number,
      ];
      const overnight = until - DAY_MINUTES;
      const isOneNight = overnight > 0 && overnight < from;
      week[day]?.push([
        clock(from),
        clock(isOneNight ? overnight : Math.min(until, DAY_MINUTES)),
      ]);
      start = isOneNight ? end : (day + 1) * DAY_MINUTES;
    }
  }
  return week;
}

const known = new LRUCache<string, { week?: Week }>({
  max: 5_000,
  memoMethod(text) {
    try {
      return { week: readWeek(text) };
    } catch {
      // The text is malformed, or names holidays.
      return {};
    }
  },
});

/** An `opening_hours` tag as one week, if that week holds all year. */
export const weeklyHours = (text?: string) =>
  text ? known.memo(text).week : undefined;
