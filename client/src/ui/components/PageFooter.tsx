import type { ReactNode } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/ui/theme";
import { GUTTER, space } from "@/ui/tokens/spacing";

interface Props {
  children: ReactNode;
}

/** A form's buttons: pinned to the bottom, and riding on the keyboard. */
export default function PageFooter({ children }: Props) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.lg);
  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - space.lg }}
      style={[styles.footer, { paddingBottom }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  footer: {
    gap: space.md,
    paddingTop: space.lg,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.page,
  },
}));
