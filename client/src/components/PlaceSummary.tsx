import { StyleSheet, View } from "react-native";
import type { Place } from "@/domain/places/schema";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import IconTile from "@/ui/components/IconTile";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";
import { useTextRoom } from "@/ui/useTextRoom";
import ApproximateMark from "./ApproximateMark";

interface Props {
  place: Place;
  /** Leads the second line. */
  remark?: string;
}

export default function PlaceSummary({ place, remark }: Props) {
  const look = useCategoryLook()(place.categoryId);
  const { isCramped } = useTextRoom();
  return (
    <View style={styles.row}>
      {!isCramped && <IconTile icon={look.icon} hue={look.hue} />}
      <View style={styles.words}>
        <Text variant="subheading" numberOfLines={3}>
          {place.name}
        </Text>
        <Text variant="meta" tone="secondary" numberOfLines={3}>
          {place.isPinApproximate && <ApproximateMark />}
          {[remark, place.city, look.name].filter(Boolean).join(" · ")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
});
