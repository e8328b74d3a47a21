// The one path from what is known of a place to its pin, for shares and imports.
import {
  locateShortCode,
  splitShortCode,
} from "@saved-places/common/coordinates";
import { findPoints, findSureMatch } from "@saved-places/common/gazetteer";
import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { isAddressFarFrom } from "@/domain/shares/placing/elsewhere";
import { readAddress } from "@/domain/shares/placing/fitAddress";
import { judgeHits } from "@/domain/shares/placing/judgeHits";
import {
  isTradeWord,
  ON_THE_SPOT_METERS,
  radiusMeters,
} from "@/domain/shares/placing/placeKinds";
import {
  fullAddress,
  prepareSought,
  type Sought,
} from "@/domain/shares/placing/sought";
import {
  HINT_REACH_METERS,
  VIEW_REACH_METERS,
} from "@/domain/shares/placing/weighHit";
import type { Clues, Placement } from "@/domain/shares/sharedPlace";
import type { Geocoder } from "@/services/geocoder";
import { findLocality } from "@/services/locality";
import {
  findSightsAround,
  findTown,
  findTownsNamed,
  loadStreets,
} from "./wellKnown";

const isExact = ({ point, isApproximate }: Placement) =>
  point !== undefined && !isApproximate;

export async function findAddressTown(clues: Clues) {
  const address = fullAddress(clues);
  // A view may be far from the address, so it only ranks namesakes.
  const near = clues.isNearAView ? undefined : clues.near;
  return address ? findTown(readAddress(address), near) : undefined;
}

/** Where streets have no names, Google's address is a plus code and a town. */
async function placeCode({
  address = "",
  near,
  isNearAView,
}: Clues): Promise<Placement | undefined> {
  const code = splitShortCode(address)?.code;
  if (!code) return undefined;
  // A short code repeats every degree, so a view or a namesake can misplace it.
  const [point, other] =
    near && !isNearAView
      ? [locateShortCode(code, near)]
      : await findPoints(address, near).catch(() => []);
  return point && { point, ...(other && { isApproximate: true }) };
}

async function placeByName({
  name,
  address,
  near,
  isNearAView,
  mustBeNear,
}: Clues): Promise<Placement | undefined> {
  if (!name || address || (near && !isNearAView)) return undefined;
  const best = await findSureMatch(name, near).catch(() => undefined);
  if (
    !best ||
    (near &&
      mustBeNear &&
      distanceMeters(near, best) > VIEW_REACH_METERS + radiusMeters(best))
  )
    return undefined;
  const { city, countryCode, isApproximate } = best;
  return { best, point: best, city, countryCode, isApproximate };
}

/** An id's position can lie across a border from the address. */
async function keepInCountry(
  placement: Placement,
  near?: LatLng,
  town?: LatLng,
) {
  if (!town || !near || placement.point !== near) return placement;
  const { countryCode = placement.countryCode } = await findLocality(near);
  return countryCode === placement.countryCode
    ? placement
    : { ...placement, point: town };
}

/** The gazetteer has no addresses, so only the map can show that a house is not the sight. */
async function isRefutedByMap(
  sight: GeocodeHit | undefined,
  { address = "" }: Clues,
  sought: Sought,
  geocoder: Geocoder,
) {
  const { near } = sought;
  if (
    !sight ||
    !sought.address?.startsWithDoor ||
    (near && distanceMeters(near, sight) <= ON_THE_SPOT_METERS)
  )
    return false;
  const { hits } = await geocoder.search(address, sight);
  return isAddressFarFrom(sight, hits, sought);
}

/**
 * Looks in the gazetteer and then, if given one and still unsure, asks the
 * geocoder. It never rejects, and with no geocoder it makes no request.
 */
export async function placeClues(
  clues: Clues,
  geocoder?: Geocoder,
): Promise<Placement> {
  const { name, address, near } = clues;
  const town = await findAddressTown(clues);
  const coded = await placeCode(clues);
  if (coded)
    return { city: town?.city, countryCode: town?.countryCode, ...coded };
  const named = await placeByName(clues);
  if (named && (isExact(named) || !geocoder)) return named;

  const centre = near && !clues.isNearAView ? near : (town ?? near);
  const sights = centre ? await findSightsAround(centre) : [];
  const around = sights.filter(
    hit => centre && distanceMeters(centre, hit) <= HINT_REACH_METERS,
  );
  const sought = prepareSought(
    town && clues.isNearAView ? { name, address } : clues,
    town,
    around,
  );
  if (sought.address) sought.streetsOf = await loadStreets();
  const mayBeTown =
    name &&
    (centre || address) &&
    !sought.address?.hasHouseNumber &&
    (sought.name.whole.length === 1 || !sought.name.whole.some(isTradeWord));
  const known = [
    ...sights,
    ...(mayBeTown ? await findTownsNamed(name, centre) : []),
  ];
  const offline = judgeHits(known, sought);
  if (
    !geocoder ||
    (isExact(offline) &&
      !(await isRefutedByMap(offline.best, clues, sought, geocoder)))
  )
    return keepInCountry(offline, near, town);

  const queries = new Set([
    [name, address].filter(Boolean).join(", "),
    centre && name,
    address,
  ]);
  const answers = await Promise.all(
    [...queries].flatMap(query =>
      query ? geocoder.search(query, centre) : [],
    ),
  );
  const online = judgeHits(
    [...known, ...answers.flatMap(({ hits }) => hits)],
    sought,
  );
  const requestFailure = answers.find(answer => answer.failure)?.failure;
  if (isExact(online)) return online;
  return {
    ...(named ?? (await keepInCountry(online, near, town))),
    requestFailure,
  };
}
