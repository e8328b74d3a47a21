import GripHorizontal from "lucide-react-native/icons/grip-horizontal";
import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { HANDLE_WIDTH } from "@/screens/tripEditor/list/columns";
import { useTheme } from "@/ui/theme";
import type { DragHandlers } from "./useStopDrag";

/** Less than a scroll view needs to start, so the handle always wins. */
const START_DISTANCE = 2;

interface Props {
  stopId: string;
  handlers: DragHandlers;
}

/** Hidden from screen readers, which get the same moves as actions on the row. */
export default memo(function DragHandle({ stopId, handlers }: Props) {
  const { colors } = useTheme();
  const pan = useMemo(() => {
    // The handle scrolls under the finger, so only the window's coordinates hold.
    // It is an object because Babel gives each gesture callback a copy of a `let`.
    const finger = { downY: 0, isDragging: false };
    return Gesture.Pan()
      .withTestId(`drag ${stopId}`)
      .runOnJS(true)
      .minDistance(START_DISTANCE)
      .onBegin(({ absoluteY }) => {
        finger.downY = absoluteY;
      })
      .onStart(({ absoluteY }) => {
        finger.isDragging = true;
        handlers.start(stopId);
        handlers.move(absoluteY - finger.downY);
      })
      .onUpdate(({ absoluteY }) => handlers.move(absoluteY - finger.downY))
      .onFinalize((_, isDropped) => {
        if (!finger.isDragging) return;
        finger.isDragging = false;
        handlers.end(isDropped);
      });
  }, [stopId, handlers]);
  return (
    <GestureDetector gesture={pan}>
      <View
        aria-hidden
        collapsable={false}
        testID={`handle ${stopId}`}
        style={styles.handle}
      >
        <GripHorizontal size={20} color={colors.outline} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  handle: {
    width: HANDLE_WIDTH,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    cursor: "pointer",
  },
});
