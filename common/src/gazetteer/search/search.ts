import { foldText } from "../../fold";
import { type LatLng, RADIANS_PER_DEGREE } from "../../geo";
import { MAX_QUERY_LENGTH } from "../../wire/geocode";
import type { Entry } from "../entry";
import { findCandidates } from "./candidates";
import { findCorrections } from "./corrections";
import { type Fit, fitListing } from "./fit";
import { type Listing, type NameIndex, NOTABLE_FAME } from "./nameIndex";
import { readQuery, type TypedWord } from "./query";
import { loosen, splitWords } from "./spelling";

const MOST_HITS = 10;
const MOST_WORDS = 14;
const MOST_FITTED = 24;
/** Being next door counts like being some 150 times better known. */
const NEXT_DOOR = 2.2;
/** With a slip, nearly the whole name must have been typed. */
const LEAST_SLIPPED_QUALITY = 2.55;
const SLIP_COST = 2.8;
/** A hit this far behind the best is noise. */
const WIDEST_GAP = 5;

export interface Match extends Fit {
  entry: Entry;
  /** The name that fitted. */
  name: string;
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
        ...fit,
        entry,
        name: entry.otherNames[fit.nameAt - 1] ?? entry.name,
        score: fit.quality + entry.fame + nearness(entry, near),
      });
  }
  return matches;
}

function withSlips(index: NameIndex, written: string[], near?: LatLng) {
  const typed = readQuery(index, written.map(loosen), true);
  const matches = findMatches(index, typed, near);
  if (matches.some(({ entry }) => entry.fame >= NOTABLE_FAME)) return matches;
  for (const { words, at, leastFame } of findCorrections(index, written)) {
    const query = readQuery(index, words, at < words.length - 1);
    for (const match of findMatches(index, query, near)) {
      const isKnown = match.entry.fame >= Math.max(leastFame, NOTABLE_FAME);
      if (isKnown && match.quality >= LEAST_SLIPPED_QUALITY)
        matches.push({
          ...match,
          isFull: false,
          score: match.score - SLIP_COST,
        });
    }
  }
  return matches;
}

/** What the spelling hides: Bonn is not Bon, and "san" is seldom the airport SAN. */
function exactness(
  { entry, name, isFull }: Match,
  text: string,
  folded: string,
): number {
  if (entry.kind !== "airport" || name !== entry.otherNames[0])
    return isFull && foldText(name) === folded ? 0.6 : 0;
  if (!folded.includes(name.toLowerCase())) return -Infinity;
  return folded.length === name.length && !text.includes(name) ? -3 : 0.6;
}

function rank(found: Match[], text: string) {
  const folded = foldText(text);
  for (const match of found) match.score += exactness(match, text, folded);
  const matches = found.filter(match => match.score > -Infinity);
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
  const words = text.length > MAX_QUERY_LENGTH ? [] : splitWords(text);
  if (words.length === 0 || words.length > MOST_WORDS) return [];
  await index.listSmallTowns(words.map(loosen));
  return rank(withSlips(index, words, near), text);
}
