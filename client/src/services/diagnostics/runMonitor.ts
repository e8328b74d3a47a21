import * as z from "zod";
import type { Diagnostics } from "./diagnostics";
import { type Step, stepSchema } from "./faults";

const FREEZE_MS = 2_000;
const SLOW_START_MS = 5_000;
const PULSE_MS = 250;
/** A longer silence means that the device slept. */
const LONGEST_FREEZE_MS = 60_000;

/** A text that is stored while the app is in the foreground, and so outlives only a run that dies there. */
export interface RunRecord {
  keep(text: string): void;
  clear(): void;
  /** Removes and gives the texts of runs that died. */
  takeAbandoned(): Promise<string[]>;
}

const inSeconds = (ms: number) => Math.round(ms / 1000);

/** Notices the faults that throw nothing: an unclean exit, a freeze and a slow start. */
export function monitorRun(diagnostics: Diagnostics, record: RunRecord) {
  let startedAt: number | undefined = performance.now();
  let isInFront = false;
  let trail: readonly Step[] | undefined;
  let hasLookedBack = false;
  let pulse: ReturnType<typeof setInterval> | undefined;

  async function reportAbandoned() {
    for (const text of await record.takeAbandoned())
      await diagnostics.capture(undefined, "unclean-exit", {
        trail: z.array(stepSchema).parse(JSON.parse(text)),
      });
  }

  /** A timer that comes late shows that the thread was held up. */
  function startPulse() {
    let lastAt = performance.now();
    return setInterval(() => {
      const since = lastAt;
      lastAt = performance.now();
      const lateMs = lastAt - since - PULSE_MS;
      // A hold-up while starting counts toward the start.
      if (startedAt !== undefined) return;
      if (lateMs > FREEZE_MS && lateMs < LONGEST_FREEZE_MS)
        void diagnostics.capture(undefined, "freeze", {
          action: diagnostics.actionSince(since),
          seconds: inSeconds(lateMs),
        });
    }, PULSE_MS);
  }

  function stopPulse() {
    clearInterval(pulse);
    pulse = undefined;
  }

  function update() {
    if (trail && !hasLookedBack) {
      hasLookedBack = true;
      reportAbandoned().catch(() => {});
    }
    const watched = isInFront ? trail : undefined;
    if (watched) pulse ??= startPulse();
    else stopPulse();
    try {
      if (watched) record.keep(JSON.stringify(watched));
      else if (hasLookedBack) record.clear();
    } catch {
      // A full disk must not break the action that was being noted.
    }
  }

  function restartPulse() {
    stopPulse();
    update();
  }

  diagnostics.onTrail(latest => {
    trail = latest;
    update();
  });

  return {
    setInFront(isNow: boolean) {
      isInFront = isNow;
      if (!isNow) startedAt = undefined;
      update();
    },
    /** The thread was just held by a system dialog, which is no freeze. */
    excuseHoldUp: restartPulse,
    /** The first screen is drawn. */
    endStart() {
      if (startedAt === undefined) return;
      const tookMs = performance.now() - startedAt;
      startedAt = undefined;
      restartPulse();
      if (tookMs > SLOW_START_MS)
        void diagnostics.capture(undefined, "slow-start", {
          seconds: inSeconds(tookMs),
        });
    },
  };
}
export type RunMonitor = ReturnType<typeof monitorRun>;
