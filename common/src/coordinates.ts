import * as plusCodes from "pluscodes";
import { type LatLng, latLngSchema } from "./geo";

// Node sees this CommonJS package only through its default export.
const { decode, expand } =
  (plusCodes as { default?: typeof plusCodes }).default ?? plusCodes;

const MAX_LENGTH = 80;
const PLUS_CODE =
  /^[2-9C][2-9CFGHJMPQRV][2-9CFGHJMPQRVWX]{6}\+[2-9CFGHJMPQRVWX]{2,7}$/;
// Java writes a longitude near Greenwich as 5.0E-4.
const DECIMAL = String.raw`([-+]?\d+(?:\.\d+)?(?:E-\d+)?) ?°?`;
const DOT_PAIR = new RegExp(`^${DECIMAL} ?[,;/ ] ?${DECIMAL}$`);
const COMMA_PAIR = /^([-+]?\d+,\d+) ?°? ?[,;/ ] ?([-+]?\d+,\d+) ?°?$/;
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = `${NUMBER} ?°? ?(?:${NUMBER} ?'? ?)?(?:${NUMBER} ?"? ?)?`;
const SIDE_LAST = new RegExp(`^${ANGLE}([NSEW])[,; ]*${ANGLE}([NSEW])$`);
const SIDE_FIRST = new RegExp(`^([NSEW]) ?${ANGLE}[,; ]*([NSEW]) ?${ANGLE}$`);

const toNumber = (digits = "0") => Number(digits.replace(",", "."));

export const toPoint = (lat?: number, lng?: number): LatLng | undefined =>
  latLngSchema.safeParse({ lat, lng }).data;

function readAngle(parts: (string | undefined)[]) {
  const isSide = (part?: string) => /[NSEW]/.test(part ?? "");
  const side = parts.find(isSide) ?? "";
  const [degrees = 0, minutes = 0, seconds = 0] = parts
    .filter(part => !isSide(part))
    .map(part => toNumber(part));
  const size =
    minutes < 60 && seconds < 60
      ? degrees + minutes / 60 + seconds / 3600
      : Number.NaN;
  return {
    isLat: "NS".includes(side),
    value: Number(("SW".includes(side) ? -size : size).toFixed(7)),
  };
}

/** Decimal degrees with a point or a comma, degrees and minutes, or a plus code. */
export function parseCoordinates(typed: string): LatLng | undefined {
  if (typed.length > MAX_LENGTH) return undefined;
  const text = typed
    .replace(/[º˚]/g, "°")
    .replace(/[″“”]|''/g, '"')
    .replace(/[′‘’]/g, "'")
    .normalize("NFKC")
    .replace(/[−–]/g, "-")
    .replace(/[\s()[\]]+/g, " ")
    .trim()
    .toUpperCase();
  if (PLUS_CODE.test(text)) {
    const area = decode(text);
    return toPoint(area?.latitude, area?.longitude);
  }
  const pair = COMMA_PAIR.exec(text) ?? DOT_PAIR.exec(text);
  if (pair) return toPoint(toNumber(pair[1]), toNumber(pair[2]));

  const angles = SIDE_LAST.exec(text) ?? SIDE_FIRST.exec(text);
  if (!angles) return undefined;
  const both = [angles.slice(1, 5), angles.slice(5)].map(readAngle);
  return toPoint(
    both.find(angle => angle.isLat)?.value,
    both.find(angle => !angle.isLat)?.value,
  );
}

/** The point of a short plus code, such as "V75V+8Q", close to `near`. */
export const locateShortCode = (code: string, near: LatLng) =>
  parseCoordinates(
    expand(code, { latitude: near.lat, longitude: near.lng }) ?? "",
  );
