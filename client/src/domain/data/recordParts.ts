// A record's parts are what is stamped, undone and merged one by one: each
// field, each entry of a list of texts, and each field of a trip's days.

import { indexOfDay, keyOfDay } from "./dayKeys";

export interface AnyRecord {
  id: string;
  createdAt?: string;
  updatedAt?: string;
  editedAt?: Record<string, string>;
}

/** By names such as "note", "items:socks" and "days:2:title", where 2 is the day's key. */
export type Parts = Map<string, unknown>;

const BOOKKEEPING = new Set(["id", "createdAt", "updatedAt", "editedAt"]);
const TEXT_LISTS = new Set(["items", "lists", "otherNames"]);

/** What makes two entries the same: case aside, but an accent makes another word. */
export const entryKey = (text: string) =>
  text.normalize("NFC").trim().toLowerCase();

export const isSameValue = (a: unknown, b: unknown) =>
  a === b || (typeof a === "object" && JSON.stringify(a) === JSON.stringify(b));

export function splitRecord(record: object): Parts {
  const parts: Parts = new Map();
  for (const [field, value] of Object.entries(record)) {
    if (value === undefined || BOOKKEEPING.has(field)) continue;
    const isList = TEXT_LISTS.has(field) || field === "days";
    // A list itself is a part too, so that an empty one is kept.
    parts.set(field, isList ? [] : value);
    if (field === "days")
      (value as object[]).forEach((day, dayIndex) => {
        const { dayKeys } = record as { dayKeys?: number[] };
        for (const [name, text] of splitRecord(day))
          parts.set(`days:${keyOfDay(dayKeys, dayIndex)}:${name}`, text);
      });
    else if (isList)
      for (const text of value as string[])
        parts.set(`${field}:${entryKey(text)}`, text);
  }
  return parts;
}

/** Where the day with this key stands among a trip's parts. */
export const dayIndexIn = (parts: Parts, key?: string) =>
  indexOfDay(parts.get("dayKeys") as number[] | undefined, Number(key));

/** The fields that these parts make. An undefined part is left out. */
export function joinParts(parts: Parts): object {
  const fields: Record<string, unknown> = {};
  const lists: Record<string, unknown[]> = {};
  for (const [name, value] of parts) {
    if (value === undefined) continue;
    const [field = "", dayKey, dayField = ""] = name.split(":");
    if (field === name) {
      fields[field] = value;
      continue;
    }
    const list = lists[field] ?? [];
    lists[field] = list;
    if (field !== "days") list.push(value);
    else {
      const dayIndex = dayIndexIn(parts, dayKey);
      while (list.length <= dayIndex) list.push({});
      Object.assign(list[dayIndex] as object, { [dayField]: value });
    }
  }
  return { ...fields, ...lists };
}

export const differingParts = (a: Parts, b: Parts): string[] =>
  [...new Set([...a.keys(), ...b.keys()])].filter(
    name => !isSameValue(a.get(name), b.get(name)),
  );

/** `base` in its order, with each key that only `other` has behind the one that it follows there. */
export function weaveKeys(
  base: Iterable<string>,
  other: Iterable<string>,
): string[] {
  const leading: string[] = [];
  const followers = new Map([...base].map(key => [key, [] as string[]]));
  let run = leading;
  for (const key of other) {
    const own = followers.get(key);
    if (own) run = own;
    else run.push(key);
  }
  for (const [key, behind] of followers) {
    leading.push(key);
    for (const follower of behind) leading.push(follower);
  }
  return leading;
}
