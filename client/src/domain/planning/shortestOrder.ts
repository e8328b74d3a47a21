import { finish, type Job } from "@/domain/data/job";
import { exactLoop } from "./exactLoop";
import { shortLoop } from "./shortLoop";

const MOST_EXACT = 12;
/** Stands for "no way", and still leaves sums exact enough to compare. */
const NO_WAY = 1e11;

export interface Ends {
  first?: number;
  last?: number;
}

/** `shortestOrder` as a job, for the points 0 to `count` - 1. */
export function* findOrder(
  count: number,
  costOf: (from: number, to: number) => number,
  { first, last }: Ends,
): Job<number[]> {
  if (count === 0) return [];
  const free = Array.from({ length: count }, (_, point) => point).filter(
    point => point !== first && point !== last,
  );
  // Node 0 stands for both ends, which turns the path into a loop.
  const costs: number[][] = [];
  for (const from of [first, ...free]) {
    costs.push(
      [last, ...free].map(to => {
        const cost =
          from === undefined || to === undefined ? 0 : costOf(from, to);
        return Math.min(cost, NO_WAY);
      }),
    );
    yield;
  }
  const loop = yield* free.length <= MOST_EXACT
    ? exactLoop(costs)
    : shortLoop(costs);
  return [
    first,
    ...loop.map(node => free[node - 1]),
    last === first ? undefined : last,
  ].filter(point => point !== undefined);
}

/**
 * The order that visits every point at the least cost, where `cost[from][to]`
 * may differ by direction. It is exact for 12 points besides the fixed ends.
 * If both ends are one point, it is listed once and the way back counts.
 */
export const shortestOrder = (cost: number[][], ends: Ends = {}): number[] =>
  finish(
    findOrder(cost.length, (from, to) => cost[from]?.[to] ?? NO_WAY, ends),
  );
