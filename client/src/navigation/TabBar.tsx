import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import Luggage from "lucide-react-native/icons/luggage";
import MapPin from "lucide-react-native/icons/map-pin";
import Route from "lucide-react-native/icons/route";
import Settings from "lucide-react-native/icons/settings";
import { type GestureResponderEvent, View } from "react-native";
import Text from "@/ui/components/Text";
import Touchable from "@/ui/components/Touchable";
import type { Icon } from "@/ui/icon";
import { themedStyles, useTheme } from "@/ui/theme";
import { space } from "@/ui/tokens/spacing";
import type { TabParams } from "./routes";

const ICONS: Record<keyof TabParams, Icon> = {
  Places: MapPin,
  Trips: Route,
  Packing: Luggage,
  Settings,
};

/** In a browser, a double click on a form's Save ends on the tab beneath it. */
const isRepeatClick = (event?: GestureResponderEvent) =>
  ((event?.nativeEvent as { detail?: number } | undefined)?.detail ?? 0) > 1;

export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isOn = index === state.index;
        const ink = isOn ? colors.hues.accent.ink : colors.textSecondary;
        const Glyph = ICONS[name as keyof TabParams];
        return (
          <Touchable
            key={key}
            shrinks
            role="tab"
            aria-selected={isOn}
            onPress={event => isRepeatClick(event) || navigation.navigate(name)}
            style={styles.tab}
          >
            <Glyph size={22} color={ink} />
            <Text
              variant={isOn ? "captionStrong" : "caption"}
              color={ink}
              maxFontSizeMultiplier={1.5}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, alignItems: "center", gap: 2 },
}));
