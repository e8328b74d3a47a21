import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { Trip } from "./schema";

/** Noon, so that no clock change can move the day. */
export const dateOfDay = (startDate: string, dayIndex: number) =>
  addDays(parseISO(`${startDate}T12:00`), dayIndex);

/** "2027-07-16". */
export const isoDateOfDay = (startDate: string, dayIndex: number) =>
  new Date(Date.parse(startDate) + dayIndex * 86_400_000)
    .toISOString()
    .slice(0, 10);

/** "Fri 16 Jul", or nothing for an undated trip. */
export const formatDay = (
  { startDate }: Pick<Trip, "startDate">,
  dayIndex: number,
  pattern = "EEE d MMM",
) => startDate && format(dateOfDay(startDate, dayIndex), pattern);

/** "22–25 Apr 2027", with only as much said twice as differs. */
export function formatTripDates({ startDate, dayCount }: Trip): string {
  if (!startDate) return "No dates yet";
  const first = dateOfDay(startDate, 0);
  const last = dateOfDay(startDate, dayCount - 1);
  const end = format(last, "d MMM yyyy");
  if (dayCount === 1) return end;
  if (first.getFullYear() !== last.getFullYear())
    return `${format(first, "d MMM yyyy")} – ${end}`;
  return first.getMonth() === last.getMonth()
    ? `${first.getDate()}–${end}`
    : `${format(first, "d MMM")} – ${end}`;
}

export const listName = (dayIndex: number | null) =>
  dayIndex === null ? "Backup list" : `Day ${dayIndex + 1}`;
