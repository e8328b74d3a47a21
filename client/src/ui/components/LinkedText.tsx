import { openURL } from "expo-linking";
import type { ComponentProps } from "react";
import { Text as NativeText, Platform, StyleSheet } from "react-native";
import { splitAtLinks } from "@/ui/links";
import { useTheme } from "@/ui/theme";
import { showToast } from "@/ui/toast";
import Text from "./Text";

/** In a browser it is a real anchor, which a keyboard can follow too. */
const linkProps = (url: string): object =>
  Platform.OS === "web"
    ? { href: url, hrefAttrs: { target: "_blank", rel: "noopener noreferrer" } }
    : {
        onPress: () =>
          openURL(url).catch(() => showToast("Couldn't open the link.")),
      };

interface Props extends ComponentProps<typeof Text> {
  children: string;
}

/** A user's text, in which web addresses can be tapped. */
export default function LinkedText({ children, ...text }: Props) {
  const color = useTheme().colors.hues.accent.ink;
  return (
    <Text {...text}>
      {splitAtLinks(children).map(({ text, url }, index) =>
        url ? (
          <NativeText
            key={index}
            role="link"
            style={[styles.link, { color }]}
            {...linkProps(url)}
          >
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
