import type { ActionContext } from "@/actions/context";
import type { Data } from "@/domain/data/data";
import { indexById } from "@/domain/data/grouping";
import { planTrip, type TripPlan } from "@/domain/schedule/plan";
import { planConditionsAtom } from "@/store/planConditions";

/** A trip's plan with the road times known now, in the stored data or in a draft of it. */
export function readPlan(
  context: ActionContext,
  tripId: string,
  data: Data = context.readData(),
): TripPlan | undefined {
  const trip = data.trips.find(each => each.id === tripId);
  return (
    trip &&
    planTrip(
      trip,
      data.tripStops.filter(stop => stop.tripId === tripId),
      indexById(data.places),
      context.atoms.get(planConditionsAtom),
    )
  );
}

/** Whether a trip or its stops were edited since the data was read. */
export function hasTripChanged(
  context: ActionContext,
  tripId: string,
  earlier: Data,
): boolean {
  const recordsOf = ({ trips, tripStops }: Data) => [
    ...trips.filter(trip => trip.id === tripId),
    ...tripStops.filter(stop => stop.tripId === tripId),
  ];
  const [then, now] = [recordsOf(earlier), recordsOf(context.readData())];
  return (
    then.length !== now.length || then.some((each, at) => each !== now[at])
  );
}

export const TRIP_CHANGED = "The trip changed meanwhile, so nothing was moved.";
