import type { FormatTime } from "@/domain/schedule/clockTime";
import type { TripPlan } from "@/domain/schedule/plan";
import { notesOf } from "@/domain/trips/stopNotes";
import {
  describeTrip,
  type ItineraryDay,
  type ItineraryLine,
  itineraryOf,
} from "./itinerary";
import { markup } from "./markup";

// A day moves whole to the next page. One longer than a page breaks between
// two stops, and its heading repeats because it is the table's head.
const STYLE = markup`<style>
@page { margin: 16mm; }
body { margin: 0; color: #111114; font: 10.5pt/1.4 -apple-system, system-ui, Roboto, sans-serif; overflow-wrap: anywhere; }
h1 { margin: 0; font-size: 20pt; }
h2 { margin: 0; font-size: 13pt; }
p { margin: 0; white-space: pre-wrap; }
table { width: 100%; margin-top: 16pt; border-collapse: collapse; table-layout: fixed; }
table, tbody { break-inside: avoid; page-break-inside: avoid; }
col { width: 62pt; }
th { padding: 0 0 3pt; border-bottom: 1pt solid; text-align: left; }
td { padding: 5pt 0 0; vertical-align: top; font-variant-numeric: tabular-nums; }
.quiet { color: #55555c; }
.way td { font-size: 9pt; color: #55555c; }
.note { text-align: left; margin-top: 2pt; padding-left: 6pt; border-left: 1.5pt solid #b8b8c0; }
</style>`;

const writeNote = (note?: string) =>
  note && markup`<p class="note" dir="auto">${note}</p>`;

function writeRow({ time, title, detail, place, notes }: ItineraryLine) {
  if (!time && !place)
    return markup`<tr class="way"><td></td><td>${title} · ${detail}</td></tr>`;
  const address = place?.address ?? place?.city;
  return markup`<tr><td><b>${time}</b></td><td>
<b><bdi>${title}</bdi></b>${detail && markup`<span class="quiet"> · ${detail}</span>`}
${address && markup`<p class="quiet"><bdi>${address}</bdi></p>`}
${notes.map(writeNote)}</td></tr>`;
}

/** A stop stays on one page with the way to it. */
function writeRowGroups(lines: ItineraryLine[]) {
  const groups: ItineraryLine[][] = [];
  lines.forEach((line, at) => {
    if (at === 0 || lines[at - 1]?.place) groups.push([]);
    groups.at(-1)?.push(line);
  });
  return groups.map(group => markup`<tbody>${group.map(writeRow)}</tbody>`);
}

const writeDay = ({ heading, note, lines }: ItineraryDay) => markup`
<table><colgroup><col></colgroup>
<thead><tr><th colspan="2"><h2>${heading}</h2></th></tr></thead>
${note && markup`<tbody><tr><td colspan="2">${writeNote(note)}</td></tr></tbody>`}
${lines.length === 0 && markup`<tbody><tr><td colspan="2" class="quiet">Nothing planned</td></tr></tbody>`}
${writeRowGroups(lines)}
</table>`;

/** A whole HTML page, which loads nothing and runs nothing. */
export function writePrintedPage(plan: TripPlan, formatTime: FormatTime) {
  const { trip, backup } = plan;
  const ideas = backup.map(entry => ({
    title: entry.place.name,
    detail: "",
    place: entry.place,
    notes: notesOf(entry),
  }));
  return markup`<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${trip.name}</title>${STYLE}</head><body>
<h1><bdi>${trip.name}</bdi></h1>
<p class="quiet">${describeTrip(trip)}</p>${writeNote(trip.note)}
${itineraryOf(plan, formatTime).map(writeDay)}
${ideas.length > 0 && writeDay({ heading: "Backup list", lines: ideas })}
</body></html>`.source;
}
