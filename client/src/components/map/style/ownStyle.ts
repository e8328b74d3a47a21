import type { StyleSpecification } from "maplibre-gl";
import type { Theme } from "@/ui/theme";
import { labelLayout, labelPaint, mapColorsOf } from "./labels";
import { STREETS_SOURCE, streetLabels, streetLayers } from "./streetLayers";
import { streetsSource } from "./streetTiles";

/** The coast is too coarse for street zoom, so the sea fades out before it. */
export const COAST_MAX_ZOOM = 9;

export const SIGHTS = "sights";

/** Outlines and labels that are fed from the device, and the streets of added regions. */
export function ownStyle(theme: Theme): StyleSpecification {
  const { field: ground, outline } = theme.colors;
  const data = { type: "FeatureCollection" as const, features: [] };
  return {
    version: 8,
    sources: {
      land: { type: "geojson", data, maxzoom: COAST_MAX_ZOOM - 1 },
      towns: { type: "geojson", data },
      [SIGHTS]: { type: "geojson", data },
      [STREETS_SOURCE]: streetsSource(),
    },
    layers: [
      {
        id: "sea",
        type: "background",
        paint: {
          "background-color": [
            "interpolate",
            ["linear"],
            ["zoom"],
            COAST_MAX_ZOOM - 2,
            mapColorsOf(theme).water,
            COAST_MAX_ZOOM,
            ground,
          ],
        },
      },
      {
        id: "land",
        type: "fill",
        source: "land",
        maxzoom: COAST_MAX_ZOOM,
        paint: { "fill-color": ground },
      },
      {
        id: "borders",
        type: "line",
        source: "land",
        maxzoom: COAST_MAX_ZOOM,
        paint: { "line-color": outline, "line-opacity": 0.4 },
      },
      ...streetLayers(theme),
      ...streetLabels(theme),
      {
        id: SIGHTS,
        type: "symbol",
        source: SIGHTS,
        layout: {
          ...labelLayout(11),
          // The dot is the label's first line, so that neither shows without the other.
          "text-field": ["concat", "●\n", ["get", "name"]],
          "text-anchor": "top",
          "text-offset": [0, -0.6],
          "text-padding": 10,
        },
        paint: labelPaint(theme),
      },
      {
        id: "towns",
        type: "symbol",
        source: "towns",
        minzoom: 1,
        layout: {
          ...labelLayout(12, "Pretendard-SemiBold"),
          "text-padding": 12,
        },
        paint: labelPaint(theme),
      },
    ],
  };
}
