import { type Job, SLICE_MS } from "@/domain/data/job";

const nextTask = () => new Promise(done => setTimeout(done, 0));

/** Lets what was just asked for be drawn, before long work holds the thread. */
export const afterDrawing = () =>
  new Promise(done => requestAnimationFrame(done)).then(nextTask);

/** Runs a job in slices, between which the screen draws and takes taps. */
export async function runJob<Result>(
  job: Job<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  await afterDrawing();
  while (!signal?.aborted) {
    const until = Date.now() + SLICE_MS;
    do {
      const step = job.next();
      if (step.done) return step.value;
    } while (Date.now() < until);
    await nextTask();
  }
  // Nobody waits for an abandoned job, so it simply never ends.
  return new Promise(() => {});
}
