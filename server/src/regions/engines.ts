import { unwatchFile, watchFile } from "node:fs";
import type { Config } from "../core/config";
import { photonSearch } from "../geocode/photon";
import { openIndex } from "../geocode/repository";
import { type Search, searchIndex } from "../geocode/service";
import {
  embeddedEngine,
  type RoutingEngine,
  remoteEngine,
} from "../route/engine";
import { currentBuild, pointerFile, rebuild } from "./builds";

/** The search and routing in use. They follow `npm run data` without a restart. */
export async function openEngines({
  DATA_DIR,
  PHOTON_URL,
  VALHALLA_URL,
}: Config) {
  if (!PHOTON_URL && !currentBuild(DATA_DIR))
    await rebuild(DATA_DIR, console.log);

  async function open() {
    const build = currentBuild(DATA_DIR);
    return {
      roads: VALHALLA_URL
        ? remoteEngine(VALHALLA_URL)
        : await embeddedEngine(build?.hasRoads ? build.folder : undefined),
      index: build && !PHOTON_URL ? openIndex(build.indexFile) : undefined,
    };
  }
  let live = await open();
  async function reopen() {
    const old = live;
    live = await open().catch(() => old);
    if (live !== old) old.index?.close();
  }
  watchFile(
    pointerFile(DATA_DIR),
    { interval: 1_000, persistent: false },
    reopen,
  );

  const engine: RoutingEngine = (action, request) =>
    live.roads(action, request);
  const search: Search = PHOTON_URL
    ? photonSearch(PHOTON_URL)
    : (query, near) => (live.index ? searchIndex(live.index, query, near) : []);
  function close() {
    unwatchFile(pointerFile(DATA_DIR), reopen);
    live.index?.close();
  }
  return { engine, search, close };
}
