import RouteSheet from "@/components/RouteSheet";
import SharePlanSheet from "@/components/sharing/SharePlanSheet";
import TripForm from "@/components/TripForm";
import { editTrip } from "@/domain/trips/changes";
import { listName } from "@/domain/trips/dates";
import { scheduleOrAdd } from "@/domain/trips/stopChanges";
import { counted } from "@/domain/wording";
import {
  applyDayMove,
  describeDisturbed,
  moveDay,
  swapDays,
} from "@/screens/tripEditor/dayMoves";
import { type OpenSheet, useEditor } from "@/screens/tripEditor/editor";
import { moveStop } from "@/screens/tripEditor/stopMoves";
import Dialog from "@/ui/components/Dialog";
import DayForm from "./DayForm";
import DayMenu from "./DayMenu";
import DayPicker from "./DayPicker";
import DeleteTripDialog from "./DeleteTripDialog";
import LeftOutSheet from "./LeftOutSheet";
import LegSheet from "./LegSheet";
import PlacePicker from "./PlacePicker";
import SleepSheet from "./SleepSheet";
import StopSheet from "./StopSheet";
import TripMenu from "./TripMenu";

const HOTELS_STAY = "Hotels stay with their nights.";

interface Props {
  sheet: OpenSheet;
}

export default function EditorSheet({ sheet }: Props) {
  const editor = useEditor();
  const { plan, edit, show } = editor;
  const { trip, days } = plan;
  const close = () => show();

  switch (sheet.kind) {
    case "menu":
      return <TripMenu />;
    case "leftOut":
      return <LeftOutSheet {...sheet} />;
    case "share":
      return <SharePlanSheet plan={plan} onClose={close} />;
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
          onSave={(_, changed) => {
            const stranded = days
              .slice(changed.dayCount ?? trip.dayCount)
              .flatMap(day => day.stops).length;
            close();
            if (Object.keys(changed).length === 0) return;
            edit(
              editTrip(trip.id, changed),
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
    case "delete":
      return <DeleteTripDialog />;
    case "day":
      return <DayMenu dayIndex={sheet.dayIndex} />;
    case "editDay":
      return <DayForm dayIndex={sheet.dayIndex} />;
    case "swapDay":
      return (
        <DayPicker
          title={`Swap ${listName(sheet.dayIndex)} with`}
          subtitle={HOTELS_STAY}
          except={sheet.dayIndex}
          onPick={other => swapDays(editor, sheet.dayIndex, other)}
        />
      );
    case "moveDay":
      return (
        <DayPicker
          title={`Move ${listName(sheet.dayIndex)} to`}
          subtitle={HOTELS_STAY}
          except={sheet.dayIndex}
          onPick={to => moveDay(editor, sheet.dayIndex, to)}
        />
      );
    case "confirmDays":
      return (
        <Dialog
          title={sheet.move.question}
          message={describeDisturbed(editor, sheet.move.order).join("\n")}
          confirmLabel={sheet.move.confirmLabel}
          onCancel={close}
          onConfirm={() => {
            close();
            applyDayMove(editor, sheet.move);
          }}
        />
      );
    default: {
      const entry = [...days.flatMap(day => day.stops), ...plan.backup].find(
        ({ stop }) => stop.id === sheet.stopId,
      );
      if (!entry) return null;
      if (sheet.kind === "stop") return <StopSheet entry={entry} />;
      return (
        <DayPicker
          title="Move to a day"
          subtitle={entry.place.name}
          except={entry.stop.dayIndex}
          onPick={dayIndex => moveStop(editor, entry, dayIndex)}
        />
      );
    }
  }
}
