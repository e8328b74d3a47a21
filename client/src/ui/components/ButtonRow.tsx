import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/ui/tokens/spacing";

const HALF_GAP = space.md / 2;

interface Props {
  children: ReactNode;
}

/** Buttons side by side, of equal width, or stacked if a label would not fit. */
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
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: space.sm,
    marginHorizontal: -HALF_GAP,
  },
  // A gap would add to the two halves, and two exact halves may round to more than the row.
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "49.9%",
    paddingHorizontal: HALF_GAP,
  },
});
