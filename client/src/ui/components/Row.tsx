import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Icon } from "@/ui/icon";
import { useTheme } from "@/ui/theme";
import type { HueName } from "@/ui/tokens/colors";
import { space } from "@/ui/tokens/spacing";
import Text from "./Text";
import Touchable from "./Touchable";
import WordsAndAside from "./WordsAndAside";

/** Where the text of a row with an icon starts, for its divider. */
export const ROW_TEXT_INSET = 48;

const VARIANTS = {
  usual: { title: "bodyStrong", detail: "caption" },
  large: { title: "subheading", detail: "meta" },
} as const;

interface Props {
  title: string;
  /** A text, or a line of the caller's own. */
  detail?: ReactNode;
  /** A large row leads with a place's name. */
  size?: keyof typeof VARIANTS;
  icon?: Icon;
  /** In place of the icon. */
  leading?: ReactNode;
  /** A pressable row ends in a chevron, unless this is given or null. */
  trailing?: ReactNode;
  /** A value or a control after the words. It goes under them when room is short. */
  aside?: ReactNode;
  tone?: HueName;
  onPress?: () => void;
  disabled?: boolean;
  /** Makes it one of a group of options. */
  isChosen?: boolean;
  /** Makes it a check box. */
  isTicked?: boolean;
  spokenLabel?: string;
  /** Without side padding, as in a sheet. */
  flush?: boolean;
}

export default function Row({
  title,
  detail,
  size = "usual",
  icon: Glyph,
  leading,
  trailing,
  aside,
  tone,
  onPress,
  disabled,
  isChosen,
  isTicked,
  spokenLabel,
  flush,
}: Props) {
  const { colors } = useTheme();
  const toned = tone ? colors.hues[tone].ink : colors.text;
  const ink = disabled ? colors.outline : toned;
  const style = [styles.row, styles[size], !flush && styles.padded];
  const words = (
    <>
      <Text variant={VARIANTS[size].title} color={ink} numberOfLines={3}>
        {title}
      </Text>
      {detail && typeof detail === "string" ? (
        <Text variant={VARIANTS[size].detail} tone="secondary">
          {detail}
        </Text>
      ) : (
        detail || null
      )}
    </>
  );
  const role = isChosen === undefined ? "button" : "radio";
  const content = (
    <>
      {Glyph ? <Glyph size={20} color={ink} /> : leading}
      {aside ? (
        <WordsAndAside aside={aside}>{words}</WordsAndAside>
      ) : (
        <View style={styles.text}>{words}</View>
      )}
      {trailing === undefined && onPress ? (
        <ChevronRight size={18} color={colors.outline} />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable
      role={isTicked === undefined ? role : "checkbox"}
      aria-label={spokenLabel}
      aria-checked={isTicked ?? isChosen}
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
  },
  usual: { paddingVertical: space.sm },
  large: { paddingVertical: space.md },
  padded: { paddingHorizontal: space.lg },
  text: { flex: 1 },
});
