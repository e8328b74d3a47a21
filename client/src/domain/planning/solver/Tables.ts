// biome-ignore-all lint/style/noNonNullAssertion: every index here is in range by construction
import { ANY_TIME, type Problem, type Visit } from "./problem";

export const NONE = -1;
const STEPS_PER_PAUSE = 4_000;
const MOST_MINUTES_OFF = 180;

/** Sums of the same numbers in another order may differ by this much. */
export const ROUNDING = 1e-7;

/** More worth is better, and with the same worth, less cost. */
export const isBetter = (addedWorth: number, addedCost: number) =>
  addedWorth > ROUNDING || (addedWorth >= -ROUNDING && addedCost < -ROUNDING);

/**
 * A problem as flat arrays. Costs and opening times are read when first
 * needed, since a search of thousands of visits looks at few of the pairs.
 */
export class Tables {
  readonly visits: Visit[];
  readonly count: number;
  /** The point that stands for a free end. Every way to or from it is nothing. */
  readonly nowhere: number;
  readonly width: number;
  /** At `from * width + to`, once either end has been passed to `measure`. */
  readonly costs: Float64Array;
  readonly stay: Float64Array;
  /** A required visit is worth more than all others together. */
  readonly worth: Float64Array;
  readonly requiredWorth: number;
  /** The visit that must come straight after, or NONE. */
  readonly follower: Int32Array;
  readonly isKept: Uint8Array;
  /** The visits that the search may place. Of a chain, only the first is one. */
  readonly free: number[];
  readonly isFree: Uint8Array;
  /** Whether anything limits which visits may be neighbours. */
  readonly hasOrderRules: boolean;
  readonly hasTimeCosts: boolean;
  readonly waitingCost: number;
  readonly isCostTravel: boolean;
  readonly travel: (from: number, to: number) => number;
  readonly walked?: (from: number, to: number) => number;
  /** Work done so far. The search is bounded by this, and never by a clock. */
  steps = 0;

  private nextPause = 0;
  private readonly isMeasured: Uint8Array;
  /** By day and visit: where its spans lie in `opens` and `closes`, once they are read. */
  private readonly firstSpans: Int32Array;
  private readonly spanEnds: Int32Array;
  private readonly opens: number[] = [];
  private readonly closes: number[] = [];

  constructor(readonly problem: Problem) {
    const { visits, days, journey, cost, travel, walked } = problem;
    const count = visits.length;
    const ends = [...days, journey ?? {}].flatMap(({ start, end }) => [
      start ?? NONE,
      end ?? NONE,
    ]);
    const nowhere = Math.max(count - 1, ...ends) + 1;
    const width = nowhere + 1;
    const costs = new Float64Array(width * width);
    const between =
      (measure: Problem["travel"]) => (from: number, to: number) =>
        from === nowhere || to === nowhere ? 0 : measure(from, to);

    this.visits = visits;
    this.count = count;
    this.nowhere = nowhere;
    this.width = width;
    this.costs = costs;
    this.hasTimeCosts =
      !!problem.waitingCost || visits.some(visit => visit.prefers);
    this.waitingCost = problem.waitingCost ?? 0;
    this.isCostTravel = !cost;
    this.travel = cost
      ? between(travel)
      : (from, to) => costs[from * width + to]!;
    this.walked = walked && between(walked);
    this.stay = Float64Array.from(visits, visit => visit.stay);
    const allWorth = visits.reduce((sum, visit) => sum + visit.worth, 1);
    this.worth = Float64Array.from(
      visits,
      visit => visit.worth + (visit.isRequired ? allWorth : 0),
    );
    this.requiredWorth = this.worth.reduce(
      (sum, worth, visit) => sum + (visits[visit]!.isRequired ? worth : 0),
      0,
    );
    this.follower = new Int32Array(width).fill(NONE);
    visits.forEach(({ mustFollow }, visit) => {
      if (mustFollow !== undefined) this.follower[mustFollow] = visit;
    });
    this.isKept = new Uint8Array(width);
    for (const day of days)
      for (const visit of day.keeps ?? []) this.isKept[visit] = 1;
    this.isFree = Uint8Array.from(visits, ({ mustFollow }, visit) =>
      Number(
        mustFollow === undefined &&
          this.worth[visit]! > 0 &&
          !this.isKept[visit],
      ),
    );
    this.free = [...visits.keys()].filter(visit => this.isFree[visit]);
    this.hasOrderRules =
      problem.keepsOrder === true ||
      visits.some(
        visit =>
          visit.mustFollow !== undefined ||
          visit.isFirst ||
          visit.isLast ||
          visit.keepsApart,
      );
    this.isMeasured = new Uint8Array(width);
    this.isMeasured[nowhere] = 1;
    this.firstSpans = new Int32Array(days.length * count).fill(NONE);
    this.spanEnds = new Int32Array(days.length * count);
    for (const point of ends) if (point !== NONE) this.measure(point);
  }

  /** Whether enough has been done since the last pause to let the screen draw. */
  isPauseDue(): boolean {
    if (this.steps < this.nextPause) return false;
    this.nextPause = this.steps + STEPS_PER_PAUSE;
    return true;
  }

  /** Fills in the costs to and from a point. */
  measure(point: number) {
    const { costs, width, nowhere, isMeasured, problem } = this;
    if (isMeasured[point]) return;
    const cost = problem.cost ?? problem.travel;
    const { isSymmetric } = problem;
    let asked = 0;
    for (let other = 0; other < nowhere; other++) {
      if (isMeasured[other]) continue;
      const out = cost(point, other);
      costs[point * width + other] = out;
      costs[other * width + point] = isSymmetric ? out : cost(other, point);
      asked++;
    }
    this.steps += asked;
    isMeasured[point] = 1;
  }

  private readSpans(day: number, visit: number) {
    const spans = (this.visits[visit]!.starts?.[day] ?? ANY_TIME).filter(
      span => span[0] <= span[1],
    );
    const at = day * this.count + visit;
    this.firstSpans[at] = this.opens.length;
    for (const [opens, closes] of spans) {
      this.opens.push(opens);
      this.closes.push(closes);
    }
    this.spanEnds[at] = this.opens.length;
  }

  /** When a visit begins for someone who arrives then; Infinity if it cannot. */
  earliestBegin(day: number, visit: number, arrival: number): number {
    const at = day * this.count + visit;
    if (this.firstSpans[at] === NONE) this.readSpans(day, visit);
    let earliest = Infinity;
    for (let span = this.firstSpans[at]!; span < this.spanEnds[at]!; span++)
      if (arrival <= this.closes[span]!) {
        const opens = this.opens[span]!;
        if (opens <= arrival) return arrival;
        if (opens < earliest) earliest = opens;
      }
    return earliest;
  }

  /** The last time up to `limit` at which a visit may begin; -Infinity if none. */
  latestBegin(day: number, visit: number, limit: number): number {
    const at = day * this.count + visit;
    if (this.firstSpans[at] === NONE) this.readSpans(day, visit);
    let latest = -Infinity;
    for (let span = this.firstSpans[at]!; span < this.spanEnds[at]!; span++)
      if (limit >= this.opens[span]!) {
        const closes = this.closes[span]!;
        if (closes >= limit) return limit;
        if (closes > latest) latest = closes;
      }
    return latest;
  }

  /** What it costs to begin a visit at a time that it does not prefer. */
  offTimeCost(visit: number, begin: number): number {
    const { prefers } = this.visits[visit]!;
    if (!prefers) return 0;
    let off = MOST_MINUTES_OFF;
    for (const span of prefers)
      off = Math.min(off, Math.max(0, span[0] - begin, begin - span[1]));
    return (this.problem.offTimeCost ?? 1) * off;
  }

  /** Whether two visits may be neighbours. NONE is the day's start or end. */
  mayFollow(before: number, after: number): boolean {
    const first = before === NONE ? undefined : this.visits[before];
    const second = after === NONE ? undefined : this.visits[after];
    if (second && (second.mustFollow ?? before) !== before) return false;
    if (!first) return true;
    if (this.follower[before] !== NONE && this.follower[before] !== after)
      return false;
    if (!second) return true;
    if (first.isLast || second.isFirst) return false;
    if (this.problem.keepsOrder && after < before) return false;
    return (
      !(first.keepsApart && second.keepsApart) ||
      (this.isKept[before] === 1 && this.isKept[after] === 1)
    );
  }

  /** A visit with those that it must follow and that must follow it, in order. */
  chainOf(visit: number): number[] {
    let head = visit;
    while (this.visits[head]!.mustFollow !== undefined)
      head = this.visits[head]!.mustFollow!;
    const chain = [];
    for (let at = head; at !== NONE; at = this.follower[at]!) chain.push(at);
    return chain;
  }
}
