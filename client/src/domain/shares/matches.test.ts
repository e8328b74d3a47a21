import { expect, test } from "vitest";
import { judgeMatches } from "./matches";

const hit = (name, metersNorth, fields = {}) => ({
  name,
  lat: metersNorth / 111_195,
  lng: 0,
  address: "Bath",
  city: "Bath",
  kind: "cafe",
  ...fields,
});
const SHARED = {
  query: "Café Nero, 4 High Street, Bath",
  name: "Café Nero",
  address: "4 High Street, Bath",
};
const HINTED = { ...SHARED, near: { lat: 0, lng: 0 } };
const NAMED = { query: "Café Nero", name: "Café Nero" };
const door = hit("High Street 4", 300, { kind: "address" });

test.each([
  ["a namesake near the hint", HINTED, [hit("Cafe Nero", 600)], 0],
  ["a namesake far from the hint", HINTED, [hit("Café Nero", 3_000)], -1],
  [
    "its name in another language",
    HINTED,
    [hit("Caffè Scuro", 600, { alias: "cafe nero" })],
    0,
  ],
  ["only the town", HINTED, [hit("Bath", 10, { kind: "town" })], -1],
  ["only the street", HINTED, [hit("High Street", 10, { kind: "street" })], -1],
  ["the street address", HINTED, [door], 0],
  ["the name before its address", HINTED, [door, hit("Café Nero", 320)], 1],
  [
    "another branch",
    HINTED,
    [hit("Café Nero", 400, { address: "Low Road 9, Bath" })],
    -1,
  ],
  [
    "the branch at the address",
    HINTED,
    [
      hit("Café Nero", 200, { address: "Low Road 9, Bath" }),
      hit("Café Nero", 700, { address: "High Street 4, Bath" }),
    ],
    1,
  ],
  [
    "two branches, neither on the spot",
    HINTED,
    [hit("Café Nero", 400), hit("Café Nero", -500)],
    -1,
  ],
  [
    "two branches, one on the spot",
    HINTED,
    [hit("Café Nero", -500), hit("Café Nero", 30)],
    1,
  ],
  ...[
    ["4 High St", "High Street 4", 0],
    ["4 Bd du Lac", "Boulevard du Lac 4", 0],
    ["Landstr. 4", "Landstrasse 4", 0],
    ["4 High St", "High Street 41", -1],
    ["4 High St", "Low Street 4", -1],
    ["4 High St", "Stall 4", -1],
    ["4 Rue de Paris", "Rue Denis 4", -1],
    ["4 St John Street", "Station Street 4", -1],
    ["Av. Diagonal, 4", "Avinguda Diagonal 4", 0],
  ].map(([shared, mapped, index]) => [
    `a namesake at ${mapped}, shared as ${shared}`,
    {
      ...NAMED,
      query: `Café Nero, ${shared}, Bath`,
      address: `${shared}, Bath`,
    },
    [hit("Café Nero", 400, { address: `${mapped}, Bath` })],
    index,
  ]),
  ...[
    ["further from", 2_000, 0],
    ["nearer to", 50, -1],
  ].map(([where, meters, index]) => [
    `a search whose other hit is ${where} its view`,
    { ...NAMED, near: HINTED.near, isNearAView: true },
    [hit("Café Nero", 700), hit("Grand Café Nero", meters)],
    index,
  ]),
  ["a longer name", HINTED, [hit("Café Nero Car Park", 40)], -1],
  [
    "no hint, and another town",
    SHARED,
    [hit("Café Nero", 0, { city: "York" })],
    -1,
  ],
  ["no hint, and one namesake", NAMED, [hit("Café Nero", 0)], 0],
  [
    "no hint, and two namesakes",
    NAMED,
    [hit("Café Nero", 0), hit("Café Nero", 9_000)],
    -1,
  ],
  [
    "a town that was itself shared",
    { query: "Bath, UK", name: "Bath", address: "UK" },
    [hit("Bath", 0, { kind: "town" })],
    0,
  ],
  [
    "a café named after its town",
    { ...SHARED, name: "Bath" },
    [hit("Bath", 0, { kind: "town" })],
    -1,
  ],
])("%s", (_, sought, hits, index) => {
  const { best, matches } = judgeMatches(hits, sought);
  expect(best).toBe(hits[index]);
  expect(matches).toHaveLength(hits.length);
});
