// biome-ignore-all lint/style/noNonNullAssertion: every index here is in range by construction
import type { Job } from "@/domain/data/job";
import { type Bar, boundsOf } from "./bounds";
import type { Tour } from "./problem";
import { isBetter, NONE, type Tables } from "./Tables";

const MOST_EXACT_VISITS = 12;
/** Each day looks at every set of visits, so more days allow fewer visits. */
const MOST_SETS = 4 * 2 ** MOST_EXACT_VISITS;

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

const wayFrom = (day: number, time: number, previous?: Way): Way => ({
  day,
  visit: NONE,
  time,
  cost: previous?.cost ?? 0,
  busy: 0,
  walked: 0,
  previous,
});

/** From the cheapest way through each set before a day, the same after it. */
function* addDay(
  tables: Tables,
  day: number,
  before: (Way | undefined)[],
  bar: Bar,
): Job<(Way | undefined)[]> {
  const { count, width, costs, stay, nowhere, problem } = tables;
  const { from, until, keeps = [], isClosed, ...rules } = problem.days[day]!;
  const { start = nowhere, end = nowhere } = rules;
  const { mostBusy = Infinity, mostWalked = Infinity } = rules;
  const walkedOf = mostWalked < Infinity ? tables.walked : undefined;
  const busyShare = mostBusy < Infinity ? 1 : 0;
  const visits = [...tables.visits.keys()];
  /** For each visit, the set that must come before it. */
  const needs = visits.map(visit => {
    const rank = keeps.indexOf(visit);
    if (rank >= 0) return bitsOf(keeps.slice(0, rank));
    return isClosed || tables.isKept[visit] ? NONE : 0;
  });
  // From each visit, and last from the start: the ways to each visit and to the end.
  const onward = [...visits, NONE].map(last =>
    [...visits, NONE].map(next => {
      const here = last === NONE ? start : last;
      const there = next === NONE ? end : next;
      return {
        isAllowed: tables.mayFollow(last, next),
        minutes: tables.travel(here, there),
        walked: walkedOf?.(here, there) ?? 0,
        cost: costs[here * width + there]!,
      };
    }),
  );
  const keptSet = bitsOf(keeps);
  const isHopeless = boundsOf(tables, day, bar);
  const after: (Way | undefined)[] = before.map(() => undefined);
  const ways: (Way[][] | undefined)[] = before.map(() => undefined);

  function extend(set: number, way: Way) {
    const isEmpty = way.visit === NONE;
    const legs = onward[isEmpty ? count : way.visit]!;
    tables.steps += 2 * count;
    if (!isEmpty && isHopeless(set, way.visit, way.time, way.cost)) return;
    for (let visit = 0; visit < count; visit++) {
      const need = needs[visit]!;
      const leg = legs[visit]!;
      if (set & (1 << visit) || (set & need) !== need || !leg.isAllowed)
        continue;
      const begin = tables.earliestBegin(day, visit, way.time + leg.minutes);
      const time = begin + stay[visit]!;
      const busy = way.busy + busyShare * (leg.minutes + stay[visit]!);
      const walked = way.walked + leg.walked;
      if (time === Infinity || time > until) continue;
      if (busy > mostBusy || walked > mostWalked) continue;
      const cost = way.cost + leg.cost;
      const next = { day, visit, time, cost, busy, walked, previous: way };
      const grown = set | (1 << visit);
      ways[grown] ??= visits.map(() => []);
      keep(ways[grown]![visit]!, next);
    }
    const home = legs[count]!;
    const mayEnd =
      isEmpty ||
      (home.isAllowed &&
        way.time + home.minutes <= until &&
        way.busy + home.minutes <= mostBusy &&
        way.walked + home.walked <= mostWalked);
    const cost = way.cost + home.cost;
    const rival = after[set];
    if (mayEnd && (set & keptSet) === keptSet && (!rival || cost < rival.cost))
      after[set] = { ...way, cost };
  }

  /** Goes through the sets from this one until a pause is due, and gives the next. */
  function extendFrom(first: number) {
    let set = first;
    for (; set < before.length && !tables.isPauseDue(); set++) {
      if (before[set]) extend(set, wayFrom(day, from, before[set]));
      ways[set]?.forEach(list => {
        for (let at = 0; at < list.length; at++) extend(set, list[at]!);
      });
      ways[set] = undefined;
    }
    return set;
  }

  for (let set = extendFrom(0); set < before.length; set = extendFrom(set))
    yield;
  return after;
}

/** The best tour there is, if it is better than the bar. */
export function* solveExactly(tables: Tables, bar: Bar): Job<Tour | undefined> {
  const { count, worth, problem } = tables;
  for (let visit = 0; visit < count; visit++) tables.measure(visit);
  let cheapest: (Way | undefined)[] = new Array(2 ** count).fill(undefined);
  cheapest[0] = wayFrom(0, 0);
  for (let day = 0; day < problem.days.length; day++)
    cheapest = yield* addDay(tables, day, cheapest, bar);

  let best: Bar & { way?: Way } = bar;
  cheapest.forEach((way, set) => {
    if (!way) return;
    let sum = 0;
    for (let visit = 0; visit < count; visit++)
      if (set & (1 << visit)) sum += worth[visit]!;
    if (isBetter(sum - best.worth, way.cost - best.cost))
      best = { worth: sum, cost: way.cost, way };
  });
  if (!best.way) return undefined;
  const tour: Tour = problem.days.map(() => []);
  for (let way: Way | undefined = best.way; way; way = way.previous)
    if (way.visit !== NONE) tour[way.day]!.unshift(way.visit);
  return tour;
}
