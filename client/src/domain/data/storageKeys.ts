import { type Data, LIST_NAMES } from "./data";

export type CollectionName = keyof Data;
export const COLLECTION_NAMES: CollectionName[] = [...LIST_NAMES, "settings"];

export const KEY_PREFIX = "savedPlaces.";
export const JOURNAL_KEY = `${KEY_PREFIX}journal`;

export const headKey = (name: CollectionName) => KEY_PREFIX + name;
export const pageKey = (name: CollectionName, suffix: string) =>
  `${headKey(name)}.${suffix}`;

export const isPageKey = (key: string) =>
  COLLECTION_NAMES.some(name => key.startsWith(pageKey(name, "")));

export const recordsOf = (
  data: Data,
  name: CollectionName,
): readonly object[] => (name === "settings" ? [data.settings] : data[name]);
