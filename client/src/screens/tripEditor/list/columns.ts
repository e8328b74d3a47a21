import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { COLUMN_WIDTH, GUTTER, space, TOUCH_TARGET } from "@/ui/tokens/spacing";

export const RAIL_WIDTH = 28;
export const HANDLE_WIDTH = TOUCH_TARGET;
export const COLUMN_GAP = space.sm;
export const MOST_TIME_SCALE = 1.3;
const NARROW_WIDTH = 360;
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
  const { width, fontScale } = useWindowDimensions();
  return useMemo(() => {
    const isNarrow = width / fontScale < NARROW_WIDTH;
    const margin = isNarrow ? space.md : GUTTER;
    const time =
      TIME_WIDTHS[uses24Hours || isNarrow ? "short" : "long"] *
      Math.min(fontScale, MOST_TIME_SCALE);
    const taken = 2 * (margin + COLUMN_GAP) + time + RAIL_WIDTH + HANDLE_WIDTH;
    const name = (Math.min(width, COLUMN_WIDTH) - taken) / fontScale;
    return { isNarrow, margin, time, name, fontScale };
  }, [width, fontScale, uses24Hours]);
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

/**
 * Whether a text gets one line or two. It is judged before drawing, because a
 * row that grew on being measured would shift the list under a scrolling finger.
 */
export function lineCount(text: string, fontSize: number, room: number): 1 | 2 {
  if (text.includes("\n")) return 2;
  let left = room / fontSize;
  if (text.length <= left) return 1;
  for (const letter of text) {
    left -= letterWidth(letter);
    if (left < 0) return 2;
  }
  return 1;
}
