import { S2CellId } from "nodes2ts";
import { toPoint } from "../coordinates";
import type { LatLng } from "../geo";

const FEATURE_ID = /^0x([0-9a-f]{1,16}):/i;
const PLACE_ID = /^(?:place_id:)?(ChIJ[\w-]{12})/;

const bytesOf = (base64: string) =>
  Uint8Array.from(atob(base64.replace(/-/g, "+").replace(/_/g, "/")), byte =>
    byte.charCodeAt(0),
  );

/** A place id wraps the cell's eight bytes, lowest first, after three more. */
function cellOfPlaceId(id: string): string | undefined {
  const start = PLACE_ID.exec(id)?.[1];
  if (!start) return undefined;
  return [...bytesOf(start).slice(3, 11)]
    .map(byte => byte.toString(16).padStart(2, "0"))
    .reverse()
    .join("");
}

/**
 * Google's ids begin with an S2 cell that usually lies within a kilometre of
 * the place. That is undocumented, so it is only ever a hint.
 */
export function locateFeature(id = ""): LatLng | undefined {
  const hex = FEATURE_ID.exec(id)?.[1] ?? cellOfPlaceId(id);
  const cell = BigInt(`0x${hex ?? 0}`);
  // The top three bits name one of a cube's six faces.
  if (cell === 0n || cell >> 61n > 5n) return undefined;
  const { latDegrees, lngDegrees } = new S2CellId(cell | 1n).toLatLng();
  return toPoint(Number(latDegrees.toFixed(6)), Number(lngDegrees.toFixed(6)));
}

/** A stop in a route's `geocode=` begins with its microdegrees: a hint too. */
export function locateRouteStop(code = ""): LatLng | undefined {
  const start = /^F[\w-]{6}d[\w-]{6}/.exec(code)?.[0];
  if (!start) return undefined;
  const bytes = new DataView(bytesOf(`${start}AA`).buffer);
  return toPoint(bytes.getInt32(1, true) / 1e6, bytes.getInt32(6, true) / 1e6);
}
