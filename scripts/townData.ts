import { mkdirSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { changeRegions } from "../server/src/regions/changeRegions";
import { buildTowns } from "../server/src/regions/towns";
import { TOWN_DATA_DIR, TOWN_EXTRACT } from "../server/test/townData";
import { whenStale } from "./stamps.mjs";

const TOWN_BUILDERS = [
  "common/src/addressWords.ts",
  "common/src/fold.ts",
  "server/src/geocode/terms.ts",
  "server/src/geocode/townIndex.ts",
  "server/src/regions/catalog.ts",
];
const REGION_BUILDERS = ["geocode", "regions", "tiles"].flatMap(folder =>
  readdirSync(`server/src/${folder}`, { recursive: true, encoding: "utf8" })
    .filter(name => name.endsWith(".ts"))
    .map(name => join("server/src", folder, name)),
);

const buildWhenStale = (name: string, inputs: string[], build: () => unknown) =>
  whenStale(
    join(TOWN_DATA_DIR, `${name}.stamp`),
    inputs.map(file => readFileSync(file)),
    build,
  );

/** The backend's data for tests: the world's towns, and one made-up town. */
export async function buildTownData(): Promise<void> {
  const work = { report: console.log };
  mkdirSync(TOWN_DATA_DIR, { recursive: true });
  await buildWhenStale("towns", TOWN_BUILDERS, async () => {
    console.log("Indexing the world's towns...");
    (await buildTowns(TOWN_DATA_DIR, work)).close();
  });
  await buildWhenStale(
    "region",
    [TOWN_EXTRACT, ...TOWN_BUILDERS, ...REGION_BUILDERS],
    () => changeRegions(TOWN_DATA_DIR, { add: [TOWN_EXTRACT] }, work),
  );
}
