import { BUILT_IN, withBuiltIns } from "@/domain/categories/builtIn";
import { renumberStops } from "@/domain/trips/positions";
import type { Data } from "./data";
import { indexById } from "./grouping";

/** Maps or drops records, and gives the same list back if none changed. */
function mend<Item>(
  records: readonly Item[],
  fix: (record: Item) => Item | undefined,
): readonly Item[] {
  const fixed = records.map(fix);
  if (fixed.every((record, index) => record === records[index])) return records;
  return fixed.filter(record => record !== undefined);
}

/**
 * Makes every reference hold after records have gone: stops and packing items
 * follow their trip or place, a place with no category moves to Other, and
 * stops past a trip's last day move to the end of its backup list.
 */
export function mendReferences(data: Data): Data {
  const categories = withBuiltIns(data.categories);
  const categoriesById = indexById(categories);
  const tripsById = indexById(data.trips);
  const placeIds = new Set<string>();
  const places = mend(data.places, place => {
    placeIds.add(place.id);
    return categoriesById.has(place.categoryId)
      ? place
      : { ...place, categoryId: BUILT_IN.other.id };
  });
  const stopCount = data.tripStops.length;
  const tripStops = mend(data.tripStops, stop => {
    const trip = tripsById.get(stop.tripId);
    if (!trip || !placeIds.has(stop.placeId)) return undefined;
    if (stop.dayIndex === null || stop.dayIndex < trip.dayCount) return stop;
    const position = (stop.dayIndex + 1) * stopCount + stop.position;
    return { ...stop, dayIndex: null, position };
  });
  return {
    ...data,
    categories,
    places,
    trips: mend(data.trips, trip =>
      trip.homePlaceId && !placeIds.has(trip.homePlaceId)
        ? { ...trip, homePlaceId: undefined }
        : trip,
    ),
    tripStops: renumberStops(tripStops),
    packingItems: mend(data.packingItems, item =>
      tripsById.has(item.tripId) ? item : undefined,
    ),
  };
}
