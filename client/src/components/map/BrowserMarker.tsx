import { type Map as MapLibre, Marker } from "maplibre-gl";
import { useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";
import { wrapLng } from "@/domain/map/viewport";
import Caption from "./Caption";
import type { MapMarker } from "./surface";

interface Props {
  map: MapLibre;
  marker: MapMarker;
}

export default function BrowserMarker({ map, marker }: Props) {
  const { lat, lng, label, onPress } = marker;
  const [handle] = useState(() => {
    const element = document.createElement(onPress ? "button" : "div");
    element.style.cssText = "padding:0;border:0;background:none;cursor:pointer";
    if (marker.isRaised) element.style.zIndex = "1";
    element.setAttribute("role", onPress ? "button" : "img");
    element.setAttribute("aria-label", label);
    return new Marker({
      element,
      draggable: marker.onDragEnd !== undefined,
    }).setLngLat([lng, lat]);
  });
  const press = useEffectEvent((event: Event) => {
    event.stopPropagation();
    onPress?.();
  });
  const drop = useEffectEvent(() => {
    const at = handle.getLngLat();
    marker.onDragEnd?.({ lat: at.lat, lng: wrapLng(at.lng) });
  });

  useEffect(() => {
    const onClick = (event: Event) => press(event);
    handle.addTo(map).getElement().addEventListener("click", onClick);
    const dragging = handle.on("dragend", () => drop());
    return () => {
      dragging.unsubscribe();
      handle.remove().getElement().removeEventListener("click", onClick);
    };
  }, [handle, map]);
  useEffect(() => void handle.setLngLat([lng, lat]), [handle, lat, lng]);

  return createPortal(
    <>
      {marker.view}
      {marker.caption && <Caption text={marker.caption} />}
    </>,
    handle.getElement(),
  );
}
