import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import type { PlannedStop } from "@/domain/schedule/plan";
import { listName } from "@/domain/trips/dates";
import type { Slot } from "@/screens/tripEditor/list/rowLayout";
import StopSummary from "@/screens/tripEditor/list/StopSummary";
import { themedStyles } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { GUTTER, space } from "@/ui/tokens/spacing";

interface Props {
  entry: PlannedStop;
  slot: Slot;
  top: SharedValue<number>;
  /** Where the visible rows start, within the parent. */
  offset: number;
}

export default function LiftedStop({
  entry,
  slot: { dayIndex, position },
  top,
  offset,
}: Props) {
  const styles = useStyles();
  const motion = useAnimatedStyle(() => ({
    transform: [{ translateY: top.value }],
  }));
  return (
    <Animated.View style={[styles.card, { top: offset }, motion]}>
      <StopSummary
        entry={{ ...entry, stop: { ...entry.stop, dayIndex, position } }}
        detail={`To ${listName(dayIndex)}, position ${position + 1}`}
      />
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: {
    position: "absolute",
    left: GUTTER + space.xxxl,
    right: space.md,
    pointerEvents: "none",
    paddingRight: space.lg,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.hues.accent.ink,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
