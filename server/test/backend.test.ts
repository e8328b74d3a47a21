import { createServer } from "node:http";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { createApp } from "../src/app";
import { readConfig } from "../src/core/config";
import { TOWN_DATA_DIR } from "./townData";

const logged = [];
const start = settings =>
  createApp(readConfig({ DATA_DIR: TOWN_DATA_DIR, ...settings }), line =>
    logged.push(line),
  );
const app = await start({});
afterAll(() => app.close());
const get = (url, query, on = app) => on.inject({ url, query });
const ACROSS_TOWN = { mode: "walk", points: "20,20;20.015,20.015" };

describe("/geocode", () => {
  test.each([
    ["paris", { countryCode: "FR", kind: "town" }],
    [
      "Paris Texas",
      { countryCode: "US", address: expect.stringContaining("Texas") },
    ],
    ["sao paulo", { name: "São Paulo" }],
    ["Lissabon", { name: "Lisbon", alias: expect.stringMatching(/lissabon/i) }],
    ["München", { name: "Munich", isApproximate: true }],
    ["Gütenbach, Germany", { name: "Gütenbach", kind: "town" }],
    ["Obermarcht", { name: "Obermarchtal" }],
    ["Big Ben", { city: "London" }],
    ["Louvre", { city: "Paris", stayMinutes: expect.any(Number) }],
    ["White House", { countryCode: "US", rank: expect.any(Number) }],
    ["Eifel tower", { name: "Eiffel Tower" }],
    [
      "Eiffel Tower, Av. Gustave Eiffel, 75007 Paris, France",
      { name: "Eiffel Tower" },
    ],
    ["Barcelo", { name: "Barcelona" }],
    ["heathrow airport", { kind: "airport" }],
    [
      "cafe zephyr",
      { name: "Café Zéphyrine", kind: "cafe", city: "Testhaven" },
    ],
    ["marlspike lane testhaven", { kind: "street" }],
    ["4 Quillon Street", { kind: "address", lat: expect.closeTo(20.0003) }],
    [
      "Café Zéphyrine, Quillon Street 4, 50667 Testhaven, Nowhere",
      { kind: "cafe" },
    ],
    ["Le Café Zéphyrine de Testhaven, 50667 Testhaven", { kind: "cafe" }],
    ["Unknown Bar, Quillon Street 4, Testhaven", { kind: "address" }],
  ])("%s", async (q, first) => {
    expect((await get("/geocode", { q })).json()[0]).toMatchObject(first);
  });

  test.each(['" OR zzqq:*', "***"])("%s finds no look-alike", async q => {
    expect((await get("/geocode", { q })).json()).toEqual([]);
  });

  test("near prefers the namesake close by", async () => {
    expect(
      (await get("/geocode", { q: "paris", near: "33.6,-95.5" })).json()[0]
        .countryCode,
    ).toBe("US");
  });
});

describe("roads", () => {
  test("a route follows the streets, and counts the walk to them", async () => {
    const onRoad = (await get("/route", ACROSS_TOWN)).json();
    expect(onRoad.meters).toBeCloseTo(3_235, -2);
    const off = { mode: "walk", points: "19.998,20;20.015,20.015" };
    const offRoad = (await get("/route", off)).json();
    expect(offRoad.meters - onRoad.meters).toBeCloseTo(222, -1);
    const { seconds } = (await get("/matrix", off)).json();
    expect(seconds[0][0]).toBe(0);
    expect(Math.abs(seconds[0][1] - offRoad.seconds)).toBeLessThan(30);
  });

  test("outside the data is a 422", async () => {
    expect(
      (await get("/route", { mode: "drive", points: "20.1,20;20.1,20.05" }))
        .statusCode,
    ).toBe(422);
  });
});

test.each([
  ["/geocode", { q: "x".repeat(301) }, "q"],
  ["/geocode", { q: "a", near: "91,0" }, "near"],
  ["/route", { ...ACROSS_TOWN, mode: "fly" }, "mode"],
  [
    "/matrix",
    { mode: "walk", points: Array(26).fill("1,1").join(";") },
    "points",
  ],
])("bad input to %s names its field", async (url, query, field) => {
  const answer = await get(url, query);
  expect([answer.statusCode, answer.json().detail.split(":")[0]]).toEqual([
    400,
    field,
  ]);
});

test("the log holds only the pattern, status and duration", async () => {
  await get("/geocode", { q: "secret" });
  expect(logged.at(-1)).toMatch(/^GET \/geocode 200 [\d.]+ ms$/);
});

test("the OpenAPI document comes from the wire schemas", async () => {
  const { paths } = (await get("/openapi.json")).json();
  expect(paths["/route"].get.parameters.map(({ name }) => name)).toEqual([
    "mode",
    "points",
  ]);
});

test("behind a proxy, each caller has a limit of their own", async () => {
  const limited = await start({ RATE_LIMIT: "1", TRUST_PROXY: "127.0.0.1" });
  onTestFinished(() => limited.close());
  const statuses = [];
  for (const caller of ["192.0.2.1", "192.0.2.2", "192.0.2.1"])
    statuses.push(
      (
        await limited.inject({
          url: "/geocode?q=rome",
          headers: { "x-forwarded-for": caller },
        })
      ).statusCode,
    );
  expect(statuses).toEqual([200, 200, 429]);
});

test("an operator's own Photon and Valhalla: answers, errors and silence", async () => {
  let reply;
  let asked;
  const upstream = createServer((request, response) => {
    asked = request;
    if (reply) response.writeHead(reply[0]).end(JSON.stringify(reply[1]));
  });
  await new Promise(done => upstream.listen(0, "127.0.0.1", done));
  const url = `http://127.0.0.1:${upstream.address().port}`;
  const remote = await start({ PHOTON_URL: url, VALHALLA_URL: url });
  onTestFinished(() =>
    Promise.all([remote.close(), upstream.close().closeAllConnections()]),
  );
  const both = () =>
    Promise.all([
      get("/geocode", { q: "dom" }, remote),
      get("/route", ACROSS_TOWN, remote),
    ]);
  const statuses = async () => (await both()).map(answer => answer.statusCode);

  expect(await statuses()).toEqual([504, 504]);
  reply = [400, { error_code: 171, message: "No suitable edges" }];
  expect(await statuses()).toEqual([502, 422]);
  reply = [400, { error_code: 499, message: "Unknown" }];
  expect(await statuses()).toEqual([502, 502]);
  await remote.inject({
    url: "/geocode?q=dom",
    headers: { "accept-language": "fr-CH, fr;q=0.9" },
  });
  expect(asked.headers["accept-language"]).toBe("fr-CH, fr;q=0.9");
  const properties = {
    name: "Dom",
    city: "Köln",
    countrycode: "DE",
    osm_value: "church",
  };
  const trip = { summary: { time: 60, length: 1.5 }, legs: [] };
  reply = [
    200,
    {
      features: [{ geometry: { coordinates: [6.9, 50.9] }, properties }],
      trip,
    },
  ];
  expect((await both()).map(answer => answer.json())).toMatchObject([
    [{ name: "Dom", lat: 50.9, lng: 6.9, kind: "church" }],
    { seconds: 60, meters: 1500 },
  ]);
});
