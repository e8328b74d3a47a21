import { formatDistance, formatDuration } from "@/domain/wording";
import { MAX_WALKING_METERS_PER_DAY, type PlannedDay } from "./plan";

/** What makes a day unrealistic, and by how much. */
export function dayWarnings(day: PlannedDay, limitHours: number): string[] {
  const warnings: string[] = [];
  const withTransfer = day.totalSeconds + (day.transfer?.seconds ?? 0);
  // Rounding up keeps a few seconds from reading "0 min over".
  const over = (seconds: number) =>
    `${formatDuration(Math.ceil(seconds / 60 - limitHours * 60) * 60)} over your ${limitHours} h limit`;
  if (day.totalSeconds > limitHours * 3600)
    warnings.push(over(day.totalSeconds));
  else if (withTransfer > limitHours * 3600)
    warnings.push(`With the transfer, ${over(withTransfer)}`);
  const extraMeters = day.walkingMeters - MAX_WALKING_METERS_PER_DAY;
  if (extraMeters > 0)
    warnings.push(
      `${formatDistance(extraMeters)} over ${formatDistance(MAX_WALKING_METERS_PER_DAY)} of walking`,
    );
  return warnings;
}
