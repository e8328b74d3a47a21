import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { formatTripDates } from "@/domain/trips/dates";
import type { Trip, TripStop } from "@/domain/trips/schema";
import { counted } from "@/domain/wording";
import Card from "@/ui/components/Card";
import IconTile from "@/ui/components/IconTile";
import Row from "@/ui/components/Row";

interface Props {
  trip: Trip;
  stops: readonly TripStop[];
  onPress: () => void;
}

export default function PastTripRow({ trip, stops, onPress }: Props) {
  const scheduled = stops.filter(stop => stop.dayIndex !== null).length;
  const dates = trip.startDate
    ? formatTripDates(trip)
    : counted(trip.dayCount, "day");
  return (
    <Card flush>
      <Row
        title={trip.name}
        detail={`${dates} · ${counted(scheduled, "stop")}`}
        leading={<IconTile icon={CalendarCheck} hue="grey" size={36} />}
        onPress={onPress}
      />
    </Card>
  );
}
