import type { Job } from "@/domain/data/job";
import { isExactlySolvable, solveExactly } from "./solver/exact";
import type { Problem, Tour } from "./solver/problem";
import { search } from "./solver/search";
import { Tables } from "./solver/Tables";

export type { Day, Problem, Span, Tour, Visit } from "./solver/problem";
export { ANY_TIME } from "./solver/problem";

/** A short search gives the exact one a tour to beat, which spares it most of its work. */
const EFFORT_BEFORE_EXACT = 0.03;

/**
 * Each day's visits in order: the most worth and, for that, the least travel.
 * Small problems are solved exactly, and larger ones by a search of fixed
 * length, so the answer is the same on every run and platform.
 */
export function* solve(problem: Problem): Job<Tour> {
  if (problem.days.length === 0) return [];
  const tables = new Tables(problem);
  const isSmall = isExactlySolvable(tables);
  const effort = isSmall ? EFFORT_BEFORE_EXACT : (problem.effort ?? 1);
  const found = yield* search(tables, effort);
  if (!isSmall) return found.tour();

  const worth = found.faultCount > 0 ? -Infinity : found.worth;
  const floor = problem.needsRequired ? tables.requiredWorth : -Infinity;
  const bar =
    worth >= floor
      ? { worth, cost: found.cost }
      : { worth: floor, cost: Infinity };
  return (yield* solveExactly(tables, bar)) ?? found.tour();
}
