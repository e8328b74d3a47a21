import { useNavigation } from "@react-navigation/native";
import Download from "lucide-react-native/icons/download";
import Link from "lucide-react-native/icons/link";
import Pencil from "lucide-react-native/icons/pencil";
import { Platform, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import ImportStatus from "@/components/importing/ImportStatus";
import { useImport } from "@/components/importing/useImport";
import Pin from "@/components/map/Pin";
import { BUILT_IN } from "@/domain/categories/builtIn";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import Button from "@/ui/components/Button";
import Card from "@/ui/components/Card";
import PageBody from "@/ui/components/PageBody";
import Text from "@/ui/components/Text";
import { useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";

const PINS = [
  [BUILT_IN.food.id, "14%", 36],
  [BUILT_IN.sights.id, "42%", 68],
  [BUILT_IN.nature.id, "71%", 22],
  [BUILT_IN.culture.id, "18%", 112],
] as const;

export default function FirstRun() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const lookOf = useCategoryLook();
  const importing = useImport();
  return (
    <PageBody>
      <Card flush style={styles.card}>
        <View
          aria-hidden
          style={[styles.picture, { backgroundColor: colors.field }]}
        >
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 340 184"
            preserveAspectRatio="none"
          >
            <Path
              d="M0 70 340 5M0 135 340 62M60 0l25 184M150 0l18 170M245 0l20 140M0 20l130-20M0 178l340-72"
              stroke={colors.card}
              strokeWidth={7}
            />
            <Path d="M60 184 340 122v62z" fill={colors.primary} opacity={0.2} />
          </Svg>
          {PINS.map(([id, left, top]) => (
            <View key={id} style={[styles.pin, { left, top }]}>
              <Pin look={lookOf(id)} isChosen={id === BUILT_IN.sights.id} />
            </View>
          ))}
        </View>
        <View style={styles.words}>
          <Text variant="wordmark" tone="accent" centered>
            Saved Places
          </Text>
          <Text role="heading" variant="title" centered>
            No places yet
          </Text>
          <Text tone="secondary" centered>
            Keep everywhere you want to go in one list, with no account. Add a
            town to pick from its best-known sights.
          </Text>
          <Button
            label="Paste link"
            icon={Link}
            onPress={() => navigation.navigate("AddPlace", { mode: "link" })}
          />
          <Button
            label="Add manually"
            icon={Pencil}
            tone="neutral"
            onPress={() => navigation.navigate("AddPlace", { mode: "manual" })}
          />
          <Button
            label="Import file"
            icon={Download}
            tone="neutral"
            disabled={importing.isBusy}
            onPress={importing.pick}
          />
          <ImportStatus of={importing} />
          {Platform.OS !== "web" && (
            <Text variant="meta" tone="secondary" centered>
              Or tap Share in Google Maps or Apple Maps, and choose Saved
              Places.
            </Text>
          )}
        </View>
      </Card>
    </PageBody>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.sheet, overflow: "hidden" },
  picture: { height: 184 },
  pin: { position: "absolute" },
  words: { padding: space.xxl, gap: space.md },
});
