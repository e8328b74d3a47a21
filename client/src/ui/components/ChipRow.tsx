import { type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { GUTTER, space } from "@/ui/tokens/spacing";

interface Props {
  /** Runs to the screen's edges from inside a padded page. */
  bleeds?: boolean;
  /** How far it starts scrolled. */
  startX?: number;
  children: ReactNode;
}

export default function ChipRow({ bleeds, startX, children }: Props) {
  const row = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={row}
      onContentSizeChange={
        startX
          ? () => row.current?.scrollTo({ x: startX, animated: false })
          : undefined
      }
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
