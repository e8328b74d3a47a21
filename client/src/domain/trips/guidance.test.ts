import { expect, test } from "vitest";
import { dayWarnings } from "@/domain/schedule/warnings";
import { describeWarning } from "@/domain/schedule/warningWords";
import { waterAdvice } from "@/domain/schedule/water";
import { context, placeAt, planOf, tripOf } from "../../../test/sampleTrips";
import { remediesFor } from "./remedies";

const row = (count, stepKm = 0.1, startKm = 0) =>
  Array.from({ length: count }, (_, at) => placeAt(startKm + at * stepKm));

test.each([
  [
    "too many stays",
    tripOf([row(11), []]),
    0,
    "hours",
    ["Move last 2 to Day 2", "Move last 2 to backup"],
  ],
  ["the last day", tripOf([row(10)]), 0, "hours", ["Move last stop to backup"]],
  [
    "a walk to another town",
    tripOf([row(2, 45)]),
    0,
    "hours",
    ["Drive the long leg"],
  ],
  ["16 km on foot", tripOf([row(3, 8)]), 0, "walking", ["Drive the long leg"]],
  [
    "a long transfer",
    tripOf([row(1), row(8, 0.1, 100)]),
    1,
    "transfer",
    ["Move last stop to backup"],
  ],
])("%s: each remedy clears the warning", (_, data, dayIndex, kind, labels) => {
  const plan = planOf(data);
  const [warning] = dayWarnings(plan.days[dayIndex], 10);
  expect(warning.kind).toBe(kind);
  const remedies = remediesFor(plan, plan.days[dayIndex], warning, 10);
  expect(remedies.map(remedy => remedy.label)).toEqual(labels);
  for (const { change } of remedies)
    expect(
      dayWarnings(planOf(change(data, context)).days[dayIndex], 10),
    ).toEqual([]);
});

test("a transfer that no day could hold gives both figures, and opens its leg", () => {
  const plan = planOf(tripOf([row(1), row(2, 0, 800)]));
  const [warning] = dayWarnings(plan.days[1], 10);
  expect(describeWarning(warning, plan.days[1], 10)).toMatchObject({
    title: "The transfer takes it 12 h over your 10 h limit",
    detail: "2 h alone, ≈ 22 h with the transfer",
  });
  expect(remediesFor(plan, plan.days[1], warning, 10)).toMatchObject([
    { label: "Take a train or flight", leg: plan.days[1].transfer },
  ]);
});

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
