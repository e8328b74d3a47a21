import { readLinkOffline } from "@saved-places/common/links";
import { mapPaced, type Pace } from "@saved-places/common/pace";
import type { LinkReading } from "@saved-places/common/wire/links";
import type { PlacedRow } from "@/domain/exchange/placedRow";
import { pointAt, type Row } from "@/domain/exchange/row";
import type { Clues, Placement } from "@/domain/shares/sharedPlace";
import type { Geocoder } from "@/services/geocoder";
import { findLocality } from "@/services/locality";
import { placeReading } from "@/services/shares/placeReading";

const NO_LINK: LinkReading = { type: "unreadable", reason: "not-a-map-link" };

/** What the row's link says, with the row's own coordinates if it has any. */
function readingOf({ link, point }: Row): LinkReading {
  const reading = link ? readLinkOffline(link) : NO_LINK;
  const { name, address, isFromGoogle } = reading;
  if (point) return { type: "place", ...point, name, address, isFromGoogle };
  return reading.type === "place" && !pointAt(reading.lat, reading.lng)
    ? { ...NO_LINK, name, address }
    : reading;
}

interface Options {
  geocoder?: Geocoder;
  /** Given for a pasted line, whose name alone may be matched. In a file, it waits. */
  hint?: Pick<Clues, "near" | "isNearAView">;
}

/** Places one row as a share is placed. With no geocoder, it makes no request. */
export async function placeRow(
  row: Row,
  { geocoder, hint }: Options = {},
): Promise<PlacedRow & Pick<Placement, "requestFailure">> {
  const reading = readingOf(row);
  const name = row.name ?? reading.name;
  // A link's text may be a name that has a comma in it.
  const address =
    row.address ??
    (reading.address && !name?.includes(reading.address)
      ? reading.address
      : undefined);
  const saysWhere = reading.type === "place" || reading.near || address;
  // A short link will tell which place is meant: a "Taj Mahal" may be a restaurant.
  const isShortLink =
    reading.type === "unreadable" && reading.reason === "offline";
  if (isShortLink || (!saysWhere && !hint)) return { ...row, name };

  const given = { name, address, ...hint };
  const placement = await placeReading(reading, geocoder, given);
  const { best, isApproximate, requestFailure } = placement;
  const point =
    placement.point && pointAt(placement.point.lat, placement.point.lng);
  const local =
    point && !(placement.city && placement.countryCode)
      ? await findLocality(point)
      : {};
  return {
    ...row,
    name,
    address: address ?? (best?.rank ? undefined : best?.address || undefined),
    point,
    isApproximate,
    best,
    city: placement.city ?? local.city,
    countryCode: placement.countryCode ?? local.countryCode,
    requestFailure,
  };
}

export const placeFileRows = (rows: readonly Row[], pace: Pace) =>
  mapPaced(rows, pace, row => placeRow(row));
