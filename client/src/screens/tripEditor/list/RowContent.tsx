import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { DragHandlers } from "@/screens/tripEditor/dragging/useStopDrag";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";
import DayLine from "./DayLine";
import FillOffer from "./FillOffer";
import FreeTimeRow from "./FreeTimeRow";
import FromYouRow from "./FromYouRow";
import LegRow from "./LegRow";
import ListFooter from "./ListFooter";
import ListHeader from "./ListHeader";
import NoteRow from "./NoteRow";
import type { Row } from "./rows";
import StopNoteRow from "./StopNoteRow";
import StopRow from "./StopRow";
import WarningRow from "./WarningRow";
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
    case "fillOffer":
      return <FillOffer />;
    case "water":
      return <WaterBanner />;
    case "header":
      return (
        <>
          <ListHeader day={row.day} />
          {row.day && row.hasSecondLine && <DayLine day={row.day} />}
        </>
      );
    case "tripNote":
      return <NoteRow note={row.note} />;
    case "dayNote":
      return <NoteRow note={row.note} dayIndex={row.list ?? undefined} />;
    case "limitWarning":
    case "timeWarning":
      return (
        <WarningRow
          day={row.day}
          warning={row.warning}
          isUnderStop={row.kind === "timeWarning"}
        />
      );
    case "you":
      return <FromYouRow day={row.day} />;
    case "stop":
      return <StopRow content={row} handlers={handlers} />;
    case "stopNote":
      return (
        <StopNoteRow
          note={row.note}
          lines={row.lines}
          thread={row.thread}
          isOnDay={row.list !== null}
        />
      );
    case "free":
      return (
        <FreeTimeRow
          from={row.from}
          minutes={row.minutes}
          thread={row.thread}
        />
      );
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
