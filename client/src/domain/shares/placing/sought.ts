import { foldText } from "@saved-places/common/fold";
import { spell } from "@saved-places/common/gazetteer/search/spelling";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import type { Clues } from "@/domain/shares/sharedPlace";
import { type Address, readAddress } from "./fitAddress";
import { headOfName, type SoughtName, wordsOfName } from "./fitName";
import { isSettlement } from "./placeKinds";

/** Clues, made ready to be compared with many places. */
export interface Sought extends Pick<Clues, "near" | "isNearAView"> {
  name: SoughtName;
  address?: Address;
  /** The town that the address names, if it is a known one. */
  town?: GeocodeHit;
  /** The known streets of a well-known place, to hold the address against. */
  streetsOf?: (hit: GeocodeHit) => string[];
}

const NUMBERED_STREET = /^\d{1,4}[a-z]?,? \D|\D \d{1,4}[a-z]?(?:,|$)/i;

const isCalled = ({ name, otherNames = [] }: GeocodeHit, text: string) =>
  [name, ...otherNames].some(each => foldText(each) === foldText(text));

/** A link to a house gives its street and number where a name would stand. */
export const fullAddress = ({ name = "", address }: Clues) =>
  NUMBERED_STREET.test(name) &&
  !readAddress(address).hasHouseNumber &&
  (address || name.includes(","))
    ? [name, address].filter(Boolean).join(", ")
    : address;

/** `around` are the well-known places near it, whose towns and quarters a name may add. */
export function prepareSought(
  clues: Clues,
  town: GeocodeHit | undefined,
  around: readonly GeocodeHit[],
): Sought {
  const { name = "", near, isNearAView } = clues;
  const text = fullAddress(clues);
  const address = text ? readAddress(text) : undefined;
  const towns = [
    // Earlier parts may be streets and quarters that are named after the place.
    ...(address?.towns.slice(
      town
        ? Math.max(
            0,
            address.towns.findIndex(part => isCalled(town, part)),
          )
        : -2,
    ) ?? []),
    ...(town ? [town.name, ...(town.otherNames ?? [])] : []),
    ...new Set(around.map(hit => hit.city ?? "")),
  ];
  const quarters = around.filter(isSettlement).map(hit => hit.name);
  return {
    name: {
      whole: wordsOfName(name),
      head: headOfName(name),
      townWords: new Set(spell(towns.join(" "))),
      nearbyWords: new Set(spell([clues.address, ...quarters].join(" "))),
    },
    address,
    town,
    near,
    isNearAView,
  };
}
