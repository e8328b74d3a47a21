import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/ui/tokens/spacing";
import { useTextRoom } from "@/ui/useTextRoom";

/** About a dozen letters, at the text's normal size. */
const LEAST_WORDS_WIDTH = 88;

interface Props {
  aside: ReactNode;
  children: ReactNode;
}

/** Fills the rest of a row: words, and a thing beside them or, rather than squeeze them, below. */
export default function WordsAndAside({ aside, children }: Props) {
  const flexBasis = LEAST_WORDS_WIDTH * useTextRoom().fontScale;
  return (
    <View style={styles.line}>
      <View style={[styles.words, { flexBasis }]}>{children}</View>
      {aside}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.md,
    rowGap: space.xs,
  },
  // Yoga ignores the basis of a lone child that both grows and shrinks, and would never wrap.
  words: { flexGrow: 1, maxWidth: "100%" },
});
