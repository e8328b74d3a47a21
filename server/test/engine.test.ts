import { execFileSync } from "node:child_process";
import { expect, onTestFinished, test } from "vitest";
import { currentBuild } from "../src/regions/catalog";
import { embeddedEngine } from "../src/route/embeddedEngine";
import { findMatrix, findRoute } from "../src/route/service";
import { change, drawMap, newFolder, writeExtract } from "./madeUpMaps";

const SIDE = 90;
const city = drawMap({ lat: 10, lng: 10 });
for (let line = 0; line < SIDE; line++) {
  const points = Array.from({ length: SIDE }, (_, at) => [at * 80, line * 80]);
  city.way(points, { highway: "residential" });
  city.way(
    points.map(point => point.toReversed()),
    { highway: "residential" },
  );
}
const dataDir = newFolder();
await change(dataDir, { add: [await writeExtract("city", city.elements())] });

const SPREAD = Array.from({ length: 25 }, (_, at) =>
  city.at([(at % 5) * 1_700, Math.floor(at / 5) * 1_700]),
);
const SHORT = [city.at([0, 0]), city.at([160, 0])];

function start() {
  const engine = embeddedEngine(currentBuild(dataDir).folder);
  onTestFinished(engine.close);
  return engine;
}
const ownEngines = () =>
  execFileSync("ps", ["-A", "-o", "pid=,ppid=,args="], { encoding: "utf8" })
    .split("\n")
    .filter(line => line.includes("tinypool"))
    .map(line => line.trim().split(/\s+/).map(Number))
    .flatMap(([pid, parent]) => (parent === process.pid ? [pid] : []));

test("a route waits for no matrix, and abandoned matrices are dropped", async () => {
  const { ask } = start();
  const callers = Array.from({ length: 40 }, () => new AbortController());
  let answered = 0;
  const matrices = callers.map(caller =>
    findMatrix(
      (...request) => ask(...request, caller.signal),
      "walk",
      SPREAD,
    ).then(() => answered++),
  );
  expect((await findRoute(ask, "walk", SHORT)).meters).toBeCloseTo(160, -1);
  for (const caller of callers) caller.abort();
  await Promise.allSettled(matrices);
  expect(answered).toBeLessThan(20);
  expect((await findMatrix(ask, "walk", SHORT)).seconds[0][1]).toBeGreaterThan(
    0,
  );
});

test("an engine that dies is a 502, and the next request has a new one", async () => {
  const { ask } = start();
  await findRoute(ask, "walk", SHORT);
  const [pid] = ownEngines();
  process.kill(pid, "SIGSTOP");
  const doomed = findRoute(ask, "walk", SHORT);
  process.kill(pid, "SIGKILL");
  await expect(doomed).rejects.toMatchObject({ statusCode: 502 });
  expect((await findRoute(ask, "walk", SHORT)).meters).toBeGreaterThan(0);
});

test("closing answers what was asked, then ends the processes and their memory", async () => {
  const engine = embeddedEngine(currentBuild(dataDir).folder);
  const asked = findMatrix(engine.ask, "walk", SHORT);
  expect(ownEngines()).toHaveLength(2);
  await engine.close();
  expect((await asked).seconds).toHaveLength(2);
  expect(ownEngines()).toEqual([]);
});
