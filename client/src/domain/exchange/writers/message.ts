import { placeUrl } from "@/domain/map/mapLinks";
import type { Place } from "@/domain/places/schema";
import type { FormatTime } from "@/domain/schedule/clockTime";
import type { TripPlan } from "@/domain/schedule/plan";
import { joinDetails } from "@/domain/wording";
import { describeTrip, type ItineraryLine, itineraryOf } from "./itinerary";
import { writableText } from "./markup";

/** Indented, so that no line of a note can pass for a stop. */
const indented = (note: string) => writableText(note).replace(/^/gm, "    ");

const writeLine = ({ time, title, detail, notes }: ItineraryLine) =>
  time
    ? [`${time}  ${joinDetails(title, detail)}`, ...notes.map(indented)]
    : [];

const writeParagraphs = (paragraphs: (string | undefined)[][]) =>
  writableText(
    paragraphs.map(lines => lines.filter(Boolean).join("\n")).join("\n\n"),
  );

/** A trip day by day, short enough for a chat: no addresses, and no walks between stops. */
export function writePlanMessage(plan: TripPlan, formatTime: FormatTime) {
  const { trip } = plan;
  return writeParagraphs([
    [trip.name, describeTrip(trip), trip.note],
    ...itineraryOf(plan, formatTime).map(({ heading, note, lines }) => [
      heading,
      note && indented(note),
      ...(lines.length > 0 ? lines.flatMap(writeLine) : ["Nothing planned"]),
    ]),
  ]);
}

export const writePlacesMessage = (places: readonly Place[]) =>
  writeParagraphs(
    places.map(place => [
      place.name,
      place.address ?? place.city,
      place.note && indented(place.note),
      placeUrl("google", place),
    ]),
  );
