import { BUILT_IN } from "@/domain/categories/builtIn";
import {
  type AnyRecord,
  isSameValue,
  joinParts,
  type Parts,
  splitRecord,
  weaveKeys,
} from "@/domain/data/recordParts";
import {
  ALL_PARTS,
  hasStamps,
  justAfter,
  lastEditTime,
  latest,
  PLAN_PART,
  partTime,
  stampsOf,
} from "@/domain/data/stamps";
import { joinNotes, PARAGRAPH_GAP } from "@/domain/places/notes";
import { DEFAULT_DWELL_MINUTES } from "@/domain/trips/schema";

interface Side {
  record: AnyRecord;
  parts: Parts;
}
const sideOf = (record: AnyRecord): Side => ({
  record,
  parts: splitRecord(record),
});

/** A latitude is never taken without its longitude, nor an order of days without its stops. */
const timeOf = ({ record }: Side, part: string) =>
  part === "lat" || part === "lng"
    ? latest(partTime(record, "lat"), partTime(record, "lng"))
    : partTime(record, part === "dayKeys" ? PLAN_PART : part);

const newerSide = (ours: Side, theirs: Side, part: string) =>
  timeOf(theirs, part) > timeOf(ours, part) ? theirs : ours;

/** Builds the one record from two, with each part as `choose` says. */
function combine<Item extends AnyRecord>(
  ours: Side,
  theirs: Side,
  choose: (part: string) => unknown,
): Item {
  const [a, b] = [ours.record, theirs.record];
  const [newer, older] =
    lastEditTime(b) > lastEditTime(a) ? [theirs, ours] : [ours, theirs];
  const createdAt = [a.createdAt, b.createdAt].sort()[0];
  const editedAt = stampsOf(a);
  for (const [part, time] of Object.entries(stampsOf(b)))
    editedAt[part] = latest(editedAt[part], time);
  if (a.createdAt !== b.createdAt)
    editedAt[ALL_PARTS] = latest(editedAt[ALL_PARTS], a.createdAt, b.createdAt);

  const parts: Parts = new Map();
  for (const part of weaveKeys(newer.parts.keys(), older.parts.keys())) {
    const value = choose(part);
    parts.set(part, value);
    // A value that the times alone would not give is stamped just after them, so the other phone takes it too.
    const time = latest(timeOf(ours, part), timeOf(theirs, part));
    if (
      time &&
      !isSameValue(value, newerSide(ours, theirs, part).parts.get(part))
    )
      editedAt[part] = justAfter(time);
  }
  return {
    id: a.id,
    ...joinParts(parts),
    ...(createdAt && { createdAt }),
    ...((a.updatedAt || b.updatedAt) && {
      updatedAt: latest(a.updatedAt, b.updatedAt, ...Object.values(editedAt)),
    }),
    ...(Object.keys(editedAt).length > 0 && { editedAt }),
  } as Item;
}

const isGuess = (record: AnyRecord) =>
  "isPinApproximate" in record && Boolean(record.isPinApproximate);

/** Two copies of one record: the newer edit of each part, and ours in a tie. */
export function mergeCopies<Item extends AnyRecord>(
  ours: Item,
  theirs: Item,
): Item {
  // A match that the app finds raises no time, so the exact pin wins its ties.
  if (isGuess(ours) && !isGuess(theirs)) return mergeCopies(theirs, ours);
  if (!hasStamps(ours) && !hasStamps(theirs))
    return latest(theirs.updatedAt) > latest(ours.updatedAt) ? theirs : ours;
  const [a, b] = [sideOf(ours), sideOf(theirs)];
  return combine(a, b, part => newerSide(a, b, part).parts.get(part));
}

/** In the same order on both phones. */
export const notesOfBoth = (...notes: (string | undefined)[]) =>
  joinNotes(notes.sort(), PARAGRAPH_GAP);

const PIN_PARTS = new Set(["lat", "lng", "isPinApproximate", "isPinMoved"]);
/** What a new record has when the user has said nothing. */
const UNSAID: Record<string, unknown> = {
  isFavorite: false,
  checked: false,
  categoryId: BUILT_IN.other.id,
  dwellMinutes: DEFAULT_DWELL_MINUTES,
};

/**
 * The same thing, made on each phone. Neither knew of the other, so being made
 * later erases nothing: what one says beats what the other leaves unsaid.
 */
export function mergeTwins<Item extends AnyRecord>(
  ours: Item,
  theirs: Item,
): Item {
  const [a, b] = [sideOf(ours), sideOf(theirs)];
  const says = ({ record, parts }: Side, part: string) =>
    PIN_PARTS.has(part)
      ? !parts.get("isPinApproximate")
      : record.editedAt?.[part] !== undefined ||
        (parts.has(part) && parts.get(part) !== UNSAID[part]);
  const stampOf = ({ record }: Side, part: string) =>
    latest(record.editedAt?.[PIN_PARTS.has(part) ? "lat" : part]);
  function sideFor(part: string) {
    if (says(a, part) !== says(b, part)) return says(a, part) ? a : b;
    if (stampOf(a, part) !== stampOf(b, part))
      return stampOf(a, part) > stampOf(b, part) ? a : b;
    return newerSide(a, b, PIN_PARTS.has(part) ? "lat" : part);
  }
  const noteOf = ({ parts }: Side) => parts.get("note") as string | undefined;
  return combine(a, b, part =>
    part === "note"
      ? notesOfBoth(noteOf(a), noteOf(b))
      : sideFor(part).parts.get(part),
  );
}
