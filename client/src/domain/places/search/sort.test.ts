import fc from "fast-check";
import { expect, test } from "vitest";
import { aPlace } from "../../../../test/sampleData";
import { createSorter, NEWEST_FIRST, sortPlaces } from "./sort";

const ORDERS = [
  NEWEST_FIRST,
  { by: "name" },
  { by: "city" },
  { by: "distance", from: { lat: 1, lng: 0 } },
];

// Few values, so that most places tie.
const place = fc
  .record({
    name: fc.constantFrom("Éze", "eze", "Nara", "寺"),
    city: fc.constantFrom(undefined, "Nice", "Ōsaka"),
    createdAt: fc.constantFrom("2026-01-01T00:00:00Z", "2026-05-01T00:00:00Z"),
    lat: fc.constantFrom(0, 1, 2),
  })
  .map(aPlace);
const edit = fc.record({
  at: fc.nat(),
  removed: fc.nat(2),
  added: fc.array(place, { maxLength: 2 }),
  newOrder: fc.option(fc.constantFrom(...ORDERS), { freq: 2 }),
});

test("after any edits, the sorter gives what sorting afresh does", () => {
  fc.assert(
    fc.property(
      fc.array(place, { maxLength: 40, size: "max" }),
      fc.array(edit, { minLength: 5 }),
      (first, edits) => {
        const sort = createSorter();
        let [places, order] = [first, NEWEST_FIRST];
        for (const { at, removed, added, newOrder } of edits) {
          places = places.slice();
          places.splice(at % (places.length + 1), removed, ...added);
          order = newOrder ?? order;
          expect(sort(places, order)).toEqual(sortPlaces(places, order));
        }
      },
    ),
  );
});
