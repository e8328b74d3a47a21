import {
  boundsOfTile,
  boundsOverlap,
  type StreetCoverage,
  streetCoverageSchema,
  type Tile,
} from "@saved-places/common/wire/tiles";
import { askBackend, backendUrl } from "@/services/backend";

const COVERAGE_LIFE_MS = 10 * 60_000;

let known:
  | { coverage: Promise<StreetCoverage | undefined>; at: number }
  | undefined;

function findCoverage() {
  if (!known || Date.now() - known.at > COVERAGE_LIFE_MS) {
    const coverage = askBackend("/tiles", streetCoverageSchema, {}).then(
      answer => {
        if (answer.ok) return answer.value;
        known = undefined;
        return undefined;
      },
    );
    known = { coverage, at: Date.now() };
  }
  return known.coverage;
}

/**
 * A vector tile of the backend's regions. Elsewhere it is empty, and the backend
 * does not learn where the user looks. Undefined when the backend cannot be reached.
 */
export async function fetchStreetTile(
  tile: Tile,
  signal: AbortSignal,
): Promise<ArrayBuffer | undefined> {
  const coverage = await findCoverage();
  if (!coverage) return undefined;
  const area = boundsOfTile(tile);
  if (!coverage.bounds.some(region => boundsOverlap(region, area)))
    return new ArrayBuffer(0);
  const path = [coverage.version, tile.z, tile.x, tile.y].join("/");
  return fetch(`${backendUrl}/tiles/${path}`, { signal, credentials: "omit" })
    .then(response => (response.ok ? response.arrayBuffer() : undefined))
    .catch(() => undefined);
}
