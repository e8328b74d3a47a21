import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import {
  type RouteAnswer,
  type TravelMode,
  WALKING_KM_PER_HOUR,
} from "@saved-places/common/wire/route";

const KM_PER_HOUR: Record<TravelMode, number> = {
  walk: WALKING_KM_PER_HOUR,
  drive: 40,
};

/** The straight-line figures that are shown as "≈". */
export const estimateLeg = (mode: TravelMode, from: LatLng, to: LatLng) =>
  estimateRoad(mode, distanceMeters(from, to));

export function estimateRoad(mode: TravelMode, meters: number): RouteAnswer {
  return {
    seconds: Math.round((meters * 3.6) / KM_PER_HOUR[mode]),
    meters: Math.round(meters),
  };
}

const TRANSIT = {
  waitSeconds: 600,
  townMeters: 10_000,
  townKmPerHour: 20,
  beyondKmPerHour: 80,
};

/** A wait, then a slow stretch through town, then a quick one. No timetable is known. */
export function estimateTransit(straightMeters: number): RouteAnswer {
  const inTown = Math.min(straightMeters, TRANSIT.townMeters);
  return {
    seconds: Math.round(
      TRANSIT.waitSeconds +
        (inTown * 3.6) / TRANSIT.townKmPerHour +
        ((straightMeters - inTown) * 3.6) / TRANSIT.beyondKmPerHour,
    ),
    meters: Math.round(straightMeters),
  };
}
