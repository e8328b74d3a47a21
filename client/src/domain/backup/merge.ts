import type { Data } from "@/domain/data/data";
import { groupInto, indexById } from "@/domain/data/grouping";
import {
  type AnyRecord,
  differingParts,
  isSameValue,
  splitRecord,
} from "@/domain/data/recordParts";
import { mendReferences } from "@/domain/data/references";
import { baseTime, PLAN_PART, partTime } from "@/domain/data/stamps";
import { planningSettings } from "@/domain/settings/schema";
import { byPosition } from "@/domain/trips/positions";
import { MAX_DAY_COUNT, type Trip, type TripStop } from "@/domain/trips/schema";
import { FILE_LISTS } from "./exportFile";
import { mergeCopies, mergeTwins } from "./mergeRecords";
import { pairRecords } from "./pairRecords";
import { settleWaiting } from "./settleWaiting";

/** The device's account, diagnostics choice and set-aside text stay. */
export const replaceData = (device: Data, file: Data): Data => ({
  ...file,
  setAside: device.setAside,
  settings: { ...device.settings, ...planningSettings(file.settings) },
});

type Combine = <Item extends AnyRecord>(ours: Item, theirs: Item) => Item;

/** Keeps the device's own object when nothing in it changes, so it is not stored again. */
const unlessSame = <Item extends AnyRecord>(ours: Item, merged: Item) =>
  ours === merged ||
  (ours.updatedAt === merged.updatedAt &&
    isSameValue(ours.editedAt, merged.editedAt) &&
    differingParts(splitRecord(ours), splitRecord(merged)).length === 0)
    ? ours
    : merged;

function mergeList<Item extends AnyRecord>(
  ours: readonly Item[],
  theirs: readonly Item[],
  combine: (ours: Item, theirs: Item) => Item,
): Item[] {
  const incoming = indexById(theirs);
  const merged = ours.map(record => {
    const other = incoming.get(record.id);
    incoming.delete(record.id);
    return other ? unlessSame(record, combine(record, other)) : record;
  });
  return merged.concat([...incoming.values()]);
}

/** The newer plan decides days and order. Stops only in the other go to the backup list. */
function mergeStops(device: Data, file: Data, combine: Combine): TripStop[] {
  const [ourTrips, theirTrips] = [
    indexById(device.trips),
    indexById(file.trips),
  ];
  function fileIsNewer(tripId: string, timeOf: (trip: Trip) => string) {
    const [ours, theirs] = [ourTrips.get(tripId), theirTrips.get(tripId)];
    return theirs !== undefined && (!ours || timeOf(theirs) > timeOf(ours));
  }
  const fileLeads = ({ tripId }: TripStop) =>
    fileIsNewer(tripId, trip => partTime(trip, PLAN_PART));
  const planned = indexById([
    ...device.tripStops.filter(stop => !fileLeads(stop)),
    ...file.tripStops.filter(fileLeads),
  ]);

  // A stop has no time of its own, so its unstamped fields go by its trip's.
  const stops = mergeList(device.tripStops, file.tripStops, (ours, theirs) =>
    fileIsNewer(ours.tripId, baseTime)
      ? combine(theirs, ours)
      : combine(ours, theirs),
  );
  const dayOrder = ({ dayIndex }: TripStop) => dayIndex ?? MAX_DAY_COUNT;
  const strayOrder = new Map(
    stops
      .filter(({ id }) => !planned.has(id))
      .sort((a, b) => dayOrder(a) - dayOrder(b) || byPosition(a, b))
      .map(({ id }, index) => [id, stops.length + index]),
  );
  return stops.map(stop => {
    const { dayIndex = null, position = strayOrder.get(stop.id) ?? 0 } =
      planned.get(stop.id) ?? {};
    return stop.dayIndex === dayIndex && stop.position === position
      ? stop
      : { ...stop, dayIndex, position };
  });
}

/** One phone may have shortened a trip whose last days the newer plan uses. */
function withRoomForStops({ trips, tripStops }: Data): Trip[] {
  const stopsByTrip = groupInto(tripStops, stop => stop.tripId);
  return trips.map(trip => {
    const dayCount = (stopsByTrip.get(trip.id) ?? []).reduce(
      (count, { dayIndex }) => Math.max(count, (dayIndex ?? 0) + 1),
      trip.dayCount,
    );
    return dayCount === trip.dayCount ? trip : { ...trip, dayCount };
  });
}

/** `before` is the device's data under the ids that `after` uses, to compare the two by. */
export function planMerge(
  onDevice: Data,
  inFile: Data,
): { before: Data; after: Data } {
  const { device, file, pairedIds } = pairRecords(onDevice, inFile);
  const combine: Combine = (ours, theirs) =>
    (pairedIds.has(ours.id) ? mergeTwins : mergeCopies)(ours, theirs);
  const lists = FILE_LISTS.map(name => [
    name,
    name === "tripStops"
      ? mergeStops(device, file, combine)
      : mergeList<AnyRecord>(device[name], file[name], combine),
  ]);
  const merged = settleWaiting(
    { ...device, ...Object.fromEntries(lists) },
    device,
    file,
  );
  return {
    before: device,
    after: mendReferences({ ...merged, trips: withRoomForStops(merged) }),
  };
}

export const mergeData = (device: Data, file: Data): Data =>
  planMerge(device, file).after;
