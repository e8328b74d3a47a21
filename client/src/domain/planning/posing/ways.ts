import {
  EARTH_RADIUS_METERS,
  type LatLng,
  toVector,
} from "@saved-places/common/geo";
import { estimateRoad, estimateTransit } from "@/domain/schedule/estimate";
import {
  defaultLegMode,
  MAX_WALK_METERS,
  type TripModes,
} from "@/domain/schedule/legs";

/** Only the town part of a leg is padded; the estimate is slow for motorways. */
const PADDED_MINUTES = 40;
/** In a walking trip, with the wait for a car. */
const LEAST_DRIVE_MINUTES = 30;
/** Distances are rounded up to this, so that few ways need working out. */
const STEP_METERS = 20;
/** The solver weighs cost against minutes. This lies between a walk's and a drive's. */
const COST_PER_METER = 0.006;
/** What a ridden metre counts in a walking trip, so that outliers are not walked to. */
const RIDDEN_SHARE = 0.9;
/** The first term by which an arc is longer than its chord. */
const BULGE = 1 / (24 * EARTH_RADIUS_METERS * EARTH_RADIUS_METERS);

export interface Way {
  minutes: number;
  walkedMeters: number;
}

/**
 * Quick figures for legs that do not exist yet, between points by their index.
 * `padding` is how much longer than its estimate a real road may turn out. A
 * leg is ridden from the same distance as a transfer.
 */
export function waysAmong(
  points: readonly LatLng[],
  modes: TripModes,
  padding: number,
) {
  // Sines differ between engines in their last digit; whole metres do not.
  const vectors = points.map(point => toVector(point).map(Math.round));
  const [xs = [], ys = [], zs = []] = [0, 1, 2].map(axis =>
    vectors.map(vector => vector[axis] ?? 0),
  );
  const isWalking = modes.travelMode === "walk";
  const longestWalk = modes.longLegMode
    ? MAX_WALK_METERS.withTransit
    : MAX_WALK_METERS.transfer;
  const riddenCost = COST_PER_METER * (isWalking ? RIDDEN_SHARE : 1);
  const known = new Map<number, Way>();

  function meters(from: number, to: number) {
    const x = (xs[from] as number) - (xs[to] as number);
    const y = (ys[from] as number) - (ys[to] as number);
    const z = (zs[from] as number) - (zs[to] as number);
    const squared = x * x + y * y + z * z;
    return Math.sqrt(squared) * (1 + squared * BULGE);
  }

  function wayOver(length: number): Way {
    const mode = defaultLegMode(modes, length, true);
    if (mode === "transit")
      return { minutes: estimateTransit(length).seconds / 60, walkedMeters: 0 };
    const estimate = estimateRoad(mode, length).seconds / 60;
    const minutes =
      estimate + (padding - 1) * Math.min(estimate, PADDED_MINUTES);
    if (mode === "walk") return { minutes, walkedMeters: length * padding };
    const least = isWalking ? LEAST_DRIVE_MINUTES : 0;
    return { minutes: Math.max(minutes, least), walkedMeters: 0 };
  }

  return {
    meters,
    cost(from: number, to: number) {
      const length = meters(from, to);
      return length * (length > longestWalk ? riddenCost : COST_PER_METER);
    },
    way(from: number, to: number): Way {
      const steps = Math.ceil(meters(from, to) / STEP_METERS);
      let way = known.get(steps);
      if (way) return way;
      way = wayOver(steps * STEP_METERS);
      known.set(steps, way);
      return way;
    },
  };
}
export type Ways = ReturnType<typeof waysAmong>;
