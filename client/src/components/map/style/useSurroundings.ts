import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { STREET_ZOOMS } from "@saved-places/common/wire/tiles";
import type { Point } from "geojson";
import type { GeoJSONSource, Map as MapLibre } from "maplibre-gl";
import { useEffect, useEffectEvent, useState } from "react";
import { findSightsIn, findTownsIn } from "@/services/locality";
import { labelsOf } from "./labels";
import { SIGHTS } from "./ownStyle";
import { streetFeatures } from "./streetTiles";

const MOST_TOWNS = 40;
const MOST_SIGHTS = 30;
const OTHER_LAYERS = ["water", "names", "parks", "rivers", "railways"];
const SIGHT_MIN_ZOOM = 10;
/** A label this close to a pin would lie under it. */
const PIN_PIXELS = 30;
/** Two sources put one town up to this far apart, and may name it in two languages. */
const SAME_TOWN_METERS = 2_500;

export interface Surroundings {
  /** It is zoomed in far enough for streets, and has none. */
  lacksStreets?: boolean;
  /** It draws something of OpenStreetMap's. */
  needsCredit?: boolean;
  /** The sights that the map found room to label. */
  sights: GeocodeHit[];
}

async function findLabels(map: MapLibre, pins: readonly LatLng[]) {
  const view = map.getBounds();
  const { lat: south, lng: west } = view.getSouthWest();
  const { lat: north, lng: east } = view.getNorthEast();
  const box = { south, west, north, east };
  const mappedTowns = streetFeatures(map, "names")
    .filter(({ properties }) => properties.kind === "town")
    .map(({ geometry }) => (geometry as Point).coordinates);
  const isMapped = (town: LatLng) =>
    mappedTowns.some(
      ([lng = 0, lat = 0]) =>
        distanceMeters(town, { lat, lng }) < SAME_TOWN_METERS,
    );
  const pinPixels = pins.map(pin => map.project(pin));
  const isPinned = (sight: LatLng) =>
    pinPixels.some(pin => pin.dist(map.project(sight)) < PIN_PIXELS);
  const showsSights = map.getZoom() >= SIGHT_MIN_ZOOM;
  return {
    towns: (await findTownsIn(box, MOST_TOWNS)).filter(town => !isMapped(town)),
    [SIGHTS]: (showsSights ? await findSightsIn(box, MOST_SIGHTS) : []).filter(
      sight => !isPinned(sight),
    ),
  };
}

function streetsOn(map: MapLibre): Omit<Surroundings, "sights"> {
  if (map.getZoom() < STREET_ZOOMS.min) return {};
  const holds = (layer: string) => streetFeatures(map, layer).length > 0;
  const hasStreets = holds("streets");
  return {
    lacksStreets: !hasStreets,
    needsCredit: hasStreets || OTHER_LAYERS.some(holds),
  };
}

/** Labels the view from the gazetteer, and tells what our own style then shows. */
export function useSurroundings(
  map: MapLibre | null | undefined,
  pins: readonly LatLng[],
): Surroundings {
  const [shown, setShown] = useState<Surroundings>({ sights: [] });
  const latestPins = useEffectEvent(() => pins);
  const pinsKey = pins.map(({ lat, lng }) => `${lat},${lng}`).join();

  useEffect(() => {
    if (!map) return;
    let fed: Record<string, GeocodeHit[]> = {};
    let turn = 0;
    async function label(on: MapLibre) {
      const mine = ++turn;
      if (!on.getSource(SIGHTS)) return;
      const labels = await findLabels(on, latestPins());
      if (mine !== turn) return;
      // New data makes the map draw and fall idle again, so only a change is fed.
      for (const [id, hits] of Object.entries(labels))
        if (JSON.stringify(hits) !== JSON.stringify(fed[id] ?? [])) {
          fed[id] = hits;
          void on.getSource<GeoJSONSource>(id)?.setData(labelsOf(hits));
        }
    }
    function settle(on: MapLibre) {
      if (!on.getSource(SIGHTS)) return;
      const ranks = on
        .queryRenderedFeatures({ layers: [SIGHTS] })
        .map(({ properties }) => properties.rank);
      setShown({
        ...streetsOn(on),
        sights: (fed[SIGHTS] ?? []).filter((_, rank) => ranks.includes(rank)),
      });
      void label(on);
    }
    const listeners = [
      map.on("style.load", () => {
        fed = {};
        void label(map);
      }),
      map.on("moveend", () => void label(map)),
      map.on("idle", () => settle(map)),
    ];
    return () => {
      turn++;
      for (const listener of listeners) listener.unsubscribe();
    };
  }, [map]);

  // biome-ignore lint/correctness/useExhaustiveDependencies: a pin that comes or goes changes the labels
  useEffect(() => void map?.triggerRepaint(), [map, pinsKey]);
  return shown;
}
