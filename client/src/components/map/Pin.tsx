import { View } from "react-native";
import type { CategoryLook } from "@/hooks/useCategoryLook";
import Text from "@/ui/components/Text";
import { themedStyles, useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { TOUCH_TARGET } from "@/ui/tokens/spacing";

/** A place, a cluster, or with neither the user's own position. */
interface Props {
  look?: CategoryLook;
  count?: number;
  /** A stop's number, in place of its icon. */
  number?: number;
  isChosen?: boolean;
}

export default function Pin({ look, count, number, isChosen }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.target, isChosen && styles.ring]}>
      {look ? (
        <View
          style={[styles.body, styles.pill, { backgroundColor: look.pinColor }]}
        >
          {number ? (
            <Text
              variant="label"
              color={colors.onPrimary}
              maxFontSizeMultiplier={1.2}
            >
              {number}
            </Text>
          ) : (
            <look.icon size={16} color={colors.onPrimary} />
          )}
        </View>
      ) : (
        <View style={[styles.body, count ? styles.cluster : styles.position]}>
          {count && (
            <Text variant="label" color={colors.onStrong}>
              {count}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: {
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: `${colors.primary}40`,
  },
  body: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onPrimary,
  },
  pill: { width: 46, height: 32 },
  cluster: {
    minWidth: 42,
    height: 42,
    paddingHorizontal: 6,
    backgroundColor: colors.strong,
  },
  position: { width: 18, height: 18, backgroundColor: colors.primary },
}));
