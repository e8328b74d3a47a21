import type { Change } from "@/domain/data/change";
import type { Data } from "@/domain/data/data";
import { indexById } from "@/domain/data/grouping";
import { endedTypedLegs, type TypedLeg } from "@/domain/schedule/fixedStops";
import { planTrip } from "@/domain/schedule/plan";
import type { CommitResult } from "@/store/dataStore";
import type { ActionContext } from "./context";

function planIn({ trips, tripStops, places }: Data, tripId: string) {
  const trip = trips.find(({ id }) => id === tripId);
  const stops = tripStops.filter(stop => stop.tripId === tripId);
  const choices = [trip?.returnLeg, ...stops.map(stop => stop.arrivalLeg)];
  // Most trips have no typed leg, and need not be worked out at all.
  return trip && choices.some(choice => choice && "minutes" in choice)
    ? planTrip(trip, stops, indexById(places))
    : { days: [] };
}

/** Commits the user's own edit of a trip, and tells which typed legs it ended. */
export function editPlan(
  { readData, commit }: ActionContext,
  tripId: string,
  change: Change,
): { result: CommitResult; endedLegs: TypedLeg[] } {
  const before = planIn(readData(), tripId);
  const result = commit(change);
  return {
    result,
    endedLegs: endedTypedLegs(before, planIn(readData(), tripId)),
  };
}
