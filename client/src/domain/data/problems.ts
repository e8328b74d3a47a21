import type * as z from "zod";
import { abridge, formatCount } from "@/domain/wording";
import type { ListName } from "./data";

const QUOTED_LENGTH = 40;

/** What a traveler calls one record of each list, and several. */
export const RECORD_NOUNS = {
  places: ["place", "places"],
  categories: ["category", "categories"],
  trips: ["trip", "trips"],
  tripStops: ["stop", "stops"],
  packingTemplates: ["template", "templates"],
  packingItems: ["packing item", "packing items"],
  keptLinks: ["waiting place", "waiting places"],
  setAside: ["set-aside text", "set-aside texts"],
} as const satisfies Record<ListName, readonly [string, string]>;

/** Fields whose own names are not a traveler's words. */
const FIELD_WORDS = new Map(
  Object.entries({
    lat: "latitude",
    lng: "longitude",
    countryCode: "country",
    categoryId: "category",
    isFavorite: "favorite mark",
    visitedAt: "date of visit",
    sourceUrl: "link",
    isPinApproximate: "pin mark",
    isPinMoved: "pin mark",
    otherNames: "other name",
    lists: "list",
    stayMinutes: "stay",
    hours: "opening time",
    createdAt: "date of saving",
    updatedAt: "date of change",
    editedAt: "date of change",
    color: "colour",
    isBuiltIn: "built-in mark",
    startDate: "start date",
    dayCount: "number of days",
    isRoundTrip: "round-trip mark",
    homePlaceId: "home",
    travelMode: "travel mode",
    defaultMode: "travel mode",
    longLegMode: "travel mode",
    returnLeg: "way home",
    days: "day",
    dayKeys: "order of days",
    startTime: "start time",
    dayStartTime: "start time",
    tripId: "trip",
    placeId: "place",
    dayIndex: "day",
    position: "place in the order",
    dwellMinutes: "stay",
    arrivalLeg: "leg",
    isOvernight: "overnight mark",
    bookedTime: "booked time",
    doneAt: "done mark",
    items: "item",
    checked: "tick",
    dailyLimitHours: "hour limit",
  }),
);

export const fieldWords = (field: string) => FIELD_WORDS.get(field) ?? field;

export const quoted = (text: string) => `"${abridge(text, QUOTED_LENGTH)}"`;

/** The record's name or text, from a record that may be of any shape. */
export function titleOfRecord(record: unknown): string | undefined {
  const { name, text } = (record ?? {}) as Record<string, unknown>;
  const title = name || text;
  return typeof title === "string" ? title : undefined;
}

/** Ends a sentence about a record: "has a latitude that is out of range." */
export function describeProblem(error: z.ZodError, record: unknown): string {
  const [issue] = error.issues;
  const field = issue?.path.filter(step => typeof step === "string")[0];
  if (!issue || field === undefined) return "can't be read.";
  const words = fieldWords(field);
  const value = (record as Record<PropertyKey, unknown>)[issue.path[0] ?? ""];
  if (value === undefined || value === "") return `has no ${words}.`;
  const subject = `has ${/^[aeio]|^hour/.test(words) ? "an" : "a"} ${words}`;
  if (issue.code !== "too_big" && issue.code !== "too_small")
    return `${subject} that can't be read.`;
  if (issue.origin === "number") return `${subject} that is out of range.`;
  return issue.code === "too_big" && issue.origin === "string" && !issue.exact
    ? `${subject} of over ${formatCount(Number(issue.maximum))} characters.`
    : `${subject} that can't be read.`;
}
