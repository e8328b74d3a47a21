import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER, space } from "@/ui/tokens/spacing";
import IconButton from "./IconButton";
import Text from "./Text";

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Actions, at the right. */
  children?: ReactNode;
}

export default function PageHeader({
  title,
  subtitle,
  onBack,
  children,
}: Props) {
  return (
    <View style={[styles.header, onBack && styles.withBack]}>
      {onBack && (
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      )}
      <View style={styles.titles}>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" tone="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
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
  withBack: { paddingLeft: space.sm },
  titles: { flex: 1 },
  actions: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
