import { StyleSheet, View } from "react-native";
import Mark from "@/components/Mark";
import { setStopDone } from "@/domain/trips/stopChanges";
import DragHandle from "@/screens/tripEditor/dragging/DragHandle";
import type { DragHandlers } from "@/screens/tripEditor/dragging/useStopDrag";
import { useEditor } from "@/screens/tripEditor/editor";
import { stopMoves } from "@/screens/tripEditor/stopMoves";
import Touchable from "@/ui/components/Touchable";
import type { StopContent } from "./rows";
import StopSummary from "./StopSummary";
import TimeCell from "./TimeCell";

interface Props {
  content: StopContent;
  handlers: DragHandlers;
}

export default function StopRow({ content, handlers }: Props) {
  const editor = useEditor();
  const { entry, visit, canTick, detail, lines, detailLines } = content;
  const { stop, place } = entry;
  const moves = stopMoves(editor, entry);
  const isMissed = !!visit?.lateMinutes;
  const time = visit && (
    <TimeCell
      at={visit.startsAt}
      isFixed={!!stop.bookedTime && !(isMissed && stop.doneAt)}
      isLate={isMissed && !stop.doneAt}
    />
  );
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
        <StopSummary
          entry={entry}
          detail={detail}
          time={time}
          lines={lines}
          detailLines={detailLines}
        />
      </Touchable>
      {canTick && (
        <Mark
          shape="check"
          label={`Done: ${place.name}`}
          isOn={!!stop.doneAt}
          onChange={isOn =>
            editor.edit(
              setStopDone(stop, isOn),
              `${place.name} is ${isOn ? "" : "not "}done`,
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
