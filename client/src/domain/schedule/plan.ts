import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import type { RouteAnswer, TravelMode } from "@saved-places/common/wire/route";
import { groupInto } from "@/domain/data/grouping";
import type { Place } from "@/domain/places/schema";
import { byPosition } from "@/domain/trips/positions";
import type { LegChoice, Trip, TripStop } from "@/domain/trips/schema";
import { estimateLeg } from "./estimate";

export const MAX_WALKING_METERS_PER_DAY = 15_000;
/** Longer transfers and returns home are driven unless the user says not. */
export const MAX_DEFAULT_WALK_METERS = 3_000;

/** Known road figures for a leg; without them it is estimated. */
export type RoadTimes = (
  mode: TravelMode,
  from: LatLng,
  to: LatLng,
) => RouteAnswer | undefined;

export interface Leg extends RouteAnswer {
  from: Place;
  to: Place;
  /** "typed" is a train or flight whose minutes the user entered. */
  mode: TravelMode | "typed";
  isEstimate: boolean;
}

export interface PlannedStop {
  stop: TripStop;
  place: Place;
  /** The leg from the stop before it on the same day. */
  arrival?: Leg;
}

export interface PlannedDay {
  dayIndex: number;
  stops: PlannedStop[];
  /** The last stop before this day, or home. */
  start?: Place;
  /** Home, on the last day that has stops. */
  end?: Place;
  /** From `start` to the first stop. It is not in the total. */
  transfer?: Leg;
  returnHome?: Leg;
  totalSeconds: number;
  walkingSeconds: number;
  walkingMeters: number;
  hasEstimate: boolean;
}

export interface TripPlan {
  trip: Trip;
  home?: Place;
  days: PlannedDay[];
  backup: PlannedStop[];
  roadTimes?: RoadTimes;
}

interface LegRequest {
  from: Place;
  to: Place;
  choice?: LegChoice;
  /** A transfer or the return home, rather than a leg between stops. */
  isTransfer?: boolean;
}

export function resolveLeg(
  tripMode: TravelMode,
  { from, to, choice, isTransfer }: LegRequest,
  roadTimes?: RoadTimes,
): Leg {
  const meters = Math.round(distanceMeters(from, to));
  const chosen = choice?.fromPlaceId === from.id ? choice : undefined;
  if (chosen && "minutes" in chosen) {
    const seconds = chosen.minutes * 60;
    return { from, to, mode: "typed", seconds, meters, isEstimate: false };
  }
  const isFar = isTransfer && meters > MAX_DEFAULT_WALK_METERS;
  const asked = chosen?.mode ?? (isFar ? "drive" : tripMode);
  const mode = asked === "transit" ? "drive" : asked;
  const known =
    meters === 0 ? { seconds: 0, meters } : roadTimes?.(mode, from, to);
  const { seconds, meters: length } = known ?? estimateLeg(mode, from, to);
  return { from, to, mode, seconds, meters: length, isEstimate: !known };
}

/** The legs that count towards a day's total. */
export function countedLegs(
  day: Pick<PlannedDay, "stops" | "returnHome">,
): Leg[] {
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

export const secondsWithTransfer = (day: PlannedDay) =>
  day.totalSeconds + (day.transfer?.seconds ?? 0);

/** The stop at which the traveler sleeps after these. */
export function hotelOf(stops: readonly PlannedStop[] = []) {
  const last = stops.at(-1);
  return last?.stop.isOvernight ? last : undefined;
}

export const stopsOf = (plan: TripPlan, dayIndex: number | null) =>
  dayIndex === null ? plan.backup : (plan.days[dayIndex]?.stops ?? []);

/** What a day would come to with these stops, in this order. */
export function planDay(
  { trip, roadTimes }: Pick<TripPlan, "trip" | "roadTimes">,
  { dayIndex, start, end }: Pick<PlannedDay, "dayIndex" | "start" | "end">,
  entries: readonly PlannedStop[],
): PlannedDay {
  const leg = (request: LegRequest) =>
    resolveLeg(trip.travelMode, request, roadTimes);
  const link = (from?: Place, to?: Place, choice?: LegChoice) =>
    from && to && from.id !== to.id
      ? leg({ from, to, choice, isTransfer: true })
      : undefined;
  const stops = entries.map(({ stop, place }, index) => {
    const from = entries[index - 1]?.place;
    return {
      stop,
      place,
      arrival: from && leg({ from, to: place, choice: stop.arrivalLeg }),
    };
  });
  const transfer = link(start, stops[0]?.place, stops[0]?.stop.arrivalLeg);
  const returnHome = link(stops.at(-1)?.place, end, trip.returnLeg);
  return {
    dayIndex,
    start,
    end,
    stops,
    transfer,
    returnHome,
    ...totals({ stops, returnHome }),
  };
}

/** Lays a trip's stops out as days, with their legs, transfers and totals. */
export function planTrip(
  trip: Trip,
  stops: readonly TripStop[],
  placesById: ReadonlyMap<string, Place>,
  roadTimes?: RoadTimes,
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
  const lastDayIndex = Math.max(...[...lists.keys()].map(day => day ?? -1));

  let start = home;
  const days = Array.from({ length: trip.dayCount }, (_, dayIndex) => {
    const end = dayIndex === lastDayIndex ? home : undefined;
    const day = planDay(
      { trip, roadTimes },
      { dayIndex, start, end },
      listAt(dayIndex),
    );
    start = day.stops.at(-1)?.place ?? start;
    return day;
  });
  return { trip, home, days, backup: listAt(null), roadTimes };
}
