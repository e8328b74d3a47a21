import { StyleSheet, View } from "react-native";
import type { Icon } from "@/ui/icon";
import { useTheme } from "@/ui/theme";
import type { Hue, HueName } from "@/ui/tokens/colors";
import { radius } from "@/ui/tokens/radii";

interface Props {
  icon: Icon;
  hue?: HueName | Hue;
  size?: number;
}

export default function IconTile({
  icon: Glyph,
  hue = "accent",
  size = 44,
}: Props) {
  const { hues } = useTheme().colors;
  const { ink, tint } = typeof hue === "string" ? hues[hue] : hue;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: tint },
      ]}
    >
      <Glyph size={Math.round(size * 0.48)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: radius.control,
    alignItems: "center",
    justifyContent: "center",
  },
});
