import { chordMeters } from "@saved-places/common/geo";
import type { Job } from "@/domain/data/job";
import {
  BROKEN_TIE_METERS,
  endsAtHotel,
  type FillModel,
  TOWN_METERS,
  type Visit,
} from "./fillModel";
import { type Schedule, TRANSFER_WEIGHT } from "./schedule";
import { findOrder } from "./shortestOrder";

const SEED_SAMPLES = 24;
/** A path is about this much longer than the shortest links between its points. */
const PATH_FACTOR = 1.15;
const OVERTIME_WEIGHT = 30;
const LONGEST_DAY = 20;

export interface PickedIdea {
  idea: Visit;
  /** From the nearest stop or earlier pick. */
  meters: number;
  seconds: number;
}

/** One of the ideas with the most others around it. */
function busiest(ideas: Visit[]) {
  const step = Math.ceil(ideas.length / SEED_SAMPLES);
  return ideas
    .filter((_, index) => index % step === 0)
    .map(idea => ({
      idea,
      spread: ideas.reduce(
        (sum, other) =>
          sum + Math.min(TOWN_METERS, chordMeters(idea.at, other.at)),
        0,
      ),
    }))
    .sort((a, b) => a.spread - b.spread)[0]?.idea;
}

/** Favorites, then the others, each the nearest to those so far, while time lasts. */
export function* pickIdeas({
  ideas,
  fixed,
  limitSeconds,
  linkSeconds,
}: FillModel): Job<PickedIdea[]> {
  const left = ideas.map(idea => ({
    idea,
    meters: Infinity,
    from: undefined as Visit | undefined,
  }));
  const reachFrom = (visit: Visit) => {
    for (const entry of left) {
      const meters = chordMeters(visit.at, entry.idea.at);
      if (meters < entry.meters) Object.assign(entry, { meters, from: visit });
    }
  };
  const stops = fixed.flat();
  const favorites = ideas.filter(idea => idea.place.isFavorite);
  const seed =
    stops.length > 0
      ? []
      : (busiest(favorites.length > 0 ? favorites : ideas) ?? []);
  for (const visit of stops.concat(seed)) yield reachFrom(visit);

  const picks: PickedIdea[] = [];
  let room = fixed.length * limitSeconds;
  while (left.length > 0 && room > 0) {
    const next = left.reduce((best, entry) => {
      const lead =
        Number(entry.idea.place.isFavorite) -
        Number(best.idea.place.isFavorite);
      return lead > 0 || (lead === 0 && entry.meters < best.meters)
        ? entry
        : best;
    });
    left.splice(left.indexOf(next), 1);
    const { idea, meters, from } = next;
    if (idea.staySeconds > limitSeconds) continue;
    const seconds = idea.staySeconds + PATH_FACTOR * linkSeconds(from, idea);
    picks.push({ idea, meters, seconds });
    room -= seconds;
    yield reachFrom(idea);
  }
  return picks;
}

/** One path through the scheduled stops, with the picks between their days. */
function* threadPath(
  model: FillModel,
  schedule: Schedule,
  picks: PickedIdea[],
): Job<Visit[]> {
  const gaps = [
    {
      from: model.start,
      to: model.end,
      room: 0,
      ideas: [] as Visit[],
      stops: [] as Visit[],
    },
  ];
  model.fixed.forEach((stops, day) => {
    const gap = gaps.at(-1) as (typeof gaps)[number];
    const room = model.limitSeconds - (schedule.loads[day]?.seconds ?? 0);
    const roomAfter = stops.length === 0 || endsAtHotel(stops) ? 0 : room / 2;
    gap.room += room - roomAfter;
    if (stops.length === 0) return;
    Object.assign(gap, { to: stops[0], stops });
    gaps.push({
      from: stops.at(-1),
      to: model.end,
      room: roomAfter,
      ideas: [],
      stops: [],
    });
  });
  for (const { idea, seconds } of picks) {
    const ranked = gaps
      .map(gap => ({ gap, meters: model.detour(gap.from, idea, gap.to) }))
      .filter(({ meters }) => meters < BROKEN_TIE_METERS / 2)
      .sort((a, b) => a.meters - b.meters);
    // What overflows one town's days must not take over another town's.
    const reach = (ranked[0]?.meters ?? 0) + TOWN_METERS;
    const { gap } =
      ranked.find(
        ({ gap, meters }) => gap.room >= seconds && meters <= reach,
      ) ?? {};
    if (gap) gap.room -= seconds;
    gap?.ideas.push(idea);
    yield;
  }
  const path: Visit[] = [];
  for (const { from, to, ideas, stops } of gaps) {
    const points = [...ideas, from, to];
    const order = yield* findOrder(
      points.length,
      (a, b) => model.span(points[a], points[b]),
      { first: ideas.length, last: ideas.length + 1 },
    );
    path.push(...order.flatMap(point => ideas[point] ?? []), ...stops);
  }
  return path;
}

/** Cuts the path into days of like length, best at long legs. Some may be over. */
export function* sketchDays(
  model: FillModel,
  schedule: Schedule,
  picks: PickedIdea[],
): Job<Visit[][]> {
  const { fixed, start, end, limitSeconds, hop, linkSeconds, span } = model;
  const path = yield* threadPath(model, schedule, picks);
  const arrivals = path.map((visit, at) =>
    at > 0 ? hop(path[at - 1] as Visit, visit).seconds : 0,
  );
  const transfers = path.map((visit, at) =>
    linkSeconds(path[at - 1] ?? start, visit),
  );
  const elapsed = [0];
  path.forEach(
    (visit, at) =>
      void elapsed.push(
        (elapsed[at] ?? 0) + (arrivals[at] ?? 0) + visit.staySeconds,
      ),
  );

  function dayCost(from: number, to: number) {
    if (from === to) return 0;
    const homeward = to === path.length ? linkSeconds(path.at(-1), end) : 0;
    const seconds =
      (elapsed[to] ?? 0) -
      (elapsed[from] ?? 0) -
      (arrivals[from] ?? 0) +
      (transfers[from] ?? 0) +
      homeward;
    const overtime =
      schedule.unevenness(Math.max(seconds, limitSeconds)) -
      schedule.unevenness(limitSeconds);
    return (
      schedule.unevenness(seconds) +
      OVERTIME_WEIGHT * overtime -
      (1 - TRANSFER_WEIGHT) * span(path[from - 1], path[from])
    );
  }

  // For each cut that a day may end at: the best cuts up to it, and their cost.
  type Cut = { at: number; cost: number; previous?: Cut };
  const reach = Math.max(
    LONGEST_DAY,
    Math.ceil((2 * path.length) / fixed.length),
  );
  let cuts: Cut[] = [{ at: 0, cost: 0 }];
  for (const [day, stops] of fixed.entries()) {
    const firstCut = cuts[0]?.at ?? 0;
    const earliest =
      stops.length > 0 ? path.indexOf(stops.at(-1) as Visit) + 1 : firstCut;
    const nextStop = fixed.slice(day + 1).find(list => list.length > 0)?.[0];
    const latest = endsAtHotel(stops)
      ? earliest
      : nextStop
        ? path.indexOf(nextStop)
        : path.length;
    const next: Cut[] = [];
    for (let at = earliest; at <= latest; at++) {
      const last = Math.min(at - firstCut, cuts.length - 1);
      let best: Cut = { at, cost: Infinity };
      for (const previous of cuts.slice(Math.max(0, last - reach), last + 1)) {
        const cost = previous.cost + dayCost(previous.at, at);
        if (cost < best.cost) best = { at, cost, previous };
      }
      next.push(best);
      if (at % 64 === 0) yield;
    }
    cuts = next;
  }
  const days: Visit[][] = [];
  for (let cut = cuts.at(-1); cut?.previous; cut = cut.previous)
    days.unshift(path.slice(cut.previous.at, cut.at));
  return days;
}
