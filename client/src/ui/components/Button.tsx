import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import type { Icon } from "@/ui/icon";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";
import { MOST_SCALE } from "@/ui/tokens/type";
import { type ControlTone, useControlTone } from "./controlTones";
import Text from "./Text";
import Touchable from "./Touchable";

const VARIANTS = {
  large: "subheading",
  medium: "bodyStrong",
  small: "label",
  pill: "bodyStrong",
} as const;

interface Props {
  label: string;
  onPress: () => void;
  /** A fuller name for screen readers; it starts with the label. */
  spokenLabel?: string;
  icon?: Icon;
  tone?: ControlTone;
  size?: "large" | "medium" | "small" | "pill";
  disabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  spokenLabel,
  icon: Glyph,
  tone = "primary",
  size = "large",
  disabled,
  isBusy,
  style,
}: Props) {
  const { ink, fill, isFilled } = useControlTone(tone, disabled);
  // The spinner lies over the unseen label, so the button keeps its size.
  const shownInk = isBusy ? "transparent" : ink;
  return (
    <Touchable
      shrinks
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      aria-label={spokenLabel ?? label}
      style={[
        styles.button,
        styles[size],
        fill,
        !isFilled && styles.flush,
        style,
      ]}
    >
      {Glyph && <Glyph size={size === "small" ? 15 : 18} color={shownInk} />}
      <Text
        centered
        variant={VARIANTS[size]}
        color={shownInk}
        maxFontSizeMultiplier={
          size === "pill" ? MOST_SCALE.pinned : MOST_SCALE.content
        }
        style={styles.label}
      >
        {label}
      </Text>
      {isBusy && (
        <ActivityIndicator
          color={ink}
          aria-hidden
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: space.xs,
  },
  large: {
    minHeight: 48,
    borderRadius: radius.control,
    paddingHorizontal: space.sm,
  },
  medium: { borderRadius: radius.small, paddingHorizontal: space.sm },
  small: { borderRadius: radius.small, paddingHorizontal: space.md },
  pill: { borderRadius: radius.pill, paddingHorizontal: space.lg },
  flush: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
