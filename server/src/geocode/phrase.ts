import { wordsOf } from "@saved-places/common/fold";
import { isHouseNumber, isPostcode, termsOf } from "./terms";

const MAX_TERMS = 16;

/** What was typed, or one part of it. */
export interface Phrase {
  terms: string[];
  /** The last term as it was spelled, if more letters may follow. */
  halfTyped?: string;
}

export function phraseOf(text: string, { isBeingTyped = false } = {}): Phrase {
  const terms = termsOf(text).slice(0, MAX_TERMS);
  const last = wordsOf(text).at(-1) ?? "";
  const isOpen =
    isBeingTyped && !isHouseNumber(last) && `${termsOf(last)}` === terms.at(-1);
  return { terms, halfTyped: isOpen ? last : undefined };
}

/** The phrase, and then less the numbers that the map may lack. */
export function withFewerNumbers(phrase: Phrase): Phrase[] {
  const noPostcode = phrase.terms.filter(term => !isPostcode(term));
  const noNumber = noPostcode.filter(term => !isHouseNumber(term));
  return [phrase.terms, noPostcode, noNumber]
    .filter(
      (terms, at, all) =>
        terms.length > 0 && terms.length !== all[at - 1]?.length,
    )
    .map(terms => ({
      terms,
      halfTyped:
        terms.at(-1) === phrase.terms.at(-1) ? phrase.halfTyped : undefined,
    }));
}

/** Each run of neighbouring terms. */
export const runsOf = (terms: string[], longest: number): string[][] =>
  terms.flatMap((_, start) =>
    terms
      .slice(start, start + longest)
      .map((_, extra) => terms.slice(start, start + extra + 1)),
  );
