import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/ui/theme";
import { GUTTER, space } from "@/ui/tokens/spacing";
import { useTextRoom } from "@/ui/useTextRoom";
import IconButton from "./IconButton";
import Text from "./Text";
import Touchable from "./Touchable";

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Makes the title a button, with this as the end of its spoken name. */
  titleAction?: { label: string; onPress: () => void };
  /** Actions, at the right. */
  children?: ReactNode;
}

export default function PageHeader({
  title,
  subtitle,
  onBack,
  titleAction,
  children,
}: Props) {
  const { colors } = useTheme();
  const { isNarrow, mostLineScale } = useTextRoom();
  // Such a title is the user's own, and shares its line with three actions.
  const isTight = isNarrow && titleAction !== undefined;
  const titles = (
    <>
      <Text
        role="heading"
        variant={isTight ? "subheading" : "title"}
        numberOfLines={1}
        maxFontSizeMultiplier={mostLineScale}
      >
        {title}
      </Text>
      {subtitle ? (
        <View style={styles.row}>
          <Text
            variant={isTight ? "caption" : "label"}
            tone="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={mostLineScale}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
          {titleAction && (
            <ChevronDown size={15} color={colors.textSecondary} />
          )}
        </View>
      ) : null}
    </>
  );
  return (
    <View
      style={[
        styles.header,
        onBack ? styles.withBack : styles.wraps,
        isTight && styles.tight,
      ]}
    >
      {onBack && (
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      )}
      {titleAction ? (
        <Touchable
          aria-label={`${title}, ${subtitle}, ${titleAction.label}`}
          onPress={titleAction.onPress}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View style={onBack ? styles.titles : styles.whole}>{titles}</View>
      )}
      <View style={[styles.row, !onBack && styles.spaced]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 72,
    paddingVertical: space.md,
    paddingHorizontal: GUTTER,
  },
  withBack: { paddingLeft: space.sm, paddingRight: space.md },
  tight: { paddingLeft: 0, paddingRight: 0 },
  wraps: { columnGap: space.sm, flexWrap: "wrap", alignContent: "center" },
  titles: { flex: 1 },
  whole: { flexGrow: 1, maxWidth: "100%" },
  subtitle: { flexShrink: 1, marginRight: space.xs },
  row: { flexDirection: "row", alignItems: "center" },
  spaced: { gap: space.sm },
});
