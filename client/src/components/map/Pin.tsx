import { View } from "react-native";
import type { CategoryLook } from "@/hooks/useCategoryLook";
import Text from "@/ui/components/Text";
import { themedStyles, useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { TOUCH_TARGET } from "@/ui/tokens/spacing";

type Props = { isChosen?: boolean; isApproximate?: boolean } & (
  | {
      look: Pick<CategoryLook, "icon" | "pinColor">;
      /** A stop's, in place of the icon. */
      number?: string;
    }
  | { count: number }
  | { dot: "position" | "idea" }
);

export default function Pin(props: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.target, props.isChosen && styles.ring]}>
      {"look" in props && (
        <View
          style={[
            styles.body,
            styles.pill,
            { backgroundColor: props.look.pinColor },
          ]}
        >
          {props.number ? (
            <Text
              variant="label"
              color={colors.onPrimary}
              maxFontSizeMultiplier={1.2}
            >
              {props.number}
            </Text>
          ) : (
            <props.look.icon size={16} color={colors.onPrimary} />
          )}
        </View>
      )}
      {"count" in props && (
        <View style={[styles.body, styles.cluster]}>
          <Text
            variant="label"
            color={colors.onStrong}
            maxFontSizeMultiplier={1.2}
          >
            {props.count}
          </Text>
        </View>
      )}
      {"dot" in props && <View style={[styles.body, styles[props.dot]]} />}
      {props.isApproximate && (
        <View style={styles.doubt}>
          <Text variant="caption" tone="caution" maxFontSizeMultiplier={1}>
            ≈
          </Text>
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
  pill: { minWidth: 46, height: 32, paddingHorizontal: 6 },
  cluster: {
    minWidth: 42,
    height: 42,
    paddingHorizontal: 6,
    backgroundColor: colors.strong,
  },
  doubt: {
    position: "absolute",
    top: 0,
    right: 0,
    width: 18,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hues.caution.ink,
    backgroundColor: colors.hues.caution.tint,
  },
  position: { width: 18, height: 18, backgroundColor: colors.primary },
  idea: { width: 18, height: 18, backgroundColor: colors.outline },
}));
