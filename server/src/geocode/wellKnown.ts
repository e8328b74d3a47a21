import { findByName } from "@saved-places/common/gazetteer";
import type { LatLng } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { rowOf } from "./indexWriter";
import { phraseOf } from "./phrase";
import { rateMatch, WHOLE_NAME } from "./rateMatch";
import { asPartOfQuery, isInReach, type Match } from "./sharedAddress";
import { termsOf } from "./terms";

/** The gazetteer also forgives a slip, which counts as a weak match. */
const WEAK_MATCH = 3;
const FIRST_HIT_LEAD = 1.5;

/** A world-famous sight weighs as much as a city of three million. */
const weightOf = ({ rank = 5 }: GeocodeHit) => 7.2 - 0.7 * rank;

async function matchName(text: string, near?: LatLng): Promise<Match[]> {
  const phrase = phraseOf(text, { isBeingTyped: true });
  const rows = (await findByName(text, near)).map(hit => {
    const row = rowOf({ ...hit, weight: weightOf(hit) });
    return { ...row, hit: { ...row.hit, ...hit }, isWellKnown: true };
  });
  const worths = rows
    .map(row => {
      const least = row.hit.isFullMatch ? WHOLE_NAME : WEAK_MATCH;
      return row.weight + Math.max(least, rateMatch(row, phrase));
    })
    .sort((a, b) => b - a);
  // Our ratings place its hits among the others, and leave their order to it.
  return rows.map((row, at) => ({
    row,
    quality: (worths[at] ?? 0) - row.weight + (at === 0 ? FIRST_HIT_LEAD : 0),
  }));
}

/** The gazetteer's hits for all that was typed or, in a shared address, for its name. */
export async function matchWellKnown(parts: string[], near?: LatLng) {
  const matches = await matchName(parts.join(", "), near);
  const [name = "", ...address] = parts;
  if (matches.length > 0 || address.length === 0) return matches;
  return (await matchName(name, near))
    .filter(
      ({ row }) =>
        row.hit.isFullMatch &&
        !row.hit.isTown &&
        isInReach(row, address.flatMap(termsOf), near),
    )
    .map(asPartOfQuery);
}
