import Bed from "lucide-react-native/icons/bed";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import RouteSheet from "@/components/RouteSheet";
import TripForm from "@/components/TripForm";
import { stopsOf } from "@/domain/schedule/plan";
import { editTrip } from "@/domain/trips/changes";
import { formatDay, listName } from "@/domain/trips/dates";
import { scheduleOrAdd } from "@/domain/trips/stopChanges";
import { counted } from "@/domain/wording";
import { type OpenSheet, useEditor } from "@/screens/tripEditor/editor";
import { moveStop } from "@/screens/tripEditor/stopMoves";
import MenuSheet from "@/ui/components/MenuSheet";
import LegSheet from "./LegSheet";
import PlacePicker from "./PlacePicker";
import SleepSheet from "./SleepSheet";
import StopSheet from "./StopSheet";
import TripMenu from "./TripMenu";

interface Props {
  sheet: OpenSheet;
}

export default function EditorSheet({ sheet }: Props) {
  const editor = useEditor();
  const { plan, edit, show, locate } = editor;
  const { trip, days } = plan;
  const close = () => show();

  switch (sheet.kind) {
    case "menu":
      return <TripMenu />;
    case "leg":
      return <LegSheet leg={sheet.leg} arriving={sheet.arriving} />;
    case "sleep":
      return <SleepSheet dayIndex={sheet.dayIndex} place={sheet.place} />;
    case "route":
      return (
        <RouteSheet plan={plan} dayIndex={sheet.dayIndex} onClose={close} />
      );
    case "details":
      return (
        <TripForm
          initial={trip}
          onClose={close}
          onSave={values => {
            const stranded = days
              .slice(values.dayCount)
              .flatMap(day => day.stops).length;
            close();
            edit(
              editTrip(trip.id, values),
              stranded > 0
                ? `${counted(stranded, "stop")} moved to the backup list`
                : "Trip updated",
            );
          }}
        />
      );
    case "home":
      return (
        <PlacePicker
          title="Choose a home"
          subtitle="Where the trip starts and ends"
          dayIndex={null}
          onPickOne={home => {
            close();
            edit(
              editTrip(trip.id, { homePlaceId: home.id }),
              `Home is ${home.name}`,
            );
          }}
        />
      );
    case "add":
      return (
        <PlacePicker
          title="Add stops"
          subtitle={listName(sheet.dayIndex)}
          dayIndex={sheet.dayIndex}
          onPickMany={ids => {
            close();
            edit(
              scheduleOrAdd(plan, sheet.dayIndex, ids),
              `Added ${counted(ids.length, "stop")}`,
            );
          }}
        />
      );
    case "day":
      return (
        <MenuSheet
          title={listName(sheet.dayIndex)}
          subtitle={formatDay(trip, sheet.dayIndex)}
          onClose={close}
          items={[
            {
              title: "Sleep here",
              detail: "End this night, or several, at a place",
              icon: Bed,
              onPress: () => show({ ...sheet, kind: "sleep" }),
            },
            {
              title: "Time from you",
              detail: "Worked out on this device",
              icon: LocateFixed,
              disabled: stopsOf(plan, sheet.dayIndex).length === 0,
              onPress: () => locate(sheet.dayIndex),
            },
          ]}
        />
      );
    default: {
      const entry = [...days.flatMap(day => day.stops), ...plan.backup].find(
        ({ stop }) => stop.id === sheet.stopId,
      );
      if (!entry) return null;
      if (sheet.kind === "stop") return <StopSheet entry={entry} />;
      return (
        <MenuSheet
          title="Move to a day"
          subtitle={entry.place.name}
          onClose={close}
          items={days.map(({ dayIndex, stops }) => ({
            title: listName(dayIndex),
            detail: [
              formatDay(trip, dayIndex),
              counted(stops.length, "stop"),
              stops[0]?.place.city,
            ]
              .filter(Boolean)
              .join(" · "),
            disabled: dayIndex === entry.stop.dayIndex,
            onPress: () => moveStop(editor, entry, dayIndex),
          }))}
        />
      );
    }
  }
}
