import { HttpError } from "./errors";

/** Under the app's own 8 s, so that it hears why. */
const TIMEOUT_MS = 6_000;

/** Asks an operator's own engine for JSON, whatever the status. */
export async function askUpstream(url: string, init?: RequestInit) {
  const timeout = AbortSignal.timeout(TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      ...init,
      signal: init?.signal ? AbortSignal.any([init.signal, timeout]) : timeout,
    });
    return {
      status: response.status,
      body: (await response.json()) as unknown,
    };
  } catch {
    throw new HttpError(
      timeout.aborted ? 504 : 502,
      "The engine did not answer.",
    );
  }
}
