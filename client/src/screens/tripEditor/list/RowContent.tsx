import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { DragHandlers } from "@/screens/tripEditor/dragging/useStopDrag";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";
import DayWarnings from "./DayWarnings";
import FromYouRow from "./FromYouRow";
import LegRow from "./LegRow";
import ListFooter from "./ListFooter";
import ListHeader from "./ListHeader";
import type { Row } from "./rows";
import StopRow from "./StopRow";
import WaterBanner from "./WaterBanner";

interface Props {
  row: Row;
  handlers: DragHandlers;
}

export default memo(function RowContent({ row, handlers }: Props) {
  switch (row.kind) {
    case "above":
    case "below":
      return null;
    case "water":
      return <WaterBanner />;
    case "header":
      return <ListHeader day={row.day} />;
    case "warnings":
      return row.day && <DayWarnings day={row.day} />;
    case "you":
      return row.day && <FromYouRow day={row.day} />;
    case "stop":
      return <StopRow entry={row.entry} handlers={handlers} />;
    case "footer":
      return <ListFooter dayIndex={row.list} />;
    case "empty":
      return (
        <View style={styles.empty}>
          <Text variant="meta" tone="secondary" centered>
            {row.list === null
              ? "Keep extra ideas here, without a day."
              : "No stops yet. Add some, or drag one here."}
          </Text>
        </View>
      );
    default:
      return <LegRow kind={row.kind} leg={row.leg} arriving={row.arriving} />;
  }
});

const styles = StyleSheet.create({
  empty: {
    minHeight: 60,
    justifyContent: "center",
    paddingHorizontal: space.lg,
  },
});
