// biome-ignore-all lint/style/noNonNullAssertion: every index here is in range by construction
import type { Job } from "@/domain/data/job";
import { seededRandom } from "./seededRandom";
import { ROUNDING, type Tables } from "./Tables";

const LONGEST_MOVED_RUN = 3;
const LONGEST_KICKED_RUN = 30;
/** Kicks for each point, and in all; each costs more the longer the path is. */
const KICKS_PER_POINT = 3;
const KICKED_POINTS = 40_000;

/** A path between fixed ends, shortened by 2-opt and Or-opt moves around the points that are queued. */
class Path {
  readonly queue: number[];
  private readonly positions: Int32Array;
  length = 0;

  constructor(
    private readonly tables: Tables,
    public points: number[],
  ) {
    this.positions = new Int32Array(tables.width);
    this.queue = points.slice(1, -1);
    this.set(points);
  }

  set(points: number[]) {
    const { positions, tables } = this;
    let length = 0;
    for (let at = 1; at < points.length; at++) {
      positions[points[at]!] = at;
      length += tables.costs[points[at - 1]! * tables.width + points[at]!]!;
    }
    this.points = points;
    this.length = length;
    tables.steps += points.length;
  }

  private link(a: number, b: number) {
    const { tables, points } = this;
    return tables.costs[points[a]! * tables.width + points[b]!]!;
  }

  /** Queues the points on both sides of the links that end at these positions. */
  queueAround(cuts: number[]) {
    const { points, queue } = this;
    for (const at of cuts.flatMap(cut => [cut - 1, cut]))
      if (at > 0 && at < points.length - 1 && !queue.includes(points[at]!))
        queue.push(points[at]!);
  }

  /** Moves the run from `first` to `last` to just before `gap`, which may be `first` itself. */
  private tryMove(first: number, last: number, gap: number, isTurned: boolean) {
    const { points, length } = this;
    const end = points.length - 1;
    const isInPlace = gap === first;
    if (first < 1 || last >= end || gap < 1 || gap > end) return false;
    if (gap > first && gap <= last + 1) return false;
    const after = isInPlace ? last + 1 : gap;
    const added =
      this.link(gap - 1, isTurned ? last : first) +
      this.link(isTurned ? first : last, after) -
      this.link(first - 1, first) -
      this.link(last, last + 1) +
      (isInPlace
        ? 0
        : this.link(first - 1, last + 1) - this.link(gap - 1, gap));
    if (added > -ROUNDING) return false;
    const moved = points.slice();
    const run = moved.splice(first, last - first + 1);
    const at = gap > last ? gap - run.length : gap;
    moved.splice(at, 0, ...(isTurned ? run.reverse() : run));
    this.queueAround([first, last + 1, gap]);
    this.set(moved);
    // Where travel differs by direction, a turned run may have grown.
    if (this.length < length - ROUNDING) return true;
    this.set(points);
    this.queue.length = 0;
    return true;
  }

  /** Looks for a move that gives the next queued point a nearer neighbour. */
  improveNext() {
    const { points, tables } = this;
    const point = this.queue.pop()!;
    const at = this.positions[point]!;
    const { costs } = tables;
    const row = point * tables.width;
    const reach = Math.max(this.link(at - 1, at), this.link(at, at + 1));
    tables.steps += points.length;
    for (let near = 0; near < points.length; near++) {
      if (costs[row + points[near]!]! >= reach || near === at) continue;
      tables.steps += 20;
      const low = Math.min(at, near);
      const high = Math.max(at, near);
      if (this.tryMove(low + 1, high, low + 1, true)) return;
      if (this.tryMove(low, high - 1, low, true)) return;
      for (let more = 0; more < LONGEST_MOVED_RUN; more++)
        if (
          this.tryMove(at, at + more, near + 1, false) ||
          this.tryMove(at, at + more, near, true) ||
          this.tryMove(at - more, at, near, false) ||
          this.tryMove(at - more, at, near + 1, true)
        )
          return;
    }
  }
}

function takeNearest({ costs, width }: Tables, from: number, left: number[]) {
  let best = 0;
  for (let at = 1; at < left.length; at++)
    if (costs[from * width + left[at]!]! < costs[from * width + left[best]!]!)
      best = at;
  return left.splice(best, 1)[0]!;
}

/** These measured points in a short order between two ends, by iterated local search. */
export function* shortPath(
  tables: Tables,
  from: number,
  visits: number[],
  to: number,
): Job<number[]> {
  const count = visits.length;
  const points = [from];
  for (const left = [...visits]; left.length > 0; ) {
    tables.steps += left.length;
    points.push(takeNearest(tables, points[points.length - 1]!, left));
    if (tables.isPauseDue()) yield;
  }
  const path = new Path(tables, [...points, to]);
  const random = seededRandom(count);
  const below = (limit: number) => Math.floor(random() * limit);
  const kicks = Math.min(KICKS_PER_POINT * count, KICKED_POINTS / count);
  let best = { points: path.points, length: Infinity };
  for (let kick = 0; ; kick++) {
    while (path.queue.length > 0) {
      path.improveNext();
      if (tables.isPauseDue()) yield;
    }
    if (path.length < best.length)
      best = { points: path.points, length: path.length };
    if (kick >= kicks || count < 3) return best.points.slice(1, -1);
    // Two runs that follow each other change places, which no single move undoes.
    const longest = random() < 1 / 2 ? count : LONGEST_KICKED_RUN;
    const a = 1 + below(count - 1);
    const b = a + 1 + below(Math.min(longest, count - a));
    const c = b + 1 + below(Math.min(longest, count + 1 - b));
    const old = best.points;
    path.set(
      old.slice(0, a).concat(old.slice(b, c), old.slice(a, b), old.slice(c)),
    );
    path.queueAround([a, a + c - b, c]);
  }
}
