import { distanceMeters } from "@saved-places/common/geo";
import { expect, test } from "vitest";
import { migrate } from "@/domain/data/migrations";
import { legBy } from "@/domain/schedule/legs";
import { aPlace, dataWith } from "../../../test/sampleData";
import { describeRoughPins, placeUrl, routeUrl } from "./mapLinks";

const param = (url, name) => new URL(url).searchParams.get(name);
const pointIn = text => {
  const [lat, lng] = text.split(",").map(Number.parseFloat);
  return { lat, lng };
};
const ID_LINK = "https://maps.google.com?q=Deli&ftid=0x47e66e2964e34e2d:0x1";
const exact = aPlace({ name: "Well", lat: 1.5, lng: 2.5 });
const rough = aPlace({
  name: "Deli | Bar",
  lat: 3.5,
  lng: 4.5,
  isPinApproximate: true,
});
const addressed = { ...rough, address: "4 High St, Bath" };

test("an approximate place is sent by its name and address, not its point", () => {
  const part = { places: [exact, addressed, addressed], mode: "walk" };
  const words = "Deli Bar, 4 High St, Bath";
  expect(
    ["origin", "waypoints", "destination"].map(name =>
      param(routeUrl("google", part), name),
    ),
  ).toEqual(["1.5,2.5", words, words]);
  expect(param(routeUrl("apple", part), "waypoint")).toBe(words);
  expect(param(routeUrl("apple", part, true), "daddr")).toBe(words);
  expect(param(placeUrl("google", addressed), "query")).toBe(words);
  expect(param(placeUrl("apple", addressed), "q")).toBe(words);
  expect(describeRoughPins(part.places)).toBeUndefined();
});

test("ten long addresses still fit in one of Google's routes", () => {
  const long = {
    ...rough,
    name: "本家尾張屋",
    city: "京都",
    address: "京都府京都市中京区".repeat(4),
  };
  const url = routeUrl("google", {
    places: Array(10).fill(long),
    mode: "walk",
  });
  expect(url.length).toBeLessThan(2_048);
  expect(param(url, "origin")).toBe("本家尾張屋, 京都");
});

test("with no address it is sent its own link, or else its point, and the user is told", () => {
  expect(placeUrl("google", { ...rough, sourceUrl: ID_LINK })).toBe(ID_LINK);
  expect(param(placeUrl("apple", { ...rough, sourceUrl: ID_LINK }), "ll")).toBe(
    "3.5,4.5",
  );
  expect(describeRoughPins([exact, rough, rough])).toMatch(
    /^Deli \| Bar has only an approximate pin/,
  );
});

test("another app's link is never passed off as Google's", () => {
  const sourceUrl = "https://www.openstreetmap.org/?mlat=1.5&mlon=2.5";
  expect(param(placeUrl("google", { ...exact, sourceUrl }), "q")).toBe(
    "1.5,2.5(Well)",
  );
});

test("a leg to an approximate pin is an estimate, even with its road time", () => {
  const roadTimes = () => ({ seconds: 600, meters: 900 });
  expect(legBy("drive", exact, rough, roadTimes)).toMatchObject({
    seconds: 600,
    isEstimate: true,
  });
  expect(legBy("drive", exact, aPlace(), roadTimes).isEstimate).toBe(false);
});

const SHIFTED = { lat: 39.918, lng: 116.397 };
const TRUE_SPOT = { lat: 39.9166, lng: 116.3908 };
const sent = (app, place) =>
  pointIn(
    param(routeUrl(app, { places: [place], mode: "walk" }), "destination"),
  );

test("only Google is sent a shifted point, and only in mainland China", () => {
  const palace = aPlace({ ...TRUE_SPOT, countryCode: "CN" });
  expect(distanceMeters(sent("google", palace), SHIFTED)).toBeLessThan(10);
  expect(
    distanceMeters(pointIn(param(placeUrl("google", palace), "q")), SHIFTED),
  ).toBeLessThan(10);
  expect(sent("apple", palace)).toEqual(TRUE_SPOT);
  const peak = { lat: 22.2759, lng: 114.1455 };
  expect(sent("google", aPlace({ ...peak, countryCode: "HK" }))).toEqual(peak);
});

const LONG =
  "https://www.google.com/maps/place/Palace/data=!4m5!3m4!1s0x1:0x2!8m2!3d39.918!4d116.397";
const SHORT = "https://maps.app.goo.gl/abc";
const MOVED = { lat: 39.91661234567, lng: 116.39081234567 };

test.each([
  ["as it was saved", { sourceUrl: LONG, isPinApproximate: true }, undefined],
  ["confirmed", { sourceUrl: LONG }, undefined],
  ["from a short link", { sourceUrl: SHORT, isPinApproximate: true }, true],
  ["from a short link, confirmed", { sourceUrl: SHORT }, undefined],
  ["moved by hand", { sourceUrl: LONG, ...MOVED }, undefined],
  [
    "from a short link, moved by hand",
    { sourceUrl: SHORT, ...MOVED },
    undefined,
  ],
  [
    "from Apple",
    { sourceUrl: "https://maps.apple/p/abc", ...TRUE_SPOT },
    undefined,
  ],
])(
  "a format-1 pin in China, %s, ends at the true spot",
  (_, fields, isPinApproximate) => {
    const old = dataWith({
      places: [aPlace({ ...SHIFTED, countryCode: "CN", ...fields })],
    });
    const [place] = migrate(migrate(old, 1), 2).places;
    expect(distanceMeters(place, TRUE_SPOT)).toBeLessThan(10);
    expect(place.isPinApproximate).toBe(isPinApproximate);
    if (!isPinApproximate)
      expect(distanceMeters(sent("google", place), SHIFTED)).toBeLessThan(10);
  },
);
