import type { ActionContext } from "@/actions/context";
import { indexById } from "@/domain/data/grouping";
import { isHarmless } from "@/domain/planning/revision";
import { planTrip, type TripPlan } from "@/domain/schedule/plan";

/**
 * Call it once a tool's change is committed. It works the stored trip out again
 * under the conditions of `before`, and reports a new warning, an ended typed
 * leg, or a booked or done stop that left its day.
 */
export function reportBrokenPlan(
  { readData, services }: ActionContext,
  action: string,
  before: TripPlan,
) {
  const { tripStops, places, settings } = readData();
  if (!settings.diagnosticsOn) return;
  const stops = tripStops.filter(stop => stop.tripId === before.trip.id);
  const { roadTimes, dayStartTime, zoneOf } = before;
  const after = planTrip(before.trip, stops, indexById(places), {
    roadTimes,
    dayStartTime,
    zoneOf,
  });
  const stored = indexById(stops);
  const hasMovedFixedStop = before.days.some(day =>
    day.stops.some(
      ({ stop }) =>
        (stop.bookedTime || stop.doneAt) &&
        stored.get(stop.id)?.dayIndex !== day.dayIndex,
    ),
  );
  if (hasMovedFixedStop || !isHarmless(before, after, settings.dailyLimitHours))
    void services.diagnostics.capture(undefined, "plan", { action });
}
