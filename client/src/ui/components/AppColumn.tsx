import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/ui/theme";
import { COLUMN_WIDTH } from "@/ui/tokens/spacing";

interface Props {
  children: ReactNode;
}

/** Keeps the app a centred column in a wide window. */
export default function AppColumn({ children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  window: { flex: 1, alignItems: "center", backgroundColor: colors.backdrop },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    overflow: "hidden",
    backgroundColor: colors.page,
    boxShadow: `0 0 0 1px ${colors.divider}`,
  },
}));
