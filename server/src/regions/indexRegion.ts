import { mkdirSync, rmSync } from "node:fs";
import { appendFile } from "node:fs/promises";
import { join } from "node:path";
import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import { type Database, openDatabase, writeDatabase } from "../core/database";
import { cellOf, FINE_CELLS } from "../geocode/cells";
import { readGeoNames, readLines } from "../geocode/geonames";
import { type Entry, writePlaceIndex } from "../geocode/indexWriter";
import { createShapeWriter, shapeStoreOf } from "../tiles/repository";
import { shapesOf } from "../tiles/shapes";
import { isExtract, type Work } from "./catalog";
import { entriesOf } from "./osm/entries";
import { readFeatures } from "./osm/features";
import { createSituator } from "./situate";

const SPOOLED_TOGETHER = 1_000;
const REPORT_EVERY = 100_000;
/** A long street has a point for each stretch, since it may run through several towns. */
const STRETCH_METERS = 1_200;

/** A street is mapped in many pieces, and each stretch is found near its middle. */
function wholeStreets(first: Entry, pieces: LatLng[]): Entry[] {
  const runs: LatLng[][] = [];
  for (const piece of pieces) {
    const run = runs.find(each =>
      each.every(other => distanceMeters(other, piece) < STRETCH_METERS),
    );
    if (run) run.push(piece);
    else runs.push([piece]);
  }
  return runs.map(run => {
    const mean = (axis: keyof LatLng) =>
      run.reduce((sum, piece) => sum + piece[axis], 0) / run.length;
    const centre = { lat: mean("lat"), lng: mean("lng") };
    const [middle] = run.sort(
      (a, b) => distanceMeters(a, centre) - distanceMeters(b, centre),
    );
    return {
      ...first,
      ...middle,
      city: runs.length > 1 ? undefined : first.city,
    };
  });
}

/** Yields what can be searched for, and writes what is drawn as it goes. */
async function* readExtract(db: Database, file: string, scratch: string) {
  const shapes = createShapeWriter(db);
  const streets = new Map<string, { first: Entry; pieces: LatLng[] }>();
  for await (const features of readFeatures(file, scratch))
    for (const feature of features) {
      for (const shape of shapesOf(feature)) shapes.add(shape);
      for (const entry of entriesOf(feature)) {
        if (entry.kind !== "street") {
          yield entry;
          continue;
        }
        const key = `${entry.name}|${cellOf(entry, FINE_CELLS)}`;
        if (!streets.has(key)) streets.set(key, { first: entry, pieces: [] });
        streets.get(key)?.pieces.push({ lat: entry.lat, lng: entry.lng });
      }
    }
  shapes.finish();
  for (const { first, pieces } of streets.values())
    yield* wholeStreets(first, pieces);
}

/** Entries wait in a file until the last town has been read, then learn where they lie. */
async function* situateAll(
  entries: AsyncIterable<Entry>,
  spoolFile: string,
  { report, signal }: Work,
) {
  const situator = createSituator();
  const lines: string[] = [];
  const spool = () => appendFile(spoolFile, lines.splice(0).join(""));
  for await (const entry of entries) {
    signal?.throwIfAborted();
    situator.learn(entry);
    if (lines.push(`${JSON.stringify(entry)}\n`) === SPOOLED_TOGETHER)
      await spool();
  }
  await spool();
  let count = 0;
  for await (const line of readLines(spoolFile)) {
    yield situator.situate(JSON.parse(line));
    if (++count % REPORT_EVERY === 0)
      report(`  ${count.toLocaleString("en")} places`);
  }
}

export function hasStreets(indexFile: string): boolean {
  const db = openDatabase(indexFile);
  try {
    return shapeStoreOf(db).bounds !== undefined;
  } finally {
    db.close();
  }
}

/** Writes one source's search index and, for an extract, what its map shows. */
export async function indexRegion(source: string, file: string, work: Work) {
  const scratch = `${file}.scratch`;
  mkdirSync(scratch);
  try {
    await writeDatabase(file, db => {
      const entries = isExtract(source)
        ? readExtract(db, source, scratch)
        : readGeoNames(source);
      const situated = situateAll(entries, join(scratch, "entries"), work);
      return writePlaceIndex(db, situated, work.signal);
    });
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
}
