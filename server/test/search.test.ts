import { findByName } from "@saved-places/common/gazetteer";
import { distanceMeters, formatPoint } from "@saved-places/common/geo";
import { describe, expect, test } from "vitest";
import {
  change,
  drawMap,
  newFolder,
  square,
  startOn,
  writeExtract,
} from "./madeUpMaps";

// Made-up places, at Monaco so that the gazetteer knows their city.
const map = drawMap({ lat: 43.734, lng: 7.42 });
const street = (name, north) => {
  for (const east of [0, 100, 200])
    map.way(
      [
        [east, north],
        [east + 100, north],
      ],
      { highway: "residential", name },
    );
};
const house = (name, number) => ({
  "addr:street": name,
  "addr:housenumber": number,
  "addr:postcode": "98000",
});
street("Boulevard des Lilas", 100);
street("Avenue Princesse Odile", 150);
street("Place du Tarot", 200);
street("Quellenstrasse", 250);
for (let east = 0; east < 3_000; east += 100)
  map.way(
    [
      [east, 2_000],
      [east + 100, 2_000],
    ],
    { highway: "primary", name: "Route Longue" },
  );
map.node([300, 400], { place: "suburb", name: "Monte-Carlo" });
map.node([10, 110], house("Boulevard des Lilas", "20"));
map.node([40, 110], house("Boulevard des Lilas", "200"));
map.node([10, 260], house("Quellenstrasse", "5"));
map.node([50, 160], {
  amenity: "restaurant",
  name: "Zoya",
  ...house("Avenue Princesse Odile", "26"),
});
map.node([60, 210], {
  amenity: "bar",
  name: "Lotus Bar",
  opening_hours: "Tu-Sa 18:00-02:00",
});
map.node([250, 10], { highway: "bus_stop", name: "Monaco Zoya" });
map.node([70, 210], { tourism: "hotel", name: "Hôtel de Brume" });
map.node([80, 210], {
  tourism: "museum",
  name: "Musée Cartographique",
  "name:ja": "地図博物館",
  opening_hours: "Apr-Oct 10:00-18:00",
});
map.way(square([100, 300], 30), {
  building: "yes",
  name: "Kayak Club de Monaco",
});
for (let branch = 0; branch < 40; branch++)
  map.node([branch * 3_000, 5_000], {
    shop: "supermarket",
    name: "Panier Express",
  });

// A castle round a yard, in two ways, and signs that bear its name.
const walls = square([1_000, 1_000], 100);
map.area(
  { name: "Schloss Rabenfels", historic: "castle", tourism: "attraction" },
  [map.way(walls.slice(0, 3)), map.way(walls.slice(2).reverse())],
  [map.way(square([1_020, 1_020], 60))],
);
for (const east of [900, 1_400])
  map.node([east, 1_000], {
    tourism: "information",
    information: "guidepost",
    name: "Schloss Rabenfels",
    wikipedia: "de:Schloss Rabenfels",
  });
map.way(
  [
    [0, 600],
    [300, 600],
    [300, 900],
    [260, 900],
    [260, 640],
    [40, 640],
    [40, 900],
    [0, 900],
    [0, 600],
  ],
  { leisure: "park", name: "Parc du Fer" },
);

const [museum] = await findByName("Oceanographic Museum Monaco");
const door = drawMap(museum, 10_000);
door.node([30, 30], {
  tourism: "museum",
  name: "Musée Océanographique",
  "name:en": museum.name,
  opening_hours: "10:00-18:00",
});

const dataDir = newFolder();
await change(dataDir, {
  add: [
    await writeExtract("port", map.elements()),
    await writeExtract("same-port", map.elements()),
    await writeExtract("museum", door.elements()),
  ],
});
const { get } = await startOn(dataDir);
const search = async (q, near) =>
  (
    await get("/geocode", { q, ...(near && { near: formatPoint(near) }) })
  ).json();
const FAR_HINT = map.at([7_000, 6_000]);

test.each([
  [
    "20 Boulevard des Lilas, 98000 Monaco",
    { kind: "address", street: "Boulevard des Lilas", houseNumber: "20" },
  ],
  ["20 Bd des Lilas 98000 Monaco", { kind: "address", houseNumber: "20" }],
  ["Bd des Lilas, 20, Monaco", { kind: "address", houseNumber: "20" }],
  ["22 Bd des Lilas, 98000 Monaco", { kind: "street", isApproximate: true }],
  ["Quellenstr. 5", { name: "Quellenstrasse 5" }],
  ["quellen straße", { kind: "street" }],
  ["quellenstra", { kind: "street" }],
  ["boulevard des lil", { kind: "street" }],
  [
    "Monaco Cartographic Museum",
    { name: "Musée Cartographique", city: "Monaco", countryCode: "MC" },
  ],
  ["地図博物館", { otherNames: ["地図博物館"], alias: "地図博物館" }],
  ["Rabenfels Castle", { kind: "castle" }],
  ["Restaurant Zoya", { name: "Zoya" }],
  ["Zoya Monaco", { kind: "restaurant" }],
  ["RAF Marham", { kind: "airport", countryCode: "GB" }],
  ["oberpfaffenhofen airp", { name: "Oberpfaffenhofen Airport" }],
  ["Findlay Airport, United States", { kind: "airport", city: "Findlay" }],
  ["Riverside", { kind: "town" }],
])("%s", async (q, first) => {
  expect((await search(q))[0]).toMatchObject(first);
});

describe("a share, with a hint that is 9 km off", () => {
  test.each([
    ["ZOYA Monte-Carlo, 26 Av. Princesse Odile, 98000 Monaco", ["Zoya"]],
    ["Zoya Fairview Monte Carlo", ["Zoya"]],
    [
      "Lotus-Bar Monte-Carlo, Pl. du Tarot, 98000 Monaco",
      ["Lotus Bar", "Place du Tarot"],
    ],
    [
      "Monaco Kayak Club, Quai Louis II, 98000 Monaco",
      ["Kayak Club de Monaco"],
    ],
    [
      "Le Louis XX, Hôtel de Brume, Pl. du Tarot, 98000 Monaco",
      ["Place du Tarot", "Hôtel de Brume"],
    ],
    [
      "Song Qi, 7 Av. Princesse Odile, 98000 Monaco",
      ["Avenue Princesse Odile"],
    ],
    [
      "New Name, 20 Bd des Lilas, 98000 Monaco",
      ["Boulevard des Lilas 20", "Boulevard des Lilas"],
    ],
  ])("%s", async (q, names) => {
    const found = (await search(q, FAR_HINT)).map(hit => hit.name);
    expect(found.slice(0, names.length)).toEqual(names);
  });

  test("a namesake in another town is not offered", async () => {
    const found = await search("Zoya, 1 High St, Leeds", {
      lat: 53.8,
      lng: -1.5,
    });
    expect(found.map(hit => hit.name)).not.toContain("Zoya");
  });
});

test("of many branches, the nearest comes first", async () => {
  const branch = map.at([39 * 3_000, 5_000]);
  expect((await search("Panier Express", branch))[0]).toMatchObject(branch);
});

test("a street in pieces and in two regions is one hit, at its middle", async () => {
  const found = await search("Avenue Princesse Odile");
  expect(found.map(hit => hit.kind)).toEqual(["street"]);
  expect(distanceMeters(found[0], map.at([150, 150]))).toBeLessThan(60);
});

test("a long street is found on the stretch that is asked for", async () => {
  for (const east of [0, 2_900]) {
    const near = map.at([east, 2_000]);
    const [street] = await search("Route Longue", near);
    expect(distanceMeters(street, near)).toBeLessThan(1_000);
  }
});

test("a castle comes before its guideposts, at a point within its walls", async () => {
  const [castle] = await search("Schloss Rabenfels");
  expect(castle.kind).toBe("castle");
  const isWithin = (from, to) =>
    ["lat", "lng"].every(
      axis =>
        castle[axis] > map.at([from, from])[axis] &&
        castle[axis] < map.at([to, to])[axis],
    );
  expect([isWithin(1_000, 1_100), isWithin(1_020, 1_080)]).toEqual([
    true,
    false,
  ]);
});

test("a park shaped like a U is found in it, not between its arms", async () => {
  const [park] = await search("Parc du Fer");
  expect(park.lat).toBeGreaterThan(map.at([0, 600]).lat);
  expect(park.lat).toBeLessThan(map.at([0, 640]).lat);
});

test("hours come with a place, if one week holds all year", async () => {
  const night = [["18:00", "02:00"]];
  expect((await search("Lotus Bar"))[0].hours).toEqual([
    [],
    night,
    night,
    night,
    night,
    night,
    [],
  ]);
  expect((await search("Musée Cartographique"))[0].hours).toBeUndefined();
});

test("a well-known place is one hit, with the map's door and hours", async () => {
  const found = await search("Monaco Oceanographic Museum");
  expect(found.filter(hit => distanceMeters(hit, museum) < 200)).toMatchObject([
    {
      name: museum.name,
      stayMinutes: museum.stayMinutes,
      ...door.at([30, 30]),
      hours: Array(7).fill([["10:00", "18:00"]]),
    },
  ]);
});

test("a first start answers from the gazetteer, and later knows small towns too", {
  timeout: 300_000,
}, async () => {
  const { get } = await startOn(newFolder(), { isFirstStart: true });
  expect((await get("/health")).json()).toEqual({
    status: "ok",
    isIndexing: true,
  });
  expect((await get("/geocode", { q: "Kyoto" })).json()[0].countryCode).toBe(
    "JP",
  );
  await expect
    .poll(
      async () => (await get("/geocode", { q: "Gütenbach" })).json()[0]?.name,
      { timeout: 280_000, interval: 500 },
    )
    .toBe("Gütenbach");
});
