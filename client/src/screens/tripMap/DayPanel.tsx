import { FlashList } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import Navigation from "lucide-react-native/icons/navigation";
import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import RouteSheet from "@/components/RouteSheet";
import type { PlannedDay, PlannedStop, TripPlan } from "@/domain/schedule/plan";
import { formatDayTotal } from "@/domain/schedule/warningWords";
import { formatDay, formatTripDates, listName } from "@/domain/trips/dates";
import { counted, formatDuration, markEstimate } from "@/domain/wording";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import { settingsAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import Chip from "@/ui/components/Chip";
import ChipRow from "@/ui/components/ChipRow";
import Disc from "@/ui/components/Disc";
import Divider from "@/ui/components/Divider";
import Row from "@/ui/components/Row";
import Text from "@/ui/components/Text";
import { themedStyles } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { GUTTER, space } from "@/ui/tokens/spacing";

/** Roughly, which is enough to bring the chosen day's chip into sight. */
const CHIP_WIDTH = 74;

/** Each stop, and how long after the day's start it is reached. */
function timed({ stops }: PlannedDay) {
  let seconds = 0;
  let isEstimate = false;
  return stops.map(entry => {
    seconds += entry.arrival?.seconds ?? 0;
    isEstimate ||= entry.arrival?.isEstimate ?? false;
    const when = entry.arrival
      ? `After ${markEstimate(formatDuration(seconds), isEstimate)}`
      : "Start";
    seconds += entry.stop.dwellMinutes * 60;
    return { entry, when };
  });
}

interface Props {
  plan: TripPlan;
  /** Without one, all days. */
  day?: PlannedDay;
  onDay: (dayIndex?: number) => void;
  onStop: (entry: PlannedStop) => void;
}

export default function DayPanel({ plan, day, onDay, onStop }: Props) {
  const styles = useStyles();
  const lookOf = useCategoryLook();
  const paddingBottom = useSafeAreaInsets().bottom;
  const { dailyLimitHours } = useAtomValue(settingsAtom);
  const [isRouting, setRouting] = useState(false);
  const [firstDay] = useState(day?.dayIndex ?? 0);
  const stops = day ? timed(day) : plan.days.flatMap(timed);
  const title = day
    ? [listName(day.dayIndex), formatDay(plan.trip, day.dayIndex)]
        .filter(Boolean)
        .join(" · ")
    : "All days";
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          <Text variant="meta" tone="secondary">
            {day
              ? formatDayTotal(day, dailyLimitHours)
              : formatTripDates(plan.trip)}{" "}
            · {counted(stops.length, "stop")}
          </Text>
        </View>
        <Button
          label="Open route"
          icon={Navigation}
          tone="strong"
          size="small"
          disabled={stops.length === 0}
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
        data={stops}
        keyExtractor={({ entry }) => entry.stop.id}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        ListEmptyComponent={
          <Row
            flush
            title="No stops yet"
            detail="Tap a grey dot to add an idea from the backup list."
          />
        }
        renderItem={({ item: { entry, when } }) => {
          const { stop, place } = entry;
          const look = lookOf(place.categoryId);
          return (
            <Row
              flush
              title={place.name}
              leading={<Disc label={stop.position + 1} color={look.hue.ink} />}
              detail={`${day ? look.name : listName(stop.dayIndex)} · Stay ${formatDuration(stop.dwellMinutes * 60)}`}
              trailing={
                <Text variant="caption" tone="secondary">
                  {when}
                </Text>
              }
              onPress={() => onStop(entry)}
            />
          );
        }}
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
