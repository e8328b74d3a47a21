import { parseISO } from "date-fns/parseISO";
import type * as z from "zod";
import { withBuiltIns } from "@/domain/categories/builtIn";
import {
  type Data,
  EMPTY_DATA,
  FORMAT_VERSION,
  LIST_SCHEMAS,
} from "@/domain/data/data";
import { groupInto, indexById } from "@/domain/data/grouping";
import type { Job } from "@/domain/data/job";
import {
  MAX_DATA_BYTES,
  MAX_PLACES,
  MAX_STOPS_PER_TRIP,
} from "@/domain/data/limits";
import { settingsSchema } from "@/domain/settings/schema";
import { renumberStops } from "@/domain/trips/positions";
import { formatCount } from "@/domain/wording";

export type FileReading =
  { ok: true; data: Data } | { ok: false; reason: string };

export const TOO_LARGE = `This file is over ${MAX_DATA_BYTES / 1e6} MB, which is more than the app can keep.`;
const FOREIGN = "This is not a Saved Places export file";

/** The lists of an export file, and what one of their records is called. */
const FILE_LISTS = {
  places: "Place",
  categories: "Category",
  trips: "Trip",
  tripStops: "Stop",
  packingTemplates: "Template",
  packingItems: "Packing item",
  keptLinks: "Kept link",
} as const;
export type FileList = keyof typeof FILE_LISTS;
export const FILE_LIST_NAMES = Object.keys(FILE_LISTS) as FileList[];

const INSTANT_FIELDS = new Set(["createdAt", "updatedAt", "visitedAt"]);
const STORED_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const LOCAL_TIME = /^[^T ]+([T ][\d:.,]+)?$/;

const PROGRESS_STEP = 1_000;
type OnProgress = (reached: string) => void;

class Refusal extends Error {}

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null && !Array.isArray(value);

/** A time with no zone is UTC, so a file reads the same on every device. */
function toInstant(text: string): string {
  if (STORED_INSTANT.test(text)) return text;
  const upper = text.trim().toUpperCase();
  const date = parseISO(LOCAL_TIME.test(upper) ? `${upper}Z` : upper);
  return Number.isNaN(date.getTime()) ? text : date.toISOString();
}

/** Drops nulls, and respells ids, codes and date-times as they are stored. */
function tidy(raw: unknown): unknown {
  if (!isObject(raw)) return raw;
  const record: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(raw)) {
    if (value === null || field === "__proto__") continue;
    if (typeof value !== "string") record[field] = tidy(value);
    else if (INSTANT_FIELDS.has(field)) record[field] = toInstant(value);
    else if (field === "countryCode")
      record[field] = value.normalize("NFKC").trim().toUpperCase();
    else
      record[field] =
        field === "id" || field.endsWith("Id") ? value.toLowerCase() : value;
  }
  return record;
}

function refuse(
  kind: string,
  index: number,
  record: unknown,
  problem: string,
): never {
  const name = isObject(record) ? (record.name ?? record.text) : undefined;
  const quoted =
    typeof name === "string" && name
      ? ` ("${[...name].slice(0, 40).join("")}")`
      : "";
  throw new Refusal(`${kind} ${index + 1}${quoted} ${problem}`);
}

function parseRecord<Value>(
  schema: z.ZodType<Value>,
  raw: unknown,
  kind: string,
  index: number,
): Value {
  const parsed = schema.safeParse(tidy(raw));
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const field = issue?.path.join(".") || "record";
  return refuse(kind, index, raw, `has a bad ${field}. ${issue?.message}`);
}

function* readList(
  file: Record<string, unknown>,
  name: FileList,
  onProgress?: OnProgress,
): Job<object[]> {
  const raws = file[name] ?? (name === "keptLinks" ? [] : undefined);
  if (!Array.isArray(raws))
    throw new Refusal(`This file has no "${name}" list.`);
  if (name === "places" && raws.length > MAX_PLACES)
    throw new Refusal(
      `This file has over ${formatCount(MAX_PLACES)} places, which is more than the app can keep.`,
    );
  const ids = new Set<string>();
  const records: object[] = [];
  for (const [index, raw] of raws.entries()) {
    if (index % PROGRESS_STEP === 0 && index > 0)
      yield onProgress?.(
        `${FILE_LISTS[name]} ${formatCount(index)} of ${formatCount(raws.length)}`,
      );
    const record = parseRecord<{ id: string }>(
      LIST_SCHEMAS[name],
      raw,
      FILE_LISTS[name],
      index,
    );
    if (ids.has(record.id))
      refuse(
        FILE_LISTS[name],
        index,
        raw,
        "has the same id as an earlier one.",
      );
    ids.add(record.id);
    records.push(record);
  }
  return records;
}

function checkReferences(data: Data) {
  const places = indexById(data.places);
  const trips = indexById(data.trips);
  const categories = indexById(data.categories);
  const check = <Name extends FileList>(
    name: Name,
    problem: string,
    holds: (record: Data[Name][number]) => boolean,
  ) => {
    const index = data[name].findIndex(record => !holds(record));
    if (index >= 0) refuse(FILE_LISTS[name], index, data[name][index], problem);
  };
  const lacks = (what: string) =>
    `refers to a ${what} that is not in the file.`;
  check("places", lacks("category"), place => categories.has(place.categoryId));
  check(
    "trips",
    lacks("home place"),
    trip => !trip.homePlaceId || places.has(trip.homePlaceId),
  );
  const stops = groupInto(data.tripStops, stop => stop.tripId);
  check(
    "trips",
    `has over ${formatCount(MAX_STOPS_PER_TRIP)} stops, which is more than a trip can hold.`,
    trip => (stops.get(trip.id)?.length ?? 0) <= MAX_STOPS_PER_TRIP,
  );
  check("tripStops", lacks("trip"), stop => trips.has(stop.tripId));
  check("tripStops", lacks("place"), stop => places.has(stop.placeId));
  check(
    "tripStops",
    "is on a day past the end of its trip.",
    stop => (stop.dayIndex ?? -1) < (trips.get(stop.tripId)?.dayCount ?? 0),
  );
  check("packingItems", lacks("trip"), item => trips.has(item.tripId));
}

function parseFile(text: string): Record<string, unknown> {
  // Trimming also drops a byte-order mark.
  const json = text.trim();
  if (!json) throw new Refusal("This file is empty.");
  let file: unknown;
  try {
    file = JSON.parse(json);
  } catch {
    if (json.includes("\0"))
      throw new Refusal(
        "This file is not UTF-8 text. Pick the JSON file that Export data made.",
      );
    if (json.startsWith("{"))
      throw new Refusal(
        "This file is cut short or damaged: it is not complete JSON.",
      );
    throw new Refusal(`${FOREIGN}: it does not begin with "{".`);
  }
  if (!isObject(file) || !("formatVersion" in file))
    throw new Refusal(`${FOREIGN}: it has no "formatVersion".`);
  const version = file.formatVersion;
  if (typeof version === "number" && version > FORMAT_VERSION)
    throw new Refusal(
      "This file is from a newer version. Update the app, then import it again.",
    );
  if (version !== FORMAT_VERSION)
    throw new Refusal(
      `${FOREIGN}: its "formatVersion" is not the number ${FORMAT_VERSION}.`,
    );
  return file;
}

/** Checks a whole export file, and gives its data or the first problem. */
export function* readExportFile(
  text: string,
  onProgress?: OnProgress,
): Job<FileReading> {
  try {
    const file = parseFile(text);
    const [rawSettings] = [file.settings].flat();
    const { defaultMode, dailyLimitHours } = parseRecord(
      settingsSchema,
      rawSettings ?? {},
      "Settings",
      0,
    );
    const read: Data = {
      ...EMPTY_DATA,
      settings: { defaultMode, dailyLimitHours, diagnosticsOn: false },
    };
    for (const name of FILE_LIST_NAMES)
      Object.assign(read, { [name]: yield* readList(file, name, onProgress) });
    const data = { ...read, categories: withBuiltIns(read.categories) };
    checkReferences(data);
    return {
      ok: true,
      data: { ...data, tripStops: renumberStops(data.tripStops) },
    };
  } catch (error) {
    if (error instanceof Refusal) return { ok: false, reason: error.message };
    throw error;
  }
}
