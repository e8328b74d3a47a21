import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { COLUMN_WIDTH, space } from "@/ui/tokens/spacing";
import { useEntrance } from "@/ui/useEntrance";
import Scrim from "./Scrim";

const CLOSING_DRAG = 80;
const CLOSING_SPEED = 500;
const ENTRANCE_RISE = 160;

interface Props {
  onClose: () => void;
  /** Dragging this part down closes the sheet. */
  header: ReactNode;
  /** As high as it can be, for a list. */
  isTall?: boolean;
  children: ReactNode;
}

/** The panel, backdrop and drag of `Sheet`, which alone uses it. */
export default function SheetFrame({
  onClose,
  header,
  isTall,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entrance = useEntrance();
  const drag = useSharedValue(0);
  const motion = useAnimatedStyle(() => ({
    transform: [
      { translateY: drag.value + (1 - entrance.value) * ENTRANCE_RISE },
    ],
  }));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => {
      drag.value = Math.max(0, translationY);
    })
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED) onClose();
    })
    .onFinalize(() => {
      drag.value = 0;
    });

  return (
    <Scrim opacity={entrance} align="flex-end" onPress={onClose}>
      <Animated.View
        style={[
          styles.panel,
          isTall && styles.tall,
          {
            marginTop: insets.top + space.xxl,
            paddingBottom: Math.max(insets.bottom, space.lg),
          },
          motion,
        ]}
      >
        <GestureDetector gesture={pan}>
          <View collapsable={false}>
            <View style={styles.handle} />
            {header}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </Scrim>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: { flexGrow: 1, flexBasis: 0 },
  handle: {
    alignSelf: "center",
    width: 44,
    height: 4,
    marginTop: space.md,
    marginBottom: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
}));
