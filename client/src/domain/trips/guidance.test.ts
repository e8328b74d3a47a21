import { expect, test } from "vitest";
import { waterAdvice } from "@/domain/schedule/water";
import { placeAt, planOf, tripOf } from "../../../test/sampleTrips";

const row = (count, stepKm = 0.1, startKm = 0) =>
  Array.from({ length: count }, (_, at) => placeAt(startKm + at * stepKm));

test.each([
  ["2027-05-31", 1, 0, false],
  ["2027-05-31", 2, 0, true],
  ["2027-08-31", 1, 10, true],
  ["2027-07-01", 1, -10, false],
  ["2027-02-28", 1, -10, true],
  [undefined, 1, 10, false],
])(
  "water advice from %s for %i days at %i km north",
  (startDate, dayCount, km, isShown) => {
    expect(
      waterAdvice(planOf(tripOf([[placeAt(km)]], { startDate, dayCount }))) !==
        undefined,
    ).toBe(isShown);
  },
);

test("water advice needs over 2 h on foot", () => {
  expect(waterAdvice(planOf(tripOf([row(2, 9.59)])))).toBeUndefined();
  expect(waterAdvice(planOf(tripOf([row(2, 9.61)])))).toMatch(
    /Over 2 h of walking on Day 1/,
  );
  expect(
    waterAdvice(planOf(tripOf([row(2, 200)], { travelMode: "drive" }))),
  ).toBeUndefined();
});
