import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Icon } from "@/ui/icon";
import { useTheme } from "@/ui/theme";
import type { HueName } from "@/ui/tokens/colors";
import { space } from "@/ui/tokens/spacing";
import Text from "./Text";
import Touchable from "./Touchable";

/** Where the text of a row with an icon starts, for its divider. */
export const ROW_TEXT_INSET = 48;

interface Props {
  title: string;
  detail?: string;
  icon?: Icon;
  /** In place of the icon. */
  leading?: ReactNode;
  /** A pressable row ends in a chevron, unless this is given or null. */
  trailing?: ReactNode;
  tone?: HueName;
  onPress?: () => void;
  disabled?: boolean;
  /** Makes it one of a group of options. */
  isChosen?: boolean;
  /** Without side padding, as in a sheet. */
  flush?: boolean;
}

export default function Row({
  title,
  detail,
  icon: Glyph,
  leading,
  trailing,
  tone,
  onPress,
  disabled,
  isChosen,
  flush,
}: Props) {
  const { colors } = useTheme();
  const toned = tone ? colors.hues[tone].ink : colors.text;
  const ink = disabled ? colors.outline : toned;
  const style = [styles.row, !flush && styles.padded];
  const content = (
    <>
      {Glyph ? <Glyph size={20} color={ink} /> : leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={ink} numberOfLines={3}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <ChevronRight size={18} color={colors.outline} />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable
      role={isChosen === undefined ? "button" : "radio"}
      aria-checked={isChosen}
      onPress={onPress}
      disabled={disabled}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  padded: { paddingHorizontal: space.lg },
  text: { flex: 1 },
});
