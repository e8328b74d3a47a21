import { withoutRepeatedItems } from "@/domain/packing/items";
import { type Data, LIST_NAMES } from "./data";
import { indexById } from "./grouping";
import {
  type AnyRecord,
  differingParts,
  joinParts,
  type Parts,
  splitRecord,
  weaveKeys,
} from "./recordParts";
import { mendReferences } from "./references";

function replayParts(from: object, to: object, onto: object): object {
  const [wanted, present] = [splitRecord(to), splitRecord(onto)];
  const changed = new Set(differingParts(splitRecord(from), wanted));
  const parts: Parts = new Map();
  for (const name of weaveKeys(present.keys(), wanted.keys()))
    parts.set(name, (changed.has(name) ? wanted : present).get(name));
  return joinParts(parts);
}

function replayRecord(from: AnyRecord, to: AnyRecord, onto: AnyRecord) {
  if (onto === from) return to;
  const editedAt = { ...onto.editedAt };
  for (const part of Object.keys({ ...from.editedAt, ...to.editedAt })) {
    const time = to.editedAt?.[part];
    if (time === from.editedAt?.[part]) continue;
    if (time) editedAt[part] = time;
    else delete editedAt[part];
  }
  return {
    id: onto.id,
    ...replayParts(from, to, onto),
    createdAt: onto.createdAt,
    updatedAt: (from.updatedAt === to.updatedAt ? onto : to).updatedAt,
    editedAt: Object.keys(editedAt).length > 0 ? editedAt : undefined,
  };
}

function replayList(
  from: readonly AnyRecord[],
  to: readonly AnyRecord[],
  onto: readonly AnyRecord[],
): readonly AnyRecord[] {
  if (from === to) return onto;
  if (from === onto) return to;
  const [before, after, present] = [
    indexById(from),
    indexById(to),
    indexById(onto),
  ];
  return weaveKeys(present.keys(), after.keys()).flatMap(id => {
    const [old, next, current] = [
      before.get(id),
      after.get(id),
      present.get(id),
    ];
    if (old === next) return current ?? [];
    if (!old) return current ?? next ?? [];
    return next && current ? replayRecord(old, next, current) : [];
  });
}

/**
 * Makes in `onto` the edits that turned `from` into `to`, part by part, and
 * leaves its other edits alone. Swapping `from` and `to` undoes a change.
 */
export function replayEdits(from: Data, to: Data, onto: Data): Data {
  if (onto === from) return to;
  const lists = LIST_NAMES.map(name => [
    name,
    replayList(from[name], to[name], onto[name]),
  ]);
  const replayed: Data = {
    ...Object.fromEntries(lists),
    settings:
      from.settings === to.settings
        ? onto.settings
        : replayParts(from.settings, to.settings, onto.settings),
  };
  return mendReferences({
    ...replayed,
    packingItems: withoutRepeatedItems(
      replayed.packingItems,
      onto.packingItems,
    ),
  });
}
