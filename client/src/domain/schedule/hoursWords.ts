import type { OpeningHours } from "@/domain/places/schema";
import { type FormatTime, MINUTES_PER_DAY, minutesOf } from "./clockTime";

export const WEEKDAY_NAMES = [
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
  "Sunday",
];

export const shortWeekday = (weekday: number) =>
  WEEKDAY_NAMES[weekday]?.slice(0, 3) ?? "";

/** "09:30–17:00", "all day" or "closed". */
function formatRanges(ranges: OpeningHours[number], format: FormatTime) {
  const write = (time: string) => format(minutesOf(time) % MINUTES_PER_DAY);
  const texts = ranges.map(([opens, closes]) =>
    write(opens) === write(closes) && minutesOf(opens) === 0
      ? "all day"
      : `${write(opens)}–${write(closes)}`,
  );
  return texts.join(", ") || "closed";
}

/** "Open 09:30–17:00", or "Closed". */
export function describeDayHours(
  hours: OpeningHours,
  weekday: number,
  format: FormatTime,
) {
  const ranges = hours[weekday] ?? [];
  return ranges.length > 0 ? `Open ${formatRanges(ranges, format)}` : "Closed";
}

/** A line for each run of like days: "Mon closed", "Tue–Sun 09:30–17:00". */
export function describeWeek(hours: OpeningHours, format: FormatTime) {
  const texts = hours.map(ranges => formatRanges(ranges, format));
  const lines: string[] = [];
  let first = 0;
  texts.forEach((text, weekday) => {
    if (texts[weekday + 1] === text) return;
    const days = [...new Set([first, weekday])].map(shortWeekday).join("–");
    lines.push(`${days} ${text}`);
    first = weekday + 1;
  });
  return lines;
}
