import { HttpError } from "./errors";

/** Under the app's own 8 s, so that it hears why. */
const TIMEOUT_MS = 6_000;

/** Asks an operator's own engine for JSON, whatever the status. */
export async function askUpstream(url: string, init?: RequestInit) {
  try {
    const response = await fetch(url, {
      ...init,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return {
      status: response.status,
      body: (await response.json()) as unknown,
    };
  } catch (error) {
    throw new HttpError(
      (error as Error).name === "TimeoutError" ? 504 : 502,
      "The engine did not answer.",
    );
  }
}
