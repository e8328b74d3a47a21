import { StyleSheet, View } from "react-native";
import { useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import Text from "./Text";

interface Props {
  /** A number or a letter. */
  label: string | number;
  /** Grey without one. */
  color?: string;
}

export default function Disc({ label, color }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { backgroundColor: color ?? colors.track }]}>
      <Text
        variant="captionStrong"
        color={color ? colors.onStrong : colors.text}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
