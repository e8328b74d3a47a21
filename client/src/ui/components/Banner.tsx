import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Icon } from "@/ui/icon";
import { useTheme } from "@/ui/theme";
import type { HueName } from "@/ui/tokens/colors";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";
import { MOST_SCALE } from "@/ui/tokens/type";
import Text from "./Text";

interface Props {
  hue: HueName;
  title: string;
  message?: string;
  icon?: Icon;
  /** Not announced, as in a list where it is drawn afresh on scrolling. */
  isQuiet?: boolean;
  /** It never scrolls away, so its text grows less. */
  isPinned?: boolean;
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
  isPinned,
  trailing,
  children,
}: Props) {
  const { ink, tint } = useTheme().colors.hues[hue];
  const mostScale = isPinned ? MOST_SCALE.pinned : MOST_SCALE.content;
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
          <Text variant="label" color={ink} maxFontSizeMultiplier={mostScale}>
            {title}
          </Text>
          {message ? (
            <Text variant="meta" maxFontSizeMultiplier={mostScale}>
              {message}
            </Text>
          ) : null}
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
