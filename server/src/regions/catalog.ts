import {
  createReadStream,
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
} from "node:fs";
import { join, resolve } from "node:path";
import { crc32 } from "node:zlib";
import * as z from "zod";

// DATA_DIR/
//   current              the name of the build in use
//   towns-*              the world's towns, which no region changes
//   build-*/
//     sources/NAME       the files that were added
//     indexes/NAME       each one's search index and map
//     tiles/             Valhalla's roads, of all of them together
//     manifest.json      written last

/** Raise it when what an index holds changes. Older ones are then built again. */
export const INDEX_FORMAT = 2;
export const ROADS_FOLDER = "tiles";
export const BUILD_NAME = /^build-[\w-]{6,}$/;

/** How a long job tells of its progress, and is called off. */
export interface Work {
  report: (line: string) => void;
  signal?: AbortSignal;
}

const manifestSchema = z.object({
  format: z.number(),
  /** By path within the build. */
  checksums: z.record(z.string(), z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export interface Build extends Manifest {
  folder: string;
  sources: string[];
}

export const isExtract = (file: string) => /\.pbf$/i.test(file);
export const indexPath = (source: string) => `indexes/${source}`;
export const isRoadsPath = (path: string) =>
  path.startsWith(`${ROADS_FOLDER}/`);

/** Renaming this file into place is what publishes a build. */
export const pointerFile = (dataDir: string) => join(dataDir, "current");

export async function checksumOf(file: string): Promise<string> {
  let sum = 0;
  for await (const bytes of createReadStream(file, { highWaterMark: 1 << 20 }))
    sum = crc32(bytes, sum);
  return sum.toString(16);
}

export const isIntact = (file: string, checksum?: string) =>
  checksumOf(file).then(
    found => found === checksum,
    () => false,
  );

function readManifest(folder: string): Manifest {
  const file = join(folder, "manifest.json");
  try {
    return manifestSchema.parse(JSON.parse(readFileSync(file, "utf8")));
  } catch {
    // Release 1.0 wrote no manifest. Only the sources of such a build are trusted.
    return { format: 1, checksums: {} };
  }
}

const readBuild = (folder: string): Build => ({
  folder,
  sources: readdirSync(join(folder, "sources")),
  ...readManifest(folder),
});

function finishedBuilds(dataDir: string): string[] {
  return (existsSync(dataDir) ? readdirSync(dataDir) : [])
    .filter(name => BUILD_NAME.test(name))
    .map(name => resolve(dataDir, name))
    .filter(folder =>
      ["manifest.json", "finished"].some(mark =>
        existsSync(join(folder, mark)),
      ),
    )
    .sort((a, b) => statSync(b).mtimeMs - statSync(a).mtimeMs);
}

/** The build in use, if regions were ever added. Throws when it cannot be read. */
export function currentBuild(dataDir: string): Build | undefined {
  let name = "current";
  try {
    name = readFileSync(pointerFile(dataDir), "utf8").trim();
    if (!BUILD_NAME.test(name)) name = "current";
    return readBuild(resolve(dataDir, name));
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    const isNew = code === "ENOENT" && !existsSync(pointerFile(dataDir));
    if (isNew && finishedBuilds(dataDir).length === 0) return undefined;
    throw new Error(
      code === "EACCES"
        ? `This user may not read "${name}" in DATA_DIR.`
        : `"${name}" in DATA_DIR is missing or damaged. "data rebuild" mends it.`,
      { cause },
    );
  }
}

/** For mending: the build in use or, if that is lost, the newest one left. */
export function salvageBuild(dataDir: string): Build | undefined {
  try {
    return currentBuild(dataDir);
  } catch {
    const [newest] = finishedBuilds(dataDir);
    return newest ? readBuild(newest) : undefined;
  }
}
