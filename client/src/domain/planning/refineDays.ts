import { chordMeters } from "@saved-places/common/geo";
import type { Job } from "@/domain/data/job";
import { type FillModel, TOWN_METERS, type Visit } from "./fillModel";
import type { Schedule } from "./schedule";
import { seededRandom } from "./seededRandom";

const ROUNDS = 300;
const MOST_LIFTED = 7;
const OUTING_TRIES = 4;
/** What scheduling an idea is worth, in metres: more than any detour. */
const worth = (idea: Visit) => (idea.place.isFavorite ? 1e10 : 1e8);

export const ideasIn = (list: readonly Visit[] = []) =>
  list.filter(visit => visit.isIdea);

const isNear = (a: Visit, b: Visit) =>
  chordMeters(a.at, b.at) < TOWN_METERS / 2;

/** Takes ideas out until no day is over, others before favorites. */
export function* trim({ detour }: FillModel, schedule: Schedule): Job<void> {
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
export function* refine(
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

  function neighboursOf(seed: Visit): Visit[] {
    const count = 2 + Math.floor(random() * (MOST_LIFTED - 1));
    const near: { idea: Visit; meters: number }[] = [];
    for (const idea of placed) {
      const meters = chordMeters(seed.at, idea.at);
      if (near.length === count && meters >= (near[count - 1]?.meters ?? 0))
        continue;
      near.push({ idea, meters });
      near.sort((a, b) => a.meters - b.meters).splice(count);
    }
    return near.map(({ idea }) => idea);
  }

  /** Places these afresh, those of `first` before the rest. */
  function* rework(group: Visit[], first: Visit[] = []): Job<void> {
    const members = [...new Set(group)];
    const lifted = members.filter(idea => placed.has(idea));
    const restore = schedule.checkpoint();
    const before = schedule.cost();
    for (const idea of lifted) schedule.remove(idea);
    const back: Visit[] = [];
    const turns = members.map(idea => ({
      idea,
      turn: first.includes(idea)
        ? -1
        : random() - Number(idea.place.isFavorite),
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

  const reworkAround = (seed: Visit) => rework([seed, ...neighboursOf(seed)]);

  /** Two full days that both drive out to one town can only be mended together. */
  function* joinOutings(day: number): Job<void> {
    const own = ideasIn(schedule.days[day]);
    const outing = own.find(
      idea => own.filter(other => isNear(idea, other)).length <= own.length / 2,
    );
    if (!outing) return;
    const isThere = (visit: Visit) => isNear(outing, visit);
    const other = schedule.days.find(
      (list, at) => at !== day && list.some(isThere),
    );
    if (!other) return;
    const group = [...own, ...ideasIn(other)];
    for (let tries = 0; tries < OUTING_TRIES; tries++)
      yield* rework(group, group.filter(isThere));
  }

  yield* placeRest();
  const seeds = [...new Set([...picked, ...placed])];
  for (let round = 0; round < Math.min(ROUNDS, 10 * seeds.length); round++)
    yield* reworkAround(seeds[Math.floor(random() * seeds.length)] as Visit);
  for (const idea of picked)
    if (idea.place.isFavorite && !placed.has(idea)) yield* reworkAround(idea);
  for (const day of schedule.days.keys()) yield* joinOutings(day);
  yield* placeRest();
}
