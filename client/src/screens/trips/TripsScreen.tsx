import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import Plus from "lucide-react-native/icons/plus";
import Route from "lucide-react-native/icons/route";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import NewTripSheet from "@/components/NewTripSheet";
import type { Trip } from "@/domain/trips/schema";
import { counted } from "@/domain/wording";
import { stopsByTripAtom, tripsAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import CardList from "@/ui/components/CardList";
import EmptyState from "@/ui/components/EmptyState";
import Page from "@/ui/components/Page";
import PageHeader from "@/ui/components/PageHeader";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";
import PastTripRow from "./PastTripRow";
import SuggestionsRow from "./SuggestionsRow";
import TripCard from "./TripCard";
import UnderWayCard from "./UnderWayCard";
import { useTripGroups } from "./useTripGroups";

interface Item {
  id: string;
  card: ReactElement;
}

function titled(title: string, items: Item[]): Item[] {
  const card = (
    <Text role="heading" variant="label" tone="secondary">
      {title}
    </Text>
  );
  return items.length > 0 ? [{ id: title, card }, ...items] : [];
}

export default function TripsScreen() {
  const navigation = useNavigation();
  const trips = useAtomValue(tripsAtom);
  const stopsByTrip = useAtomValue(stopsByTripAtom);
  const [isCreating, setCreating] = useState(false);
  const open = (tripId: string) =>
    navigation.navigate("TripEditor", { tripId });
  const { underWay, upcoming, past } = useTripGroups();
  const propsOf = (trip: Trip) => ({
    trip,
    stops: stopsByTrip.get(trip.id) ?? [],
    onPress: () => open(trip.id),
  });
  const items = [
    ...titled(
      "Upcoming",
      upcoming.map(({ trip, daysLeft }) => ({
        id: trip.id,
        card: <TripCard {...propsOf(trip)} daysLeft={daysLeft} />,
      })),
    ),
    ...titled(
      "Past",
      past.map(trip => ({
        id: trip.id,
        card: <PastTripRow {...propsOf(trip)} />,
      })),
    ),
  ];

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
      <CardList
        items={items}
        header={
          <View style={styles.header}>
            {underWay.map(({ id }) => (
              <UnderWayCard key={id} tripId={id} />
            ))}
            <SuggestionsRow />
          </View>
        }
        empty={
          trips.length === 0 ? (
            <EmptyState
              icon={Route}
              title="Plan your first trip"
              message="Tap New trip, then put your saved places in its days."
            />
          ) : undefined
        }
        renderCard={({ card }) => card}
      />
      {isCreating && (
        <NewTripSheet onCreated={open} onClose={() => setCreating(false)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
