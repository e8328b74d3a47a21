import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, useMemo } from "react";
import { groupTrips, mayBeUnderWay } from "@/domain/trips/tripGroups";
import { useNow } from "@/hooks/useNow";
import { tripsAtom } from "@/store/atoms";
import { loadConditionsAtom, planOfAtom } from "@/store/planConditions";

export function useTripGroups() {
  const trips = useAtomValue(tripsAtom);
  const planOf = useAtomValue(planOfAtom);
  const loadConditions = useSetAtom(loadConditionsAtom);
  const now = useNow();

  const needsZones = trips.some(trip => mayBeUnderWay(trip, now));
  useEffect(() => {
    if (needsZones) void loadConditions();
  }, [needsZones, loadConditions]);

  return useMemo(() => groupTrips(trips, now, planOf), [trips, now, planOf]);
}
