import { isSettlement } from "../entry";
import { toWord, type Word } from "./commonWords";
import type { Listing } from "./nameIndex";
import { doubtOfWhere, type TypedWord } from "./query";
import { joinWords, spell } from "./spelling";

const COMMON_WEIGHT = 0.35;
const KIND_DOUBT = 0.4;
const PART_DOUBT = 2;
const FAME_FOR_PARTS = 6;

/** How well a query fits one name of a place. */
export interface Fit {
  /** On the scale of fame: a whole name is worth about 4. */
  quality: number;
  /** Every telling word of the name was typed. */
  isFull: boolean;
  /** And every common word too. */
  isWhole: boolean;
  /** 0 for the main name. */
  nameAt: number;
}

/** How much of each word of a name was typed, and which typed words did it. */
interface Pairing {
  covered: number[];
  used: boolean[];
}

const isSameWord = (typed: TypedWord, word: Word) =>
  typed.text === word.text ||
  (typed.senses
    ? typed.senses.some(sense => word.senses?.includes(sense))
    : typed.stem === word.text || `${typed.text}s` === word.text);

/** Pairs "kinkakuji" with "Kinkaku-ji", "sky tree" with "Skytree", "lou" with "Louvre". */
function pairRun(
  query: TypedWord[],
  name: Word[],
  { covered, used }: Pairing,
  typedAt: number,
  wordAt: number,
): boolean {
  let typedEnd = typedAt;
  let wordEnd = wordAt;
  let typed = query[typedAt]?.text ?? "";
  let letters = name[wordAt]?.text ?? "";
  let share = 1;
  if (typed[0] !== letters[0]) return false;
  while (typed !== letters) {
    if (typed.startsWith(letters)) {
      if (covered[++wordEnd] !== 0) return false;
      letters = joinWords(letters, name[wordEnd]?.text);
    } else if (!letters.startsWith(typed)) return false;
    else if (query[typedEnd]?.isOpen) {
      share = 0.3 + (0.5 * typed.length) / letters.length;
      break;
    } else {
      if (used[++typedEnd] !== false) return false;
      typed = joinWords(typed, query[typedEnd]?.text);
    }
  }
  used.fill(true, typedAt, typedEnd + 1);
  covered.fill(1, wordAt, wordEnd);
  covered[wordEnd] = share;
  return true;
}

function pairWords(query: TypedWord[], name: Word[]): Pairing {
  const pairing = { covered: name.map(() => 0), used: query.map(() => false) };
  const { covered, used } = pairing;
  // Telling words go first, or "temple" would take the "ji" of "ginkakuji".
  for (let round = 0; round < 2; round++)
    for (let typedAt = 0; typedAt < query.length; typedAt++) {
      const typed = query[typedAt] as TypedWord;
      const goesFirst =
        !typed.senses || name.some(word => word.text.startsWith(typed.text));
      if (used[typedAt] || goesFirst !== (round === 0)) continue;
      const same = name.findIndex(
        (word, at) => !covered[at] && isSameWord(typed, word),
      );
      if (same >= 0) {
        // "St Peter" is St Peter's, but Comillas is not Comilla.
        const isLoose =
          name.length === 1 && !typed.senses && name[0]?.text !== typed.text;
        covered[same] = isLoose ? 0.8 : 1;
        used[typedAt] = true;
      }
      for (let at = 0; at < name.length && !used[typedAt]; at++)
        if (!covered[at]) pairRun(query, name, pairing, typedAt, at);
    }
  return pairing;
}

const namesItsKind = (typed: TypedWord, { entry }: Listing) =>
  typed.senses?.some(sense => sense.kinds.includes(entry.kind));

/** What a typed word that is not in the name costs. Infinity rules the place out. */
function doubtOfExtra(
  typed: TypedWord,
  listing: Listing,
  isWhole: boolean,
): number {
  if (typed.isFiller) return 0.1;
  if (namesItsKind(typed, listing)) return KIND_DOUBT;
  const doubt = doubtOfWhere(typed, listing);
  if (doubt <= 0.5) return doubt;
  // "Kinkakuji golden pavilion" gives two of its names.
  const isInAnotherName =
    listing.letters.includes(`|${typed.text}|`) ||
    listing.names?.some(name => name.some(word => isSameWord(typed, word)));
  if (isInAnotherName) return 0.5;
  const { entry } = listing;
  const mayHaveParts =
    isWhole && entry.fame >= FAME_FOR_PARTS && !isSettlement(entry);
  return typed.isPart && mayHaveParts ? PART_DOUBT : doubt;
}

/** How much of a name was typed, by the weight of its words. */
function measure(name: Word[], covered: number[], { cityWords }: Listing) {
  const sums = { all: 0, typed: 0, own: 0, typedOwn: 0, city: 0, typedCity: 0 };
  for (let at = 0; at < name.length; at++) {
    const word = name[at] as Word;
    const share = covered[at] ?? 0;
    if (word.isFiller && name.length > 1) continue;
    const isCity = !word.senses && cityWords.includes(` ${word.text} `);
    const weight = word.senses || (isCity && share === 0) ? COMMON_WEIGHT : 1;
    sums.all += weight;
    sums.typed += share * weight;
    if (isCity) {
      sums.city += 1;
      sums.typedCity += share;
    } else if (!word.senses) {
      // The words that set it apart: neither common, nor its city's name.
      sums.own += 1;
      sums.typedOwn += share;
    }
  }
  return sums;
}

function fitName(
  query: TypedWord[],
  listing: Listing,
  name: Word[],
  nameAt: number,
): Fit | undefined {
  const { covered, used } = pairWords(query, name);
  const { all, typed, own, typedOwn, city, typedCity } = measure(
    name,
    covered,
    listing,
  );
  if (typed === 0) return undefined;
  const extras = query.filter((word, at) => !used[at] && !word.isFiller);
  const addsKind = extras.some(word => namesItsKind(word, listing));
  // Half a name and a kind is too thin: "wat po" is not Pompeii.
  if (addsKind && own > 0 && typedOwn <= own / 2) return undefined;
  // Nor is a kind and a place: "Fukuoka Castle" is not the next town's castle.
  const isElsewhere = (word: TypedWord) =>
    !word.senses && !listing.cityWords.includes(word.spaced);
  if (
    typedOwn + typedCity === 0 &&
    (own > 0 ? extras.length > 0 : city > 0 && extras.some(isElsewhere))
  )
    return undefined;
  const share = typed / all;
  const isWhole = share > 0.99;
  let doubt = nameAt > 0 ? 0.1 : 0;
  for (let at = 0; at < query.length; at++)
    if (!used[at])
      doubt += doubtOfExtra(query[at] as TypedWord, listing, isWhole);
  if (doubt === Infinity) return undefined;
  const isFull = isWhole || (own > 0 && typedOwn === own);
  const quality = 2 * share + (isFull ? 1.3 : 0) + (isWhole ? 0.7 : 0) - doubt;
  // A part of it, or a cathedral typed for a church, may be another place.
  const isItself = doubt < PART_DOUBT && (isWhole || !addsKind);
  return { quality, isFull: isFull && isItself, isWhole, nameAt };
}

/** The best fit among the place's names. None if a typed word has no part in it. */
export function fitListing(query: TypedWord[], listing: Listing) {
  const { name, otherNames } = listing.entry;
  listing.names ??= [name, ...otherNames].map(text => spell(text).map(toWord));
  let best: Fit | undefined;
  listing.names.forEach((words, nameAt) => {
    const fit = fitName(query, listing, words, nameAt);
    if (fit && (!best || fit.quality > best.quality)) best = fit;
  });
  return best;
}
