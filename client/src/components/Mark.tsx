import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Star from "lucide-react-native/icons/star";
import { memo } from "react";
import { StyleSheet } from "react-native";
import Touchable from "@/ui/components/Touchable";
import { useTheme } from "@/ui/theme";

// A recycled row seldom changes its marks, and drawing them is costly.
const GLYPHS = {
  star: memo(Star),
  check: memo(CircleCheck),
  ring: memo(Circle),
};

interface Props {
  shape: keyof typeof GLYPHS;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export default function Mark({ shape, label, isOn, onChange }: Props) {
  const { colors } = useTheme();
  const Glyph = GLYPHS[shape];
  const onInk = shape === "star" ? colors.strong : colors.onStrong;
  return (
    <Touchable
      shrinks
      role="checkbox"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <Glyph
        size={isOn && shape === "check" ? 26 : 22}
        strokeWidth={1.7}
        color={isOn ? onInk : colors.outline}
        fill={isOn ? colors.strong : "none"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { alignItems: "center" } });
