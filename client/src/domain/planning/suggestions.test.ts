import { distanceMeters } from "@saved-places/common/geo";
import fc from "fast-check";
import { expect, test } from "vitest";
import { finish } from "@/domain/data/job";
import { aPlace, THEN } from "../../../test/sampleData";
import { clusteredPlaces, placeAt } from "../../../test/sampleTrips";
import { proximityGroups } from "./proximityGroups";
import { suggestTrips } from "./suggestions";

const suggest = (places, limitHours = 10) =>
  finish(suggestTrips(places, limitHours));
const canonical = groups =>
  groups
    .map(group =>
      group
        .map(({ id }) => id)
        .sort()
        .join(),
    )
    .sort();

test("groups equal those found by comparing every pair, in any order", () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.integer({ min: 0, max: 250 }),
      fc.constantFrom(300, 2_000, 50_000),
      (seed, count, step) => {
        const places = clusteredPlaces(count, seed, 200);
        let groups = [];
        for (const place of places) {
          const linked = groups.filter(group =>
            group.some(other => distanceMeters(place, other) <= step),
          );
          groups = [
            ...groups.filter(group => !linked.includes(group)),
            [place, ...linked.flat()],
          ];
        }
        expect(
          canonical(finish(proximityGroups(places.reverse(), step))),
        ).toEqual(canonical(groups));
      },
    ),
  );
});

test("steps of up to 50 km link, also across the date line; visited places do not count", () => {
  expect(suggest([0, 49.9, 99.8].map(km => placeAt(km)))).toHaveLength(1);
  expect(suggest([0, 49.9, 100].map(km => placeAt(km)))).toEqual([]);
  expect(
    suggest([179.9, -179.9, -179.8].map(lng => aPlace({ lat: -16.8, lng }))),
  ).toHaveLength(1);
  expect(suggest([aPlace(), aPlace(), aPlace({ visitedAt: THEN })])).toEqual(
    [],
  );
});

test("the title is the main city, and days follow the limit up to 60", () => {
  const inKyoto = count =>
    Array.from({ length: count }, (_, at) =>
      aPlace({
        city: at ? "Kyoto" : "Uji",
        countryCode: at ? "JP" : undefined,
      }),
    );
  expect(suggest(inKyoto(7))).toMatchObject([
    { title: "Kyoto", dayCount: 2, isMultiRegion: false },
  ]);
  expect(suggest(inKyoto(8), 4)[0].dayCount).toBe(3);
  expect(suggest(inKyoto(500))[0].dayCount).toBe(60);
});
