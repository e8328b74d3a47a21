import { wordsOf } from "@saved-places/common/fold";
import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";

/** Of 24 real feature ids, 21 lay within 800 m of their place. */
const HINT_REACH_METERS = 1_000;
/** A map's camera has stood up to 28 km from the place. */
const VIEW_REACH_METERS = 30_000;
const SAME_SPOT_METERS = 120;
const AREAS =
  "town city village hamlet suburb quarter neighbourhood locality street".split(
    " ",
  );
/** The short forms that are not simply the start of their word. */
const STREET_TYPES = ["bd", "blvd", "rd", "ln", "rte", "hwy", "avda"];
/** A street of one word has to keep this much of it. */
const LEAST_STEM = 5;
/** Longer numbers are postcodes. */
const HOUSE_NUMBER = /(?:^|\D)\d{1,3}(?!\d)/;

/** What a link says of a place that it gives no point for. */
export interface Sought {
  query: string;
  name?: string;
  address?: string;
  near?: LatLng;
  isNearAView?: boolean;
}

const isWithin = (part: string[], whole: string[]) =>
  part.length > 0 && part.every(word => whole.includes(word));
const isSame = (a: string[], b: string[]) => isWithin(a, b) && isWithin(b, a);

/** Map apps shorten a street's type, as in "4 High St" and "Landstr. 4". */
function isShortened(door: string[], address = "") {
  const shared = wordsOf(address);
  const [long, ...others] = door.filter(word => !shared.includes(word));
  if (!long || others.length > 0 || /\d/.test(long)) return false;
  // That word has to be the only difference: "Rue de Paris" is not "Rue Denis".
  return address.split(",").some(part => {
    const [short = "", ...rest] = wordsOf(part).filter(
      word => !door.includes(word),
    );
    return (
      rest.length === 0 &&
      short.length >= (door.length > 2 ? 2 : LEAST_STEM) &&
      (long.startsWith(short) ||
        (short[0] === long[0] && STREET_TYPES.includes(short)))
    );
  });
}

/** 2 for the place by name, 1 for its street address, 0 for anything else. */
function certainty(hit: GeocodeHit, sought: Sought): number {
  const { near, isNearAView, address } = sought;
  const meters = near ? distanceMeters(near, hit) : 0;
  const isWide = isNearAView || hit.kind === "town";
  if (meters > (isWide ? VIEW_REACH_METERS : HINT_REACH_METERS)) return 0;

  const shared = wordsOf(sought.query);
  const name = wordsOf(sought.name);
  const theirName = wordsOf(hit.name);
  const isNamesake =
    isSame(theirName, name) || isSame(wordsOf(hit.alias), name);
  // A café named after its town or street has a house number; they have none.
  if (AREAS.includes(hit.kind) && HOUSE_NUMBER.test(address ?? "")) return 0;
  if (hit.kind === "town") return isNamesake ? 2 : 0;
  // With no hint, only the town tells one High Street from another.
  if (!near && address && !isWithin(wordsOf(hit.city), shared)) return 0;
  if (hit.kind === "street") return isNamesake ? 2 : 0;
  if (hit.kind === "address") return isWithin(theirName, shared) ? 1 : 0;

  const [firstLine = ""] = hit.address.split(",");
  const door = /\d/.test(firstLine) ? wordsOf(firstLine) : [];
  if (isWithin(door, shared)) return isNamesake ? 2 : 1;
  if (isNamesake && isShortened(door, address)) return 2;
  const isOnTheSpot = near && !isNearAView && meters <= SAME_SPOT_METERS;
  // Another branch of a chain has the same name at another address.
  if (address && door.length > 0 && !isOnTheSpot) return 0;
  return isNamesake || (isOnTheSpot && isWithin(theirName, name)) ? 2 : 0;
}

/** The hits to offer, and the one that is the place if that is beyond doubt. */
export function judgeMatches(
  hits: readonly GeocodeHit[],
  sought: Sought,
): { matches: GeocodeHit[]; best?: GeocodeHit } {
  const { near, isNearAView } = sought;
  const ranked = hits
    .filter(
      (hit, index) =>
        index ===
        hits.findIndex(
          other => other.name === hit.name && distanceMeters(other, hit) < 1,
        ),
    )
    .map(hit => ({
      hit,
      score: certainty(hit, sought),
      meters: near ? distanceMeters(near, hit) : 0,
    }))
    .sort((a, b) => b.score - a.score || a.meters - b.meters);
  const [first] = ranked;
  // Words typed over a map may mean any of their hits, the nearer the likelier.
  const hasNearerRival =
    first &&
    isNearAView &&
    !sought.address &&
    first.hit.kind !== "town" &&
    ranked.some(({ meters }) => meters < first.meters - SAME_SPOT_METERS);
  const isUndoubted =
    first &&
    !hasNearerRival &&
    first.score > 0 &&
    ranked.every(
      ({ hit, score, meters }) =>
        score < first.score ||
        distanceMeters(hit, first.hit) <= SAME_SPOT_METERS ||
        (!isNearAView &&
          first.meters <= SAME_SPOT_METERS &&
          meters > 3 * first.meters),
    );
  return {
    matches: ranked.map(({ hit }) => hit),
    best: isUndoubted ? first.hit : undefined,
  };
}
