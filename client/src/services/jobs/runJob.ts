import { createPace } from "@saved-places/common/pace";
import type { Job } from "@/domain/data/job";

/** Lets what was just asked for be drawn, before long work holds the thread. */
export const afterDrawing = () =>
  new Promise(done => requestAnimationFrame(() => setTimeout(done, 0)));

/** Runs a job in slices, between which the screen draws and takes taps. An abandoned job never ends. */
export async function runJob<Result>(
  job: Job<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  await afterDrawing();
  if (signal?.aborted) return new Promise(() => {});
  const pace = createPace(undefined, signal);
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
    if (pace.isDue()) await pace.rest();
  }
}
