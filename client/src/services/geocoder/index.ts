import { formatPoint, type LatLng } from "@saved-places/common/geo";
import {
  type GeocodeHit,
  geocodeAnswerSchema,
} from "@saved-places/common/wire/geocode";
import { askBackend, backendUrl } from "@/services/backend";
import { searchFixtures } from "./fixtures";

export interface Geocoder {
  /** Best match first. Empty when offline, refused or out of time. */
  search(query: string, near?: LatLng): Promise<GeocodeHit[]>;
}

export const backendGeocoder: Geocoder = {
  async search(q, near) {
    const answer = await askBackend("/geocode", geocodeAnswerSchema, {
      query: near ? { q, near: formatPoint(near) } : { q },
    });
    return answer.ok ? answer.value : [];
  },
};

export const localGeocoder: Geocoder = {
  search: async query => searchFixtures(query),
};

export const geocoder = backendUrl ? backendGeocoder : localGeocoder;
