import type { LatLng } from "@saved-places/common/geo";
import Supercluster from "supercluster";
import type { Place } from "@/domain/places/schema";
import { boundsOf, type Viewport } from "./viewport";

export const MAX_MARKERS = 300;
const MAX_ZOOM = 20;

export type Spot = LatLng & { id: string } & (
    | { place: Place }
    | { count: number; members: () => Place[] }
  );

/** Gives the pins and clusters of any view. A zoom is indexed when first seen. */
export function clusterPlaces(
  places: readonly Place[],
): (view: Viewport) => Spot[] {
  const points = places.map(place => ({
    type: "Feature" as const,
    properties: { place },
    geometry: { type: "Point" as const, coordinates: [place.lng, place.lat] },
  }));
  const indexes: Supercluster<{ place: Place }>[] = [];
  function indexAt(zoom: number) {
    indexes[zoom] ??= new Supercluster<{ place: Place }>({
      radius: 56,
      minZoom: zoom,
      maxZoom: zoom,
    }).load(points);
    return indexes[zoom];
  }
  return view => {
    let zoom = Math.max(
      0,
      Math.min(MAX_ZOOM, Math.floor(Math.log2(360 / view.lngSpan))),
    );
    const bounds = boundsOf(view, 1.4);
    let features = indexAt(zoom).getClusters(bounds, zoom);
    while (features.length > MAX_MARKERS && zoom > 0)
      features = indexAt(--zoom).getClusters(bounds, zoom);
    return features.map(({ properties, geometry }): Spot => {
      if (!("cluster_id" in properties)) {
        const { place } = properties;
        return { id: place.id, lat: place.lat, lng: place.lng, place };
      }
      const [lng = 0, lat = 0] = geometry.coordinates;
      const members = () =>
        indexAt(zoom)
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
