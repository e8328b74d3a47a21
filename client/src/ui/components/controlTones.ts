import type { ViewStyle } from "react-native";
import { type Theme, useTheme } from "@/ui/theme";
import { gradient } from "@/ui/tokens/gradient";

const tones = ({ colors, shadows }: Theme) =>
  ({
    primary: {
      ink: colors.onPrimary,
      fill: {
        ...gradient(colors.primary, colors.primaryDeep),
        boxShadow: shadows.primaryButton,
      },
    },
    strong: {
      ink: colors.onStrong,
      fill: {
        ...gradient(colors.strongLift, colors.strong),
        boxShadow: shadows.strongButton,
      },
    },
    neutral: { ink: colors.text, fill: { backgroundColor: colors.button } },
    danger: {
      ink: colors.hues.danger.ink,
      fill: { backgroundColor: colors.hues.danger.tint },
    },
    /** Over a map. */
    floating: {
      ink: colors.text,
      fill: { backgroundColor: colors.card, boxShadow: shadows.control },
    },
    link: { ink: colors.hues.accent.ink, fill: {} },
    bare: { ink: colors.text, fill: {} },
    quiet: { ink: colors.textSecondary, fill: {} },
  }) satisfies Record<string, { ink: string; fill: ViewStyle }>;

export type ControlTone = keyof ReturnType<typeof tones>;

const byTheme = new Map<Theme, ReturnType<typeof tones>>();

/** The fill and ink that buttons of each tone share. */
export function useControlTone(tone: ControlTone, isDisabled?: boolean) {
  const theme = useTheme();
  const all = byTheme.get(theme) ?? tones(theme);
  byTheme.set(theme, all);
  const isFilled = "backgroundColor" in all[tone].fill;
  if (!isDisabled) return { ...all[tone], isFilled };
  const { fill } = isFilled ? all.neutral : all.bare;
  return { ink: theme.colors.outline, fill, isFilled };
}
