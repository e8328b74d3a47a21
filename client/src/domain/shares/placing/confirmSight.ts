// The gazetteer knows neither the café that took a sight's very name nor a
// famous café's other branches, so a name alone does not make its row sure.
import type { Word } from "@saved-places/common/gazetteer/search/commonWords";
import { distanceMeters } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { isAddressFarFrom } from "./elsewhere";
import { fitStreet, namesStreet } from "./fitAddress";
import { wordsOfName } from "./fitName";
import {
  isBusiness,
  isSettlement,
  namesKind,
  ON_THE_SPOT_METERS,
} from "./placeKinds";
import type { Sought } from "./sought";

/** No business calls itself "Kinkaku-ji" in Kyoto. */
const UNBORROWED_KINDS = [
  "temple",
  "shrine",
  "mosque",
  "synagogue",
  "cemetery",
];
/** Nor "Prado Museum", though one may be called "Prado". */
const PLAINLY_NAMED_KINDS =
  "museum gallery church library university zoo aquarium stadium station airport nationalpark".split(
    " ",
  );

/** "Rijksmuseum", "Stephansdom", "Westerkerk". */
const KIND_IN_A_WORD = /muse|dom$|kirch|kerk|kirk|kyrk/;

/** Businesses borrow "Eiffel Tower" whole, but not "Coit Tower". */
const LEAST_FAMOUS_RANK = 2;

function isBeyondBorrowing(sight: GeocodeHit, { name, streetsOf }: Sought) {
  if (UNBORROWED_KINDS.includes(sight.kind)) return true;
  const saysKind = (word: Word) =>
    namesKind(word, sight) || KIND_IN_A_WORD.test(word.text);
  if (PLAINLY_NAMED_KINDS.includes(sight.kind) && name.whole.some(saysKind))
    return true;
  return (
    (sight.rank ?? 0) > LEAST_FAMOUS_RANK &&
    !streetsOf?.(sight).length &&
    name.whole.some(word => word.senses && !word.isFiller)
  );
}

/** Its listed street, or else one that is named after it: "Wawel 5". */
function isOnItsStreet(
  sight: GeocodeHit,
  { address, name, streetsOf }: Sought,
) {
  if (!address) return false;
  const streets = streetsOf?.(sight) ?? [];
  if (streets.length > 0)
    return streets.some(street => namesStreet(address, street));
  const own = name.whole.filter(
    word => !word.senses && !name.townWords.has(word.text),
  );
  return wordsOfName(address.firstLine).some(({ text }) =>
    own.some(word => word.text === text),
  );
}

/** Whether more than its name speaks for a well-known place. `mapped` is what the backend found in that town. */
export function isSightConfirmed(
  sight: GeocodeHit,
  mapped: readonly GeocodeHit[],
  sought: Sought,
): boolean {
  const { address, near, isNearAView } = sought;
  const id = isNearAView ? undefined : near;
  if (isSettlement(sight) || isOnItsStreet(sight, sought)) return true;
  if (id && distanceMeters(id, sight) <= ON_THE_SPOT_METERS) return true;
  if (
    address?.startsWithDoor &&
    mapped.some(hit =>
      /^(door|street|other-door)$/.test(fitStreet(address, hit) ?? ""),
    )
  )
    return !isAddressFarFrom(sight, mapped, sought);
  // Whoever writes only "Café de Flore, Paris" means the famous one. An id may be any branch's.
  if (isBusiness(sight))
    return sight.kind === "hotel"
      ? !address?.startsWithDoor
      : !id && !address?.hasHouseNumber;
  return !address?.startsWithDoor || isBeyondBorrowing(sight, sought);
}
