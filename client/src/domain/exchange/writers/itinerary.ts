import type { Place } from "@/domain/places/schema";
import type { TimedLeg } from "@/domain/schedule/clock";
import type { FormatTime } from "@/domain/schedule/clockTime";
import {
  hotelOf,
  legTo,
  type PlannedDay,
  type TimedStop,
  type TripPlan,
} from "@/domain/schedule/plan";
import {
  describeClockShift,
  describeLeg,
  describeStay,
  returnTitle,
  transferTitle,
} from "@/domain/schedule/planWords";
import { formatDay, formatTripDates, listName } from "@/domain/trips/dates";
import type { Trip } from "@/domain/trips/schema";
import { notesOf } from "@/domain/trips/stopNotes";
import { counted, joinDetails } from "@/domain/wording";

/** One line of a day, as it is written for someone who does not have the app. */
export interface ItineraryLine {
  /** Absent on an ordinary leg between two stops. */
  time?: string;
  title: string;
  detail: string;
  /** Absent on a leg. */
  place?: Place;
  notes: string[];
}

export interface ItineraryDay {
  heading: string;
  note?: string;
  lines: ItineraryLine[];
}

/** "5–7 Apr 2027 · 3 days". */
export const describeTrip = (trip: Trip) =>
  joinDetails(
    trip.startDate && formatTripDates(trip),
    counted(trip.dayCount, "day"),
  );

/** "Day 2 · Tue 6 Apr · Temples and tea". */
export const dayHeading = (trip: Trip, dayIndex: number) =>
  joinDetails(
    listName(dayIndex),
    formatDay(trip, dayIndex),
    trip.days?.[dayIndex]?.title,
  );

// A booking or a train keeps its own time, even in a plan that would miss it.
export const stopMoment = ({ visit }: TimedStop) =>
  visit.startsAt - visit.lateMinutes;
export const legMoment = (leg: TimedLeg) => leg.leavesAt - leg.lateMinutes;

export function stopLine(
  day: PlannedDay,
  entry: TimedStop,
  formatTime: FormatTime,
): ItineraryLine {
  const { stop, place } = entry;
  const isNight = hotelOf(day.stops) === entry;
  return {
    time: formatTime(stopMoment(entry)),
    title: place.name,
    detail: joinDetails(
      stop.bookedTime && "Booked",
      (isNight || stop.dwellMinutes > 0) && describeStay(entry, isNight),
    ),
    place,
    notes: notesOf(entry),
  };
}

function legLine(
  day: PlannedDay,
  leg: TimedLeg,
  formatTime: FormatTime,
): ItineraryLine {
  const { lead, detail } = describeLeg(leg);
  const purpose =
    (leg === day.transfer && transferTitle(leg)) ||
    (leg === day.returnHome && returnTitle(leg));
  return {
    time:
      purpose || leg.mode === "typed" || describeClockShift(leg)
        ? formatTime(legMoment(leg))
        : undefined,
    title: purpose || lead,
    detail: joinDetails(purpose && lead, detail),
    notes: [],
  };
}

/** A plan in words, from which both the message and the printed page are made. */
export const itineraryOf = (
  { trip, days }: TripPlan,
  formatTime: FormatTime,
): ItineraryDay[] =>
  days.map(day => {
    const linesOf = (leg?: TimedLeg) =>
      leg && (leg.meters > 0 || leg.seconds > 0)
        ? [legLine(day, leg, formatTime)]
        : [];
    return {
      heading: dayHeading(trip, day.dayIndex),
      note: trip.days?.[day.dayIndex]?.note,
      lines: [
        ...day.stops.flatMap((entry, index) => [
          ...linesOf(legTo(day, index)),
          stopLine(day, entry, formatTime),
        ]),
        ...linesOf(day.returnHome),
      ],
    };
  });
