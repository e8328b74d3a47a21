// The two files that the app offers when storage fails: all stored values by
// their keys, and the texts that were set aside. Unlike an export, they are
// expected to be damaged, so whatever can be read of them is taken.
import type * as z from "zod";
import { BUILT_IN } from "@/domain/categories/builtIn";
import {
  type Data,
  EMPTY_DATA,
  FORMAT_VERSION,
  recordSchema,
  setAsideSchema,
} from "@/domain/data/data";
import type { Job } from "@/domain/data/job";
import { migrate } from "@/domain/data/migrations";
import { mendReferences } from "@/domain/data/references";
import {
  type CollectionName,
  headKey,
  JOURNAL_KEY,
  KEY_PREFIX,
  pageKey,
} from "@/domain/data/storageKeys";
import {
  collectionValueSchema,
  formatOfValue,
  journalSchema,
  parseJson,
  salvageRecords,
} from "@/domain/data/storedValue";
import { planningSettings, settingsSchema } from "@/domain/settings/schema";
import { FILE_LISTS } from "./exportFile";
import { FileRefusal } from "./refusals";
import { isObject, tidyRecord } from "./tidyRecord";

type RawFile = Record<string, unknown>;
interface StoredText {
  key: string;
  text: string;
}

const RECORDS_A_STEP = 500;
/** Required fields that hold nothing of the user's, so a damaged one can be made up. */
const STAND_INS = {
  categoryId: BUILT_IN.other.id,
  isFavorite: false,
  createdAt: new Date(0).toISOString(),
  updatedAt: new Date(0).toISOString(),
};

export const isRecoveryFile = (file: RawFile) =>
  Array.isArray(file.setAside) ||
  Object.keys(file).some(key => key.startsWith(KEY_PREFIX));

const collectionValue = (text: string) =>
  collectionValueSchema.safeParse(parseJson(text)).data;

/** The values that loading would have read: each head, the journal's first, and its pages. */
function liveValues(file: RawFile): StoredText[] {
  const textAt = (key: string) =>
    typeof file[key] === "string" ? file[key] : "";
  const journal = journalSchema.safeParse(parseJson(textAt(JOURNAL_KEY))).data;
  return ([...FILE_LISTS, "settings", "setAside"] as const).flatMap(name => {
    const key = headKey(name);
    const text = journal?.heads[key] ?? textAt(key);
    const pages =
      collectionValue(text)?.more.map(suffix => pageKey(name, suffix)) ??
      Object.keys(file).filter(each => each.startsWith(pageKey(name, "")));
    return [
      { key, text },
      ...pages.map(page => ({ key: page, text: textAt(page) })),
    ];
  });
}

/** A long text was set aside in pieces, which are joined again here. */
function setAsideValues(raws: readonly unknown[]): StoredText[] {
  const values: StoredText[] = [];
  for (const raw of raws) {
    const part = setAsideSchema.safeParse(raw).data;
    if (!part) continue;
    const last = values.at(-1);
    if (
      last?.key === part.source &&
      parseJson(last.text) === undefined &&
      !/^\{"(formatVersion|id)":/.test(part.text)
    )
      last.text += part.text;
    else values.push({ key: part.source, text: part.text });
  }
  return values;
}

const recordsIn = (values: readonly StoredText[], name: CollectionName) =>
  values
    .filter(({ key }) => `${key}.`.startsWith(pageKey(name, "")))
    .flatMap(
      ({ text }) => collectionValue(text)?.records ?? salvageRecords(text),
    );

/** The record without the fields that fail, if it can do without them. */
function repair<Value>(schema: z.ZodType<Value>, raw: unknown) {
  const record = tidyRecord(raw);
  const parsed = schema.safeParse(record);
  if (parsed.success || !isObject(record))
    return { record: parsed.data, isWhole: parsed.success };
  for (const { path } of parsed.error.issues) delete record[String(path[0])];
  return {
    record: schema.safeParse({ ...STAND_INS, ...record }).data,
    isWhole: false,
  };
}

/** A place whose position is lost waits for a pin, with its words. */
function asWaitingPlace(raw: unknown) {
  if (!isObject(raw)) return undefined;
  const text = raw.sourceUrl || raw.address || raw.name;
  return repair(recordSchema("keptLinks"), { ...raw, text }).record;
}

export function* readRecoveryFile(
  file: RawFile,
): Job<{ data: Data; unreadableCount: number }> {
  const live = liveValues(file);
  const values = live.concat(
    setAsideValues([file.setAside, recordsIn(live, "setAside")].flat()),
  );
  const rawsOf = (name: CollectionName) =>
    [file[name] ?? [], recordsIn(values, name)].flat();

  const lists = Object.fromEntries(
    FILE_LISTS.map(name => [name, new Map<string, object>()]),
  );
  let unreadableCount = 0;
  for (const name of FILE_LISTS)
    for (const [index, raw] of rawsOf(name).entries()) {
      if (index % RECORDS_A_STEP === 0) yield;
      const { record, isWhole } = repair(recordSchema(name), raw);
      const kept =
        record ?? (name === "places" ? asWaitingPlace(raw) : undefined);
      const list = lists[record ? name : "keptLinks"];
      if (kept && !list?.has(kept.id)) list?.set(kept.id, kept);
      if (!isWhole) unreadableCount += 1;
    }
  if (Object.values(lists).every(list => list.size === 0))
    throw new FileRefusal(
      "No place, trip or template in this file can be read.",
    );

  const settings =
    repair(settingsSchema, rawsOf("settings")[0]).record ?? EMPTY_DATA.settings;
  const read: Data = {
    ...EMPTY_DATA,
    ...Object.fromEntries(
      Object.entries(lists).map(([name, list]) => [name, [...list.values()]]),
    ),
    settings: { ...planningSettings(settings), diagnosticsOn: false },
  };
  const data = mendReferences(read);
  for (const name of ["tripStops", "packingItems"] as const)
    unreadableCount += read[name].length - data[name].length;
  const formatVersion = live.reduce(
    (oldest, { text }) => Math.min(oldest, formatOfValue(text)),
    FORMAT_VERSION,
  );
  return { data: migrate(data, formatVersion), unreadableCount };
}
