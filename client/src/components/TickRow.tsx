import { StyleSheet } from "react-native";
import Text from "@/ui/components/Text";
import TickBox from "@/ui/components/TickBox";
import Touchable from "@/ui/components/Touchable";
import { space } from "@/ui/tokens/spacing";

interface Props {
  title: string;
  detail: string;
  isOn: boolean;
  onPress: () => void;
  /** Without side padding, as in a sheet. */
  flush?: boolean;
}

/** A list that can be ticked. */
export default function TickRow({
  title,
  detail,
  isOn,
  onPress,
  flush,
}: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      aria-label={`${title}, ${detail}`}
      onPress={onPress}
      style={[styles.row, !flush && styles.padded]}
    >
      <TickBox isOn={isOn} />
      <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <Text variant="meta" tone="secondary">
        {detail}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 52,
  },
  padded: { paddingHorizontal: space.lg },
  title: { flex: 1 },
});
