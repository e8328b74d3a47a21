import { chordMeters, toVector, type Vector } from "@saved-places/common/geo";
import type { Place } from "@/domain/places/schema";
import { type Leg, MAX_WALK_METERS, resolveLeg } from "@/domain/schedule/legs";
import type { TripPlan } from "@/domain/schedule/plan";
import {
  DEFAULT_DWELL_MINUTES,
  type LegChoice,
  type TripStop,
} from "@/domain/trips/schema";

/** Only the town part of a leg is padded; the estimate is slow for motorways. */
const PADDED_SECONDS = 2_400;
const UNPADDED_FROM_SECONDS = 7_200;
/** In a walking trip, with the wait for a car. Less would make zigzags pay. */
const LEAST_DRIVE_SECONDS = 1_800;
/** What a driven metre counts there, so that outliers are reached by car. */
const DRIVEN_SHARE = 0.7;
/** Added to any way that would undo a train or flight that the user typed. */
export const BROKEN_TIE_METERS = 1e12;
export const TOWN_METERS = 20_000;
const HOTEL_TOWN_METERS = 30_000;

/** A stop, an idea or home, as Fill days sees it. */
export interface Visit {
  id: number;
  place: Place;
  at: Vector;
  stop?: TripStop;
  isIdea: boolean;
  staySeconds: number;
  choice?: LegChoice;
  /** What it follows now, and the leg from there, if it is scheduled. */
  follows?: Visit;
  leg?: Leg;
}

export interface Hop {
  seconds: number;
  walkedMeters: number;
  /** To be kept on the arriving stop: a drive, or a train that is carried over. */
  choice?: LegChoice;
}

/**
 * A train typed from one hotel to the next would leave its day empty, so ideas
 * in the new hotel's town may come between. The train then ends at the first.
 */
export function mayTakeTrainOf(hotel: Visit, idea: Visit): boolean {
  const { stop, leg, at } = hotel;
  if (leg?.mode !== "typed" || !stop?.isOvernight || stop.position > 0)
    return false;
  return (
    idea.isIdea &&
    chordMeters(idea.at, at) <= Math.min(HOTEL_TOWN_METERS, leg.meters / 4)
  );
}

/** `padding` is how much longer than its estimate a real road may turn out. */
export function modelTrip(plan: TripPlan, limitHours: number, padding: number) {
  const { trip, home, roadTimes } = plan;
  const limitSeconds = limitHours * 3600;
  let count = 0;
  const visit = (
    place: Place,
    stop?: TripStop,
    rest?: Partial<Visit>,
  ): Visit => ({
    id: count++,
    place,
    at: toVector(place),
    stop,
    isIdea: stop?.dayIndex === null,
    staySeconds: (stop?.dwellMinutes ?? 0) * 60,
    choice: stop?.arrivalLeg,
    ...rest,
  });

  const start = home && visit(home);
  let follows = start;
  const fixed = plan.days.map(day =>
    day.stops.map(({ place, stop, arrival }) => {
      follows = visit(place, stop, { follows, leg: arrival ?? day.transfer });
      return follows;
    }),
  );
  const returnHome = plan.days.find(day => day.returnHome)?.returnHome;
  const end =
    home &&
    visit(home, undefined, {
      follows,
      leg: returnHome,
      choice: trip.returnLeg,
    });
  // A night that lost its day is not a sight to fit in.
  const ideas = plan.backup
    .filter(({ stop }) => !stop.isOvernight)
    .map(({ place, stop }) => visit(place, stop));

  const successors = new Map(fixed.flat().map(each => [each.follows, each]));
  const hops = new Map<number, Hop>();
  function hop(from: Visit, to: Visit): Hop {
    const key = from.id * count + to.id;
    const known = hops.get(key);
    if (known) return known;
    const next = successors.get(from);
    const carried = next && mayTakeTrainOf(next, to) ? next : undefined;
    const kept = to.follows === from ? to.leg : carried?.leg;
    const leg =
      kept ??
      resolveLeg(
        trip,
        { from: from.place, to: to.place, choice: to.choice, isTransfer: true },
        roadTimes,
      );
    const extra =
      leg.isEstimate && leg.seconds < UNPADDED_FROM_SECONDS ? padding - 1 : 0;
    const isChosen = to.choice?.fromPlaceId === from.place.id;
    const isFar =
      !kept && !isChosen && trip.travelMode === "walk" && leg.mode === "drive";
    const seconds = leg.seconds + extra * Math.min(leg.seconds, PADDED_SECONDS);
    const found: Hop = {
      seconds: isFar ? Math.max(seconds, LEAST_DRIVE_SECONDS) : seconds,
      walkedMeters: leg.mode === "walk" ? leg.meters * (1 + extra) : 0,
      choice: isFar
        ? { fromPlaceId: from.place.id, mode: "drive" }
        : carried?.choice,
    };
    hops.set(key, found);
    return found;
  }

  /** A transfer or return that leaves no time for one stop is a flight, really. */
  function linkSeconds(from?: Visit, to?: Visit): number {
    const seconds = from && to ? hop(from, to).seconds : 0;
    return seconds + DEFAULT_DWELL_MINUTES * 60 > limitSeconds ? 0 : seconds;
  }

  const farShare = trip.travelMode === "walk" ? DRIVEN_SHARE : 1;

  /** The distance that the plan is judged by. An open end costs nothing. */
  function span(from?: Visit, to?: Visit): number {
    if (!from || !to) return 0;
    if (
      to.leg?.mode === "typed" &&
      to.follows !== from &&
      !mayTakeTrainOf(to, from)
    )
      return BROKEN_TIE_METERS;
    const meters = chordMeters(from.at, to.at);
    return meters > MAX_WALK_METERS.transfer ? meters * farShare : meters;
  }

  const detour = (from: Visit | undefined, via: Visit, to?: Visit) =>
    span(from, via) + span(via, to) - span(from, to);

  return {
    fixed,
    ideas,
    start,
    end,
    limitSeconds,
    hop,
    linkSeconds,
    span,
    detour,
  };
}
export type FillModel = ReturnType<typeof modelTrip>;

export const endsAtHotel = (day: readonly Visit[]) =>
  day[day.length - 1]?.stop?.isOvernight === true;
