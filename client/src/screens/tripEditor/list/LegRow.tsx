import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import { View } from "react-native";
import { MODE_LOOKS } from "@/components/TravelModeField";
import type { Leg } from "@/domain/schedule/legs";
import type { LegAt } from "@/domain/trips/remedies";
import { formatDistance, formatDuration, markEstimate } from "@/domain/wording";
import { useEditor } from "@/screens/tripEditor/editor";
import Text from "@/ui/components/Text";
import Touchable from "@/ui/components/Touchable";
import { themedStyles, useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";

export const legTime = (leg: Leg) =>
  markEstimate(formatDuration(leg.seconds), leg.isEstimate);

interface Props extends LegAt {
  kind: "leg" | "transfer" | "return";
}

export default function LegRow({ kind, leg, arriving }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { show } = useEditor();
  const { icon: Glyph, label } = MODE_LOOKS[leg.mode];
  const isBetweenStops = kind === "leg";
  return (
    <Touchable
      onPress={() => show({ kind: "leg", leg, arriving })}
      style={[styles.row, styles[kind]]}
    >
      {isBetweenStops && (
        <View style={[styles.thread, leg.mode === "walk" && styles.dotted]} />
      )}
      <View style={!isBetweenStops && styles.lead}>
        <Glyph size={isBetweenStops ? 14 : 16} color={colors.textSecondary} />
      </View>
      <View style={isBetweenStops ? styles.shrink : styles.fill}>
        {!isBetweenStops && (
          <Text variant="captionStrong" numberOfLines={1}>
            {kind === "transfer"
              ? `From ${leg.from.name}`
              : `Home to ${leg.to.name}`}
          </Text>
        )}
        <Text
          variant="caption"
          tone="secondary"
          numberOfLines={isBetweenStops ? 1 : undefined}
        >
          <Text variant="captionStrong" tone="secondary">
            {label} {legTime(leg)}
          </Text>{" "}
          · {formatDistance(leg.meters)}
        </Text>
      </View>
      <ChevronsUpDown size={14} color={colors.outline} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: 6,
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
  },
  leg: { paddingLeft: 56 },
  transfer: {
    backgroundColor: colors.field,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  return: { backgroundColor: colors.field },
  lead: { width: 28, marginRight: 6, alignItems: "center" },
  shrink: { flexShrink: 1 },
  fill: { flex: 1 },
  // iOS draws a dotted border only when all four sides have one.
  thread: {
    position: "absolute",
    left: 29,
    top: -8,
    bottom: -8,
    width: 2,
    borderWidth: 1,
    borderColor: colors.outline,
    opacity: 0.5,
  },
  dotted: { borderStyle: "dotted" },
}));
