import { useNavigation } from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import { duplicateTrip } from "@/domain/trips/changes";
import { MAX_DAY_COUNT } from "@/domain/trips/schema";
import { useCommit } from "@/hooks/useCommit";
import type { ScreenProps } from "@/navigation/routes";
import { addDay } from "@/screens/tripEditor/dayMoves";
import { useEditor } from "@/screens/tripEditor/editor";
import { newId } from "@/services/ids";
import MenuSheet from "@/ui/components/MenuSheet";
import { showToast } from "@/ui/toast";

export default function TripMenu() {
  const navigation = useNavigation<ScreenProps<"TripEditor">["navigation"]>();
  const commit = useCommit();
  const editor = useEditor();
  const { plan, lastEdit, show, fill, fillAfresh } = editor;
  const { trip } = plan;

  function undo() {
    showToast(`Undone: ${lastEdit?.notice}`);
    lastEdit?.undo();
  }

  function duplicate() {
    const tripId = newId();
    const result = commit(duplicateTrip(trip, tripId), {
      notice: "This is the copy",
      onUndo: () => navigation.setParams({ tripId: trip.id }),
    });
    if (result.ok) navigation.setParams({ tripId });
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
          detail: "Name, dates, travel mode, status and note",
          icon: Pencil,
          onPress: () => show({ kind: "details" }),
        },
        {
          title: "Add a day",
          icon: Plus,
          disabled: trip.dayCount === MAX_DAY_COUNT,
          onPress: () => addDay(editor, trip.dayCount),
        },
        {
          title: "Fill days",
          detail: "Spread the backup list over the days",
          icon: CalendarPlus,
          disabled: plan.backup.length === 0,
          onPress: fill,
        },
        {
          title: "Lay out again",
          detail: "All days afresh. Hotels, bookings and trains stay",
          icon: RefreshCw,
          disabled: plan.days.every(day => day.stops.length === 0),
          onPress: fillAfresh,
        },
        {
          title: "Share plan",
          detail: "Text, print, calendar or map file",
          icon: Share,
          onPress: () => show({ kind: "share" }),
        },
        { title: "Duplicate trip", icon: Copy, onPress: duplicate },
        {
          title: "Delete trip",
          detail: "Its places stay saved",
          icon: Trash,
          tone: "danger",
          onPress: () => show({ kind: "delete" }),
        },
      ]}
    />
  );
}
