import { readFileSync } from "node:fs";
import { STREETS_BY_COUNTRY } from "@saved-places/common/gazetteer/streets";
import { distanceMeters } from "@saved-places/common/geo";
import { readLinkOffline } from "@saved-places/common/links";
import { expect, test, vi } from "vitest";
import { radiusMeters } from "@/domain/shares/placing/placeKinds";
import { placeClues } from "./placeClues";
import { placeReading } from "./placeReading";

const moved = ({ lat, lng }, meters, turn = 0) => ({
  lat: lat + (meters * Math.cos(turn)) / 111_195,
  lng:
    lng + (meters * Math.sin(turn)) / 111_195 / Math.cos((lat * Math.PI) / 180),
});
const isExact = ({ point, isApproximate }) => Boolean(point && !isApproximate);
const shareOf = (words, id = "0x47e66e2964e34e2d:0x1") =>
  readLinkOffline(
    `https://maps.google.com?q=${encodeURIComponent(words)}&ftid=${id}`,
  );

// Model-labelled. A "?" marks a business that is named after a sight, or a branch.
const SHARES = readFileSync(
  new URL("fixtures/shares.txt", import.meta.url),
  "utf8",
)
  .trim()
  .split("\n")
  .map(line => {
    const [position, words] = line.split("|");
    const [lat, lng] = position.replace("?", "").split(",").map(Number);
    return { words, truth: { lat, lng }, isWellKnown: line[0] !== "?" };
  });

test("nine in ten well-known shares are exact offline, and none is wrong unmarked", {
  timeout: 180_000,
}, async () => {
  const missed = new Set();
  const wrong = new Set();
  for (const [at, { words, truth, isWellKnown }] of SHARES.entries())
    for (const meters of [40, 600, 2_500, 9_800]) {
      const { name, address } = shareOf(words);
      const placed = await placeClues({
        name,
        address,
        near: moved(truth, meters, at),
      });
      const allowed =
        isWellKnown && placed.best ? 100 + radiusMeters(placed.best) : 50;
      if (!isExact(placed)) isWellKnown && missed.add(words);
      else if (distanceMeters(placed.point, truth) > allowed)
        wrong.add(`${words} as ${placed.best?.name}`);
    }
  expect([...wrong]).toEqual([]);
  expect(
    missed.size / SHARES.filter(each => each.isWellKnown).length,
  ).toBeLessThan(0.1);
});

test.each([
  [
    "Eiffel Tower, Av. Gustave Eiffel, 75007 Paris, France",
    "0x47e66e2964e34e2d:0x8ddca9ee380ef7e0",
    48.8584,
    2.2945,
  ],
  [
    "Arashiyama Bamboo Forest, Ukyo Ward, Kyoto, Japan",
    "0x6001abebbf5c8bad:0xfb9ffc7bbdd67cdd",
    35.0168,
    135.6713,
  ],
])(
  "%s is exact, though its real id is kilometres off",
  async (words, id, lat, lng) => {
    const placed = await placeReading(shareOf(words, id));
    expect(isExact(placed)).toBe(true);
    expect(distanceMeters(placed.point, { lat, lng })).toBeLessThan(300);
  },
);

test("an id across the border leaves an approximate pin in the address's town", async () => {
  const placed = await placeReading(
    shareOf(
      "COYA Monte-Carlo, 26 Av. Princesse Grace, 98000 Monaco",
      "0x12cde93c96699329:0x39a1d7519502c0ec",
    ),
  );
  expect(placed).toMatchObject({
    isApproximate: true,
    city: "Monaco",
    countryCode: "MC",
  });
  expect(
    distanceMeters(placed.point, { lat: 43.7384, lng: 7.4246 }),
  ).toBeLessThan(1_500);
});

test("a name alone is placed only on a sure match, and a nearby view helps", async () => {
  const kyoto = { near: { lat: 35.01, lng: 135.77 }, isNearAView: true };
  expect(
    (await placeClues({ name: "the Golden Pavilion", ...kyoto })).best.name,
  ).toBe("Kinkaku-ji");
  expect(
    (await placeClues({ name: "Aunt May's noodles", ...kyoto })).point,
  ).toBeUndefined();
  const addressed = await placeClues({
    name: "Aunt May's",
    address: "4 Low Rd, Bath, UK",
  });
  expect([addressed.point, addressed.city]).toEqual([undefined, "Bath"]);
});

test.each([
  ["the Forbidden City", 39.918, 116.397, 39.9166, 116.3908],
  ["Kyoto", 35.0394, 135.7292, 35.0394, 135.7292],
  ["Seoul", 37.5796, 126.977, 37.5796, 126.977],
  ["Hong Kong", 22.2759, 114.1455, 22.2759, 114.1455],
  ["Taipei", 25.034, 121.5645, 25.034, 121.5645],
])(
  "Google's point in %s ends at the true spot",
  async (_, lat, lng, trueLat, trueLng) => {
    const placed = await placeReading(
      readLinkOffline(`https://maps.google.com?q=${lat},${lng}`),
    );
    expect(isExact(placed)).toBe(true);
    expect(
      distanceMeters(placed.point, { lat: trueLat, lng: trueLng }),
    ).toBeLessThan(10);
    const fromApple = await placeReading(
      readLinkOffline(`https://maps.apple.com?ll=${lat},${lng}`),
    );
    expect(fromApple.point).toEqual({ lat, lng });
  },
);

const BATH = { lat: 51.381, lng: -2.359 };
const hit = (name, metersNorth, fields = {}) => ({
  name,
  ...moved(BATH, metersNorth),
  address: "Bath",
  city: "Bath",
  countryCode: "GB",
  kind: "cafe",
  ...fields,
});
const at = (street, houseNumber) => ({ street, houseNumber });
const door = hit("High Street 4", 1_300, {
  kind: "address",
  ...at("High Street", "4"),
});
const street = hit("High Street", 900, { kind: "street", isApproximate: true });
const NERO = {
  name: "Café Nero",
  address: "4 High St, Bath BA1 5AQ, UK",
  near: BATH,
};
const answering = hits => ({ search: async () => ({ hits }) });

test.each([
  ["a namesake far from the hint", [hit("Cafe Nero", 6_000)], 0],
  ["a namesake out of reach", [hit("Café Nero", 15_000)], -1],
  ["another word order", [hit("Nero Café", 600)], 0],
  ["its kind left out", [hit("Nero", 600)], 0],
  ["another kind", [hit("Hotel Nero", 600, { kind: "hotel" })], -1],
  [
    "another language",
    [hit("Caffè Scuro", 600, { otherNames: ["Cafe Nero"] })],
    0,
  ],
  ["a longer name", [hit("Café Nero Car Park", 40, { kind: "parking" })], -1],
  ["its bus stop", [hit("Café Nero", 400, { kind: "bus_stop" })], -1],
  ["its chair lift", [hit("Café Nero", 400, { kind: "chair_lift" })], -1],
  ["a sister house", [hit("Café Nero & Bar", 300)], -1],
  ["that name by its street", [street, hit("Café Nero & Bar", 800)], 1],
  ["the street and number", [street, door], 1],
  ["the name at its door", [door, hit("Café Nero", 1_320)], 1],
  ["a namesake away from the door", [door, hit("Café Nero", 400)], 0],
  ["a namesake far from the street", [street, hit("Café Nero", -900)], -1],
  ["another branch", [hit("Café Nero", 400, at("Low Road", "9"))], -1],
  [
    "the branch at the address",
    [
      hit("Café Nero", 200, at("Low Road", "9")),
      hit("Café Nero", 700, at("High Street", "4")),
    ],
    1,
  ],
  [
    "two branches, neither on the spot",
    [hit("Café Nero", 400), hit("Café Nero", -500)],
    -1,
  ],
  [
    "two branches, one on the spot",
    [hit("Café Nero", -500), hit("Café Nero", 30)],
    1,
  ],
  [
    "that door in the next town",
    [{ ...door, ...moved(BATH, 5_000), city: "Marshfield" }],
    -1,
  ],
  [
    "a namesake in the next town",
    [hit("Café Nero", 5_000, { city: "Marshfield" })],
    -1,
  ],
])("the backend has %s", async (_, hits, index) => {
  const placed = await placeClues(NERO, answering(hits));
  expect(isExact(placed) ? placed.point.lat : undefined).toBe(hits[index]?.lat);
  expect(placed.matches.filter(match => match.city !== "Bath")).toEqual([]);
});

test("a chain's only mapped branch is not taken without its street", async () => {
  const clues = { ...NERO, name: "Starbucks" };
  expect(
    isExact(await placeClues(clues, answering([hit("Starbucks", 600)]))),
  ).toBe(false);
});

test("the street makes a better approximate pin than the hint", async () => {
  expect(await placeClues(NERO, answering([street]))).toMatchObject({
    point: { lat: street.lat },
    isApproximate: true,
    city: "Bath",
  });
});

test.each([
  ["its door far from the sight", "address", 1_300, "address"],
  ["its door at the sight", "address", 200, "theatre"],
  ["its street far from the sight", "street", 1_000, undefined],
  ["its street by the sight", "street", 700, "theatre"],
])("a share with a sight's name has %s", async (_, kind, meters, found) => {
  const sight = { lat: 48.8841, lng: 2.3323 };
  const mapped = {
    ...moved(sight, -meters),
    name: "Rue Cadet",
    address: "Paris",
    city: "Paris",
    kind,
    ...(kind === "address" && at("Rue Cadet", "12")),
  };
  const placed = await placeClues(
    {
      name: "Moulin Rouge",
      address: "12 Rue Cadet, 75009 Paris, France",
      near: moved(sight, 3_000),
    },
    answering([
      mapped,
      { ...sight, name: "Moulin Rouge", address: "Paris", kind: "theatre" },
    ]),
  );
  expect(isExact(placed) ? placed.best.kind : undefined).toBe(found);
});

test.each([
  ["Moulin Rouge", "12 Rue Cadet, 75009 Paris, France", false],
  ["Moulin Rouge", "82 Bd de Clichy, 75018 Paris, France", true],
  ["Café de Flore", undefined, false],
  ["Café de Flore", "172 Bd Saint-Germain, 75006 Paris, France", true],
])(
  "%s at %s, with its id far off, is exact: %s",
  async (name, address, isSure) => {
    const placed = await placeClues({
      name,
      address,
      near: { lat: 48.87, lng: 2.36 },
    });
    expect(isExact(placed)).toBe(isSure);
    expect((placed.best ?? placed.matches[0]).name).toBe(name);
  },
);

test("each listed street belongs to a row", () => {
  const unknown = Object.entries(STREETS_BY_COUNTRY).flatMap(
    ([code, streets]) => {
      const file = `../../../../common/src/gazetteer/rows/${code.toLowerCase()}.txt`;
      const rows = readFileSync(new URL(file, import.meta.url), "utf8");
      const names = rows.split("\n").map(row => row.split("|")[0]);
      return Object.keys(streets).filter(name => !names.includes(name));
    },
  );
  expect(unknown).toEqual([]);
});

test("the backend is asked only when the gazetteer is unsure, and its failure is told", async () => {
  const geocoder = {
    search: vi.fn(async () => ({ hits: [], failure: "busy" })),
  };
  await placeReading(shareOf("Eiffel Tower, Paris, France"), geocoder);
  expect(geocoder.search).not.toHaveBeenCalled();
  expect(await placeClues(NERO, geocoder)).toMatchObject({
    point: BATH,
    requestFailure: "busy",
  });
});

test.each([
  "Taj Mahal\nhttps://maps.google.com/?cid=1234567",
  "https://www.google.com/maps/place/Taj+Mahal/@51.52,-0.14,17z",
])("a restaurant is not taken for its famous namesake: %s", async text => {
  expect((await placeReading(readLinkOffline(text))).point).toBeUndefined();
});
