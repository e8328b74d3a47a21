import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import {
  getVersion,
  LngLat,
  Map as MapLibre,
  prewarm,
  ScaleControl,
  setWorkerUrl,
} from "maplibre-gl";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { env } from "@/core/env";
import { boundsOf, wrapLng } from "@/domain/map/viewport";
import { useTheme } from "@/ui/theme";
import { typeScale } from "@/ui/tokens/type";
import BrowserMarker from "./BrowserMarker";
import MapNotice from "./MapNotice";
import SightSheet from "./SightSheet";
import SightTargets from "./style/SightTargets";
import StreetsLine from "./style/StreetsLine";
import { useMapStyle } from "./style/useMapStyle";
import { useSurroundings } from "./style/useSurroundings";
import type { MapProps } from "./surface";
import { useBrowserLines } from "./useBrowserLines";

const LONG_PRESS_MS = 550;
const MAX_LAT = 85;
const MIN_ZOOM = -0.7;
const MAX_ZOOM = 20;

const FILES = `${location.origin}/maplibre-${getVersion()}`;

setWorkerUrl(`${FILES}/maplibre-gl-worker.mjs`);
// The worker then outlives each map, so the next one needs no connection.
prewarm();
document.head.append(
  Object.assign(document.createElement("link"), {
    rel: "stylesheet",
    href: `${FILES}/maplibre-gl.css`,
  }),
);

const toPoint = ({ lat, lng }: LngLat) => ({ lat, lng: wrapLng(lng) });

export default function BrowserMap({
  focus,
  markers,
  lines,
  isStill,
  offersSights,
  ...handlers
}: MapProps) {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | null>();
  const latest = useEffectEvent(() => handlers);

  useEffect(() => {
    if (!container.current) return;
    let created: MapLibre;
    try {
      created = new MapLibre({
        container: container.current,
        interactive: !isStill,
        dragRotate: false,
        maxPitch: 0,
        // By default the world must fill the height, too close to fit two continents.
        transformConstrain: ({ lng, lat }, zoom) => ({
          center: new LngLat(lng, Math.max(-MAX_LAT, Math.min(MAX_LAT, lat))),
          zoom: Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom)),
        }),
        attributionControl: env.mapStyleUrl ? { compact: true } : false,
      });
    } catch {
      return setMap(null);
    }
    created.touchZoomRotate.disableRotation();
    created.addControl(
      new ScaleControl({ maxWidth: 80 }),
      isStill ? "top-left" : "bottom-left",
    );
    created.on("moveend", () => {
      const bounds = created.getBounds();
      latest().onViewChange?.({
        ...toPoint(bounds.getCenter()),
        latSpan: bounds.getNorth() - bounds.getSouth(),
        lngSpan: bounds.getEast() - bounds.getWest(),
      });
    });
    created.on("click", event => latest().onPress?.(toPoint(event.lngLat)));

    let hold: ReturnType<typeof setTimeout> | undefined;
    for (const start of ["mousedown", "touchstart"] as const)
      created.on(start, event => {
        clearTimeout(hold);
        if ("points" in event && event.points.length > 1) return;
        // A press on a pin may be the start of its drag.
        if (event.originalEvent.target !== created.getCanvas()) return;
        hold = setTimeout(
          () => latest().onLongPress?.(toPoint(event.lngLat)),
          LONG_PRESS_MS,
        );
      });
    for (const end of [
      "mouseup",
      "touchend",
      "touchcancel",
      "movestart",
      "remove",
    ] as const)
      created.on(end, () => clearTimeout(hold));

    setMap(created);
    return () => created.remove();
  }, [isStill]);

  const { colors } = useTheme();
  useEffect(() => {
    const scale = map
      ?.getContainer()
      .querySelector<HTMLElement>(".maplibregl-ctrl-scale");
    Object.assign(scale?.style ?? {}, {
      color: colors.textSecondary,
      background: colors.card,
      borderColor: colors.outline,
      borderWidth: "0 1px 1px",
      fontFamily: typeScale.caption.fontFamily,
      lineHeight: "16px",
    });
  }, [map, colors]);

  useMapStyle(map);
  const { sights, ...streets } = useSurroundings(map, markers);
  const [tapped, setTapped] = useState<GeocodeHit>();
  useEffect(
    () => void map?.fitBounds(boundsOf(focus), { animate: false }),
    [map, focus],
  );

  useBrowserLines(map, lines);

  if (map === null)
    return (
      <MapNotice message="This browser can't draw maps. Search and typed coordinates still work." />
    );
  return (
    <>
      <div ref={container} style={FILL}>
        {map &&
          markers.map(marker => (
            <BrowserMarker key={marker.id} map={map} marker={marker} />
          ))}
        {map && offersSights && (
          <SightTargets map={map} sights={sights} onPress={setTapped} />
        )}
      </div>
      <StreetsLine {...streets} isStill={isStill} />
      {tapped && (
        <SightSheet sight={tapped} onClose={() => setTapped(undefined)} />
      )}
    </>
  );
}

// Isolation keeps the scale and markers under the cards that float above.
const FILL = { position: "absolute", inset: 0, isolation: "isolate" } as const;
