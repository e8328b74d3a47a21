// biome-ignore-all lint/style/noNonNullAssertion: every index here is in range by construction
import { NONE, ROUNDING, type Tables } from "./Tables";

/** What a tour has to beat. */
export interface Bar {
  worth: number;
  cost: number;
}

/** The cheapest links that join these points, which no path through them can undercut. */
function spanningCost({ costs, width }: Tables, points: number[]): number {
  const links = points.map(() => Infinity);
  let sum = 0;
  for (let left = points.length - 1; left > 0; left--) {
    const newest = points[left]!;
    let nearest = 0;
    for (let at = 0; at < left; at++) {
      const point = points[at]!;
      links[at] = Math.min(
        links[at]!,
        costs[newest * width + point]!,
        costs[point * width + newest]!,
      );
      if (links[at]! < links[nearest]!) nearest = at;
    }
    sum += links[nearest]!;
    const joined = points[nearest]!;
    points[nearest] = points[left - 1]!;
    links[nearest] = links[left - 1]!;
    points[left - 1] = joined;
  }
  return sum;
}

/**
 * A test for whether a way through a set of visits can no longer beat the bar,
 * given its last visit, when that is left, and its cost so far.
 */
export function boundsOf(tables: Tables, day: number, bar: Bar) {
  const { problem, count, worth, stay, costs, width } = tables;
  const { until, end = tables.nowhere } = problem.days[day]!;
  if (day < problem.days.length - 1) return () => false;
  const lastBegins = tables.visits.map((_, visit) =>
    tables.latestBegin(day, visit, until - stay[visit]!),
  );
  const allWorth = worth.reduce((sum, each) => sum + each, 0);
  const needsAll = worth.every(each => allWorth - each < bar.worth - ROUNDING);
  let knownSet = NONE;
  let left: number[] = [];
  let restCost: number | undefined;

  return (set: number, last: number, time: number, cost: number): boolean => {
    if (set !== knownSet) {
      knownSet = set;
      left = [];
      for (let visit = 0; visit < count; visit++)
        if (!(set & (1 << visit))) left.push(visit);
      restCost = undefined;
    }
    let mostWorth = allWorth;
    let onward = Infinity;
    for (let at = 0; at < left.length; at++) {
      const visit = left[at]!;
      if (time > lastBegins[visit]!) mostWorth -= worth[visit]!;
      onward = Math.min(onward, costs[last * width + visit]!);
    }
    if (mostWorth < bar.worth - ROUNDING) return true;
    if (mostWorth > bar.worth + ROUNDING) return false;
    if (!needsAll || left.length === 0) return cost >= bar.cost;
    restCost ??=
      spanningCost(tables, left.slice()) +
      Math.min(...left.map(visit => costs[visit * width + end]!));
    return cost + onward + restCost >= bar.cost;
  };
}
