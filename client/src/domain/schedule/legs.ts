import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import type { RouteAnswer, TravelMode } from "@saved-places/common/wire/route";
import type { Place } from "@/domain/places/schema";
import type { LegChoice, Trip } from "@/domain/trips/schema";
import { estimateLeg, estimateTransit } from "./estimate";

/** The longest legs that are walked unless the user chooses otherwise. */
export const MAX_WALK_METERS = {
  withTransit: 2_000,
  transfer: 3_000,
  betweenStops: 50_000,
};

export type LegMode = TravelMode | "transit";
export type TripModes = Pick<Trip, "travelMode" | "longLegMode">;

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
  mode: LegMode | "typed";
  isEstimate: boolean;
  /** An estimate only because a pin is approximate: the router has no more to say. */
  hasRoadTime?: boolean;
  label?: string;
  departureTime?: string;
}

interface LegRequest {
  from: Place;
  to: Place;
  choice?: LegChoice;
  /** A transfer or the return home, rather than a leg between stops. */
  isTransfer?: boolean;
}

/** How a trip covers this straight-line distance when the user has not chosen. */
export function defaultLegMode(
  { travelMode, longLegMode }: TripModes,
  meters: number,
  isTransfer = false,
): LegMode {
  if (travelMode === "drive") return "drive";
  if (longLegMode)
    return meters > MAX_WALK_METERS.withTransit ? longLegMode : "walk";
  const longestWalk = isTransfer
    ? MAX_WALK_METERS.transfer
    : MAX_WALK_METERS.betweenStops;
  return meters > longestWalk ? "drive" : "walk";
}

/** The user's choice for a leg holds only while it starts at the same place. */
export const choiceFrom = (from: Place, choice?: LegChoice) =>
  choice?.fromPlaceId === from.id ? choice : undefined;

const BETWEEN_EXACT_PINS = { isEstimate: false };
const TO_APPROXIMATE_PIN = { isEstimate: true, hasRoadTime: true };

/** A leg's figures by one mode. Transit is always an estimate. */
export function legBy(
  mode: LegMode,
  from: Place,
  to: Place,
  roadTimes?: RoadTimes,
  straightMeters = distanceMeters(from, to),
): Leg {
  const certainty =
    from !== to && (from.isPinApproximate || to.isPinApproximate)
      ? TO_APPROXIMATE_PIN
      : BETWEEN_EXACT_PINS;
  if (Math.round(straightMeters) === 0)
    return { from, to, mode, seconds: 0, meters: 0, ...certainty };
  const known = mode === "transit" ? undefined : roadTimes?.(mode, from, to);
  const { seconds, meters } =
    known ??
    (mode === "transit"
      ? estimateTransit(straightMeters)
      : estimateLeg(mode, from, to));
  return known
    ? { from, to, mode, seconds, meters, ...certainty }
    : { from, to, mode, seconds, meters, isEstimate: true };
}

export function resolveLeg(
  modes: TripModes,
  { from, to, choice, isTransfer }: LegRequest,
  roadTimes?: RoadTimes,
): Leg {
  const meters = distanceMeters(from, to);
  const chosen = choiceFrom(from, choice);
  if (chosen && "minutes" in chosen)
    return {
      from,
      to,
      mode: "typed",
      seconds: chosen.minutes * 60,
      meters: Math.round(meters),
      isEstimate: false,
      label: chosen.label,
      departureTime: chosen.departureTime,
    };
  const mode =
    chosen?.mode ?? defaultLegMode(modes, Math.round(meters), isTransfer);
  return legBy(mode, from, to, roadTimes, meters);
}

/** The clock runs in whole minutes, so that the times on screen add up. */
export const legMinutes = ({ seconds }: Pick<Leg, "seconds">) =>
  Math.round(seconds / 60);

/** Whether a router can give this mode's real figures. */
export const isRoadMode = (mode: Leg["mode"]): mode is TravelMode =>
  mode === "walk" || mode === "drive";
