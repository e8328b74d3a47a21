import { foldText } from "../../fold";

const ONE_PLAIN_WORD = /^[A-Za-z]*$/;
const BREAKS = /[ -/:-@[-`{-~¡¿·、。・「」]+/;
const LETTERS = "abcdefghijklmnopqrstuvwxyz";

/** Evens out what people spell either way: Colloseum, Muenchen, Sofia. */
export const loosen = (folded: string) =>
  /([a-z])\1|[aou]e|ph/.test(folded)
    ? folded
        .replace(/ph/g, "f")
        .replace(/([aou])e+/g, "$1")
        .replace(/([a-z])\1+/g, "$1")
    : folded;

/** Two spelled words as one, with no letter doubled where they meet. */
export const joinWords = (first: string, second = "") =>
  first +
  (first.endsWith(second[0] ?? "") && !/\d/.test(second)
    ? second.slice(1)
    : second);

/** The words of a name or a query, folded. */
export function splitWords(text: string): string[] {
  if (ONE_PLAIN_WORD.test(text)) return text ? [text.toLowerCase()] : [];
  return foldText(text)
    .replace(/'(?=s\b)/g, "")
    .split(BREAKS)
    .filter(Boolean);
}

/** The words as they are compared. */
export const spell = (text: string) => splitWords(text).map(loosen);

/** Every word that is one wrong, missing, extra or swapped letter away. */
export function slipsOf(word: string): string[] {
  const slips: string[] = [];
  for (let at = 0; at <= word.length; at++) {
    const before = word.slice(0, at);
    const rest = word.slice(at);
    const after = word.slice(at + 1);
    if (after) slips.push(before + after[0] + rest[0] + after.slice(1));
    if (rest) slips.push(before + after);
    for (let each = 0; each < LETTERS.length; each++) {
      const start = before + LETTERS[each];
      slips.push(start + rest);
      if (rest) slips.push(start + after);
    }
  }
  return slips;
}
