import {
  countryNamed,
  isStreetLike,
  partsOfAddress,
} from "@saved-places/common/addressParts";
import {
  addressWordsOf,
  withoutSmallWords,
} from "@saved-places/common/addressWords";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";

/** Longer numbers are postcodes, and in Japan "2 Chome" is a district. */
const HOUSE_NUMBER = /^\d{1,4}[a-z]?$/;
const POSTCODE =
  /〒|\b[A-Z]{1,2}\d[A-Z\d]?(?: \d[A-Z]{2})?\b|\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b|\b(?:[A-Z]{1,2}-?)?\d{3,6}(?:[- ]\d{2,4})?(?: [A-Z]{2}\b)?/g;
const NUMBERED_AREA = /ch[oō]me|丁目|\+/i;
const PROVINCE_CODE = /(?:^| )[A-Z]{2,3}$/;

export interface Street {
  words: string[];
  numbers: string[];
}

export interface Address {
  /** Each part that may be a street, with the house numbers in it or next to it. */
  streets: Street[];
  /** The parts that may be its town, with no postcodes, the smallest first. */
  towns: string[];
  countryCode?: string;
  hasHouseNumber: boolean;
  /** Its first part, with no postcode. */
  firstLine: string;
  /** That part is a street and number, and not a numbered district: "110 00 Praha 1". */
  startsWithDoor: boolean;
}

const streetWordsOf = (text?: string) =>
  withoutSmallWords(
    addressWordsOf(text).filter(
      word => !HOUSE_NUMBER.test(word) && word !== "bis",
    ),
  );
const numbersIn = (text?: string) =>
  addressWordsOf(text).filter(word => HOUSE_NUMBER.test(word));
const isOnlyNumber = (part = "") =>
  /^(?:n[º°o.]+ ?)?\d{1,4} ?[a-z]?(?:[-/]\d+)?$/i.test(part);

export function readAddress(text = ""): Address {
  const parts = partsOfAddress(text);
  const bare = parts.map(part => part.replace(POSTCODE, "").trim());
  const towns = bare
    .filter((part, at) => !isStreetLike(part) && !isOnlyNumber(parts[at + 1]))
    .map(part => part.replace(PROVINCE_CODE, "").trim())
    .filter(Boolean);
  const streets = parts.map((part, at) => ({
    words: streetWordsOf(part),
    numbers: [
      part,
      ...[parts[at - 1], parts[at + 1]].filter(isOnlyNumber),
    ].flatMap(numbersIn),
  }));
  return {
    streets,
    towns,
    countryCode: countryNamed(bare.at(-1) ?? "") ?? countryNamed(bare[0] ?? ""),
    hasHouseNumber: bare.some(
      part => /\d/.test(part) && !NUMBERED_AREA.test(part),
    ),
    firstLine: bare[0] ?? "",
    startsWithDoor:
      towns.some(town => town !== bare[0] && !countryNamed(town)) &&
      !NUMBERED_AREA.test(parts[0] ?? "") &&
      Boolean(streets[0]?.numbers.length),
  };
}

/** Whether a part of the address has all these words: "Clichy" is in "82 Bd de Clichy". */
export function namesStreet({ streets }: Address, street: string) {
  const wanted = withoutSmallWords(addressWordsOf(street));
  return streets.some(({ words, numbers }) =>
    wanted.every(word => words.includes(word) || numbers.includes(word)),
  );
}

/** Its street, and its house number if it has one. */
function doorOf(hit: GeocodeHit): Street {
  if (hit.kind === "street")
    return { words: streetWordsOf(hit.name), numbers: [] };
  if (hit.street)
    return {
      words: streetWordsOf(hit.street),
      numbers: numbersIn(hit.houseNumber),
    };
  const line =
    hit.kind === "address" ? hit.name : hit.address.split(",", 1).join();
  const numbers = numbersIn(line.replace(POSTCODE, ""));
  return { words: numbers.length > 0 ? streetWordsOf(line) : [], numbers };
}

/** "door" is the same street and number. Undefined if either side gives no street. */
export type StreetFit =
  "door" | "street" | "other-door" | "other-street" | undefined;

export function fitStreet(
  { streets, hasHouseNumber }: Address,
  hit: GeocodeHit,
): StreetFit {
  const { words, numbers } = doorOf(hit);
  if (words.length === 0) return undefined;
  const ours = streets.find(
    street =>
      street.words.every(word => words.includes(word)) &&
      words.every(word => street.words.includes(word)),
  );
  if (!ours) return hasHouseNumber ? "other-street" : undefined;
  if (numbers.length === 0 || ours.numbers.length === 0) return "street";
  return numbers.some(number => ours.numbers.includes(number))
    ? "door"
    : "other-door";
}
