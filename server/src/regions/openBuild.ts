import { existsSync } from "node:fs";
import { basename, join } from "node:path";
import type { Config } from "../core/config";
import { type Database, openDatabase } from "../core/database";
import { HttpError } from "../core/errors";
import { placeIndexOf } from "../geocode/repository";
import { embeddedEngine } from "../route/embeddedEngine";
import { noRoute, refusingEngine, remoteEngine } from "../route/engine";
import { shapeStoreOf } from "../tiles/repository";
import { createStreetMap } from "../tiles/service";
import {
  type Build,
  currentBuild,
  INDEX_FORMAT,
  indexPath,
  isExtract,
  isIntact,
  isRoadsPath,
  ROADS_FOLDER,
} from "./catalog";

async function findDamage({ folder, checksums }: Build): Promise<string[]> {
  const damaged = [];
  for (const [path, checksum] of Object.entries(checksums))
    if (!(await isIntact(join(folder, path), checksum))) damaged.push(path);
  return damaged;
}

function openRoads(build: Build | undefined, isDamaged: boolean) {
  if (isDamaged)
    return refusingEngine(
      () => new HttpError(503, "The road data is damaged."),
    );
  return build && existsSync(join(build.folder, ROADS_FOLDER))
    ? embeddedEngine(build.folder)
    : refusingEngine(noRoute);
}

/** Opens all that is sound in the build in use, and says what is not. */
export async function openBuild({ DATA_DIR, VALHALLA_URL }: Config) {
  const problems: string[] = [];
  let build: Build | undefined;
  try {
    build = currentBuild(DATA_DIR);
  } catch (error) {
    problems.push((error as Error).message);
  }
  const isLost = problems.length > 0;
  const damaged = build ? await findDamage(build) : [];
  const hasBadRoads = damaged.some(isRoadsPath);
  const isOutdated = build !== undefined && build.format !== INDEX_FORMAT;

  const regions = new Map<string, Database>();
  const report = (part: string) =>
    problems.push(
      `${part} cannot be read or is damaged. "data rebuild" mends it.`,
    );
  if (hasBadRoads) report("The road data");
  for (const name of build && !isOutdated ? build.sources : []) {
    const path = indexPath(name);
    if (build?.checksums[path] && !damaged.includes(path))
      regions.set(name, openDatabase(join(build.folder, path)));
    else report(`The index of ${name}`);
  }

  const roads = VALHALLA_URL
    ? remoteEngine(VALHALLA_URL)
    : openRoads(build, isLost || hasBadRoads);
  return {
    problems,
    isOutdated,
    roads,
    indexes: [...regions.values()].map(placeIndexOf),
    streets: createStreetMap(
      basename(build?.folder ?? "none"),
      [...regions].flatMap(([name, db]) =>
        isExtract(name) ? [shapeStoreOf(db)] : [],
      ),
    ),
    async close() {
      await roads.close();
      for (const db of regions.values()) db.close();
    },
  };
}
