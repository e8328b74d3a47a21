import type { Data } from "../src/domain/data/data";
import { indexById } from "../src/domain/data/grouping";
import { finish } from "../src/domain/data/job";
import type { Place } from "../src/domain/places/schema";
import { fillDays } from "../src/domain/planning/fillDays";
import { planTrip } from "../src/domain/schedule/plan";
import type { Trip, TripStop } from "../src/domain/trips/schema";
import {
  aPlace,
  aTrip,
  dataWith,
  nextId,
  seededRandom,
  stopsAt,
  THEN,
} from "./sampleData";

export const context = { now: THEN, newId: nextId };

/** A place this many kilometres north and east of 0,0. */
export const placeAt = (
  northKm: number,
  eastKm = 0,
  fields: Partial<Place> = {},
) => aPlace({ lat: northKm / 111.195, lng: eastKm / 111.195, ...fields });

/** One trip, with these places on its days and its backup list. */
export function tripOf(
  days: Place[][],
  fields: Partial<Trip> = {},
  backup: Place[] = [],
  others: Place[] = [],
): Data {
  const trip = aTrip({ dayCount: days.length, ...fields });
  return dataWith({
    places: [...new Set([...days.flat(), ...backup, ...others])],
    trips: [trip],
    tripStops: [
      ...days.flatMap((places, day) => stopsAt(trip, day, places)),
      ...stopsAt(trip, null, backup),
    ],
  });
}

/** The same trip, with these fields on its first stops. */
export const withStops = (data: Data, patches: Partial<TripStop>[]): Data => ({
  ...data,
  tripStops: data.tripStops.map((stop, at) => ({ ...stop, ...patches[at] })),
});

export const planOf = ({ trips, tripStops, places }: Data) =>
  planTrip(trips[0] as Trip, tripStops, indexById(places));

export const emptyDays = (count: number) =>
  Array.from({ length: count }, (): Place[] => []);

export const filled = (data: Data, limitHours = 10): Data =>
  finish(fillDays(planOf(data), { limitHours })).change(data, context);

/** Places in a few towns, which lie up to `regionKm` apart. */
export function clusteredPlaces(
  count: number,
  seed: number,
  regionKm = 60,
): Place[] {
  const random = seededRandom(seed);
  const towns = Array.from({ length: 2 + Math.floor(random() * 7) }, () => [
    random() * regionKm,
    random() * regionKm,
    1 + random() * 4,
  ]);
  return Array.from({ length: count }, (_, index) => {
    const [north = 0, east = 0, width = 0] =
      towns[Math.floor(random() * towns.length)] ?? [];
    const off = () => (random() + random() - 1) * width;
    return placeAt(north + off(), east + off(), { name: `Place ${index + 1}` });
  });
}
