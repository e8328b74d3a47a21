import { groupInto } from "@/domain/data/grouping";
import type { Place } from "@/domain/places/schema";
import { byPosition } from "@/domain/trips/positions";
import type { LegChoice, Trip, TripStop } from "@/domain/trips/schema";
import {
  dayClock,
  type TimedLeg,
  timeLeg,
  timeVisit,
  type Visit,
} from "./clock";
import { type RoadTimes, resolveLeg } from "./legs";
import type { ZoneOf } from "./zones";

/** What a plan depends on, besides the trip and its stops. */
export interface PlanConditions {
  roadTimes?: RoadTimes;
  /** From Settings, for days that have no start time of their own. */
  dayStartTime?: string;
  /** Without it, the whole trip is in one zone. */
  zoneOf?: ZoneOf;
}

export interface PlanContext extends PlanConditions {
  trip: Trip;
}

export interface PlannedStop {
  stop: TripStop;
  place: Place;
}

export interface TimedStop extends PlannedStop {
  /** The leg from the stop before it on the same day. */
  arrival?: TimedLeg;
  visit: Visit;
}

/** A leg, and the stop that keeps its choice. The return home has none. */
export interface LegAt {
  leg: TimedLeg;
  arriving?: TripStop;
}

/** What lies around a day's stops. */
export interface DayFrame {
  dayIndex: number;
  /** The last stop before this day, or home. */
  start?: Place;
  /** Home, on the day of the return. */
  end?: Place;
  /** For the rest of a day: when it goes on, and whether `start` is one of its stops. */
  resume?: { at: number; isFromStop: boolean };
}

export interface PlannedDay extends DayFrame {
  stops: TimedStop[];
  /** From `start` to the first stop. It is not in the total. */
  transfer?: TimedLeg;
  returnHome?: TimedLeg;
  startsAt: number;
  endsAt: number;
  /** Stays and legs, with neither the transfer nor any waiting. */
  totalSeconds: number;
  walkingSeconds: number;
  walkingMeters: number;
  hasEstimate: boolean;
}

export interface TripPlan extends PlanContext {
  home?: Place;
  days: PlannedDay[];
  backup: PlannedStop[];
}

/** The legs that count towards a day's total. */
export function countedLegs(
  day: Pick<PlannedDay, "stops" | "returnHome">,
): TimedLeg[] {
  return [...day.stops.map(({ arrival }) => arrival), day.returnHome].filter(
    leg => leg !== undefined,
  );
}

function totals(day: Pick<PlannedDay, "stops" | "returnHome">) {
  const sums = {
    totalSeconds: 0,
    walkingSeconds: 0,
    walkingMeters: 0,
    hasEstimate: false,
  };
  for (const { stop } of day.stops) sums.totalSeconds += stop.dwellMinutes * 60;
  for (const leg of countedLegs(day)) {
    sums.totalSeconds += leg.seconds;
    sums.hasEstimate ||= leg.isEstimate;
    if (leg.mode !== "walk") continue;
    sums.walkingSeconds += leg.seconds;
    sums.walkingMeters += leg.meters;
  }
  return sums;
}

/** Every leg that a day shows. */
export const shownLegs = (day: PlannedDay) =>
  day.transfer ? [day.transfer, ...countedLegs(day)] : countedLegs(day);

/** The leg that arrives at a day's stop, which for the first may be the transfer. */
export const legTo = (day: PlannedDay, index: number) =>
  day.stops[index]?.arrival ?? (index === 0 ? day.transfer : undefined);

export const secondsWithTransfer = (day: PlannedDay) =>
  day.totalSeconds + (day.transfer?.seconds ?? 0);

export const walkingMetersWithTransfer = (day: PlannedDay) =>
  day.walkingMeters + (day.transfer?.mode === "walk" ? day.transfer.meters : 0);

/** The stop at which the traveler sleeps after these. */
export function hotelOf<Stop extends PlannedStop>(stops: readonly Stop[] = []) {
  const last = stops.at(-1);
  return last?.stop.isOvernight ? last : undefined;
}

export const stopsOf = (
  plan: TripPlan,
  dayIndex: number | null,
): PlannedStop[] =>
  dayIndex === null ? plan.backup : (plan.days[dayIndex]?.stops ?? []);

/** A day's legs, times and totals, with these stops in this order. */
export function planDay(
  context: PlanContext,
  { dayIndex, start, end, resume }: DayFrame,
  entries: readonly PlannedStop[],
): PlannedDay {
  const { trip, roadTimes } = context;
  const clock = dayClock(context, dayIndex);
  const startsAt = resume?.at ?? clock.startsAt;
  let now = startsAt;
  let here = start;

  function travel(to: Place, isTransfer: boolean, choice?: LegChoice) {
    const from = here;
    here = to;
    if (!from || (isTransfer && from.id === to.id)) return undefined;
    const leg = timeLeg(
      clock,
      resolveLeg(trip, { from, to, choice, isTransfer }, roadTimes),
      now,
    );
    now = leg.arrivesAt;
    return leg;
  }

  let transfer: TimedLeg | undefined;
  const stops = entries.map(({ stop, place }, index): TimedStop => {
    const isTransfer = index === 0 && !resume?.isFromStop;
    const leg = travel(place, isTransfer, stop.arrivalLeg);
    if (isTransfer) transfer = leg;
    const visit = timeVisit(clock, stop, place, now);
    now = visit.leavesAt;
    return { stop, place, arrival: isTransfer ? undefined : leg, visit };
  });
  const returnHome = end && travel(end, true, trip.returnLeg);
  return {
    dayIndex,
    start,
    end,
    resume,
    stops,
    transfer,
    returnHome,
    startsAt,
    endsAt: now,
    ...totals({ stops, returnHome }),
  };
}

/** The last day that has stops or, after a night at a hotel, the morning after. */
function returnDayIndex(lists: readonly (readonly PlannedStop[])[]) {
  let last = lists.length - 1;
  while (lists[last]?.length === 0) last--;
  return hotelOf(lists[last]) && last + 1 < lists.length ? last + 1 : last;
}

/** Every day of a trip with these lists of stops, each starting where the last ended. */
export function planDays(
  context: PlanContext & { home?: Place },
  lists: readonly (readonly PlannedStop[])[],
  /** Days from the same context, each reused if its list and its ends are the same. */
  known: readonly PlannedDay[] = [],
): PlannedDay[] {
  const { home } = context;
  const returnsOn = returnDayIndex(lists);
  let start = home;
  return lists.map((entries, dayIndex) => {
    const end = dayIndex === returnsOn ? home : undefined;
    const old = known[dayIndex];
    const day =
      old?.stops === entries && old.start === start && old.end === end
        ? old
        : planDay(context, { dayIndex, start, end }, entries);
    start = entries.at(-1)?.place ?? start;
    return day;
  });
}

/** The same stops, worked out again with other road times or other fields of the trip. */
export function planWith(
  plan: TripPlan,
  changes: Partial<PlanContext>,
): TripPlan {
  const context = { ...plan, ...changes };
  const lists = plan.days.map(day => day.stops);
  return { ...context, days: planDays(context, lists) };
}

/** Lays a trip's stops out as days, with their legs, times and totals. */
export function planTrip(
  trip: Trip,
  stops: readonly TripStop[],
  placesById: ReadonlyMap<string, Place>,
  { roadTimes, dayStartTime, zoneOf }: PlanConditions = {},
  /** From the same trip and conditions. Its days that have not changed are kept. */
  earlier: readonly PlannedDay[] = [],
): TripPlan {
  const lists = groupInto(stops, stop => stop.dayIndex);
  const listAt = (dayIndex: number | null): PlannedStop[] =>
    (lists.get(dayIndex) ?? []).sort(byPosition).flatMap(stop => {
      const place = placesById.get(stop.placeId);
      return place ? [{ stop, place }] : [];
    });
  const home =
    trip.isRoundTrip && trip.homePlaceId
      ? placesById.get(trip.homePlaceId)
      : undefined;
  const context = { trip, home, roadTimes, dayStartTime, zoneOf };
  const dayLists = Array.from({ length: trip.dayCount }, (_, dayIndex) => {
    const [list, old] = [listAt(dayIndex), earlier[dayIndex]?.stops];
    const isSame =
      old?.length === list.length &&
      old.every(
        ({ stop, place }, at) =>
          stop === list[at]?.stop && place === list[at].place,
      );
    return isSame ? old : list;
  });
  const days = planDays(context, dayLists, earlier);
  return { ...context, days, backup: listAt(null) };
}
