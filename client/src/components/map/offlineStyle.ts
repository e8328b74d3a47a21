import type { StyleSpecification } from "maplibre-gl";
import type { Theme } from "@/ui/theme";

/** The coast is too coarse for street zoom, so the sea fades out before it. */
export const COAST_MAX_ZOOM = 9;

export const seaColor = ({ colors, isDark }: Theme) =>
  isDark ? colors.hues.blue.tint : "#C9DFF2";

/** Its two sources start empty. */
export function offlineStyle(theme: Theme): StyleSpecification {
  const { field: ground, outline, textSecondary } = theme.colors;
  const data = { type: "FeatureCollection" as const, features: [] };
  return {
    version: 8,
    sources: {
      land: { type: "geojson", data, maxzoom: COAST_MAX_ZOOM - 1 },
      towns: { type: "geojson", data },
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
            seaColor(theme),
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
      {
        id: "towns",
        type: "symbol",
        source: "towns",
        minzoom: 1,
        layout: {
          "text-field": ["get", "name"],
          "text-font": ["Pretendard-Regular"],
          "text-size": 12,
          "text-padding": 12,
          "symbol-sort-key": ["get", "rank"],
        },
        paint: {
          "text-color": textSecondary,
          "text-halo-color": ground,
          "text-halo-width": 1,
        },
      },
    ],
  };
}
