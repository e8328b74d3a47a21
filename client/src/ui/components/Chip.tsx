import { View } from "react-native";
import type { Icon } from "@/ui/icon";
import { themedStyles, useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";
import { MOST_SCALE } from "@/ui/tokens/type";
import Text from "./Text";
import Touchable from "./Touchable";

interface Props {
  label: string;
  isOn: boolean;
  onPress: () => void;
  icon?: Icon;
  iconColor?: string;
  /** A filter is one of many that can be on; a choice excludes the others. */
  kind?: "filter" | "choice";
  role?: "checkbox" | "radio" | "button";
}

export default function Chip({
  label,
  isOn,
  onPress,
  icon: Glyph,
  iconColor,
  kind = "filter",
  role = kind === "filter" ? "checkbox" : "radio",
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isFilter = kind === "filter";
  const onInk = isFilter ? colors.onStrong : colors.onPrimary;
  const offInk = isFilter ? colors.textSecondary : colors.text;
  const ink = isOn ? onInk : offInk;
  return (
    <Touchable
      shrinks
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isOn}
      onPress={onPress}
    >
      <View style={[styles.pill, styles[kind], isOn && styles[`${kind}On`]]}>
        {Glyph && <Glyph size={15} color={isOn ? ink : (iconColor ?? ink)} />}
        <Text
          variant={isFilter ? "label" : "bodyStrong"}
          color={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={
            isFilter ? MOST_SCALE.pinned : MOST_SCALE.content
          }
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.lg - 2,
    borderRadius: radius.pill,
  },
  filter: {
    minHeight: 36,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  filterOn: { borderColor: colors.strong, backgroundColor: colors.strong },
  choice: { minHeight: 44, backgroundColor: colors.field },
  choiceOn: { backgroundColor: colors.primary },
}));
