import type { LatLng } from "@saved-places/common/geo";

/** What a map shows: its centre, and its height and width in degrees. */
export interface Viewport extends LatLng {
  latSpan: number;
  lngSpan: number;
}

const STREET_SPAN = 0.006;
const MARGIN = 1.6;
const MAX_LAT = 80;

export const WORLD: Viewport = { lat: 20, lng: 0, latSpan: 120, lngSpan: 180 };

export const wrapLng = (lng: number) =>
  Math.abs(lng) <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;

export const around = ({ lat, lng }: LatLng, span = STREET_SPAN): Viewport => ({
  lat,
  lng,
  latSpan: span,
  lngSpan: span,
});

/** The smallest view of these points, across the date line if that is shorter. */
export function fitPoints(points: readonly LatLng[]): Viewport | undefined {
  const lngs = Float64Array.from(points, point => point.lng).sort();
  const last = lngs[lngs.length - 1];
  if (last === undefined) return undefined;
  let west = 0;
  let widestGap = -1;
  let previous = last - 360;
  for (const lng of lngs) {
    if (lng - previous > widestGap) [widestGap, west] = [lng - previous, lng];
    previous = lng;
  }
  const south = points.reduce((least, point) => Math.min(least, point.lat), 90);
  const north = points.reduce((most, point) => Math.max(most, point.lat), -90);
  const width = 360 - widestGap;
  return {
    lat: (south + north) / 2,
    lng: wrapLng(west + width / 2),
    latSpan: Math.max(
      STREET_SPAN,
      Math.min((north - south) * MARGIN, 2 * MAX_LAT - Math.abs(south + north)),
    ),
    lngSpan: Math.max(STREET_SPAN, Math.min(width * MARGIN, 359)),
  };
}

/** Sets the points a tenth lower, clear of the controls atop a full-screen map. */
export function fitBelowControls(points: readonly LatLng[]) {
  const view = fitPoints(points);
  if (!view) return undefined;
  const room = Math.max(0, MAX_LAT - view.lat - view.latSpan / 2);
  return { ...view, lat: view.lat + Math.min(room, view.latSpan / 10) };
}

/** West, south, east, north. East is past 180 across the date line. */
export const boundsOf = (
  view: Viewport,
  scale = 1,
): [number, number, number, number] => [
  view.lng - (view.lngSpan * scale) / 2,
  Math.max(-90, view.lat - (view.latSpan * scale) / 2),
  view.lng + (view.lngSpan * scale) / 2,
  Math.min(90, view.lat + (view.latSpan * scale) / 2),
];
