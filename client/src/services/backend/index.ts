import { Platform } from "react-native";
import type * as z from "zod";
import { env } from "@/core/env";
import { diagnostics } from "@/services/diagnostics";

const REQUEST_TIMEOUT_MS = 8_000;

/** The browser build's backend serves it. A phone has one only if set. */
export const backendUrl =
  env.backendUrl?.replace(/\/+$/, "") ??
  (Platform.OS === "web" ? window.location.origin : undefined);

export type BackendAnswer<Value> =
  | { ok: true; value: Value }
  | { ok: false; reason: "unreachable" | "malformed" }
  | { ok: false; reason: "refused"; status: number; retryAfterMs?: number };

interface BackendRequest {
  query?: Record<string, string>;
  /** Makes it a POST. */
  json?: unknown;
  /** The language to answer in. Android sends none by itself. */
  language?: string;
}

/** Never rejects, and never carries a token, cookie or user id. */
export async function askBackend<Value>(
  path: string,
  schema: z.ZodType<Value>,
  { query, json, language }: BackendRequest,
): Promise<BackendAnswer<Value>> {
  if (!backendUrl) return { ok: false, reason: "unreachable" };
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  const search = query ? `?${new URLSearchParams(query)}` : "";
  try {
    const response = await fetch(backendUrl + path + search, {
      signal: timeout.signal,
      credentials: "omit",
      headers: {
        ...(language && { "accept-language": language }),
        ...(json !== undefined && { "content-type": "application/json" }),
      },
      ...(json !== undefined && {
        method: "POST",
        body: JSON.stringify(json),
      }),
    });
    if (!response.ok) {
      const { status, headers } = response;
      const retryAfterMs =
        Number(headers.get("retry-after")) * 1000 || undefined;
      return { ok: false, reason: "refused", status, retryAfterMs };
    }
    // A captive portal's page is not JSON, and counts as no connection.
    const parsed = schema.safeParse(await response.json());
    if (parsed.success) return { ok: true, value: parsed.data };
    diagnostics.capture(parsed.error, "backend-answer");
    return { ok: false, reason: "malformed" };
  } catch {
    return { ok: false, reason: "unreachable" };
  } finally {
    clearTimeout(timer);
  }
}
