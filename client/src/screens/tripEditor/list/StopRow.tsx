import { StyleSheet, View } from "react-native";
import Mark from "@/components/Mark";
import { setVisited } from "@/domain/places/changes";
import { hotelOf, type PlannedStop } from "@/domain/schedule/plan";
import { formatDuration } from "@/domain/wording";
import DragHandle from "@/screens/tripEditor/dragging/DragHandle";
import type { DragHandlers } from "@/screens/tripEditor/dragging/useStopDrag";
import { useEditor } from "@/screens/tripEditor/editor";
import { stopMoves } from "@/screens/tripEditor/stopMoves";
import Touchable from "@/ui/components/Touchable";
import StopSummary from "./StopSummary";

interface Props {
  entry: PlannedStop;
  handlers: DragHandlers;
}

export default function StopRow({ entry, handlers }: Props) {
  const editor = useEditor();
  const { stop, place } = entry;
  const moves = stopMoves(editor, entry);
  const isNight =
    entry === hotelOf(editor.plan.days[stop.dayIndex ?? -1]?.stops);
  const canTick =
    !isNight && stop.dayIndex !== null && stop.dayIndex <= (editor.today ?? -1);
  const detail = [
    isNight && "Sleep here",
    (!isNight || stop.dwellMinutes > 0) &&
      `Stay ${formatDuration(stop.dwellMinutes * 60)}`,
    place.visitedAt && !isNight && "Visited",
    stop.dayIndex === null && place.city,
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <View style={styles.row}>
      <Touchable
        style={styles.target}
        onPress={() => editor.show({ kind: "stop", stopId: stop.id })}
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moves.find(({ name }) => name === nativeEvent.actionName)?.run()
        }
      >
        <StopSummary entry={entry} detail={detail} />
      </Touchable>
      {canTick && (
        <Mark
          shape="check"
          label={`Visited: ${place.name}`}
          isOn={!!place.visitedAt}
          onChange={isOn =>
            editor.edit(
              setVisited([place.id], isOn),
              `${place.name} is ${isOn ? "" : "not "}visited`,
            )
          }
        />
      )}
      <DragHandle stopId={stop.id} handlers={handlers} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  target: { flex: 1 },
});
