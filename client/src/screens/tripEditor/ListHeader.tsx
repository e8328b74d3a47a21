import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Droplet from "lucide-react-native/icons/droplet";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { StyleSheet, View } from "react-native";
import { formatDay, listName } from "@/domain/trips/dates";
import type { PlannedDay } from "@/domain/trips/plan";
import { formatDayTotal } from "@/domain/trips/warnings";
import { isLongWalk } from "@/domain/trips/water";
import { formatCount } from "@/domain/wording";
import Badge from "@/ui/components/Badge";
import Button from "@/ui/components/Button";
import IconButton from "@/ui/components/IconButton";
import Text from "@/ui/components/Text";
import { useTheme } from "@/ui/theme";
import { space } from "@/ui/tokens/spacing";
import { useEditor } from "./editor";

interface Props {
  /** Without one, this is the backup list. */
  day?: PlannedDay;
}

export default function ListHeader({ day }: Props) {
  const { colors } = useTheme();
  const { plan, limitHours, today, show, fill, busyWith } = useEditor();
  const name = listName(day?.dayIndex ?? null);
  return (
    <View style={[styles.row, !day && styles.wraps]}>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
        {name}
      </Text>
      {day ? (
        <>
          <Text
            variant={day.dayIndex === today ? "bodyStrong" : "body"}
            tone={day.dayIndex === today ? "accent" : "secondary"}
            numberOfLines={1}
            style={styles.fill}
          >
            {day.dayIndex === today
              ? "Today"
              : formatDay(plan.trip, day.dayIndex)}
          </Text>
          {isLongWalk(day) && (
            <Droplet aria-hidden size={16} color={colors.hues.water.ink} />
          )}
          <Badge
            size="large"
            hue={day.totalSeconds > limitHours * 3600 ? "danger" : "neutral"}
            label={formatDayTotal(day, limitHours)}
          />
          <IconButton
            icon={EllipsisVertical}
            tone="quiet"
            label={`${name} menu`}
            style={styles.menu}
            onPress={() => show({ kind: "day", dayIndex: day.dayIndex })}
          />
        </>
      ) : (
        <>
          <Badge size="large" label={formatCount(plan.backup.length)} />
          <View style={styles.fill} />
          <Button
            label="Fill days"
            icon={CalendarPlus}
            tone="link"
            size="medium"
            disabled={plan.backup.length === 0}
            isBusy={busyWith === "fill"}
            onPress={fill}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: space.sm,
    paddingTop: space.xl,
    paddingBottom: space.xs,
  },
  wraps: { flexWrap: "wrap" },
  fill: { flex: 1 },
  menu: { marginLeft: -space.md, marginRight: -space.lg },
});
