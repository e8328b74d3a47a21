import { expect, test } from "vitest";
import { parseCoordinates } from "./coordinates";
import { distanceMeters } from "./geo";

test.each([
  "48.8584, 2.2945",
  "(48.8584 2.2945)",
  "48,8584 2,2945",
  "48,8584; 2,2945",
  `48°51'30"N 2°17'40"E`,
  "48° 51′ 30″ N, 2° 17′ 40″ E",
  "N 48°51.504' E 2°17.670'",
  "2.2945° E, 48.8584° N",
  "8FW4V75V+8Q",
])("%s is the Eiffel Tower", text => {
  expect(
    distanceMeters(parseCoordinates(text), { lat: 48.8584, lng: 2.2945 }),
  ).toBeLessThan(20);
});

test("zero and the southern and western halves are real", () => {
  expect(parseCoordinates("0, 0")).toEqual({ lat: 0, lng: 0 });
  expect(parseCoordinates("−22.5, −43.25")).toEqual({
    lat: -22.5,
    lng: -43.25,
  });
  expect(parseCoordinates("22°30'S 43°15'W")).toEqual({
    lat: -22.5,
    lng: -43.25,
  });
});

test.each(["91, 2", "48.8584", "10, Downing Street", `48°61'N 2°E`, "48N 2S"])(
  "%s is no point",
  text => {
    expect(parseCoordinates(text)).toBeUndefined();
  },
);
