import { formatDistance, formatDuration, markEstimate } from "@/domain/wording";
import { type FormatTime, formatTime } from "./clockTime";
import { WEEKDAY_NAMES } from "./hoursWords";
import {
  legTo,
  type PlannedDay,
  secondsWithTransfer,
  walkingMetersWithTransfer,
} from "./plan";
import {
  type LimitWarning,
  MAX_WALKING_METERS_PER_DAY,
  type TimeWarning,
  type Warning,
} from "./warnings";

export interface WarningWords {
  title: string;
  detail?: string;
}

/** To the minute, and never level with a limit that it is over. */
function rounded(seconds: number, limitHours: number) {
  const minutes = Math.round(seconds / 60);
  return (
    60 *
    (seconds > limitHours * 3600
      ? Math.max(minutes, limitHours * 60 + 1)
      : minutes)
  );
}

export const formatDayTotal = (day: PlannedDay, limitHours: number) =>
  markEstimate(
    formatDuration(rounded(day.totalSeconds, limitHours)),
    day.hasEstimate,
  );

function describeLimit(
  warning: LimitWarning,
  day: PlannedDay,
  limitHours: number,
): WarningWords {
  if ("meters" in warning) {
    const over = `${formatDistance(warning.meters)} over the ${formatDistance(MAX_WALKING_METERS_PER_DAY)} walking limit`;
    const withTransfer = `${formatDistance(walkingMetersWithTransfer(day))} with the transfer`;
    return warning.kind === "walking"
      ? {
          title: over,
          detail: day.transfer?.mode === "walk" ? withTransfer : undefined,
        }
      : {
          title: `The transfer takes it ${over}`,
          detail: `${formatDistance(day.walkingMeters)} alone, ${withTransfer}`,
        };
  }
  const limit = limitHours * 3600;
  const over = `${formatDuration(rounded(limit + warning.seconds, limitHours) - limit)} over your ${limitHours} h limit`;
  const whole = markEstimate(
    formatDuration(rounded(secondsWithTransfer(day), limitHours)),
    day.hasEstimate || day.transfer?.isEstimate === true,
  );
  const withTransfer = `${whole} with the transfer`;
  return warning.kind === "hours"
    ? { title: over, detail: day.transfer && withTransfer }
    : {
        title: `The transfer takes it ${over}`,
        detail: `${formatDayTotal(day, limitHours)} alone, ${withTransfer}`,
      };
}

export function describeTimeWarning(
  warning: TimeWarning,
  day: PlannedDay,
  format: FormatTime,
): WarningWords {
  if (warning.kind === "closed")
    return { title: `Closed on ${WEEKDAY_NAMES[warning.weekday]}s` };
  const index = day.stops.findIndex(({ stop }) => stop.id === warning.stopId);
  const amount = formatDuration(warning.minutes * 60);
  if (warning.kind === "closing") {
    const startsAt = day.stops[index]?.visit.startsAt ?? 0;
    return {
      title: `Closes at ${format(warning.closesAt)}`,
      detail:
        startsAt >= warning.closesAt
          ? "before you arrive"
          : `${amount} before your stay ends`,
    };
  }
  const due = format(warning.dueAt);
  if (warning.kind === "lateBooking")
    return { title: `${amount} late`, detail: `for your ${due} booking` };
  const label = (index < 0 ? day.returnHome : legTo(day, index))?.label;
  return {
    title: `${amount} late`,
    detail: label ? `for ${label} at ${due}` : `for the ${due} departure`,
  };
}

export function describeWarning(
  warning: Warning,
  day: PlannedDay,
  limitHours: number,
  format: FormatTime = formatTime,
): WarningWords {
  return "seconds" in warning || "meters" in warning
    ? describeLimit(warning, day, limitHours)
    : describeTimeWarning(warning, day, format);
}
