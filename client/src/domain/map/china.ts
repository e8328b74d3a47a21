// Google draws mainland China in GCJ-02, some hundreds of metres off the true
// position. The library would also shift China's neighbours, hence the country.
import type { LatLng } from "@saved-places/common/geo";
import gcoord from "gcoord";

type System = typeof gcoord.WGS84 | typeof gcoord.GCJ02;

function convert({ lat, lng }: LatLng, from: System, to: System): LatLng {
  const [x, y] = gcoord.transform([lng, lat], from, to);
  return { lat: Number(y.toFixed(7)), lng: Number(x.toFixed(7)) };
}

/** A quick test that spares most points the look-up of their country. */
export const mayBeInChina = ({ lat, lng }: LatLng) =>
  lat > 18 && lat < 54 && lng > 73 && lng < 135.1;

/** The true position of a point that Google gave. */
export const fromGooglePoint = (point: LatLng, countryCode?: string): LatLng =>
  countryCode === "CN" ? convert(point, gcoord.GCJ02, gcoord.WGS84) : point;

/** The point to send Google, so that it shows this place. */
export const toGooglePoint = (
  place: LatLng & { countryCode?: string },
): LatLng =>
  place.countryCode === "CN"
    ? convert(place, gcoord.WGS84, gcoord.GCJ02)
    : place;
