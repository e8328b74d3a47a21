import type { Data } from "@/domain/data/data";
import { keyOfDay } from "@/domain/data/dayKeys";
import { byText, groupInto, indexById } from "@/domain/data/grouping";
import { type AnyRecord, entryKey } from "@/domain/data/recordParts";
import { packingItemKey } from "@/domain/packing/items";
import { indexDuplicates } from "@/domain/places/duplicates";
import { isNoteTooLong } from "@/domain/places/notes";
import type { Place } from "@/domain/places/schema";
import type { LegChoice, TripStop } from "@/domain/trips/schema";
import { FILE_LISTS } from "./exportFile";
import { notesOfBoth } from "./mergeRecords";

type Noted = AnyRecord & { note?: string };
/** Given one side's records, finds the one that is the same thing as `subject`. */
type TwinFinder<Item> = (
  records: readonly Item[],
) => (subject: Item, accepts: (record: Item) => boolean) => Item | undefined;

const byKey =
  <Item>(keyOf: (record: Item) => string): TwinFinder<Item> =>
  records => {
    const groups = groupInto(records, keyOf);
    return (subject, accepts) => groups.get(keyOf(subject))?.find(accepts);
  };

const byDuplicateRule: TwinFinder<Place> = places => {
  const { find } = indexDuplicates(places);
  // Of several, the lowest id is taken, so that both phones make the same pairs.
  return (subject, accepts) => {
    let twin = find(subject, accepts);
    for (let lower = twin; lower; ) {
      twin = lower;
      const { id } = lower;
      lower = find(subject, place => place.id < id && accepts(place));
    }
    return twin;
  };
};

/** Each pair's two ids, the lower first. Only records whose ids the other side lacks can pair. */
function findPairs<Item extends Noted>(
  ours: readonly Item[],
  theirs: readonly Item[],
  finder: TwinFinder<NoInfer<Item>>,
): [string, string][] {
  const lackedBy = (own: readonly Item[], other: readonly Item[]) => {
    const known = indexById(other);
    return own
      .filter(({ id }) => !known.has(id))
      .sort((a, b) => byText(a.id, b.id));
  };
  const subjects = lackedBy(theirs, ours);
  const candidates = subjects.length > 0 ? lackedBy(ours, theirs) : [];
  if (candidates.length === 0) return [];
  const findTwin = finder(candidates);
  const taken = new Set<Item>();
  return subjects.flatMap(subject => {
    const twin = findTwin(
      subject,
      record =>
        !taken.has(record) &&
        !isNoteTooLong(notesOfBoth(record.note, subject.note)),
    );
    if (!twin) return [];
    taken.add(twin);
    return [[twin.id, subject.id].sort(byText) as [string, string]];
  });
}

const REFERENCES = ["id", "categoryId", "placeId", "homePlaceId"] as const;
const LEGS = ["arrivalLeg", "returnLeg"] as const;
type Referring = Partial<
  Record<(typeof REFERENCES)[number], string> &
    Record<(typeof LEGS)[number], LegChoice>
>;

function withIds(
  data: Data,
  newIds: ReadonlyMap<string | undefined, string>,
): Data {
  if (newIds.size === 0) return data;
  const repoint = (record: Referring) => {
    let result = record;
    for (const field of REFERENCES) {
      const id = newIds.get(record[field]);
      if (id) result = { ...result, [field]: id };
    }
    for (const field of LEGS) {
      const fromPlaceId = newIds.get(record[field]?.fromPlaceId);
      if (fromPlaceId)
        result = { ...result, [field]: { ...record[field], fromPlaceId } };
    }
    return result;
  };
  const lists = FILE_LISTS.map(name => [name, data[name].map(repoint)]);
  return { ...data, ...Object.fromEntries(lists) };
}

/**
 * Gives one id to each thing that was made on both phones. The lower id stays,
 * so that both phones end up with the same.
 */
export function pairRecords(device: Data, file: Data) {
  const sides = { device, file };
  const pairedIds = new Set<string>();
  function unite(pairs: [string, string][]) {
    const newIds = new Map(pairs.map(([kept, dropped]) => [dropped, kept]));
    for (const [kept] of pairs) pairedIds.add(kept);
    sides.device = withIds(sides.device, newIds);
    sides.file = withIds(sides.file, newIds);
  }
  unite([
    ...findPairs(device.places, file.places, byDuplicateRule),
    ...findPairs(
      device.categories,
      file.categories,
      byKey(({ name }) => entryKey(name)),
    ),
    ...findPairs(
      device.packingTemplates,
      file.packingTemplates,
      byKey(({ name }) => entryKey(name)),
    ),
    ...findPairs(device.packingItems, file.packingItems, byKey(packingItemKey)),
    ...findPairs(
      device.keptLinks,
      file.keptLinks,
      byKey(({ text, name }) => `${name} ${text}`),
    ),
  ]);
  const dayKeys = new Map<TripStop, number | null>();
  for (const { trips, tripStops } of [sides.device, sides.file]) {
    const tripsById = indexById(trips);
    for (const stop of tripStops)
      dayKeys.set(
        stop,
        stop.dayIndex === null
          ? null
          : keyOfDay(tripsById.get(stop.tripId)?.dayKeys, stop.dayIndex),
      );
  }
  // Stops come last, since their places may just have become one.
  unite(
    findPairs(
      sides.device.tripStops,
      sides.file.tripStops,
      byKey(stop => `${stop.tripId} ${dayKeys.get(stop)} ${stop.placeId}`),
    ),
  );
  return { ...sides, pairedIds };
}
