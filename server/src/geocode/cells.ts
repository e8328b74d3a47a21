import type { LatLng } from "@saved-places/common/geo";

/** A one-degree square, written as a word that the index can match. */
export const cellOf = ({ lat, lng }: LatLng) =>
  `${Math.floor(lat + 90)}x${Math.floor(lng + 540) % 360}`;

/** The squares within half a degree of a point. */
export const cellsAround = ({ lat, lng }: LatLng) =>
  [-0.5, 0.5].flatMap(north =>
    [-0.5, 0.5].map(east =>
      cellOf({ lat: Math.max(-90, lat + north), lng: lng + east }),
    ),
  );
