import type { Data } from "@/domain/data/data";
import { groupInto, indexById } from "@/domain/data/grouping";
import { MAX_STOPS_PER_TRIP } from "@/domain/data/limits";
import { formatCount } from "@/domain/wording";
import type { FileList } from "./exportFile";
import { refuseRecord } from "./refusals";

/** Refuses the file at its first record that refers to something missing. */
export function checkReferences(data: Data): void {
  const places = indexById(data.places);
  const trips = indexById(data.trips);
  const categories = indexById(data.categories);
  const stops = groupInto(data.tripStops, stop => stop.tripId);
  const check = <Name extends FileList>(
    name: Name,
    problem: string,
    holds: (record: Data[Name][number]) => boolean,
  ) => {
    const index = data[name].findIndex(record => !holds(record));
    if (index >= 0) refuseRecord(data, name, index, problem);
  };
  const missing = (what: string) => `${what} that is not in the file.`;
  check("places", missing("is in a category"), place =>
    categories.has(place.categoryId),
  );
  check(
    "trips",
    missing("has a home"),
    trip => !trip.homePlaceId || places.has(trip.homePlaceId),
  );
  check(
    "trips",
    `has over ${formatCount(MAX_STOPS_PER_TRIP)} stops, which is more than a trip can hold.`,
    trip => (stops.get(trip.id)?.length ?? 0) <= MAX_STOPS_PER_TRIP,
  );
  check("tripStops", missing("belongs to a trip"), stop =>
    trips.has(stop.tripId),
  );
  check("tripStops", missing("is at a place"), stop =>
    places.has(stop.placeId),
  );
  check(
    "tripStops",
    "is on a day past the end of the trip.",
    stop => (stop.dayIndex ?? -1) < (trips.get(stop.tripId)?.dayCount ?? 0),
  );
  check("packingItems", missing("belongs to a trip"), item =>
    trips.has(item.tripId),
  );
}
