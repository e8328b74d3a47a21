import { formatDistance, formatDuration, markEstimate } from "@/domain/wording";
import {
  MAX_WALKING_METERS_PER_DAY,
  type PlannedDay,
  secondsWithTransfer,
} from "./plan";

export interface Warning {
  kind: "hours" | "transfer" | "walking";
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

/** What makes a day unrealistic, and by how much. */
export function dayWarnings(day: PlannedDay, limitHours: number): Warning[] {
  const warnings: Warning[] = [];
  const limit = limitHours * 3600;
  const whole = secondsWithTransfer(day);
  if (whole > limit) {
    const over = (seconds: number) =>
      `${formatDuration(rounded(seconds, limitHours) - limit)} over your ${limitHours} h limit`;
    const isEstimate = day.hasEstimate || day.transfer?.isEstimate === true;
    const withTransfer = `${markEstimate(formatDuration(rounded(whole, limitHours)), isEstimate)} with the transfer`;
    warnings.push(
      day.totalSeconds > limit
        ? {
            kind: "hours",
            title: over(day.totalSeconds),
            detail: day.transfer && withTransfer,
          }
        : {
            kind: "transfer",
            title: `The transfer takes it ${over(whole)}`,
            detail: `${formatDayTotal(day, limitHours)} alone, ${withTransfer}`,
          },
    );
  }
  const extraMeters = day.walkingMeters - MAX_WALKING_METERS_PER_DAY;
  if (extraMeters > 0)
    warnings.push({
      kind: "walking",
      title: `${formatDistance(extraMeters)} over the ${formatDistance(MAX_WALKING_METERS_PER_DAY)} walking limit`,
    });
  return warnings;
}
