import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Plus from "lucide-react-native/icons/plus";
import Route from "lucide-react-native/icons/route";
import { useState } from "react";
import NewTripSheet from "@/components/NewTripSheet";
import { formatTripDates } from "@/domain/trips/dates";
import type { Trip } from "@/domain/trips/schema";
import { counted } from "@/domain/wording";
import { stopsByTripAtom, tripsAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import Card from "@/ui/components/Card";
import EmptyState from "@/ui/components/EmptyState";
import IconTile from "@/ui/components/IconTile";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";
import Row from "@/ui/components/Row";

export default function TripsScreen() {
  const navigation = useNavigation();
  const trips = useAtomValue(tripsAtom);
  const stopsByTrip = useAtomValue(stopsByTripAtom);
  const [isCreating, setCreating] = useState(false);
  const open = (tripId: string) =>
    navigation.navigate("TripEditor", { tripId });

  function describe(trip: Trip) {
    const stops = stopsByTrip.get(trip.id) ?? [];
    const ideas = stops.filter(stop => stop.dayIndex === null).length;
    return `${formatTripDates(trip)}\n${counted(trip.dayCount, "day")} · ${counted(stops.length - ideas, "stop")} · ${ideas} backup`;
  }

  return (
    <Page>
      <PageHeader
        title="Trips"
        subtitle={trips.length > 0 ? counted(trips.length, "trip") : undefined}
      >
        <Button
          label="New trip"
          icon={Plus}
          size="pill"
          onPress={() => setCreating(true)}
        />
      </PageHeader>
      <PageBody>
        {trips.length === 0 && (
          <EmptyState
            icon={Route}
            title="Plan your first trip"
            message="Tap New trip, then put your saved places in its days."
          />
        )}
        {trips.map(trip => (
          <Card key={trip.id} flush>
            <Row
              leading={<IconTile icon={CalendarDays} />}
              title={trip.name}
              detail={describe(trip)}
              onPress={() => open(trip.id)}
            />
          </Card>
        ))}
      </PageBody>
      {isCreating && (
        <NewTripSheet onCreated={open} onClose={() => setCreating(false)} />
      )}
    </Page>
  );
}
