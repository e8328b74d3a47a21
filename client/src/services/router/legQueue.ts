import type { LatLng } from "@saved-places/common/geo";
import type { RouteAnswer, TravelMode } from "@saved-places/common/wire/route";
import type { Router } from "./index";

const AT_ONCE = 4;
const FIRST_WAIT_MS = 2_000;
const LONGEST_WAIT_MS = 120_000;
/** A leg that was answered, even with "no road", rests this long. */
const REST_MS = 600_000;
/** Answers are handed on together, so that a long trip is not redrawn for each. */
const GATHER_MS = 250;

export interface WantedLeg {
  key: string;
  mode: TravelMode;
  from: LatLng;
  to: LatLng;
}

/** Asks for road times a few at a time, and backs off while the backend fails. */
export function createLegQueue(
  router: Pick<Router, "route">,
  onAnswers: (answers: [string, RouteAnswer][]) => void,
) {
  const askedAt = new Map<string, number>();
  let wanted: readonly WantedLeg[] = [];
  let answers: [string, RouteAnswer][] = [];
  let handedAt = 0;
  let running = 0;
  let waitMs = FIRST_WAIT_MS;
  let pause: ReturnType<typeof setTimeout> | undefined;
  let notBefore = 0;
  let onIdle: (() => void)[] = [];

  async function ask({ key, mode, from, to }: WantedLeg) {
    askedAt.set(key, Date.now());
    running += 1;
    const answer = await router.route(mode, from, to);
    running -= 1;
    if (answer.retryAfterMs === undefined) {
      waitMs = FIRST_WAIT_MS;
      if (!answer.isEstimate) answers.push([key, answer]);
    } else {
      askedAt.delete(key);
      notBefore = Math.max(notBefore, Date.now() + answer.retryAfterMs);
      if (pause === undefined) {
        pause = setTimeout(resume, Math.max(waitMs, answer.retryAfterMs));
        waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS);
      }
    }
    advance();
  }

  function advance() {
    const now = Date.now();
    for (const leg of wanted) {
      if (running >= AT_ONCE || pause !== undefined) break;
      if (now - (askedAt.get(leg.key) ?? -REST_MS) >= REST_MS) void ask(leg);
    }
    if (answers.length > 0 && (running === 0 || now - handedAt >= GATHER_MS)) {
      const ready = answers;
      answers = [];
      handedAt = now;
      onAnswers(ready);
    }
    if (running > 0) return;
    for (const done of onIdle) done();
    onIdle = [];
  }

  /** Ends the back-off, though not before a Retry-After has passed. */
  function resume() {
    clearTimeout(pause);
    const left = notBefore - Date.now();
    pause = left > 0 ? setTimeout(resume, left) : undefined;
    advance();
  }

  return {
    resume,
    /** Replaces what is wanted, most urgent first. Resolves when no more can be asked. */
    want: (legs: readonly WantedLeg[]) =>
      new Promise<void>(done => {
        wanted = legs;
        onIdle.push(done);
        advance();
      }),
  };
}
