import { createPace, forEachPaced } from "../../pace";
import type { Atlas } from "../atlas";
import { type Country, type Entry, isArea, type Region } from "../entry";
import { COMMON_WORDS, type Word } from "./commonWords";
import { Shelves } from "./shelves";
import { joinWords, loosen, splitWords } from "./spelling";

const KEY_LETTERS = 3;

/** Only places this well known answer to two letters, or to a slip. */
export const NOTABLE_FAME = 4.8;
/** And only these to one letter. */
const FAMOUS = 6.5;

export interface Listing {
  entry: Entry;
  /** Its names without spaces, each between bars: `|kinkakuji|rokuonji|`. */
  letters: string;
  /** The words of its city and of its region and country, between spaces. */
  cityWords: string;
  regionWords: string;
  /** The words of each name, once a search has needed them. */
  names: Word[][] | undefined;
}

export interface NameIndex {
  /** By the first letters of each word of their names. */
  listings: Map<string, Listing[]>;
  /** The places that a query may add to say where, by a whole name. */
  areas: Map<string, Entry[]>;
  /** The words of cities, regions and countries. */
  whereWords: Set<string>;
  /** The words that a slip may be put right to, as written and as spelled. */
  vocabulary: Set<string>;
  /** Lists the small towns that these words could name. A search needs them. */
  listSmallTowns(words: string[]): Promise<unknown>;
}

export const keyOf = (letters: string) => letters.slice(0, KEY_LETTERS);

export const runTogether = (words: string[]) => words.reduce(joinWords, "");

function file<Item>(lists: Map<string, Item[]>, key: string, item: Item) {
  const list = lists.get(key);
  if (!list) lists.set(key, [item]);
  else if (list[list.length - 1] !== item) list.push(item);
}

const holdsPlaces = (entry: Entry) =>
  isArea(entry) ||
  entry.kind === "quarter" ||
  (entry.visit?.radiusMeters ?? 0) >= 8_000;

export async function indexNames({ entries }: Atlas): Promise<NameIndex> {
  const listings = new Map<string, Listing[]>();
  const areas = new Map<string, Entry[]>();
  const whereWords = new Set<string>();
  const vocabulary = new Set(COMMON_WORDS);
  const spelled = new Map<string | Region | Country, string>();

  function whereText(place: string | Region | Country): string {
    let text = spelled.get(place);
    if (text !== undefined) return text;
    const isCity = typeof place === "string";
    const words = splitWords(isCity ? place : place.names.join(" ")).map(
      written => {
        const word = loosen(written);
        whereWords.add(word);
        vocabulary.add(word).add(written);
        return word;
      },
    );
    text = ` ${words.join(" ")} `;
    if (!isCity && "country" in place) text += whereText(place.country);
    spelled.set(place, text);
    return text;
  }

  function addName(listing: Listing, name: string) {
    const { entry } = listing;
    const written = splitWords(name);
    const words = written.map(loosen);
    const letters = runTogether(words);
    const isNotable = entry.fame >= NOTABLE_FAME;
    listing.letters += `${letters}|`;
    for (let at = 0; at < words.length; at++) {
      const word = words[at] ?? "";
      const isShort = word.length < KEY_LETTERS;
      // "d'Orsay" is also typed as "dorsay".
      if (isShort) file(listings, keyOf(runTogether(words.slice(at))), listing);
      else file(listings, keyOf(word), listing);
      if (!isNotable) continue;
      vocabulary.add(word).add(written[at] ?? "");
      file(listings, word.slice(0, 2), listing);
      if (entry.fame >= FAMOUS) file(listings, word.slice(0, 1), listing);
    }
    if (!isNotable) return;
    if (words.length === 2) vocabulary.add(letters);
    if (holdsPlaces(entry)) file(areas, letters, entry);
  }

  function list(entry: Entry) {
    const listing: Listing = {
      entry,
      letters: "|",
      cityWords: entry.city === entry.name ? "" : whereText(entry.city),
      regionWords: whereText(entry.region),
      names: undefined,
    };
    addName(listing, entry.name);
    for (const name of entry.otherNames) addName(listing, name);
  }

  const shelves = new Shelves();
  let region: Region | undefined;
  await forEachPaced(entries, createPace(), entry => {
    if (entry.fame >= NOTABLE_FAME || entry.otherNames.length > 0)
      return list(entry);
    shelves.add(entry);
    // What a query means must not depend on which shelves were opened.
    if (entry.region !== region) whereText(entry.region);
    if (entry.city !== entry.name) whereText(entry.city);
    region = entry.region;
  });
  const listSmallTowns = (words: string[]) => shelves.open(words, list);
  return { listings, areas, whereWords, vocabulary, listSmallTowns };
}
