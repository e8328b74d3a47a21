/** Long work. It yields often, so that whoever runs it can let the screen draw. */
export type Job<Result> = Generator<void, Result, void>;

export function finish<Result>(job: Job<Result>): Result {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
  }
}
