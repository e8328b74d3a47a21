import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, space } from "@/ui/tokens/spacing";

/** Leaves room for a footer that rides on the keyboard. */
const KEYBOARD_CLEARANCE = 104;

type Props = ComponentProps<typeof KeyboardAwareScrollView>;

/** A screen's scrolling content; it keeps the focused field in view. */
export default function PageBody({ contentContainerStyle, ...rest }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      bottomOffset={KEYBOARD_CLEARANCE}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + space.xxl },
        contentContainerStyle,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: space.xs, gap: space.lg },
});
