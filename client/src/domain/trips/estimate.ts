import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import type { RouteAnswer, TravelMode } from "@saved-places/common/wire/route";

const KM_PER_HOUR: Record<TravelMode, number> = { walk: 4.8, drive: 40 };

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
