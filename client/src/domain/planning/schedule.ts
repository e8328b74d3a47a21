import { MAX_WALKING_METERS_PER_DAY } from "@/domain/schedule/warnings";
import {
  BROKEN_TIE_METERS,
  endsAtHotel,
  type FillModel,
  mayTakeTrainOf,
  type Visit,
} from "./fillModel";

/** Counting transfers as less makes days break at the long legs. */
export const TRANSFER_WEIGHT = 0.8;
/** An idea is tried in full only on the days where its detour is least. */
const TRIED_DAYS = 4;

export interface Load {
  seconds: number;
  /** How far it is past the limits, in seconds and metres alike. */
  excess: number;
  /** In metres: the travel, and more the fuller the day, which evens days out. */
  cost: number;
}

/** Days being filled. A day's list is replaced and never changed in place. */
export class Schedule {
  days: Visit[][];
  loads: Load[];
  /** A day that gains no idea may stay as far over as it already was. */
  private readonly given: number[];

  constructor(
    private readonly model: FillModel,
    private readonly metersPerSquareHour: number,
  ) {
    this.days = model.fixed.slice();
    this.loads = this.days.map((_, day) => this.measure(day));
    this.given = this.loads.map(load => load.excess);
  }

  /** The nearest day with stops, before (-1) or after (1); else out of range. */
  neighbour(day: number, step: 1 | -1): number {
    let other = day + step;
    while (this.days[other]?.length === 0) other += step;
    return other;
  }

  private before = (day: number) =>
    this.days[this.neighbour(day, -1)]?.at(-1) ?? this.model.start;

  unevenness = (seconds: number) =>
    this.metersPerSquareHour * (seconds / 3600) ** 2;

  private measure(day: number): Load {
    const { hop, linkSeconds, span, end, limitSeconds } = this.model;
    const list = this.days[day] ?? [];
    let previous = this.before(day);
    let seconds = linkSeconds(previous, list[0]);
    let meters = TRANSFER_WEIGHT * span(previous, list[0]);
    let walked = 0;
    for (let at = 0; at < list.length; at++) {
      const visit = list[at] as Visit;
      seconds += visit.staySeconds;
      if (at > 0 && previous) {
        const way = hop(previous, visit);
        seconds += way.seconds;
        walked += way.walkedMeters;
        meters += span(previous, visit);
      }
      previous = visit;
    }
    if (
      end &&
      previous &&
      list.length > 0 &&
      this.neighbour(day, 1) >= this.days.length
    ) {
      seconds += linkSeconds(previous, end);
      walked += hop(previous, end).walkedMeters;
      meters += span(previous, end);
    }
    const hotel = this.model.fixed[day]?.[0];
    const missesTrain =
      hotel?.leg?.mode === "typed" &&
      (this.before(day) !== hotel.follows ||
        list
          .slice(0, list.indexOf(hotel))
          .some(idea => !mayTakeTrainOf(hotel, idea)));
    if (missesTrain) meters += BROKEN_TIE_METERS;
    const excess =
      meters > BROKEN_TIE_METERS / 2
        ? meters
        : Math.max(0, seconds - limitSeconds) +
          Math.max(0, walked - MAX_WALKING_METERS_PER_DAY);
    return { seconds, excess, cost: meters + this.unevenness(seconds) };
  }

  isOver = (day: number) => {
    const isFilled = this.days[day]?.length !== this.model.fixed[day]?.length;
    return (
      (this.loads[day]?.excess ?? 0) > (isFilled ? 0 : (this.given[day] ?? 0))
    );
  };

  /** Gives the change in cost, or Infinity if a day is then over. */
  set(day: number, list: Visit[]): number {
    this.days[day] = list;
    let change = 0;
    for (const each of [this.neighbour(day, -1), day, this.neighbour(day, 1)]) {
      const old = this.loads[each];
      if (!old) continue;
      const load = this.measure(each);
      this.loads[each] = load;
      change += this.isOver(each) ? Infinity : load.cost - old.cost;
    }
    return change;
  }

  private cheapestSpot(day: number, idea: Visit) {
    const list = this.days[day] as Visit[];
    const after = this.days[this.neighbour(day, 1)]?.[0] ?? this.model.end;
    let previous = this.before(day);
    let least = Infinity;
    let best = 0;
    for (
      let at = 0, last = list.length - Number(endsAtHotel(list));
      at <= last;
      at++
    ) {
      const added = this.model.detour(previous, idea, list[at] ?? after);
      if (added < least) {
        least = added;
        best = at;
      }
      previous = list[at];
    }
    return {
      meters: least,
      list: [...list.slice(0, best), idea, ...list.slice(best)],
    };
  }

  /** Puts an idea where it costs least, and says whether it fitted anywhere. */
  insert(idea: Visit, mostDetour = Infinity): boolean {
    const spots: { day: number; cost: number; list: Visit[] }[] = [];
    this.loads.forEach(({ seconds }, day) => {
      const longer = seconds + idea.staySeconds;
      if (longer > this.model.limitSeconds) return;
      const { meters, list } = this.cheapestSpot(day, idea);
      if (meters > mostDetour) return;
      spots.push({
        day,
        list,
        cost: meters + this.unevenness(longer) - this.unevenness(seconds),
      });
    });
    let best: (typeof spots)[number] | undefined;
    let tried = 0;
    for (const { day, list } of spots.sort((a, b) => a.cost - b.cost)) {
      if (best && tried++ >= TRIED_DAYS) break;
      const restore = this.checkpoint();
      const cost = this.set(day, list);
      restore();
      if (cost < (best?.cost ?? Infinity)) best = { day, list, cost };
    }
    if (best) this.set(best.day, best.list);
    return best !== undefined;
  }

  remove(idea: Visit) {
    const day = this.days.findIndex(list => list.includes(idea));
    this.set(
      day,
      (this.days[day] ?? []).filter(visit => visit !== idea),
    );
  }

  /** Gives a function that goes back to how things stand now. */
  checkpoint() {
    const days = this.days.slice();
    const loads = this.loads.slice();
    return () => {
      this.days = days;
      this.loads = loads;
    };
  }

  cost = () =>
    this.loads.reduce(
      (sum, load, day) => sum + (this.isOver(day) ? Infinity : load.cost),
      0,
    );
}
