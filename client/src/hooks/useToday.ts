import { useMemo } from "react";
import { todayOf } from "@/domain/trips/today";
import { useNow } from "./useNow";
import { useTripPlan } from "./useTripPlan";

/** A trip's plan and, while the trip is under way, today's part of it. */
export function useToday(tripId: string) {
  const plan = useTripPlan(tripId);
  const now = useNow();
  const today = useMemo(() => plan && todayOf(plan, now), [plan, now]);
  return { plan, today };
}
