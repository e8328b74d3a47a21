import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from "maplibre-gl";
import type { Theme } from "@/ui/theme";
import { labelLayout, labelPaint, mapColorsOf } from "./labels";

export const STREETS_SOURCE = "streets";

const from = (layer: string) => ({
  source: STREETS_SOURCE,
  "source-layer": layer,
});
const isKind = (...kinds: string[]): ExpressionSpecification => [
  "in",
  ["get", "kind"],
  ["literal", kinds],
];

/** In pixels, at zooms 9, 14 and 19. */
type Widths = [number, number, number];
const widening = (
  [far, middle, near]: Widths,
  edge = 0,
): ExpressionSpecification => [
  "interpolate",
  ["exponential", 1.6],
  ["zoom"],
  9,
  far + edge / 2,
  14,
  middle + edge,
  19,
  near + 2 * edge,
];

const line = (
  id: string,
  layer: string,
  paint: LineLayerSpecification["paint"],
  kind?: string,
): LineLayerSpecification => ({
  id,
  type: "line",
  ...from(layer),
  ...(kind && { filter: isKind(kind) }),
  layout: {
    "line-join": "round",
    "line-cap": paint?.["line-dasharray"] ? "butt" : "round",
  },
  paint,
});

/** Later ones are drawn over earlier ones. */
const ROADS: [kind: string, Widths][] = [
  ["service", [0, 0.8, 14]],
  ["street", [0.4, 2, 28]],
  ["main", [1, 3.6, 38]],
  ["highway", [1.4, 4.4, 42]],
];

/** What the backend's tiles show under the labels. */
export function streetLayers(theme: Theme): LayerSpecification[] {
  const colors = mapColorsOf(theme);
  const roads = (edge: number, color: string, highway: string) =>
    ROADS.map(([kind, widths]) =>
      line(
        `${kind}-${edge}`,
        "streets",
        {
          "line-color": kind === "highway" ? highway : color,
          "line-width": widening(widths, edge),
        },
        kind,
      ),
    );
  return [
    {
      id: "parks",
      type: "fill",
      ...from("parks"),
      paint: {
        "fill-color": ["case", isKind("wood"), colors.wood, colors.park],
      },
    },
    {
      id: "water",
      type: "fill",
      ...from("water"),
      paint: { "fill-color": colors.water },
    },
    line("rivers", "rivers", {
      "line-color": colors.water,
      "line-width": widening([0.6, 1.5, 8]),
    }),
    line(
      "tunnels",
      "streets",
      {
        "line-color": colors.path,
        "line-opacity": 0.25,
        "line-width": widening([0.6, 2, 22]),
      },
      "tunnel",
    ),
    line(
      "paths",
      "streets",
      {
        "line-color": colors.path,
        "line-width": widening([0, 0.7, 2.5]),
        "line-dasharray": [2, 1.5],
      },
      "path",
    ),
    ...roads(1.2, colors.streetEdge, colors.highwayEdge),
    ...roads(0, colors.street, colors.highway),
    line("railways", "railways", {
      "line-color": colors.railway,
      "line-width": widening([0.6, 1.2, 3]),
      "line-dasharray": [5, 2],
    }),
  ];
}

/** Later ones take the room first. */
export function streetLabels(theme: Theme): SymbolLayerSpecification[] {
  const { waterText, parkText } = mapColorsOf(theme);
  const along = (layer: string, color?: string): SymbolLayerSpecification => ({
    id: `${layer}-names`,
    type: "symbol",
    ...from(layer),
    filter: ["has", "name"],
    layout: {
      ...labelLayout(11),
      "symbol-placement": "line",
      "text-max-angle": 35,
    },
    paint: labelPaint(theme, color),
  });
  const at = (
    kinds: string[],
    size: number,
    color?: string,
    font?: string,
  ): SymbolLayerSpecification => ({
    id: `${kinds[0]}-names`,
    type: "symbol",
    ...from("names"),
    filter: isKind(...kinds),
    layout: { ...labelLayout(size, font), "text-padding": 8 },
    paint: labelPaint(theme, color),
  });
  return [
    along("rivers", waterText),
    at(["park", "wood"], 11, parkText),
    at(["water"], 11, waterText),
    along("streets"),
    { ...at(["district"], 12), maxzoom: 16 },
    at(["town"], 13, undefined, "Pretendard-SemiBold"),
  ];
}
