import Hourglass from "lucide-react-native/icons/hourglass";
import { View } from "react-native";
import { formatDuration } from "@/domain/wording";
import Text from "@/ui/components/Text";
import { themedStyles, useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";
import { COLUMN_GAP } from "./columns";
import Rail from "./Rail";
import type { Thread } from "./rows";
import TimeCell from "./TimeCell";

interface Props {
  from: number;
  minutes: number;
  thread?: Thread;
}

/** The wait for a booking, a departure or opening time. */
export default function FreeTimeRow({ from, minutes, thread }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible style={styles.row}>
      <TimeCell at={from} />
      <Rail thread={thread} />
      <View style={styles.pill}>
        <Hourglass size={12} color={colors.textSecondary} />
        <Text variant="caption" tone="secondary" style={styles.words}>
          <Text variant="captionStrong" tone="secondary">
            Free time
          </Text>{" "}
          · {formatDuration(minutes * 60)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: COLUMN_GAP,
    paddingRight: space.sm,
  },
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginVertical: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.toast,
    backgroundColor: colors.field,
  },
  words: { flexShrink: 1 },
}));
