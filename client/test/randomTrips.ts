import { BUILT_IN } from "../src/domain/categories/builtIn";
import type { Data } from "../src/domain/data/data";
import type { OpeningHours } from "../src/domain/places/schema";
import { clockTimeOf } from "../src/domain/schedule/clockTime";
import type { Trip, TripStop } from "../src/domain/trips/schema";
import { sleepAt } from "../src/domain/trips/stopChanges";
import { seededRandom } from "./sampleData";
import { clusteredPlaces, context, planOf, tripOf } from "./sampleTrips";

export const FIRST_DATE = "2027-04-05";

/** A messy trip, with hours, meals, bookings, typed legs, hotels, loops and ticks. */
export function randomTrip(seed: number): Data {
  const random = seededRandom(seed);
  const below = (limit: number) => Math.floor(random() * limit);
  const oneIn = (count: number) => below(count) === 0;
  const time = (fromHour: number, hours: number) =>
    clockTimeOf(fromHour * 60 + 15 * below(4 * hours));
  const hours = (): OpeningHours =>
    Array.from({ length: 7 }, () => {
      if (oneIn(5)) return [];
      return oneIn(4)
        ? [
            [time(8, 2), time(12, 2)],
            [time(16, 3), time(22, 4)],
          ]
        : [[time(8, 4), time(14, 6)]];
    });

  const regionKm = [3, 10, 60, 400][below(4)];
  const pool = clusteredPlaces(60, seed, regionKm).map(place => ({
    ...place,
    isFavorite: oneIn(6),
    ...(oneIn(3) && { hours: hours() }),
    ...(oneIn(5) && { categoryId: BUILT_IN.food.id }),
  }));
  const [home, hotel] = pool.splice(0, 2);
  const days = Array.from({ length: 1 + below(4) }, () => {
    const places = pool.splice(0, oneIn(4) ? 0 : 1 + below(9));
    return oneIn(5) ? places.concat(places[0] ?? []) : places;
  });
  const fields: Partial<Trip> = {
    startDate: oneIn(5) ? undefined : FIRST_DATE,
    travelMode: oneIn(3) ? "drive" : "walk",
    isRoundTrip: oneIn(2),
    homePlaceId: home?.id,
  };
  if (fields.travelMode === "walk" && oneIn(2)) fields.longLegMode = "transit";
  const others = [home, hotel].flatMap(place => place ?? []);
  let data = tripOf(days, fields, pool.splice(0, below(16)), others);
  const trip = data.trips[0] as Trip;
  for (const day of days.keys())
    if (hotel && oneIn(2))
      data = sleepAt(trip.id, hotel.id, day, 1)(data, context);

  const typedFrom = (fromPlaceId: string) => ({
    fromPlaceId,
    minutes: 10 + below(150),
    ...(oneIn(2) && { departureTime: time(9, 9) }),
  });
  const patches = new Map<string, Partial<TripStop>>();
  const plan = planOf(data);
  const ticksBefore = below(3);
  for (const { stops, start, dayIndex } of plan.days)
    stops.forEach(({ stop }, at) => {
      const from = stops[at - 1]?.place ?? start;
      const isDone = dayIndex === 0 && (at < ticksBefore || oneIn(12));
      patches.set(stop.id, {
        ...(!stop.isOvernight && { dwellMinutes: 15 * below(10) }),
        ...(oneIn(8) && { bookedTime: time(9, 10) }),
        ...(from && oneIn(8) && { arrivalLeg: typedFrom(from.id) }),
        ...(isDone && { doneAt: `${FIRST_DATE}T${time(9, 6)}:00.000Z` }),
      });
    });
  const homeward = plan.days.find(day => day.returnHome)?.returnHome;
  const returnLeg =
    homeward && oneIn(4) ? typedFrom(homeward.from.id) : undefined;
  return {
    ...data,
    trips: [{ ...trip, returnLeg }],
    tripStops: data.tripStops.map(stop => ({
      ...stop,
      ...patches.get(stop.id),
    })),
  };
}
