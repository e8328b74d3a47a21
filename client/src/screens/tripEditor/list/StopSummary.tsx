import { StyleSheet, View } from "react-native";
import type { PlannedStop } from "@/domain/schedule/plan";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import Disc from "@/ui/components/Disc";
import IconTile from "@/ui/components/IconTile";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";

interface Props {
  entry: PlannedStop;
  detail: string;
}

export default function StopSummary({ entry: { stop, place }, detail }: Props) {
  const { hue, icon } = useCategoryLook()(place.categoryId);
  return (
    <View style={styles.row}>
      {stop.dayIndex === null ? (
        <IconTile icon={icon} hue={hue} size={28} />
      ) : (
        <Disc label={stop.position + 1} color={hue.ink} />
      )}
      <View style={styles.words}>
        <Text variant="subheading" numberOfLines={1}>
          {place.name}
        </Text>
        <Text variant="meta" tone="secondary" numberOfLines={1}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
});
