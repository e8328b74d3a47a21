import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import type { FeatureCollection } from "geojson";
import type { SymbolLayerSpecification } from "maplibre-gl";
import type { Theme } from "@/ui/theme";
import { darkMapColors, lightMapColors } from "@/ui/tokens/mapColors";

export const mapColorsOf = ({ isDark }: Theme) =>
  isDark ? darkMapColors : lightMapColors;

/** With no glyph server in the style, the map draws text in the page's own fonts. */
export const labelLayout = (size: number, font = "Pretendard-Regular") =>
  ({
    "text-field": ["get", "name"],
    "text-font": [font],
    "text-size": size,
    "text-max-width": 8,
    "symbol-sort-key": ["get", "rank"],
  }) satisfies SymbolLayerSpecification["layout"];

export const labelPaint = (
  { colors }: Theme,
  color = colors.textSecondary,
) => ({
  "text-color": color,
  "text-halo-color": colors.field,
  "text-halo-width": 1.25,
});

/** A label's `rank` is its place in the list. */
export const labelsOf = (hits: readonly GeocodeHit[]): FeatureCollection => ({
  type: "FeatureCollection",
  features: hits.map(({ name, lat, lng }, rank) => ({
    type: "Feature",
    properties: { name, rank },
    geometry: { type: "Point", coordinates: [lng, lat] },
  })),
});
