import fc from "fast-check";
import { expect, test } from "vitest";
import { aPlace } from "../../../test/sampleData";
import { findDuplicate, indexDuplicates, isDuplicate } from "./duplicates";

const north = (meters, fields = {}) =>
  aPlace({ name: "Sensō-ji", lat: 35 + meters / 111_195, ...fields });
const TOWER = "0x47e66e2964e34e2d:0x8ddca9ee380ef7e0";
const google = id => `https://maps.google.com?q=Tower&ftid=${id}`;

test("the same name within 30 m, however it is typed", () => {
  const temple = north(0);
  expect(findDuplicate([temple], north(29, { name: "SENSOJI" }))).toBe(temple);
  expect(findDuplicate([temple], north(31))).toBeUndefined();
  expect(findDuplicate([temple], north(0, { name: "Gate" }))).toBeUndefined();
  expect(findDuplicate([temple], temple)).toBeUndefined();
});

test.each([
  [
    google(TOWER),
    `https://www.google.com/maps/place/X/data=!4m2!3m1!1s${TOWER}`,
  ],
  [google(TOWER), "https://maps.google.com/?cid=10222232094831998944"],
  [
    google(TOWER),
    "https://www.google.com/maps/search/?api=1&query=X&query_place_id=ChIJLU7jZClu5kcR4PcOOO6p3I0",
  ],
  ["https://maps.app.goo.gl/abc?g_st=ic", "https://maps.app.goo.gl/abc"],
  [
    "https://maps.apple.com/place?place-id=IFF&name=A",
    "https://maps.apple.com/?auid=255",
  ],
])("%s and %s are one place, at any distance", (one, other) =>
  expect(
    isDuplicate(
      north(0, { sourceUrl: one }),
      north(5_000, { name: "Other", sourceUrl: other }),
    ),
  ).toBe(true),
);

test("two places from one blog are two places", () => {
  const sourceUrl = "https://example.com/kyoto";
  expect(isDuplicate(north(0, { sourceUrl }), north(900, { sourceUrl }))).toBe(
    false,
  );
});

test("with an approximate pin, the name and address decide, unless the ids differ", () => {
  const address = "2-3-1 Asakusa";
  const rough = north(0, {
    address,
    isPinApproximate: true,
    sourceUrl: google(TOWER),
  });
  const branch = { address, sourceUrl: google("0x47e66e2964e34e2d:0x1") };
  expect(isDuplicate(rough, north(900, { address }))).toBe(true);
  expect(isDuplicate(rough, north(900))).toBe(false);
  expect(isDuplicate(rough, north(900, branch))).toBe(false);
  expect(isDuplicate(rough, north(10, branch))).toBe(true);
  expect(isDuplicate(north(0, { address }), north(900, { address }))).toBe(
    false,
  );
});

test("the index finds a duplicate exactly when going through all places does", () => {
  const place = fc
    .record({
      name: fc.constantFrom("Café", "cafe", "Bar"),
      lat: fc.integer({ min: -99, max: 99 }).map(step => step / 1e5),
      address: fc.constantFrom(undefined, "1 High St", "2 High St"),
      isPinApproximate: fc.boolean(),
      sourceUrl: fc.constantFrom(
        undefined,
        google(TOWER),
        google("0x1:0x2"),
        "https://maps.app.goo.gl/abc",
      ),
    })
    .map(aPlace);
  fc.assert(
    fc.property(fc.array(place, { maxLength: 4 }), place, (places, subject) =>
      indexDuplicates(places).find(subject)
        ? findDuplicate(places, subject) !== undefined
        : findDuplicate(places, subject) === undefined,
    ),
  );
});
