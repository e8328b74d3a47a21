import { groupInto } from "@/domain/data/grouping";
import type { OpeningHours } from "@/domain/places/schema";

/** An opening and a closing time as typed. An empty one is midnight. */
export type RangeText = [opens: string, closes: string];

/** A week as people tell it: the usual hours, the closed days and the exceptions. */
export interface HoursDraft {
  usual: RangeText[];
  /** Monday first. */
  days: ("usual" | "closed" | RangeText[])[];
}

const ALL_DAY: RangeText = ["", ""];

export function draftOfHours(
  hours: OpeningHours | undefined,
  writeTime: (time: string) => string,
): HoursDraft {
  if (!hours) return { usual: [ALL_DAY], days: Array(7).fill("usual") };
  const asText = (ranges: OpeningHours[number]) =>
    ranges.map(
      ([opens, closes]): RangeText => [
        String(ranges) === "00:00,24:00" ? "" : writeTime(opens),
        closes === "24:00" ? "" : writeTime(closes),
      ],
    );
  const alike = groupInto(
    hours.filter(ranges => ranges.length > 0),
    String,
  );
  const [usual] =
    [...alike.values()].sort((a, b) => b.length - a.length)[0] ?? [];
  return {
    usual: usual ? asText(usual) : [ALL_DAY],
    days: hours.map(ranges => {
      if (ranges.length === 0) return "closed";
      return String(ranges) === String(usual) ? "usual" : asText(ranges);
    }),
  };
}

/** Undefined while a time cannot be read. */
export function hoursOfDraft(
  { usual, days }: HoursDraft,
  readTime: (text: string) => string | undefined,
): OpeningHours | undefined {
  const hours: OpeningHours = [];
  for (const day of days) {
    const texts = day === "closed" ? [] : day === "usual" ? usual : day;
    const ranges: OpeningHours[number] = [];
    for (const [index, [from, until]] of texts.entries()) {
      // A further range that was left empty is no range, rather than all day.
      if (index > 0 && !from.trim() && !until.trim()) continue;
      const opens = from.trim() ? readTime(from) : "00:00";
      const closes = until.trim() ? readTime(until) : "24:00";
      if (!opens || !closes) return undefined;
      ranges.push([opens, closes]);
    }
    hours.push(ranges);
  }
  return hours;
}
