// biome-ignore-all lint/style/noNonNullAssertion: every index here is in range by construction
import { appeal, lift, mend, place } from "./moves";
import { Neighbourhoods } from "./Neighbourhoods";
import type { Route, Routes } from "./Routes";
import { seededRandom } from "./seededRandom";
import { NONE } from "./Tables";

const MOST_LIFTED = 12;
const MOST_RUINED_DAYS = 3;
/** By how much chance may raise a visit's appeal. */
const MOST_NOISE = 1.3;
const STRANGERS_TRIED = 4;
/** A seed from the whole list is the most promising of this many. */
const SEED_DRAWS = 5;
const USUAL_WAY_MINUTES = 20;
const STEPS_PER_ROUND = 100;

/** The search's one move: lift visits out around a seed, and fill the room again. */
export class Rework {
  readonly random = seededRandom(1);
  private readonly neighbourhoods: Neighbourhoods;
  private readonly appeals: Float64Array;
  private readonly triedIn: Int32Array;
  private round = 0;
  /** The days that this round may change, and the visits that it has lifted. */
  private days: Route[] = [];
  private lifted: number[] = [];

  constructor(private readonly routes: Routes) {
    const { tables } = routes;
    this.neighbourhoods = new Neighbourhoods(tables);
    this.appeals = new Float64Array(tables.count);
    this.triedIn = new Int32Array(tables.count);
  }

  run() {
    const { routes } = this;
    this.round++;
    this.days = [];
    this.lifted = [];
    const seed = this.pickSeed();
    const isLeftOut = routes.dayOf[seed] === NONE;
    if (!isLeftOut && this.random() < 1 / 4) this.joinToNeighbour(seed);
    this.ruin(seed);
    if (isLeftOut) place(routes, this.days, seed);
    this.refill(seed);
    routes.tables.steps += STEPS_PER_ROUND;
  }

  private below(limit: number) {
    return Math.floor(this.random() * limit);
  }

  private anyOf<Item>(items: Item[]) {
    return items[this.below(items.length)]!;
  }

  private routeOf(visit: number): Route | undefined {
    const day = this.routes.dayOf[visit]!;
    return day === NONE ? undefined : this.routes.days[day];
  }

  /** A planned visit, or as often a promising one, which is let in if it is left out. */
  private pickSeed(): number {
    const { visits } = this.anyOf(this.routes.days);
    if (visits.length > 0 && this.random() < 1 / 2) return this.anyOf(visits);
    const { free, worth, stay } = this.routes.tables;
    let best = NONE;
    let most = -1;
    for (let draw = 0; draw < SEED_DRAWS; draw++) {
      const visit = this.anyOf(free);
      const promise = worth[visit]! / (stay[visit]! + USUAL_WAY_MINUTES);
      if (promise <= most) continue;
      best = visit;
      most = promise;
    }
    return best;
  }

  /** Where the movable part of a day ends: its hotel stays last. */
  private endOf({ visits }: Route) {
    return (
      visits.length - this.routes.tables.isKept[visits[visits.length - 1]!]!
    );
  }

  private hasKept(visits: number[]) {
    return visits.some(visit => this.routes.tables.isKept[visit]);
  }

  private replace(route: Route, from: number, to: number, part: number[]) {
    const { visits } = route;
    this.routes.set(
      route,
      visits.slice(0, from).concat(part, visits.slice(to)),
    );
    this.days.push(route);
  }

  /** Reverses part of a day, or trades parts of two, which no lifting would find. */
  private joinToNeighbour(seed: number) {
    const mate = this.anyOf(
      this.neighbourhoods.of(seed).nearest.filter(near => this.routeOf(near)),
    );
    const ours = this.routeOf(seed)!;
    const theirs = this.routeOf(mate)!;
    if (ours.isClosed || theirs.isClosed) return;
    const isWhole = this.random() < 1 / 4;
    const ourEnd = this.endOf(ours);
    const theirEnd = this.endOf(theirs);
    const ourCut = isWhole
      ? 0
      : Math.min(ourEnd, ours.visits.indexOf(seed) + 1);
    const theirCut = isWhole ? 0 : theirs.visits.indexOf(mate);
    if (ours === theirs) {
      const from = isWhole ? 0 : Math.min(ourCut, theirCut + 1);
      const to = isWhole ? ourEnd : Math.max(ourCut, theirCut + 1);
      const part = ours.visits.slice(from, to);
      if (!this.hasKept(part)) this.replace(ours, from, to, part.reverse());
    } else {
      const given = ours.visits.slice(ourCut, ourEnd);
      const taken = theirs.visits.slice(theirCut, theirEnd);
      if (this.hasKept(given) || this.hasKept(taken)) return;
      this.replace(ours, ourCut, ourEnd, taken);
      this.replace(theirs, theirCut, theirEnd, given);
    }
    for (const route of this.days) mend(this.routes, route, this.lifted);
  }

  private liftRun(route: Route, around: number, most: number) {
    const { visits } = route;
    const length = 1 + this.below(Math.min(visits.length, most));
    const first = Math.max(
      0,
      Math.min(visits.length - length, around - this.below(length)),
    );
    lift(this.routes, route, visits.slice(first, first + length), this.lifted);
    mend(this.routes, route, this.lifted);
  }

  /** Lifts a run of visits from each of the days that pass nearest the seed. */
  private ruin(seed: number) {
    const { routes, days } = this;
    const ruinedCount = 1 + this.below(MOST_RUINED_DAYS);
    for (const visit of this.neighbourhoods.of(seed).nearest) {
      const route = this.routeOf(visit);
      if (!route || days.includes(route)) continue;
      if (days.push(route) <= ruinedCount)
        this.liftRun(
          route,
          route.visits.indexOf(visit),
          MOST_LIFTED / Math.sqrt(ruinedCount),
        );
      // The next nearest day is not ruined, but may take what was lifted.
      else break;
    }
    // One more day, next in time or any at all, so that empty days get their turn.
    const next = (days[0]?.day ?? NONE) + (this.random() < 1 / 2 ? -1 : 1);
    const other =
      (days[0] && next >= 0 && this.random() < 2 / 3 && routes.days[next]) ||
      this.anyOf(routes.days);
    if (days.length === 0)
      this.liftRun(other, this.below(other.visits.length), MOST_LIFTED);
    const isWanted =
      days.length === 0 || other.visits.length === 0 || this.random() < 1 / 2;
    if (isWanted && !days.includes(other)) days.push(other);
  }

  /** Places what was lifted and what is left out nearby, roughly the best first. */
  private refill(seed: number) {
    const { routes, days, lifted, appeals, triedIn, round, random } = this;
    const { tables, dayOf } = routes;
    const noise = MOST_NOISE * random();
    const detourWeight = 0.3 + 2 * random();
    const { nearby } = this.neighbourhoods.of(seed);
    const listed = lifted.length + nearby.length;
    const candidates: number[] = [];
    for (let index = 0; index < listed + STRANGERS_TRIED; index++) {
      const wasLifted = index < lifted.length;
      const visit = wasLifted
        ? lifted[index]!
        : index < listed
          ? nearby[index - lifted.length]!
          : this.anyOf(tables.free);
      if (dayOf[visit] !== NONE || triedIn[visit] === round) continue;
      triedIn[visit] = round;
      if (!tables.isFree[visit]) continue;
      const own =
        appeal(routes, days, visit, detourWeight) * (1 + noise * random());
      if (own === 0 && !wasLifted) continue;
      appeals[visit] = own;
      let at = candidates.length;
      for (; at > 0 && appeals[candidates[at - 1]!]! < own; at--)
        candidates[at] = candidates[at - 1]!;
      candidates[at] = visit;
    }
    for (let index = 0; index < candidates.length; index++)
      place(routes, days, candidates[index]!);
    tables.steps += 4 * candidates.length;
  }
}
