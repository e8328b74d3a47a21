import { useIsFocused } from "@react-navigation/native";
import { useAtomValue, useSetAtom, useStore } from "jotai";
import { useEffect } from "react";
import { estimatedLegs, legQueueOf } from "@/actions/planning/roads";
import type { TripPlan } from "@/domain/schedule/plan";
import { onSecondChance } from "@/services/connectivity/onSecondChance";
import { router } from "@/services/router";
import { tripsByIdAtom } from "@/store/atoms";
import { legCacheAtom } from "@/store/legCache";
import { loadConditionsAtom, planOfAtom } from "@/store/planConditions";

/** A trip's plan, with the road times that are known and estimates elsewhere. */
export function useTripPlan(tripId: string): TripPlan | undefined {
  const trip = useAtomValue(tripsByIdAtom).get(tripId);
  const planOf = useAtomValue(planOfAtom);
  const loadConditions = useSetAtom(loadConditionsAtom);
  useEffect(() => void loadConditions(), [loadConditions]);
  return trip && planOf(trip);
}

/** Asks for the road times that a plan lacks, outwards from the day in view. */
export function useRoadTimes(
  { days }: TripPlan,
  dayInView: number,
  isPaused = false,
) {
  const queue = legQueueOf(useStore(), router);
  const hasCache = useAtomValue(legCacheAtom) !== undefined;
  const isActive = useIsFocused() && hasCache && !isPaused;

  useEffect(() => {
    if (!isActive) return;
    const stop = onSecondChance(queue.resume);
    return () => {
      stop();
      void queue.want([]);
    };
  }, [queue, isActive]);

  useEffect(() => {
    if (!isActive) return;
    // The days below are on screen too, so they come before those above.
    const remoteness = (dayIndex: number) =>
      Math.abs(dayIndex - dayInView - 0.49);
    const timer = setTimeout(() =>
      queue.want(
        estimatedLegs(
          [...days].sort(
            (a, b) => remoteness(a.dayIndex) - remoteness(b.dayIndex),
          ),
        ),
      ),
    );
    return () => clearTimeout(timer);
  }, [queue, days, dayInView, isActive]);
}
