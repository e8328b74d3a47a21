import { type LatLng, RADIANS_PER_DEGREE } from "@saved-places/common/geo";
import { type Viewport, wrapLng } from "./viewport";

/** In points: a pin, and the one line of text under it. */
const PIN = { width: 46, height: 32 };
export const SMALL_PIN = { width: 22, height: 22 };
export const CAPTION = { maxWidth: 120, height: 18, top: 17 };
const LETTER_WIDTH = 7;
const WIDE_LETTERS = /[\u2e80-\uffff]/g;
const MAX_LAT = 85;

interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

const overlap = (a: Rectangle, b: Rectangle) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** A latitude's height on a Mercator map, in degrees of longitude. */
function stretch(lat: number) {
  const held = Math.max(-MAX_LAT, Math.min(MAX_LAT, lat));
  return Math.asinh(Math.tan(held * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

const widthOf = (name: string) =>
  Math.min(
    CAPTION.maxWidth,
    LETTER_WIDTH * (name.replace(WIDE_LETTERS, "ww").length + 1),
  );

function frames(
  pins: readonly LatLng[],
  view: Viewport,
  mapWidth: number,
  size: typeof PIN,
): Rectangle[] {
  const scale = mapWidth / view.lngSpan;
  return pins.map(({ lat, lng }) => ({
    x: wrapLng(lng - view.lng) * scale,
    y: -stretch(lat) * scale,
    ...size,
  }));
}

/** The pins that can be drawn as small discs without covering an earlier one. */
export function pinsApart<Pin extends LatLng>(
  pins: readonly Pin[],
  view: Viewport,
  mapWidth: number,
): Set<Pin> {
  const all = frames(pins, view, mapWidth, SMALL_PIN);
  const taken: Rectangle[] = [];
  return new Set(
    pins.filter((_, index) => {
      const frame = all[index] as Rectangle;
      const isClear = !taken.some(other => overlap(frame, other));
      if (isClear) taken.push(frame);
      return isClear;
    }),
  );
}

/** The pins whose name fits under them, clear of every pin and earlier name. */
export function pinsWithRoom<Pin extends LatLng>(
  pins: readonly Pin[],
  nameOf: (pin: Pin) => string | undefined,
  view: Viewport,
  mapWidth: number,
  pinSize = PIN,
): Set<Pin> {
  const taken = frames(pins, view, mapWidth, pinSize);
  return new Set(
    pins.filter((pin, index) => {
      const name = nameOf(pin);
      if (!name) return false;
      const { x, y } = taken[index] as Rectangle;
      const caption = {
        x,
        y: y + CAPTION.top + CAPTION.height / 2,
        width: widthOf(name),
        height: CAPTION.height,
      };
      if (taken.some(other => overlap(caption, other))) return false;
      taken.push(caption);
      return true;
    }),
  );
}
