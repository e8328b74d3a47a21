import type { GeoJSONSource, Map as MapLibre } from "maplibre-gl";
import { useEffect } from "react";
import { landShape } from "@/components/map/mapShapes";
import { env } from "@/core/env";
import { onSecondChance } from "@/services/connectivity/onSecondChance";
import { useTheme } from "@/ui/theme";
import { mapColorsOf } from "./labels";
import { COAST_MAX_ZOOM, ownStyle } from "./ownStyle";
import { retryStreets } from "./streetTiles";

let land: ReturnType<typeof landShape> | undefined;

/**
 * The operator's style, or else our own. That is given the outlines only when
 * the view needs them, since the map's worker draws no line until it has read them.
 */
export function useMapStyle(map: MapLibre | null | undefined) {
  const theme = useTheme();
  useEffect(() => {
    if (!map) return;
    if (env.mapStyleUrl) return void map.setStyle(env.mapStyleUrl);
    let hasLand = false;
    const feed = () => {
      const showsCoast = map.getZoom() < COAST_MAX_ZOOM;
      // This shows while the map loads, and beyond the poles.
      map.getContainer().style.backgroundColor = showsCoast
        ? mapColorsOf(theme).water
        : theme.colors.field;
      const source = map.getSource<GeoJSONSource>("land");
      if (!showsCoast || hasLand || !source) return;
      hasLand = true;
      land ??= landShape();
      void source.setData(land);
    };
    map.setStyle(ownStyle(theme), { diff: false });
    const stops = [
      map.on("style.load", feed).unsubscribe,
      map.on("moveend", feed).unsubscribe,
      onSecondChance(() => retryStreets(map)),
    ];
    return () => {
      for (const stop of stops) stop();
    };
  }, [map, theme]);
}
