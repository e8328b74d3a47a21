import { S2CellId, S2LatLng } from "nodes2ts";
import { expect, storedData } from "./app";

export const share = (page, text) =>
  page.goto(`/add?text=${encodeURIComponent(text)}`);
export const stored = (page, list) =>
  expect.poll(async () => (await storedData(page))[list]);
export const pinLink = (name, lat = 1) =>
  `https://maps.apple.com/?ll=${lat},20&q=${name}`;

/** As Google's Android app shares: a name, an address and a feature id. */
export function appShare(words, lat, lng) {
  const cell = S2CellId.fromPoint(S2LatLng.fromDegrees(lat, lng).toPoint());
  return `https://www.google.com/maps/place/${encodeURIComponent(words)}/data=!4m2!3m1!1s0x${cell.id.toString(16)}:0x1`;
}
