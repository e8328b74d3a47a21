import type { Place } from "@/domain/places/schema";
import type { Leg, LegMode } from "@/domain/schedule/legs";
import {
  countedLegs,
  legTo,
  type PlannedDay,
  planDay,
  shownLegs,
  type TripPlan,
} from "@/domain/schedule/plan";
import { restOfDay } from "@/domain/schedule/restOfDay";

export const MAX_PART_POINTS = 10;

/** With one place, it is directions from wherever the traveler is. */
export interface RoutePart {
  places: Place[];
  mode: LegMode;
}

/** A typed leg is a ferry on a road trip, and otherwise a train or a flight. */
function modeOf({ trip }: TripPlan, leg?: Leg): LegMode {
  if (trip.travelMode === "drive" && (!leg || leg.mode === "typed"))
    return "drive";
  if (!leg) return trip.longLegMode ?? "walk";
  return leg.mode === "typed" ? "transit" : leg.mode;
}

/** Directions to one place, in the mode of the leg that arrives there. */
export const directionsTo = (
  plan: TripPlan,
  place: Place,
  arriving?: Leg,
): RoutePart => ({ places: [place], mode: modeOf(plan, arriving) });

/** Neither map app takes waypoints by transit, so each such leg is a part of its own. */
function cutIntoParts(plan: TripPlan, legs: Leg[], maxPoints: number) {
  const parts: RoutePart[] = [];
  for (const leg of legs) {
    if (leg.from.id === leg.to.id) continue;
    const mode = modeOf(plan, leg);
    const last = parts.at(-1);
    if (
      !last ||
      last.places.length >= maxPoints ||
      last.mode === "transit" ||
      mode === "transit"
    )
      parts.push({ places: [leg.from, leg.to], mode });
    else {
      last.places.push(leg.to);
      if (mode === "drive") last.mode = mode;
    }
  }
  return parts;
}

function dayParts(plan: TripPlan, day: PlannedDay, maxPoints: number) {
  const rest = restOfDay(plan, day);
  const fromNextStop = planDay(
    plan,
    { dayIndex: day.dayIndex, end: day.end },
    rest.stops,
  );
  const parts = cutIntoParts(plan, countedLegs(fromNextStop), maxPoints);
  if (parts.length > 0) return parts;
  const leg = legTo(rest, 0) ?? rest.returnHome;
  const only = rest.stops[0]?.place ?? leg?.to;
  return only ? [directionsTo(plan, only, leg)] : [];
}

/** What is left of a day's route, or the whole trip's, in parts that join end to start. */
export function routeParts(
  plan: TripPlan,
  dayIndex: number | undefined,
  maxPoints: number,
): RoutePart[] {
  const day = plan.days[dayIndex ?? -1];
  if (day) return dayParts(plan, day, maxPoints);
  const parts = cutIntoParts(plan, plan.days.flatMap(shownLegs), maxPoints);
  const [only] = plan.days.flatMap(({ stops }) => stops);
  return parts.length > 0 || !only ? parts : [directionsTo(plan, only.place)];
}

/** Whether a day has anywhere left to go. */
export const hasRoute = ({ stops, returnHome }: PlannedDay) =>
  returnHome !== undefined || stops.some(({ stop }) => !stop.doneAt);
