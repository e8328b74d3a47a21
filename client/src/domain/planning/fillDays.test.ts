import fc from "fast-check";
import { expect, test } from "vitest";
import { secondsWithTransfer } from "@/domain/schedule/plan";
import { dayWarnings } from "@/domain/schedule/warnings";
import {
  clusteredPlaces,
  context,
  emptyDays,
  filled,
  placeAt,
  planOf,
  tripOf,
} from "../../../test/sampleTrips";
import { travelRatios } from "../../../test/travelRatios";
import { chooseLeg, sleepAt } from "../trips/stopChanges";
import { seededRandom } from "./seededRandom";

const placesOf = entries => entries.map(({ place }) => place);
const town = (northKm, count, fields = {}) =>
  Array.from({ length: count }, (_, at) =>
    placeAt(northKm + (at % 3) * 0.3, Math.floor(at / 3) * 0.3, fields),
  );

test("on any trip: no warning, no lost stop, and scheduled stops keep their days and order", () => {
  const shape = fc.record({
    seed: fc.nat(),
    count: fc.integer({ min: 1, max: 45 }),
    dayCount: fc.integer({ min: 1, max: 6 }),
    fixedCount: fc.nat(8),
    limitHours: fc.integer({ min: 4, max: 16 }),
    travelMode: fc.constantFrom("walk", "drive"),
    isRoundTrip: fc.boolean(),
    nights: fc.nat(3),
  });
  fc.assert(
    fc.property(
      shape,
      ({
        seed,
        count,
        dayCount,
        fixedCount,
        limitHours,
        nights,
        ...fields
      }) => {
        const [home, hotel, ...places] = clusteredPlaces(
          count + fixedCount + 2,
          seed,
        );
        const days = emptyDays(dayCount);
        for (const [at, place] of places.splice(0, fixedCount).entries())
          days[(seed + at * at) % dayCount].push(place);
        let data = tripOf(days, { ...fields, homePlaceId: home.id }, places, [
          home,
          hotel,
        ]);
        data = sleepAt(
          data.trips[0].id,
          hotel.id,
          0,
          Math.min(nights, dayCount),
        )(data, context);
        const [before, result] = [planOf(data), filled(data, limitHours)];
        const after = planOf(result);
        expect(result.tripStops).toHaveLength(data.tripStops.length);
        expect(filled(data, limitHours)).toEqual(result);
        after.days.forEach((day, index) => {
          const given = before.days[index];
          const ids = given.stops.map(({ stop }) => stop.id);
          expect(
            day.stops.map(({ stop }) => stop.id).filter(id => ids.includes(id)),
          ).toEqual(ids);
          if (index < nights) expect(day.stops.at(-1).place).toBe(hotel);
          if (
            day.stops.length > ids.length ||
            dayWarnings(given, limitHours).length === 0
          )
            expect(dayWarnings(day, limitHours)).toEqual([]);
          for (const { stop, arrival } of day.stops)
            if (arrival?.mode === "walk" && !ids.includes(stop.id))
              expect(arrival.meters).toBeLessThanOrEqual(3_000);
        });
      },
    ),
    { numRuns: 60 },
  );
});

test("towns get days of their own, in order along the way, evenly loaded", () => {
  const plan = planOf(
    filled(
      tripOf(emptyDays(4), {}, [
        ...town(40, 10),
        ...town(0, 5),
        ...town(80, 5),
      ]),
    ),
  );
  const towns = plan.days.map(day =>
    [
      ...new Set(
        placesOf(day.stops).map(place => Math.round(place.lat * 11.1195)),
      ),
    ].join(),
  );
  expect(["0 4 4 8", "8 4 4 0"]).toContain(towns.join(" "));
  const hours = plan.days.map(day => secondsWithTransfer(day) / 3600);
  expect(Math.max(...hours) - Math.min(...hours)).toBeLessThan(1.5);
});

test("each hotel's days take that city's ideas, and a typed train stays", () => {
  const [west, east] = [placeAt(0), placeAt(400)];
  const arrival = placeAt(400.5);
  let data = tripOf(
    [[], [], [arrival], []],
    {},
    [...town(400, 9), ...town(0, 10)],
    [west, east],
  );
  const [{ id }] = data.trips;
  for (const change of [
    sleepAt(id, west.id, 0, 2),
    sleepAt(id, east.id, 2, 2),
    chooseLeg(id, data.tripStops[0], { fromPlaceId: west.id, minutes: 135 }),
  ])
    data = change(data, context);
  const { days, backup } = planOf(filled(data));
  expect(backup).toEqual([]);
  expect(days[2].transfer.mode).toBe("typed");
  expect(
    days.map(day => placesOf(day.stops).every(place => place.lat < 1)),
  ).toEqual([true, true, false, false]);
});

/** A night in the west, a typed train, and a night in the east. */
function hotelToHotel(dayCount, km, ideas) {
  const [west, east] = [placeAt(0), placeAt(km)];
  let data = tripOf(emptyDays(dayCount), {}, ideas, [west, east]);
  const [{ id }] = data.trips;
  for (const [day, hotel] of [west, east].entries())
    data = sleepAt(id, hotel.id, day, 1)(data, context);
  data = chooseLeg(id, data.tripStops.at(-1), {
    fromPlaceId: west.id,
    minutes: 135,
  })(data, context);
  return { west, east, days: planOf(filled(data)).days };
}

test("a train typed from hotel to hotel ends at the day's first idea instead", () => {
  const {
    west,
    east,
    days: [, day],
  } = hotelToHotel(2, 400, [...town(400, 12), ...town(0, 12)]);
  expect(day.transfer).toMatchObject({
    from: west,
    mode: "typed",
    seconds: 135 * 60,
  });
  expect(day.stops).toHaveLength(8);
  expect(day.stops.at(-1).place).toBe(east);
  expect(dayWarnings(day, 10)).toEqual([]);
});

test("a free last day stays near its hotel, however many ideas another city has left", () => {
  const spread = Array.from({ length: 16 }, (_, at) =>
    placeAt(300.5 + (at % 4) * 0.5, Math.floor(at / 4) * 0.5),
  );
  const { days } = hotelToHotel(3, 300, [...town(0, 60), ...spread]);
  const last = placesOf(days[2].stops);
  expect(last.length).toBeGreaterThan(6);
  expect(spread).toEqual(expect.arrayContaining(last));
});

test("favorites in the next town share one outing from the hotel", () => {
  const outings = Array.from({ length: 15 }, (_, seed) => {
    const random = seededRandom(seed);
    const scatter = (km, count, width, favorites) =>
      Array.from({ length: count }, (_, at) =>
        placeAt(km + (random() - 0.5) * width, (random() - 0.5) * width, {
          isFavorite: at < favorites,
        }),
      );
    const [hotel, far] = [placeAt(0), scatter(35, 10, 2, 2 + (seed % 2))];
    const data = tripOf(
      emptyDays(3),
      {},
      [...scatter(0, 40, 8, 8), ...far],
      [hotel],
    );
    return planOf(
      filled(sleepAt(data.trips[0].id, hotel.id, 0, 3)(data, context)),
    ).days.filter(day => placesOf(day.stops).some(place => far.includes(place)))
      .length;
  });
  expect(new Set(outings)).toEqual(new Set([1]));
});

test("favorites go first when not all fit", () => {
  const favorites = town(10, 4, { isFavorite: true });
  const plan = planOf(filled(tripOf([[]], {}, [...town(0, 20), ...favorites])));
  expect(placesOf(plan.days[0].stops)).toEqual(
    expect.arrayContaining(favorites),
  );
  expect(plan.days[0].stops.length).toBeGreaterThan(6);
});

test("a far-off home does not empty the plan", () => {
  const home = placeAt(5_000);
  const plan = planOf(
    filled(
      tripOf(
        emptyDays(2),
        { isRoundTrip: true, homePlaceId: home.id },
        town(0, 12),
        [home],
      ),
    ),
  );
  expect(plan.days.map(day => day.stops.length)).toEqual([6, 6]);
});

test.each(["walk", "drive"])(
  "%s: travel is at least a tenth less than a nearest-neighbour tour",
  travelMode => {
    const { meters, seconds, scheduled } = travelRatios(
      [30, 60, 120, 300].flatMap(count =>
        [1, 2, 3].map(seed => clusteredPlaces(count, 1_000 * seed + count)),
      ),
      travelMode,
    );
    expect(scheduled).toBeCloseTo(1, 9);
    expect(meters).toBeLessThan(0.9);
    expect(seconds).toBeLessThan(0.9);
  },
);
