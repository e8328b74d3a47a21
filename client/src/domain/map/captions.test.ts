import { expect, test } from "vitest";
import { pinsApart, pinsWithRoom } from "./captions";
import { around } from "./viewport";

const pins = [
  { name: "Above another", lat: 35.003, lng: 179.999 },
  { name: "Kiyomizu-dera Temple", lat: 35, lng: 179.999 },
  { name: "Beside it", lat: 35, lng: -179.995 },
  { name: "Alone", lat: 34.98, lng: 179.98 },
];
const named = span =>
  [...pinsWithRoom(pins, pin => pin.name, around(pins[1], span), 390)].map(
    pin => pin.name,
  );

test("a name is shown only where it covers no pin and no other name", () => {
  expect(named(0.04)).toEqual(["Kiyomizu-dera Temple", "Alone"]);
  expect(named(0.01)).toHaveLength(4);
});

test("of pins that would cover each other, the first keeps its disc", () => {
  const apart = span => [...pinsApart(pins, around(pins[1], span), 390)];
  expect(apart(0.2)).toEqual([pins[0], pins[3]]);
  expect(apart(0.01)).toEqual(pins);
});
