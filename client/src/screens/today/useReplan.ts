import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { type Replan, replanToday } from "@/domain/trips/replanToday";
import type { Today } from "@/domain/trips/today";
import { diagnostics } from "@/services/diagnostics";
import { runJob } from "@/services/jobs/runJob";
import { settingsAtom } from "@/store/atoms";

/** Keeps a preview up with the clock and the plan. The last one stays in view until the next is ready. */
export function useReplan(today: Today) {
  const limitHours = useAtomValue(settingsAtom).dailyLimitHours;
  const [latest, setLatest] = useState<{ replan: Replan; madeFor: Today }>();
  useEffect(() => {
    const running = new AbortController();
    void diagnostics
      .track("replanToday", () =>
        runJob(replanToday(today, limitHours), running.signal),
      )
      .then(replan => setLatest({ replan, madeFor: today }));
    return () => running.abort();
  }, [today, limitHours]);
  return { replan: latest?.replan, isCurrent: latest?.madeFor === today };
}
