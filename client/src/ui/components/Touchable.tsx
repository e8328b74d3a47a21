import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { isSecondTap } from "@/ui/secondTap";
import { PRESSED_SCALE } from "@/ui/tokens/motion";
import { TOUCH_TARGET } from "@/ui/tokens/spacing";

interface Props extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** Buttons and tiles shrink under the finger; rows only dim. */
  shrinks?: boolean;
  /** For a stepper, which is meant to be tapped again and again. */
  repeats?: boolean;
}

/** The base of every control: a role, a 44-point target, press feedback, and one action for a double tap. */
export default function Touchable({
  role = "button",
  shrinks,
  repeats,
  onPress,
  style,
  ...rest
}: Props) {
  const isStill = useReducedMotion();
  const feedback = shrinks && !isStill ? styles.shrunk : styles.dimmed;
  return (
    <Pressable
      role={role}
      onPress={event => (repeats || !isSecondTap(event)) && onPress?.(event)}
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
