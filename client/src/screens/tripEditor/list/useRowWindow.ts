import { useEffect, useLayoutEffect, useMemo, useRef, useState } from "react";
import {
  type LayoutChangeEvent,
  type ScrollView,
  useWindowDimensions,
} from "react-native";
import { useTextRoom } from "@/ui/useTextRoom";
import { layOutRows, sectionAt } from "./rowLayout";
import { sizeKey, usualHeight } from "./rowSizes";
import type { Row } from "./rows";

/** Rows this far out of view are drawn, and the window moves in steps. */
const OVERSCAN = 700;
const STEP = 200;
/** A section counts as in view once it is this near the top. */
const READING_LINE = 90;
/** A jump goes this far past a day's top, out of the shadow of the card above. */
const CARD_SHADOW = 12;
/** Lets the last rows scroll clear of a toast. */
export const FOOT = 180;

const heightOf = (event: LayoutChangeEvent) => event.nativeEvent.layout.height;

/**
 * Places rows at known offsets and says which to draw. A list library recycles
 * its cells, and would take the dragged handle from under the finger.
 */
export function useRowWindow(
  rows: readonly Row[],
  onInView: (list: number | null) => void,
  firstList?: number,
) {
  const scroller = useRef<ScrollView>(null);
  const { fontScale } = useTextRoom();
  const windowHeight = useWindowDimensions().height;
  const [measured, setMeasured] = useState<ReadonlyMap<string, number>>(
    new Map(),
  );
  const [lastHeights] = useState(() => new Map<string, number>());
  /** The whole scroll view, the bar that scrolls away, and the strip that stays. */
  const [frame, setFrame] = useState({
    whole: windowHeight,
    bar: 48,
    strip: 61,
  });
  const layout = useMemo(
    () => layOutRows(rows, measured, fontScale),
    [rows, measured, fontScale],
  );
  const topOf = (list?: number | null) =>
    layout.sections.find(section => section.list === list)?.top ?? 0;
  const [windowTop, setWindowTop] = useState(() => topOf(firstList));
  const top = useRef(-frame.bar);
  // Rows are measured after a jump, so it holds until a scroll that is not ours.
  const jump = useRef<{ list: number | null; tops: number[] }>(
    firstList ? { list: firstList, tops: [] } : undefined,
  );
  const height = frame.whole - frame.strip;

  function noteTop(next: number) {
    top.current = next;
    setWindowTop(Math.round(next / STEP) * STEP);
    if (jump.current) return;
    const isAtEnd = next > 0 && next + height >= layout.height + FOOT - 1;
    onInView(
      isAtEnd ? null : (sectionAt(layout, next + READING_LINE)?.list ?? null),
    );
  }

  function scrollTo(wanted: number) {
    const next = Math.max(
      -frame.bar,
      Math.min(wanted, layout.height + FOOT - height),
    );
    jump.current?.tops.push(next + frame.bar);
    scroller.current?.scrollTo({ y: next + frame.bar, animated: false });
    noteTop(next);
  }

  const holdJump = () => {
    if (!layout.sections.some(({ list }) => list === jump.current?.list))
      jump.current = undefined;
    if (jump.current)
      scrollTo(
        jump.current.list === 0
          ? -frame.bar
          : topOf(jump.current.list) + CARD_SHADOW,
      );
  };
  // biome-ignore lint/correctness/useExhaustiveDependencies: only a change of offsets can move a held jump
  useLayoutEffect(holdJump, [layout, frame]);

  // biome-ignore lint/correctness/useExhaustiveDependencies: rows that come or go can put another day in view
  useEffect(() => {
    noteTop(Math.min(top.current, Math.max(0, layout.height + FOOT - height)));
  }, [rows.length]);

  return {
    scroller,
    layout,
    stripHeight: frame.strip,
    drawn: { top: windowTop - OVERSCAN, bottom: windowTop + height + OVERSCAN },
    viewport: () => ({ top: top.current, height }),
    scrollTo(wanted: number) {
      jump.current = undefined;
      scrollTo(wanted);
    },
    onScrolled(y: number) {
      if (jump.current?.tops.every(ours => Math.abs(ours - y) > 1))
        jump.current = undefined;
      noteTop(y - frame.bar);
    },
    jumpTo(list: number | null) {
      jump.current = { list, tops: [] };
      onInView(list);
      holdJump();
    },
    measureFrame: (part: keyof typeof frame) => (event: LayoutChangeEvent) => {
      const size = heightOf(event);
      if (size === 0 || size === frame[part]) return;
      if (part === "bar") top.current += frame.bar - size;
      setFrame(now => ({ ...now, [part]: size }));
    },
    measureRow: (row: Row) => (event: LayoutChangeEvent) => {
      const size = heightOf(event);
      // Phones also report a move, so two unlike rows would take turns for ever.
      const rowKey = `${row.key} ${sizeKey(row)}`;
      if (Math.abs(size - (lastHeights.get(rowKey) ?? 0)) < 1) return;
      lastHeights.set(rowKey, size);
      const known = measured.get(sizeKey(row)) ?? usualHeight(row, fontScale);
      if (size > 0 && Math.abs(size - known) >= 1)
        setMeasured(now => new Map(now).set(sizeKey(row), size));
    },
  };
}
