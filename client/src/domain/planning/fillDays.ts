import type { Job } from "@/domain/data/job";
import type { TripPlan } from "@/domain/schedule/plan";
import type { StopPatch } from "@/domain/trips/stopChanges";
import { type FillModel, modelTrip, type Visit } from "./fillModel";
import { ideasIn, refine, trim } from "./refineDays";
import { Schedule } from "./schedule";
import { pickIdeas, sketchDays } from "./sketchDays";

/** Real walks took 1.1 to 1.8 times their straight-line estimate. */
export const USUAL_PADDING = 1.5;
const LEAST_TYPICAL_METERS = 100;

export interface Filling {
  /** By stop id. */
  patches: Map<string, StopPatch>;
  placedCount: number;
  filledDays: number[];
}

function describe({ hop, fixed, start }: FillModel, days: Visit[][]): Filling {
  const patches = new Map<string, StopPatch>();
  const filledDays = [...days.keys()].filter(
    day => days[day]?.length !== fixed[day]?.length,
  );
  let from = start;
  for (const [dayIndex, list] of days.entries())
    for (const [position, visit] of list.entries()) {
      const choice = from && hop(from, visit).choice;
      // A long transfer is driven anyway.
      const isNeeded = choice && (position > 0 || "minutes" in choice);
      if (visit.stop && filledDays.includes(dayIndex))
        patches.set(visit.stop.id, {
          dayIndex,
          position,
          ...(isNeeded && { arrivalLeg: choice }),
        });
      from = visit;
    }
  return { patches, filledDays, placedCount: ideasIn(days.flat()).length };
}

/**
 * Spreads the backup list over the days: one short path is cut into days and
 * then reworked. Scheduled stops keep their days and their order.
 */
export function* fillDays(
  plan: TripPlan,
  limitHours: number,
  padding = USUAL_PADDING,
): Job<Filling> {
  const model = modelTrip(plan, limitHours, padding);
  const picks = yield* pickIdeas(model);
  const typicalMeters = picks.map(pick => pick.meters).sort((a, b) => a - b)[
    Math.floor(picks.length / 2)
  ];
  // Evening out the days is worth half a typical leg for each hour squared.
  const schedule = new Schedule(
    model,
    Math.max(LEAST_TYPICAL_METERS, typicalMeters ?? 0) / 2,
  );
  for (const [day, list] of (yield* sketchDays(
    model,
    schedule,
    picks,
  )).entries())
    yield void schedule.set(day, list);
  yield* trim(model, schedule);
  yield* refine(
    schedule,
    model.ideas,
    picks.map(pick => pick.idea),
  );
  return describe(model, schedule.days);
}
