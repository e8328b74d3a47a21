import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent, useMemo } from "react";
import { ScrollView, View } from "react-native";
import { waterAdvice } from "@/domain/schedule/water";
import DayStrip from "@/screens/tripEditor/DayStrip";
import LiftedStop from "@/screens/tripEditor/dragging/LiftedStop";
import { useStopDrag } from "@/screens/tripEditor/dragging/useStopDrag";
import { useEditor } from "@/screens/tripEditor/editor";
import RoundTripBar from "@/screens/tripEditor/RoundTripBar";
import { moveStop } from "@/screens/tripEditor/stopMoves";
import Card from "@/ui/components/Card";
import { themedStyles } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";
import RowContent from "./RowContent";
import type { Span } from "./rowLayout";
import { buildRows } from "./rows";
import { FOOT, useRowWindow } from "./useRowWindow";
import { closedAdviceAtom } from "./WaterBanner";

const STRIP_INDEX = [1];
const frameOf = ({ top, bottom }: Span) => ({ top, height: bottom - top });

interface Props {
  inView: number | null;
  onInView: (list: number | null) => void;
}

export default function TripList({ inView, onInView }: Props) {
  const styles = useStyles();
  const editor = useEditor();
  const { plan, limitHours, columns, clock, today, locatedDay, filled } =
    editor;
  const isAdviceClosed = useAtomValue(closedAdviceAtom).includes(plan.trip.id);
  const rows = useMemo(
    () =>
      buildRows(plan, {
        limitHours,
        columns,
        clock,
        today,
        locatedDay,
        hasWater: !isAdviceClosed && !!waterAdvice(plan),
      }),
    [plan, limitHours, columns, clock, today, isAdviceClosed, locatedDay],
  );
  const list = useRowWindow(rows, onInView, today);
  const { layout, drawn } = list;
  const { drag, liftedTop, handlers } = useStopDrag({
    ...list,
    onDrop: (entry, slot) =>
      moveStop(editor, entry, slot.dayIndex, slot.position),
  });
  const jumpTo = useEffectEvent(list.jumpTo);
  useEffect(() => filled && jumpTo(filled.dayIndex), [filled]);
  const draggedId = drag?.entry.stop.id;
  const isDrawn = ({ top, bottom }: Span) =>
    bottom > drawn.top && top < drawn.bottom;

  return (
    <View style={styles.fill} onLayout={list.measureFrame("whole")}>
      <ScrollView
        ref={list.scroller}
        stickyHeaderIndices={STRIP_INDEX}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          list.onScrolled(nativeEvent.contentOffset.y)
        }
      >
        <View onLayout={list.measureFrame("bar")}>
          <RoundTripBar />
        </View>
        <View onLayout={list.measureFrame("strip")}>
          <DayStrip inView={inView} onJump={list.jumpTo} />
        </View>
        <View
          style={{
            marginHorizontal: columns.margin,
            height: layout.height + FOOT,
          }}
        >
          {layout.sections
            .filter(isDrawn)
            .map(({ list: key, cardTop, bottom }) => (
              <Card
                key={String(key)}
                flush
                style={[
                  styles.placed,
                  frameOf({
                    top: Math.min(bottom, Math.max(cardTop, drawn.top)),
                    bottom: Math.min(bottom, drawn.bottom),
                  }),
                ]}
              />
            ))}
          {layout.rows
            .filter(placed => isDrawn(placed) || placed.row.key === draggedId)
            .map(({ row, top }) => (
              <View
                key={row.key}
                onLayout={list.measureRow(row)}
                style={[
                  styles.placed,
                  { top },
                  row.key === draggedId && styles.left,
                ]}
              >
                <RowContent row={row} handlers={handlers} />
              </View>
            ))}
          {drag && (
            <View
              testID="drop mark"
              style={[styles.slot, frameOf(drag.slot)]}
            />
          )}
        </View>
      </ScrollView>
      {drag && (
        <LiftedStop
          entry={drag.entry}
          slot={drag.slot}
          top={liftedTop}
          offset={list.stripHeight}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  placed: { position: "absolute", left: 0, right: 0 },
  left: { opacity: 0.3 },
  slot: {
    position: "absolute",
    left: space.sm,
    right: space.sm,
    pointerEvents: "none",
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.hues.accent.ink,
    backgroundColor: colors.hues.accent.tint,
  },
}));
