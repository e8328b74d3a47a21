import { type PlannedStop, stopsOf } from "@/domain/schedule/plan";
import { listName } from "@/domain/trips/dates";
import { moveStops } from "@/domain/trips/stopChanges";
import type { Editor } from "./editor";

/** Dragging, the stop's menu and screen readers all move a stop through this. */
export function moveStop(
  { edit }: Editor,
  { stop, place }: PlannedStop,
  dayIndex: number | null,
  position?: number,
) {
  if (stop.dayIndex === dayIndex && stop.position === position) return;
  const where =
    stop.dayIndex === dayIndex
      ? `position ${(position ?? 0) + 1}`
      : listName(dayIndex);
  edit(
    moveStops(stop.tripId, [stop.id], dayIndex, position),
    `Moved ${place.name} to ${where}`,
  );
}

/** The moves that are open to a stop. */
export function stopMoves(editor: Editor, entry: PlannedStop) {
  const { id, dayIndex, position } = entry.stop;
  const move = (to: number | null, at?: number) => () =>
    moveStop(editor, entry, to, at);
  const moves = [
    position > 0 && {
      name: "up" as const,
      label: "Move up",
      run: move(dayIndex, position - 1),
    },
    position < stopsOf(editor.plan, dayIndex).length - 1 && {
      name: "down" as const,
      label: "Move down",
      run: move(dayIndex, position + 1),
    },
    (dayIndex === null || editor.plan.days.length > 1) && {
      name: "day" as const,
      label: "Move to a day",
      run: () => editor.show({ kind: "move", stopId: id }),
    },
    dayIndex !== null && {
      name: "backup" as const,
      label: "Move to backup list",
      run: move(null),
    },
  ];
  return moves.filter(each => each !== false);
}
