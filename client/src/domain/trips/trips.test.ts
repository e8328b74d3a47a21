import { expect, test } from "vitest";
import { indexById } from "@/domain/grouping";
import {
  aPlace,
  aTrip,
  dataWith,
  manyPlaces,
  nextId,
  stopsAt,
  THEN,
} from "../../../test/sampleData";
import { editTrip, moveStop } from "./changes";
import { formatDay } from "./dates";
import { placeUrl, routeParts, routeUrl } from "./mapLinks";
import { planTrip } from "./plan";
import { dayWarnings } from "./warnings";

const context = { now: THEN, newId: nextId };
const planOf = ({ trips, tripStops, places }) =>
  planTrip(trips[0], tripStops, indexById(places));
const placesOf = entries => entries.map(({ place }) => place);
function tripOf(days, fields = {}) {
  const trip = aTrip({ dayCount: days.length, ...fields });
  return dataWith({
    places: days.flat(),
    trips: [trip],
    tripStops: days.flatMap((places, day) => stopsAt(trip, day, places)),
  });
}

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
  expect(dayWarnings({ ...first, totalSeconds: 36_001 }, 10)).toEqual([
    "1 min over your 10 h limit",
  ]);
});

test("a moved stop lands at the position asked for", () => {
  const [a, b, c] = manyPlaces(3);
  const data = tripOf([[a, b, c]]);
  const after = (index, ...to) =>
    planOf(moveStop(data.tripStops[index].id, ...to)(data, context));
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
  expect(routeUrl("apple", { places, isWalked: true })).toBe(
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
