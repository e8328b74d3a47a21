import {
  toWord,
  type Word,
} from "@saved-places/common/gazetteer/search/commonWords";
import { loosen, spell } from "@saved-places/common/gazetteer/search/spelling";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { oncePer } from "@/domain/places/oncePer";
import { isBusiness, isSettlement, namesKind } from "./placeKinds";

/** "alike" adds or omits only what the place is, or where. "related" is a lead. */
export const NAME_FIT = { none: 0, related: 1, alike: 2, same: 3 } as const;
export type NameFit = (typeof NAME_FIT)[keyof typeof NAME_FIT];

/** A name as it is compared, with the words that say where the place is. */
export interface SoughtName {
  whole: Word[];
  /** Without what follows a dash, a bracket or a comma. */
  head: Word[];
  townWords: ReadonlySet<string>;
  /** Its street and the quarters around, which a business adds to its brand. */
  nearbyWords: ReadonlySet<string>;
}

const SUFFIX = /(?: [-–—|/] | ?[(（]|, | by ).*$/;
const NATIONAL = toWord("national");
const MUSEUM = toWord("museum");
const OFTEN_MUSEUMS = ["palace", "gallery"];
/** A restaurant puts one of these before the name of its sight. */
const ARTICLES = ["le", "les", "il"];
const LONGEST_RUN = 3;
const SHARED_STEM = 8;

/** Spelled loosely, "Inn" and "Lee" would pass for the small words "in" and "le". */
const LIKE_A_FILLER = /\b(?:inn|lee|dee|ann|all|due|doe)\b/gi;

export const wordsOfName = (name: string) =>
  spell(
    name
      .replace(/[’`´]/g, "'")
      .replace(LIKE_A_FILLER, word =>
        /inn/i.test(word) ? "hotel" : `${word}h`,
      ),
  ).map(toWord);
export const headOfName = (name: string) =>
  wordsOfName(name.replace(SUFFIX, ""));

const namesOf = oncePer((hit: GeocodeHit) =>
  [hit.name, ...(hit.otherNames ?? []), hit.alias ?? ""]
    .flatMap(name =>
      isBusiness(hit) && SUFFIX.test(name)
        ? [wordsOfName(name), headOfName(name)]
        : [wordsOfName(name)],
    )
    .filter(words => words.length > 0),
);

/** The first letters of each word of its names, for a quick refusal. */
const initialsOf = oncePer(
  (hit: GeocodeHit) => new Set(namesOf(hit).flat().map(initials)),
);
const initials = ({ text }: Word) => text.slice(0, 2);

/** Long words that begin alike are one word: "oceanographic", "océanographique". */
function isSameWord(a: Word, b: Word) {
  if (a.text === b.text) return true;
  if (a.senses || b.senses)
    return !a.isFiller && a.senses?.some(sense => b.senses?.includes(sense));
  const stem = Math.max(a.text.length, b.text.length) - 3;
  return stem >= SHARED_STEM
    ? a.text.slice(0, stem) === b.text.slice(0, stem)
    : a.text.length > 3 && (`${a.text}s` === b.text || a.text === `${b.text}s`);
}

/** The words of `name` that `other` has too, apart or run together. */
function sharedWords(name: Word[], other: Word[]): Set<Word> {
  const shared = new Set(
    name.filter(word => other.some(each => isSameWord(word, each))),
  );
  const findRuns = (
    words: Word[],
    joined: Word[],
    onRun: (run: Word[], one: Word) => void,
  ) => {
    for (let from = 0; from < words.length - 1; from++)
      for (
        let to = from + 2;
        to <= Math.min(words.length, from + LONGEST_RUN);
        to++
      ) {
        const run = words.slice(from, to);
        const text = loosen(run.map(word => word.text).join(""));
        const one = joined.find(word => word.text === text);
        if (one) onRun(run, one);
      }
  };
  findRuns(name, other, run => {
    for (const word of run) shared.add(word);
  });
  findRuns(other, name, (_, one) => shared.add(one));
  return shared;
}

/** A sight that calls itself a cathedral is not the church of the same saint. */
function suitsSight(word: Word, hit: GeocodeHit) {
  if (isSameWord(word, NATIONAL)) return true;
  if (isSameWord(word, MUSEUM) && OFTEN_MUSEUMS.includes(hit.kind)) return true;
  const itsOwn = namesOf(hit)
    .flat()
    .filter(each => namesKind(each, hit));
  return (
    namesKind(word, hit) &&
    (itsOwn.length === 0 || itsOwn.some(each => isSameWord(word, each)))
  );
}

function fitWords(
  ours: Word[],
  theirs: Word[],
  sought: SoughtName,
  hit: GeocodeHit,
): NameFit {
  const shared = sharedWords(ours, theirs);
  const sharedByThem = sharedWords(theirs, ours);
  const added = ours.filter(word => !shared.has(word) && !word.isFiller);
  const omitted = theirs.filter(
    word => !sharedByThem.has(word) && !word.isFiller,
  );
  if (added.length + omitted.length === 0)
    return ours.every(word => word.isFiller) && shared.size === 0
      ? NAME_FIT.none
      : NAME_FIT.same;
  if (
    isSettlement(hit) &&
    !(omitted.length === 0 && added.every(word => namesKind(word, hit)))
  )
    return NAME_FIT.none;

  const isTrade = isBusiness(hit);
  const isWhere = ({ text }: Word) =>
    !isSettlement(hit) &&
    (sought.townWords.has(text) || (isTrade && sought.nearbyWords.has(text)));
  const telling = [...shared].filter(word => !word.isFiller && !isWhere(word));
  if (telling.length === 0) return NAME_FIT.none;
  const isOwn = telling.some(word => !word.senses);
  const isKind = (word: Word) =>
    isOwn && (isTrade ? namesKind(word, hit) : suitsSight(word, hit));
  // "Kinkaku-ji (Golden Pavilion)" gives two of its names.
  const inOtherNames =
    isOwn && omitted.length === 0
      ? namesOf(hit)
          .filter(name => {
            const there = sharedWords(name, ours);
            return name.every(word => word.isFiller || there.has(word));
          })
          .flat()
      : [];
  const unexplained = added.filter(
    word => !inOtherNames.some(each => isSameWord(word, each)),
  );
  // A café is named after a sight by leaving its kind out: "Trevi", "Eiffel".
  const isAlike =
    unexplained.every(word => isWhere(word) || isKind(word)) &&
    omitted.every(word => isWhere(word) || (isTrade && isKind(word))) &&
    // An abbey is not a cathedral, nor one quarter's branch another's.
    !(unexplained.some(isKind) && omitted.some(isKind)) &&
    !(unexplained.some(isWhere) && omitted.some(isWhere));
  if (isAlike) return NAME_FIT.alike;
  const isLead = telling.some(
    word =>
      !word.senses &&
      (omitted.length === 0 || !sought.nearbyWords.has(word.text)),
  );
  return isLead ? NAME_FIT.related : NAME_FIT.none;
}

/** The words that are the name's own: they say neither what nor where it is. */
const ownWordsOf = oncePer(({ head, townWords, nearbyWords }: SoughtName) =>
  head.filter(
    ({ text, senses, isFiller }) =>
      !senses && !isFiller && !townWords.has(text) && !nearbyWords.has(text),
  ),
);

/** A name with words of its own fits only a place that has one of its plain words. */
function mayFit(sought: SoughtName, hit: GeocodeHit) {
  const theirInitials = initialsOf(hit);
  return (
    ownWordsOf(sought).length === 0 ||
    sought.whole.some(
      (word, at) =>
        (!word.senses || at === 0) && theirInitials.has(initials(word)),
    )
  );
}

/** How well the best of a place's names fits, in any order and language. */
export function fitName(sought: SoughtName, hit: GeocodeHit): NameFit {
  if (!mayFit(sought, hit)) return NAME_FIT.none;
  let best: NameFit = NAME_FIT.none;
  const hasHead = isBusiness(hit) && sought.head.length < sought.whole.length;
  for (const theirs of namesOf(hit)) {
    const fit = fitWords(sought.whole, theirs, sought, hit);
    if (fit > best) best = fit;
    if (
      hasHead &&
      best < NAME_FIT.alike &&
      fitWords(sought.head, theirs, sought, hit) >= NAME_FIT.alike
    )
      best = NAME_FIT.alike;
  }
  return best;
}

/**
 * Only a part of a sight's name: "Trevi", "Le Notre Dame". A map app lists the
 * sight itself in full, so this is more likely the café next to it.
 */
export function isNickname({ whole }: SoughtName, hit: GeocodeHit): boolean {
  const ours = whole.filter(word => !word.isFiller);
  const [main = []] = namesOf(hit);
  const has = (words: Word[], { text }: Word) =>
    words.some(word => word.text === text);
  const [first] = whole;
  const addsArticle =
    first && ARTICLES.includes(first.text) && !has(namesOf(hit).flat(), first);
  if (addsArticle && !ours.some(word => word.senses)) return true;
  const omitted = main.filter(word => !word.isFiller && !has(ours, word));
  if (omitted.length === 0 || !ours.every(word => has(main, word)))
    return false;
  const hasArticle = whole[0]?.isFiller && whole[0].text !== "the";
  return hasArticle || (ours.length === 1 && omitted.some(word => word.senses));
}
