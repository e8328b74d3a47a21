// biome-ignore-all lint/style/noNonNullAssertion: every index here is in range by construction
import type { Job } from "@/domain/data/job";
import type { Tour } from "./problem";
import type { Route, Routes } from "./Routes";
import { shortPath } from "./shortPath";
import { NONE } from "./Tables";

const SEED_SAMPLES = 24;
/** A path is about this much longer than the shortest links between its points. */
const PATH_FACTOR = 1.15;
/** A visit goes between other days only if that costs at most this much more. */
const MOST_EXTRA_DETOUR = 60;
const OVERTIME_WEIGHT = 30;
const LONGEST_DAY = 20;
const MINUTES_IN_A_YEAR = 525_600;

interface Pick {
  visit: number;
  minutes: number;
}

const capacityOf = ({ from, until, mostBusy }: Route) =>
  Math.min(until - from, mostBusy, MINUTES_IN_A_YEAR);

const roomOf = (route: Route) =>
  route.isClosed ? 0 : Math.max(0, capacityOf(route) - route.busy);

/** One of the visits with the most worth around it. */
function* richest({ tables }: Routes, visits: number[]): Job<number> {
  const { costs, width, worth, stay } = tables;
  const step = Math.ceil(visits.length / SEED_SAMPLES);
  let best = { visit: NONE, wealth: -1 };
  for (const visit of visits.filter((_, index) => index % step === 0)) {
    yield tables.measure(visit);
    const wealth = visits.reduce(
      (sum, other) =>
        sum +
        worth[other]! / (1 + stay[other]! + costs[visit * width + other]!),
      0,
    );
    if (wealth > best.wealth) best = { visit, wealth };
  }
  return best.visit;
}

/** The worthiest visits, each the nearest to those so far, while time lasts. */
function* pickVisits(routes: Routes): Job<Pick[]> {
  const { tables, days } = routes;
  const { costs, width, worth, stay } = tables;
  const left = tables.free.filter(visit => tables.follower[visit] === NONE);
  if (left.length === 0) return [];
  const gaps = new Float64Array(width).fill(Infinity);
  const nearest = new Int32Array(width);
  let next = 0;
  function reachFrom(point: number) {
    tables.measure(point);
    let most = -Infinity;
    let least = Infinity;
    for (let at = 0; at < left.length; at++) {
      const visit = left[at]!;
      let gap = costs[point * width + visit]!;
      if (gap < gaps[visit]!) {
        gaps[visit] = gap;
        nearest[visit] = point;
      } else gap = gaps[visit]!;
      const own = worth[visit]!;
      if (own < most || (own === most && gap >= least)) continue;
      next = at;
      most = own;
      least = gap;
    }
  }
  const kept = routes.tour().flat();
  for (const visit of kept.length > 0 ? kept : [yield* richest(routes, left)])
    yield reachFrom(visit);

  const picks: Pick[] = [];
  const rooms = days.map(roomOf);
  const mostRoom = Math.max(...rooms);
  let room = rooms.reduce((sum, each) => sum + each, 0);
  while (left.length > 0 && room > 0) {
    const visit = left.splice(next, 1)[0]!;
    const way = tables.travel(nearest[visit]!, visit);
    const isInReach = stay[visit]! + way <= mostRoom;
    if (isInReach) {
      const minutes = stay[visit]! + PATH_FACTOR * way;
      picks.push({ visit, minutes });
      room -= minutes;
    }
    yield reachFrom(isInReach ? visit : nearest[visit]!);
  }
  return picks;
}

/** One path through what the days keep, with the picks between those days. */
function* threadPath(routes: Routes, picks: Pick[]): Job<number[]> {
  const { tables, days } = routes;
  const { costs, width, visits } = tables;
  const cost = (from: number, to: number) => costs[from * width + to]!;
  const gapFrom = (from: number, room: number) => ({
    from,
    to: days[days.length - 1]!.end,
    room,
    picked: [] as number[],
    kept: [] as number[],
  });
  const gaps = [gapFrom(days[0]!.start, 0)];
  for (const route of days) {
    const gap = gaps[gaps.length - 1]!;
    const [first, last] = [route.visits[0], route.visits.at(-1)];
    if (first === undefined || last === undefined) {
      gap.room += roomOf(route);
      continue;
    }
    const before = visits[first]!.isFirst ? 0 : 1;
    const after = visits[last]!.isLast ? 0 : 1;
    const share = roomOf(route) / (before + after || 1);
    Object.assign(gap, { to: first, kept: route.visits });
    gap.room += before * share;
    gaps.push(gapFrom(last, after * share));
  }
  for (const { visit, minutes } of picks) {
    const ranked = gaps
      .map((gap, index) => ({
        gap,
        index,
        detour:
          cost(gap.from, visit) + cost(visit, gap.to) - cost(gap.from, gap.to),
      }))
      .sort((a, b) => a.detour - b.detour || a.index - b.index);
    // What overflows one town's days must not take over another town's.
    const reach = ranked[0]!.detour + MOST_EXTRA_DETOUR;
    const { gap } =
      ranked.find(
        ({ gap, detour }) => gap.room >= minutes && detour <= reach,
      ) ?? {};
    if (gap) gap.room -= minutes;
    gap?.picked.push(visit);
    yield;
  }
  const path: number[] = [];
  for (const { from, to, picked, kept } of gaps)
    path.push(...(yield* shortPath(tables, from, picked, to)), ...kept);
  return path;
}

/** Cuts the path into days of like length, best at long legs. */
function* cutIntoDays(routes: Routes, path: number[]): Job<Tour> {
  const { tables, days } = routes;
  const { travel, stay, costs, width } = tables;
  const evenness = routes.evenness || 1;
  const elapsed = [0];
  const befores = [days[0]!.start, ...path];
  for (const [at, visit] of path.entries())
    elapsed.push(elapsed[at]! + travel(befores[at]!, visit) + stay[visit]!);
  elapsed[path.length]! += travel(befores.at(-1)!, days.at(-1)!.end);

  function dayCost(capacity: number, from: number, to: number) {
    if (from === to) return 0;
    const busy = elapsed[to]! - elapsed[from]!;
    const overtime = busy > capacity ? busy * busy - capacity * capacity : 0;
    return (
      evenness * (busy * busy + OVERTIME_WEIGHT * overtime) -
      (1 - routes.transferShare) * costs[befores[from]! * width + path[from]!]!
    );
  }

  // For each cut that a day may end at: the best cuts up to it, and their cost.
  type Cut = { at: number; cost: number; previous?: Cut };
  const reach = Math.max(LONGEST_DAY, (2 * path.length) / days.length);
  let cuts: Cut[] = [{ at: 0, cost: 0 }];
  for (const route of days) {
    const last = route.visits.at(-1);
    const firstCut = cuts[0]!.at;
    const earliest = last === undefined ? firstCut : path.indexOf(last) + 1;
    const onward = route.onward?.visits[0];
    const latest =
      last !== undefined && (route.isClosed || tables.visits[last]!.isLast)
        ? earliest
        : onward === undefined
          ? path.length
          : path.indexOf(onward);
    const capacity = route.isClosed ? 0 : capacityOf(route);
    const next: Cut[] = [];
    const cutAt = (at: number) => {
      let best: Cut = { at, cost: Infinity };
      const nearest = Math.min(at - firstCut, cuts.length - 1);
      for (let i = nearest; i >= 0 && i >= nearest - reach; i--) {
        const previous = cuts[i]!;
        const cost = previous.cost + dayCost(capacity, previous.at, at);
        if (cost < best.cost) best = { at, cost, previous };
      }
      return best;
    };
    for (let at = earliest; at <= latest; at++)
      if (next.push(cutAt(at)) % 64 === 0) yield;
    cuts = next;
  }
  const tour: Tour = [];
  for (let cut = cuts.at(-1); cut?.previous; cut = cut.previous)
    tour.unshift(path.slice(cut.previous.at, cut.at));
  return days.map(route =>
    route.isClosed ? route.visits : (tour[route.day] ?? route.visits),
  );
}

/**
 * A first tour for days that run on from one another: one short path, cut into
 * days. Reworking a few days at a time would never find its overall shape. It
 * ignores opening times, and some of its days may be too long.
 */
export function* sketch(routes: Routes): Job<Tour> {
  const path = yield* threadPath(routes, yield* pickVisits(routes));
  return yield* cutIntoDays(routes, path);
}
