import type { Data } from "@/domain/data/data";
import { indexById } from "@/domain/data/grouping";
import { mendReferences } from "@/domain/data/references";
import type { TripStop } from "@/domain/trips/schema";
import { FILE_LIST_NAMES } from "./readFile";

interface Stamped {
  id: string;
  updatedAt?: string;
}

/** The device's account, diagnostics choice and set-aside text stay. */
export function replaceData(device: Data, file: Data): Data {
  const { defaultMode, dailyLimitHours } = file.settings;
  return {
    ...file,
    setAside: device.setAside,
    settings: { ...device.settings, defaultMode, dailyLimitHours },
  };
}

/** A tie, or a copy with no timestamp, keeps the device's. */
const isNewer = (theirs: Stamped, ours: Stamped) =>
  theirs.updatedAt !== undefined &&
  ours.updatedAt !== undefined &&
  theirs.updatedAt > ours.updatedAt;

function mergeList<Item extends Stamped>(
  ours: readonly Item[],
  theirs: readonly Item[],
): readonly Item[] {
  const incoming = indexById(theirs);
  const merged = ours.map(record => {
    const other = incoming.get(record.id);
    incoming.delete(record.id);
    return other && isNewer(other, record) ? other : record;
  });
  return merged.concat([...incoming.values()]);
}

/** The trips on the device whose days and order the file would decide. */
export function overtakenTrips(device: Data, file: Data) {
  const incoming = indexById(file.trips);
  return device.trips.filter(trip =>
    isNewer(incoming.get(trip.id) ?? trip, trip),
  );
}

/** The newer trip keeps its plan; stops only in the other go to its backup. */
function mergeStops(device: Data, file: Data): TripStop[] {
  const known = indexById(device.trips);
  const overtaken = indexById(overtakenTrips(device, file));
  const fileLeads = ({ tripId }: TripStop) =>
    overtaken.has(tripId) || !known.has(tripId);
  const stops = indexById([
    ...device.tripStops.filter(stop => !fileLeads(stop)),
    ...file.tripStops.filter(fileLeads),
  ]);
  const all = [...device.tripStops, ...file.tripStops];
  all.forEach((stop, index) => {
    if (!stops.has(stop.id))
      stops.set(stop.id, {
        ...stop,
        dayIndex: null,
        position: all.length + index,
      });
  });
  return [...stops.values()];
}

export function mergeData(device: Data, file: Data): Data {
  const lists = FILE_LIST_NAMES.map(name => [
    name,
    name === "tripStops"
      ? mergeStops(device, file)
      : mergeList<Stamped>(device[name], file[name]),
  ]);
  return mendReferences({ ...device, ...Object.fromEntries(lists) });
}

/** How many of a list's records a Merge or Replace adds, updates and removes. */
export function countChanges(
  before: readonly Stamped[],
  after: readonly Stamped[],
) {
  const old = indexById(before);
  const kept = after.filter(record => old.has(record.id));
  return {
    added: after.length - kept.length,
    updated: kept.filter(
      record => old.get(record.id)?.updatedAt !== record.updatedAt,
    ).length,
    removed: before.length - kept.length,
  };
}
