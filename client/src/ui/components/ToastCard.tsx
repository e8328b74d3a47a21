import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { themedStyles, useTheme } from "@/ui/theme";
import type { ToastAction } from "@/ui/toast";
import { darkColors } from "@/ui/tokens/colors";
import { radius } from "@/ui/tokens/radii";
import { COLUMN_WIDTH, space } from "@/ui/tokens/spacing";
import Text from "./Text";
import Touchable from "./Touchable";

interface Props {
  message: string;
  action?: ToastAction;
  onHide: () => void;
}

export default function ToastCard({ message, action, onHide }: Props) {
  const styles = useStyles();
  const ink = useTheme().colors.onPrimary;
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );
  return (
    <View style={styles.toast}>
      <Text role="status" variant="label" color={ink} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.control}
          onPress={() => {
            onHide();
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" color={darkColors.hues.accent.ink}>
            {action.label}
          </Text>
        </Touchable>
      )}
      <Touchable aria-label="Dismiss" style={styles.control} onPress={onHide}>
        <X size={16} color={ink} />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  toast: {
    width: "92%",
    maxWidth: COLUMN_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    borderRadius: radius.toast,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: space.lg - 2, paddingRight: space.sm },
  control: { alignItems: "center" },
}));
