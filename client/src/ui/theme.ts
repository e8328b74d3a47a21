import { StyleSheet, useColorScheme } from "react-native";
import { type Colors, darkColors, lightColors } from "./tokens/colors";
import { darkShadows, lightShadows, type Shadows } from "./tokens/shadows";

export interface Theme {
  isDark: boolean;
  colors: Colors;
  shadows: Shadows;
}

const LIGHT: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: lightShadows,
};
const DARK: Theme = { isDark: true, colors: darkColors, shadows: darkShadows };

export const useTheme = (): Theme =>
  useColorScheme() === "dark" ? DARK : LIGHT;

/** A StyleSheet for each theme, made once, and the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesFor: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  // biome-ignore lint/correctness/noComponentHookFactories: it is called once, at the foot of a module
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(stylesFor(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
