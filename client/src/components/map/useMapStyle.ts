import type { GeoJSONSource, Map as MapLibre } from "maplibre-gl";
import { useEffect } from "react";
import { env } from "@/core/env";
import { findTownsIn } from "@/services/locality";
import { useTheme } from "@/ui/theme";
import { landShape, townLabels } from "./mapShapes";
import { COAST_MAX_ZOOM, offlineStyle, seaColor } from "./offlineStyle";

const MOST_LABELS = 40;

let land: ReturnType<typeof landShape> | undefined;

/**
 * The operator's style, or else the offline one. That is given only what the
 * view needs, since the map's worker draws no line until it has read its data.
 */
export function useMapStyle(map: MapLibre | null | undefined) {
  const theme = useTheme();
  useEffect(() => {
    if (!map) return;
    if (env.mapStyleUrl) return void map.setStyle(env.mapStyleUrl);
    const source = (id: string) => map.getSource<GeoJSONSource>(id);
    let isWanted = true;
    let hasLand = false;
    const feed = async () => {
      const showsCoast = map.getZoom() < COAST_MAX_ZOOM;
      // This shows while the map loads, and beyond the poles.
      map.getContainer().style.backgroundColor = showsCoast
        ? seaColor(theme)
        : theme.colors.field;
      if (showsCoast && !hasLand && source("land")) {
        hasLand = true;
        land ??= landShape();
        void source("land")?.setData(land);
      }
      const view = map.getBounds();
      const { lat: south, lng: west } = view.getSouthWest();
      const { lat: north, lng: east } = view.getNorthEast();
      const towns = await findTownsIn(
        { south, west, north, east },
        MOST_LABELS,
      );
      if (isWanted) void source("towns")?.setData(townLabels(towns));
    };
    map.setStyle(offlineStyle(theme), { diff: false });
    const listeners = [map.on("style.load", feed), map.on("moveend", feed)];
    return () => {
      isWanted = false;
      for (const listener of listeners) listener.unsubscribe();
    };
  }, [map, theme]);
}
