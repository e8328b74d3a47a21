import { copyFileSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll } from "vitest";
import { createApp } from "../src/app";
import { readConfig } from "../src/core/config";
import { changeRegions } from "../src/regions/changeRegions";
import { compareElements } from "../src/regions/osm/readPbf";
import { writePbf } from "../src/regions/osm/writePbf";
import { TOWN_DATA_DIR } from "./townData";

const scratch = mkdtempSync(join(tmpdir(), "saved-places-test-"));
const apps = [];
afterAll(async () => {
  await Promise.all(apps.map(app => app.close()));
  rmSync(scratch, { recursive: true });
});

export const newFolder = () => mkdtempSync(join(scratch, "folder-"));

/** Draws a map in metres east and north of a corner. Ways that meet share a node. */
export function drawMap({ lat, lng }, firstId = 1) {
  const elements = [];
  const nodes = new Map();
  let lastId = firstId - 1;
  const add = element => {
    elements.push({ id: ++lastId, ...element });
    return lastId;
  };
  const at = ([east, north]) => ({
    lat: Number((lat + north / 111_195).toFixed(7)),
    lng: Number(
      (lng + east / 111_195 / Math.cos((lat * Math.PI) / 180)).toFixed(7),
    ),
  });
  const node = (point, tags) =>
    add({ type: "node", lat: at(point).lat, lon: at(point).lng, tags });
  function nodeAt(point) {
    if (!nodes.has(`${point}`)) nodes.set(`${point}`, node(point));
    return nodes.get(`${point}`);
  }
  return {
    at,
    node,
    way: (points, tags) => add({ type: "way", refs: points.map(nodeAt), tags }),
    area: (tags, outers, inners = []) =>
      add({
        type: "relation",
        tags: { type: "multipolygon", ...tags },
        members: [...outers, ...inners].map(ref => ({
          type: "way",
          ref,
          role: inners.includes(ref) ? "inner" : "outer",
        })),
      }),
    elements: () => elements.toSorted(compareElements),
  };
}

export const square = ([x, y], side) => [
  [x, y],
  [x + side, y],
  [x + side, y + side],
  [x, y + side],
  [x, y],
];

export async function writeExtract(name, elements) {
  const file = join(newFolder(), `${name}.osm.pbf`);
  await writePbf(file, [elements]);
  return file;
}

export async function change(dataDir, what) {
  const lines = [];
  await changeRegions(dataDir, what, { report: line => lines.push(line) });
  return lines;
}

/** A server on these regions, with the towns that the tests share unless it is a first start. */
export async function startOn(DATA_DIR, { isFirstStart = false } = {}) {
  for (const name of readdirSync(TOWN_DATA_DIR))
    if (name.startsWith("towns-") && !isFirstStart)
      copyFileSync(join(TOWN_DATA_DIR, name), join(DATA_DIR, name));
  const logged = [];
  const config = readConfig({ DATA_DIR, RATE_LIMIT: "0" });
  const app = await createApp(config, line => logged.push(line));
  apps.push(app);
  const get = (url, query) => app.inject({ url, query });
  return { app, logged, get };
}
