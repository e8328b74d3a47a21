import { beforeEach, expect, test, vi } from "vitest";
import { createLegQueue } from "./legQueue";

const ROAD = { seconds: 1, meters: 1, isEstimate: false };
const legs = (...keys) =>
  keys.map(key => ({ key, mode: "walk", from: key, to: key }));

function start(answer) {
  const seen = { asked: [], answered: [] };
  const route = (_, key) => {
    seen.asked.push(key);
    return new Promise(done => setTimeout(() => done(answer(key)), 100));
  };
  return {
    ...seen,
    ...createLegQueue({ route }, answers =>
      seen.answered.push(...answers.map(([key]) => key)),
    ),
  };
}
beforeEach(() => void vi.useFakeTimers());

test("four at a time, each once, the most urgent first; an estimate is never kept", async () => {
  const queue = start(key =>
    key === 2 ? { ...ROAD, isEstimate: true } : ROAD,
  );
  queue.want(legs(1, 1, 2, 3, 4, 5, 6));
  expect(queue.asked).toEqual([1, 2, 3, 4]);
  queue.want(legs(9, 1, 2, 5));
  await vi.advanceTimersByTimeAsync(1_000);
  expect(queue.asked).toEqual([1, 2, 3, 4, 9, 5]);
  expect(queue.answered).toEqual([1, 3, 4, 9, 5]);
});

test("it backs off while the backend fails, and goes on when the connection returns", async () => {
  let answer = { ...ROAD, isEstimate: true, retryAfterMs: 0 };
  const queue = start(() => answer);
  queue.want(legs(1));
  await vi.advanceTimersByTimeAsync(20_000);
  expect(queue.asked).toHaveLength(4);
  answer = ROAD;
  queue.resume();
  await vi.advanceTimersByTimeAsync(100);
  expect(queue.answered).toEqual([1]);
});

test("a Retry-After is waited out, whatever else happens", async () => {
  const queue = start(() => ({
    ...ROAD,
    isEstimate: true,
    retryAfterMs: 30_000,
  }));
  queue.want(legs(1));
  await vi.advanceTimersByTimeAsync(29_000);
  queue.resume();
  queue.want(legs(2));
  expect(queue.asked).toEqual([1]);
  await vi.advanceTimersByTimeAsync(1_150);
  expect(queue.asked).toEqual([1, 2]);
});
