import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { GUTTER, space } from "@/ui/tokens/spacing";
import { MOST_SCALE } from "@/ui/tokens/type";
import IconButton from "./IconButton";
import Overlay from "./Overlay";
import SheetFrame from "./SheetFrame";
import Text from "./Text";

interface Props {
  title: string;
  subtitle?: ReactNode;
  /** Before the title, such as an icon. */
  leading?: ReactNode;
  onClose: () => void;
  /** The children are a list that scrolls by itself; the sheet is tall. */
  holdsList?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export default function Sheet({
  title,
  subtitle,
  leading,
  onClose,
  holdsList,
  footer,
  children,
}: Props) {
  const header = (
    <View style={styles.header}>
      {leading}
      <View style={styles.fill}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={leading ? 4 : 2}
          maxFontSizeMultiplier={MOST_SCALE.pinned}
        >
          {title}
        </Text>
        {typeof subtitle === "string" ? (
          <Text
            variant="meta"
            tone="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MOST_SCALE.pinned}
          >
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      <IconButton icon={X} label="Close" onPress={onClose} />
    </View>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      <SheetFrame onClose={onClose} header={header} isTall={holdsList}>
        {holdsList ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </SheetFrame>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: space.md,
    paddingLeft: GUTTER,
    paddingRight: space.md,
    paddingBottom: space.sm,
  },
  fill: { flex: 1 },
  body: { paddingHorizontal: GUTTER, paddingVertical: space.sm, gap: space.lg },
  footer: { paddingHorizontal: GUTTER, paddingTop: space.md, gap: space.md },
});
