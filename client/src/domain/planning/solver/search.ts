// biome-ignore-all lint/style/noNonNullAssertion: every index here is in range by construction
import type { Job } from "@/domain/data/job";
import { appeal, mend, place } from "./moves";
import type { Tour } from "./problem";
import { Rework } from "./Rework";
import { Routes } from "./Routes";
import { sketch } from "./sketch";
import { isBetter, NONE, ROUNDING, type Tables } from "./Tables";

/** The search grows with the visits, levels off, and grows again for long lists. */
const stepsFor = (count: number) =>
  Math.max(Math.min(20_000 * count, 1_600_000), 4_000 * count);
/** How much worse a tour may be and still be taken, at first, in typical visits and legs. */
const WORTH_HEAT = 0.8;
const COST_HEAT = 0.5;
/** Worth is still given up now and then at the end; the best tour is kept aside. */
const LAST_WORTH_HEAT = 0.1;
/** Saved time is room for more worth, at this share of the tour's own rate. */
const TIME_SHARE = 0.1;

const median = (values: number[]) =>
  values.sort((a, b) => a - b)[values.length >> 1] ?? 0;

/** Tries every visit that is left out, the most appealing first. */
function* placeRest(routes: Routes): Job<void> {
  const { tables, days, dayOf } = routes;
  const left: { visit: number; appeal: number }[] = [];
  for (const visit of tables.free) {
    if (dayOf[visit] !== NONE) continue;
    left.push({ visit, appeal: appeal(routes, days, visit) });
    if (tables.isPauseDue()) yield;
  }
  left.sort((a, b) => b.appeal - a.appeal || a.visit - b.visit);
  for (const { visit } of left) {
    place(routes, days, visit);
    if (tables.isPauseDue()) yield;
  }
}

/** Takes as much of a sketch as works. */
function* adopt(routes: Routes, tour: Tour): Job<void> {
  const { days, faultCount } = routes;
  const kept = routes.tour();
  for (const route of days) yield routes.set(route, tour[route.day]!);
  // Mending a day moves the start of the next, and may move the end to the one before.
  for (let pass = 0; pass < days.length && routes.faultCount > 0; pass++)
    for (const route of days) {
      if (route.fault === NONE) continue;
      mend(routes, route, []);
      const earlier = days.find(each => each.onward === route);
      if (route.fault !== NONE && earlier)
        routes.set(earlier, kept[earlier.day]!);
      yield;
    }
  if (routes.faultCount > faultCount) routes.load(kept);
}

/** Ruin and recreate, with a threshold for worse tours that falls as it goes. */
function* improve(routes: Routes, effort: number): Job<void> {
  const { tables } = routes;
  const { costs, width, visits } = tables;
  const rework = new Rework(routes);
  const snapshot = () => ({
    tour: routes.tour(),
    worth: routes.worth,
    cost: routes.cost,
    faultCount: routes.faultCount,
  });
  let current = snapshot();
  let best = current;

  const path = current.tour.flat();
  const worths = path.map(visit => visits[visit]!.worth).filter(Boolean);
  const typicalWorth = median(worths);
  const typicalCost = median(
    path.slice(1).map((visit, at) => costs[path[at]! * width + visit]!),
  );
  const busy = routes.days.reduce((sum, route) => sum + route.busy, 1);
  const worthPerCost = (TIME_SHARE * typicalWorth * worths.length) / busy;
  const allWorth = tables.worth.reduce((sum, worth) => sum + worth, 0);

  function isTaken(heat: number) {
    const gain = routes.worth - current.worth;
    const added = routes.cost - current.cost;
    const luck = rework.random();
    if (Math.abs(gain) <= ROUNDING)
      return added < luck * heat * COST_HEAT * typicalCost;
    if (gain > 0) return true;
    if (best.worth >= allWorth - ROUNDING) return false;
    const worthHeat = LAST_WORTH_HEAT + (1 - LAST_WORTH_HEAT) * heat;
    return (
      worthPerCost * added - gain < luck * worthHeat * WORTH_HEAT * typicalWorth
    );
  }

  const budget = stepsFor(tables.free.length) * effort;
  const end = tables.steps + budget;
  function runRounds() {
    while (tables.steps < end && !tables.isPauseDue()) {
      rework.run();
      const works = routes.faultCount <= current.faultCount;
      if (works && isBetter(routes.worth - best.worth, routes.cost - best.cost))
        best = current = snapshot();
      else if (works && isTaken((end - tables.steps) / budget))
        current = snapshot();
      else routes.load(current.tour);
    }
  }
  while (tables.steps < end) yield runRounds();
  routes.load(best.tour);
}

/** A good tour, though not always the best. */
export function* search(tables: Tables, effort: number): Job<Routes> {
  const { problem, visits } = tables;
  const routes = new Routes(tables);
  for (const route of routes.days)
    yield routes.set(route, problem.days[route.day]!.keeps ?? []);
  if (tables.free.length === 0) return routes;
  const isOnePath =
    problem.journey ||
    (problem.days.length === 1 && visits.every(visit => visit.isRequired));
  if (isOnePath && !problem.keepsOrder)
    yield* adopt(routes, yield* sketch(routes));
  yield* placeRest(routes);
  yield* improve(routes, effort);
  yield* placeRest(routes);
  return routes;
}
