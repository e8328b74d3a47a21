import { execFile } from "node:child_process";
import { rmSync, statSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import { packageFile } from "../core/packageFile";
import { valhallaConfig } from "../route/valhallaConfig";
import type { Work } from "./catalog";
import { mergeExtracts } from "./osm/mergeExtracts";
import { writePbf } from "./osm/writePbf";

const VALHALLA = "@valhallajs/valhallajs";

/** Builds one road network from all the extracts, so that routes cross their borders. */
export async function buildRoads(
  folder: string,
  extracts: string[],
  { report, signal }: Work,
) {
  if (!(await import(VALHALLA).catch(() => undefined)))
    return report(
      "Valhalla does not run on this system; set VALHALLA_URL for road times.",
    );
  report("Building roads...");
  const merged = join(folder, "merged.osm.pbf");
  // Given a way twice, as neighbouring extracts hold it, Valhalla breaks its roads.
  if (extracts.length > 1) {
    const newestFirst = extracts.toSorted(
      (a, b) => statSync(b).mtimeMs - statSync(a).mtimeMs,
    );
    await writePbf(merged, mergeExtracts(newestFirst));
  }
  const config = join(folder, "valhalla.json");
  writeFileSync(config, JSON.stringify(valhallaConfig(folder)));
  const tools = join(
    dirname(packageFile(VALHALLA)),
    process.platform,
    process.arch,
  );
  for (const step of ["admins", "tiles"])
    await promisify(execFile)(
      join(tools, `valhalla_build_${step}`),
      ["-c", config, ...(extracts.length > 1 ? [merged] : extracts)],
      { cwd: folder, maxBuffer: Infinity, signal },
    );
  for (const file of [merged, config]) rmSync(file, { force: true });
}
