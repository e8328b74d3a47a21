// biome-ignore-all lint/style/noNonNullAssertion: every index here is in range by construction
import type { Tables } from "./Tables";

const LISTED = 28;
const VERY_NEAREST = 4;
/** A way is shared with the next visit, so only half of it counts against one. */
const WAY_SHARE = 0.5;

interface Neighbourhood {
  /** The visit itself, then the others by distance. */
  nearest: number[];
  /** The very nearest, and those that give the most worth for their stay and the way there. */
  nearby: number[];
}

/** The few visits that matter around each one, found when first asked for. */
export class Neighbourhoods {
  private readonly known: (Neighbourhood | undefined)[];
  private readonly scores: Float64Array;

  constructor(private readonly tables: Tables) {
    this.known = tables.visits.map(() => undefined);
    this.scores = new Float64Array(tables.count);
  }

  private lowest(): number[] {
    const { scores } = this;
    const found: number[] = [];
    let bar = Infinity;
    for (let visit = 0; visit < scores.length; visit++) {
      const score = scores[visit]!;
      if (!(score < bar)) continue;
      let at = Math.min(found.length, LISTED - 1);
      for (; at > 0 && scores[found[at - 1]!]! > score; at--)
        found[at] = found[at - 1]!;
      found[at] = visit;
      if (found.length === LISTED) bar = scores[found[LISTED - 1]!]!;
    }
    return found;
  }

  of(visit: number): Neighbourhood {
    const known = this.known[visit];
    if (known) return known;
    const { tables, scores } = this;
    const { costs, stay, worth, count } = tables;
    const row = visit * tables.width;
    tables.measure(visit);
    scores.set(costs.subarray(row, row + count));
    scores[visit] = -1;
    const nearest = this.lowest();
    for (let other = 0; other < count; other++)
      scores[other] =
        (stay[other]! + WAY_SHARE * costs[row + other]!) / worth[other]!;
    tables.steps += count + 10 * LISTED;
    this.known[visit] = {
      nearest,
      nearby: nearest.slice(0, VERY_NEAREST).concat(this.lowest()),
    };
    return this.known[visit];
  }
}
