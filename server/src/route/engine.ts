import * as z from "zod";
import { HttpError } from "../core/errors";
import { askUpstream } from "../core/upstream";

/** Gives Valhalla's answer, or rejects with an HttpError. `signal` says that nobody waits. */
export type AskEngine = (
  action: "route" | "matrix",
  request: object,
  signal?: AbortSignal,
) => Promise<unknown>;

export interface RoutingEngine {
  ask: AskEngine;
  close: () => Promise<void>;
}

export const noRoute = () =>
  new HttpError(
    422,
    "There is no road data, or no path, between these points.",
  );
export const engineFailure = () =>
  new HttpError(502, "The routing engine failed.");

/** Valhalla's codes for: too many points, too far, unconnected, off the roads, and no path. */
const NO_ROUTE_CODES = new Set([150, 154, 170, 171, 441, 442]);

export const errorOfCode = (code?: number) =>
  NO_ROUTE_CODES.has(code ?? 0) ? noRoute() : engineFailure();

export const refusingEngine = (error: () => HttpError): RoutingEngine => ({
  ask: () => Promise.reject(error()),
  close: async () => {},
});

const refusalSchema = z.object({ error_code: z.number() });

export const remoteEngine = (baseUrl: string): RoutingEngine => ({
  async ask(action, request, signal) {
    const path = action === "matrix" ? "sources_to_targets" : action;
    const { status, body } = await askUpstream(
      `${baseUrl.replace(/\/$/, "")}/${path}`,
      {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify(request),
        signal,
      },
    );
    if (status === 200) return body;
    throw errorOfCode(refusalSchema.safeParse(body).data?.error_code);
  },
  close: async () => {},
});
