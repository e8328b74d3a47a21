import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/ui/theme";
import { TOUCH_TARGET } from "@/ui/tokens/spacing";
import { useTextRoom } from "@/ui/useTextRoom";
import Field from "./Field";
import IconButton from "./IconButton";

interface Props extends ComponentProps<typeof Field> {
  value: string;
  onChangeText: (text: string) => void;
}

export default function SearchBox(props: Props) {
  const { mostLineScale } = useTextRoom();
  const { colors } = useTheme();
  return (
    <Field
      hidesLabel
      maxFontSizeMultiplier={mostLineScale}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        props.value ? (
          <IconButton
            icon={X}
            tone="quiet"
            label="Clear text"
            onPress={() => props.onChangeText("")}
          />
        ) : (
          <View style={styles.magnifier}>
            <Search size={20} color={colors.textSecondary} />
          </View>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  magnifier: { width: TOUCH_TARGET, alignItems: "center" },
});
