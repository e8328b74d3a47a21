import fc from "fast-check";
import { expect, test } from "vitest";
import { BUILT_IN } from "@/domain/categories/builtIn";
import { finish } from "@/domain/data/job";
import { formatTime } from "@/domain/schedule/clockTime";
import {
  hasMealsInARow,
  isMeal,
  LUNCH,
  mealTimeOf,
} from "@/domain/schedule/meals";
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

test("the clock never waits for a meal, since only the traveler knows what it is", () => {
  const data = dayEndingAt(at("Giolitti", 0, FOOD));
  expect(lastTime(planOf(data).days[0])).toBe("14:00");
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
        { dwellMinutes: 120 },
      ],
    ),
  );
  const { kept, dropped } = finish(replanRestOfDay(plan, 0, 13 * 60 + 15, 10));
  expect([names(kept), names(dropped)]).toEqual(["BCE", "L"]);
});

test("an idea is not put where it would make lunch late", () => {
  const idea = at("I", 0.1);
  const stops = [at("A", 0), at("B", 0.2), at("C", 0.4), at("L", 0.6, FOOD)];
  const plan = planOf(
    withStops(tripOf([stops], MONDAY, [idea]), [
      {},
      {},
      {},
      {},
      { dwellMinutes: 180 },
    ]),
  );
  expect(placeIdea(plan, 0, plan.backup[0], 9 * 60, 10).position).toBe(4);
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
  "Fill days gives nine days in ten a lunch at lunchtime, with %i restaurants a day %s",
  (perDay, _, widthKm, fields) => {
    const days = fc
      .sample(fc.nat(), 10)
      .flatMap(
        seed => planOf(filled(city(seed, widthKm, fields, 3 * perDay))).days,
      )
      .map(day => day.stops.filter(isMeal));
    expect(days.flat()).toHaveLength(30 * perDay);
    expect(
      days.filter(meals => meals.some(meal => mealTimeOf(meal) === LUNCH))
        .length,
    ).toBeGreaterThanOrEqual(27);
  },
);

function optimized(data) {
  const plan = planOf(data);
  const { change } = finish(optimizeDay(plan, plan.days[0], 10));
  return planOf(change?.(data, context) ?? data).days[0].stops;
}

test("Optimize order shortens the way and makes neither meal a breakfast", () => {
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
  expect(names(stops)).toMatch(/^A.{2,3}[LE].+[LE]$/);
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
      for (const meal of planOf(data).days[0].stops.filter(mealTimeOf)) {
        const [from, until] = mealTimeOf(meal);
        const { visit } = stops.find(({ place }) => place === meal.place);
        expect(visit.startsAt).toBeGreaterThanOrEqual(from);
        expect(visit.startsAt).toBeLessThanOrEqual(until);
      }
    }),
    { numRuns: 20 },
  );
});
