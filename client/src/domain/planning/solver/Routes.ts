// biome-ignore-all lint/style/noNonNullAssertion: every index here is in range by construction
import type { Tour } from "./problem";
import { NONE, ROUNDING, type Tables } from "./Tables";

/** A journey's transfers cost a little less, so that days break at long legs. */
const TRANSFER_SHARE = 0.9;

/** A day's first visit with preferred times earns it this much. A second costs if it comes within the spacing, and a third always. */
export const WELCOME = 30;
const SPACING_MINUTES = 210;
const THIRD_SHARE = -3;

/** One day of a tour in the making. */
export interface Route {
  day: number;
  /** Replaced, and never changed in place. */
  visits: number[];
  from: number;
  until: number;
  mostBusy: number;
  mostWalked: number;
  isClosed: boolean;
  start: number;
  end: number;
  /** In a journey, the next day that has visits. */
  onward: Route | undefined;
  busy: number;
  walked: number;
  worth: number;
  cost: number;
  /** The longest stay that could fit, taking it that no detour saves time. */
  room: number;
  /** Where it first breaks a rule: a position, its length for the day as a whole, or NONE. */
  fault: number;
  /** How many of its visits have preferred times. */
  timedCount: number;
}

/** A tour in the making, with the times that let an insertion be checked at once. */
export class Routes {
  readonly days: Route[];
  readonly dayOf: Int32Array;
  /** When each planned visit is left. */
  readonly leaves: Float64Array;
  /** The latest arrival at each planned visit that keeps the rest of its day. */
  readonly latest: Float64Array;
  /** For each squared minute. */
  readonly evenness: number;
  readonly transferShare: number;
  worth = 0;
  cost = 0;
  faultCount = 0;

  constructor(readonly tables: Tables) {
    const { problem, count, nowhere } = tables;
    this.dayOf = new Int32Array(count).fill(NONE);
    this.leaves = new Float64Array(count);
    this.latest = new Float64Array(count);
    this.evenness = (problem.evenness ?? 0) / 3_600;
    this.transferShare = problem.journey ? TRANSFER_SHARE : 1;
    this.days = problem.days.map((rules, day) => ({
      day,
      visits: [],
      from: rules.from,
      until: rules.until,
      mostBusy: rules.mostBusy ?? Infinity,
      mostWalked: rules.mostWalked ?? Infinity,
      isClosed: rules.isClosed === true,
      start: rules.start ?? nowhere,
      end: rules.end ?? nowhere,
      onward: undefined,
      busy: 0,
      walked: 0,
      worth: 0,
      cost: 0,
      room: 0,
      fault: NONE,
      timedCount: 0,
    }));
    if (problem.journey) this.link();
    for (const route of this.days) this.retime(route);
  }

  tour = (): Tour => this.days.map(route => route.visits);

  /** Goes to another tour, reworking only the days that differ. */
  load(tour: Tour) {
    for (const route of this.days)
      if (route.visits !== tour[route.day]) this.set(route, tour[route.day]!);
  }

  set(route: Route, visits: number[]) {
    const { dayOf, tables } = this;
    const old = route.visits;
    for (let at = 0; at < old.length; at++)
      if (dayOf[old[at]!] === route.day) dayOf[old[at]!] = NONE;
    for (let at = 0; at < visits.length; at++) {
      dayOf[visits[at]!] = route.day;
      tables.measure(visits[at]!);
    }
    route.visits = visits;
    this.retime(route);
    if (
      tables.problem.journey &&
      old[old.length - 1] !== visits[visits.length - 1]
    )
      this.link();
  }

  insert(route: Route, at: number, visits: number[]) {
    const old = route.visits;
    const grown: number[] = [];
    for (let index = 0; index <= old.length; index++) {
      if (index === at) for (const visit of visits) grown.push(visit);
      if (index < old.length) grown.push(old[index]!);
    }
    this.set(route, grown);
  }

  /** Gives each day of a journey its ends. */
  private link() {
    const { days, tables } = this;
    const { nowhere, problem } = tables;
    const { end = nowhere, earliestEndDay = 0 } = problem.journey!;
    let onward: Route | undefined;
    for (let day = days.length - 1; day >= 0; day--) {
      days[day]!.onward = onward;
      if (days[day]!.visits.length > 0) onward = days[day];
    }
    let here = problem.journey!.start ?? nowhere;
    for (let day = 0; day < days.length; day++) {
      const route = days[day]!;
      const ownEnd = route.onward || day < earliestEndDay ? nowhere : end;
      if (route.start !== here || route.end !== ownEnd) {
        route.start = here;
        route.end = ownEnd;
        this.retime(route);
      }
      here = route.visits[route.visits.length - 1] ?? here;
    }
    tables.steps += days.length;
  }

  /** What a visit with preferred times costs or earns, after `count` others and this long after the last. */
  private timingCost(visit: number, begin: number, count: number, gap: number) {
    const spacing = Math.min(0, (2 * gap) / SPACING_MINUTES - 2);
    const share = count === 0 ? 1 : count === 1 ? spacing : THIRD_SHARE;
    return this.tables.offTimeCost(visit, begin) - WELCOME * share;
  }

  private retime(route: Route) {
    const { tables, leaves, latest } = this;
    const { costs, width, stay, travel, hasOrderRules, hasTimeCosts } = tables;
    const walkedOf = tables.walked;
    const { day, visits, end } = route;
    const length = visits.length;
    let here = route.start;
    let time = route.from;
    let busy = 0;
    let walked = 0;
    let worth = 0;
    let cost = 0;
    let fault = NONE;
    let lastTimed = 0;
    let timedCount = 0;
    for (let at = 0; at < length; at++) {
      const visit = visits[at]!;
      const minutes = travel(here, visit);
      const begin = tables.earliestBegin(day, visit, time + minutes);
      const isFault =
        begin === Infinity ||
        (hasOrderRules && !tables.mayFollow(at > 0 ? here : NONE, visit));
      if (isFault && fault === NONE) fault = at;
      if (hasTimeCosts && begin < Infinity) {
        cost += tables.waitingCost * (begin - time - minutes);
        if (tables.visits[visit]!.prefers) {
          cost += this.timingCost(
            visit,
            begin,
            timedCount++,
            begin - lastTimed,
          );
          lastTimed = begin;
        }
      }
      time = begin + stay[visit]!;
      leaves[visit] = time;
      // The way back over the day needs this leg again.
      latest[visit] = minutes;
      busy += minutes + stay[visit]!;
      if (walkedOf) walked += walkedOf(here, visit);
      worth += tables.worth[visit]!;
      cost += costs[here * width + visit]! * (at > 0 ? 1 : this.transferShare);
      here = visit;
    }
    let onward = 0;
    // An empty day of a journey leaves the way to the end to another day.
    if (length > 0 || !tables.problem.journey) {
      onward = travel(here, end);
      busy += onward;
      if (walkedOf) walked += walkedOf(here, end);
      cost += costs[here * width + end]!;
    } else if (day === tables.problem.journey.earliestEndDay)
      cost += costs[here * width + end]!;
    const isOver =
      time + onward > route.until ||
      busy > route.mostBusy ||
      walked > route.mostWalked ||
      (hasOrderRules && length > 0 && !tables.mayFollow(here, NONE));
    if (isOver && fault === NONE && length > 0) fault = length;

    let arriveBy = route.until;
    let room = 0;
    for (let at = length - 1; at >= 0; at--) {
      const visit = visits[at]!;
      const spare = arriveBy - onward - leaves[visit]!;
      if (spare > room) room = spare;
      arriveBy = tables.latestBegin(
        day,
        visit,
        arriveBy - onward - stay[visit]!,
      );
      onward = latest[visit]!;
      latest[visit] = arriveBy;
    }
    room = Math.max(room, arriveBy - onward - route.from);
    route.room = Math.min(room, route.mostBusy - busy) + ROUNDING;

    cost += this.evenness * busy * busy;
    this.worth += worth - route.worth;
    this.cost += cost - route.cost;
    this.faultCount += Number(fault !== NONE) - Number(route.fault !== NONE);
    route.busy = busy;
    route.walked = walked;
    route.worth = worth;
    route.cost = cost;
    route.fault = fault;
    route.timedCount = timedCount;
    tables.steps += 4 * length + 4;
  }
}
