import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import BookmarkCheck from "lucide-react-native/icons/bookmark-check";
import { StyleSheet, View } from "react-native";
import { suggestCategory } from "@/domain/categories/suggestCategory";
import { nameKind } from "@/domain/places/results";
import { formatDuration } from "@/domain/wording";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import Text from "@/ui/components/Text";
import TickBox from "@/ui/components/TickBox";
import Touchable from "@/ui/components/Touchable";
import { useTheme } from "@/ui/theme";
import { space } from "@/ui/tokens/spacing";

export const SIGHT_TEXT_INSET = 48;

interface Props {
  sight: GeocodeHit;
  isSaved: boolean;
  isTicked: boolean;
  /** Without it, the row cannot be ticked. */
  onToggle?: () => void;
}

export default function SightRow({
  sight,
  isSaved,
  isTicked,
  onToggle,
}: Props) {
  const { colors } = useTheme();
  const { icon: Glyph, hue } = useCategoryLook()(suggestCategory(sight.kind));
  const stay = sight.stayMinutes ? formatDuration(sight.stayMinutes * 60) : "";
  const words = (
    <>
      <View style={styles.words}>
        <Text variant="bodyStrong" tone={onToggle ? "main" : "secondary"}>
          {sight.name}
        </Text>
        <View style={styles.kind}>
          <Glyph size={13} color={hue.ink} />
          <Text variant="caption" tone="secondary">
            {nameKind(sight.kind)}
          </Text>
        </View>
      </View>
      <Text variant="meta" tone="secondary">
        {isSaved ? "Already saved" : stay}
      </Text>
    </>
  );
  return onToggle ? (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      onPress={onToggle}
      style={styles.row}
    >
      <TickBox isOn={isTicked} />
      {words}
    </Touchable>
  ) : (
    <View style={styles.row}>
      <BookmarkCheck size={20} color={colors.textSecondary} />
      {words}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
  words: { flex: 1 },
  kind: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
