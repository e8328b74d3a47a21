import { FlashList } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import Navigation from "lucide-react-native/icons/navigation";
import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import RouteSheet from "@/components/RouteSheet";
import { hasRoute } from "@/domain/map/routeParts";
import type { Place } from "@/domain/places/schema";
import type { PlannedDay, TripPlan } from "@/domain/schedule/plan";
import { formatDayTotal } from "@/domain/schedule/warningWords";
import { formatDay, formatTripDates, listName } from "@/domain/trips/dates";
import { counted } from "@/domain/wording";
import { useDeviceClock } from "@/hooks/useDeviceClock";
import { settingsAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import Chip from "@/ui/components/Chip";
import ChipRow from "@/ui/components/ChipRow";
import Divider from "@/ui/components/Divider";
import Row from "@/ui/components/Row";
import Text from "@/ui/components/Text";
import { themedStyles } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { GUTTER, space } from "@/ui/tokens/spacing";
import { MOST_SCALE } from "@/ui/tokens/type";
import { useTextRoom } from "@/ui/useTextRoom";
import PanelItem from "./PanelItem";
import { panelRows } from "./panelRows";

/** Roughly, which is enough to bring the chosen day's chip into sight. */
const CHIP_WIDTH = 74;

interface Props {
  plan: TripPlan;
  /** Without one, all days. */
  day?: PlannedDay;
  onDay: (dayIndex?: number) => void;
  onFocus: (places: Place[]) => void;
}

export default function DayPanel({ plan, day, onDay, onFocus }: Props) {
  const styles = useStyles();
  const { formatTime } = useDeviceClock();
  const { isNarrow } = useTextRoom();
  const paddingBottom = useSafeAreaInsets().bottom;
  const { dailyLimitHours } = useAtomValue(settingsAtom);
  const [isRouting, setRouting] = useState(false);
  const [firstDay] = useState(day?.dayIndex ?? 0);
  const rows = (day ? [day] : plan.days).flatMap(panelRows);
  const stopCount = rows.filter(({ kind }) => kind === "stop").length;
  const title = day
    ? [listName(day.dayIndex), formatDay(plan.trip, day.dayIndex)]
        .filter(Boolean)
        .join(" · ")
    : "All days";
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text
            role="heading"
            variant="subheading"
            maxFontSizeMultiplier={MOST_SCALE.pinned}
          >
            {title}
          </Text>
          <Text
            variant="meta"
            tone="secondary"
            maxFontSizeMultiplier={MOST_SCALE.pinned}
          >
            {day
              ? formatDayTotal(day, dailyLimitHours)
              : formatTripDates(plan.trip)}{" "}
            · {counted(stopCount, "stop")}
          </Text>
        </View>
        <Button
          label="Open route"
          icon={isNarrow ? undefined : Navigation}
          tone="strong"
          size="pill"
          disabled={day ? !hasRoute(day) : stopCount === 0}
          onPress={() => setRouting(true)}
        />
      </View>
      <ChipRow startX={firstDay * CHIP_WIDTH}>
        <Chip
          role="radio"
          label="All"
          isOn={!day}
          onPress={() => onDay(undefined)}
        />
        {plan.days.map(({ dayIndex }) => (
          <Chip
            key={dayIndex}
            role="radio"
            label={listName(dayIndex)}
            isOn={dayIndex === day?.dayIndex}
            onPress={() => onDay(dayIndex)}
          />
        ))}
      </ChipRow>
      <Divider />
      <FlashList
        key={title}
        data={rows}
        keyExtractor={({ key }) => key}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        ListEmptyComponent={
          <Row
            flush
            title="No stops yet"
            detail="Tap a grey dot to add an idea from the backup list."
          />
        }
        renderItem={({ item }) => (
          <PanelItem
            row={item}
            namesDay={!day}
            formatTime={formatTime}
            onFocus={onFocus}
          />
        )}
      />
      {isRouting && (
        <RouteSheet
          plan={plan}
          dayIndex={day?.dayIndex}
          onClose={() => setRouting(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  panel: {
    height: "44%",
    gap: space.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingTop: space.xl,
    paddingHorizontal: GUTTER,
  },
  fill: { flex: 1 },
}));
