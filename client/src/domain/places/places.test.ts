import { expect, test } from "vitest";
import { BUILT_IN } from "@/domain/categories/builtIn";
import { deleteCategory, nameCategory } from "@/domain/categories/changes";
import { clusterPlaces, MAX_MARKERS } from "@/domain/map/clusters";
import {
  around,
  boundsOf,
  fitBelowControls,
  fitPoints,
} from "@/domain/map/viewport";
import {
  aPlace,
  aTrip,
  dataWith,
  manyPlaces,
  nextId,
  stopsAt,
  THEN,
} from "../../../test/sampleData";
import { deletePlaces, tripsUsing } from "./changes";
import { checkDraft, cutName } from "./form/draft";

const context = { now: THEN, newId: nextId };

test("latitude and longitude 0 are a real place", () => {
  const point = { lat: 0, lng: 0 };
  expect(
    checkDraft({ categoryId: nextId(), name: "Buoy", point }).fields,
  ).toMatchObject(point);
});

test("a long name is cut at a whole character and kept in the note", () => {
  const name = `${"a".repeat(119)}e\u0301 and more`;
  expect(cutName(name)).toEqual({ name: "a".repeat(119), note: name });
});

test("pins at 179.99 and -179.99 fit one island", () => {
  const places = [179.99, -179.99].map(lng => aPlace({ lat: -16.8, lng }));
  const view = fitPoints(places);
  expect(view.lngSpan).toBeLessThan(0.1);
  expect(Math.abs(view.lng)).toBeCloseTo(180);
  expect(clusterPlaces(places)(view)).toHaveLength(2);
});

test("a full-screen map leaves room above its pins, short of the pole", () => {
  const northOf = (...lats) =>
    boundsOf(fitBelowControls(lats.map(lat => ({ lat, lng: 0 }))))[3];
  expect(northOf(10, 20)).toBeCloseTo(24.6);
  expect(northOf(-60, 78)).toBeCloseTo(80);
});

test("no view of 10,000 places holds over 300 markers", () => {
  const spotsIn = clusterPlaces(manyPlaces(10_000));
  for (let span = 300; span > 0.001; span /= 1.7)
    expect(
      spotsIn(around({ lat: 35.01, lng: 135.77 }, span)).length,
    ).toBeLessThanOrEqual(MAX_MARKERS);
});

test("at any zoom, each place in view is a pin or in one cluster", () => {
  const places = manyPlaces(600).filter(place => place.city === "Kyoto");
  const spotsIn = clusterPlaces(places);
  for (const span of [200, 3, 0.2]) {
    const ids = spotsIn(around(places[0], span))
      .flatMap(spot => spot.place ?? spot.members())
      .map(place => place.id);
    expect(ids.sort()).toEqual(places.map(place => place.id));
  }
});

test("a hotel used twice in one trip counts as 1 trip affected", () => {
  const [hotel, sight] = manyPlaces(2);
  const trip = aTrip({ homePlaceId: hotel.id });
  const data = dataWith({
    places: [hotel, sight],
    trips: [trip],
    tripStops: stopsAt(trip, 0, [hotel, sight, hotel]),
  });
  expect(tripsUsing(data, [hotel.id])).toEqual([trip]);
  const after = deletePlaces([hotel.id])(data, context);
  expect(after.tripStops).toMatchObject([{ placeId: sight.id, position: 0 }]);
  expect(after.trips[0].homePlaceId).toBeUndefined();
});

test("a deleted category's places move to Other", () => {
  const categoryId = nextId();
  const data = nameCategory(categoryId, "Bars")(
    dataWith({ places: [aPlace({ categoryId })] }),
    context,
  );
  expect(deleteCategory(categoryId)(data, context).places[0].categoryId).toBe(
    BUILT_IN.other.id,
  );
});
