import { laterThan } from "./change";
import { type Data, LIST_NAMES } from "./data";
import { indexById } from "./grouping";
import { mendReferences } from "./references";

interface Row {
  id: string;
  updatedAt?: string;
}
type Stamp = (row: Row, previous?: Row) => Row;

function replayFields<Item extends object>(from: Item, to: Item, onto: Item) {
  if (onto === from) return to;
  const merged = { ...onto };
  for (const key of Object.keys({ ...from, ...to }) as (keyof Item)[])
    if (from[key] !== to[key]) merged[key] = to[key];
  return merged;
}

function replayList(
  from: readonly Row[],
  to: readonly Row[],
  onto: readonly Row[],
  stamp: Stamp,
): readonly Row[] {
  if (from === to) return onto;
  const before = indexById(from);
  const after = indexById(to);
  const present = indexById(onto);

  // Added rows go behind the row that they followed; "" is the list's start.
  const addedBehind = new Map<string, Row[]>([["", []]]);
  let anchor = "";
  for (const row of to) {
    if (present.has(row.id)) anchor = row.id;
    else if (!before.has(row.id)) {
      const added = addedBehind.get(anchor) ?? [];
      added.push(row);
      addedBehind.set(anchor, added);
    }
  }

  const result = addedBehind.get("") ?? [];
  for (const row of onto) {
    const old = before.get(row.id);
    const next = after.get(row.id);
    if (old === next || !old) result.push(row);
    else if (next) result.push(stamp(replayFields(old, next, row), row));
    for (const added of addedBehind.get(row.id) ?? []) result.push(added);
  }
  return result;
}

/**
 * Makes in `onto` the edits that turned `from` into `to`, field by field, and
 * leaves its other edits alone. Swapping `from` and `to` undoes a change. With
 * `now`, the edited records count as edited then.
 */
export function replayEdits(from: Data, to: Data, onto: Data, now?: string) {
  if (onto === from && !now) return to;
  const stamp: Stamp = (row, previous) =>
    now && previous?.updatedAt
      ? { ...row, updatedAt: laterThan(previous.updatedAt, now) }
      : row;
  const lists = LIST_NAMES.map(name => [
    name,
    replayList(from[name], to[name], onto[name], stamp),
  ]);
  return mendReferences({
    ...Object.fromEntries(lists),
    settings: replayFields(from.settings, to.settings, onto.settings),
  });
}
