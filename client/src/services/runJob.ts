import type { Job } from "@/domain/planning/job";

const SLICE_MS = 12;

const nextTask = () => new Promise(done => setTimeout(done, 0));

/** Runs a job in slices, between which the screen draws and takes taps. */
export async function runJob<Result>(
  job: Job<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  for (;;) {
    await nextTask();
    // Nobody waits for an abandoned job, so it simply never ends.
    if (signal?.aborted) return new Promise(() => {});
    const until = Date.now() + SLICE_MS;
    do {
      const step = job.next();
      if (step.done) return step.value;
    } while (Date.now() < until);
  }
}
