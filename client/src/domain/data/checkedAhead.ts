// A large import checks and writes out its records in slices beforehand, so that
// the one step that saves them all is short. Records never change, so both hold.
import { type ListName, recordSchema } from "./data";

const lines = new WeakMap<object, string>();

/** The record as it will be stored. A faulty one is left for the write path to refuse. */
export function checkAhead<Item extends { id: string }>(
  name: ListName,
  record: Item,
): Item {
  const { data } = recordSchema(name).safeParse(record);
  if (!data) return record;
  lines.set(data, JSON.stringify(data));
  return data as Item;
}

export const wasCheckedAhead = (record: object) => lines.has(record);

/** The record's stored text. One made ahead is let go, since its page now holds it. */
export function takeLine(record: object): string {
  const line = lines.get(record);
  if (line === undefined) return JSON.stringify(record);
  lines.delete(record);
  return line;
}
