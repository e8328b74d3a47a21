import { findByName } from "@saved-places/common/gazetteer";
import { formatPoint, type LatLng } from "@saved-places/common/geo";
import {
  type GeocodeHit,
  geocodeAnswerSchema,
  MAX_QUERY_LENGTH,
} from "@saved-places/common/wire/geocode";
import type { RequestFailure } from "@saved-places/common/wire/links";
import { getLocales } from "expo-localization";
import { askBackend, backendUrl } from "@/services/backend";
import { failureOf } from "@/services/backend/failureOf";

export interface Geocoder {
  /** Best match first. No hits when offline, refused or out of time. */
  search(
    query: string,
    near?: LatLng,
  ): Promise<{
    hits: GeocodeHit[];
    failure?: RequestFailure;
  }>;
}

const backendGeocoder: Geocoder = {
  async search(query, near) {
    const q = query.slice(0, MAX_QUERY_LENGTH);
    const answer = await askBackend("/geocode", geocodeAnswerSchema, {
      query: near ? { q, near: formatPoint(near) } : { q },
      language: getLocales()[0]?.languageTag,
    });
    return answer.ok
      ? { hits: answer.value }
      : { hits: [], failure: failureOf(answer) };
  },
};

/** None if a browser cannot load the gazetteer. */
export const findWellKnown = (
  query: string,
  near?: LatLng,
): Promise<GeocodeHit[]> => findByName(query, near).catch(() => []);

const localGeocoder: Geocoder = {
  search: async (query, near) => ({ hits: await findWellKnown(query, near) }),
};

export const geocoder = backendUrl ? backendGeocoder : localGeocoder;
