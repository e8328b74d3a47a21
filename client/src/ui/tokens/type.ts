import type { TextStyle } from "react-native";
import { FONT_FALLBACK } from "./fonts";

const face = (family: string) => (fontSize: number, lineHeight: number) =>
  ({
    fontFamily: family + FONT_FALLBACK,
    fontSize,
    lineHeight,
  }) satisfies TextStyle;
const regular = face("Pretendard-Regular");
const semibold = face("Pretendard-SemiBold");
const poppins = face("Poppins-SemiBold");

export const typeScale = {
  display: poppins(32, 48),
  figure: poppins(24, 36),
  wordmark: poppins(13, 20),
  title: semibold(20, 28),
  heading: semibold(18, 26),
  subheading: semibold(16, 24),
  bodyStrong: semibold(14, 22),
  label: semibold(13, 20),
  captionStrong: semibold(12, 18),
  tag: semibold(11, 16),
  bodyLarge: regular(16, 24),
  body: regular(14, 22),
  meta: regular(13, 20),
  caption: regular(12, 18),
};
export type TypeVariant = keyof typeof typeScale;

/**
 * How far text follows the phone's text size. What never scrolls away (headers,
 * chips, search boxes) grows less, to leave the content its room.
 */
export const MOST_SCALE = { content: 2, pinned: 1.3 };
