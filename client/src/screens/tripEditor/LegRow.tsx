import Car from "lucide-react-native/icons/car";
import Footprints from "lucide-react-native/icons/footprints";
import TrainFront from "lucide-react-native/icons/train-front";
import { StyleSheet, View } from "react-native";
import type { Leg } from "@/domain/trips/plan";
import { formatDistance, formatDuration, markEstimate } from "@/domain/wording";
import Text from "@/ui/components/Text";
import { useTheme } from "@/ui/theme";
import { space } from "@/ui/tokens/spacing";

const MODES = {
  walk: [Footprints, "Walk"],
  drive: [Car, "Drive"],
  typed: [TrainFront, "Travel"],
} as const;

interface Props {
  leg: Leg;
  lead?: string;
}

export default function LegRow({ leg, lead }: Props) {
  const { colors } = useTheme();
  const [Glyph, verb] = MODES[leg.mode];
  const time = `${verb} ${markEstimate(formatDuration(leg.seconds), leg.isEstimate)}`;
  return (
    <View style={styles.row}>
      <Glyph size={14} color={colors.textSecondary} />
      <Text variant="caption" tone="secondary" style={styles.words}>
        {[lead, time, formatDistance(leg.meters)].filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: space.sm,
    paddingLeft: 56,
    paddingRight: space.lg,
  },
  words: { flex: 1 },
});
