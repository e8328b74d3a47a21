import type { LatLng } from "@saved-places/common/geo";

/** Squares to a degree. */
export const COARSE_CELLS = 1;
export const FINE_CELLS = 8;

/** A square of the map, written as a word that the index can match. */
export const cellOf = ({ lat, lng }: LatLng, perDegree: number) =>
  [
    perDegree,
    Math.floor((lat + 90) * perDegree),
    Math.floor((lng + 540) * perDegree) % (360 * perDegree),
  ].join("x");

/** The squares within half a square of a point. */
export const cellsAround = ({ lat, lng }: LatLng, perDegree: number) =>
  [-0.5, 0.5].flatMap(north =>
    [-0.5, 0.5].map(east =>
      cellOf(
        {
          lat: Math.max(-90, lat + north / perDegree),
          lng: lng + east / perDegree,
        },
        perDegree,
      ),
    ),
  );
