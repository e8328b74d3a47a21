import fc from "fast-check";
import { expect, test } from "vitest";
import { parseCoordinates, readCoordinates } from "./coordinates";
import { distanceMeters } from "./geo";

const expectNear = (point, lat, lng) =>
  expect(distanceMeters(point, { lat, lng })).toBeLessThan(20);

test.each([
  "48.8584, 2.2945",
  "48.8584,2.2945",
  "(48.8584 2.2945)",
  '"48.8584, 2.2945"',
  "48.8584, 2.2945.",
  "48.8584\n2.2945",
  "+48.8584 / +2.2945",
  "４８．８５８４，２．２９４５",
  "48,8584 2,2945",
  "48,8584; 2,2945",
  "48,8584, 2,2945",
  `48°51'30"N 2°17'40"E`,
  `48°51'30"N2°17'40"E.`,
  "48°51'30''N 2°17'40''E",
  "48° 51′ 30″ N, 2° 17′ 40″ E",
  "48°51′30,2″N 2°17′40″E",
  `48°51'30" 2°17'40"`,
  "48.8584° 2.2945°",
  "48 51 30.2 2 17 40.2",
  "48 51 30 N 2 17 40 E",
  "48d51m30sN 2d17m40sE",
  `48 deg 51' 30.24" N, 2 deg 17' 40.20" E`,
  "N 48°51.504' E 2°17.670'",
  "N48 51.504 E002 17.670",
  "n48.8584 e2.2945",
  "48.8584N 2.2945E",
  "2.2945° E, 48.8584° N",
  "48.8584 North, 2.2945 East",
  "Lat: 48.8584, Lon: 2.2945",
  "Lon: 2.2945, Lat: 48.8584",
  "Latitude: 48.8584 N\nLongitude: 2.2945 E",
  "lat=48.8584&lng=2.2945",
  '{"lng": 2.2945, "lat": 48.8584}',
  "Lat/Long: 48.8584, 2.2945",
  "Breitengrad: 48,8584 Längengrad: 2,2945",
  "Широта: 48.8584, Долгота: 2.2945",
  "GPS: 48.8584, 2.2945",
  "@48.8584,2.2945,17z",
  "@48.8584,2.2945,16.75z",
  "48°51′30″N 2°17′40″E / 48.8583°N 2.2944°E",
  "Coordinates: 48°51′29.6″N 2°17′40.2″E\ufeff / \ufeff48.858222°N 2.294500°E\ufeff / 48.858222; 2.294500",
  "48° 51′ 30″ Nord, 2° 17′ 40″ Ost",
  "48° 51′ 30″ nord, 2° 17′ 40″ est",
  "48° 51′ 30″ n. Br., 2° 17′ 40″ ö. L.",
  "48° 51′ 30″ nördlicher Breite, 2° 17′ 40″ östlicher Länge",
  "北緯48度51分30秒 東経2度17分40秒",
  "北緯48度51分30秒 東経2度17分40秒 / 北緯48.8583度 東経2.2944度",
  "48°51′30″ с. ш. 2°17′40″ в. д.",
  "48.8584 с.ш., 2.2945 в.д.",
  "48°51′30″ северной широты, 2°17′40″ восточной долготы",
  "8FW4V75V+8Q",
  "8fw4v75v+8q Paris",
])("%s is the Eiffel Tower", text => {
  expectNear(parseCoordinates(text), 48.8584, 2.2945);
});

test.each([
  ["41 24.2028, 2 10.4418", 41.40338, 2.17403],
  ["N 37º 07.011 / W 121º 58.01", 37.11685, -121.96683],
  ["40:26:46N 79:56:55W", 40.44611, -79.94861],
  [`40d 26' 47" N 79d 58' 36" W`, 40.44639, -79.97667],
  ["40°26.767', -79°58.933'", 40.44612, -79.98222],
  ["40.7 -74.0", 40.7, -74],
  ["40.7° N, -74.0° W", 40.7, -74],
  ["-0°30' -78°30'", -0.5, -78.5],
  ["−22.5, −43.25", -22.5, -43.25],
  ["22°30'S 43°15'W", -22.5, -43.25],
  ["22° 30′ Süd, 43° 15′ West", -22.5, -43.25],
  ["22° 30′ Sur, 43° 15′ Oeste", -22.5, -43.25],
  ["南緯22度30分 西経43度15分", -22.5, -43.25],
  ["22°30′ ю. ш. 43°15′ з. д.", -22.5, -43.25],
  ["51.5, 5.0E-4", 51.5, 0.0005],
  ["0.0, 0.0", 0, 0],
  ["48°, 2°", 48, 2],
])("%s is %d, %d", (text, lat, lng) => {
  expectNear(parseCoordinates(text), lat, lng);
});

test.each([
  "91.5, 2.5",
  "48.8584",
  "48,8584",
  "7 11",
  "7/11",
  "7-11",
  "48, 2",
  "10:30 11:45",
  "9.30-17.30",
  "1.2.3",
  "20 5th Avenue",
  "10, Downing Street",
  "12.5 Main St 4.5",
  `48°61'N 2°E`,
  "48N 2S",
  "Lat: 48.8, Lat: 2.2",
  "48.85, 2.29 / 35.01, 135.77",
])("%s is no point", text => {
  expect(readCoordinates(text)).toEqual([]);
});

test("whole numbers are a point where nothing else is expected", () => {
  expect(parseCoordinates("48,2", { allowsWhole: true })).toEqual({
    lat: 48,
    lng: 2,
  });
});

test("a lone O gives both points, and neither as the only one", () => {
  const text = "52° 30′ N, 13° 24′ O";
  expect(readCoordinates(text)).toEqual([
    { lat: 52.5, lng: 13.4 },
    { lat: 52.5, lng: -13.4 },
  ]);
  expect(parseCoordinates(text)).toBeUndefined();
});

test("any point reads back from each way of writing it", () => {
  const seconds = limit =>
    fc.integer({ min: -limit * 3600, max: limit * 3600 });
  const parts = total => {
    const size = Math.abs(total);
    return [Math.floor(size / 3600), Math.floor(size / 60) % 60, size % 60];
  };
  const sign = total => (total < 0 ? "-" : "");
  const notations = [
    total => (total / 3600).toFixed(6),
    (total, side) => `${parts(total).join(":")}${side}`,
    (total, side) => `${side} ${parts(total).join(" ")}`,
    total => {
      const [d, m, s] = parts(total);
      return `${sign(total)}${d} ${(m + s / 60).toFixed(4)}`;
    },
    total => {
      const [d, m, s] = parts(total);
      return `${sign(total)}${d}° ${m}' ${s}"`;
    },
  ];
  fc.assert(
    fc.property(
      seconds(89),
      seconds(179),
      fc.constantFrom(...notations),
      fc.constantFrom(" ", ", ", "; ", " / "),
      (lat, lng, write, gap) => {
        const text =
          write(lat, lat < 0 ? "S" : "N") +
          gap +
          write(lng, lng < 0 ? "W" : "E");
        expectNear(parseCoordinates(text), lat / 3600, lng / 3600);
      },
    ),
    { numRuns: 1_000 },
  );
});
