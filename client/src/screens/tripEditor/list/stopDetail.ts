import type { Visit } from "@/domain/schedule/clock";
import type { PlannedStop } from "@/domain/schedule/plan";
import { describeStay } from "@/domain/schedule/planWords";
import type { DeviceClock } from "@/hooks/useDeviceClock";

/** The line under a stop's name. A stop on the backup list has no visit. */
export function stopDetail(
  {
    entry,
    visit,
    isNight,
  }: { entry: PlannedStop; visit?: Visit; isNight: boolean },
  { writeTime }: DeviceClock,
): string {
  const { stop, place } = entry;
  const isBookingInTimeColumn = visit && !visit.lateMinutes;
  return [
    stop.bookedTime &&
      (isBookingInTimeColumn
        ? "Booked"
        : `Booked ${writeTime(stop.bookedTime)}`),
    describeStay(entry, isNight),
    stop.doneAt ? "Done" : place.visitedAt && !isNight && "Visited",
    !visit && place.city,
  ]
    .filter(Boolean)
    .join(" · ");
}
