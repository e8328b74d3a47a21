import type { Job } from "@/domain/data/job";
import { seededRandom } from "./seededRandom";

/** Moves to try for each point. It is a count and not a time, so results repeat. */
const TRIES_PER_POINT = 4_000;
/** Up to here a run of any length may move; past it, only short ones. */
const SMALL = 30;
const SHORT_RUN = 3;
const LEAST_GAIN = 1e-3;

function nearestFirst(costs: readonly number[][]): number[] {
  const left = costs.map((_, node) => node).slice(1);
  const loop = [0];
  while (left.length > 0) {
    const row = costs[loop[loop.length - 1] as number] as number[];
    let best = 0;
    for (let at = 1; at < left.length; at++)
      if (
        (row[left[at] as number] as number) <
        (row[left[best] as number] as number)
      )
        best = at;
    loop.push(...left.splice(best, 1));
  }
  return [...loop, 0];
}

/** A short loop from node 0 through the others, by iterated local search. */
export function* shortLoop(costs: readonly number[][]): Job<number[]> {
  const count = costs.length - 1;
  if (count < 2) return count === 0 ? [] : [1];
  const longestRun = count <= SMALL ? count : SHORT_RUN;
  const random = seededRandom(count);
  const cost = (from?: number, to?: number) =>
    (costs[from as number] as number[])[to as number] as number;
  const lengthOf = (loop: number[]) =>
    loop.reduce(
      (sum, node, at) => (at > 0 ? sum + cost(loop[at - 1], node) : 0),
      0,
    );
  let tried = 0;

  /** Reverses or moves a run that starts at `start`, if that gains anything. */
  function improveAt(loop: number[], start: number): boolean {
    const before = loop[start - 1];
    const head = loop[start] as number;
    const entering = cost(before, head);
    let turning = 0;
    for (let end = start; end <= count; end++) {
      const tail = loop[end] as number;
      const after = loop[end + 1];
      if (end > start)
        turning += cost(tail, loop[end - 1]) - cost(loop[end - 1], tail);
      const freed = entering + cost(tail, after);
      tried++;
      if (
        freed - cost(before, tail) - cost(head, after) - turning >
        LEAST_GAIN
      ) {
        loop.splice(start, 0, ...loop.splice(start, end - start + 1).reverse());
        return true;
      }
      if (end - start >= longestRun) continue;
      const saved = freed - cost(before, after) - LEAST_GAIN;
      const fromTail = costs[tail] as number[];
      tried += count;
      for (let gap = 0; gap <= count; gap++) {
        if (gap >= start - 1 && gap <= end) continue;
        const row = costs[loop[gap] as number] as number[];
        const right = loop[gap + 1] as number;
        if (
          (row[head] as number) +
            (fromTail[right] as number) -
            (row[right] as number) >=
          saved
        )
          continue;
        const run = loop.splice(start, end - start + 1);
        loop.splice(gap < start ? gap + 1 : gap + 1 - run.length, 0, ...run);
        return true;
      }
    }
    return false;
  }

  function* settle(loop: number[]): Job<number[]> {
    for (let start = 1, quiet = 0; quiet < count; start = (start % count) + 1) {
      quiet = improveAt(loop, start) ? 0 : quiet + 1;
      if (start % 16 === 0) yield;
    }
    return loop;
  }

  /** Deals four runs out in another order, which no single move undoes. */
  function shaken(loop: number[]): number[] {
    const [a, b, c, d] = [0, 0, 0, 0]
      .map(() => 1 + Math.floor(random() * (count + 1)))
      .sort((x, y) => x - y);
    return loop
      .slice(0, a)
      .concat(
        loop.slice(c, d),
        loop.slice(b, c),
        loop.slice(a, b),
        loop.slice(d),
      );
  }

  let best = yield* settle(nearestFirst(costs));
  let current = best;
  while (tried < Math.min(TRIES_PER_POINT, 10 * count * count) * count) {
    const next = yield* settle(shaken(current));
    const length = lengthOf(next);
    // Taking a slightly longer loop now and then leads out of dead ends.
    if (length < lengthOf(current) * (1 + 0.1 * random())) current = next;
    if (length < lengthOf(best)) best = next;
    yield;
  }
  return best.slice(1, -1);
}
