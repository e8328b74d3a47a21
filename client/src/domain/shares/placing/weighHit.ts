import { countryNamed } from "@saved-places/common/addressParts";
import { foldText } from "@saved-places/common/fold";
import { distanceMeters } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { fitStreet, type StreetFit } from "./fitAddress";
import { fitName, NAME_FIT, type NameFit } from "./fitName";
import {
  isSettlement,
  isWellKnown,
  ON_THE_SPOT_METERS,
  radiusMeters,
} from "./placeKinds";
import type { Sought } from "./sought";

/** The worst of 54 real feature ids lay 9.8 km from its place. */
export const HINT_REACH_METERS = 11_000;
/** A map's camera has stood up to 28 km from the place. */
export const VIEW_REACH_METERS = 30_000;
const TOWN_CENTRE_METERS = 700;

/** One place, weighed against the clues. */
export interface Candidate {
  hit: GeocodeHit;
  name: NameFit;
  street: StreetFit;
  /** False only if it is known to lie outside the address's town. */
  isInTown: boolean;
  isOnTheSpot: boolean;
  metersFromHint: number;
}

function isInTown(
  hit: GeocodeHit,
  { address, town, near, isNearAView }: Sought,
): boolean {
  if (!address) return true;
  const countryCode = town?.countryCode ?? address.countryCode;
  if (countryCode && hit.countryCode && countryCode !== hit.countryCode)
    return false;
  if (hit.isTown || (isSettlement(hit) && hit.city === hit.name)) return true;
  const named = [...address.towns, town?.city ?? ""].map(foldText);
  if (hit.city && named.includes(foldText(hit.city))) return true;
  if (!town)
    return (
      address.towns.every(countryNamed) || (near !== undefined && !isNearAView)
    );
  const isCityState = countryNamed(town.name) === countryCode;
  return (
    isCityState || !hit.city || distanceMeters(town, hit) <= TOWN_CENTRE_METERS
  );
}

/** None if it has neither the name nor the street, or is out of reach. */
export function weighHit(hit: GeocodeHit, sought: Sought): Candidate[] {
  const { near, isNearAView, address, town } = sought;
  const name =
    hit.kind === "address" ? NAME_FIT.none : fitName(sought.name, hit);
  const street =
    address && !isWellKnown(hit) ? fitStreet(address, hit) : undefined;
  if (!name && street !== "door" && street !== "street") return [];
  const centre = near ?? town;
  const metersFromHint = centre ? distanceMeters(centre, hit) : 0;
  const isHinted = near !== undefined && !isNearAView;
  const reach = isHinted && !hit.isTown ? HINT_REACH_METERS : VIEW_REACH_METERS;
  if (metersFromHint > reach + radiusMeters(hit)) return [];
  const isOnTheSpot = isHinted && metersFromHint <= ON_THE_SPOT_METERS;
  return [
    {
      hit,
      name,
      street,
      isInTown: isInTown(hit, sought),
      isOnTheSpot,
      metersFromHint,
    },
  ];
}
