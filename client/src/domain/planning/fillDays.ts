import { chordMeters } from "@saved-places/common/geo";
import type { Job } from "@/domain/job";
import type { TripPlan } from "@/domain/trips/plan";
import type { StopPatch } from "@/domain/trips/stopChanges";
import {
  type FillModel,
  modelTrip,
  TOWN_METERS,
  type Visit,
} from "./fillModel";
import { Schedule } from "./schedule";
import { seededRandom } from "./seededRandom";
import { pickIdeas, sketchDays } from "./sketchDays";

/** Real walks took 1.1 to 1.8 times their straight-line estimate. */
export const USUAL_PADDING = 1.5;
const LEAST_TYPICAL_METERS = 100;

const ROUNDS = 300;
const MOST_LIFTED = 7;
/** What scheduling an idea is worth, in metres: more than any detour. */
const worth = (idea: Visit) => (idea.place.isFavorite ? 1e10 : 1e8);

export interface Filling {
  /** By stop id. */
  patches: Map<string, StopPatch>;
  placedCount: number;
  filledDays: number[];
}

const ideasIn = (list: readonly Visit[] = []) =>
  list.filter(visit => visit.isIdea);

/** Takes ideas out until no day is over, others before favorites. */
function* trim({ detour }: FillModel, schedule: Schedule): Job<void> {
  for (;;) {
    const day = schedule.days.findIndex((_, index) => schedule.isOver(index));
    if (day < 0) return;
    // A day with no ideas is over through its transfer, or its way home.
    const list = [day, schedule.neighbour(day, -1), ...schedule.days.keys()]
      .map(index => schedule.days[index] ?? [])
      .find(each => ideasIn(each).length > 0);
    const [worst] = (list ?? [])
      .map((idea, at, all) => ({
        idea,
        loss: worth(idea) - detour(all[at - 1], idea, all[at + 1]),
      }))
      .filter(({ idea }) => idea.isIdea)
      .sort((a, b) => a.loss - b.loss);
    if (!worst) return;
    yield schedule.remove(worst.idea);
  }
}

/** Lifts a few neighbours out and puts them back, keeping whatever is better. */
function* refine(
  schedule: Schedule,
  ideas: Visit[],
  picked: Visit[],
): Job<void> {
  const random = seededRandom(ideas.length);
  const placed = new Set(ideasIn(schedule.days.flat()));

  /** Tries what is left: favorites first, then the nearest to the plan so far. */
  function* placeRest(): Job<void> {
    const planned = schedule.days.flat();
    const rest: { idea: Visit; rank: number }[] = [];
    for (const idea of ideas) {
      if (placed.has(idea)) continue;
      let meters = Number.MAX_SAFE_INTEGER;
      for (const visit of planned)
        meters = Math.min(meters, chordMeters(idea.at, visit.at));
      yield void rest.push({ idea, rank: meters - worth(idea) });
    }
    rest.sort((a, b) => a.rank - b.rank);
    // A free day goes to what is close by, before it is spent on a long drive.
    for (const reach of [TOWN_METERS, Infinity])
      for (const { idea } of rest) {
        if (placed.has(idea)) continue;
        if (schedule.insert(idea, idea.place.isFavorite ? Infinity : reach))
          placed.add(idea);
        yield;
      }
  }

  function* rework(seed: Visit): Job<void> {
    const count = 2 + Math.floor(random() * (MOST_LIFTED - 1));
    const near: { idea: Visit; meters: number }[] = [];
    for (const idea of placed) {
      const meters = chordMeters(seed.at, idea.at);
      if (near.length === count && meters >= (near[count - 1]?.meters ?? 0))
        continue;
      near.push({ idea, meters });
      near.sort((a, b) => a.meters - b.meters).splice(count);
    }
    const lifted = near.map(({ idea }) => idea);
    const restore = schedule.checkpoint();
    const before = schedule.cost();
    for (const idea of lifted) schedule.remove(idea);
    const back: Visit[] = [];
    const turns = [...new Set([seed, ...lifted])].map(idea => ({
      idea,
      turn: random() - Number(idea.place.isFavorite),
    }));
    for (const { idea } of turns.sort((a, b) => a.turn - b.turn)) {
      if (schedule.insert(idea)) back.push(idea);
      yield;
    }
    const value = (list: Visit[]) =>
      list.reduce((sum, idea) => sum + worth(idea), 0);
    if (schedule.cost() - before >= value(back) - value(lifted))
      return restore();
    for (const idea of lifted) placed.delete(idea);
    for (const idea of back) placed.add(idea);
  }

  yield* placeRest();
  const seeds = [...new Set([...picked, ...placed])];
  for (let round = 0; round < Math.min(ROUNDS, 10 * seeds.length); round++)
    yield* rework(seeds[Math.floor(random() * seeds.length)] as Visit);
  for (const idea of picked)
    if (idea.place.isFavorite && !placed.has(idea)) yield* rework(idea);
  yield* placeRest();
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
