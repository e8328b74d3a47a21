import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

interface Props {
  children: ReactNode;
}

/** Keeps a browser's Tab key out of the screens that are covered. */
export default function ScreenFrame({ children }: Props) {
  const isCovered = !useIsFocused() && Platform.OS === "web";
  return (
    <View style={styles.frame} {...(isCovered && { inert: true })}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
