import { expect, test } from "vitest";
import { dayWarnings } from "@/domain/schedule/warnings";
import { describeWarning } from "@/domain/schedule/warningWords";
import {
  context,
  placeAt,
  planOf,
  tripOf,
  withStops,
} from "../../../test/sampleTrips";
import { remediesFor } from "./remedies";

const MONDAY = { startDate: "2027-04-05" };
const BEFORE = { now: new Date("2027-01-01") };
const row = (count, stepKm = 0.1, startKm = 0) =>
  Array.from({ length: count }, (_, at) =>
    placeAt(startKm + at * stepKm, 0, { name: `P${at}` }),
  );
const open = (from, until, closedDays = []) => ({
  hours: Array.from({ length: 7 }, (_, day) =>
    closedDays.includes(day) ? [] : [[from, until]],
  ),
});

/** The remedies of a day's first warning, each with the plan that it leads to. */
function remediesIn(data, dayIndex = 0, device = BEFORE) {
  const plan = planOf(data);
  const day = plan.days[dayIndex];
  return remediesFor(plan, day, dayWarnings(day, 10)[0], 10, device).map(
    remedy => ({
      ...remedy,
      after: remedy.change && planOf(remedy.change(data, context)),
    }),
  );
}
const labelsIn = (...args) => remediesIn(...args).map(({ label }) => label);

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
  const remedies = remediesFor(plan, plan.days[dayIndex], warning, 10, BEFORE);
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
  expect(remediesFor(plan, plan.days[1], warning, 10, BEFORE)).toMatchObject([
    { label: "Take a train or flight", leg: plan.days[1].transfer },
  ]);
});

test("a day that ends with a typed train keeps it, and sheds a sight", () => {
  const [station, hotel] = [placeAt(1), placeAt(392)];
  const patches = [];
  patches[9] = {
    dwellMinutes: 0,
    isOvernight: true,
    arrivalLeg: { fromPlaceId: station.id, minutes: 140 },
  };
  patches[8] = { dwellMinutes: 0 };
  const data = withStops(tripOf([[...row(8), station, hotel], []]), patches);
  const remedies = remediesIn(data);
  expect(remedies.map(({ label }) => label)).toEqual(["Move P7 to backup"]);
  expect(remedies[0].after.days[0].stops.at(-1).arrival.mode).toBe("typed");
});

test("stops go past a full day to one with room, and never to a day that has passed", () => {
  expect(labelsIn(tripOf([row(10), row(9), []]))).toEqual([
    "Move last stop to Day 3",
    "Move last stop to backup",
  ]);
  const data = tripOf([row(1), row(10)], MONDAY);
  expect(labelsIn(data, 1)[0]).toMatch(/to Day 1$/);
  expect(labelsIn(data, 1, { now: new Date("2027-04-06T12:00") })).toEqual([
    "Move last stop to backup",
  ]);
});

test("a walk too long for the day takes transit, in a trip that uses it", () => {
  const places = row(2, 20);
  const data = withStops(tripOf([places], { longLegMode: "transit" }), [
    {},
    { arrivalLeg: { fromPlaceId: places[0].id, mode: "walk" } },
  ]);
  expect(labelsIn(data)).toEqual(["Take transit on the long leg"]);
});

test.each([
  ["10:50", "Stay 15 min less at P1"],
  ["10:15", "Start at 08:10"],
  ["09:30", "Move before P0"],
  ["05:00", "Change the booking"],
])("late for a booking at %s: %s", (bookedTime, label) => {
  const data = withStops(tripOf([row(3)]), [{}, {}, { bookedTime }]);
  const [remedy] = remediesIn(data);
  expect(remedy.label).toBe(label);
  if (remedy.after) expect(dayWarnings(remedy.after.days[0], 10)).toEqual([]);
});

test("a remedy's button shortens a long name", () => {
  const name = "Basílica de la Sagrada Família y Escuelas";
  const places = row(3).map(place => ({ ...place, name }));
  const data = withStops(tripOf([places]), [{}, {}, { bookedTime: "09:30" }]);
  expect(labelsIn(data)[0]).toBe("Move before Basílica de la Sagrada Famíl…");
});

test("a missed train moves a sight out of its way, and not the station", () => {
  const places = [...row(4), placeAt(300)];
  const train = {
    fromPlaceId: places[3].id,
    minutes: 90,
    departureTime: "10:30",
  };
  const data = withStops(tripOf([places]), [
    {},
    {},
    {},
    { dwellMinutes: 15 },
    { arrivalLeg: train },
  ]);
  const [{ label, after }] = remediesIn(data);
  expect(label).toBe("Move 2 stops to backup");
  expect(after.days[0].stops.map(({ place }) => place)).toEqual([
    places[0],
    places[3],
    places[4],
  ]);
});

test("a closed place moves to the nearest day that it is open, or else to the backup list", () => {
  const museum = placeAt(0.5, 0, open("09:30", "17:00", [0, 1]));
  const days = [[...row(2), museum], row(2), row(2)];
  expect(remediesIn(tripOf(days, MONDAY))[0]).toMatchObject({
    label: "Move to Day 3",
    detail: "Open 09:30–17:00 on Day 3",
  });
  expect(labelsIn(tripOf(days.slice(0, 2), MONDAY))).toEqual([
    "Move to backup",
  ]);
});

test.each([
  ["12:45", "Stay 20 min less"],
  ["11:15", "Move before P0"],
])("closing too soon, at %s: %s", (closes, label) => {
  const shop = placeAt(0.3, 0, open("09:00", closes));
  expect(labelsIn(tripOf([[...row(3), shop]], MONDAY))).toEqual([label]);
});
