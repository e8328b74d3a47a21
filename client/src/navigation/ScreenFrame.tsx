import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { CoveredContext } from "@/ui/covered";
import ErrorBoundary from "./ErrorBoundary";

interface Props {
  onBack?: () => void;
  children: ReactNode;
}

/** Keeps a fault to its own screen, and a browser's Tab key out of covered ones. */
export default function ScreenFrame({ onBack, children }: Props) {
  const isCovered = !useIsFocused();
  return (
    <View
      style={styles.frame}
      {...(isCovered && Platform.OS === "web" && { inert: true })}
    >
      <CoveredContext value={isCovered}>
        <ErrorBoundary onBack={onBack}>{children}</ErrorBoundary>
      </CoveredContext>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
