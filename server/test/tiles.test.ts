import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import { describe, expect, test } from "vitest";
import { ringContains } from "../src/core/rings";
import { seaWithin } from "../src/tiles/sea";
import {
  change,
  drawMap,
  newFolder,
  square,
  startOn,
  writeExtract,
} from "./madeUpMaps";

const covers = (polygons, point) =>
  polygons.some(
    ([outer, ...holes]) =>
      ringContains(outer, point) &&
      !holes.some(hole => ringContains(hole, point)),
  );

describe("the sea lies on the coast's right", () => {
  const BOX = [0, 0, 10, 10];
  test.each([
    [
      "a coast in shuffled pieces",
      [
        [
          [5, 5],
          [12, 5],
        ],
        [
          [-2, 5],
          [5, 5],
        ],
      ],
      [[5, 2]],
      [[5, 8]],
    ],
    [
      "a coast that its extract cut off",
      [
        [
          [4, 4],
          [6, 6],
        ],
      ],
      [
        [9, 1],
        [2, 1],
      ],
      [
        [1, 9],
        [8, 9],
      ],
    ],
    [
      "an island",
      [square([4, 4], 2)],
      [
        [1, 1],
        [9, 9],
      ],
      [[5, 5]],
    ],
    [
      "an island off a coast",
      [
        [
          [-1, 8],
          [11, 8],
        ],
        square([4, 4], 2),
      ],
      [[1, 1]],
      [
        [5, 5],
        [5, 9],
      ],
    ],
    [
      "an island over the edge",
      [square([8, 4], 4)],
      [
        [1, 1],
        [9, 9],
      ],
      [[9, 5]],
    ],
    [
      "a strait",
      [
        [
          [-1, 7],
          [11, 7],
        ],
        [
          [11, 3],
          [-1, 3],
        ],
      ],
      [[5, 5]],
      [
        [5, 1],
        [5, 9],
      ],
    ],
    [
      "an isthmus",
      [
        [
          [-1, 3],
          [11, 3],
        ],
        [
          [11, 7],
          [-1, 7],
        ],
      ],
      [
        [5, 1],
        [5, 9],
      ],
      [[5, 5]],
    ],
    ["no coast", [], [], [[5, 5]]],
  ])("%s", (_, coast, wet, dry) => {
    const sea = seaWithin(BOX, coast);
    expect([...wet, ...dry].filter(point => covers(sea, point))).toEqual(wet);
  });
});

describe("/tiles", async () => {
  const map = drawMap({ lat: -33.9, lng: -70.6 });
  map.way(
    [
      [0, 0],
      [300, 0],
    ],
    { highway: "primary", name: "Avenida del Mar" },
  );
  map.way(
    [
      [0, 0],
      [0, 200],
    ],
    { highway: "footway", name: "Paso <b>Corto" },
  );
  map.way(
    [
      [0, 50],
      [300, 50],
    ],
    { railway: "rail" },
  );
  map.way(
    [
      [-5_000, -100],
      [5_000, -100],
    ],
    { natural: "coastline" },
  );
  map.area(
    { leisure: "park", name: "Parque" },
    [map.way(square([50, 80], 120))],
    [map.way(square([100, 130], 20))],
  );
  map.node([10, 10], { place: "village", name: "Caleta" });
  const dataDir = newFolder();
  await change(dataDir, {
    add: await Promise.all(
      ["a", "b"].map(name => writeExtract(name, map.elements())),
    ),
  });
  const { app, get, logged } = await startOn(dataDir);
  const { version, bounds } = (await get("/tiles")).json();

  function tileAt(point, z) {
    const { lat, lng } = map.at(point);
    const y = (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2;
    return [
      z,
      Math.floor(((lng + 180) / 360) * 2 ** z),
      Math.floor(y * 2 ** z),
    ];
  }
  async function drawnAt(point, zoom, layerName) {
    const [z, x, y] = tileAt(point, zoom);
    const { rawPayload } = await get(`/tiles/${version}/${z}/${x}/${y}`);
    const layer = new VectorTile(new PbfReader(rawPayload)).layers[layerName];
    return Array.from({ length: layer?.length ?? 0 }, (_, at) =>
      layer.feature(at).toGeoJSON(x, y, z),
    );
  }
  const namesAt = async (...where) =>
    (await drawnAt(...where)).map(({ properties }) => properties.name).sort();
  async function isPainted(point, zoom, layer) {
    const { lat, lng } = map.at(point);
    const polygons = (await drawnAt(point, zoom, layer)).flatMap(
      ({ geometry }) =>
        geometry.type === "Polygon"
          ? [geometry.coordinates]
          : geometry.coordinates,
    );
    return covers(polygons, [lng, lat]);
  }

  test("hold each street once, though regions overlap, and fewer from afar", async () => {
    expect(bounds).toHaveLength(2);
    expect(await namesAt([0, 0], 14, "streets")).toEqual([
      "Avenida del Mar",
      "Paso <b>Corto",
    ]);
    expect(await drawnAt([0, 0], 10, "streets")).toHaveLength(1);
    expect(await drawnAt([0, 50], 14, "railways")).toHaveLength(1);
    expect(await namesAt([10, 10], 12, "names")).toEqual(["Caleta"]);
  });

  test("paint a park around its hole", async () => {
    expect(await isPainted([60, 90], 14, "parks")).toBe(true);
    expect(await isPainted([110, 140], 14, "parks")).toBe(false);
  });

  test.each([9, 12, 14])(
    "paint the sea at zoom %i, also out of sight of land",
    async zoom => {
      expect(await isPainted([0, -300], zoom, "water")).toBe(true);
      expect(await isPainted([0, -8_000], zoom, "water")).toBe(true);
      expect(await isPainted([0, 300], zoom, "water")).toBe(false);
    },
  );

  test("are compressed and kept, and the log does not say which", async () => {
    const { headers } = await app.inject({
      url: `/tiles/${version}/${tileAt([0, 0], 14).join("/")}`,
      headers: { "accept-encoding": "gzip, br" },
    });
    expect(headers).toMatchObject({
      "content-encoding": "gzip",
      "cache-control": "max-age=604800",
    });
    expect(logged.at(-1)).toMatch(/^GET \/tiles\/:version\/:z\/:x\/:y 200/);
  });

  test.each([
    ["14/0/0", 204],
    ["2/0/0", 400],
    ["9/512/0", 400],
    ["14/x/0", 400],
  ])("%s is a %i", async (path, status) => {
    expect((await get(`/tiles/${version}/${path}`)).statusCode).toBe(status);
  });
});
