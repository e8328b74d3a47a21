import { execFile } from "node:child_process";
import {
  cpSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { basename, join } from "node:path";
import { promisify } from "node:util";
import { inflateSync } from "node:zlib";
import { formatPoint } from "@saved-places/common/geo";
import { PbfReader, PbfWriter } from "pbf";
import { describe, expect, test } from "vitest";
import { currentBuild } from "../src/regions/catalog";
import { mergeExtracts } from "../src/regions/osm/mergeExtracts";
import {
  change,
  drawMap,
  newFolder,
  startOn,
  writeExtract,
} from "./madeUpMaps";
import { TOWN_EXTRACT } from "./townData";

const PATIENCE = { timeout: 100_000, interval: 200 };
const ACROSS_TOWN = { mode: "walk", points: "20,20;20.015,20.015" };

const command = (DATA_DIR, ...words) =>
  promisify(execFile)(
    process.execPath,
    ["--import", "tsx", "server/src/main.ts", "data", ...words],
    { env: { ...process.env, DATA_DIR } },
  );
const sourcesOf = dataDir => currentBuild(dataDir).sources;
const filesIn = folder =>
  readdirSync(folder, { recursive: true }).map(path => join(folder, path));
const townDir = newFolder();
await change(townDir, { add: [TOWN_EXTRACT] });
function withTown() {
  const dataDir = newFolder();
  cpSync(townDir, dataDir, { recursive: true });
  return dataDir;
}

const grid = drawMap({ lat: 10, lng: 10 }, 1_000);
for (let line = 0; line <= 8; line++)
  for (const start of [0, 2, 4, 6]) {
    const steps = [0, 1, 2].map(step => [(start + step) * 200, line * 200]);
    const tags = { highway: "residential" };
    grid.way(steps, tags);
    grid.way(
      steps.map(point => point.toReversed()),
      tags,
    );
  }

/** As extracts are cut: a way that reaches into the part comes whole. */
function cutGrid(keeps) {
  const all = grid.elements();
  const inside = new Set(
    all.filter(it => it.type === "node" && keeps(it.lon)).map(it => it.id),
  );
  const ways = all.filter(it => it.refs?.some(ref => inside.has(ref)));
  return [
    ...all.filter(it => ways.some(way => way.refs.includes(it.id))),
    ...ways,
  ];
}
const west = await writeExtract(
  "west",
  cutGrid(lng => lng < grid.at([1_100, 0]).lng),
);
const east = await writeExtract(
  "east",
  cutGrid(lng => lng > grid.at([500, 0]).lng),
);

describe("extracts that overlap", () => {
  test("merge into the whole", async () => {
    const merged = [];
    for await (const batch of mergeExtracts([west, east, west]))
      merged.push(...batch);
    expect(merged).toEqual(grid.elements());
  });

  test("give the routes of the whole", async () => {
    const points = [
      [0, 0],
      [1_600, 1_600],
      [700, 400],
      [0, 1_500],
      [900, 1_200],
      [1_600, 100],
    ]
      .map(point => formatPoint(grid.at(point)))
      .join(";");
    async function timesOn(add) {
      const dataDir = newFolder();
      await change(dataDir, { add });
      const { get } = await startOn(dataDir);
      return (await get("/matrix", { mode: "drive", points })).json().seconds;
    }
    const whole = await timesOn([await writeExtract("whole", grid.elements())]);
    expect(whole.flat()).not.toContain(null);
    expect(await timesOn([west, east])).toEqual(whole);
  });
});

describe("the data command", () => {
  test("two at once both add their region, and one removes both", async () => {
    const dataDir = newFolder();
    await Promise.all([west, east].map(file => command(dataDir, "add", file)));
    expect(sourcesOf(dataDir)).toEqual(["east.osm.pbf", "west.osm.pbf"]);
    await expect(
      command(dataDir, "remove", "east.osm.pbf", "north"),
    ).rejects.toThrow(/"north" has not been added/);
    const { stdout } = await command(dataDir, "remove", ...sourcesOf(dataDir));
    expect(stdout).toMatch(/No regions/);
  });

  test("indexes only the new region, and a running server takes it up", async () => {
    const dataDir = newFolder();
    await change(dataDir, { add: [west] });
    const { get } = await startOn(dataDir);
    expect((await get("/route", ACROSS_TOWN)).statusCode).toBe(422);
    expect(await change(dataDir, { add: [TOWN_EXTRACT] })).toEqual([
      "Indexing testhaven.osm.pbf...",
      "Building roads...",
    ]);
    await expect
      .poll(async () => (await get("/route", ACROSS_TOWN)).statusCode, PATIENCE)
      .toBe(200);
  });

  test("takes a GeoNames dump, and an extract with no roads", async () => {
    const dataDir = newFolder();
    const dump = join(newFolder(), "XX.txt");
    const row = ["1", "Quoll Keep", "", "", "47.1", "9.5", "S", "CSTL", "LI"];
    writeFileSync(dump, `${[...row, ...Array(10).fill("")].join("\t")}\r\n`);
    const lonely = drawMap({ lat: 5, lng: 5 });
    lonely.node([0, 0], { amenity: "cafe", name: "Quoll Café" });
    await change(dataDir, {
      add: [dump, await writeExtract("a", lonely.elements())],
    });
    const { get } = await startOn(dataDir);
    expect(
      (await get("/geocode", { q: "quoll" }))
        .json()
        .map(hit => hit.kind)
        .sort(),
    ).toEqual(["cafe", "castle"]);
  });

  test.skipIf(process.platform === "win32")(
    "leaves all of it as readable as the umask allows",
    async () => {
      const shut = filesIn(townDir).filter(path => {
        const stat = statSync(path);
        const wanted = (stat.isDirectory() ? 0o055 : 0o044) & ~process.umask();
        return (stat.mode & wanted) !== wanted;
      });
      expect(shut).toEqual([]);
    },
  );
});

/** The town's extract, with each block stored under another of a blob's fields. */
function repackTown(field) {
  const bytes = readFileSync(TOWN_EXTRACT);
  const parts = [];
  for (let at = 0; at < bytes.length; ) {
    const take = length => {
      at += length;
      return bytes.subarray(at - length, at);
    };
    const read = (length, wanted, how) =>
      new PbfReader(take(length)).readFields((tag, found, pbf) => {
        if (tag === wanted) found.push(pbf[how]());
      }, [])[0];
    const size = read(take(4).readUInt32BE(), 3, "readVarint");
    const [blob, header] = [new PbfWriter(), new PbfWriter()];
    blob.writeBytesField(field, inflateSync(read(size, 3, "readBytes")));
    header.writeStringField(1, parts.length === 0 ? "OSMHeader" : "OSMData");
    header.writeVarintField(3, blob.pos);
    parts.push(
      Buffer.from([0, 0, 0, header.pos]),
      header.finish(),
      blob.finish(),
    );
  }
  return Buffer.concat(parts);
}

describe("an odd file", async () => {
  const dataDir = withTown();
  const written = (name, bytes) => {
    const file = join(newFolder(), name);
    writeFileSync(file, bytes);
    return file;
  };
  const town = readFileSync(TOWN_EXTRACT);
  const [node] = grid.elements();

  test.each([
    [
      /is not sorted/,
      await writeExtract("backwards", grid.elements().reverse()),
    ],
    [/an object twice/, await writeExtract("history", [node, node])],
    [/holds no map data/, await writeExtract("nothing", [])],
    [/not compressed with zlib/, written("lz4.osm.pbf", repackTown(6))],
    [/cut short/, written("half.osm.pbf", town.subarray(0, -20))],
    [/not OpenStreetMap data/, written("page.osm.pbf", "<html>404")],
    [/not OpenStreetMap data/, written("empty.osm.pbf", "")],
    [/not a GeoNames row/, written("page.txt", "<html>404")],
    [/is not a file/, join(newFolder(), "missing.osm.pbf")],
  ])("is refused as %s, and changes nothing", async (cause, file) => {
    const before = filesIn(dataDir);
    await expect(change(dataDir, { add: [file] })).rejects.toThrow(cause);
    expect(filesIn(dataDir)).toEqual(before);
  });

  test("with uncompressed blocks is read", async () => {
    const other = newFolder();
    await change(other, { add: [written("plain.osm.pbf", repackTown(1))] });
    const { get } = await startOn(other);
    expect((await get("/route", ACROSS_TOWN)).json().meters).toBeCloseTo(
      3_235,
      -2,
    );
  });
});

describe("a damaged DATA_DIR", () => {
  const spoil = file => writeFileSync(file, Buffer.alloc(statSync(file).size));
  const fileLike = (dataDir, pattern) =>
    filesIn(dataDir).find(path => pattern.test(path));

  test.each([
    ["a road tile", /road data/, 503, dir => spoil(fileLike(dir, /\.gph$/))],
    [
      "no road tiles",
      /road data/,
      503,
      dir => rmSync(fileLike(dir, /tiles$/), { recursive: true }),
    ],
    [
      "an index",
      /index of testhaven/,
      200,
      dir => spoil(fileLike(dir, /indexes.testhaven/)),
    ],
    ["the pointer", /"current"/, 503, dir => spoil(join(dir, "current"))],
    ["no pointer", /"current"/, 503, dir => rmSync(join(dir, "current"))],
  ])(
    "%s: is said at start and in /health, and can be mended",
    async (_, said, routeStatus, damage) => {
      const dataDir = withTown();
      damage(dataDir);
      const { get, logged } = await startOn(dataDir);
      expect(logged[0]).toMatch(said);
      const health = await get("/health");
      expect([health.statusCode, health.json().detail]).toEqual([
        503,
        expect.stringMatching(said),
      ]);
      expect((await get("/route", ACROSS_TOWN)).statusCode).toBe(routeStatus);

      await change(dataDir, {});
      await expect
        .poll(async () => (await get("/health")).statusCode, PATIENCE)
        .toBe(200);
      expect((await get("/route", ACROSS_TOWN)).statusCode).toBe(200);
    },
  );
});

test("a DATA_DIR of release 1.0 gives its roads at once, and is indexed again", async () => {
  const dataDir = newFolder();
  const old = join(dataDir, "build-a1B2c3");
  mkdirSync(old);
  const { folder } = currentBuild(withTown());
  for (const part of ["sources", "tiles"])
    cpSync(join(folder, part), join(old, part), { recursive: true });
  for (const name of ["finished", "places.sqlite"])
    writeFileSync(join(old, name), "");
  writeFileSync(join(dataDir, "current"), basename(old));

  const { get } = await startOn(dataDir);
  expect((await get("/route", ACROSS_TOWN)).statusCode).toBe(200);
  await expect
    .poll(
      async () => (await get("/geocode", { q: "marlspike" })).json()[0]?.name,
      PATIENCE,
    )
    .toBe("Marlspike Lane");
});
