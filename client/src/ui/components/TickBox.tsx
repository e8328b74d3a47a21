import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { themedStyles, useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";

/** The square of a row that is a check box. */
export default function TickBox({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.box, isOn && styles.on]}>
      {isOn && <Check size={14} strokeWidth={3} color={colors.onStrong} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tag,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  on: { borderColor: colors.strong, backgroundColor: colors.strong },
}));
