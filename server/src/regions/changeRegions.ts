import { randomBytes } from "node:crypto";
import {
  createReadStream,
  createWriteStream,
  existsSync,
  linkSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { basename, dirname, join, relative, resolve, sep } from "node:path";
import { pipeline } from "node:stream/promises";
import { lock } from "proper-lockfile";
import {
  BUILD_NAME,
  type Build,
  checksumOf,
  currentBuild,
  INDEX_FORMAT,
  indexPath,
  isExtract,
  isIntact,
  isRoadsPath,
  type Manifest,
  pointerFile,
  ROADS_FOLDER,
  salvageBuild,
  type Work,
} from "./catalog";
import { hasStreets, indexRegion } from "./indexRegion";
import { buildRoads } from "./roads";

/** With neither, it builds again whatever is damaged or out of date. */
export interface RegionChange {
  /** Paths or URLs. A region of the same name is replaced. */
  add?: string[];
  remove?: string[];
}

/** A holder that has shown no life for this long was killed. */
const LOCK_STALE_MS = 30_000;

export const isUrl = (source: string) => /^https?:\/\//i.test(source);
const nameOf = (source: string) =>
  basename(isUrl(source) ? new URL(source).pathname : source);

async function lockDataDir(dataDir: string, { report, signal }: Work) {
  for (let tries = 0; ; tries++) {
    signal?.throwIfAborted();
    try {
      return await lock(dataDir, {
        lockfilePath: join(dataDir, "lock"),
        stale: LOCK_STALE_MS,
        update: 2_000,
        retries: tries && { retries: 1, minTimeout: 250 },
      });
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== "ELOCKED") throw error;
      if (tries === 0) report("Waiting for another change to the regions...");
    }
  }
}

async function download(url: string, { report }: Work) {
  report(`Downloading ${nameOf(url)}...`);
  const { ok, status, body } = await fetch(url).catch(() => {
    throw new Error(`${new URL(url).host} could not be reached.`);
  });
  if (!ok || !body) throw new Error(`The download answered ${status}.`);
  return body as unknown as AsyncIterable<Uint8Array>;
}

function checkChange({ add = [], remove = [] }: RegionChange, had: string[]) {
  const unknown = remove.find(name => !had.includes(name));
  if (unknown) throw new Error(`"${unknown}" has not been added.`);
  const names = add.map(nameOf);
  for (const [at, source] of add.entries()) {
    if (
      isUrl(source)
        ? !names[at]
        : !statSync(source, { throwIfNoEntry: false })?.isFile()
    )
      throw new Error(`"${source}" is not a file.`);
    if (names.indexOf(nameOf(source)) < at)
      throw new Error(`Two files are called "${names[at]}". Rename one.`);
  }
}

/** Shares the files with the previous build, if it has them all whole. */
async function reuse(
  previous: Build | undefined,
  paths: string[],
  folder: string,
) {
  if (previous?.format !== INDEX_FORMAT || paths.length === 0) return false;
  for (const path of paths)
    if (
      !(await isIntact(join(previous.folder, path), previous.checksums[path]))
    )
      return false;
  for (const path of paths) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    linkSync(join(previous.folder, path), join(folder, path));
  }
  return true;
}

async function writeManifest(folder: string) {
  const manifest: Manifest = { format: INDEX_FORMAT, checksums: {} };
  for (const part of ["indexes", ROADS_FOLDER]) {
    if (!existsSync(join(folder, part))) continue;
    const entries = readdirSync(join(folder, part), {
      recursive: true,
      withFileTypes: true,
    });
    for (const entry of entries.filter(each => each.isFile())) {
      const file = join(entry.parentPath, entry.name);
      const path = relative(folder, file).replaceAll(sep, "/");
      manifest.checksums[path] = await checksumOf(file);
    }
  }
  writeFileSync(join(folder, "manifest.json"), JSON.stringify(manifest));
}

async function fillBuild(
  folder: string,
  previous: Build | undefined,
  { add = [], remove = [] }: RegionChange,
  work: Work,
) {
  const sourceFile = (name: string) => join(folder, "sources", name);
  for (const part of ["sources", "indexes"])
    mkdirSync(join(folder, part), { recursive: true });
  const added = add.map(nameOf);
  const changed = [...added, ...remove];
  const kept = (previous?.sources ?? []).filter(
    name => !changed.includes(name),
  );
  for (const name of kept)
    linkSync(join(previous?.folder ?? "", "sources", name), sourceFile(name));
  for (const source of add)
    await pipeline(
      isUrl(source) ? await download(source, work) : createReadStream(source),
      createWriteStream(sourceFile(nameOf(source))),
    );

  for (const name of [...added, ...kept]) {
    const path = indexPath(name);
    if (kept.includes(name) && (await reuse(previous, [path], folder)))
      continue;
    work.report(`Indexing ${name}...`);
    await indexRegion(sourceFile(name), join(folder, path), work);
  }
  // Valhalla fails when it is given no road at all.
  const extracts = [...added, ...kept]
    .filter(
      name => isExtract(name) && hasStreets(join(folder, indexPath(name))),
    )
    .map(sourceFile);
  const roads = Object.keys(previous?.checksums ?? {}).filter(isRoadsPath);
  const hasRoads =
    !changed.some(isExtract) && (await reuse(previous, roads, folder));
  if (extracts.length > 0 && !hasRoads)
    await buildRoads(folder, extracts, work);
  await writeManifest(folder);
}

/** Builds beside the data in use, which a failure or a kill leaves serving. */
export async function changeRegions(
  dataDir: string,
  change: RegionChange,
  work: Work,
) {
  mkdirSync(dataDir, { recursive: true });
  const unlock = await lockDataDir(dataDir, work);
  const folder = resolve(dataDir, `build-${randomBytes(4).toString("hex")}`);
  try {
    const isMending = !change.add && !change.remove;
    const previous = (isMending ? salvageBuild : currentBuild)(dataDir);
    checkChange(change, previous?.sources ?? []);
    try {
      await fillBuild(folder, previous, change, work);
      writeFileSync(join(folder, "pointer"), basename(folder));
      renameSync(join(folder, "pointer"), pointerFile(dataDir));
    } catch (error) {
      rmSync(folder, { recursive: true, force: true });
      throw error;
    }
    // The previous build stays, since a running server may still be on it.
    for (const name of readdirSync(dataDir)) {
      const other = resolve(dataDir, name);
      if (BUILD_NAME.test(name) && ![folder, previous?.folder].includes(other))
        rmSync(other, { recursive: true, force: true });
    }
  } finally {
    await unlock();
  }
}
