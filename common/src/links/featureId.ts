import { S2CellId } from "nodes2ts";
import { toPoint } from "../coordinates";
import type { LatLng } from "../geo";

const FEATURE_ID = /^0x([0-9a-f]{1,16}):/i;
const PLACE_ID = /^(?:place_id:)?(ChIJ[\w-]{12})/;

/** A place id wraps the cell's eight bytes, lowest first, after three more. */
function cellOfPlaceId(id: string): string | undefined {
  const start = PLACE_ID.exec(id)?.[1];
  if (!start) return undefined;
  return [...atob(start.replace(/-/g, "+").replace(/_/g, "/")).slice(3, 11)]
    .map(byte => byte.charCodeAt(0).toString(16).padStart(2, "0"))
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
