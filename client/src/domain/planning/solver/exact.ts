// biome-ignore-all lint/style/noNonNullAssertion: every index here is in range by construction
import type { Job } from "@/domain/data/job";
import type { Tour } from "./problem";
import { isBetter, NONE, type Tables } from "./Tables";

const MOST_EXACT_VISITS = 12;
/** Each day looks at every set of visits, so more days allow fewer visits. */
const MOST_SETS = 3 * 2 ** MOST_EXACT_VISITS;

/** A way through a set of visits, kept while no other is better in every respect. */
interface Way {
  day: number;
  visit: number;
  time: number;
  cost: number;
  busy: number;
  walked: number;
  previous: Way | undefined;
}

/** With time costs, leaving sooner is not always better, so those are searched. */
export const isExactlySolvable = ({ count, problem, hasTimeCosts }: Tables) =>
  count <= MOST_EXACT_VISITS &&
  problem.days.length * 2 ** count <= MOST_SETS &&
  !(problem.journey || problem.evenness || hasTimeCosts);

const isNoWorse = (a: Way, b: Way) =>
  a.time <= b.time &&
  a.cost <= b.cost &&
  a.busy <= b.busy &&
  a.walked <= b.walked;

function keep(ways: Way[], way: Way) {
  let kept = 0;
  for (let at = 0; at < ways.length; at++) {
    if (isNoWorse(ways[at]!, way)) return;
    if (!isNoWorse(way, ways[at]!)) ways[kept++] = ways[at]!;
  }
  ways[kept] = way;
  ways.length = kept + 1;
}

const bitsOf = (visits: number[] = []) =>
  visits.reduce((set, visit) => set | (1 << visit), 0);

/** From the cheapest way through each set before a day, the same after it. */
function* addDay(
  tables: Tables,
  day: number,
  before: (Way | undefined)[],
): Job<(Way | undefined)[]> {
  const { count, width, costs, stay, nowhere, problem } = tables;
  const { from, until, keeps = [], isClosed, ...rules } = problem.days[day]!;
  const { start = nowhere, end = nowhere } = rules;
  const { mostBusy = Infinity, mostWalked = Infinity } = rules;
  const walkedOf = mostWalked < Infinity ? tables.walked : undefined;
  const busyShare = mostBusy < Infinity ? 1 : 0;
  const needs = tables.visits.map((_, visit) => {
    const rank = keeps.indexOf(visit);
    if (rank >= 0) return bitsOf(keeps.slice(0, rank));
    return isClosed || tables.isKept[visit] ? NONE : 0;
  });
  const keptSet = bitsOf(keeps);
  const after: (Way | undefined)[] = new Array(before.length).fill(undefined);
  const ways: Way[][][] = before.map(() => []);

  function extend(set: number, way: Way) {
    const isEmpty = way.visit === NONE;
    const here = isEmpty ? start : way.visit;
    tables.steps += count;
    for (let visit = 0; visit < count; visit++) {
      const need = needs[visit]!;
      if (set & (1 << visit) || (set & need) !== need) continue;
      if (tables.hasOrderRules && !tables.mayFollow(way.visit, visit)) continue;
      const minutes = tables.travel(here, visit);
      const time =
        tables.earliestBegin(day, visit, way.time + minutes) + stay[visit]!;
      const busy = way.busy + busyShare * (minutes + stay[visit]!);
      const walked = walkedOf ? way.walked + walkedOf(here, visit) : 0;
      if (time === Infinity || time > until) continue;
      if (busy > mostBusy || walked > mostWalked) continue;
      const cost = way.cost + costs[here * width + visit]!;
      const next = { day, visit, time, cost, busy, walked, previous: way };
      const byLast = ways[set | (1 << visit)]!;
      if (byLast[visit]) keep(byLast[visit]!, next);
      else byLast[visit] = [next];
    }
    const minutes = tables.travel(here, end);
    const mayEnd =
      isEmpty ||
      (way.time + minutes <= until &&
        way.busy + minutes <= mostBusy &&
        way.walked + (walkedOf?.(here, end) ?? 0) <= mostWalked &&
        tables.mayFollow(way.visit, NONE));
    const cost = way.cost + costs[here * width + end]!;
    if (
      mayEnd &&
      (set & keptSet) === keptSet &&
      (!after[set] || cost < after[set].cost)
    )
      after[set] = { ...way, cost };
  }

  function extendAll(set: number) {
    const previous = before[set];
    if (previous)
      extend(set, {
        day,
        visit: NONE,
        time: from,
        cost: previous.cost,
        busy: 0,
        walked: 0,
        previous,
      });
    for (const list of ways[set]!.splice(0))
      for (const way of list ?? []) extend(set, way);
  }

  for (let set = 0; set < before.length; set++) {
    extendAll(set);
    if (tables.isPauseDue()) yield;
  }
  return after;
}

/** The best tour there is, or nothing if what the days keep cannot be done. */
export function* solveExactly(tables: Tables): Job<Tour | undefined> {
  const { count, worth, problem } = tables;
  for (let visit = 0; visit < count; visit++) tables.measure(visit);
  let cheapest: (Way | undefined)[] = new Array(2 ** count).fill(undefined);
  cheapest[0] = {
    day: 0,
    visit: NONE,
    time: 0,
    cost: 0,
    busy: 0,
    walked: 0,
    previous: undefined,
  };
  for (let day = 0; day < problem.days.length; day++)
    cheapest = yield* addDay(tables, day, cheapest);

  let best: Way | undefined;
  let mostWorth = -Infinity;
  cheapest.forEach((way, set) => {
    if (!way) return;
    let sum = 0;
    for (let visit = 0; visit < count; visit++)
      if (set & (1 << visit)) sum += worth[visit]!;
    if (!isBetter(sum - mostWorth, way.cost - (best?.cost ?? 0))) return;
    best = way;
    mostWorth = sum;
  });
  if (!best) return undefined;
  const tour: Tour = problem.days.map(() => []);
  for (let way: Way | undefined = best; way; way = way.previous)
    if (way.visit !== NONE) tour[way.day]!.unshift(way.visit);
  return tour;
}
