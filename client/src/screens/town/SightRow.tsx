import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import BookmarkCheck from "lucide-react-native/icons/bookmark-check";
import { StyleSheet, View } from "react-native";
import { suggestCategory } from "@/domain/categories/suggestCategory";
import { nameKind } from "@/domain/places/results";
import { formatDuration } from "@/domain/wording";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import Text from "@/ui/components/Text";
import TickRow from "@/ui/components/TickRow";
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
  return (
    <TickRow
      title={sight.name}
      detail={
        <View style={styles.kind}>
          <Glyph size={13} color={hue.ink} />
          <Text variant="caption" tone="secondary">
            {nameKind(sight.kind)}
          </Text>
        </View>
      }
      value={isSaved ? "Already saved" : stay}
      leading={
        onToggle ? undefined : (
          <BookmarkCheck size={20} color={colors.textSecondary} />
        )
      }
      isOn={isTicked}
      onPress={onToggle}
    />
  );
}

const styles = StyleSheet.create({
  kind: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
