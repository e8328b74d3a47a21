import { expect, test } from "vitest";
import { BUILT_IN } from "@/domain/categories/builtIn";
import { finish } from "@/domain/data/job";
import {
  context,
  placeAt,
  planOf,
  tripOf,
  withStops,
} from "../../../test/sampleTrips";
import { placeIdea } from "./placeIdea";
import { replanRestOfDay } from "./replanRestOfDay";

const MONDAY = { startDate: "2027-04-05" };
const DONE = { doneAt: "2027-04-05T10:00:00.000Z" };
const at = (name, km, fields = {}) => placeAt(km, 0, { name, ...fields });
const until = closes => ({ hours: Array(7).fill([["09:00", closes]]) });
const names = stops => stops.map(({ place }) => place.name).join("");

function replanned(data, hour) {
  const { change } = finish(replanRestOfDay(planOf(data), 0, hour * 60, 10));
  const { days, backup } = planOf(change(data, context));
  return `${names(days[0].stops)}|${names(backup)}`;
}

test.each([
  [10, "ABCD|"],
  [13, "ABDC|"],
  [14.5, "ADCB|"],
  [16, "ABC|D"],
])(
  "from %d o'clock, a day whose last stop closes at 16:00 becomes %s",
  (hour, wanted) => {
    const places = [
      at("A", 0),
      at("B", 0.4),
      at("C", 0.8),
      at("D", 1.2, until("16:00")),
    ];
    expect(replanned(withStops(tripOf([places], MONDAY), [DONE]), hour)).toBe(
      wanted,
    );
  },
);

test("a favorite is kept before others", () => {
  const closing = until("16:00");
  const places = [
    at("A", 0),
    at("B", 0.1, closing),
    at("F", 1, { ...closing, isFavorite: true }),
  ];
  expect(replanned(withStops(tripOf([places], MONDAY), [DONE]), 14.5)).toBe(
    "AF|B",
  );
});

test("lunch and dinner do not end up in a row when the sight between them has closed", () => {
  const food = { categoryId: BUILT_IN.food.id };
  const places = [
    at("A", 0),
    at("L", 0.4, food),
    at("B", 0.8, until("16:00")),
    at("D", 1.2, food),
  ];
  expect(replanned(withStops(tripOf([places], MONDAY), [DONE]), 16)).toMatch(
    /^A(L\|BD|D\|LB)$/,
  );
});

test("a booking that is already missed stays, and comes next", () => {
  const places = [at("A", 0), at("B", 0.4), at("C", 0.8)];
  const data = withStops(tripOf([places], MONDAY), [
    DONE,
    {},
    { bookedTime: "12:00" },
  ]);
  expect(replanned(data, 12)).toBe("ACB|");
});

test("sights make way for a train, whose ends stay together", () => {
  const places = [
    at("A", 0),
    at("B", 0.2),
    at("C", 0.4),
    at("S", 0.6),
    at("T", 400),
  ];
  const arrivalLeg = {
    fromPlaceId: places[3].id,
    minutes: 140,
    departureTime: "14:00",
  };
  const data = withStops(tripOf([places], MONDAY), [
    DONE,
    {},
    {},
    { dwellMinutes: 15 },
    { arrivalLeg },
  ]);
  expect(replanned(data, 12.5)).toMatch(/^A(BST\|C|CST\|B)$/);
});

test("an idea goes where it costs least after what is done, or says what it would break", () => {
  const places = [at("A", 0), at("B", 1), at("C", 2), at("D", 3)];
  const placed = (idea, hour) => {
    const plan = planOf(
      withStops(tripOf([places], MONDAY, [idea]), [DONE, DONE]),
    );
    return placeIdea(plan, 0, plan.backup[0], hour * 60, 10);
  };
  expect(placed(at("I", 2.5), 11)).toMatchObject({ position: 3, warnings: [] });
  expect(placed(at("I", 0.5), 11)).toMatchObject({ position: 2, warnings: [] });
  expect(placed(at("I", 2.5, until("13:00")), 11)).toMatchObject({
    position: 2,
    warnings: [],
  });
  expect(placed(at("I", 2.5, until("13:00")), 13).warnings).toMatchObject([
    { kind: "closing" },
  ]);
});
