import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { Trip } from "./schema";

/** Noon, so that no clock change can move the day. */
const dateOfDay = (startDate: string, dayIndex: number) =>
  addDays(parseISO(`${startDate}T12:00`), dayIndex);

/** "Fri 16 Jul", or nothing for an undated trip. */
export const formatDay = ({ startDate }: Trip, dayIndex: number) =>
  startDate && format(dateOfDay(startDate, dayIndex), "EEE d MMM");

export function formatTripDates({ startDate, dayCount }: Trip): string {
  if (!startDate) return "No dates yet";
  const [first, last] = [0, dayCount - 1].map(day =>
    format(dateOfDay(startDate, day), "d MMM yyyy"),
  );
  return first === last ? `${first}` : `${first} – ${last}`;
}

export const listName = (dayIndex: number | null) =>
  dayIndex === null ? "Backup list" : `Day ${dayIndex + 1}`;
