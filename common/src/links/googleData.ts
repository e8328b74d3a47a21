import { toPoint } from "../coordinates";

const DEGREES = String.raw`(-?[\d.]+(?:E-\d+)?)`;
const PIN = new RegExp(`!3d${DEGREES}!4d${DEGREES}`, "gi");
const ROUTE_POINT = new RegExp(`!1d${DEGREES}!2d${DEGREES}`, "i");
const FEATURE = /!1s(0x[^!]*)/g;

/** The outermost fields. `!NmK` opens a group that holds the next K tokens. */
function fieldsOf(tokens: readonly string[]): string[][] {
  const fields: string[][] = [];
  for (let at = 0; at < tokens.length; ) {
    const size = 1 + Number(/^\d+m(\d+)$/.exec(tokens[at] ?? "")?.[1] ?? 0);
    fields.push(tokens.slice(at, at + size));
    at += size;
  }
  return fields;
}

const isGroup = (number: number) => (field: string[]) =>
  field[0]?.startsWith(`${number}m`) === true;

const inside = (fields: string[][], number: number) =>
  fieldsOf(fields.find(isGroup(number))?.slice(1) ?? []);

function readPlaceTokens(text: string) {
  const pin = [...text.matchAll(PIN)].pop();
  return {
    pin: pin && toPoint(Number(pin[1]), Number(pin[2])),
    featureId: [...text.matchAll(FEATURE)].pop()?.[1],
  };
}

/** What `data=` says of the selected place. Group 4.1 is an earlier search. */
export function selectedIn(data: string) {
  const fields = fieldsOf(data.split("!"));
  const current = [
    ...fields.filter(field => !isGroup(4)(field)),
    ...inside(fields, 4).filter(field => !isGroup(1)(field)),
  ];
  return readPlaceTokens(`!${current.flat().join("!")}`);
}

/** What it says of one of a route's stops, which are the groups 4.4.1. */
export function routeStopIn(data: string, index: number) {
  const stops = inside(inside(fieldsOf(data.split("!")), 4), 4);
  const text = stops.filter(isGroup(1))[index]?.join("!") ?? "";
  const [, lng, lat] = ROUTE_POINT.exec(text) ?? [];
  const { pin, featureId } = readPlaceTokens(text);
  return { pin: toPoint(Number(lat), Number(lng)) ?? pin, featureId };
}

const CAMERA = new RegExp(`!2d${DEGREES}!3d${DEGREES}`, "i");
const EMBEDDED_STOP = new RegExp(`!3m2!1d${DEGREES}!2d${DEGREES}`, "gi");
const EMBEDDED_NAME = /!1s(0x[^!]*)!2([sz])([^!]*)/g;

/** A name outside plain ASCII comes as base64. */
function fromBase64(text: string) {
  try {
    const bytes = atob(text.replace(/-/g, "+").replace(/_/g, "/"));
    return new TextDecoder().decode(
      Uint8Array.from(bytes, byte => byte.charCodeAt(0)),
    );
  } catch {
    return undefined;
  }
}

/** What an embedded map's `pb=` says of its place, or of its route's end. */
export function embeddedIn(fields: string) {
  const [, featureId, form, name = ""] =
    [...fields.matchAll(EMBEDDED_NAME)].pop() ?? [];
  const [, lng, lat] = CAMERA.exec(fields) ?? [];
  const stop = [...fields.matchAll(EMBEDDED_STOP)].pop();
  return {
    featureId,
    term: form === "z" ? fromBase64(name) : name,
    camera: toPoint(Number(lat), Number(lng)),
    routeEnd: stop && toPoint(Number(stop[1]), Number(stop[2])),
  };
}
