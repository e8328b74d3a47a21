// A moment of a trip's day is a number of minutes from that day's midnight, in
// the local time where the traveler then is. It may pass 1,440 or be negative.

export const MINUTES_PER_DAY = 1_440;
export const DEFAULT_DAY_START_TIME = "09:00";
/** Until 04:00 it is still the evening before. */
const NIGHT_ENDS_AT = 240;
/** Anything missed by more than this is taken to mean the following day. */
const LONGEST_DELAY_MINUTES = 16 * 60;

/** "09:30" gives 570. */
export const minutesOf = (time: string) =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const twoDigits = (value: number) => String(value).padStart(2, "0");

const daysPastMidnight = (minutes: number) =>
  Math.floor(minutes / MINUTES_PER_DAY);

/** 570 gives "09:30", as times are stored. */
export function clockTimeOf(minutes: number): string {
  const inDay = minutes - daysPastMidnight(minutes) * MINUTES_PER_DAY;
  return `${twoDigits(Math.floor(inDay / 60))}:${twoDigits(inDay % 60)}`;
}

/** Writes a moment for the user, in the device's 12 or 24 hours. */
export type FormatTime = (minutes: number) => string;

/** "13:30" or "1:30 PM", and "00:40 +1" past midnight. */
export function formatTime(minutes: number, uses24Hours = true): string {
  const time = clockTimeOf(minutes);
  const hour = Number(time.slice(0, 2));
  const text = uses24Hours
    ? time
    : `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? "AM" : "PM"}`;
  const days = daysPastMidnight(minutes);
  if (days === 0) return text;
  return `${text} ${days > 0 ? "+" : "−"}${Math.abs(days)}`;
}

/** The calendar day that a moment belongs to, counted from the trip's day. */
export const dayOffsetAt = (minutes: number) =>
  minutes < 0
    ? daysPastMidnight(minutes)
    : Math.max(0, daysPastMidnight(minutes - NIGHT_ENDS_AT));

/**
 * The moment that a booking or a departure means. "00:30" on a day that starts
 * at 09:00 is that night, and "10:00" after a night train is the next morning.
 */
export function fixedMoment(
  time: string,
  dayStartsAt: number,
  reachedAt = dayStartsAt,
): number {
  let moment = minutesOf(time);
  if (reachedAt < 0 && moment - reachedAt > LONGEST_DELAY_MINUTES)
    return moment - MINUTES_PER_DAY;
  if (moment < NIGHT_ENDS_AT && dayStartsAt >= NIGHT_ENDS_AT)
    moment += MINUTES_PER_DAY;
  while (reachedAt - moment > LONGEST_DELAY_MINUTES) moment += MINUTES_PER_DAY;
  return moment;
}

const TYPED_TIME =
  /^(\d{1,2})(?:\s*[:.,h ]?\s*(\d{2})|h)?\s*(?:([ap])\.?(?:m\.?)?)?$/;
/** On a 12-hour clock, a bare "1:30" up to "6:59" is the afternoon. */
const LAST_AFTERNOON_HOUR = 6;

/** "13:30", "1330", "13h30" and "1.30 pm" all give "13:30". */
export function readTime(text: string, uses24Hours = true): string | undefined {
  const parts = TYPED_TIME.exec(text.normalize("NFKC").trim().toLowerCase());
  if (!parts) return undefined;
  const [, hourText = "", minuteText = "0", half] = parts;
  let hour = Number(hourText);
  const minute = Number(minuteText);
  if (minute > 59 || hour * 60 + minute > MINUTES_PER_DAY) return undefined;
  if (half === "a" && hour > 12) return undefined;
  if (half && hour <= 12) hour = (hour % 12) + (half === "p" ? 12 : 0);
  else if (!uses24Hours && hour <= LAST_AFTERNOON_HOUR && hourText[0] !== "0")
    hour += 12;
  return clockTimeOf(hour * 60 + minute);
}
