import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { CoveredContext } from "@/ui/covered";

interface Props {
  children: ReactNode;
}

/** Keeps a browser's Tab key out of the screens that are covered. */
export default function ScreenFrame({ children }: Props) {
  const isCovered = !useIsFocused();
  return (
    <View
      style={styles.frame}
      {...(isCovered && Platform.OS === "web" && { inert: true })}
    >
      <CoveredContext value={isCovered}>{children}</CoveredContext>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
