// From what a link says to a pin. A link with no point of its own goes on to `placeClues`.
import { splitShortCode } from "@saved-places/common/coordinates";
import type { LatLng } from "@saved-places/common/geo";
import type { LinkReading } from "@saved-places/common/wire/links";
import { fromGooglePoint, mayBeInChina } from "@/domain/map/china";
import type { Clues, Placement } from "@/domain/shares/sharedPlace";
import type { Geocoder } from "@/services/geocoder";
import { findLocality } from "@/services/locality";
import { findAddressTown, placeClues } from "./placeClues";

/** Google's point in China, put right. Without the borders it cannot be trusted. */
async function correctPoint(
  point: LatLng,
  isFromGoogle?: boolean,
): Promise<Placement> {
  if (!isFromGoogle || !mayBeInChina(point)) return { point };
  const { countryCode } = await findLocality(point);
  return countryCode
    ? { point: fromGooglePoint(point, countryCode) }
    : { point, isApproximate: true };
}

/** Places what a link says. `given` fills in what the link itself lacks. */
export async function placeReading(
  reading: LinkReading,
  geocoder?: Geocoder,
  given: Clues = {},
): Promise<Placement> {
  const name = reading.name ?? given.name;
  const address = reading.address ?? given.address;
  if (reading.type === "place") {
    const point = { lat: reading.lat, lng: reading.lng };
    const town = await findAddressTown({ address, near: point });
    return {
      city: town?.city,
      countryCode: town?.countryCode,
      ...(await correctPoint(point, reading.isFromGoogle)),
    };
  }
  const { near, isNearAView } = reading.near ? reading : given;
  const hint =
    near &&
    (await correctPoint(near, reading.near && reading.isFromGoogle)).point;
  const placement = await placeClues(
    {
      name,
      address,
      near: hint,
      isNearAView,
      mustBeNear: reading.near !== undefined,
    },
    geocoder,
  );
  // An id may be any namesake's: a "Taj Mahal" is as often a restaurant.
  const hasOnlyId =
    reading.type === "lookup"
      ? reading.hasOnlyId
      : reading.reason === "no-place";
  if (hasOnlyId && !reading.near && !address && placement.best)
    return { matches: [placement.best, ...(placement.matches ?? [])] };
  // Google works out its plus codes from its own, shifted points.
  const isCoded =
    placement.point && !placement.best && splitShortCode(address ?? "");
  return placement.point && isCoded
    ? {
        ...placement,
        ...(await correctPoint(placement.point, reading.isFromGoogle)),
      }
    : placement;
}
