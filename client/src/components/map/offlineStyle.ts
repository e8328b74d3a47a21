import type {
  FeatureCollection,
  MultiPolygon,
  Polygon,
  Position,
} from "geojson";
import type { StyleSpecification } from "maplibre-gl";
import { feature } from "topojson-client";
import atlas from "world-atlas/countries-50m.json";
import type { Town } from "@/services/locality/towns";
import type { Theme } from "@/ui/theme";

/** A ring that jumps across the date line would paint false land. */
function unwrap(ring: Position[]): Position[] {
  let previous = ring[0]?.[0] ?? 0;
  const points = ring.map(([lng = 0, lat = 0]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return [previous, lat];
  });
  // Antarctica goes round the world, so it closes over the pole.
  const [start = 0, startLat = 0] = points[0] ?? [];
  return Math.abs(previous - start) > 180
    ? [...points, [previous, -90], [start, -90], [start, startLat]]
    : points;
}

const topology = atlas as unknown as Parameters<typeof feature>[0];
const countries = (
  feature(topology, "countries") as unknown as FeatureCollection<
    Polygon | MultiPolygon
  >
).features;
const land: MultiPolygon = {
  type: "MultiPolygon",
  coordinates: countries
    .flatMap(({ geometry }) =>
      geometry.type === "Polygon"
        ? [geometry.coordinates]
        : geometry.coordinates,
    )
    .map(rings => rings.map(unwrap)),
};

/** Smaller towns appear as the map zooms in. */
const TIERS = [
  { minzoom: 1, least: 1e6, most: Infinity },
  { minzoom: 5, least: 1e5, most: 1e6 },
  { minzoom: 8, least: 0, most: 1e5 },
];

const labels = (towns: readonly Town[]): FeatureCollection => ({
  type: "FeatureCollection",
  features: towns.map(town => ({
    type: "Feature",
    properties: { name: town.name, rank: -town.population },
    geometry: { type: "Point", coordinates: [town.lng, town.lat] },
  })),
});

export function offlineStyle(
  { colors, isDark }: Theme,
  towns: readonly Town[],
): StyleSpecification {
  const ground = colors.field;
  const sea = isDark ? colors.hues.blue.tint : "#C9DFF2";
  return {
    version: 8,
    sources: {
      land: { type: "geojson", data: land, maxzoom: 8 },
      ...Object.fromEntries(
        TIERS.map(({ minzoom, least, most }) => [
          `towns${minzoom}`,
          {
            type: "geojson",
            data: labels(
              towns.filter(
                town => town.population >= least && town.population < most,
              ),
            ),
          },
        ]),
      ),
    },
    layers: [
      // The coast is too coarse for street zoom, so the sea fades out before it.
      {
        id: "sea",
        type: "background",
        paint: {
          "background-color": [
            "interpolate",
            ["linear"],
            ["zoom"],
            7,
            sea,
            9,
            ground,
          ],
        },
      },
      {
        id: "land",
        type: "fill",
        source: "land",
        maxzoom: 9,
        paint: { "fill-color": ground },
      },
      {
        id: "borders",
        type: "line",
        source: "land",
        maxzoom: 9,
        paint: { "line-color": colors.outline, "line-opacity": 0.4 },
      },
      ...[...TIERS]
        .reverse()
        .map(({ minzoom }): StyleSpecification["layers"][number] => ({
          id: `towns${minzoom}`,
          type: "symbol",
          source: `towns${minzoom}`,
          minzoom,
          layout: {
            "text-field": ["get", "name"],
            "text-font": ["Pretendard-Regular"],
            "text-size": 12,
            "text-padding": 12,
            "symbol-sort-key": ["get", "rank"],
          },
          paint: {
            "text-color": colors.textSecondary,
            "text-halo-color": ground,
            "text-halo-width": 1,
          },
        })),
    ],
  };
}
