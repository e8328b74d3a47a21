import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Bed from "lucide-react-native/icons/bed";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MapPin from "lucide-react-native/icons/map-pin";
import Trash from "lucide-react-native/icons/trash";
import { StyleSheet } from "react-native";
import HoursRow from "@/components/hours/HoursRow";
import NoteField from "@/components/NoteField";
import TimeField from "@/components/time/TimeField";
import { fixedMoment } from "@/domain/schedule/clockTime";
import { weekdayOf } from "@/domain/schedule/openingHours";
import type { PlannedStop } from "@/domain/schedule/plan";
import { listName } from "@/domain/trips/dates";
import { removeStop } from "@/domain/trips/stopChanges";
import { formatDuration } from "@/domain/wording";
import { useEditor } from "@/screens/tripEditor/editor";
import { stopMoves } from "@/screens/tripEditor/stopMoves";
import Button from "@/ui/components/Button";
import FieldRow from "@/ui/components/FieldRow";
import MenuSheet, { type MenuItem } from "@/ui/components/MenuSheet";
import NumberField from "@/ui/components/NumberField";
import { STAY, useStopDraft } from "./useStopDraft";

const MOVE_ICONS = {
  up: ArrowUp,
  down: ArrowDown,
  day: CalendarDays,
  backup: Archive,
};
const NOON = 12 * 60;
const QUARTER_HOUR = 15;

interface Props {
  entry: PlannedStop;
}

export default function StopSheet({ entry }: Props) {
  const navigation = useNavigation();
  const editor = useEditor();
  const { plan, clock, edit, show } = editor;
  const { stop, place } = entry;
  const { dayIndex } = stop;
  const { draft, change, save } = useStopDraft(entry);
  const day = plan.days[dayIndex ?? -1];
  const arrivesAt = day?.stops[stop.position]?.visit.arrivesAt;

  /** However the sheet is left, its fields are saved, as one change. */
  function close() {
    show();
    save();
  }

  function describeArrival() {
    if (!day || arrivesAt === undefined) return listName(dayIndex);
    const arrival = `${listName(dayIndex)} · You arrive ${clock.formatTime(arrivesAt)}`;
    const booked = clock.readTime(draft.booked);
    if (!booked) return arrival;
    const spare = fixedMoment(booked, day.startsAt, arrivesAt) - arrivesAt;
    if (spare === 0) return `${arrival}, on time`;
    return `${arrival}, ${formatDuration(Math.abs(spare) * 60)} ${spare > 0 ? "early" : "late"}`;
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
      subtitle={describeArrival()}
      onClose={close}
      items={[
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
      <FieldRow>
        <NumberField
          label="Stay in minutes"
          {...STAY}
          text={draft.stay}
          onChangeText={stay => change({ stay })}
        />
        <TimeField
          label="Booked time"
          placeholder="None"
          suggestedAt={
            Math.ceil((arrivesAt ?? NOON) / QUARTER_HOUR) * QUARTER_HOUR
          }
          text={draft.booked}
          onChangeText={booked => change({ booked })}
        />
      </FieldRow>
      <NoteField
        label="Note for this stop"
        placeholder="Booking number, what to order…"
        value={draft.note}
        onChangeText={note => change({ note })}
      />
      <HoursRow
        place={place}
        weekday={day && weekdayOf(plan.trip, day.dayIndex)}
        remark={
          plan.trip.startDate
            ? undefined
            : "They count once the trip has dates."
        }
      />
      <FieldRow leastWidth={130}>
        {stopMoves(editor, entry).map(({ name, label, run }) => (
          <Button
            key={name}
            label={label}
            icon={MOVE_ICONS[name]}
            tone="neutral"
            size="small"
            style={styles.move}
            onPress={() => {
              close();
              run();
            }}
          />
        ))}
      </FieldRow>
    </MenuSheet>
  );
}

const styles = StyleSheet.create({
  move: { flexGrow: 1, justifyContent: "flex-start" },
});
