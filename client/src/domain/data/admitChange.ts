import type * as z from "zod";
import { settingsSchema } from "@/domain/settings/schema";
import type { TripStop } from "@/domain/trips/schema";
import { editRecords } from "./change";
import { type Data, LIST_NAMES, type ListName, recordSchema } from "./data";
import { equalEnds, indexById } from "./grouping";
import {
  describeProblem,
  quoted,
  RECORD_NOUNS,
  titleOfRecord,
} from "./problems";
import { type AnyRecord, differingParts, splitRecord } from "./recordParts";
import { mendReferences } from "./references";
import { PLAN_PART, stampParts } from "./stamps";

export type Admission =
  { ok: true; data: Data } | { ok: false; reason: string };

/** One record that a change added, edited or removed. */
interface Difference<Item> {
  previous?: Item;
  next?: Item;
  /** Where `next` stands in its list. */
  index: number;
}

function differences<Item extends AnyRecord>(
  before: readonly Item[],
  after: readonly Item[],
): Difference<Item>[] {
  if (before === after) return [];
  const { start, tail } = equalEnds(before, after);
  const unseen = indexById(before.slice(start, before.length - tail));
  const found: Difference<Item>[] = [];
  for (let index = start; index < after.length - tail; index++) {
    const next = after[index] as Item;
    const previous = unseen.get(next.id);
    unseen.delete(next.id);
    if (previous !== next) found.push({ previous, next, index });
  }
  for (const previous of unseen.values()) found.push({ previous, index: -1 });
  return found;
}

/** Whether the change can have left a reference dangling. Starring a place or ticking a stop cannot. */
function touchesReferences(before: Data, after: Data): boolean {
  const others = ["categories", "trips", "packingItems"] as const;
  if (others.some(name => before[name] !== after[name])) return true;
  const links = ["tripId", "placeId", "dayIndex", "position"] as const;
  const isRelinked = ({ previous, next }: Difference<TripStop>) =>
    links.some(link => previous?.[link] !== next?.[link]);
  if (differences(before.tripStops, after.tripStops).some(isRelinked))
    return true;
  const categories = indexById(after.categories);
  return differences(before.places, after.places).some(
    ({ next }) => !next || !categories.has(next.categoryId),
  );
}

const tripsWithNewPlans = (stops: Difference<TripStop>[]) =>
  new Set(
    stops.flatMap(({ previous, next }) =>
      previous?.dayIndex === next?.dayIndex &&
      previous?.position === next?.position
        ? []
        : ((next ?? previous)?.tripId ?? []),
    ),
  );

class Refusal extends Error {}

function check<Value>(schema: z.ZodType<Value>, record: object, noun: string) {
  const parsed = schema.safeParse(record);
  if (parsed.success) return parsed.data;
  const title = titleOfRecord(record);
  const subject = title ? `the ${noun} ${quoted(title)}` : `this ${noun}`;
  throw new Refusal(
    `Not saved: ${subject} ${describeProblem(parsed.error, record)}`,
  );
}

function admitList(
  name: ListName,
  before: readonly AnyRecord[],
  after: readonly AnyRecord[],
  stamp: (previous: AnyRecord, next: AnyRecord) => AnyRecord,
): readonly AnyRecord[] {
  const [noun] = RECORD_NOUNS[name];
  const admitted = after.slice();
  const addedIds = new Set<string>();
  let addedCount = 0;
  for (const { previous, next, index } of differences(before, after)) {
    if (!next) continue;
    const stamped = previous ? stamp(previous, next) : next;
    admitted[index] = check(recordSchema(name), stamped, noun);
    if (previous) continue;
    addedIds.add(next.id);
    addedCount += 1;
  }
  if (
    addedCount > 0 &&
    after.filter(({ id }) => addedIds.has(id)).length > addedIds.size
  )
    throw new Refusal(`Not saved: this ${noun} is already there.`);
  return admitted;
}

/**
 * Makes a change's result fit to store: its references hold, and each record
 * that it touched passes the schema that loading will apply. With `now`, the
 * change is the user's own edit, and the parts that it changed are stamped.
 */
export function admitChange(
  before: Data,
  result: Data,
  now?: string,
): Admission {
  let after = touchesReferences(before, result)
    ? mendReferences(result)
    : result;
  const replanned = now
    ? tripsWithNewPlans(differences(before.tripStops, after.tripStops))
    : new Set<string>();
  after = { ...after, trips: editRecords(after.trips, replanned, () => ({})) };

  function stamp(previous: AnyRecord, next: AnyRecord): AnyRecord {
    if (!now) return next;
    // A stop's position belongs to its trip's plan, which has one stamp.
    const parts = differingParts(
      splitRecord(previous),
      splitRecord(next),
    ).filter(part => part !== "position");
    if (replanned.has(next.id) || parts.includes("dayKeys"))
      parts.push(PLAN_PART);
    return { ...next, ...stampParts(previous, parts, now) };
  }

  try {
    for (const name of LIST_NAMES)
      if (before[name] !== after[name])
        after = {
          ...after,
          [name]: admitList(name, before[name], after[name], stamp),
        };
    if (before.settings !== after.settings)
      check(settingsSchema, after.settings, "setting");
    return { ok: true, data: after };
  } catch (error) {
    if (error instanceof Refusal) return { ok: false, reason: error.message };
    throw error;
  }
}
