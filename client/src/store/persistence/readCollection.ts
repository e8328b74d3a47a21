import type * as z from "zod";
import { FORMAT_VERSION } from "@/domain/data/data";
import {
  type CollectionName,
  headKey,
  pageKey,
} from "@/domain/data/storageKeys";
import {
  formatOfValue,
  readCollectionValue,
  salvageRecords,
} from "@/domain/data/storedValue";
import { MAX_RECORD_CHARS, type Page } from "./pages";
import type { KeyValueStorage } from "./storage";

export type SetAsideText = (
  source: string,
  problem: string,
  text: string,
) => void;

export interface StoredCollection {
  records: object[];
  /** The pages that are sound and can stay as they are. */
  pages: Page[];
  /** Whether storage holds exactly `records`. */
  isExact: boolean;
  /** Every further key that the collection takes up. */
  keys: string[];
  /** The oldest format among its values. */
  formatVersion: number;
}

/** Reads one collection, and hands whatever is damaged to `setAside`. */
export async function readCollection(
  storage: KeyValueStorage,
  name: CollectionName,
  headText: string | null,
  schema: z.ZodType<object>,
  setAside: SetAsideText,
): Promise<StoredCollection> {
  const found: StoredCollection = {
    records: [],
    pages: [],
    isExact: true,
    keys: [],
    formatVersion: FORMAT_VERSION,
  };
  const reject: SetAsideText = (...rejected) => {
    found.isExact = false;
    setAside(...rejected);
  };

  const take = (key: string, text: string, suffix?: string) => {
    const value = readCollectionValue(text);
    found.formatVersion = Math.min(
      found.formatVersion,
      value?.formatVersion ?? formatOfValue(text),
    );
    if (!value) reject(key, "The stored text is damaged.", text);
    const records: object[] = [];
    for (const raw of value?.records ?? salvageRecords(text)) {
      const parsed = schema.safeParse(raw);
      if (parsed.success) records.push(parsed.data);
      else if (value) {
        const [issue] = parsed.error.issues;
        const problem = `${issue?.path.join(".")}: ${issue?.message}`;
        reject(key, problem, JSON.stringify(raw));
      }
    }
    for (const record of records) found.records.push(record);
    const isSound = records.length === value?.records.length;
    if (isSound && records.length > 0 && text.length <= MAX_RECORD_CHARS)
      found.pages.push({ records, text, suffix });
    else if (records.length > 0) found.isExact = false;
    return value?.more;
  };

  if (headText === null) return found;
  const prefix = pageKey(name, "");
  // A damaged head no longer lists its pages, so every one in storage counts.
  const suffixes =
    take(headKey(name), headText) ??
    (await storage.getAllKeys())
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));

  found.keys = suffixes.map(suffix => prefix + suffix);
  const texts = await Promise.all(found.keys.map(key => storage.getItem(key)));
  found.keys.forEach((key, index) => {
    const text = texts[index];
    if (typeof text === "string") take(key, text, suffixes[index]);
    else reject(key, "This part is missing from storage.", "");
  });
  return found;
}
