import { execFile } from "node:child_process";
import {
  existsSync,
  linkSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { basename, dirname, join, resolve } from "node:path";
import { promisify } from "node:util";
import { loadValhalla, valhallaConfig } from "../route/engine";
import { buildIndex, isExtract } from "./buildIndex";
import { packageFile } from "./countries";

const ABANDONED_AFTER_MS = 24 * 3600 * 1000;

type Report = (line: string) => void;

/** Names the build in use. Renaming it into place is what publishes a build. */
export const pointerFile = (dataDir: string) => join(dataDir, "current");

export function currentBuild(dataDir: string) {
  if (!existsSync(pointerFile(dataDir))) return undefined;
  const folder = resolve(dataDir, readFileSync(pointerFile(dataDir), "utf8"));
  return {
    folder,
    indexFile: join(folder, "places.sqlite"),
    hasRoads: existsSync(join(folder, "tiles")),
    sources: readdirSync(join(folder, "sources")),
  };
}

async function buildRoads(folder: string, extracts: string[], report: Report) {
  if (!(await loadValhalla()))
    return report(
      "Valhalla does not run on this system; set VALHALLA_URL for road times.",
    );
  const config = join(folder, "valhalla.json");
  writeFileSync(config, JSON.stringify(valhallaConfig(folder)));
  const tools = join(
    dirname(packageFile("@valhallajs/valhallajs")),
    process.platform,
    process.arch,
  );
  for (const step of ["admins", "tiles"]) {
    report(`  building road ${step}`);
    await promisify(execFile)(
      join(tools, `valhalla_build_${step}`),
      ["-c", config, ...extracts],
      { cwd: folder, maxBuffer: Infinity },
    );
  }
}

/** Builds beside the data in use, which a failure or a kill leaves serving. */
export async function rebuild(
  dataDir: string,
  report: Report,
  editSources: (folder: string) => unknown = () => {},
) {
  mkdirSync(dataDir, { recursive: true });
  const previous = currentBuild(dataDir);
  const folder = mkdtempSync(resolve(dataDir, "build-"));
  const sourceDir = join(folder, "sources");
  try {
    mkdirSync(sourceDir);
    for (const name of previous?.sources ?? [])
      linkSync(
        join(previous?.folder ?? "", "sources", name),
        join(sourceDir, name),
      );
    await editSources(sourceDir);
    const sources = readdirSync(sourceDir).map(name => join(sourceDir, name));
    report("Building the search index...");
    await buildIndex(join(folder, "places.sqlite"), sources, report);
    if (sources.some(isExtract))
      await buildRoads(folder, sources.filter(isExtract), report);
    writeFileSync(join(folder, "pointer"), basename(folder));
    renameSync(join(folder, "pointer"), pointerFile(dataDir));
    writeFileSync(join(folder, "finished"), "");
  } catch (error) {
    rmSync(folder, { recursive: true, force: true });
    throw error;
  }
  // The previous build stays, since a running server may still be on it.
  for (const name of readdirSync(dataDir)) {
    const other = resolve(dataDir, name);
    if (
      !/^build-\w{6}$/.test(name) ||
      [folder, previous?.folder].includes(other)
    )
      continue;
    // An unfinished build may be another process's, until it is a day old.
    const isStale = Date.now() - statSync(other).mtimeMs > ABANDONED_AFTER_MS;
    if (isStale || existsSync(join(other, "finished")))
      rmSync(other, { recursive: true, force: true });
  }
}
