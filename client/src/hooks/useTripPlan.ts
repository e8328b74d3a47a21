import type { RouteAnswer } from "@saved-places/common/wire/route";
import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, useMemo, useRef, useState } from "react";
import { countedLegs, planTrip, type TripPlan } from "@/domain/trips/plan";
import { router } from "@/services/router";
import { placesByIdAtom, stopsByTripAtom, tripsByIdAtom } from "@/store/atoms";
import {
  isFresh,
  legCacheAtom,
  legKey,
  rememberLegsAtom,
} from "@/store/legCache";

const AT_ONCE = 4;
/** How long a leg with no road time waits before it is asked for again. */
const RETRY_MS = 60_000;

/** A trip's plan. Estimates show at once, and road times replace them. */
export function useTripPlan(tripId: string): TripPlan | undefined {
  const trip = useAtomValue(tripsByIdAtom).get(tripId);
  const stops = useAtomValue(stopsByTripAtom).get(tripId);
  const places = useAtomValue(placesByIdAtom);
  const cache = useAtomValue(legCacheAtom);
  const remember = useSetAtom(rememberLegsAtom);
  const askedAt = useRef(new Map<string, number>());
  const [isAsking, setAsking] = useState(false);

  const plan = useMemo(
    () =>
      trip &&
      planTrip(trip, stops ?? [], places, (...leg) => {
        const known = cache?.get(legKey(...leg));
        return isFresh(known) ? known : undefined;
      }),
    [trip, stops, places, cache],
  );

  useEffect(() => {
    if (!plan || !cache || isAsking) return;
    const requests: Promise<[string, RouteAnswer][]>[] = [];
    for (const leg of plan.days.flatMap(day => [
      day.transfer,
      ...countedLegs(day),
    ])) {
      if (
        !leg?.isEstimate ||
        leg.mode === "typed" ||
        requests.length === AT_ONCE
      )
        continue;
      const key = legKey(leg.mode, leg.from, leg.to);
      if (Date.now() - (askedAt.current.get(key) ?? 0) < RETRY_MS) continue;
      askedAt.current.set(key, Date.now());
      requests.push(
        router
          .route(leg.mode, leg.from, leg.to)
          .then(answer => (answer.isEstimate ? [] : [[key, answer]])),
      );
    }
    if (requests.length === 0) return;
    setAsking(true);
    void Promise.all(requests).then(answers => {
      if (answers.flat().length > 0) remember(answers.flat());
      setAsking(false);
    });
  }, [plan, cache, isAsking, remember]);

  return plan;
}
