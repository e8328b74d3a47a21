import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { leftToRight } from "@/ui/leftToRight";
import { useTheme } from "@/ui/theme";
import type { HueName } from "@/ui/tokens/colors";
import { MOST_SCALE, type TypeVariant, typeScale } from "@/ui/tokens/type";

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: "main" | "secondary" | HueName;
  /** For text on a fill, or in a category's colour. */
  color?: string;
  centered?: boolean;
}

export default function Text({
  variant = "body",
  tone = "main",
  color,
  centered,
  style,
  children,
  ...rest
}: Props) {
  const { colors } = useTheme();
  const ink =
    tone === "main"
      ? colors.text
      : tone === "secondary"
        ? colors.textSecondary
        : colors.hues[tone].ink;
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_SCALE.content}
      style={[
        styles.text,
        styles[variant],
        { color: color ?? ink },
        centered && styles.centered,
        style,
      ]}
      {...rest}
    >
      {typeof children === "string" ? leftToRight(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  // In a browser, one long word would otherwise widen its row past the screen.
  text: { minWidth: 0 },
  centered: { textAlign: "center" },
});
