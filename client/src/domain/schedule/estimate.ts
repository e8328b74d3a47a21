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
export function estimateLeg(
  mode: TravelMode,
  from: LatLng,
  to: LatLng,
): RouteAnswer {
  const meters = distanceMeters(from, to);
  return {
    seconds: Math.round((meters * 3.6) / KM_PER_HOUR[mode]),
    meters: Math.round(meters),
  };
}
