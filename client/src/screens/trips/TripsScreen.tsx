import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { createTrip } from "@/domain/trips/changes";
import { tripSchema } from "@/domain/trips/schema";
import { useCommit } from "@/hooks/useCommit";
import { newId } from "@/services/ids";
import { tripsAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import Field from "@/ui/components/Field";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageHeader from "@/ui/components/PageHeader";
import Row from "@/ui/components/Row";
import Sheet from "@/ui/components/Sheet";

export default function TripsScreen() {
  const navigation = useNavigation();
  const commit = useCommit();
  const trips = useAtomValue(tripsAtom);
  const [typed, setTyped] = useState<string>();
  const name = tripSchema.shape.name.safeParse(typed?.trim()).data;
  const open = (tripId: string) =>
    navigation.navigate("TripEditor", { tripId });

  function create() {
    const id = newId();
    if (!name || !commit(createTrip(id, { name, dayCount: 1 })).ok) return;
    setTyped(undefined);
    open(id);
  }

  return (
    <Page>
      <PageHeader title="Trips">
        <Button
          label="New trip"
          icon={Plus}
          size="pill"
          onPress={() => setTyped("")}
        />
      </PageHeader>
      <PageBody>
        {trips.map(trip => (
          <Row key={trip.id} title={trip.name} onPress={() => open(trip.id)} />
        ))}
      </PageBody>
      {typed !== undefined && (
        <Sheet
          title="New trip"
          onClose={() => setTyped(undefined)}
          footer={
            <Button
              label="Create trip"
              tone="strong"
              disabled={!name}
              onPress={create}
            />
          }
        >
          <Field
            label="Name"
            isRequired
            value={typed}
            onChangeText={setTyped}
          />
        </Sheet>
      )}
    </Page>
  );
}
