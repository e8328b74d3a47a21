import type { Change } from "@/domain/data/change";
import { endedTypedLegs, fixedStops } from "@/domain/schedule/fixedStops";
import { countDisplacedMeals, hasMealsInARow } from "@/domain/schedule/meals";
import {
  type PlannedStop,
  planDay,
  secondsWithTransfer,
  type TripPlan,
} from "@/domain/schedule/plan";
import { restOfDay } from "@/domain/schedule/restOfDay";
import {
  newWarnings,
  type Warning,
  warningKey,
} from "@/domain/schedule/warnings";
import { changeInto, idOf, revise, warningsAdded } from "./revision";

export interface Placing {
  change: Change;
  position: number;
  /** What it would bring about. None means that it fits. */
  warnings: Warning[];
}

/** The positions in a day that come after what is done, and part nothing that is fixed. */
function freePositions(plan: TripPlan, stops: readonly PlannedStop[]) {
  const fixings = fixedStops(plan);
  const rules = stops.map(entry => fixings.get(idOf(entry)));
  const first = rules.map(rule => !!rule?.isDone).lastIndexOf(true) + 1;
  return [...rules.keys(), rules.length].filter(
    position =>
      position >= first &&
      !rules[position - 1]?.staysLast &&
      !rules[position]?.staysFirst &&
      !rules[position]?.mustFollow,
  );
}

/**
 * Where an idea costs least in the rest of a day, which goes on from `at`. If
 * it fits nowhere, this is the position that does the least harm.
 */
export function placeIdea(
  plan: TripPlan,
  dayIndex: number,
  idea: PlannedStop,
  at: number | undefined,
  limitHours: number,
): Placing | undefined {
  const day = plan.days[dayIndex];
  if (!day) return undefined;
  const rest = restOfDay(plan, day, at);
  const ahead = new Set(rest.stops.map(idOf));
  const [best] = freePositions(plan, day.stops)
    .flatMap(position => {
      const stops: PlannedStop[] = [...day.stops];
      stops.splice(position, 0, idea);
      const revised = revise(plan, [[dayIndex, stops]]);
      if (endedTypedLegs(plan, revised).length > 0) return [];
      const undone = stops.filter(
        entry => entry === idea || ahead.has(idOf(entry)),
      );
      const after = planDay(plan, rest, undone);
      const all = [
        ...newWarnings(rest, after, limitHours),
        ...warningsAdded(plan, revised, limitHours).map(each => each.warning),
      ];
      const warnings = all.filter(
        (warning, index) =>
          all.findIndex(other => warningKey(other) === warningKey(warning)) ===
          index,
      );
      const seconds = secondsWithTransfer(after);
      const mealHarm =
        countDisplacedMeals(rest.stops, after.stops) +
        Number(hasMealsInARow(stops));
      const { endsAt } = after;
      return { position, revised, warnings, mealHarm, seconds, endsAt };
    })
    .sort(
      (a, b) =>
        a.warnings.length - b.warnings.length ||
        a.mealHarm - b.mealHarm ||
        a.seconds - b.seconds ||
        a.endsAt - b.endsAt ||
        b.position - a.position,
    );
  return (
    best && {
      change: changeInto(plan, best.revised),
      position: best.position,
      warnings: best.warnings,
    }
  );
}
