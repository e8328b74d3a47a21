import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import IconTile from "@/ui/components/IconTile";
import Text from "@/ui/components/Text";
import TickBox from "@/ui/components/TickBox";
import Touchable from "@/ui/components/Touchable";
import { useTheme } from "@/ui/theme";
import { space } from "@/ui/tokens/spacing";

interface Props {
  name: string;
  detail: string;
  categoryId: string;
  /** A word in place of the chevron. */
  actionLabel?: string;
  /** Makes the row a check box. */
  isTicked?: boolean;
  onPress: () => void;
}

export default function ResultRow({
  name,
  detail,
  categoryId,
  actionLabel,
  isTicked,
  onPress,
}: Props) {
  const { colors } = useTheme();
  const look = useCategoryLook()(categoryId);
  return (
    <Touchable
      role={isTicked === undefined ? "button" : "checkbox"}
      aria-checked={isTicked}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={look.icon} hue={look.hue} />
      <View style={styles.words}>
        <Text variant="subheading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="meta" tone="secondary" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      {isTicked !== undefined ? (
        <TickBox isOn={isTicked} />
      ) : actionLabel ? (
        <Text variant="label" tone="accent">
          {actionLabel}
        </Text>
      ) : (
        <ChevronRight size={18} color={colors.outline} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
