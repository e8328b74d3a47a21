import fc from "fast-check";
import { expect, test } from "vitest";
import { finish } from "@/domain/data/job";
import { context, placeAt, planOf, tripOf } from "../../../test/sampleTrips";
import { sleepAt } from "../trips/stopChanges";
import { exactLoop } from "./exactLoop";
import { optimizeDay } from "./optimizeDay";
import { seededRandom } from "./seededRandom";
import { shortestOrder } from "./shortestOrder";

const lengthOf = (cost, order) =>
  order.reduce(
    (sum, point, at) => (at > 0 ? sum + cost[order[at - 1]][point] : 0),
    0,
  );
const permutations = items =>
  items.length === 0
    ? [[]]
    : items.flatMap(item =>
        permutations(items.filter(other => other !== item)).map(rest => [
          item,
          ...rest,
        ]),
      );

/** Streets, one-way streets, or costs with no geometry at all. */
function costsOf(count, seed) {
  const random = seededRandom(seed);
  const points = Array.from({ length: count }, () => [random(), random()]);
  return points.map(a =>
    points.map(b => {
      const straight = Math.hypot(a[0] - b[0], a[1] - b[1]);
      return 1000 * [straight, straight * (1 + random()), random()][seed % 3];
    }),
  );
}

test("it equals brute force, with any ends", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 7 }),
      fc.nat(),
      fc.option(fc.nat(), { freq: 3 }),
      fc.option(fc.nat(), { freq: 3 }),
      (count, seed, a, b) => {
        const cost = costsOf(count, seed);
        const [first, last] = [a, b].map(end =>
          end === null ? undefined : end % count,
        );
        const closed = order =>
          first !== undefined && first === last ? [...order, first] : order;
        const allowed = permutations([...cost.keys()])
          .map(closed)
          .filter(
            order =>
              (first ?? order[0]) === order[0] &&
              (last ?? order.at(-1)) === order.at(-1),
          );
        const found = closed(shortestOrder(cost, { first, last }));
        expect(allowed).toContainEqual(found);
        expect(lengthOf(cost, found)).toBeCloseTo(
          Math.min(...allowed.map(order => lengthOf(cost, order))),
          6,
        );
      },
    ),
  );
  expect(shortestOrder([])).toEqual([]);
});

test.each([0, 1, 2])(
  "from 13 to 17 stops it is within half a percent of the best on average (kind %i)",
  kind => {
    const excesses = [13, 14, 15, 16, 17].flatMap(count =>
      [1, 2, 3].map(round => {
        const cost = costsOf(count, 3 * (count * 10 + round) + kind);
        const withDepot = [
          Array(count + 1).fill(0),
          ...cost.map(row => [0, ...row]),
        ];
        const best = finish(exactLoop(withDepot)).map(node => node - 1);
        const found = shortestOrder(cost);
        expect(new Set(found).size).toBe(count);
        return lengthOf(cost, found) / lengthOf(cost, best) - 1;
      }),
    );
    expect(excesses.reduce((a, b) => a + b) / excesses.length).toBeLessThan(
      0.005,
    );
  },
);

const kilometres = found =>
  found?.stops.map(({ place }) => Math.round(place.lat * 111.195));
const optimized = (data, dayIndex = 0) =>
  finish(optimizeDay(planOf(data), planOf(data).days[dayIndex]));

test("a day keeps its first stop, says what it saves, and is left alone when best", () => {
  const found = optimized(tripOf([[1, 4, 2, 3].map(km => placeAt(km))]));
  expect(kilometres(found)).toEqual([1, 2, 3, 4]);
  expect(found.savedSeconds).toBe(2250);
  expect(optimized(tripOf([[2, 1, 4].map(km => placeAt(km))]))).toBeUndefined();
});

test("a day runs from last night's hotel to tonight's, or from home", () => {
  const [from, to] = [placeAt(3.2), placeAt(0)];
  let data = tripOf([[], [1, 3, 2].map(km => placeAt(km))], {}, [], [from, to]);
  for (const [day, { id }] of [from, to].entries())
    data = sleepAt(data.trips[0].id, id, day, 1)(data, context);
  expect(kilometres(optimized(data, 1))).toEqual([3, 2, 1, 0]);
  const round = tripOf(
    [[2, 1, 3].map(km => placeAt(km)), [placeAt(9)]],
    { isRoundTrip: true, homePlaceId: to.id },
    [],
    [to],
  );
  expect(kilometres(optimized(round))).toEqual([1, 2, 3]);
});
