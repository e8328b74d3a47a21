import type { Job } from "@/domain/data/job";
import { foldWords } from "@/domain/places/foldName";
import { oncePer } from "@/domain/places/oncePer";
import type { Place } from "@/domain/places/schema";

const PLACES_PER_STEP = 20;
/** Parts the fields, so that no word runs from one into the next. */
const BREAK = " | ";

export interface SearchText {
  /** The folded words of its names and city, each after a space. */
  names: string;
  /** `names`, then its other fields, then `names` again with no spaces. */
  all: string;
  /** Where that last part starts. */
  joinedAt: number;
}

export function foldPlace(place: Place): SearchText {
  const { name, otherNames = [], city, lists = [], address, note } = place;
  const names = ` ${foldWords([name, ...otherNames, city].join(BREAK))}`;
  const words = `${names}${BREAK}${foldWords([...lists, address, note].join(" "))} `;
  return {
    names,
    all: words + names.replace(/ /g, ""),
    joinedAt: words.length,
  };
}
export const searchTextOf = oncePer(foldPlace);

/** Folds the places ahead of time, so that the first keystroke need not. */
export function* prepareSavedSearch(places: readonly Place[]): Job<void> {
  for (let index = 0; index < places.length; index++) {
    searchTextOf(places[index] as Place);
    if (index % PLACES_PER_STEP === 0) yield;
  }
}

const lettersOf = (word: string) =>
  [...word].map(letter => letter.replace(/[\\^$.*+?()[\]{}|]/, "\\$&"));

export type WordTest = (text: SearchText) => boolean;

/** Anywhere in a word, or across a name's words from the start of one: "sensoji". */
export function holdsWord(word: string): WordTest {
  let acrossWords: RegExp | undefined;
  return ({ all, joinedAt, names }) => {
    const at = all.indexOf(word);
    if (at < joinedAt) return at >= 0;
    acrossWords ??= new RegExp(` ${lettersOf(word).join(" ?")}`);
    return acrossWords.test(names);
  };
}

/** Matches the start of a word with one letter wrong, missing, added or swapped. */
export function slipPattern(word: string): RegExp {
  const letters = lettersOf(word);
  const forms = letters.flatMap((letter, at) => {
    const before = letters.slice(0, at);
    const after = letters.slice(at + 1);
    return [
      [...before, "[^ |]?", ...after],
      [...before, "[^ |]", letter, ...after],
      [...before, ...after.slice(0, 1), letter, ...after.slice(1)],
    ].map(form => form.filter(Boolean).join(" ?"));
  });
  return new RegExp(` (?:${forms.join("|")})`);
}

/** As `slipPattern`, but quick to pass over a text that is nothing like the word. */
export function holdsSlip(word: string): WordTest {
  const pattern = slipPattern(word);
  const middle = word.length >> 1;
  // One slip leaves the word whole on one side of its middle letter.
  const [head, tail] = [word.slice(0, middle), word.slice(middle + 1)];
  return ({ all }) =>
    (all.includes(head) || all.includes(tail)) && pattern.test(all);
}
