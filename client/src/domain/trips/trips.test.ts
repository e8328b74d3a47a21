import fc from "fast-check";
import { expect, test } from "vitest";
import { placeUrl, routeUrl } from "@/domain/map/mapLinks";
import { routeParts } from "@/domain/map/routeParts";
import { dayUnderWay } from "@/domain/schedule/tripDay";
import { dayWarnings } from "@/domain/schedule/warnings";
import {
  describeWarning,
  formatDayTotal,
} from "@/domain/schedule/warningWords";
import { aPlace, aTrip, manyPlaces, nextId } from "../../../test/sampleData";
import { context, placeAt, planOf, tripOf } from "../../../test/sampleTrips";
import { duplicateTrip, editTrip } from "./changes";
import { formatDay, formatTripDates } from "./dates";
import {
  addStops,
  chooseLeg,
  moveStops,
  removeStop,
  sleepAt,
} from "./stopChanges";

const placesOf = entries => entries.map(({ place }) => place);

test("a day's total is its stays and legs; the transfer is apart", () => {
  const [a, b, c] = [0, 4_800, 44_800].map(meters =>
    aPlace({ lat: meters / 111_195, lng: 0 }),
  );
  const [first, second] = planOf(tripOf([[a, b], [c]])).days;
  expect(first).toMatchObject({ totalSeconds: 3 * 3600, hasEstimate: true });
  expect(second).toMatchObject({
    totalSeconds: 3600,
    transfer: { mode: "drive", seconds: 3600 },
  });
  expect(dayWarnings({ ...first, totalSeconds: 36_000 }, 10)).toEqual([]);
  const barelyOver = { ...first, totalSeconds: 36_001 };
  expect(
    dayWarnings(barelyOver, 10).map(warning =>
      describeWarning(warning, barelyOver, 10),
    ),
  ).toMatchObject([{ title: "1 min over your 10 h limit" }]);
  expect(formatDayTotal(barelyOver, 10)).toBe("≈ 10 h 1 min");
});

test("a moved stop lands at the position asked for", () => {
  const [a, b, c] = manyPlaces(3);
  const data = tripOf([[a, b, c]]);
  const after = (index, ...to) =>
    planOf(
      moveStops(
        data.trips[0].id,
        [data.tripStops[index].id],
        ...to,
      )(data, context),
    );
  expect(placesOf(after(0, 0, 1).days[0].stops)).toEqual([b, a, c]);
  expect(placesOf(after(2, 0, 0).days[0].stops)).toEqual([c, a, b]);
  expect(after(0, null).backup).toMatchObject([
    { stop: { dayIndex: null, position: 0 } },
  ]);
});

test("cutting 5 days of 3 stops to 3 leaves 6 on the backup list, in order", () => {
  const data = tripOf([1, 2, 3, 4, 5].map(seed => manyPlaces(3, seed)));
  const cut = editTrip(data.trips[0].id, { dayCount: 3 })(data, context);
  expect(placesOf(planOf(cut).backup)).toEqual(data.places.slice(9));
});

test("a round trip of 23 stops opens in joined parts and ends at home once", () => {
  const [home, ...stops] = manyPlaces(24);
  const data = tripOf([stops], { isRoundTrip: true, homePlaceId: home.id });
  const parts = routeParts(
    planOf({ ...data, places: [home, ...stops] }),
    0,
    10,
  );
  expect(parts.map(part => part.places.length)).toEqual([10, 10, 6]);
  expect(parts.flatMap((part, index) => part.places.slice(index && 1))).toEqual(
    [...stops, home],
  );
});

test("addresses carry the points in order, and only a map app's own link is opened", () => {
  const places = [1, 2, 3].map(lat => aPlace({ lat, lng: 0, name: "A & B" }));
  expect(routeUrl("apple", { places, mode: "walk" })).toBe(
    "https://maps.apple.com/directions?source=1%2C0&waypoint=2%2C0&destination=3%2C0&mode=walking",
  );
  const sourceUrl = "https://maps.apple/p/abc";
  const byPoint = "https://maps.apple.com/?ll=1%2C0&q=A%20%26%20B";
  expect(placeUrl("apple", { ...places[0], sourceUrl })).toBe(sourceUrl);
  expect(placeUrl("apple", { ...places[0], sourceUrl, isPinMoved: true })).toBe(
    byPoint,
  );
  expect(
    placeUrl("apple", { ...places[0], sourceUrl: "https://apple.example/" }),
  ).toBe(byPoint);
});

test("days follow the calendar across a clock change", () => {
  process.env.TZ = "Europe/Berlin";
  const trip = aTrip({ startDate: "2027-10-30" });
  expect([0, 1, 2, 3].map(day => formatDay(trip, day))).toEqual([
    "Sat 30 Oct",
    "Sun 31 Oct",
    "Mon 1 Nov",
    "Tue 2 Nov",
  ]);
});

test.each(["Asia/Tokyo", "America/Los_Angeles", "Pacific/Kiritimati"])(
  "dates read the same in %s",
  zone => {
    process.env.TZ = zone;
    const trip = aTrip({ startDate: "2027-04-01", dayCount: 3 });
    expect(formatDay(trip, 0)).toBe("Thu 1 Apr");
    expect(formatTripDates(trip)).toBe("1–3 Apr 2027");
    expect(
      [0, 1, 3, 4].map(
        day =>
          dayUnderWay(
            planOf(tripOf([[], [], []], trip)),
            new Date(2027, 3, day, 23, 59),
          )?.dayIndex,
      ),
    ).toEqual([undefined, 0, 2, undefined]);
  },
);

test("typed minutes count, are never walking, and lapse when the leg starts elsewhere", () => {
  const [a, b, c] = [0, 40, 41].map(km => placeAt(km));
  const data = tripOf([[a, b, c]]);
  const [{ id }] = data.trips;
  const typed = chooseLeg(id, data.tripStops[1], {
    fromPlaceId: a.id,
    minutes: 30,
  })(data, context);
  expect(planOf(typed).days[0]).toMatchObject({
    totalSeconds: 3.5 * 3600 + 750,
    walkingMeters: 1000,
  });
  const moved = moveStops(id, [data.tripStops[1].id], 0)(typed, context);
  expect(planOf(moved).days[0].stops[2].arrival.mode).toBe("walk");
});

test("a hotel ends its nights, starts the mornings, and stays last when stops are added", () => {
  const [a, b, c, hotel, other] = [1, 2, 3, 4, 5].map(km => placeAt(km));
  let data = tripOf([[a], [b], [c]], {}, [], [hotel, other]);
  const [{ id }] = data.trips;
  for (const change of [
    sleepAt(id, other.id, 0, 2),
    sleepAt(id, hotel.id, 0, 2),
    addStops(id, 0, [c.id]),
  ])
    data = change(data, context);
  const { days } = planOf(data);
  expect(days.map(day => placesOf(day.stops))).toEqual([
    [a, c, hotel],
    [b, hotel],
    [c],
  ]);
  expect(days[1].stops[1].stop.dwellMinutes).toBe(0);
  expect(days.map(day => day.transfer?.from)).toEqual([
    undefined,
    hotel,
    hotel,
  ]);
});

test("a copy has its own stops, and a name within the limit", () => {
  const data = tripOf([manyPlaces(2)], {
    name: "x".repeat(80),
    status: "done",
  });
  const id = nextId();
  const { trips, tripStops } = duplicateTrip(data.trips[0], id)(data, context);
  expect(trips[1]).toMatchObject({
    id,
    status: "draft",
    name: `${"x".repeat(73)} (copy)`,
  });
  expect(new Set(tripStops.map(stop => stop.id)).size).toBe(4);
  expect(tripStops.filter(stop => stop.tripId === id)).toHaveLength(2);
});

test("after any edits, positions run from 0, no stop is lost, and routes keep the order", () => {
  const places = manyPlaces(8);
  const step = fc.tuple(
    fc.constantFrom("add", "move", "remove", "days"),
    fc.nat(40),
    fc.option(fc.nat(4)),
    fc.nat(6),
  );
  fc.assert(
    fc.property(
      fc.array(step, { maxLength: 40, size: "max" }),
      fc.integer({ min: 2, max: 10 }),
      (steps, partSize) => {
        let data = tripOf([places.slice(0, 4), places.slice(4), []]);
        const [{ id }] = data.trips;
        let count = places.length;
        for (const [kind, pick, day, position] of steps) {
          const stop = data.tripStops[pick % data.tripStops.length];
          if (!stop) break;
          count += { add: 1, remove: -1 }[kind] ?? 0;
          data = {
            add: addStops(id, day, [places[pick % 8].id]),
            move: moveStops(id, [stop.id], day, position),
            remove: removeStop(stop),
            days: editTrip(id, { dayCount: 1 + position }),
          }[kind](data, context);
        }
        const plan = planOf(data);
        const lists = [...plan.days.map(day => day.stops), plan.backup];
        expect(lists.flat()).toHaveLength(count);
        for (const list of lists)
          expect(list.map(({ stop }) => stop.position)).toEqual([
            ...list.keys(),
          ]);
        const parts = routeParts(plan, undefined, partSize);
        const order = placesOf(lists.slice(0, -1).flat()).filter(
          (place, at, all) => place !== all[at - 1],
        );
        expect(
          parts.flatMap((part, index) => part.places.slice(index && 1)),
        ).toEqual(order);
        expect(parts.every(part => part.places.length <= partSize)).toBe(true);
      },
    ),
  );
});
