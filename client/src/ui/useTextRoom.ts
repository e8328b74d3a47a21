import { useWindowDimensions } from "react-native";
import { COLUMN_WIDTH, GUTTER, space } from "./tokens/spacing";
import { MOST_SCALE } from "./tokens/type";

const NARROW_ROOM = 360;
const SMALLEST_PHONE = 320;
const CRAMPED_ROOM = 280;

/** How much text fits across the screen: large text makes any phone a small one. */
export function useTextRoom() {
  const screen = useWindowDimensions();
  const width = Math.min(screen.width, COLUMN_WIDTH);
  const fontScale = Math.min(screen.fontScale, MOST_SCALE.content);
  const isNarrow = width / fontScale < NARROW_ROOM;
  return {
    width,
    fontScale,
    /** For one line that cannot wrap: it grows only as far as it still fits. */
    mostLineScale: Math.max(
      1,
      Math.min(MOST_SCALE.pinned, width / SMALLEST_PHONE),
    ),
    isNarrow,
    /** Beside a card of rows. */
    margin: isNarrow ? space.md : GUTTER,
    /** What would stand beside a text goes under it. */
    isCramped: width / fontScale < CRAMPED_ROOM,
  };
}
