import { expect, test } from "vitest";
import {
  context,
  placeAt,
  planOf,
  tripOf,
  withStops,
} from "../../../test/sampleTrips";
import { routeUrl } from "./mapLinks";
import { routeParts } from "./routeParts";

const [a, b, c, d, e] = [0, 1, 2, 9, 10].map((km, at) =>
  placeAt(km, 0, { name: "abcde"[at] }),
);
const DONE = { doneAt: context.now };
const parts = (data, dayIndex) =>
  routeParts(planOf(data), dayIndex, 10).map(
    ({ places, mode }) => `${mode} ${places.map(({ name }) => name).join("")}`,
  );

test("a transit leg is a part of its own", () => {
  const data = tripOf([[a, b, c, d, e]], { longLegMode: "transit" });
  expect(parts(data, 0)).toEqual(["walk abc", "transit cd", "walk de"]);
  const part = routeParts(planOf(data), 0, 10)[1];
  expect(routeUrl("google", part)).toMatch(/&travelmode=transit$/);
  expect(routeUrl("apple", part)).toMatch(/&mode=transit$/);
  expect(routeUrl("apple", part, true)).toMatch(/&dirflg=r$/);
});

test("a typed leg goes by transit, except on a road trip", () => {
  const typed = travelMode =>
    withStops(tripOf([[a, b, c]], { travelMode }), [
      {},
      { arrivalLeg: { fromPlaceId: a.id, minutes: 30 } },
    ]);
  expect(parts(typed("walk"), 0)).toEqual(["transit ab", "walk bc"]);
  expect(parts(typed("drive"), 0)).toEqual(["drive abc"]);
});

test("a day's route leaves out what is done, and the whole trip does not", () => {
  const data = withStops(tripOf([[a, b, c, d]]), [DONE, {}, DONE]);
  expect(parts(data, 0)).toEqual(["walk bd"]);
  expect(parts(data)).toEqual(["walk abcd"]);
  expect(parts(withStops(data, [{}, DONE, {}, DONE]), 0)).toEqual([]);
});

test("one stop, or only the way home, opens in the mode of its leg", () => {
  expect(parts(tripOf([[a], [e]]), 1)).toEqual(["drive e"]);
  const roundTrip = { isRoundTrip: true, homePlaceId: a.id };
  const data = withStops(tripOf([[e], []], roundTrip, [], [a]), [
    { isOvernight: true },
  ]);
  expect(parts(data, 1)).toEqual(["drive a"]);
});
