import Calendar from "lucide-react-native/icons/calendar";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Repeat from "lucide-react-native/icons/repeat";
import { View } from "react-native";
import { STATUS_NAMES } from "@/components/TripForm";
import { formatTripDates } from "@/domain/trips/dates";
import type { Trip, TripStop } from "@/domain/trips/schema";
import { counted, formatCount } from "@/domain/wording";
import Badge from "@/ui/components/Badge";
import Card from "@/ui/components/Card";
import IconTile from "@/ui/components/IconTile";
import Text from "@/ui/components/Text";
import Touchable from "@/ui/components/Touchable";
import WordsAndAside from "@/ui/components/WordsAndAside";
import { themedStyles } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";

const STATUS_HUES = {
  draft: "neutral",
  planned: "accent",
  done: "green",
} as const;

interface Props {
  trip: Trip;
  stops: readonly TripStop[];
  /** Until its first day. */
  daysLeft?: number;
  onPress: () => void;
}

export default function TripCard({ trip, stops, daysLeft, onPress }: Props) {
  const styles = useStyles();
  const { name, startDate, isRoundTrip, status, dayCount } = trip;
  const ideas = stops.filter(stop => stop.dayIndex === null).length;
  const scheduled = stops.length - ideas;
  const figures = [
    [dayCount, dayCount === 1 ? "day" : "days"],
    [scheduled, scheduled === 1 ? "stop" : "stops"],
    [ideas, "backup"],
  ] as const;
  return (
    <Touchable onPress={onPress}>
      <Card>
        <View style={styles.row}>
          <IconTile
            icon={isRoundTrip ? Repeat : startDate ? CalendarDays : Calendar}
            hue={startDate ? "accent" : "grey"}
          />
          <WordsAndAside
            aside={
              <Badge label={STATUS_NAMES[status]} hue={STATUS_HUES[status]} />
            }
          >
            <Text variant="subheading" numberOfLines={3}>
              {name}
            </Text>
            <Text variant="meta" tone="secondary">
              {formatTripDates(trip)}
              {daysLeft &&
                ` · ${daysLeft === 1 ? "tomorrow" : `in ${counted(daysLeft, "day")}`}`}
              {isRoundTrip && " · Round trip"}
            </Text>
          </WordsAndAside>
        </View>
        <View style={styles.figures}>
          {figures.map(([count, noun], index) => (
            <View key={noun} style={[styles.fill, index > 0 && styles.ruled]}>
              <Text variant="meta" tone="secondary" centered>
                <Text variant="bodyStrong">{formatCount(count)}</Text> {noun}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  fill: { flex: 1 },
  figures: {
    flexDirection: "row",
    paddingVertical: 6,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  ruled: { borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
