import fc from "fast-check";
import { expect, test } from "vitest";
import { BUILT_IN } from "@/domain/categories/builtIn";
import { inOneStep } from "@/domain/data/change";
import { finish } from "@/domain/data/job";
import { secondsWithTransfer, shownLegs } from "@/domain/schedule/plan";
import { dayWarnings } from "@/domain/schedule/warnings";
import {
  clusteredPlaces,
  context,
  emptyDays,
  filled,
  placeAt,
  planOf,
  tripOf,
  withStops,
} from "../../../test/sampleTrips";
import { travelRatios } from "../../../test/travelRatios";
import { editTrip } from "../trips/changes";
import { chooseLeg, sleepAt } from "../trips/stopChanges";
import { fillDays } from "./fillDays";
import { seededRandom } from "./solver/seededRandom";

const placesOf = entries => entries.map(({ place }) => place);
const town = (northKm, count, fields = {}) =>
  Array.from({ length: count }, (_, at) =>
    placeAt(northKm + (at % 3) * 0.3, Math.floor(at / 3) * 0.3, fields),
  );

test("new legs over 3 km are driven, and the result is the same each time", () => {
  const [seed] = fc.sample(fc.nat(), 1);
  const data = tripOf(emptyDays(4), {}, clusteredPlaces(24, seed, 200));
  const legs = planOf(filled(data)).days.flatMap(shownLegs);
  expect(legs.filter(leg => leg.mode === "drive").length).toBeGreaterThan(0);
  for (const { mode, meters } of legs)
    expect(mode).toBe(meters > 3_000 ? "drive" : "walk");
  expect(filled(data)).toEqual(filled(data));
});

test("a change to Walk + transit reaches the legs that Fill days had driven", () => {
  const data = filled(
    tripOf(emptyDays(2), {}, [...town(0, 2), ...town(6, 2), ...town(12, 2)]),
  );
  const changed = editTrip(data.trips[0].id, { longLegMode: "transit" })(
    data,
    context,
  );
  const modes = planOf(changed)
    .days.flatMap(shownLegs)
    .map(leg => leg.mode);
  expect(new Set(modes)).toEqual(new Set(["walk", "transit"]));
});

test("home is no sight, and a hotel that is slept at is no longer an idea", () => {
  const [home, hotel] = [
    placeAt(2),
    placeAt(1, 0, { categoryId: BUILT_IN.stay.id }),
  ];
  const data = withStops(
    tripOf(emptyDays(3), { isRoundTrip: true, homePlaceId: home.id }, [
      hotel,
      home,
      ...town(0, 3),
    ]),
    [{ dwellMinutes: 0, note: "Room 12" }],
  );
  const { plan, leftOut } = fill(
    sleepAt(data.trips[0].id, hotel.id, 0, 2)(data, context),
  );
  expect(leftOut).toMatchObject([{ place: home, reason: "home" }]);
  expect(plan.days[0].stops.at(-1).stop).toMatchObject({
    isOvernight: true,
    note: "Room 12",
  });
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

test("after a train typed from hotel to hotel, ideas come between arriving and the night", () => {
  const {
    west,
    east,
    days: [, day],
  } = hotelToHotel(2, 400, [...town(400, 12), ...town(0, 12)]);
  expect(day.transfer).toMatchObject({ from: west, to: east, mode: "typed" });
  expect(day.stops).toHaveLength(9);
  expect(day.stops.map(({ stop }) => stop.isOvernight).indexOf(true)).toBe(8);
  expect(day.stops.at(-1).place).toBe(east);
  expect(dayWarnings(day, 10)).toEqual([]);
  expect(hotelToHotel(2, 400, town(0, 3)).days[1].stops).toHaveLength(1);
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
  const outings = fc.sample(fc.nat(), 15).map(seed => {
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

test("a town on the way to the next hotel is seen then, and not as the trip's first stop", () => {
  const [hotel, far] = [placeAt(0), town(45, 3)];
  const data = tripOf(
    emptyDays(4),
    { longLegMode: "transit" },
    [...town(0.5, 12), ...far],
    [hotel],
  );
  const onward = placeAt(80);
  const { days } = planOf(
    filled(
      inOneStep(
        sleepAt(data.trips[0].id, hotel.id, 0, 3),
        sleepAt(data.trips[0].id, onward.id, 3, 1),
      )({ ...data, places: [...data.places, onward] }, context),
    ),
  );
  expect(placesOf(days[3].stops)).toEqual(expect.arrayContaining(far));
});

test("favorites go first when not all fit", () => {
  const favorites = town(10, 4, { isFavorite: true });
  const plan = planOf(filled(tripOf([[]], {}, [...town(0, 20), ...favorites])));
  expect(placesOf(plan.days[0].stops)).toEqual(
    expect.arrayContaining(favorites),
  );
  expect(plan.days[0].stops.length).toBeGreaterThan(6);
});

const MONDAY = { startDate: "2027-04-05" };
const open = (from, until, closedDays = []) => ({
  hours: Array.from({ length: 7 }, (_, day) =>
    closedDays.includes(day) ? [] : [[from, until]],
  ),
});
const fill = (data, options) =>
  finish(fillDays(planOf(data), { limitHours: 10, ...options }));
const reasons = (...args) => fill(...args).leftOut.map(({ reason }) => reason);

test("a far-off home is named as the reason, and typed flights open the way", () => {
  const [home, airport] = [placeAt(5_000), placeAt(3)];
  const fields = { isRoundTrip: true, homePlaceId: home.id };
  expect(reasons(tripOf(emptyDays(2), fields, town(0, 2), [home]))).toEqual([
    "farFromHome",
    "farFromHome",
  ]);
  const returnLeg = { fromPlaceId: airport.id, minutes: 400 };
  const data = withStops(
    tripOf([[airport], [], [airport]], { ...fields, returnLeg }, town(0, 10), [
      home,
    ]),
    [{ arrivalLeg: { fromPlaceId: home.id, minutes: 400 } }],
  );
  expect(reasons(data)).toEqual([]);
});

test("days that have passed, and what is ticked today, stay as they are", () => {
  const done = { doneAt: "2027-04-07T10:00:00.000Z" };
  const today = town(1, 2);
  const data = withStops(
    tripOf([town(0, 1), [], today, []], MONDAY, town(0, 10)),
    [{}, done, done],
  );
  const { plan, filledDays, leftOut } = fill(data, { firstOpenDay: 2 });
  expect([filledDays, leftOut]).toEqual([[2, 3], []]);
  expect(placesOf(plan.days[2].stops.slice(0, 2))).toEqual(today);
  expect(new Set(reasons(data, { firstOpenDay: 4 }))).toEqual(
    new Set(["noDays"]),
  );
});

test.each(["walk", "drive"])(
  "%s: the way to an idea 370 km off counts",
  travelMode => {
    const { plan, leftOut } = fill(
      tripOf(emptyDays(2), { travelMode }, [...town(0, 6), placeAt(370)]),
    );
    expect(leftOut.map(({ reason }) => reason)).toEqual(["tooFar"]);
    for (const day of plan.days)
      expect(secondsWithTransfer(day)).toBeLessThan(10 * 3600);
  },
);

test("hours and bookings are kept, and the time before a booking is used", () => {
  const museum = placeAt(0.2, 0, open("10:00", "12:00", [0]));
  const data = withStops(
    tripOf([town(0, 1), []], MONDAY, [museum, ...town(0.1, 7)]),
    [{ bookedTime: "14:00" }],
  );
  const { days, backup } = fill(data).plan;
  expect([backup, days.flatMap(day => dayWarnings(day, 10))]).toEqual([[], []]);
  expect(placesOf(days[1].stops)).toContain(museum);
  expect(days[0].stops.at(-1).stop.bookedTime).toBe("14:00");
});

test("each day gets its lunch at lunchtime", () => {
  const meals = town(0.1, 3, { categoryId: BUILT_IN.food.id });
  const { days } = fill(
    tripOf(emptyDays(3), {}, [...meals, ...town(0, 15)]),
  ).plan;
  for (const { stops } of days) {
    const [lunch, ...others] = stops.filter(({ place }) =>
      meals.includes(place),
    );
    expect(others).toEqual([]);
    expect(lunch.visit.startsAt / 60).toBeGreaterThan(11.5);
    expect(lunch.visit.startsAt / 60).toBeLessThan(14);
  }
});

test.each([
  ["full", town(0, 9), {}, {}],
  ["closed", [], open("09:00", "17:00", [0]), {}],
  ["hours", town(0, 1), open("06:00", "10:30"), {}],
  ["tooLong", [], {}, { dwellMinutes: 600 }],
  [
    "meal",
    town(0, 1, { categoryId: BUILT_IN.food.id }),
    { categoryId: BUILT_IN.food.id },
    {},
  ],
  ["notSight", [], { categoryId: BUILT_IN.transport.id }, {}],
  ["booked", [], {}, { bookedTime: "10:00" }],
])("an idea that is left out says why: %s", (reason, stops, fields, patch) => {
  const data = withStops(tripOf([stops], MONDAY, [placeAt(0.1, 0, fields)]), [
    ...stops.map(() => ({
      bookedTime: reason === "hours" ? "09:00" : undefined,
    })),
    patch,
  ]);
  expect(reasons(data, { limitHours: reason === "tooLong" ? 9 : 10 })).toEqual([
    reason,
  ]);
});

test.each(["walk", "drive"])(
  "%s: travel takes less time than a nearest-neighbour tour improved by 2-opt",
  travelMode => {
    const { meters, seconds, scheduled } = travelRatios(
      [30, 60, 120].flatMap(count =>
        fc
          .sample(fc.nat(), 3)
          .map(seed => clusteredPlaces(count, seed + count)),
      ),
      travelMode,
    );
    expect(seconds).toBeLessThan(1);
    expect(scheduled).toBeGreaterThan(0.99);
    // It saves time, and so may drive a longer way in place of a walk.
    expect(meters).toBeLessThan(1.08);
  },
);
