import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import Check from "lucide-react-native/icons/check";
import MapPin from "lucide-react-native/icons/map-pin";
import Navigation from "lucide-react-native/icons/navigation";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { Leg } from "@/domain/schedule/legs";
import type { PlannedStop } from "@/domain/schedule/plan";
import { moveStops } from "@/domain/trips/stopChanges";
import { notesOf } from "@/domain/trips/stopNotes";
import { joinDetails } from "@/domain/wording";
import { useEditPlan } from "@/hooks/useEditPlan";
import LinkedText from "@/ui/components/LinkedText";
import MenuSheet from "@/ui/components/MenuSheet";
import { useTodayTools } from "./todayContext";

interface Props {
  entry: PlannedStop;
  leg?: Leg;
}

export default function StopMenu({ entry, leg }: Props) {
  const navigation = useNavigation();
  const edit = useEditPlan();
  const { clock, show, setDone, openDirections } = useTodayTools();
  const { stop, place } = entry;
  const isDone = stop.doneAt !== undefined;
  const skip = {
    title: "Skip",
    detail: "It moves to the backup list",
    icon: Archive,
    onPress: () =>
      edit(
        stop.tripId,
        moveStops(stop.tripId, [stop.id], null),
        `Moved ${place.name} to the backup list`,
      ),
  };

  return (
    <MenuSheet
      title={place.name}
      subtitle={joinDetails(
        stop.bookedTime && `Booked for ${clock.writeTime(stop.bookedTime)}`,
        place.address,
      )}
      onClose={() => show()}
      items={[
        {
          title: "Directions",
          icon: Navigation,
          onPress: () => openDirections(place, leg),
        },
        {
          title: isDone ? "Not done" : "Done",
          icon: isDone ? Undo2 : Check,
          onPress: () => setDone(entry, !isDone),
        },
        ...(isDone || stop.isOvernight ? [] : [skip]),
        {
          title: "Open place",
          icon: MapPin,
          onPress: () =>
            navigation.navigate("PlaceDetail", { placeId: place.id }),
        },
      ]}
    >
      {notesOf(entry).map(note => (
        <LinkedText key={note}>{note}</LinkedText>
      ))}
    </MenuSheet>
  );
}
