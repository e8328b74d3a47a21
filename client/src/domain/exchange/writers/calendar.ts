import ICAL from "ical.js";
import type { Place } from "@/domain/places/schema";
import type { TimedLeg } from "@/domain/schedule/clock";
import { legMinutes } from "@/domain/schedule/legs";
import {
  legTo,
  type PlannedDay,
  type TimedStop,
  type TripPlan,
} from "@/domain/schedule/plan";
import { MODE_NAMES } from "@/domain/schedule/planWords";
import { instantAt, type ZoneOf } from "@/domain/schedule/zones";
import { isoDateOfDay, listName } from "@/domain/trips/dates";
import { notesOf } from "@/domain/trips/stopNotes";
import { joinDetails } from "@/domain/wording";
import { legMoment, stopMoment } from "./itinerary";
import { writableText } from "./markup";

// The space that starts a folded line is the 75th byte.
ICAL.foldLength = 74;

const MS_PER_MINUTE = 60_000;
/** A revision is the seconds since this, which fits a calendar's 32 bits until 2094. */
const FIRST_REVISION_MS = Date.UTC(2026, 0);

interface CalendarEvent {
  id: string;
  title: string;
  startsAtMs: number;
  minutes: number;
  place: Place;
  notes: string[];
}

/** A plan with all that it takes to tell its instants. */
export type DatedPlan = TripPlan & {
  trip: { startDate: string };
  zoneOf: ZoneOf;
};

function eventsOf({ trip, zoneOf }: DatedPlan, day: PlannedDay) {
  const date = isoDateOfDay(trip.startDate, day.dayIndex);
  const source = joinDetails(trip.name, listName(day.dayIndex));

  function legEvent(arrivalId: string, leg?: TimedLeg): CalendarEvent[] {
    if (leg?.mode !== "typed") return [];
    return [
      {
        id: `leg-${arrivalId}`,
        title: `${leg.label ?? MODE_NAMES.typed}: ${leg.from.name} to ${leg.to.name}`,
        startsAtMs: instantAt(date, legMoment(leg), zoneOf(leg.from)),
        minutes: legMinutes(leg),
        place: leg.from,
        notes: [source],
      },
    ];
  }

  function stopEvent(entry: TimedStop, train?: CalendarEvent): CalendarEvent {
    const { stop, place } = entry;
    const startsAtMs = instantAt(date, stopMoment(entry), zoneOf(place));
    // A train may arrive in the second round of the hour that a clock change repeats.
    const earliestMs =
      train && !stop.bookedTime
        ? train.startsAtMs + train.minutes * MS_PER_MINUTE
        : startsAtMs;
    return {
      id: stop.id,
      title: place.name,
      startsAtMs: Math.max(startsAtMs, earliestMs),
      minutes: stop.dwellMinutes,
      place,
      notes: [
        ...notesOf(entry),
        joinDetails(source, stop.bookedTime && "Booked"),
      ],
    };
  }

  return [
    ...day.stops.flatMap((entry, index) => {
      const trains = legEvent(entry.stop.id, legTo(day, index));
      return [...trains, stopEvent(entry, trains[0])];
    }),
    ...legEvent(trip.id, day.returnHome),
  ];
}

const utcTime = (ms: number) => ICAL.Time.fromJSDate(new Date(ms), true);

function writeEvent(event: CalendarEvent, nowMs: number) {
  const { id, title, startsAtMs, minutes, place, notes } = event;
  const component = new ICAL.Component("vevent");
  const properties = {
    uid: `${id}@saved-places`,
    dtstamp: utcTime(nowMs),
    // Times also move with settings and road times, so every file is a new revision.
    sequence: Math.max(0, Math.floor((nowMs - FIRST_REVISION_MS) / 1000)),
    dtstart: utcTime(startsAtMs),
    // An end must be later than the start, so a stop with no stay has none.
    ...(minutes > 0 && {
      dtend: utcTime(startsAtMs + minutes * MS_PER_MINUTE),
    }),
    summary: title,
    location: [place.name, place.address ?? place.city]
      .filter(Boolean)
      .join(", "),
    description: notes.join("\n\n"),
  };
  for (const [name, value] of Object.entries(properties))
    component.addPropertyWithValue(
      name,
      typeof value === "string" ? writableText(value) : value,
    );
  if (!place.isPinApproximate) {
    const point = [place.lat, place.lng].map(at => Number(at.toFixed(6)));
    component.addProperty(new ICAL.Property(["geo", {}, "float", point]));
  }
  return component;
}

/** An event for each stop and each typed leg, in UTC. Ids come from the stops, so a second import updates the first. */
export function writeCalendar(plan: DatedPlan, now: Date): string {
  const calendar = new ICAL.Component("vcalendar");
  calendar.addPropertyWithValue("version", "2.0");
  calendar.addPropertyWithValue("prodid", "-//Saved Places//Trip plan//EN");
  for (const day of plan.days)
    for (const event of eventsOf(plan, day))
      calendar.addSubcomponent(writeEvent(event, now.getTime()));
  return ICAL.stringify(calendar.toJSON());
}
