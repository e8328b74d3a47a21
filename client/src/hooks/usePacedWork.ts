import { createPace, type Pace } from "@saved-places/common/pace";
import { useEffect, useRef, useState } from "react";

/** Runs long work that shows its progress, and ends with the component or on `cancel`. */
export function usePacedWork() {
  const running = useRef<AbortController>(undefined);
  /** Undefined while nothing runs. */
  const [percent, setPercent] = useState<number>();
  useEffect(() => () => running.current?.abort(), []);

  /** Undefined if it was cancelled. */
  async function run<Result>(work: (pace: Pace) => Promise<Result>) {
    running.current?.abort();
    const controller = new AbortController();
    running.current = controller;
    setPercent(0);
    const onProgress = (share: number) =>
      setPercent(now => Math.max(now ?? 0, Math.floor(share * 100)));
    try {
      const result = await work(createPace(onProgress, controller.signal));
      return controller.signal.aborted ? undefined : result;
    } finally {
      if (!controller.signal.aborted) setPercent(undefined);
    }
  }

  function cancel() {
    running.current?.abort();
    setPercent(undefined);
  }

  return { percent, run, cancel };
}
