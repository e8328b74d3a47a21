import { join } from "node:path";
import * as z from "zod";
import { HttpError } from "../core/errors";
import { askUpstream } from "../core/upstream";
import defaults from "./valhallaDefaults.json";

/** Gives Valhalla's answer, or rejects with an HttpError. */
export type RoutingEngine = (
  action: "route" | "matrix",
  request: object,
) => Promise<unknown>;

export const noRoute = () =>
  new HttpError(
    422,
    "There is no road data, or no path, between these points.",
  );
export const engineFailure = () =>
  new HttpError(502, "The routing engine failed.");

/** Valhalla's own defaults, saved because making them needs Python. */
export const valhallaConfig = (folder: string) => ({
  ...defaults,
  // Its log would hold the points.
  logging: { type: "" },
  mjolnir: {
    ...defaults.mjolnir,
    tile_dir: join(folder, "tiles"),
    admin: join(folder, "admins.sqlite"),
    tile_extract: "",
    traffic_extract: "",
    max_cache_size: 200_000_000,
  },
});

/** Undefined where Valhalla has no build, as on Windows. */
export const loadValhalla = () =>
  import("@valhallajs/valhallajs").catch(() => undefined);

export async function embeddedEngine(folder?: string): Promise<RoutingEngine> {
  const valhalla = folder ? await loadValhalla() : undefined;
  if (!folder || !valhalla) return () => Promise.reject(noRoute());
  const actor = new valhalla.Actor(valhallaConfig(folder));
  // One Actor must not work on two requests at once.
  let queue: Promise<unknown> = Promise.resolve();
  return (action, request) => {
    const answer = queue
      .then(() => actor[action](request))
      .catch(() => Promise.reject(noRoute()));
    queue = answer.catch(() => {});
    return answer;
  };
}

const refusalSchema = z.object({ error_code: z.number() });

export const remoteEngine =
  (baseUrl: string): RoutingEngine =>
  async (action, request) => {
    const path = action === "matrix" ? "sources_to_targets" : action;
    const { status, body } = await askUpstream(
      `${baseUrl.replace(/\/$/, "")}/${path}`,
      {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify(request),
      },
    );
    if (status === 200) return body;
    throw status === 400 && refusalSchema.safeParse(body).success
      ? noRoute()
      : engineFailure();
  };
