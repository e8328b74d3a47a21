import type { Place } from "@/domain/places/schema";
import type { FormatTime } from "@/domain/schedule/clockTime";
import type { TripPlan } from "@/domain/schedule/plan";
import { listName } from "@/domain/trips/dates";
import { notesOf } from "@/domain/trips/stopNotes";
import { joinDetails } from "@/domain/wording";
import { dayHeading, stopLine } from "./itinerary";
import { type Markup, markup } from "./markup";

/** Map apps show a description as HTML, so its text is escaped twice. */
function writeDescription(...paragraphs: (string | false | undefined)[]) {
  const text = paragraphs.filter(Boolean).join("\n");
  const html = markup`${text}`.source.replace(/\n/g, "<br>");
  return html && markup`<description>${html}</description>`;
}

/** Never in exponent form, as a number close to 0 would be. */
const writeDegrees = (degrees: number) =>
  degrees.toFixed(7).replace(/\.?0+$/, "");

const writePlacemark = (place: Place, notes: (string | undefined)[]) => markup`
<Placemark><name>${place.name}</name>${[
  place.address && markup`<address>${place.address}</address>`,
  writeDescription(...notes, place.isPinApproximate && "Approximate pin"),
]}<Point><coordinates>${writeDegrees(place.lng)},${writeDegrees(place.lat)}</coordinates></Point></Placemark>`;

const writeFolder = (name: string, placemarks: Markup[], note?: string) =>
  markup`
<Folder><name>${name}</name>${writeDescription(note)}${placemarks}
</Folder>`;

const writeDocument = (name: string, contents: Markup[], note?: string) =>
  markup`<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2">
<Document><name>${name}</name>${writeDescription(note)}${contents}
</Document>
</kml>
`.source;

/** A folder for each day that has stops. Some apps drop folders, so each pin names its day too. */
export function writePlanKml(plan: TripPlan, formatTime: FormatTime) {
  const { trip, days, backup } = plan;
  const folders = days
    .filter(day => day.stops.length > 0)
    .map(day =>
      writeFolder(
        dayHeading(trip, day.dayIndex),
        day.stops.map(entry => {
          const { time, detail, notes } = stopLine(day, entry, formatTime);
          const when = joinDetails(listName(day.dayIndex), time, detail);
          return writePlacemark(entry.place, [when, ...notes]);
        }),
        trip.days?.[day.dayIndex]?.note,
      ),
    );
  const ideas = backup.map(entry =>
    writePlacemark(entry.place, [listName(null), ...notesOf(entry)]),
  );
  if (ideas.length > 0) folders.push(writeFolder(listName(null), ideas));
  return writeDocument(trip.name, folders, trip.note);
}

export const writePlacesKml = (name: string, places: readonly Place[]) =>
  writeDocument(
    name,
    places.map(place => writePlacemark(place, [place.note])),
  );
