import fc from "fast-check";
import { expect, test } from "vitest";
import { BUILT_IN } from "@/domain/categories/builtIn";
import { inOneStep } from "@/domain/data/change";
import {
  context,
  placeAt,
  planOf,
  tripOf,
  withStops,
} from "../../../test/sampleTrips";
import { createTrip, duplicateTrip } from "./changes";
import {
  disturbedBy,
  editDay,
  reorderDays,
  withDayAdded,
  withDayMoved,
  withDayRemoved,
  withDaysSwapped,
} from "./dayChanges";
import { addStops, setStopDone, sleepAt } from "./stopChanges";

const [a, b, c, d, x, y] = [..."abcdXY"].map((name, km) =>
  placeAt(km, 0, { name }),
);
const spelled = data => {
  const { days, backup } = planOf(data);
  return [...days.map(day => day.stops), backup]
    .map(list => list.map(({ place }) => place.name).join(""))
    .join("|");
};

/** Two nights at X, then one at Y. */
function fourDays() {
  const data = tripOf([[a], [b], [c], [d]], {}, [], [x, y]);
  const [{ id }] = data.trips;
  return inOneStep(
    sleepAt(id, x.id, 0, 2),
    sleepAt(id, y.id, 2, 1),
    editDay(id, 1, { title: "Temples", startTime: "08:00" }),
  )(data, context);
}

test.each([
  ["swap", withDaysSwapped(4, 1, 3), "aX|dX|cY|b|", 3],
  ["move", withDayMoved(4, 0, 2), "bX|cX|aY|d|", 0],
  ["add", withDayAdded(4, 1), "aX|X|bX|cY|d|", 2],
  ["add after the last night", withDayAdded(4, 4), "aX|bX|cY|d||", 1],
  ["add before the first day", withDayAdded(4, 0), "|aX|bX|cY|d|", 2],
  ["remove one of two nights", withDayRemoved(4, 1), "aX|cY|d|b", -1],
  ["remove a hotel's only night", withDayRemoved(4, 2), "aX|bX|d|cY", 1],
])("%s: hotels keep their nights, titles their days", (_, order, after, at) => {
  const before = fourDays();
  const data = reorderDays(planOf(before), order)(before, context);
  expect(spelled(data)).toBe(after);
  expect(
    (data.trips[0].days ?? []).findIndex(day => day.title === "Temples"),
  ).toBe(at);
});

test("no run of day moves loses a visit", () => {
  const step = fc.tuple(fc.nat(3), fc.nat(9), fc.nat(9));
  fc.assert(
    fc.property(fc.array(step), steps => {
      let data = fourDays();
      for (const [kind, from, to] of steps) {
        const count = data.trips[0].dayCount;
        const order = [
          withDaysSwapped,
          withDayMoved,
          withDayAdded,
          count > 1 ? withDayRemoved : withDayAdded,
        ][kind](count, from % count, to % count);
        data = reorderDays(planOf(data), order)(data, context);
      }
      expect([...spelled(data).replace(/[XY|]/g, "")].sort()).toEqual([
        ..."abcd",
      ]);
    }),
  );
});

test("a move says which bookings and typed legs it disturbs", () => {
  const plan = planOf(
    withStops(tripOf([[a, b], [c], [d], []]), [
      { bookedTime: "10:00" },
      { arrivalLeg: { fromPlaceId: a.id, minutes: 9, label: "Ferry" } },
      { arrivalLeg: { fromPlaceId: b.id, minutes: 9, label: "Train" } },
    ]),
  );
  expect(disturbedBy(plan, withDaysSwapped(4, 0, 2))).toMatchObject({
    bookings: [{ place: a, toDay: 2 }],
    movedLegs: [{ leg: { label: "Ferry" }, toDay: 2 }],
    endedLegs: [{ leg: { label: "Train" } }],
  });
  expect(disturbedBy(plan, withDaysSwapped(4, 2, 3))).toEqual({
    bookings: [],
    movedLegs: [],
    endedLegs: [],
  });
});

test("sleeping at a stop, then elsewhere, leaves the stop as it was", () => {
  let data = withStops(tripOf([[a, b]], {}, [], [x]), [
    {},
    { dwellMinutes: 120 },
  ]);
  const [{ id }] = data.trips;
  const stops = data.tripStops;
  for (const [place, after] of [
    [b, "abb|"],
    [b, "abb|"],
    [x, "abX|"],
  ]) {
    data = sleepAt(id, place.id, 0, 1)(data, context);
    expect(spelled(data)).toBe(after);
    expect(data.tripStops.slice(0, 2)).toEqual(stops);
  }
});

test("a new stop stays as long as its place says, and not at all at a hotel or station", () => {
  const places = [
    { stayMinutes: 150 },
    { categoryId: BUILT_IN.stay.id },
    { categoryId: BUILT_IN.transport.id },
    { categoryId: BUILT_IN.transport.id, stayMinutes: 20 },
    {},
  ].map(fields => placeAt(0, 0, fields));
  const data = tripOf([[]], {}, [], places);
  const ids = places.map(({ id }) => id);
  const { tripStops } = addStops(data.trips[0].id, 0, ids)(data, context);
  expect(tripStops.map(stop => stop.dwellMinutes)).toEqual([150, 0, 0, 20, 60]);
});

test("a place on two days is ticked twice, and visited from the first tick", () => {
  const tick = (data, index, isDone, now) =>
    setStopDone(data.tripStops[index], isDone)(data, { ...context, now });
  const once = tick(tripOf([[a], [a]]), 0, true, "first");
  expect(once.tripStops.map(stop => stop.doneAt)).toEqual(["first", undefined]);
  const twice = tick(once, 1, true, "second");
  expect(twice.places[0].visitedAt).toBe("first");
  expect(tick(twice, 1, false).places[0].visitedAt).toBe("first");
  expect(tick(once, 0, false).places[0].visitedAt).toBeUndefined();
  const copied = duplicateTrip(twice.trips[0], "copy")(twice, context);
  expect(copied.tripStops.filter(stop => stop.doneAt)).toHaveLength(2);
});

test("a new trip takes Walk + transit from Settings, and a copy keeps its own mode", () => {
  const data = tripOf([[]]);
  data.settings = { ...data.settings, longLegMode: "transit" };
  const { trips } = inOneStep(
    createTrip("new", { name: "New", dayCount: 1 }),
    duplicateTrip(data.trips[0], "copy"),
  )(data, context);
  expect(trips.map(trip => trip.longLegMode)).toEqual([
    undefined,
    "transit",
    undefined,
  ]);
});
