import type { Place } from "@/domain/places/schema";

/** A place's IANA time zone. */
export type ZoneOf = (
  place: Pick<Place, "lat" | "lng" | "countryCode">,
) => string;

const MS_PER_MINUTE = 60_000;
/** Clocks change only on a quarter hour. */
const OFFSET_STEP_MS = 15 * MS_PER_MINUTE;
const MS_PER_DAY = 86_400_000;
const WALL_CLOCK = /(\d+)\D+(\d+)\D+(\d+)\D+(\d+):(\d+)\s*([AP])?/i;

const formats = new Map<string, Intl.DateTimeFormat | undefined>();
const offsets = new Map<string, number>();

function formatFor(timeZone: string) {
  if (formats.has(timeZone)) return formats.get(timeZone);
  let format: Intl.DateTimeFormat | undefined;
  try {
    format = new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
  } catch {
    // The zone is newer than this device's list of zones.
  }
  formats.set(timeZone, format);
  return format;
}

export const isKnownZone = (zone: string) => formatFor(zone) !== undefined;

/**
 * Minutes ahead of UTC. It is read from a formatted date, which every version of
 * Hermes can give. An iPhone may write that date in 24 hours.
 */
export function utcOffsetMinutes(zone: string, instantMs: number): number {
  const at = Math.floor(instantMs / OFFSET_STEP_MS) * OFFSET_STEP_MS;
  const key = `${zone} ${at}`;
  const known = offsets.get(key);
  if (known !== undefined) return known;
  const parts = WALL_CLOCK.exec(formatFor(zone)?.format(at) ?? "");
  if (!parts) return 0;
  const [, month = 1, day, year = 0, hour = 0, minute] = parts.map(Number);
  const half = parts[6]?.toUpperCase();
  const hours = half ? (hour % 12) + (half === "P" ? 12 : 0) : hour % 24;
  const offset =
    (Date.UTC(year, month - 1, day, hours, minute) - at) / MS_PER_MINUTE;
  offsets.set(key, offset);
  return offset;
}

/**
 * The instant at which a zone's clocks show this moment of a date (YYYY-MM-DD).
 * A time that occurs twice is the first, and one that is skipped moves forward.
 */
export function instantAt(date: string, minutes: number, zone: string): number {
  const wallMs = Date.parse(date) + minutes * MS_PER_MINUTE;
  const withOffset = (offset: number) => wallMs - offset * MS_PER_MINUTE;
  const before = utcOffsetMinutes(zone, wallMs - MS_PER_DAY);
  const after = utcOffsetMinutes(zone, wallMs + MS_PER_DAY);
  const holds = (offset: number) =>
    utcOffsetMinutes(zone, withOffset(offset)) === offset;
  return withOffset(!holds(before) && holds(after) ? after : before);
}

/** What a zone's clocks show at an instant, as a moment of a date (YYYY-MM-DD). */
export const momentAt = (date: string, instantMs: number, zone: string) =>
  Math.floor((instantMs - Date.parse(date)) / MS_PER_MINUTE) +
  utcOffsetMinutes(zone, instantMs);
