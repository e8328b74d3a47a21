import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/ui/theme";

interface Props {
  /** The grey ground of the first run. */
  isMuted?: boolean;
  children: ReactNode;
}

/** A screen's ground, clear of the status bar. */
export default function Page({ isMuted, children }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.page, isMuted && styles.muted, { paddingTop: top }]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors, isDark }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  muted: { backgroundColor: isDark ? colors.page : colors.backdrop },
}));
