import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import ApproximateMark from "@/components/ApproximateMark";
import type { PlannedStop } from "@/domain/schedule/plan";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import { useEditor } from "@/screens/tripEditor/editor";
import Disc from "@/ui/components/Disc";
import IconTile from "@/ui/components/IconTile";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";
import { typeScale } from "@/ui/tokens/type";
import { COLUMN_GAP, RAIL_WIDTH } from "./columns";

interface Props {
  entry: PlannedStop;
  detail: string;
  /** The cell of the time column. */
  time?: ReactNode;
  lines?: number;
  detailLines?: number;
}

export default function StopSummary({
  entry: { stop, place },
  detail,
  time,
  lines = 1,
  detailLines = 1,
}: Props) {
  const { hue, icon } = useCategoryLook()(place.categoryId);
  const { fontScale } = useEditor().columns;
  const minHeight =
    (lines * typeScale.subheading.lineHeight +
      detailLines * typeScale.meta.lineHeight) *
    fontScale;
  return (
    <View style={[styles.row, !time && styles.untimed]}>
      {time}
      {stop.dayIndex === null ? (
        <IconTile icon={icon} hue={hue} size={RAIL_WIDTH} />
      ) : (
        <Disc
          label={stop.position + 1}
          color={stop.doneAt ? undefined : hue.ink}
        />
      )}
      <View style={[styles.words, { minHeight }]}>
        <Text
          variant="subheading"
          tone={stop.doneAt ? "secondary" : "main"}
          numberOfLines={lines}
        >
          {place.name}
        </Text>
        <Text variant="meta" tone="secondary" numberOfLines={detailLines}>
          {place.isPinApproximate && <ApproximateMark />}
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
    gap: COLUMN_GAP,
    paddingVertical: space.xs,
  },
  untimed: { paddingLeft: space.lg },
  words: { flex: 1, justifyContent: "center" },
});
