import { useStore } from "jotai";
import { useEffect } from "react";
import type { ActionContext } from "@/actions/context";
import { useAction } from "@/hooks/useAction";
import { onSecondChance } from "@/services/connectivity/onSecondChance";
import { unmatchedIdsAtom } from "@/store/importing";
import { rememberUnmatchedIds } from "@/store/rememberUnmatchedIds";

const PAUSE_MS = 1_000;
const PAUSE_AFTER_FAILURE_MS = 300_000;

const matchNext = (context: ActionContext) =>
  import("@/actions/matchQueuedPlace")
    .then(({ matchQueuedPlace }) => matchQueuedPlace(context))
    .catch(() => "unanswered" as const);

/** Improves guessed pins through the backend, one at a time, while the app is open. */
export function useQueuedMatching() {
  const atoms = useStore();
  const match = useAction({ matchNext });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isAsking = false;
    let isStopped = false;

    function schedule(pauseMs = PAUSE_MS) {
      clearTimeout(timer);
      if (isAsking || isStopped || atoms.get(unmatchedIdsAtom).length === 0)
        return;
      timer = setTimeout(async () => {
        isAsking = true;
        const outcome = await match();
        isAsking = false;
        schedule(outcome === "unanswered" ? PAUSE_AFTER_FAILURE_MS : PAUSE_MS);
      }, pauseMs);
    }

    const stops = [
      rememberUnmatchedIds(atoms),
      atoms.sub(unmatchedIdsAtom, () => schedule()),
      onSecondChance(() => schedule()),
    ];
    return () => {
      isStopped = true;
      clearTimeout(timer);
      for (const stop of stops) stop();
    };
  }, [atoms, match]);
}
