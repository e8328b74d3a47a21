import { copyFileSync, mkdirSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { rebuild } from "../server/src/regions/builds";
import { TOWN_DATA_DIR, TOWN_EXTRACT } from "../server/test/townData";
import { whenStale } from "./stamps.mjs";

/** The backend's data for tests: the world's towns, and one made-up town. */
export async function buildTownData(): Promise<void> {
  const builders = readdirSync("server/src/regions").map(
    name => `server/src/regions/${name}`,
  );
  const inputs = [
    TOWN_EXTRACT,
    "server/src/geocode/cells.ts",
    "common/src/fold.ts",
    ...builders,
  ];
  mkdirSync(TOWN_DATA_DIR, { recursive: true });
  await whenStale(
    join(TOWN_DATA_DIR, "stamp"),
    inputs.map(file => readFileSync(file)),
    () =>
      rebuild(TOWN_DATA_DIR, console.log, folder =>
        copyFileSync(TOWN_EXTRACT, join(folder, "testhaven.osm.pbf")),
      ),
  );
}
