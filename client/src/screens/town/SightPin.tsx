import { StyleSheet, View } from "react-native";
import { SMALL_PIN } from "@/domain/map/captions";
import type { CategoryLook } from "@/hooks/useCategoryLook";
import { useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";

interface Props {
  /** Grey without one. */
  look?: CategoryLook;
  /** Otherwise it is a dot. */
  hasRoom: boolean;
}

/** Smaller than a `Pin`, since a whole town's sights share one small map. */
export default function SightPin({ look, hasRoom }: Props) {
  const { colors } = useTheme();
  const isDisc = look && hasRoom;
  return (
    <View
      style={[
        styles.pin,
        isDisc ? SMALL_PIN : styles.dot,
        {
          backgroundColor: look?.pinColor ?? colors.outline,
          borderColor: colors.onPrimary,
        },
      ]}
    >
      {isDisc && <look.icon size={12} color={colors.onPrimary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  dot: { width: 11, height: 11 },
});
