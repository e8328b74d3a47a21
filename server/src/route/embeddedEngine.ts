import Tinypool from "tinypool";
import { HttpError } from "../core/errors";
import { type AskEngine, errorOfCode, type RoutingEngine } from "./engine";
import { valhallaConfig } from "./valhallaConfig";

/** Stopping a request costs a new process, so a short one may finish. */
const GRACE_MS = 200;
const MAX_WAITING = { route: 2_000, matrix: 50 };

/**
 * Valhalla in processes of its own, since only ending one stops a request or
 * gives its memory back. Routes have their own, so they wait for no matrix.
 */
export function embeddedEngine(folder: string): RoutingEngine {
  const startPool = () =>
    new Tinypool({
      filename: new URL("./valhallaWorker.mjs", import.meta.url).href,
      runtime: "child_process",
      minThreads: 1,
      maxThreads: 1,
      execArgv: [],
      env: {
        VALHALLA_CONFIG: JSON.stringify(valhallaConfig(folder)),
        // Valhalla keeps a copy of its state for each thread that it runs on.
        UV_THREADPOOL_SIZE: "1",
      },
      // The pool replaces a process that ends between requests.
    }).on("error", () => {});
  const pools: { route: Tinypool; matrix?: Tinypool } = { route: startPool() };
  const unanswered = new Set<Promise<unknown>>();

  const ask: AskEngine = async (action, request, signal) => {
    pools[action] ??= startPool();
    const pool = pools[action];
    if (pool.queueSize >= MAX_WAITING[action])
      throw new HttpError(503, "The routing engine is busy.");
    const stop = new AbortController();
    signal?.addEventListener("abort", () =>
      setTimeout(() => stop.abort(), GRACE_MS).unref(),
    );
    const answer = pool.run({ action, request }, { signal: stop.signal });
    unanswered.add(answer);
    try {
      return await answer;
    } catch (error) {
      throw errorOfCode((error as { code?: number }).code);
    } finally {
      unanswered.delete(answer);
    }
  };

  return {
    ask,
    async close() {
      await Promise.allSettled(unanswered);
      await Promise.all(Object.values(pools).map(pool => pool.destroy()));
    },
  };
}
