import type {
  FeatureCollection,
  MultiPolygon,
  Polygon,
  Position,
} from "geojson";
import { feature } from "topojson-client";
import atlas from "world-atlas/countries-50m.json";

/** The same meridian, on the copy of the world that is closest to `near`. */
const lngNear = (lng: number, near: number) =>
  lng + 360 * Math.round((near - lng) / 360);

/** Keeps a line that crosses the date line from going round the world. */
export function unwrapLine(line: readonly Position[]): Position[] {
  let previous = line[0]?.[0] ?? 0;
  return line.map(([lng = 0, lat = 0]) => {
    previous = lngNear(lng, previous);
    return [previous, lat];
  });
}

function unwrapRing(ring: Position[]): Position[] {
  const points = unwrapLine(ring);
  const [start = 0, startLat = 0] = points[0] ?? [];
  const [end = 0] = points.at(-1) ?? [];
  // Antarctica goes round the world, so it closes over the pole.
  return Math.abs(end - start) > 180
    ? [...points, [end, -90], [start, -90], [start, startLat]]
    : points;
}

export function landShape(): MultiPolygon {
  const topology = atlas as unknown as Parameters<typeof feature>[0];
  const { features } = feature(
    topology,
    "countries",
  ) as unknown as FeatureCollection<Polygon | MultiPolygon>;
  return {
    type: "MultiPolygon",
    coordinates: features
      .flatMap(({ geometry }) =>
        geometry.type === "Polygon"
          ? [geometry.coordinates]
          : geometry.coordinates,
      )
      // The atlas begins Antarctica with a ring at the pole, which has no area here.
      .map(rings =>
        rings.filter(ring => (ring[0]?.[1] ?? 0) > -89).map(unwrapRing),
      ),
  };
}
