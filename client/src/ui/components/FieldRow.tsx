import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/ui/tokens/spacing";
import { useTextRoom } from "@/ui/useTextRoom";

interface Props {
  /** A field that would be narrower than this gets a line of its own. */
  leastWidth?: number;
  children: ReactNode;
}

/** Fields or buttons side by side, for as long as they fit. */
export default function FieldRow({ leastWidth = 150, children }: Props) {
  const flexBasis = leastWidth * useTextRoom().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.sm,
    rowGap: space.md,
  },
  cell: { flexGrow: 1, flexShrink: 1 },
});
