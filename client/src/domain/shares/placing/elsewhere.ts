// Signs that a place with the right name is not the one that was shared.
import { spell } from "@saved-places/common/gazetteer/search/spelling";
import { distanceMeters } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { fitStreet } from "./fitAddress";
import { wordsOfName } from "./fitName";
import { isTradeWord, radiusMeters } from "./placeKinds";
import type { Sought } from "./sought";

/** A sight's door can be this far outside it. */
const FORECOURT_METERS = 150;
/** The backend gives the middle of a street's nearest stretch, of at most twice this. */
const HALF_STRETCH_METERS = 600;
const DOORLESS_KINDS = ["bridge", "square", "street"];
const STATION_WORDS = new Set(
  spell("station underground gare stazione estacion estacao bahnhof"),
);

/** Whether the map has the address's door, or else its street, and only far from this place. */
export function isAddressFarFrom(
  place: GeocodeHit,
  hits: readonly GeocodeHit[],
  { address }: Sought,
): boolean {
  if (!address?.startsWithDoor) return false;
  const metersTo = (...fits: string[]) =>
    Math.min(
      ...hits
        .filter(hit => fits.includes(fitStreet(address, hit) ?? ""))
        .map(hit => distanceMeters(hit, place) - radiusMeters(place)),
    );
  const toDoor = metersTo("door");
  if (toDoor < Infinity) return toDoor > FORECOURT_METERS;
  const toStreet = metersTo("street", "other-door");
  return toStreet < Infinity && toStreet > HALF_STRETCH_METERS;
}

/** Whether the address is a station's, or a house's where the sight is a bridge or a square. */
export function isAddressOfOtherKind(
  sight: GeocodeHit,
  { address, name }: Sought,
): boolean {
  if (!address || sight.kind === "station") return false;
  const ownWords = [sight.name, ...(sight.otherNames ?? [])]
    .flatMap(wordsOfName)
    .concat(name.whole);
  const words = wordsOfName(address.firstLine);
  const isOwn = (text: string) => ownWords.some(own => own.text === text);
  if (words.some(({ text }) => STATION_WORDS.has(text) && !isOwn(text)))
    return true;
  return (
    DOORLESS_KINDS.includes(sight.kind) &&
    // In Japan every plot has a number.
    sight.countryCode !== "JP" &&
    address.startsWithDoor &&
    !words.some(
      ({ text, senses }) =>
        !senses && (isOwn(text) || name.townWords.has(text)),
    )
  );
}

/** "Hotel Rosa" and "Hotel Rosa & Spa" are often two houses of one owner. */
export function mayBeSister(hit: GeocodeHit, { name }: Sought): boolean {
  const ours = name.whole.filter(isTradeWord).length;
  const theirs = wordsOfName(hit.name).filter(isTradeWord).length;
  return ours > 0 && theirs > 0 && ours !== theirs;
}
