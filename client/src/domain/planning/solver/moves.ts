// biome-ignore-all lint/style/noNonNullAssertion: every index here is in range by construction
import type { Route, Routes } from "./Routes";
import { cheapestSpot } from "./spots";
import { NONE } from "./Tables";

/** Puts a visit, with any tied to it, where it costs least in these days. */
export function place(routes: Routes, days: Route[], visit: number) {
  const { route, at } = cheapestSpot(routes, days, visit);
  if (!route) return;
  const { faultCount } = routes;
  const { visits } = route;
  routes.insert(route, at, routes.tables.chainOf(visit));
  // A spot that fits to the last digit may not when the day is summed afresh.
  if (routes.faultCount > faultCount) routes.set(route, visits);
}

/** Worth for each minute that a visit would take in these days; 0 if it does not fit. */
export function appeal(
  routes: Routes,
  days: Route[],
  visit: number,
  detourWeight = 1,
): number {
  const { route, cost } = cheapestSpot(routes, days, visit);
  if (!route) return 0;
  const { worth, stay } = routes.tables;
  const minutes = stay[visit]! + detourWeight * Math.max(0, cost);
  return worth[visit]! / (1 + minutes);
}

/** Takes visits out of a day, with any tied to them, and adds them to `lifted`. */
export function lift(
  routes: Routes,
  route: Route,
  visits: number[],
  lifted: number[],
) {
  const { tables } = routes;
  const taken: number[] = [];
  for (const visit of visits)
    if (!tables.isKept[visit])
      for (const tied of tables.chainOf(visit)) {
        taken.push(tied);
        lifted.push(tied);
      }
  routes.set(
    route,
    route.visits.filter(visit => !taken.includes(visit)),
  );
}

/** Lifts visits from where a day goes wrong until it works, or none is left to lift. */
export function mend(routes: Routes, route: Route, lifted: number[]) {
  const { isKept } = routes.tables;
  while (route.fault !== NONE) {
    const { visits, fault } = route;
    const free = visits.filter(visit => !isKept[visit]);
    const before = visits.slice(0, fault + 1).filter(visit => !isKept[visit]);
    const cause = before.pop() ?? free[0];
    if (cause === undefined) return;
    lift(routes, route, [cause], lifted);
  }
}
