import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { GUTTER, space } from "@/ui/tokens/spacing";

interface Props {
  /** Runs to the screen's edges from inside a padded page. */
  bleeds?: boolean;
  children: ReactNode;
}

export default function ChipRow({ bleeds, children }: Props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, bleeds && styles.bleed]}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  bleed: { marginHorizontal: -GUTTER },
  chips: { gap: space.sm, paddingHorizontal: GUTTER },
});
