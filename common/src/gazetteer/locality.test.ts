import { expect, test } from "vitest";
import { localityAt } from ".";

test.each([
  [48.8584, 2.2945, "Paris", "FR"],
  [34.9949, 135.785, "Kyoto", "JP"],
  [35.8894, -5.3213, "Ceuta", "ES"],
  [44.952, 34.102, "Simferopol", "UA"],
  [35.125, 33.94, "Famagusta", "CY"],
  [0, 0, undefined, undefined],
])("%d, %d is in %s, %s", async (lat, lng, city, countryCode) => {
  expect(await localityAt({ lat, lng })).toEqual({ city, countryCode });
});
