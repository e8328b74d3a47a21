import type { FeatureCollection } from "geojson";
import type { GeoJSONSource, Map as MapLibre } from "maplibre-gl";
import { useEffect } from "react";
import { unwrapLine } from "./mapShapes";
import type { MapLine } from "./surface";

const ID = "lines";

/** Draws the lines, and again after each change of style, which wipes them. */
export function useBrowserLines(
  map: MapLibre | null | undefined,
  lines?: readonly MapLine[],
) {
  useEffect(() => {
    if (!map || !lines) return;
    const data: FeatureCollection = {
      type: "FeatureCollection",
      features: lines.map(line => ({
        type: "Feature",
        properties: { color: line.color },
        geometry: {
          type: "LineString",
          coordinates: unwrapLine(
            line.points.map(({ lat, lng }) => [lng, lat]),
          ),
        },
      })),
    };
    void map.getSource<GeoJSONSource>(ID)?.setData(data);
    return map.on("style.load", () => {
      map.addSource(ID, { type: "geojson", data });
      map.addLayer({
        id: ID,
        source: ID,
        type: "line",
        paint: {
          "line-color": ["get", "color"],
          "line-width": 2,
          "line-dasharray": [3, 2],
        },
      });
    }).unsubscribe;
  }, [map, lines]);
}
