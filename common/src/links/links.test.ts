import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { distanceMeters } from "../geo";
import { linkReadingSchema } from "../wire/links";
import { joinShare, splitShare } from "./findLinks";
import cases from "./fixtures/cases.json";
import { readLink } from "./index";

const answering =
  (redirects = {}, asked = []) =>
  async url => {
    asked.push(url);
    const location =
      redirects[url] ?? redirects[url.replace("https:", "http:")];
    return new Response(
      null,
      location ? { status: 302, headers: { location } } : { status: 404 },
    );
  };

// The cases are model-labelled, on public landmarks.
test.each(cases)("$id", async ({ input, redirects, expect: wanted }) => {
  const reading = await readLink(input, answering(redirects));
  expect(reading.type).toBe(wanted.type);
  if (wanted.type === "place")
    expect(distanceMeters(reading, wanted)).toBeLessThan(15);
  if (wanted.name) expect(reading.name).toBe(wanted.name);
  if (wanted.query) expect(reading.query).toContain(wanted.query);
});

test("a redirect to another host or port is not followed", async () => {
  for (const target of [
    "https://example.com/a",
    "https://maps.app.goo.gl:444/a",
  ]) {
    const asked = [];
    const short = "https://maps.app.goo.gl/abc";
    expect(
      (await readLink(short, answering({ [short]: target }, asked))).type,
    ).toBe("unreadable");
    expect(asked).toEqual([short]);
  }
});

test("mangled links and long text always get an answer", async () => {
  const junk = fc
    .tuple(fc.string({ maxLength: 4 }), fc.nat(4_500))
    .map(([unit, times]) => unit.repeat(times));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...cases),
      fc.nat(200),
      junk,
      async ({ input }, at, filler) => {
        const reading = await readLink(
          input.slice(0, at) + filler + input.slice(at),
          answering(),
        );
        expect(linkReadingSchema.safeParse(reading).success).toBe(true);
      },
    ),
    { numRuns: 400 },
  );
});

const read = text => readLink(text, answering());
const EIFFEL_TOWER = { lat: 48.85837, lng: 2.29448 };

test.each([
  "https://www.google.com/maps/place/Tour+Eiffel/data=!4m2!3m1!1s0x47e66e2964e34e2d:0x8ddca9ee380ef7e0",
  "https://maps.google.com?q=Tour+Eiffel&ftid=0x47e66e2964e34e2d:0x8ddca9ee380ef7e0",
  "https://www.google.com/maps/search/?api=1&query=Tour+Eiffel&query_place_id=ChIJLU7jZClu5kcR4PcOOO6p3I0",
  "https://maps.google.com/?saddr=1,2&daddr=Tour+Eiffel&ftid=0x1:0x2;0x47e66e2964e34e2d:0x1",
  "https://www.google.com/maps/dir/?api=1&destination=Tour+Eiffel&destination_place_id=ChIJLU7jZClu5kcR4PcOOO6p3I0",
  "Tour Eiffel\nhttps://www.google.com/maps/place//data=!4m2!3m1!1s0x47e66e2964e34e2d:0x1",
])("an id is a hint and never a pin: %s", async text => {
  const reading = await read(text);
  expect(reading).toMatchObject({ type: "lookup", name: "Tour Eiffel" });
  expect(reading.isNearAView).toBeUndefined();
  expect(distanceMeters(reading.near, EIFFEL_TOWER)).toBeLessThan(8_000);
});

test.each([
  "https://www.google.com/maps/@48.85837,2.29448,15z",
  "https://www.google.com/maps/@?api=1&map_action=pano&viewpoint=48.85837,2.29448",
  "https://maps.google.com/?ll=48.85837,2.29448",
  "https://maps.apple.com/frame?center=48.85837,2.29448",
  " 48.85837, 2.29448\n",
])("a view or a bare pair is only a hint: %s", async text => {
  expect(await read(text)).toMatchObject({
    type: "unreadable",
    near: EIFFEL_TOWER,
  });
});

test("the shared line says where a name ends", async () => {
  expect(
    await read(
      "Tea, Tea\nhttps://www.google.com/maps/place/Tea,+Tea+4+High+St,+Bath/",
    ),
  ).toMatchObject({
    name: "Tea, Tea",
    address: "4 High St, Bath",
  });
});

test("a dead short link keeps the name beside it", async () => {
  expect(await read("Café Nero\nhttps://maps.app.goo.gl/gone")).toMatchObject({
    reason: "dead-link",
    name: "Café Nero",
  });
});

test("several links keep their own names, and a repeat is read once", () => {
  const [a, b] = ["https://maps.apple/p/a", "https://maps.apple/p/b"];
  expect(splitShare(`One\n${a} (nice)\nTwo\n${b}\n${a}`)).toEqual([
    `One\n${a}`,
    `Two\n${b}`,
  ]);
  expect(splitShare(`${a}\nOne\n${b}\nTwo`)).toEqual([a, b]);
  expect(splitShare("geo:1,2 geo:3,4")).toEqual(["geo:1,2", "geo:3,4"]);
  expect(joinShare([a, "One", a])).toBe(`One\n${a}`);
});

const MAPS = "https://www.google.com/maps";
const SEARCHED = "!1m6!3m5!1s0x1:0x2!2sEarlier!8m2!3d10.5!4d20.5";
const stop = (lat, lng) => `!1m5!1m1!1s0x1:0x2!2m2!1d${lng}!2d${lat}`;

test.each([
  [
    `${MAPS}/dir/A/B/data=!4m20${SEARCHED}!4m12${stop(1.5, 2.5)}${stop(3.5, 4.5)}`,
    "B",
  ],
  [`${MAPS}/dir//B/data=!4m15${SEARCHED}!4m7!1m0${stop(3.5, 4.5)}`, "B"],
  [`${MAPS}/dir/''/''/@1,2,3z/data=!4m8!4m7!1m0${stop(3.5, 4.5)}`, undefined],
  [`${MAPS}/dir/''/'3.5,4.5'/@1,2,3z`, undefined],
  [`${MAPS}/preview/place/B/data=!4m5!3m4!1s0x1:0x2!8m2!3d3.5!4d4.5`, "B"],
  [`${MAPS}/place/1919/data=!4m5!3m4!1s0x1:0x2!8m2!3d35E-1!4d45.0E-1`, "1919"],
  ["geo:35.0E-1,4.5", undefined],
  ["geo:3.5,4.5(Old Well)", "Old Well"],
  ["https://beta.maps.apple.com/?q=Well&ll=3.5,4.5", "Well"],
  [`${MAPS}?q=3º30'N+4º30'E`, undefined],
  ["https://maps.apple.com/?q=7/11&ll=3.5,4.5", "7/11"],
  ["https://maps.apple.com/place?name=20+20&coordinate=3.5,4.5", "20 20"],
  [`[${MAPS}?q=3.5,4.5](${MAPS}?q=3.5,4.5)`, undefined],
  [`*${MAPS}?q=3.5,4.5*`, undefined],
  [`${MAPS}?q=3.5,4.5，谢谢`, undefined],
  ["Meet here:\n(maps.google.com/?q=3.5,4.5)", undefined],
])("%s is at 3.5,4.5", async (text, name) => {
  const { type, lat, lng, name: found } = await read(text);
  expect([type, lat, lng, found]).toEqual(["place", 3.5, 4.5, name]);
});

test.each([
  [`${MAPS}/place/B/data=!4m9${SEARCHED}!3m1!1s0x3:0x4`, "B"],
  [`${MAPS}/search/hotels/data=!4m7${SEARCHED}`, "hotels"],
  [`${MAPS}?q=7+11`, "7 11"],
  [`${MAPS}/place/24%2F7/data=!4m2!3m1!1s0x1:0x2`, "24/7"],
  ["https://maps.apple.com/?ll=0,0&q=Louvre", "Louvre"],
])("%s gives no point of its own", async (text, query) => {
  expect(await read(text)).toMatchObject({ type: "lookup", query });
});

test("the view after a search guides the look-up, not the one before it", async () => {
  const { near } = await read(`${MAPS}?q=Inn&sll=37.06,-95.67&ll=3.5,4.5`);
  expect(near).toEqual({ lat: 3.5, lng: 4.5 });
});

test.each([
  `${MAPS}?q=Eiffel+Tower&sll=37.06,-95.67&sspn=40.1,79.1`,
  `${MAPS}/search/Eiffel+Tower/@37.06,-95.67,4.5z`,
])("a view of a whole country is no hint for a search: %s", async text => {
  const { type, near } = await read(text);
  expect([type, near]).toEqual(["lookup", undefined]);
});

test("a route's codes give its destination as the hint, and never its start", async () => {
  const route = `${MAPS}?saddr=52.338779,4.893465&daddr=Deli&geocode=FVugHgMdGatKAA%3D%3D`;
  expect((await read(route)).near).toBeUndefined();
  expect(await read(`${route};FYcVHwMdlVJKAA%3D%3D`)).toMatchObject({
    type: "lookup",
    near: { lat: 52.368775, lng: 4.870805 },
  });
});

test.each([
  [
    "〒605-0862 京都府京都市東山区清水１丁目２９４ 清水寺 本堂",
    "清水寺 本堂",
    "〒605-0862 京都府京都市東山区清水１丁目２９４",
  ],
  ["〒605-0862 京都府京都市", "〒605-0862 京都府京都市", undefined],
  ["خان الخليلي، القاهرة", "خان الخليلي", "القاهرة"],
])("%s is parted into a name and an address", async (words, name, address) => {
  const reading = await read(`${MAPS}?q=${encodeURIComponent(words)}`);
  expect([reading.name, reading.address]).toEqual([name, address]);
});

test("a short link that never answers is given up after 8 s", async () => {
  vi.useFakeTimers();
  const fetch = vi.fn(() => new Promise(() => {}));
  const answered = vi.fn();
  readLink("https://maps.app.goo.gl/slow", fetch).then(answered);
  await vi.advanceTimersByTimeAsync(7_999);
  expect(answered).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  vi.useRealTimers();
  expect(answered.mock.lastCall[0].reason).toBe("offline");
  expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
});
