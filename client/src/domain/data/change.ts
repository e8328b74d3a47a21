import type { Data } from "./data";

export interface ChangeContext {
  now: string;
  newId: () => string;
}

/** An edit: a pure function that keeps untouched records as they are. */
export type Change = (data: Data, context: ChangeContext) => Data;

/** Several edits that land, and are undone, as one. */
export const inOneStep =
  (...changes: Change[]): Change =>
  (data, context) =>
    changes.reduce((next, change) => change(next, context), data);

/** `now`, or just after `previous` if the clock has gone back. */
export function laterThan(previous: string | undefined, now: string): string {
  if (previous === undefined || previous < now) return now;
  return new Date(Date.parse(previous) + 1).toISOString();
}

/** Patches the records with these ids, if at all, and raises `updatedAt`. */
export function editRecords<Item extends { id: string; updatedAt?: string }>(
  records: readonly Item[],
  ids: Iterable<string>,
  now: string,
  patch?: (record: Item) => Partial<NoInfer<Item>>,
): readonly Item[] {
  const wanted = new Set(ids);
  const [only] = wanted.size === 1 ? wanted : [];
  let edited: Item[] | undefined;
  for (let index = 0; index < records.length; index++) {
    const record = records[index] as Item;
    // Comparing is several times cheaper than hashing on Hermes.
    if (only ? record.id !== only : !wanted.has(record.id)) continue;
    const updatedAt = laterThan(record.updatedAt, now);
    edited ??= records.slice();
    edited[index] = { ...record, ...patch?.(record), updatedAt };
    if (only) break;
  }
  return edited ?? records;
}
