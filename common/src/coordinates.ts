import * as plusCodes from "pluscodes";
import { LATITUDE, LONGITUDE, toPlainNotation } from "./coordinateNotation";
import { distanceMeters, type LatLng, latLngSchema } from "./geo";

// Node sees this CommonJS package only through its default export.
const { decode, expand } =
  (plusCodes as { default?: typeof plusCodes }).default ?? plusCodes;

const MAX_LENGTH = 160;
const SAME_POINT_METERS = 2_000;
const DIGIT = "[2-9CFGHJMPQRVWX]";
const PLUS_CODE = new RegExp(
  `^([2-9C][2-9CFGHJMPQRV]${DIGIT}{6}\\+${DIGIT}{2,7})(?:$|[ ,])`,
);
const SHORT_CODE = new RegExp(
  `(?:^|[\\s,、])(${DIGIT}{4}(?:${DIGIT}{2})?\\+${DIGIT}{2})${DIGIT}?(?:$|[\\s,、])`,
  "i",
);
// Java writes a longitude near Greenwich as 5.0E-4.
const DEGREES = String.raw`(\d+(?:\.\d+(?:E-\d+)?)?)`;
const PART = String.raw`(\d\d?(?:\.\d+)?)`;
const ANGLE = new RegExp(
  `^([${LATITUDE}${LONGITUDE}])? ?([NSEW])? ?([-+])? ?${DEGREES}` +
    `(?: ?[°: ] ?${PART}(?: ?[': ] ?${PART}(?: ?")?| ?')?| ?°)? ?([NSEW])?$`,
);

export const toPoint = (lat?: number, lng?: number): LatLng | undefined =>
  latLngSchema.safeParse({ lat, lng }).data;

function readAngle(text: string) {
  const [, label, before, sign, ...rest] = ANGLE.exec(text) ?? [];
  const after = rest.pop();
  const parts = rest.filter(Boolean);
  const [degrees, minutes = 0, seconds = 0] = parts.map(Number);
  if (degrees === undefined || minutes >= 60 || seconds >= 60) return undefined;
  if (before && after) return undefined;
  if (parts.slice(0, -1).some(part => part.includes("."))) return undefined;
  const side = before ?? after;
  const sideAxis = side && ("NS".includes(side) ? LATITUDE : LONGITUDE);
  if (label && sideAxis && label !== sideAxis) return undefined;
  const size = Number((degrees + minutes / 60 + seconds / 3600).toFixed(7));
  return {
    value: sign === "-" || side === "S" || side === "W" ? 0 - size : size,
    axis: label ?? sideAxis,
    partCount: parts.length,
    isMarked: text.includes("°"),
  };
}

function readPair(firstText: string, secondText: string) {
  const first = readAngle(firstText.trim());
  const second = first && readAngle(secondText.replace(/^ ?[,;/]? ?/, ""));
  if (!first || !second) return undefined;
  if (first.axis || second.axis) {
    if (!first.axis || !second.axis || first.axis === second.axis)
      return undefined;
  } else if (
    first.partCount !== second.partCount &&
    !(first.isMarked && second.isMarked)
  )
    return undefined;
  return first.axis === LONGITUDE
    ? toPoint(second.value, first.value)
    : toPoint(first.value, second.value);
}

/** Tries each place where the second angle could begin. */
function readAngles(text: string): LatLng | undefined {
  for (let at = 1; at < text.length; at++) {
    // A cut never parts a number, nor two numbers that only a dash joins.
    if (/^[\d.]-?[\d.]|^[-+]|^.E-\d|^E-\d/.test(text.slice(at - 1))) continue;
    const point = readPair(text.slice(0, at), text.slice(at));
    if (point) return point;
  }
  return undefined;
}

function readForm(typed: string, allowsWhole: boolean): LatLng[] {
  const text = toPlainNotation(typed);
  if (!allowsWhole && /^[-+\d ,;/:]*$/.test(text)) return [];
  const readings = text.includes("O")
    ? [text.replace("O", "E"), text.replace("O", "W")]
    : [text];
  return readings.flatMap(reading => readAngles(reading) ?? []);
}

/**
 * The points that a text may mean. There are two where a side is a lone O,
 * which is east in German and west in Spanish. Bare whole numbers, as in
 * "7 11", are a point only where the caller expects nothing else.
 */
export function readCoordinates(
  typed: string,
  { allowsWhole = false } = {},
): LatLng[] {
  if (typed.length > MAX_LENGTH || !/\d|[０-９]/.test(typed)) return [];
  const [, code] = PLUS_CODE.exec(typed.trim().toUpperCase()) ?? [];
  if (code) {
    const area = decode(code);
    return [toPoint(area?.latitude, area?.longitude) ?? []].flat();
  }
  const whole = readForm(typed, allowsWhole);
  if (whole.length > 0 || !typed.includes("/")) return whole;
  // Wikipedia gives one point in several forms. The last is the most exact.
  const forms = typed.split("/").map(form => readForm(form, false));
  return (forms.at(-1) ?? []).filter(point =>
    forms.every(form =>
      form.some(other => distanceMeters(point, other) < SAME_POINT_METERS),
    ),
  );
}

/** The one point that a text means, in degrees or as a full plus code. */
export function parseCoordinates(
  typed: string,
  options?: { allowsWhole?: boolean },
): LatLng | undefined {
  const [point, other] = readCoordinates(typed, options);
  return other ? undefined : point;
}

/** "V75V+8Q Paris" as its short plus code and the words around it. */
export function splitShortCode(text: string) {
  const [found, code] = SHORT_CODE.exec(text) ?? [];
  return found && code
    ? { code: code.toUpperCase(), town: text.replace(found, ",") }
    : undefined;
}

/** The point of a short plus code, such as "V75V+8Q", close to `near`. */
export const locateShortCode = (code: string, near: LatLng) =>
  parseCoordinates(
    expand(code, { latitude: near.lat, longitude: near.lng }) ?? "",
  );
