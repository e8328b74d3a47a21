import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import type { Map as MapLibre } from "maplibre-gl";
import { useEffect, useState } from "react";
import { createPortal } from "react-dom";

interface Props {
  map: MapLibre;
  /** A new list each time the map comes to rest. */
  sights: readonly GeocodeHit[];
  onPress: (sight: GeocodeHit) => void;
}

/** Clear buttons over the labels that the map draws, for fingers, keys and screen readers. */
export default function SightTargets({ map, sights, onPress }: Props) {
  const [layer] = useState(() => document.createElement("div"));
  useEffect(() => {
    // Under the pins, and where a drag that starts on a button still moves the map.
    map.getCanvas().after(layer);
    const moving = map.on("movestart", () => {
      layer.style.visibility = "hidden";
    });
    return () => {
      moving.unsubscribe();
      layer.remove();
    };
  }, [map, layer]);
  // biome-ignore lint/correctness/useExhaustiveDependencies: they are back in place with each new list
  useEffect(
    () => void layer.style.removeProperty("visibility"),
    [layer, sights],
  );

  return createPortal(
    sights.map(sight => {
      const { x, y } = map.project(sight);
      return (
        <button
          key={`${sight.name} ${sight.lat}`}
          type="button"
          aria-label={`${sight.name}, not saved`}
          style={{ ...TARGET, left: x - TARGET.width / 2, top: y - DOT_MARGIN }}
          onClick={() => onPress(sight)}
        />
      );
    }),
    layer,
  );
}

const DOT_MARGIN = 12;
const TARGET = {
  position: "absolute",
  width: 64,
  height: 48,
  padding: 0,
  border: 0,
  borderRadius: 12,
  background: "none",
  cursor: "pointer",
} as const;
