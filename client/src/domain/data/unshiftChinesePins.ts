import { distanceMeters } from "@saved-places/common/geo";
import { readLinkOffline } from "@saved-places/common/links";
import { mapAppOf } from "@saved-places/common/links/link";
import { fromGooglePoint } from "@/domain/map/china";
import type { Place } from "@/domain/places/schema";
import type { Data } from "./data";

const SAME_POINT_METERS = 1;
/** Google writes 7 decimals, and a pin set on the map has many more. */
const isAsGoogleWrites = (degrees: number) =>
  Number(degrees.toFixed(7)) === degrees;

function unshift(place: Place): Place {
  const { sourceUrl, countryCode, isPinMoved, isPinApproximate } = place;
  if (countryCode !== "CN" || !sourceUrl || isPinMoved) return place;
  const reading = readLinkOffline(sourceUrl);
  const isGoogles =
    reading.isFromGoogle ||
    mapAppOf(`https://${sourceUrl.replace(/^https?:\/\//i, "")}`) === "google";
  if (!isGoogles) return place;
  const linked = reading.type === "place" ? reading : reading.near;
  const isUnmoved =
    isPinApproximate ||
    (linked
      ? distanceMeters(linked, place) < SAME_POINT_METERS
      : isAsGoogleWrites(place.lat) && isAsGoogleWrites(place.lng));
  if (!isUnmoved) return place;
  const { isPinApproximate: _, ...exact } = place;
  return {
    ...(reading.type === "place" ? exact : place),
    ...fromGooglePoint(place, countryCode),
  };
}

/** Format 1 kept Google's points in mainland China shifted, and only marked them. */
export const unshiftChinesePins = (data: Data): Data => ({
  ...data,
  places: data.places.map(unshift),
});
