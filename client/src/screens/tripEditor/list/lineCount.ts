/** A generous share of the font size, by kind of character. */
const NARROW_LETTER = /[iljtfrI \u00a0·.,'’-]/;
const WIDE_LETTER = /[mwMWжшщю]/;
const FIRST_FULL_WIDTH_CODE = 0x2e80;
function letterWidth(letter: string) {
  if (letter.charCodeAt(0) >= FIRST_FULL_WIDTH_CODE) return 1;
  if (NARROW_LETTER.test(letter)) return 0.3;
  if (WIDE_LETTER.test(letter)) return 0.88;
  return letter === letter.toLowerCase() ? 0.57 : 0.7;
}

const LONGEST_LINE = 120;
const WORDS_AND_BREAKS = /[^ \n-]*[ -]|[^ \n-]+|\n/g;

/**
 * The lines that a text gets. They are judged before drawing, because a row
 * that grew on being measured would shift the list under a scrolling finger.
 */
export function lineCount(
  text: string,
  fontSize: number,
  room: number,
  most: number,
): number {
  const line = room / fontSize;
  if (text.length <= line && !text.includes("\n")) return 1;
  let lines = 1;
  let used = 0;
  for (const word of text
    .slice(0, most * LONGEST_LINE)
    .match(WORDS_AND_BREAKS) ?? []) {
    let width = 0;
    for (const letter of word) width += letterWidth(letter);
    const space = word.endsWith(" ") ? letterWidth(" ") : 0;
    if (word === "\n" || (used > 0 && used + width - space > line)) {
      lines++;
      used = 0;
    }
    for (used += width; used - space > line && lines < most; used -= line)
      lines++;
    if (lines >= most) return most;
  }
  return lines;
}
