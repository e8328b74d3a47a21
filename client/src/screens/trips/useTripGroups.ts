import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, useMemo } from "react";
import { planTrip } from "@/domain/schedule/plan";
import { groupTrips, mayBeUnderWay } from "@/domain/trips/tripGroups";
import { useNow } from "@/hooks/useNow";
import { placesByIdAtom, stopsByTripAtom, tripsAtom } from "@/store/atoms";
import { loadConditionsAtom, planConditionsAtom } from "@/store/planConditions";

export function useTripGroups() {
  const trips = useAtomValue(tripsAtom);
  const stopsByTrip = useAtomValue(stopsByTripAtom);
  const places = useAtomValue(placesByIdAtom);
  const conditions = useAtomValue(planConditionsAtom);
  const loadConditions = useSetAtom(loadConditionsAtom);
  const now = useNow();

  const needsZones = trips.some(trip => mayBeUnderWay(trip, now));
  useEffect(() => {
    if (needsZones) void loadConditions();
  }, [needsZones, loadConditions]);

  return useMemo(
    () =>
      groupTrips(trips, now, trip =>
        planTrip(trip, stopsByTrip.get(trip.id) ?? [], places, conditions),
      ),
    [trips, now, stopsByTrip, places, conditions],
  );
}
