import { StackActions, useNavigation } from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import { deleteTrip, duplicateTrip, editTrip } from "@/domain/trips/changes";
import { MAX_DAY_COUNT } from "@/domain/trips/schema";
import { useCommit } from "@/hooks/useCommit";
import { useEditor } from "@/screens/tripEditor/editor";
import { newId } from "@/services/ids";
import MenuSheet from "@/ui/components/MenuSheet";
import { showToast } from "@/ui/toast";

export default function TripMenu() {
  const navigation = useNavigation();
  const commit = useCommit();
  const { plan, edit, lastEdit, show, fill } = useEditor();
  const { trip } = plan;

  function undo() {
    showToast(`Undone: ${lastEdit?.notice}`);
    lastEdit?.undo();
  }

  function duplicate() {
    const tripId = newId();
    if (commit(duplicateTrip(trip, tripId), { notice: "This is the copy" }).ok)
      navigation.dispatch(StackActions.replace("TripEditor", { tripId }));
  }

  function remove() {
    navigation.goBack();
    commit(deleteTrip(trip.id), { notice: `Deleted ${trip.name}` });
  }

  return (
    <MenuSheet
      title={trip.name}
      onClose={() => show()}
      items={[
        {
          title: "Undo",
          detail: lastEdit?.notice,
          icon: Undo2,
          disabled: !lastEdit,
          onPress: undo,
        },
        {
          title: "Edit trip",
          detail: "Name, dates, travel mode and status",
          icon: Pencil,
          onPress: () => show({ kind: "details" }),
        },
        {
          title: "Add a day",
          icon: Plus,
          disabled: trip.dayCount === MAX_DAY_COUNT,
          onPress: () =>
            edit(
              editTrip(trip.id, { dayCount: trip.dayCount + 1 }),
              "Added a day",
            ),
        },
        {
          title: "Fill days",
          detail: "Spread the backup list over the days",
          icon: CalendarPlus,
          disabled: plan.backup.length === 0,
          onPress: fill,
        },
        { title: "Duplicate trip", icon: Copy, onPress: duplicate },
        {
          title: "Delete trip",
          detail: "Its places stay saved",
          icon: Trash,
          tone: "danger",
          onPress: remove,
        },
      ]}
    />
  );
}
