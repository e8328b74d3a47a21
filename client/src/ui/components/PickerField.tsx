import { View } from "react-native";
import type { Icon } from "@/ui/icon";
import { themedStyles, useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";
import Text from "./Text";
import Touchable from "./Touchable";

interface Props {
  label: string;
  value: string;
  icon: Icon;
  onPress: () => void;
}

/** Looks like a `Field`, and opens a picker. */
export default function PickerField({
  label,
  value,
  icon: Glyph,
  onPress,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Touchable
        aria-label={`${value}, change ${label.toLowerCase()}`}
        style={styles.box}
        onPress={onPress}
      >
        <Text variant="bodyLarge" style={styles.value}>
          {value}
        </Text>
        <Glyph size={18} color={colors.textSecondary} />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  value: { flex: 1 },
}));
