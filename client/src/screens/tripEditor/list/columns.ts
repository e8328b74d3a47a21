import { useMemo } from "react";
import { space, TOUCH_TARGET } from "@/ui/tokens/spacing";
import { MOST_SCALE } from "@/ui/tokens/type";
import { useTextRoom } from "@/ui/useTextRoom";

export const RAIL_WIDTH = 28;
export const HANDLE_WIDTH = TOUCH_TARGET;
export const COLUMN_GAP = space.sm;
/** "23:45" or "11:45 AM". In the narrower column, AM and PM go underneath. */
const TIME_WIDTHS = { short: 46, long: 64 };

/** The widths that all of a trip's rows share. */
export interface Columns {
  isNarrow: boolean;
  margin: number;
  time: number;
  /** What is left for a stop's name, at the text's normal size. */
  name: number;
  fontScale: number;
}

export function useColumns(uses24Hours: boolean): Columns {
  const { width, fontScale, isNarrow, margin } = useTextRoom();
  return useMemo(() => {
    const time =
      TIME_WIDTHS[uses24Hours || isNarrow ? "short" : "long"] *
      Math.min(fontScale, MOST_SCALE.pinned);
    const taken = 2 * (margin + COLUMN_GAP) + time + RAIL_WIDTH + HANDLE_WIDTH;
    const name = (width - taken) / fontScale;
    return { isNarrow, margin, time, name, fontScale };
  }, [width, fontScale, isNarrow, margin, uses24Hours]);
}

/** A generous share of the font size, by kind of character. */
const NARROW_LETTER = /[iljtfrI .,'’-]/;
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
