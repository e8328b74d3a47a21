import { readFileSync } from "node:fs";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { foldText } from "../fold";
import { distanceMeters } from "../geo";
import { geocodeAnswerSchema } from "../wire/geocode";
import {
  findByName,
  findPoints,
  findSureMatch,
  localityAt,
  sightsIn,
  sightsNear,
  sightsOfTown,
  townsIn,
} from ".";
import { KIND_RADIUS_METERS } from "./kinds";

const readCases = name =>
  readFileSync(new URL(`cases/${name}.txt`, import.meta.url), "utf8")
    .split("\n")
    .filter(line => line && !line.startsWith("#"))
    .map(line => line.split("|"));
const first = async (query, near?) => (await findByName(query, near))[0];
const names = hits => hits.map(hit => hit.name);

const PARIS = { lat: 48.857, lng: 2.352 };
const SAN_FRANCISCO = { lat: 37.77, lng: -122.42 };

describe("finding by name", () => {
  test("travelers' queries come first at the right spot, and unknown places give nothing", async () => {
    const misses = [];
    for (const [query, lat, lng] of readCases("queries")) {
      const hit = await first(query);
      const reach = Math.max(400, 2 * KIND_RADIUS_METERS[hit?.kind]);
      const isRight = lat
        ? hit && distanceMeters(hit, { lat: +lat, lng: +lng }) < reach
        : !hit;
      if (!isRight) misses.push(`${query}: ${hit?.name}`);
    }
    expect(misses).toEqual([]);
  });

  test("a hit fills the form", async () => {
    expect(await first("golden pavilion")).toMatchObject({
      name: "Kinkaku-ji",
      alias: "Golden Pavilion",
      otherNames: expect.arrayContaining(["金閣寺"]),
      kind: "temple",
      city: "Kyoto",
      countryCode: "JP",
      address: "Kyoto, Japan",
      stayMinutes: 60,
      isFullMatch: true,
    });
  });

  test.each([
    ["eif", "Eiffel Tower"],
    ["sagrada fa", "Sagrada Família"],
    ["statue of liberty new yo", "Statue of Liberty"],
    ["effiel tow", "Eiffel Tower"],
    ["trafalgar squrae", "Trafalgar Square"],
    ["dome of the rcck", "Dome of the Rock"],
    ["soho london", "Soho"],
    ["queen victoria market", "Queen Victoria Market"],
    ["tirta empul", "Tirta Empul"],
    ["muenchen", "Munich"],
    ["bad ischl", "Bad Ischl"],
    ["comillas", "Comillas"],
    ["CDG", "Charles de Gaulle International Airport"],
  ])("%s is %s", async (query, name) => {
    expect((await first(query)).name).toBe(name);
  });

  test.each([
    "",
    " ?! ",
    "fukuoka castle ruins hotel",
    "hammer museum",
    "quoll",
    "x".repeat(5_000),
  ])("%.30s gives nothing", async query =>
    expect(await findByName(query)).toEqual([]),
  );

  test("three small letters are a name's start before an airport's code", async () => {
    expect((await first("san")).kind).not.toBe("airport");
    expect((await first("SAN")).kind).toBe("airport");
  });

  test("nearness chooses among namesakes, but does not beat great fame", async () => {
    expect((await first("chinatown", SAN_FRANCISCO)).city).toBe(
      "San Francisco",
    );
    expect((await first("pantheon")).city).toBe("Rome");
    expect((await first("pantheon", PARIS)).city).toBe("Paris");
    const dallas = { lat: 32.78, lng: -96.8 };
    expect((await first("paris", dallas)).countryCode).toBe("FR");
  });

  test("namesakes show their region", async () => {
    const addresses = (await findByName("springfield")).map(hit => hit.address);
    expect(addresses).toContain("Illinois, United States");
    expect(new Set(addresses.slice(0, 5)).size).toBe(5);
    expect((await first("saigon")).region).toMatch(/Ho Chi Minh/);
  });

  test("any text gets a valid answer, and the same one again", () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: "grapheme" }), async query => {
        const hits = await findByName(query, PARIS);
        expect(geocodeAnswerSchema.parse(hits)).toEqual(hits);
        expect(await findByName(query, PARIS)).toEqual(hits);
      }),
    ));

  test("a match is sure only when it is whole and has no rival", async () => {
    const sure = async (query, near?) =>
      (await findSureMatch(query, near))?.city;
    expect(await sure("the Golden Pavilion")).toBe("Kyoto");
    expect(await sure("Chinatown", SAN_FRANCISCO)).toBe("San Francisco");
    for (const query of ["Chinatown", "Springfield", "eif", "Eifgel Tower"])
      expect(await sure(query)).toBeUndefined();
  });
});

describe("the city of a point", () => {
  test("is what a traveler would say", async () => {
    const misses = [];
    for (const [lat, lng, city, countryCode] of readCases("spots")) {
      const found = await localityAt({ lat: +lat, lng: +lng });
      expect(found.countryCode, city).toBe(countryCode);
      if (foldText(found.city) !== foldText(city)) misses.push(city);
    }
    // Towns are points, so one beside a far larger city can lose its edge to it.
    expect(misses).toEqual(["Jersey City"]);
  });

  test.each([
    [34.665, 32.886, "CY"],
    [-16.8, 179.99, "FJ"],
    [90, 0, undefined],
    [0, 0, undefined],
  ])("%d, %d is in %s", async (lat, lng, countryCode) => {
    expect((await localityAt({ lat, lng })).countryCode).toBe(countryCode);
  });
});

describe("surroundings", () => {
  test("a town offers its sights, best known first, and day trips", async () => {
    const { sights, dayTrips } = await sightsOfTown(await first("Kyoto"));
    expect(names(sights.slice(0, 8))).toEqual(
      expect.arrayContaining(["Kinkaku-ji", "Kiyomizu-dera"]),
    );
    expect(names(sights)).not.toContain("Kyoto Station");
    expect(dayTrips.map(hit => hit.city)).toContain("Nara");
  });

  test.each([
    ["Rome", "Vatican Museums", "Pompeii"],
    ["Capri", "Blue Grotto", "Pompeii"],
    ["Bali", "Uluwatu Temple", "Borobudur"],
  ])("%s has %s but not %s", async (town, inside, outside) => {
    const { sights } = await sightsOfTown(await first(town));
    expect(names(sights)).toContain(inside);
    expect(names(sights)).not.toContain(outside);
  });

  test("sights come by distance, and by view", async () => {
    const tower = { lat: 48.8584, lng: 2.2945 };
    expect((await sightsNear(tower, 500))[0].name).toBe("Eiffel Tower");
    const box = { south: 48.85, north: 48.87, west: 2.28, east: 2.3 };
    expect(names(await sightsIn(box, 1))).toEqual(["Eiffel Tower"]);
  });

  test("towns come by country, and by a view across the date line", async () => {
    expect(names(await townsIn({ countryCode: "FR" }, 1))).toEqual(["Paris"]);
    const pacific = { south: -25, north: -10, west: 175, east: 190 };
    expect(names(await townsIn(pacific, 20))).toEqual(
      expect.arrayContaining(["Suva", "Apia"]),
    );
  });
});

test.each([
  "V75V+8Q Paris",
  "v75v+8q, Paris, France",
  "V75V+8QX 7th arrondissement, 75007 Paris, France",
  "Paris V75V+8Q",
])("the short plus code %s is the Eiffel Tower", async text => {
  const [point, ...others] = await findPoints(text);
  expect(distanceMeters(point, { lat: 48.8584, lng: 2.2945 })).toBeLessThan(20);
  expect(others).toEqual([]);
});

test("a short plus code needs its town, and gives a point for each namesake", async () => {
  expect(await findPoints("V75V+8Q")).toEqual([]);
  expect(await findPoints("V75V+8Q France")).toEqual([]);
  expect((await findPoints("Q8XX+XX Springfield")).length).toBeGreaterThan(1);
});
