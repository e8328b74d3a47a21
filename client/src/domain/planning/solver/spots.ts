// biome-ignore-all lint/style/noNonNullAssertion: every index here is in range by construction
import { type Route, type Routes, WELCOME } from "./Routes";
import { NONE } from "./Tables";

/** Where a visit can go, and what that adds to the cost. */
export interface Spot {
  route: Route | undefined;
  at: number;
  cost: number;
}

/** Whether the next day can start from `visit` in place of `from`. */
function mayMoveStart(
  { tables, latest }: Routes,
  route: Route,
  from: number,
  visit: number,
) {
  const { travel, walked } = tables;
  const first = route.visits[0]!;
  const minutes = travel(visit, first);
  return (
    route.from + minutes <= latest[first]! &&
    route.busy + minutes - travel(from, first) <= route.mostBusy &&
    (!walked ||
      route.walked + walked(visit, first) - walked(from, first) <=
        route.mostWalked)
  );
}

/** What the wait for a visit and its time of day would cost at this position. */
function timeCost(
  { tables }: Routes,
  route: Route,
  visit: number,
  arrival: number,
  begin: number,
) {
  const rivals = tables.visits[visit]!.prefers ? route.timedCount : 0;
  return (
    tables.waitingCost * (begin - arrival) +
    tables.offTimeCost(visit, begin) +
    WELCOME * rivals * rivals
  );
}

/** Makes this spot the best one, if the visit keeps every rule there and costs less. */
function trySpot(
  routes: Routes,
  route: Route,
  at: number,
  visit: number,
  detour: number,
  best: Spot,
) {
  const { tables } = routes;
  const { travel, walked } = tables;
  const { visits, onward } = route;
  const isEnd = at === visits.length;
  const before = at > 0 ? visits[at - 1]! : route.start;
  const after = isEnd ? route.end : visits[at]!;
  const stay = tables.stay[visit]!;
  const minutesIn = travel(before, visit);
  const minutesOut = travel(visit, after);
  const arrival = (at > 0 ? routes.leaves[before]! : route.from) + minutesIn;
  const begin = tables.earliestBegin(route.day, visit, arrival);
  const arriveBy = isEnd ? route.until : routes.latest[after]!;
  tables.steps += 4;
  if (begin === Infinity || begin + stay + minutesOut > arriveBy) return;

  const isEmpty = visits.length === 0;
  const others = isEmpty ? 0 : route.busy - travel(before, after);
  const busy = others + minutesIn + stay + minutesOut;
  const cost =
    detour +
    routes.evenness * (busy * busy - route.busy * route.busy) +
    (tables.hasTimeCosts ? timeCost(routes, route, visit, arrival, begin) : 0);
  if (busy > route.mostBusy || cost >= best.cost) return;
  if (
    tables.hasOrderRules &&
    !(
      tables.mayFollow(at > 0 ? before : NONE, visit) &&
      tables.mayFollow(visit, isEnd ? NONE : after)
    )
  )
    return;
  if (walked) {
    const rest = isEmpty ? 0 : route.walked - walked(before, after);
    if (rest + walked(before, visit) + walked(visit, after) > route.mostWalked)
      return;
  }
  if (isEnd && onward && !mayMoveStart(routes, onward, before, visit)) return;
  best.route = route;
  best.at = at;
  best.cost = cost;
}

/** The solver's inner loop. It rules out most of a day's spots by their detour alone. */
function tryDay(routes: Routes, route: Route, visit: number, best: Spot) {
  const { tables, transferShare } = routes;
  const { costs, width } = tables;
  const { visits, onward } = route;
  const length = visits.length;
  const stay = tables.stay[visit]!;
  const evening = routes.evenness * stay * (2 * route.busy + stay);
  const mostDetour = tables.isCostTravel ? route.room - stay : Infinity;
  const last = onward ? onward.visits[0]! : route.end;
  const fromVisit = visit * width;
  let fromBefore = route.start * width;
  tables.steps += length + 1;
  for (let at = 0; at <= length; at++) {
    const after = at < length ? visits[at]! : last;
    const wayIn = costs[fromBefore + visit]!;
    const wayOut = costs[fromVisit + after]!;
    const direct = costs[fromBefore + after]!;
    fromBefore = after * width;
    let detour = wayIn + wayOut - direct;
    if (at === length && onward)
      detour -= (1 - transferShare) * (wayOut - direct + (at > 0 ? 0 : wayIn));
    else if (detour > mostDetour) continue;
    else if (at === 0) detour -= (1 - transferShare) * (wayIn - direct);
    if (detour + evening < best.cost)
      trySpot(routes, route, at, visit, detour, best);
  }
}

/** Visits that are tied together are rare, so each spot for them is simply tried. */
function tryChain(routes: Routes, route: Route, chain: number[], best: Spot) {
  const { cost, faultCount } = routes;
  const { visits } = route;
  for (let at = 0; at <= visits.length; at++) {
    routes.insert(route, at, chain);
    if (routes.faultCount <= faultCount && routes.cost - cost < best.cost)
      Object.assign(best, { route, at, cost: routes.cost - cost });
    routes.set(route, visits);
  }
}

/** The cheapest spot in these days for a visit and any that must follow it. */
export function cheapestSpot(
  routes: Routes,
  days: Route[],
  visit: number,
): Spot {
  const { tables } = routes;
  const best: Spot = { route: undefined, at: 0, cost: Infinity };
  tables.steps += days.length + 1;
  for (let index = 0; index < days.length; index++) {
    const route = days[index]!;
    if (route.isClosed || route.fault !== NONE) continue;
    if (tables.stay[visit]! > route.room) continue;
    if (tables.follower[visit] === NONE) tryDay(routes, route, visit, best);
    else tryChain(routes, route, tables.chainOf(visit), best);
  }
  return best;
}
