import type { Data } from "@/domain/data/data";
import { indexById } from "@/domain/data/grouping";
import {
  fieldWords,
  quoted,
  RECORD_NOUNS,
  titleOfRecord,
} from "@/domain/data/problems";
import {
  type AnyRecord,
  dayIndexIn,
  differingParts,
  isSameValue,
  type Parts,
  splitRecord,
} from "@/domain/data/recordParts";
import type { TripStop } from "@/domain/trips/schema";
import { counted, formatCount } from "@/domain/wording";
import { FILE_LISTS, type FileList } from "./exportFile";

const NAMED_RECORDS = 3;
/** The parts that the user typed, which the preview quotes before they are lost. */
const TYPED_PART =
  /^(name|note|address|city|text|items:.*|lists:.*|days:\d+:(title|note))$/s;
const PLAN_FIELDS = new Set(["dayIndex", "position", "dayKeys"]);
const PART_WORDS = new Map([
  ["lat", "pin"],
  ["lng", "pin"],
  ["isPinApproximate", "pin"],
  ["isPinMoved", "pin"],
  ["items", "items"],
  ["lists", "lists"],
  ["days", "days"],
  ["hours", "opening hours"],
]);

export interface ImportPreview {
  /** Sentences on what is added, changed and removed. */
  summary: string[];
  /** A sentence for each text of the user's that gives way to the file's. */
  replacedTexts: string[];
  /** The trips whose days or order change. */
  replannedTrips: string[];
}

const countOf = (name: FileList, count: number) => {
  const [noun, plural] = RECORD_NOUNS[name];
  return counted(count, noun, plural);
};

/** "12 places, 1 trip". Every device has the built-in categories, so they are not counted. */
export const describeHoldings = (data: Data) =>
  FILE_LISTS.flatMap(name => {
    const count = data[name].filter(
      record => !("isBuiltIn" in record && record.isBuiltIn),
    ).length;
    return count > 0 ? countOf(name, count) : [];
  }).join(", ");

function partWords(part: string): string {
  const [field = ""] = part.split(":");
  return PART_WORDS.get(field) ?? fieldWords(field);
}

function describeLoss(title: string, part: string, old: Parts, next: unknown) {
  const [field = "", dayKey, dayField] = part.split(":");
  const what =
    field === "days"
      ? `day ${dayIndexIn(old, dayKey) + 1}'s ${dayField}`
      : `the ${fieldWords(field)}`;
  const outcome =
    typeof next === "string" && next
      ? `is replaced by ${quoted(next)}`
      : "is removed";
  return `${title}: ${what} ${quoted(String(old.get(part)))} ${outcome}.`;
}

function someOf(phrases: readonly string[], count: number): string {
  const more = count - phrases.length;
  return (
    phrases.join("; ") + (more > 0 ? `; and ${formatCount(more)} more` : "")
  );
}

/** What turning `before` into `after` does, in plain words. */
export function previewImport(before: Data, after: Data): ImportPreview {
  const places = indexById(after.places);
  const title = (record: AnyRecord & { placeId?: string }) =>
    titleOfRecord(record.placeId ? places.get(record.placeId) : record) ?? "";
  const added: string[] = [];
  const changed: string[] = [];
  const removed: string[] = [];
  const replacedTexts: string[] = [];
  const replanned = new Set<string>();

  for (const name of FILE_LISTS) {
    const unmatched = indexById<AnyRecord>(before[name]);
    const examples: string[] = [];
    let addedCount = 0;
    let changedCount = 0;
    for (const record of after[name]) {
      const old = unmatched.get(record.id);
      unmatched.delete(record.id);
      if (!old) addedCount += 1;
      if (!old || isSameValue(old, record)) continue;
      const [oldParts, newParts] = [splitRecord(old), splitRecord(record)];
      const differing = differingParts(oldParts, newParts);
      const parts = differing.filter(part => !PLAN_FIELDS.has(part));
      if (parts.length < differing.length)
        replanned.add((record as Partial<TripStop>).tripId ?? record.id);
      if (parts.length === 0) continue;
      changedCount += 1;
      if (examples.length < NAMED_RECORDS)
        examples.push(
          `${title(old)} (${[...new Set(parts.map(partWords))].join(", ")})`,
        );
      for (const part of parts.filter(each => TYPED_PART.test(each))) {
        const [was, becomes] = [oldParts.get(part), newParts.get(part)];
        const isKept =
          part === "note" && String(becomes ?? "").includes(String(was));
        if (was && !isKept)
          replacedTexts.push(describeLoss(title(old), part, oldParts, becomes));
      }
    }
    if (addedCount > 0) added.push(countOf(name, addedCount));
    if (unmatched.size > 0) removed.push(countOf(name, unmatched.size));
    if (changedCount > 0)
      changed.push(
        `Changes ${countOf(name, changedCount)}: ${someOf(examples, changedCount)}.`,
      );
  }

  const sentence = (verb: string, counts: string[]) =>
    counts.length > 0 ? [`${verb} ${counts.join(", ")}.`] : [];
  return {
    summary: [
      ...sentence("Adds", added),
      ...changed,
      ...sentence("Removes", removed),
    ],
    replacedTexts,
    replannedTrips: before.trips
      .filter(({ id }) => replanned.has(id))
      .map(({ name }) => name),
  };
}
