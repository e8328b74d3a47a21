import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/ui/tokens/spacing";

interface Props {
  children: ReactNode;
}

/** Buttons side by side, of equal width. */
export default function ButtonRow({ children }: Props) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  cell: { flex: 1 },
});
