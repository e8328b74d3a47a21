import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import { mapAppOf, parseLink } from "@saved-places/common/links/link";
import { type Change, editRecords } from "@/domain/data/change";

/** Beyond the worst feature id, with room for a pin at a town's centre. */
const NEAR_METERS = 15_000;
/** These lead to a page of Google Search, which never gives a position. */
const SEARCH_PAGE = /^(?:share\.google|g\.co|.*\/search$)/;

/** A place whose pin is in doubt, or that has none yet. */
export interface Unsettled {
  name?: string;
  address?: string;
  sourceUrl?: string;
  point?: LatLng;
}

/** Where the map app's own page says that a place is. */
export interface Spot {
  point: LatLng;
  name?: string;
  address?: string;
  city?: string;
  countryCode?: string;
}

/** The place's own link, or else a search for its name and address. */
export function pageToOpen({
  name,
  address,
  sourceUrl = "",
}: Unsettled): string | undefined {
  const link = parseLink(sourceUrl);
  const own =
    link &&
    `https://${link.host}${link.path}${link.search && `?${link.search}`}`;
  if (link && mapAppOf(own) && !SEARCH_PAGE.test(link.host + link.path))
    return own;
  const query = [name, address].filter(Boolean).join(", ");
  return query
    ? `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(query)}`
    : undefined;
}

/** The page may go only to its own map app's hosts, consent pages among them. */
export const mayVisit = (url: string, page: string) =>
  url === "about:blank" ||
  (/^https:/i.test(url) && mapAppOf(url) === mapAppOf(page));

export const isNearEnough = (spot: Spot, pin?: LatLng) =>
  !pin || distanceMeters(spot.point, pin) <= NEAR_METERS;

/** Makes a pin exact. Its city and country stay, unless it has moved out of them. */
export const makePinExact =
  (placeId: string, spot: Spot, { isByHand = false } = {}): Change =>
  data => ({
    ...data,
    places: editRecords(data.places, [placeId], place => {
      const isElsewhere =
        !isNearEnough(spot, place) ||
        (spot.countryCode ?? place.countryCode) !== place.countryCode;
      const hasMoved =
        spot.point.lat !== place.lat || spot.point.lng !== place.lng;
      // Only an address outranks the city of the place's true position.
      const keepsCity =
        place.city && !isElsewhere && (place.address || !hasMoved);
      return {
        lat: spot.point.lat,
        lng: spot.point.lng,
        isPinApproximate: undefined,
        ...(isByHand && hasMoved && place.sourceUrl && { isPinMoved: true }),
        address: place.address ?? spot.address,
        city: keepsCity ? place.city : (spot.city ?? place.city),
        countryCode: spot.countryCode ?? place.countryCode,
      };
    }),
  });
