import type { Job } from "@/domain/data/job";
import { isExactlySolvable, solveExactly } from "./solver/exact";
import type { Problem, Tour } from "./solver/problem";
import { search } from "./solver/search";
import { Tables } from "./solver/Tables";

export type { Day, Problem, Span, Tour, Visit } from "./solver/problem";

/**
 * Each day's visits in order: the most worth and, for that, the least travel.
 * Small problems are solved exactly, and larger ones by a search of fixed
 * length, so the answer is the same on every run and platform.
 */
export function* solve(problem: Problem): Job<Tour> {
  if (problem.days.length === 0) return [];
  const tables = new Tables(problem);
  const exact = isExactlySolvable(tables) && (yield* solveExactly(tables));
  return exact || (yield* search(tables));
}
