import { stopsOf } from "@/domain/schedule/plan";
import { typedLegName } from "@/domain/schedule/planWords";
import { formatDay, listName } from "@/domain/trips/dates";
import {
  type DayOrder,
  disturbedBy,
  reorderDays,
  withDayAdded,
  withDayMoved,
  withDayRemoved,
  withDaysSwapped,
} from "@/domain/trips/dayChanges";
import { formatCount } from "@/domain/wording";
import type { Editor } from "./editor";

const MOST_LISTED = 5;

export interface DayMove {
  order: DayOrder;
  question: string;
  confirmLabel: string;
  notice: string;
}

/** A sentence for each booking and typed leg that a new order of days disturbs. */
export function describeDisturbed({ plan, clock }: Editor, order: DayOrder) {
  const { bookings, movedLegs, endedLegs } = disturbedBy(plan, order);
  const dayName = (dayIndex: number | null) =>
    dayIndex === null
      ? "the backup list"
      : formatDay(plan.trip, dayIndex) || listName(dayIndex);
  const lines = [
    ...bookings.map(
      ({ stop, place, toDay }) =>
        `Your ${clock.writeTime(stop.bookedTime)} booking at ${place.name} moves from ${dayName(stop.dayIndex)} to ${dayName(toDay)}.`,
    ),
    ...movedLegs.map(
      ({ leg, dayIndex, toDay }) =>
        `${typedLegName(leg)} moves from ${dayName(dayIndex)} to ${dayName(toDay)}.`,
    ),
    ...endedLegs.map(
      ({ leg }) => `${typedLegName(leg)} will no longer be in the plan.`,
    ),
  ];
  const more = lines.length - MOST_LISTED;
  return more > 1
    ? [...lines.slice(0, MOST_LISTED), `And ${formatCount(more)} more.`]
    : lines;
}

export const applyDayMove = ({ plan, edit }: Editor, move: DayMove) =>
  edit(reorderDays(plan, move.order), move.notice);

/** Asks first if it would disturb a booking or a typed leg. */
function requestDayMove(editor: Editor, move: DayMove) {
  if (describeDisturbed(editor, move.order).length > 0)
    editor.show({ kind: "confirmDays", move });
  else applyDayMove(editor, move);
}

export function swapDays(editor: Editor, a: number, b: number) {
  const both = `${listName(a)} and ${listName(b)}`;
  requestDayMove(editor, {
    order: withDaysSwapped(editor.plan.trip.dayCount, a, b),
    question: `Swap ${both}?`,
    confirmLabel: "Swap",
    notice: `Swapped ${both}`,
  });
}

export const moveDay = (editor: Editor, from: number, to: number) =>
  requestDayMove(editor, {
    order: withDayMoved(editor.plan.trip.dayCount, from, to),
    question: `Move ${listName(from)}?`,
    confirmLabel: "Move",
    notice: `${listName(from)} is now ${listName(to)}`,
  });

export const addDay = (editor: Editor, at: number) =>
  requestDayMove(editor, {
    order: withDayAdded(editor.plan.trip.dayCount, at),
    question: "Add a day?",
    confirmLabel: "Add",
    notice: `Added a day as ${listName(at)}`,
  });

export function removeDay(editor: Editor, dayIndex: number) {
  const { plan } = editor;
  const hasVisits = stopsOf(plan, dayIndex).some(
    ({ stop }) => !stop.isOvernight,
  );
  requestDayMove(editor, {
    order: withDayRemoved(plan.trip.dayCount, dayIndex),
    question: `Remove ${listName(dayIndex)}?`,
    confirmLabel: "Remove",
    notice: `Removed ${listName(dayIndex)}${hasVisits ? "; its stops are on the backup list" : ""}`,
  });
}
