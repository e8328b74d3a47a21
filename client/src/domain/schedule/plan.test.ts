import fc from "fast-check";
import { expect, test } from "vitest";
import { indexById } from "@/domain/data/grouping";
import { moveStops, setStopDone } from "@/domain/trips/stopChanges";
import { randomTrip } from "../../../test/randomTrips";
import { context, placeAt, planOf, tripOf } from "../../../test/sampleTrips";
import { planTrip } from "./plan";

const planAfter = ({ trips, tripStops, places }, earlier) =>
  planTrip(trips[0], tripStops, indexById(places), {}, earlier.days);

test("a tick works out only its own day again", () => {
  const data = tripOf([0, 2, 4].map(km => [placeAt(km), placeAt(km + 1)]));
  const before = planOf(data);
  const ticked = setStopDone(data.tripStops[2], true)(data, context);
  expect(
    planAfter(ticked, before).days.map((day, at) => day === before.days[at]),
  ).toEqual([true, false, true]);
});

test("a plan that keeps its unchanged days equals one made from nothing", () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(), fc.nat(), (seed, pick, day) => {
      const data = randomTrip(seed);
      const [{ id, dayCount }] = data.trips;
      const stop = data.tripStops[pick % data.tripStops.length];
      fc.pre(!!stop);
      const places = data.places.map(place =>
        place.id === stop.placeId ? { ...place, lat: place.lat + 0.1 } : place,
      );
      for (const changed of [
        { ...data, places },
        moveStops(id, [stop.id], day % dayCount)(data, context),
      ])
        expect(planAfter(changed, planOf(data))).toEqual(planOf(changed));
    }),
    { numRuns: 30 },
  );
});
