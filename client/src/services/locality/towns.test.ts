import { expect, test } from "vitest";
import { localityAt, townsNamed } from "./towns";

test.each([
  [48.8584, 2.2945, "Paris", "FR"],
  [34.9949, 135.785, "Kyoto", "JP"],
  [35.8894, -5.3213, "Ceuta", "ES"],
  [44.952, 34.102, "Simferopol", "UA"],
  [35.125, 33.94, "Famagusta", "CY"],
  [0, 0, undefined, undefined],
])("%d, %d is in %s, %s", (lat, lng, city, countryCode) => {
  expect(localityAt({ lat, lng })).toEqual({ city, countryCode });
});

test("the largest town of a name comes first", () => {
  expect(townsNamed("sao pau", 1)).toMatchObject([{ name: "São Paulo" }]);
});
