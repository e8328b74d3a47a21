import { distanceMeters } from "@saved-places/common/geo";
import type { Place } from "@/domain/places/schema";
import { idOf, revise } from "@/domain/planning/revision";
import { choiceFrom, defaultLegMode } from "@/domain/schedule/legs";
import type { PlannedStop, TripPlan } from "@/domain/schedule/plan";
import type { Trip } from "@/domain/trips/schema";
import { isIdleCheckIn } from "./checkIns";

/**
 * A stop that is now reached from `from`. The solver rides each new leg that a
 * transfer would ride, so where the trip would walk it, the ride becomes its choice.
 */
function withArrival(
  trip: Trip,
  entry: PlannedStop,
  position: number,
  from: Place,
  formerFrom?: Place,
): PlannedStop {
  const { stop, place } = entry;
  const choice = choiceFrom(from, stop.arrivalLeg);
  if (choice && formerFrom === from) return entry;
  const meters = Math.round(distanceMeters(from, place));
  const mode = defaultLegMode(trip, meters, true);
  const wasTransfer = stop.position === 0 && position > 0;
  const needsChoice =
    (formerFrom !== from || wasTransfer) &&
    mode !== defaultLegMode(trip, meters, position === 0);
  if (!needsChoice && !choice) return entry;
  const arrivalLeg = needsChoice ? { fromPlaceId: from.id, mode } : undefined;
  return { place, stop: { ...stop, arrivalLeg } };
}

/** The plan with these stops on its days, each new leg made as the solver took it to be. */
export function layOutLists(plan: TripPlan, lists: PlannedStop[][]): TripPlan {
  const cameFrom = new Map<string, Place | undefined>();
  for (const { stops, start } of plan.days)
    stops.forEach((entry, at) => {
      cameFrom.set(idOf(entry), stops[at - 1]?.place ?? start);
    });
  let here = plan.home;
  const reach = (entry: PlannedStop, position: number) => {
    const from = here;
    here = entry.place;
    return from
      ? withArrival(plan.trip, entry, position, from, cameFrom.get(idOf(entry)))
      : entry;
  };
  return revise(
    plan,
    plan.days.flatMap(({ dayIndex, stops }) => {
      const wanted = lists[dayIndex] ?? stops;
      const list = (isIdleCheckIn(wanted) ? stops : wanted).map(reach);
      const isSame =
        list.length === stops.length &&
        list.every((entry, at) => entry.stop === stops[at]?.stop);
      return isSame ? [] : [[dayIndex, list] as const];
    }),
  );
}
