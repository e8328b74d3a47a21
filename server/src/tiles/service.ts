import { gzipSync } from "node:zlib";
import { geoJSONToTile } from "@maplibre/geojson-vt";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import {
  boundsOfTile,
  boundsOverlap,
  STREET_ZOOMS,
  type StreetCoverage,
  type Tile,
} from "@saved-places/common/wire/tiles";
import type { Feature, Geometry } from "geojson";
import { LRUCache } from "lru-cache";
import { type Box, type Polygon, padBox } from "../core/rings";
import type { ShapeStore } from "./repository";
import { clipToBox, seaWithin } from "./sea";
import type { Shape } from "./shapes";

/** Tiles reach this far beyond a region's streets, for the sea beside them. */
const MARGIN_DEGREES = 0.1;
/** The sea is made once for all the tiles within one of this zoom. */
const SEA_ZOOM = 10;
const CACHE_BYTES = 32_000_000;
/** Street names are left out where there is no room to show them. */
const STREET_NAME_ZOOM = 13;

function geometryOf({ layer, parts }: Shape): Geometry {
  const line = parts[0]?.[0] ?? [];
  if (layer === "water" || layer === "parks")
    return { type: "MultiPolygon", coordinates: parts };
  return layer === "names"
    ? { type: "Point", coordinates: line[0] ?? [] }
    : { type: "LineString", coordinates: line };
}

function encodeTile({ z, x, y }: Tile, shapes: Shape[]) {
  const layers: Record<string, Feature[]> = {};
  for (const shape of shapes) {
    const { layer, kind, name, minZoom } = shape;
    const isNamed = name && (layer === "names" || z >= STREET_NAME_ZOOM);
    layers[layer] ??= [];
    layers[layer].push({
      type: "Feature",
      geometry: geometryOf(shape),
      properties: {
        ...(kind && { kind }),
        ...(isNamed && { name, rank: minZoom }),
      },
    });
  }
  const options = { clip: true, maxZoom: STREET_ZOOMS.max };
  const cut = Object.entries(layers).map(([layer, features]) => [
    layer,
    geoJSONToTile(
      { type: "FeatureCollection", features },
      z,
      x,
      y,
      options,
    ) ?? { features: [] },
  ]);
  return gzipSync(
    fromGeojsonVt(Object.fromEntries(cut), { version: 2, extent: 4096 }),
  );
}

/** Vector tiles of the regions, cut when they are asked for. */
export function createStreetMap(version: string, stores: ShapeStore[]) {
  const regions = stores.flatMap(({ bounds, within }) =>
    bounds ? [{ within, bounds: padBox(bounds, MARGIN_DEGREES) }] : [],
  );
  const regionsAt = (box: Box) =>
    regions.filter(({ bounds }) => boundsOverlap(bounds, box));

  function shapesWithin(box: Box, zoom: number, isCoast = false): Shape[] {
    const found = new Map<string, Shape>();
    const size = (shape?: Shape) => shape?.parts.flat(2).length ?? 0;
    for (const region of regionsAt(box))
      for (const shape of region.within(box, zoom, isCoast)) {
        // Where regions overlap, one may have cut the shape short.
        const id = shape.layer + shape.key;
        if (!found.has(id) || size(shape) > size(found.get(id)))
          found.set(id, shape);
      }
    return [...found.values()];
  }

  const seas = new LRUCache<string, Polygon[], Tile>({
    max: 16,
    memoMethod(_, __, { context: tile }) {
      const box = padBox(boundsOfTile(tile), MARGIN_DEGREES);
      const coast = shapesWithin(box, tile.z, true);
      return seaWithin(
        box,
        coast.flatMap(({ parts }) => parts.flat()),
      );
    },
  });
  function seaAround({ z, x, y }: Tile): Shape[] {
    const up = Math.max(0, z - SEA_ZOOM);
    const context = { z: z - up, x: x >> up, y: y >> up };
    const sea = seas.memo(JSON.stringify(context), { context });
    // Further from a region, the coast would be a guess.
    const parts = regionsAt(boundsOfTile({ z, x, y })).flatMap(({ bounds }) =>
      sea.flatMap(polygon => clipToBox(polygon, bounds)),
    );
    return parts.length > 0
      ? [{ key: 0, layer: "water", parts, minZoom: z }]
      : [];
  }

  const tiles = new LRUCache<string, Buffer, Tile>({
    maxSize: CACHE_BYTES,
    // An empty tile costs memory too.
    sizeCalculation: bytes => bytes.length + 1_000,
    memoMethod(_, __, { context: tile }) {
      const box = boundsOfTile(tile);
      const shapes = shapesWithin(padBox(box, (box[2] - box[0]) / 64), tile.z);
      return encodeTile(tile, [...seaAround(tile), ...shapes]);
    },
  });

  const coverage: StreetCoverage = {
    version,
    bounds: regions.map(({ bounds }) => bounds),
  };
  return {
    coverage,
    /** Gzipped, or undefined outside the regions. */
    tile: ({ z, x, y }: Tile) =>
      regionsAt(boundsOfTile({ z, x, y })).length > 0
        ? tiles.memo(`${z}/${x}/${y}`, { context: { z, x, y } })
        : undefined,
  };
}
export type StreetMap = ReturnType<typeof createStreetMap>;
