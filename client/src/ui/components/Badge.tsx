import { StyleSheet, View } from "react-native";
import { useTheme } from "@/ui/theme";
import type { Hue, HueName } from "@/ui/tokens/colors";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";
import Text from "./Text";

interface Props {
  label: string;
  hue?: HueName | Hue;
  size?: "small" | "large";
}

export default function Badge({
  label,
  hue = "neutral",
  size = "small",
}: Props) {
  const { hues } = useTheme().colors;
  const { ink, tint } = typeof hue === "string" ? hues[hue] : hue;
  return (
    <View style={[styles.badge, styles[size], { backgroundColor: tint }]}>
      <Text
        variant={size === "small" ? "tag" : "label"}
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.pill,
    justifyContent: "center",
    maxWidth: "100%",
  },
  small: { minHeight: 20, paddingHorizontal: space.sm },
  large: { minHeight: 26, paddingHorizontal: space.md },
});
