import { wordsOf } from "@saved-places/common/fold";
import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { distinctPlaces } from "./distinctHits";
import { type Phrase, phraseOf, runsOf, withFewerNumbers } from "./phrase";
import { rateMatch } from "./rateMatch";
import type { PlaceIndex } from "./repository";
import { type Match, matchSharedAddress } from "./sharedAddress";
import { termsOf } from "./terms";
import { matchWellKnown } from "./wellKnown";

export type Search = (request: {
  q: string;
  near?: LatLng;
  /** The caller's Accept-Language header. */
  languages?: string;
}) => Promise<GeocodeHit[]>;

export const MAX_HITS = 8;
const LONGEST_NAME = 6;
const MAX_PARTS = 8;

function matchPhrase(
  index: PlaceIndex,
  phrase: Phrase,
  near?: LatLng,
): Match[] {
  const { terms } = phrase;
  // A name stands at one end of what is typed, and the town at the other.
  const names = runsOf(terms, LONGEST_NAME).filter(
    run => run[0] === terms[0] || run.at(-1) === terms.at(-1),
  );
  return [
    ...withFewerNumbers(phrase).flatMap(each => index.holding(each, near)),
    ...names.flatMap(index.named),
  ]
    .map(row => ({ row, quality: rateMatch(row, phrase) }))
    .filter(({ quality }) => quality > 0);
}

function scoreOf({ row, quality }: Match, { terms }: Phrase, near?: LatLng) {
  const { hit, weight } = row;
  const closeness = near ? 8 / (1 + distanceMeters(near, hit) / 20_000) : 0;
  const city = hit.city === hit.name ? [] : termsOf(hit.city);
  const isInCity = city.length > 0 && city.every(term => terms.includes(term));
  return quality + weight + closeness + Number(isInCity);
}

/** `indexes` is read at the last moment, since a change of regions closes the old ones. */
export async function searchPlaces(
  indexes: () => PlaceIndex[],
  query: string,
  near?: LatLng,
): Promise<GeocodeHit[]> {
  const phrase = phraseOf(query, { isBeingTyped: true });
  if (phrase.terms.length === 0) return [];
  const texts = query
    .split(/[,、，\n]/)
    .filter(text => wordsOf(text).length > 0);
  const parts = texts.slice(0, MAX_PARTS).map(text => phraseOf(text));

  const wellKnown = await matchWellKnown(texts, near);
  const matches = indexes().flatMap(index => matchPhrase(index, phrase, near));
  const isNamed = wellKnown.some(({ row }) => row.hit.isFullMatch);
  if (parts.length > 1 || (matches.length === 0 && !isNamed))
    matches.push(
      ...indexes().flatMap(index => matchSharedAddress(index, parts, near)),
    );

  const ranked = [...wellKnown, ...matches]
    .map(match => ({ row: match.row, score: scoreOf(match, phrase, near) }))
    .sort((a, b) => b.score - a.score)
    .map(({ row }) => row);
  const asked = parts[0]?.terms.join(" ") ?? "";
  return distinctPlaces(ranked, MAX_HITS).map(({ hit, names }) => ({
    ...hit,
    alias:
      hit.alias ??
      (names.indexOf(asked) > 0 ? wordsOf(texts[0]).join(" ") : undefined),
  }));
}
