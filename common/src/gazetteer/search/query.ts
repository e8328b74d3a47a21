import { distanceMeters } from "../../geo";
import { type Entry, isArea, isSettlement } from "../entry";
import { PART_WORDS, toWord, type Word } from "./commonWords";
import { type Listing, type NameIndex, runTogether } from "./nameIndex";

const LONGEST_AREA_NAME = 4;
const IN_TOWN_METERS = 20_000;
const BESIDE_METERS = 1_500;
const DAY_TRIP_METERS = 130_000;
const DAY_TRIP_FAME = 6;

export interface TypedWord extends Word {
  /** It may still be half typed. */
  isOpen: boolean;
  /** It may name a part of a sight, and so be in none of its names. */
  isPart: boolean;
  /** What a name that holds it contains, whether or not it ends in "s". */
  stem: string;
  /** What a text of words between spaces contains, if it holds this one. */
  spaced: string;
  /** The places whose name it is, or is a part of together with its neighbours. */
  areas: Entry[];
}

export function readQuery(
  index: NameIndex,
  texts: string[],
  isLastOpen: boolean,
): TypedWord[] {
  const words = texts.map((text, at): TypedWord => {
    const isOpen = isLastOpen && at === texts.length - 1;
    const { senses, isFiller } = toWord(text);
    return {
      text,
      senses,
      isFiller,
      isOpen,
      isPart: texts.length > 1 && PART_WORDS.has(text),
      stem: text.length > 3 && text.endsWith("s") ? text.slice(0, -1) : text,
      spaced: isOpen ? ` ${text}` : ` ${text} `,
      areas: [],
    };
  });
  const longest = Math.min(LONGEST_AREA_NAME, texts.length - 1);
  for (let length = 1; length <= longest; length++)
    for (let from = 0; from + length <= texts.length; from++) {
      const name = runTogether(texts.slice(from, from + length));
      const areas = index.areas.get(name);
      if (areas)
        for (const word of words.slice(from, from + length))
          word.areas.push(...areas);
    }
  return words;
}

function doubtOfArea(entry: Entry, area: Entry): number {
  if (entry === area || Math.abs(entry.lat - area.lat) > 3) return Infinity;
  // "Soho London" is not London, though London's centre is next to Soho.
  const isTooSmall = isSettlement(area)
    ? area.size < entry.size
    : !isArea(area);
  if (
    isArea(entry) &&
    (isTooSmall || (area.city === entry.name && area.name !== entry.name))
  )
    return Infinity;
  const meters = distanceMeters(entry, area);
  if (!isSettlement(area)) {
    const reach = 2 * (area.visit?.radiusMeters ?? 0) + BESIDE_METERS;
    return meters <= reach ? 0.8 : Infinity;
  }
  if (meters > DAY_TRIP_METERS) return Infinity;
  if (entry.city === area.name) return 0.1;
  if (meters <= IN_TOWN_METERS) return 0.6;
  // "Versailles Paris", "Great Wall Beijing".
  return Math.min(entry.fame, area.fame) >= DAY_TRIP_FAME ? 1.5 : Infinity;
}

/** Near 0 if the word says where this place is, and Infinity if it cannot. */
export function doubtOfWhere(word: TypedWord, listing: Listing): number {
  if (listing.cityWords.includes(word.spaced)) return 0.1;
  if (listing.regionWords.includes(word.spaced)) return 0.5;
  let least = Infinity;
  for (let at = 0; at < word.areas.length; at++)
    least = Math.min(
      least,
      doubtOfArea(listing.entry, word.areas[at] as Entry),
    );
  return least;
}
