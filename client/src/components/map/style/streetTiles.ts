import { STREET_ZOOMS } from "@saved-places/common/wire/tiles";
import {
  addProtocol,
  type Map as MapLibre,
  type VectorSourceSpecification,
  type VectorTileSource,
} from "maplibre-gl";
import { fetchStreetTile } from "@/services/streets";
import { STREETS_SOURCE } from "./streetLayers";

const PROTOCOL = "streets";

let failures = 0;

/** The map's worker keeps blank tiles by their address, so a failure changes it. */
const tileUrl = () => `${PROTOCOL}://${failures}/{z}/{x}/{y}`;

addProtocol(PROTOCOL, async ({ url }, { signal }) => {
  const [z = 0, x = 0, y = 0] = url.split("/").slice(-3).map(Number);
  const data = await fetchStreetTile({ z, x, y }, signal);
  if (!data && !signal.aborted) failures += 1;
  return { data: data ?? new ArrayBuffer(0) };
});

export const streetsSource = (): VectorSourceSpecification => ({
  type: "vector",
  tiles: [tileUrl()],
  minzoom: STREET_ZOOMS.min,
  maxzoom: STREET_ZOOMS.max,
});

/** Asks again, if any tile has been left blank for want of a connection. */
export function retryStreets(map: MapLibre): void {
  const source = map.getSource<VectorTileSource>(STREETS_SOURCE);
  if (source && source.tiles?.[0] !== tileUrl()) source.setTiles([tileUrl()]);
}

/** What the tiles around the view hold in this layer. */
export const streetFeatures = (map: MapLibre, sourceLayer: string) =>
  map.querySourceFeatures(STREETS_SOURCE, { sourceLayer });
