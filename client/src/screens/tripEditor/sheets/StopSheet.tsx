import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Bed from "lucide-react-native/icons/bed";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MapPin from "lucide-react-native/icons/map-pin";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { MAX_STAY_MINUTES } from "@/domain/places/schema";
import type { PlannedStop } from "@/domain/schedule/plan";
import { listName } from "@/domain/trips/dates";
import { editStop, removeStop } from "@/domain/trips/stopChanges";
import { formatDuration } from "@/domain/wording";
import { useEditor } from "@/screens/tripEditor/editor";
import { stopMoves } from "@/screens/tripEditor/stopMoves";
import MenuSheet, { type MenuItem } from "@/ui/components/MenuSheet";
import NumberField, { readWhole } from "@/ui/components/NumberField";
import { showToast } from "@/ui/toast";

const STAY = { min: 0, max: MAX_STAY_MINUTES, step: 15 };
const MOVE_ICONS = {
  up: ArrowUp,
  down: ArrowDown,
  day: CalendarDays,
  backup: Archive,
};

interface Props {
  entry: PlannedStop;
}

export default function StopSheet({ entry }: Props) {
  const navigation = useNavigation();
  const editor = useEditor();
  const { edit, show } = editor;
  const { stop, place } = entry;
  const { dayIndex } = stop;
  const [text, setText] = useState(String(stop.dwellMinutes));
  const minutes = readWhole(text, STAY);
  const stay = formatDuration((minutes ?? stop.dwellMinutes) * 60);

  /** However the sheet is left, the stay is saved, as one change. */
  function close() {
    show();
    if (minutes === undefined)
      showToast(
        `The stay is still ${stay}; it can be up to ${STAY.max} minutes.`,
      );
    else if (minutes !== stop.dwellMinutes)
      edit(
        editStop(stop, { dwellMinutes: minutes }),
        `Stay ${stay} at ${place.name}`,
      );
  }

  const sleep: MenuItem[] =
    dayIndex === null
      ? []
      : [
          {
            title: "Sleep here",
            icon: Bed,
            onPress: () => show({ kind: "sleep", dayIndex, place }),
          },
        ];
  return (
    <MenuSheet
      title={place.name}
      subtitle={`${listName(dayIndex)} · Stay ${stay}`}
      onClose={close}
      items={[
        ...stopMoves(editor, entry).map(({ name, label, run }) => ({
          title: label,
          icon: MOVE_ICONS[name],
          onPress: run,
        })),
        ...sleep,
        {
          title: "Place details",
          icon: MapPin,
          onPress: () =>
            navigation.navigate("PlaceDetail", { placeId: place.id }),
        },
        {
          title: "Remove from trip",
          icon: Trash,
          tone: "danger",
          onPress: () => edit(removeStop(stop), `Removed ${place.name}`),
        },
      ]}
    >
      <NumberField
        label="Stay in minutes"
        {...STAY}
        text={text}
        onChangeText={setText}
      />
    </MenuSheet>
  );
}
