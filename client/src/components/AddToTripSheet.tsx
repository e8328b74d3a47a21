import { useAtomValue } from "jotai";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { View } from "react-native";
import { formatDay, formatTripDates, listName } from "@/domain/trips/dates";
import type { Trip } from "@/domain/trips/schema";
import { addStops } from "@/domain/trips/stopChanges";
import { useEditPlan } from "@/hooks/useEditPlan";
import { tripsAtom } from "@/store/atoms";
import MenuSheet from "@/ui/components/MenuSheet";
import Row from "@/ui/components/Row";
import Sheet from "@/ui/components/Sheet";
import { showToast } from "@/ui/toast";
import NewTripSheet from "./NewTripSheet";

interface Props {
  placeIds: readonly string[];
  onClose: () => void;
}

export default function AddToTripSheet({ placeIds, onClose }: Props) {
  const editPlan = useEditPlan();
  const trips = useAtomValue(tripsAtom);
  const [trip, setTrip] = useState<Trip | "new">();
  if (trip === "new")
    return (
      <NewTripSheet
        placeIds={placeIds}
        onClose={onClose}
        onCreated={() => showToast("Added to the new trip")}
      />
    );
  if (trip)
    return (
      <MenuSheet
        title={trip.name}
        onClose={onClose}
        items={[null, ...Array(trip.dayCount).keys()].map(dayIndex => ({
          title: listName(dayIndex),
          detail: dayIndex === null ? undefined : formatDay(trip, dayIndex),
          onPress: () =>
            editPlan(
              trip.id,
              addStops(trip.id, dayIndex, placeIds),
              `Added to ${trip.name}, ${listName(dayIndex)}`,
            ),
        }))}
      />
    );
  return (
    <Sheet title="Add to trip" onClose={onClose}>
      <View>
        <Row
          flush
          icon={Plus}
          tone="accent"
          title="New trip"
          onPress={() => setTrip("new")}
        />
        {trips.map(each => (
          <Row
            key={each.id}
            flush
            title={each.name}
            detail={formatTripDates(each)}
            onPress={() => setTrip(each)}
          />
        ))}
      </View>
    </Sheet>
  );
}
