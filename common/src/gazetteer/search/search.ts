import { foldText } from "../../fold";
import { type LatLng, RADIANS_PER_DEGREE } from "../../geo";
import { MAX_QUERY_LENGTH } from "../../wire/geocode";
import type { Entry } from "../entry";
import { findCandidates } from "./candidates";
import { fitListing } from "./fit";
import { type Listing, type NameIndex, NOTABLE_FAME } from "./nameIndex";
import { readQuery, type TypedWord } from "./query";
import { slipsOf, spell } from "./spelling";

const MOST_HITS = 10;
const MOST_WORDS = 14;
const MOST_FITTED = 24;
const MOST_CORRECTIONS = 8;
const LONGEST_SLIPPED_WORD = 24;
/** Being next door counts like being some 150 times better known. */
const NEXT_DOOR = 2.2;
const SLIP_COST = 2.8;
/** A hit this far behind the best is noise. */
const WIDEST_GAP = 5;

export interface Match {
  entry: Entry;
  /** The name that fitted. */
  name: string;
  isFull: boolean;
  isWhole: boolean;
  score: number;
}

/** Halved at a degree, which is 111 km. */
function nearness(entry: Entry, near?: LatLng): number {
  if (!near) return 0;
  const north = entry.lat - near.lat;
  if (north > 15 || north < -15) return 0;
  const turn = (entry.lng - near.lng + 540) % 360;
  const east = (turn - 180) * Math.cos(near.lat * RADIANS_PER_DEGREE);
  return NEXT_DOOR / (1 + Math.sqrt(north * north + east * east));
}

/** The few that are worth a close look: well known, near, or named just so. */
function shortlist(listings: Listing[], query: TypedWord[], near?: LatLng) {
  if (listings.length <= MOST_FITTED) return listings;
  const whole = `|${query.map(word => word.text).join("")}|`;
  const stems = query.length > 1 ? query.map(word => word.stem) : [];
  const best: { listing: Listing; promise: number }[] = [];
  let bar = 0;
  for (let at = 0; at < listings.length; at++) {
    const listing = listings[at] as Listing;
    const { entry, letters } = listing;
    let promise = entry.fame + (letters.includes(whole) ? 3 : 0);
    for (let each = 0; each < stems.length; each++)
      if (letters.includes(stems[each] as string)) promise += 1;
    if (promise + NEXT_DOOR <= bar) continue;
    promise += nearness(entry, near);
    if (promise <= bar || best.push({ listing, promise }) < 2 * MOST_FITTED)
      continue;
    best.sort((a, b) => b.promise - a.promise).length = MOST_FITTED;
    bar = best[MOST_FITTED - 1]?.promise ?? 0;
  }
  return best
    .sort((a, b) => b.promise - a.promise)
    .slice(0, MOST_FITTED)
    .map(({ listing }) => listing);
}

function findMatches(index: NameIndex, query: TypedWord[], near?: LatLng) {
  const matches: Match[] = [];
  for (const listing of shortlist(findCandidates(index, query), query, near)) {
    const fit = fitListing(query, listing);
    const { entry } = listing;
    if (fit)
      matches.push({
        entry,
        name: entry.otherNames[fit.nameAt - 1] ?? entry.name,
        isFull: fit.isFull,
        isWhole: fit.isWhole,
        score: fit.quality + entry.fame + nearness(entry, near),
      });
  }
  return matches;
}

/** The query with one slip put right, in each way that makes a known word. */
function corrections({ vocabulary }: NameIndex, words: string[]): string[][] {
  const unknown = words.filter(word => !vocabulary.has(word));
  // A short word alone is one slip away from too many others.
  const shortest = words.length > 1 ? 3 : 5;
  return words
    .flatMap((word, at) => {
      const isSuspect = unknown.length === 0 || word === unknown[0];
      if (!isSuspect || word.length < shortest) return [];
      if (word.length > LONGEST_SLIPPED_WORD || /\d/.test(word)) return [];
      const firstLetter = words.length > 1 || word.length > 7 ? 0 : 1;
      const known = slipsOf(word, firstLetter).filter(
        slip => vocabulary.has(slip) && slip !== word,
      );
      return [...new Set(known)].map(slip =>
        words.map((other, place) => (place === at ? slip : other)),
      );
    })
    .slice(0, MOST_CORRECTIONS);
}

function withSlips(index: NameIndex, words: string[], near?: LatLng) {
  const matches = findMatches(index, readQuery(index, words, true), near);
  if (!matches.some(({ entry }) => entry.fame >= NOTABLE_FAME))
    for (const corrected of corrections(index, words)) {
      const isLastOpen = corrected.at(-1) === words.at(-1);
      const query = readQuery(index, corrected, isLastOpen);
      for (const match of findMatches(index, query, near))
        if (match.entry.fame >= NOTABLE_FAME && (match.isFull || isLastOpen))
          matches.push({
            ...match,
            isFull: false,
            score: match.score - SLIP_COST,
          });
    }
  return matches;
}

function rank(matches: Match[], text: string) {
  // Bonn and Bon are spelled alike for the search, but not for the user.
  const folded = foldText(text);
  for (const match of matches) {
    if (!match.isFull) continue;
    const { entry, name } = match;
    const isCode = entry.kind === "airport" && name === entry.otherNames[0];
    // "san" is more often the start of a name than San Diego's airport.
    if (isCode && folded.length === name.length && !text.includes(name))
      match.score -= 3;
    else if (foldText(name) === folded) match.score += 0.6;
  }
  matches.sort((a, b) => b.score - a.score);
  const bar = (matches[0]?.score ?? 0) - WIDEST_GAP;
  return matches
    .filter(
      (match, at) =>
        (match.score > bar || match.isFull) &&
        matches.findIndex(other => other.entry === match.entry) === at,
    )
    .slice(0, MOST_HITS);
}

export async function search(
  index: NameIndex,
  text: string,
  near?: LatLng,
): Promise<Match[]> {
  const words = text.length > MAX_QUERY_LENGTH ? [] : spell(text);
  if (words.length === 0 || words.length > MOST_WORDS) return [];
  await index.listSmallTowns(words);
  return rank(withSlips(index, words, near), text);
}
