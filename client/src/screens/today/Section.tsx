import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";

interface Props {
  title: string;
  remark?: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export default function Section({ title, remark, trailing, children }: Props) {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {title}
          {remark && (
            <Text variant="meta" tone="secondary">{` · ${remark}`}</Text>
          )}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -space.md },
  head: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: 44,
  },
  title: { flex: 1 },
});
