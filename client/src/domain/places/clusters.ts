import type { LatLng } from "@saved-places/common/geo";
import Supercluster from "supercluster";
import type { Place } from "./schema";
import { boundsOf, type Viewport } from "./viewport";

export const MAX_MARKERS = 300;
const MAX_ZOOM = 20;

export type Spot = LatLng & { id: string } & (
    | { place: Place }
    | { count: number; members: () => Place[] }
  );

/** Indexes places once, and gives the pins and clusters of any view. */
export function clusterPlaces(
  places: readonly Place[],
): (view: Viewport) => Spot[] {
  const index = new Supercluster<{ place: Place }>({
    radius: 56,
    maxZoom: MAX_ZOOM,
  }).load(
    places.map(place => ({
      type: "Feature",
      properties: { place },
      geometry: { type: "Point", coordinates: [place.lng, place.lat] },
    })),
  );
  return view => {
    let zoom = Math.max(
      0,
      Math.min(MAX_ZOOM, Math.floor(Math.log2(360 / view.lngSpan))),
    );
    const bounds = boundsOf(view, 1.4);
    let features = index.getClusters(bounds, zoom);
    while (features.length > MAX_MARKERS && zoom > 0)
      features = index.getClusters(bounds, --zoom);
    return features.map(({ properties, geometry }): Spot => {
      if (!("cluster_id" in properties)) {
        const { place } = properties;
        return { id: place.id, lat: place.lat, lng: place.lng, place };
      }
      const [lng = 0, lat = 0] = geometry.coordinates;
      const members = () =>
        index
          .getLeaves(properties.cluster_id, Infinity)
          .map(leaf => leaf.properties.place);
      return {
        id: `cluster-${properties.cluster_id}`,
        lat,
        lng,
        count: properties.point_count,
        members,
      };
    });
  };
}
