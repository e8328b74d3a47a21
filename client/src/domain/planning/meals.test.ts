import fc from "fast-check";
import { expect, test } from "vitest";
import { BUILT_IN } from "@/domain/categories/builtIn";
import { finish } from "@/domain/data/job";
import { formatTime } from "@/domain/schedule/clockTime";
import { hasMealsInARow, isMeal, mealTimeOf } from "@/domain/schedule/meals";
import { restOfDay } from "@/domain/schedule/restOfDay";
import { sleepAt } from "@/domain/trips/stopChanges";
import { seededRandom } from "../../../test/sampleData";
import {
  context,
  emptyDays,
  filled,
  placeAt,
  planOf,
  tripOf,
  withStops,
} from "../../../test/sampleTrips";
import { optimizeDay } from "./optimizeDay";
import { placeIdea } from "./placeIdea";
import { replanRestOfDay } from "./replanRestOfDay";

const FOOD = { categoryId: BUILT_IN.food.id };
const MONDAY = { startDate: "2027-04-05" };
const at = (name, km, fields = {}) => placeAt(km, 0, { name, ...fields });
const lastTime = ({ stops }) => formatTime(stops.at(-1).visit.startsAt);
const names = stops => stops.map(({ place }) => place.name).join("");

/** Three sights, lunch at 12:00, a sight, and then this at 14:00. */
const dayEndingAt = (last, fields = {}, backup = []) =>
  tripOf(
    [[at("A", 0), at("B", 0), at("C", 0), at("L", 0, FOOD), at("D", 0), last]],
    { ...MONDAY, ...fields },
    backup,
  );
const daily = (...ranges) => ({ hours: Array(7).fill(ranges) });

test.each([
  ["Trattoria Mario", {}, "18:00"],
  ["Casa Lucio", daily(["13:00", "16:00"], ["20:00", "23:30"]), "20:00"],
  ["Soba, days only", daily(["11:00", "18:30"]), "14:00"],
  ["Café de Flore", {}, "14:00"],
  ["Nishiki Market", {}, "14:00"],
  ["Gelateria dei Neri", {}, "14:00"],
])("a day that has had lunch ends at %s", (name, fields, time) => {
  const data = dayEndingAt(at(name, 0, { ...FOOD, ...fields }));
  expect(lastTime(planOf(data).days[0])).toBe(time);
});

test("a booking, a quick bite, a day with no lunch and the way home do not wait for dinner", () => {
  const [dinner, home] = [at("E", 0, FOOD), at("Home", 90)];
  const patched = patch =>
    withStops(dayEndingAt(dinner), [{}, {}, {}, {}, {}, patch]);
  const goingHome = dayEndingAt(dinner, {
    isRoundTrip: true,
    homePlaceId: home.id,
  });
  expect(
    [
      patched({ bookedTime: "16:00" }),
      patched({ dwellMinutes: 30 }),
      tripOf([[at("Breakfast", 0, FOOD), at("A", 0), at("B", 0), dinner]]),
      { ...goingHome, places: [...goingHome.places, home] },
    ].map(data => lastTime(planOf(data).days[0])),
  ).toEqual(["16:00", "14:00", "12:00", "16:15"]);
});

test("a restaurant that ends the day after half past three is dinner, with or without a lunch", () => {
  const data = withStops(tripOf([[at("A", 0), at("E", 0, FOOD)]]), [
    { dwellMinutes: 450 },
  ]);
  expect(lastTime(planOf(data).days[0])).toBe("18:00");
});

test("a replan drops a lunch that a booking would push to the late afternoon", () => {
  const plan = planOf(
    withStops(
      tripOf(
        [
          [
            at("A", 0),
            at("L", 0.2, FOOD),
            at("B", 0.4),
            at("C", 0.6),
            at("E", 0.8, FOOD),
          ],
        ],
        MONDAY,
      ),
      [
        { dwellMinutes: 180, doneAt: "2027-04-05T13:15:00.000Z" },
        {},
        { bookedTime: "14:00", dwellMinutes: 120 },
      ],
    ),
  );
  const { kept, dropped } = finish(replanRestOfDay(plan, 0, 13 * 60 + 15, 10));
  expect([names(kept), names(dropped)]).toEqual(["BCE", "L"]);
});

test("dinner stays in the evening once lunch is ticked, and an idea goes before it", () => {
  const done = { doneAt: "2027-04-05T13:00:00.000Z" };
  const plan = planOf(
    withStops(
      dayEndingAt(at("E", 1, FOOD), {}, [at("I", 1.2)]),
      Array(4).fill(done),
    ),
  );
  expect(lastTime(restOfDay(plan, plan.days[0], 13 * 60))).toBe("18:00");
  expect(placeIdea(plan, 0, plan.backup[0], 13 * 60, 10).position).toBe(5);
});

/** Three days' places in a city, some of them restaurants. */
function city(seed, widthKm, fields, mealCount) {
  const random = seededRandom(seed);
  const places = Array.from({ length: 18 }, (_, index) =>
    placeAt(
      widthKm * random(),
      widthKm * random(),
      index < mealCount ? FOOD : {},
    ),
  );
  const hotel = placeAt(widthKm / 2, widthKm / 2);
  const data = tripOf(emptyDays(3), fields, places, [hotel]);
  return seed % 2
    ? data
    : sleepAt(data.trips[0].id, hotel.id, 0, 3)(data, context);
}

test.each([
  [1, "on foot", 4.5, {}],
  [2, "on foot", 4.5, {}],
  [2, "by transit", 8, { longLegMode: "transit" }],
  [2, "by car", 20, { travelMode: "drive" }],
])(
  "Fill days puts four in five restaurants at meal times, with %i a day %s",
  (perDay, _, widthKm, fields) => {
    const meals = fc
      .sample(fc.nat(), 10)
      .flatMap(
        seed => planOf(filled(city(seed, widthKm, fields, 3 * perDay))).days,
      )
      .flatMap(day => day.stops.filter(isMeal));
    expect(meals).toHaveLength(30 * perDay);
    expect(meals.filter(mealTimeOf).length).toBeGreaterThanOrEqual(
      0.8 * meals.length,
    );
  },
);

function optimized(data) {
  const plan = planOf(data);
  const { change } = finish(optimizeDay(plan, plan.days[0], 10));
  return planOf(change?.(data, context) ?? data).days[0].stops;
}

test("Optimize order shortens the way round lunch and dinner, which stay at their times", () => {
  const stops = optimized(
    tripOf([
      [
        at("A", 0),
        at("C", 1.6),
        at("B", 0.8),
        at("L", 0.2, FOOD),
        at("D", 1.2),
        at("E", 0.3, FOOD),
      ],
    ]),
  );
  expect(names(stops)).toMatch(/^A.{2,3}L.+E$/);
  expect(names(stops)).not.toBe("ACBLDE");
  expect(stops.filter(mealTimeOf)).toHaveLength(2);
});

test("Optimize order never puts two meals side by side, or takes one from its time", () => {
  fc.assert(
    fc.property(fc.nat(), seed => {
      const random = seededRandom(seed);
      const meals = [1 + (seed % 3), 5 + (seed % 2)];
      const places = Array.from({ length: 7 }, (_, index) =>
        placeAt(2 * random(), 2 * random(), meals.includes(index) ? FOOD : {}),
      );
      const data = tripOf([places]);
      const stops = optimized(data);
      expect(hasMealsInARow(stops)).toBe(false);
      for (const meal of planOf(data).days[0].stops.filter(mealTimeOf))
        expect(
          mealTimeOf(stops.find(({ place }) => place === meal.place)),
        ).toBe(mealTimeOf(meal));
    }),
    { numRuns: 20 },
  );
});
