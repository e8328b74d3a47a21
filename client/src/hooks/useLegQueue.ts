import { type createStore, useStore } from "jotai";
import { isRoadMode } from "@/domain/schedule/legs";
import { type PlannedDay, shownLegs } from "@/domain/schedule/plan";
import { router } from "@/services/router";
import { createLegQueue, type WantedLeg } from "@/services/router/legQueue";
import { legKey, rememberLegsAtom } from "@/store/legCache";

const queues = new WeakMap<
  ReturnType<typeof createStore>,
  ReturnType<typeof createLegQueue>
>();

/** The app's one queue, so that all screens share its limit and its back-off. */
export function useLegQueue() {
  const store = useStore();
  const queue =
    queues.get(store) ??
    createLegQueue(router, answers => store.set(rememberLegsAtom, answers));
  queues.set(store, queue);
  return queue;
}

export type EstimatedLeg = WantedLeg & { seconds: number };

export const estimatedLegs = (days: readonly PlannedDay[]): EstimatedLeg[] =>
  days
    .flatMap(shownLegs)
    .flatMap(({ mode, from, to, seconds, isEstimate, hasRoadTime }) =>
      isEstimate && !hasRoadTime && isRoadMode(mode)
        ? { key: legKey(mode, from, to), mode, from, to, seconds }
        : [],
    );
