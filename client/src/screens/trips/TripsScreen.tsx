import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import Plus from "lucide-react-native/icons/plus";
import Route from "lucide-react-native/icons/route";
import { useState } from "react";
import NewTripSheet from "@/components/NewTripSheet";
import { byText } from "@/domain/data/grouping";
import type { Trip } from "@/domain/trips/schema";
import { counted } from "@/domain/wording";
import { stopsByTripAtom, tripsAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import CardList from "@/ui/components/CardList";
import EmptyState from "@/ui/components/EmptyState";
import Page from "@/ui/components/Page";
import PageHeader from "@/ui/components/PageHeader";
import SuggestionsRow from "./SuggestionsRow";
import TripCard from "./TripCard";

/** Dated trips by date, then the undated, then those that are done. */
const rank = ({ status, startDate = "9", createdAt }: Trip) =>
  `${Number(status === "done")} ${startDate} ${createdAt}`;
const soonestFirst = (a: Trip, b: Trip) => byText(rank(a), rank(b));

export default function TripsScreen() {
  const navigation = useNavigation();
  const trips = useAtomValue(tripsAtom);
  const stopsByTrip = useAtomValue(stopsByTripAtom);
  const [isCreating, setCreating] = useState(false);
  const open = (tripId: string) =>
    navigation.navigate("TripEditor", { tripId });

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
        items={[...trips].sort(soonestFirst)}
        header={<SuggestionsRow />}
        empty={
          <EmptyState
            icon={Route}
            title="Plan your first trip"
            message="Tap New trip, then put your saved places in its days."
          />
        }
        renderCard={trip => (
          <TripCard
            trip={trip}
            stops={stopsByTrip.get(trip.id) ?? []}
            onPress={() => open(trip.id)}
          />
        )}
      />
      {isCreating && (
        <NewTripSheet onCreated={open} onClose={() => setCreating(false)} />
      )}
    </Page>
  );
}
