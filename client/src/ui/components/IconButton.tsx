import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import type { Icon } from "@/ui/icon";
import { radius } from "@/ui/tokens/radii";
import { TOUCH_TARGET } from "@/ui/tokens/spacing";
import { type ControlTone, useControlTone } from "./controlTones";
import Touchable from "./Touchable";

interface Props {
  icon: Icon;
  label: string;
  onPress: () => void;
  tone?: ControlTone;
  disabled?: boolean;
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function IconButton({
  icon: Glyph,
  label,
  onPress,
  tone = "bare",
  disabled,
  repeats,
  style,
}: Props) {
  const { ink, fill } = useControlTone(tone, disabled);
  return (
    <Touchable
      shrinks
      repeats={repeats}
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.disc, fill, style]}
    >
      <Glyph size={20} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: "center",
  },
});
