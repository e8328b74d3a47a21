import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Icon } from "@/ui/icon";
import type { HueName } from "@/ui/tokens/colors";
import { space } from "@/ui/tokens/spacing";
import Card from "./Card";
import IconTile from "./IconTile";
import Text from "./Text";

interface Props {
  icon: Icon;
  hue?: HueName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export default function EmptyState({
  icon,
  hue,
  title,
  message,
  children,
}: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <IconTile icon={icon} hue={hue} size={56} />
        <Text role="heading" variant="heading" centered>
          {title}
        </Text>
        <Text tone="secondary" centered>
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xxl },
  words: { alignItems: "center", gap: space.sm, paddingVertical: space.sm },
});
