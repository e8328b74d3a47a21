import { toWord, type Word } from "./commonWords";
import type { Listing } from "./nameIndex";
import { doubtOfWhere, type TypedWord } from "./query";
import { joinWords, spell } from "./spelling";

const COMMON_WEIGHT = 0.35;
const KIND_DOUBT = 0.4;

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
function doubtOfExtra(typed: TypedWord, listing: Listing): number {
  if (typed.isFiller) return 0.1;
  if (namesItsKind(typed, listing)) return KIND_DOUBT;
  const doubt = doubtOfWhere(typed, listing);
  if (doubt <= 0.5) return doubt;
  // "Kinkakuji golden pavilion" gives two of its names.
  const isInAnotherName =
    listing.letters.includes(`|${typed.text}|`) ||
    listing.names?.some(name => name.some(word => isSameWord(typed, word)));
  return isInAnotherName ? Math.min(doubt, 0.5) : doubt;
}

function fitName(
  query: TypedWord[],
  listing: Listing,
  name: Word[],
  nameAt: number,
) {
  const { covered, used } = pairWords(query, name);
  let weight = 0;
  let typedWeight = 0;
  // The words that set it apart: neither common, nor its city's name.
  let own = 0;
  let typedOwn = 0;
  let typedTelling = 0;
  name.forEach((word, at) => {
    const share = covered[at] ?? 0;
    if (word.isFiller && (share === 0 || name.length > 1)) return;
    const isOwn = !word.senses && !listing.cityWords.includes(` ${word.text} `);
    const isImplied = !isOwn && !word.senses && share === 0;
    const wordWeight = word.senses || isImplied ? COMMON_WEIGHT : 1;
    weight += wordWeight;
    typedWeight += share * wordWeight;
    if (!word.senses) typedTelling += share;
    if (isOwn) own += 1;
    if (isOwn) typedOwn += share;
  });
  if (
    typedWeight === 0 ||
    (own > 0 && typedTelling === 0 && query.length > 1 && used.includes(false))
  )
    return undefined;
  let doubt = 0;
  query.forEach((typed, at) => {
    if (!used[at]) doubt += doubtOfExtra(typed, listing);
  });
  if (doubt === Infinity) return undefined;
  const share = typedWeight / weight;
  // Half a word and a kind is thin evidence: "wat po" is not Pompeii.
  const addsKind = query.some(
    (typed, at) => !used[at] && namesItsKind(typed, listing),
  );
  if (own > 0 && typedOwn < 1 && addsKind) doubt += 1.5;
  const isFull = own > 0 ? typedOwn === own : share > 0.99;
  const quality =
    2 * share + (isFull ? 1.3 : 0) + (share > 0.99 ? 0.7 : 0) - doubt;
  return {
    quality: quality - (nameAt > 0 ? 0.1 : 0),
    isFull,
    isWhole: share > 0.99,
    nameAt,
  };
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
