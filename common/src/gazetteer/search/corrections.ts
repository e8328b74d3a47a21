import { findCandidates } from "./candidates";
import { toWord } from "./commonWords";
import type { NameIndex } from "./nameIndex";
import { readQuery } from "./query";
import { loosen, slipsOf } from "./spelling";

const MOST_CORRECTIONS = 16;
const MOST_WITNESSES = 60;
const SHORTEST_WORD = 3;
const LONGEST_WORD = 24;

export interface Correction {
  /** The query's spelled words, with one put right. */
  words: string[];
  at: number;
  /** How well known a place must be for this reading to be believed. */
  leastFame: number;
}

/** A short word alone is one slip from many, and few people miss the first letter. */
function fameNeeded(typed: string, meant: string, isAlone: boolean): number {
  if (!isAlone) return 0;
  if (typed.length < 5 || meant.length < 4)
    return typed.length > 3 && typed[0] === meant[0] ? 7 : Infinity;
  return typed[0] === meant[0] || typed.length > 7 ? 0 : 6.2;
}

/** Whether a word goes with the rest of the query, in any place that it could name. */
function goesWith(index: NameIndex, rest: string[], isLastOpen: boolean) {
  const query = readQuery(index, rest, isLastOpen);
  const isTelling = query.some(
    word =>
      !word.senses && !word.areas.length && !index.whereWords.has(word.text),
  );
  const witnesses = isTelling ? findCandidates(index, query) : undefined;
  if (!witnesses || witnesses.length > MOST_WITNESSES) return () => true;
  const text = witnesses
    .map(each => each.letters + each.cityWords + each.regionWords)
    .join("");
  return (word: string) =>
    text.includes(word) ||
    (witnesses.length > 0 && (index.areas.has(word) || toWord(word).senses));
}

/** The ways to put one slip right that make a known word. */
export function findCorrections(
  index: NameIndex,
  written: string[],
): Correction[] {
  const { vocabulary } = index;
  const words = written.map(loosen);
  const unknown = words.findIndex(word => !vocabulary.has(word));
  const corrections = written.flatMap((typed, at) => {
    if (unknown >= 0 && at !== unknown) return [];
    if (
      typed.length < SHORTEST_WORD ||
      typed.length > LONGEST_WORD ||
      /\d/.test(typed)
    )
      return [];
    const spelled = words[at] ?? "";
    const slips =
      spelled === typed
        ? slipsOf(typed)
        : slipsOf(typed).concat(slipsOf(spelled));
    const meant = new Set(
      slips.filter(slip => vocabulary.has(slip)).map(loosen),
    );
    meant.delete(spelled);
    if (meant.size === 0) return [];
    const rest = words.filter((_, other) => other !== at);
    return [...meant]
      .filter(word => !toWord(word).isFiller)
      .filter(goesWith(index, rest, at < rest.length))
      .map(word => ({
        words: words.map((other, place) => (place === at ? word : other)),
        at,
        leastFame: fameNeeded(typed, word, rest.length === 0),
      }));
  });
  const isCommon = ({ words, at }: Correction) =>
    Number(Boolean(toWord(words[at] ?? "").senses));
  return corrections
    .filter(({ leastFame }) => leastFame < Infinity)
    .sort((a, b) => isCommon(b) - isCommon(a))
    .slice(0, MOST_CORRECTIONS);
}
