import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Bed from "lucide-react-native/icons/bed";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { stopsOf } from "@/domain/schedule/plan";
import { formatDay, listName } from "@/domain/trips/dates";
import { MAX_DAY_COUNT } from "@/domain/trips/schema";
import { addDay, removeDay } from "@/screens/tripEditor/dayMoves";
import { useEditor } from "@/screens/tripEditor/editor";
import MenuSheet from "@/ui/components/MenuSheet";

interface Props {
  dayIndex: number;
}

export default function DayMenu({ dayIndex }: Props) {
  const editor = useEditor();
  const { plan, show, locate } = editor;
  const isOnlyDay = plan.trip.dayCount === 1;
  const isFull = plan.trip.dayCount === MAX_DAY_COUNT;
  const isEmpty = stopsOf(plan, dayIndex).length === 0;
  return (
    <MenuSheet
      title={listName(dayIndex)}
      subtitle={formatDay(plan.trip, dayIndex)}
      onClose={() => show()}
      items={[
        {
          title: "Edit day",
          detail: "Start time, title and note",
          icon: Pencil,
          onPress: () => show({ kind: "editDay", dayIndex }),
        },
        {
          title: "Sleep here",
          detail: "End this night, or several, at a place",
          icon: Bed,
          onPress: () => show({ kind: "sleep", dayIndex }),
        },
        {
          title: "Time from you",
          detail: "Worked out on this device",
          icon: LocateFixed,
          disabled: isEmpty,
          onPress: () => locate(dayIndex),
        },
        {
          title: "Swap with another day",
          icon: ArrowUpDown,
          disabled: isOnlyDay,
          onPress: () => show({ kind: "swapDay", dayIndex }),
        },
        {
          title: "Move this day",
          icon: CalendarDays,
          disabled: isOnlyDay,
          onPress: () => show({ kind: "moveDay", dayIndex }),
        },
        {
          title: "Add a day before",
          icon: Plus,
          disabled: isFull,
          onPress: () => addDay(editor, dayIndex),
        },
        {
          title: "Add a day after",
          icon: Plus,
          disabled: isFull,
          onPress: () => addDay(editor, dayIndex + 1),
        },
        {
          title: "Remove this day",
          detail: isEmpty ? undefined : "Its stops go to the backup list",
          icon: Trash,
          tone: "danger",
          disabled: isOnlyDay,
          onPress: () => removeDay(editor, dayIndex),
        },
      ]}
    />
  );
}
