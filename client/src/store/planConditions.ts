import { atom } from "jotai";
import {
  type PlanConditions,
  planTrip,
  type TripPlan,
} from "@/domain/schedule/plan";
import type { ZoneOf } from "@/domain/schedule/zones";
import type { Trip } from "@/domain/trips/schema";
import { placesByIdAtom, settingsAtom, stopsByTripAtom } from "./atoms";
import { loadLegsAtom, roadTimesAtom } from "./legCache";

const zonesAtom = atom<{ zoneOf?: ZoneOf }>({});
const dayStartTimeAtom = atom(get => get(settingsAtom).dayStartTime);

/** What every plan is worked out with. It is complete once `loadConditionsAtom` has run. */
export const planConditionsAtom = atom(
  (get): PlanConditions => ({
    roadTimes: get(roadTimesAtom),
    dayStartTime: get(dayStartTimeAtom),
    zoneOf: get(zonesAtom).zoneOf,
  }),
);

/** Each trip's latest plan under the present conditions, so that a tick works out only its own day. */
const latestPlansAtom = atom(get => {
  get(planConditionsAtom);
  return new WeakMap<Trip, TripPlan>();
});

/** Gives a trip's plan, which is worked out once for all the screens that show it. */
export const planOfAtom = atom(get => {
  const stopsByTrip = get(stopsByTripAtom);
  const places = get(placesByIdAtom);
  const conditions = get(planConditionsAtom);
  const latest = get(latestPlansAtom);
  const plans = new WeakMap<Trip, TripPlan>();
  return (trip: Trip) => {
    const plan =
      plans.get(trip) ??
      planTrip(
        trip,
        stopsByTrip.get(trip.id) ?? [],
        places,
        conditions,
        latest.get(trip)?.days,
      );
    plans.set(trip, plan);
    latest.set(trip, plan);
    return plan;
  };
});

/** Reads the leg cache and the map of time zones, which are not needed at start. */
export const loadConditionsAtom = atom(null, async (get, set) => {
  await Promise.all([
    set(loadLegsAtom),
    import("@/domain/schedule/zoneLookup").then(
      ({ zoneOf }) => get(zonesAtom).zoneOf ?? set(zonesAtom, { zoneOf }),
      // A browser that is offline may lack the file. The next trip opened tries again.
      () => {},
    ),
  ]);
});
