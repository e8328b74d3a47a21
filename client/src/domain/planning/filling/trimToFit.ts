import type { Job } from "@/domain/data/job";
import { idOf, warningsAdded } from "@/domain/planning/revision";
import { isMeal } from "@/domain/schedule/meals";
import type { PlannedStop, TripPlan } from "@/domain/schedule/plan";
import { layOutLists } from "./layOutLists";

type IsIdea = (entry: PlannedStop) => boolean;

/** Takes out the last idea up to the stop that has a warning, and a meal that this would put beside another. */
function dropIdea(list: PlannedStop[], isIdea: IsIdea, warnedIds: unknown[]) {
  const warned = list.findIndex(entry => warnedIds.includes(idOf(entry)));
  const leading = warned < 0 ? list : list.slice(0, warned + 1);
  const last = leading.map(isIdea).lastIndexOf(true);
  const at = last < 0 ? list.findIndex(isIdea) : last;
  list.splice(at, 1);
  const pair = list.slice(Math.max(0, at - 1), at + 1);
  const meal = pair.length === 2 && pair.every(isMeal) && pair.find(isIdea);
  if (meal) list.splice(list.indexOf(meal), 1);
}

/** The plan with the solver's lists, less the ideas that the evaluator finds a new warning for, as known roads may bring. */
export function* trimToFit(
  plan: TripPlan,
  lists: PlannedStop[][],
  limitHours: number,
): Job<TripPlan> {
  const ideas = new Set(plan.backup.map(idOf));
  const isIdea: IsIdea = entry => ideas.has(idOf(entry));
  for (;;) {
    const filled = layOutLists(plan, lists);
    yield;
    const faults = warningsAdded(plan, filled, limitHours);
    if (faults.length === 0) return filled;
    const warnedIds = faults.map(
      ({ warning }) => "stopId" in warning && warning.stopId,
    );
    for (const dayIndex of new Set(faults.map(fault => fault.dayIndex))) {
      // A day with no ideas is at fault through its transfer, or its way home.
      const list = [...lists.slice(0, dayIndex + 1).reverse(), ...lists].find(
        each => each.some(isIdea),
      );
      if (!list) return plan;
      dropIdea(list, isIdea, warnedIds);
    }
  }
}
