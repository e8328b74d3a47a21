import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { PRESSED_SCALE } from "@/ui/tokens/motion";
import { TOUCH_TARGET } from "@/ui/tokens/spacing";

interface Props extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** Buttons and tiles shrink under the finger; rows only dim. */
  shrinks?: boolean;
}

/** The base of every control: a role, a 44-point target and press feedback. */
export default function Touchable({
  role = "button",
  shrinks,
  style,
  ...rest
}: Props) {
  const isStill = useReducedMotion();
  const feedback = shrinks && !isStill ? styles.shrunk : styles.dimmed;
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && feedback]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: "center",
  },
  shrunk: { transform: [{ scale: PRESSED_SCALE }], opacity: 0.9 },
  dimmed: { opacity: 0.6 },
});
