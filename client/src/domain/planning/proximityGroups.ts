import {
  chordMeters,
  EARTH_RADIUS_METERS,
  type LatLng,
  toVector,
  type Vector,
} from "@saved-places/common/geo";
import { groupInto } from "@/domain/data/grouping";
import type { Job } from "@/domain/data/job";

interface Point<Item> {
  item: Item;
  at: Vector;
  leader?: Point<Item>;
}

function leaderOf<Item>(point: Point<Item>): Point<Item> {
  let found = point;
  while (found.leader) {
    found.leader = found.leader.leader ?? found.leader;
    found = found.leader;
  }
  return found;
}

function join<Item>(a: Point<Item>, b: Point<Item>) {
  const first = leaderOf(a);
  const second = leaderOf(b);
  if (first !== second) second.leader = first;
}

const AXES = [0, 1, 2] as const;

/** Points in a box, which is halved only when a question needs it. */
class Box<Item> {
  readonly low: [number, number, number] = [Infinity, Infinity, Infinity];
  readonly high: [number, number, number] = [-Infinity, -Infinity, -Infinity];
  readonly size: number;
  private parts?: [Box<Item>, Box<Item>];

  constructor(readonly points: Point<Item>[]) {
    const { low, high } = this;
    for (let index = 0; index < points.length; index++) {
      const { at } = points[index] as Point<Item>;
      for (let axis: 0 | 1 | 2 = 0; axis < 3; axis = (axis + 1) as 1 | 2) {
        if (at[axis] < low[axis]) low[axis] = at[axis];
        if (at[axis] > high[axis]) high[axis] = at[axis];
      }
    }
    this.size = chordMeters(low, high);
  }

  halves() {
    if (this.parts) return this.parts;
    const { low, high, points } = this;
    const axis = AXES.reduce((a, b) =>
      high[b] - low[b] > high[a] - low[a] ? b : a,
    );
    const middle = (low[axis] + high[axis]) / 2;
    this.parts = [
      new Box(points.filter(({ at }) => at[axis] <= middle)),
      new Box(points.filter(({ at }) => at[axis] > middle)),
    ];
    return this.parts;
  }

  gapTo({ low, high }: Box<Item>) {
    const gap = (axis: 0 | 1 | 2) =>
      Math.max(0, low[axis] - this.high[axis], this.low[axis] - high[axis]);
    return Math.hypot(gap(0), gap(1), gap(2));
  }
}

/** Boxes this small are compared point by point, and this narrow as one point. */
const FEW = 12;
const SAME_POINT_METERS = 1e-3;

/** The groups linked by steps of at most `stepMeters`, in near-linear time. */
export function* proximityGroups<Item extends LatLng>(
  items: readonly Item[],
  stepMeters: number,
): Job<Item[][]> {
  const reach =
    2 * EARTH_RADIUS_METERS * Math.sin(stepMeters / 2 / EARTH_RADIUS_METERS);
  const points: Point<Item>[] = [];
  for (const item of items)
    if (
      points.push({ item, at: toVector(item), leader: undefined }) % 2048 ===
      0
    )
      yield;
  // Points within reach of each other share a cube of the grid, or touch by one.
  const side = Math.ceil((2 * EARTH_RADIUS_METERS) / reach) + 2;
  const cube = (meters: number) =>
    Math.floor((meters + EARTH_RADIUS_METERS) / reach);
  const cubes = new Map<number, Box<Item>>();
  for (const [key, members] of groupInto(
    points,
    ({ at }) => (cube(at[0]) * side + cube(at[1])) * side + cube(at[2]),
  ))
    if (cubes.set(key, new Box(members)).size % 512 === 0) yield;
  const steps = [-1, 0, 1];
  const offsets = steps
    .flatMap(x => steps.flatMap(y => steps.map(z => (x * side + y) * side + z)))
    .filter(offset => offset > 0);

  // A box is paired with itself to link the points inside it, which comes first.
  const pairs: [Box<Item>, Box<Item>][] = [];
  for (const [key, box] of cubes) {
    for (let index = 0; index < offsets.length; index++) {
      const other = cubes.get(key + (offsets[index] as number));
      if (other) pairs.push([box, other]);
    }
    if (key % 512 === 0) yield;
  }
  for (const box of cubes.values())
    if (box.points.length > 1) pairs.push([box, box]);

  function link(a: Box<Item>, b: Box<Item>) {
    const [first, second] = [a.points[0], b.points[0]];
    if (!first || !second || a.gapTo(b) > reach) return;
    const areTight = a.size <= reach && b.size <= reach;
    if (a === b && areTight) for (const point of a.points) join(first, point);
    else if (areTight && chordMeters(first.at, second.at) <= reach)
      join(first, second);
    else if (a.points.length * b.points.length <= FEW * FEW) {
      for (const one of a.points)
        for (const other of b.points)
          if (chordMeters(one.at, other.at) <= reach) join(one, other);
    } else if (a === b) {
      const [left, right] = a.halves();
      pairs.push([left, right], [left, left], [right, right]);
    } else if (!areTight || leaderOf(first) !== leaderOf(second)) {
      const [large, small] = a.size > b.size ? [a, b] : [b, a];
      if (large.size > SAME_POINT_METERS)
        for (const half of large.halves()) pairs.push([half, small]);
    }
  }

  for (let pair = pairs.pop(), step = 0; pair; pair = pairs.pop()) {
    link(pair[0], pair[1]);
    if (++step % 16 === 0 || pair[0].points.length > 1024) yield;
  }
  return [...groupInto(points, leaderOf).values()].map(group =>
    group.map(({ item }) => item),
  );
}
