import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Icon } from "@/ui/icon";
import { useTheme } from "@/ui/theme";
import type { HueName } from "@/ui/tokens/colors";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";
import Text from "./Text";

interface Props {
  hue: HueName;
  title: string;
  message?: string;
  icon?: Icon;
  /** Not announced, as in a list where it is drawn afresh on scrolling. */
  isQuiet?: boolean;
  trailing?: ReactNode;
  /** Actions, under the text. */
  children?: ReactNode;
}

export default function Banner({
  hue,
  title,
  message,
  icon: Glyph,
  isQuiet,
  trailing,
  children,
}: Props) {
  const { ink, tint } = useTheme().colors.hues[hue];
  const role = hue === "danger" || hue === "caution" ? "alert" : "status";
  return (
    <View
      role={isQuiet ? undefined : role}
      style={[
        styles.banner,
        { backgroundColor: tint, borderColor: `${ink}33` },
      ]}
    >
      <View style={styles.row}>
        {Glyph && <Glyph size={20} color={ink} />}
        <View style={styles.text}>
          <Text variant="label" color={ink}>
            {title}
          </Text>
          {message ? <Text variant="meta">{message}</Text> : null}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radius.control,
    borderWidth: 1,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    gap: space.sm,
  },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  text: { flex: 1 },
});
