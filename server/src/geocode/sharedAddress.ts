import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import { type Phrase, runsOf, withFewerNumbers } from "./phrase";
import { contextOf, rateMatch, WHOLE_NAME } from "./rateMatch";
import {
  type IndexRow,
  LEAST_PLACE_WEIGHT,
  type PlaceIndex,
} from "./repository";
import { isHouseNumber, isKindOfPlace, isPostcode } from "./terms";

/** A link's position can be this far from its place. */
const HINT_METERS = 12_000;
/** The name, then parts that may be the building or the street. */
const LEADING_PARTS = 4;
const LONGEST_NAME = 6;

export interface Match {
  row: IndexRow;
  quality: number;
}

const isNumber = (term: string) => isHouseNumber(term) || isPostcode(term);
const isOnAStreet = ({ hit }: IndexRow) =>
  hit.kind === "street" || hit.kind === "address";

/** Whether it lies in a town that the address names, or close to the link's position. */
export const isInReach = (row: IndexRow, address: string[], near?: LatLng) =>
  (near && distanceMeters(near, row.hit) < HINT_METERS) ||
  row.towns.some(town => town.split(" ").every(term => address.includes(term)));

/** A match of the first part counts for less than one of all that was typed. */
export const asPartOfQuery = ({ row, quality }: Match): Match => ({
  row,
  quality: quality * 0.75,
});

/** Map apps lengthen names: "Nobu Fairmont Monte Carlo" is mapped as "Nobu". */
function namedWithin(index: PlaceIndex, { terms }: Phrase): Match[] {
  return runsOf(terms, LONGEST_NAME).flatMap(run => {
    if (run.length === terms.length || run.every(isKindOfPlace)) return [];
    const before = terms.slice(0, terms.indexOf(run[0] ?? ""));
    if (run.length === 1 && !before.every(isKindOfPlace)) return [];
    return index
      .named(run)
      .filter(row => !isOnAStreet(row) && !row.towns.includes(run.join(" ")))
      .map(row => ({ row, quality: 3 + (3 * run.length) / terms.length }));
  });
}

/** In Spain and Italy the number is a part of its own: "Via Roma, 12". */
function withItsNumber(parts: Phrase[], at: number): Phrase {
  const numbers = [parts[at - 1], parts[at + 1]]
    .map(part => part?.terms ?? [])
    .filter(terms => terms.length === 1 && terms.every(isHouseNumber));
  return { terms: [...(parts[at]?.terms ?? []), ...(numbers[0] ?? [])] };
}

/**
 * A shared address has words that the map lacks, so each of its parts is
 * looked for alone, in the town that it gives or close to the link's position.
 */
export function matchSharedAddress(
  index: PlaceIndex,
  parts: Phrase[],
  near?: LatLng,
): Match[] {
  const all = parts.flatMap(part => part.terms);
  return parts.slice(0, LEADING_PARTS).flatMap((part, at) => {
    const later = parts.slice(at + 1).map(({ terms }) => terms);
    const address = parts.length > 1 ? later.flat() : all;
    const towns = later
      .slice(-3)
      .map(terms => terms.filter(term => !isNumber(term)))
      .filter(terms => terms.length > 0);

    const phrase = withItsNumber(parts, at);
    const matches = withFewerNumbers(phrase)
      .filter(({ terms }) => !terms.every(isNumber))
      .flatMap(each => index.holding(each, near, towns))
      .map(row => ({ row, quality: rateMatch(row, phrase) }));
    const found =
      at === 0
        ? [...matches.map(asPartOfQuery), ...namedWithin(index, part)]
        : // The building or the street is less than any match of the name.
          matches
            .filter(
              ({ row, quality }) =>
                quality >= WHOLE_NAME - 1 &&
                (isOnAStreet(row) || row.weight >= LEAST_PLACE_WEIGHT) &&
                !row.towns.includes(part.terms.join(" ")),
            )
            .map(({ row }) => ({
              row,
              quality:
                row.hit.kind === "address" ? 3 : isOnAStreet(row) ? 1 : 0.5,
            }));

    return found
      .filter(
        ({ row, quality }) =>
          quality > 0 &&
          row.hit.kind !== "town" &&
          isInReach(row, address, near),
      )
      .map(({ row, quality }) => {
        const context = contextOf(row);
        const agreed = address.filter(term => context.includes(` ${term} `));
        return {
          row,
          quality: quality + agreed.length / Math.max(1, address.length),
        };
      });
  });
}
