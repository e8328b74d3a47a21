import { MAX_STOPS_PER_TRIP } from "@/domain/data/limits";
import { type FormatTime, formatTime } from "@/domain/schedule/clockTime";
import { WEEKDAY_NAMES } from "@/domain/schedule/hoursWords";
import type { PlannedDay } from "@/domain/schedule/plan";
import type { TimeWarning } from "@/domain/schedule/warnings";
import { listName } from "@/domain/trips/dates";
import {
  counted,
  formatCount,
  formatDuration,
  markEstimate,
} from "@/domain/wording";
import type { Filling } from "./fillDays";
import { reasonNeverFilled } from "./leftOut";
import { LEAST_SAVING_SECONDS, type Optimized } from "./optimizeDay";

function describeCause(
  day: PlannedDay,
  cause: TimeWarning,
  format: FormatTime,
) {
  const place = day.stops.find(({ stop }) => stop.id === cause.stopId)?.place;
  const name = (place ?? day.end)?.name;
  switch (cause.kind) {
    case "closed":
      return `${name} is closed on ${WEEKDAY_NAMES[cause.weekday]}s`;
    case "closing":
      return `${name} closes too soon, at ${format(cause.closesAt)}`;
    case "lateBooking":
      return `${name} can't be reached by its ${format(cause.dueAt)} booking`;
    case "lateDeparture":
      return `the ${format(cause.dueAt)} departure to ${name} can't be reached`;
  }
}

export function describeOptimized(
  { change, savedSeconds, mendedCount, day, causes }: Optimized,
  isEstimate: boolean,
  format: FormatTime = formatTime,
): string {
  const name = listName(day.dayIndex);
  const [cause] = causes;
  const others = causes.length > 1 ? `, and ${causes.length - 1} more` : "";
  const why = cause && `${describeCause(day, cause, format)}${others}`;
  if (!change)
    return why
      ? `No order makes ${name} work: ${why}.`
      : `No shorter order was found for ${name}.`;
  const amount = markEstimate(
    formatDuration(Math.abs(savedSeconds)),
    isEstimate,
  );
  const gains = [
    mendedCount > 0 && `clears ${counted(mendedCount, "warning")}`,
    Math.abs(savedSeconds) >= LEAST_SAVING_SECONDS &&
      `${savedSeconds > 0 ? "saves" : "adds"} ${amount}`,
  ];
  const gain = `The new order ${gains.filter(Boolean).join(" and ")}`;
  return why ? `${gain}. Still, ${why}.` : gain;
}

const unfittedCount = ({ leftOut, plan }: Filling) =>
  leftOut.filter(idea => !reasonNeverFilled(idea, plan.home)).length;

export function describeFilling(filling: Filling): string {
  const left = unfittedCount(filling);
  if (filling.placedCount === 0) return "Nothing was scheduled";
  return `Scheduled ${counted(filling.placedCount, "stop")}${left > 0 ? `; ${formatCount(left)} did not fit` : ""}`;
}

export function describeDraft(filling: Filling, isCut: boolean): string {
  const left = unfittedCount(filling);
  const notSights = filling.leftOut.length - left;
  return [
    "Draft trip created.",
    left > 0 &&
      `${counted(left, "place")} did not fit and went to the backup list.`,
    notSights > 0 &&
      `${counted(notSights, "Stay or Transport place is", "Stay or Transport places are")} on the backup list.`,
    isCut &&
      `A trip holds ${formatCount(MAX_STOPS_PER_TRIP)} stops, so the rest were left out.`,
  ]
    .filter(Boolean)
    .join(" ");
}
