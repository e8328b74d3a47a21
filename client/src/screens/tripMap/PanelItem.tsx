import { StyleSheet, View } from "react-native";
import { MODE_ICONS } from "@/components/modeIcons";
import type { Place } from "@/domain/places/schema";
import type { FormatTime } from "@/domain/schedule/clockTime";
import {
  describeLeg,
  describeStay,
  returnTitle,
  transferTitle,
} from "@/domain/schedule/planWords";
import { listName } from "@/domain/trips/dates";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import Disc from "@/ui/components/Disc";
import Row from "@/ui/components/Row";
import Text from "@/ui/components/Text";
import { useTheme } from "@/ui/theme";
import type { PanelRow } from "./panelRows";

interface Props {
  row: PanelRow;
  /** In the list of all days. */
  namesDay: boolean;
  formatTime: FormatTime;
  onFocus: (places: Place[]) => void;
}

export default function PanelItem({
  row,
  namesDay,
  formatTime,
  onFocus,
}: Props) {
  const { colors } = useTheme();
  const lookOf = useCategoryLook();
  const dayName = namesDay ? listName(row.dayIndex) : undefined;
  const joined = (...parts: (string | undefined)[]) =>
    parts.filter(Boolean).join(" · ");
  const time = (at: number) => (
    <Text variant="caption" tone="secondary">
      {formatTime(at)}
    </Text>
  );

  if (row.kind === "stop") {
    const { entry, isNight } = row;
    const { stop, place, visit } = entry;
    const look = lookOf(place.categoryId);
    return (
      <Row
        flush
        title={place.name}
        leading={<Disc label={stop.position + 1} color={look.hue.ink} />}
        detail={joined(
          dayName ?? (isNight ? undefined : look.name),
          stop.bookedTime && "Booked",
          describeStay(entry, isNight),
          stop.doneAt && "Done",
        )}
        aside={time(visit.startsAt)}
        trailing={null}
        onPress={() => onFocus([place])}
      />
    );
  }
  const { kind, leg } = row;
  const { lead, detail } = describeLeg(leg);
  const Glyph = MODE_ICONS[leg.mode];
  return (
    <Row
      flush
      title={kind === "transfer" ? transferTitle(leg) : returnTitle(leg)}
      leading={
        <View style={styles.lead}>
          <Glyph size={18} color={colors.textSecondary} />
        </View>
      }
      detail={joined(dayName, lead, detail)}
      aside={time(leg.leavesAt)}
      trailing={null}
      onPress={() => onFocus([leg.from, leg.to])}
    />
  );
}

const styles = StyleSheet.create({ lead: { width: 28, alignItems: "center" } });
