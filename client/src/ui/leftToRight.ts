const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const FIRST_LETTER = /[a-z\u0590-\u08ff]/i;
const LATIN_ENDING = /[a-z]\W?$/i;
const MARK = "\u200e";
const SEPARATOR = " · ";

/**
 * Our lines read left to right, but a platform takes a line's direction from
 * its first letter, and lets a number join the Arabic or Hebrew name before it.
 * Invisible marks prevent both. A name that stands alone is left as it is.
 */
export function leftToRight(line: string): string {
  if (!RIGHT_TO_LEFT.test(line)) return line;
  if (line.includes(SEPARATOR))
    return MARK + line.split(SEPARATOR).join(MARK + SEPARATOR);
  const opensRightToLeft = RIGHT_TO_LEFT.test(
    FIRST_LETTER.exec(line)?.[0] ?? "",
  );
  return opensRightToLeft && LATIN_ENDING.test(line) ? MARK + line : line;
}
