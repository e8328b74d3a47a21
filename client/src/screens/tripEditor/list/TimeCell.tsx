import Lock from "lucide-react-native/icons/lock";
import { StyleSheet, View } from "react-native";
import { useEditor } from "@/screens/tripEditor/editor";
import Text from "@/ui/components/Text";
import { useTheme } from "@/ui/theme";
import { MOST_SCALE } from "@/ui/tokens/type";

interface Props {
  /** Without it, the cell only keeps the column's width. */
  at?: number;
  /** The user set this time: a booking or a departure. */
  isFixed?: boolean;
  isLate?: boolean;
}

export default function TimeCell({ at, isFixed, isLate }: Props) {
  const { colors } = useTheme();
  const { clock, columns } = useEditor();
  const tone = isLate ? "danger" : isFixed ? "main" : "secondary";
  return (
    <View style={[styles.cell, { width: columns.time }]}>
      {at !== undefined && (
        <Text
          variant={isFixed ? "captionStrong" : "caption"}
          tone={tone}
          numberOfLines={2}
          maxFontSizeMultiplier={MOST_SCALE.pinned}
          style={styles.time}
        >
          {clock.formatTime(at)}
        </Text>
      )}
      {isFixed && !isLate && <Lock aria-hidden size={10} color={colors.text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: "flex-end", paddingLeft: 6 },
  time: { textAlign: "right", lineHeight: 13, fontVariant: ["tabular-nums"] },
});
