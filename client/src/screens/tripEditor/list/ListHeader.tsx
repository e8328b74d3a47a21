import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Droplet from "lucide-react-native/icons/droplet";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { StyleSheet, View } from "react-native";
import type { PlannedDay } from "@/domain/schedule/plan";
import { formatDayTotal } from "@/domain/schedule/warningWords";
import { isLongWalk } from "@/domain/schedule/water";
import { formatDay, listName } from "@/domain/trips/dates";
import { formatCount } from "@/domain/wording";
import { useEditor } from "@/screens/tripEditor/editor";
import Badge from "@/ui/components/Badge";
import Button from "@/ui/components/Button";
import IconButton from "@/ui/components/IconButton";
import Text from "@/ui/components/Text";
import { useTheme } from "@/ui/theme";
import { space } from "@/ui/tokens/spacing";
import { useTextRoom } from "@/ui/useTextRoom";

/** With less room for text than this, the date goes under the day's name. */
const ONE_LINE_WIDTH = 340;

interface Props {
  /** Without one, this is the backup list. */
  day?: PlannedDay;
}

export default function ListHeader({ day }: Props) {
  const { colors } = useTheme();
  const { plan, limitHours, today, show, fill, busyWith } = useEditor();
  const name = listName(day?.dayIndex ?? null);
  const { width, fontScale } = useTextRoom();
  const isToday = day && day.dayIndex === today;
  const date = isToday ? "Today" : day && formatDay(plan.trip, day.dayIndex);
  const heading = (
    <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
      {name}
    </Text>
  );
  return (
    <View style={[styles.row, !day && styles.wraps]}>
      {day ? (
        <>
          <View
            style={[
              styles.fill,
              width / fontScale >= ONE_LINE_WIDTH && styles.line,
            ]}
          >
            {heading}
            {date ? (
              <Text
                variant={isToday ? "bodyStrong" : "body"}
                tone={isToday ? "accent" : "secondary"}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                style={styles.date}
              >
                {date}
              </Text>
            ) : null}
          </View>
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
          {heading}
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
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  date: { flexShrink: 1 },
  menu: { marginLeft: -space.md, marginRight: -space.md },
});
