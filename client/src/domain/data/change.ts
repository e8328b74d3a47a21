import type { Data } from "./data";
import { isSameValue } from "./recordParts";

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

/** Patches the records with these ids. The write path stamps what changed. */
export function editRecords<Item extends { id: string }>(
  records: readonly Item[],
  ids: Iterable<string>,
  patch: (record: Item) => Partial<NoInfer<Item>>,
): readonly Item[] {
  const wanted = new Set(ids);
  const [only] = wanted.size === 1 ? wanted : [];
  let edited: Item[] | undefined;
  for (let index = 0; index < records.length; index++) {
    const record = records[index] as Item;
    // Comparing is several times cheaper than hashing on Hermes.
    if (only ? record.id !== only : !wanted.has(record.id)) continue;
    edited ??= records.slice();
    edited[index] = { ...record, ...patch(record) };
    if (only) break;
  }
  return edited ?? records;
}

/**
 * The fields of a form that differ from how it opened. Saving only these keeps
 * what another tab or a look-up has changed since.
 */
export function changedFields<Fields extends object>(
  opened: Partial<Fields>,
  saved: Fields,
): Partial<Fields> {
  const changed: Partial<Fields> = {};
  for (const field of Object.keys({ ...opened, ...saved }) as (keyof Fields)[])
    if (!isSameValue(opened[field], saved[field]))
      changed[field] = saved[field];
  return changed;
}
