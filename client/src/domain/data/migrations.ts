import { type Data, FORMAT_VERSION } from "./data";
import { indexById } from "./grouping";
import { unshiftChinesePins } from "./unshiftChinesePins";

const DAY_MS = 86_400_000;

/** Format 1 ticked a stop off by marking its place visited. */
function tickVisitedStops(data: Data): Data {
  const places = indexById(data.places);
  const trips = indexById(data.trips);
  const tripStops = data.tripStops.map(stop => {
    const { visitedAt, lng = 0 } = places.get(stop.placeId) ?? {};
    const { startDate, dayCount = 0 } = trips.get(stop.tripId) ?? {};
    if (!visitedAt || !startDate || stop.doneAt) return stop;
    // The date goes by the sun at the place, so every device gets the same.
    const day =
      (Date.parse(visitedAt) - Date.parse(startDate)) / DAY_MS + lng / 360;
    return day >= 0 && day < dayCount ? { ...stop, doneAt: visitedAt } : stop;
  });
  return { ...data, tripStops };
}

/**
 * The steps from format 1 to 2, from 2 to 3, and so on. Each format has only
 * added optional fields, so a step takes records that today's schemas have read.
 */
const STEPS: readonly ((data: Data) => Data)[] = [
  data => tickVisitedStops(unshiftChinesePins(data)),
];

/** Brings a store's or a file's data up to today's format. It stamps nothing. */
export const migrate = (data: Data, formatVersion: number): Data =>
  STEPS.slice(formatVersion - 1, FORMAT_VERSION - 1).reduce(
    (older, step) => step(older),
    data,
  );
