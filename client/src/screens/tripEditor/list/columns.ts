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
