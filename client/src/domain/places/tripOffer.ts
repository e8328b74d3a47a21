import { distanceMeters } from "@saved-places/common/geo";
import type { Place } from "./schema";

/** A day trip's distance. */
const SAME_TRIP_METERS = 50_000;
const LEAST_OF_A_LIST = 3;

/** A town whose places were just saved, with those saved earlier. */
export interface TripToOffer {
  townName: string;
  placeIds: readonly string[];
}

/** The offer's places, and any saved near them since, such as a friend's tips and the hotel. */
export function placesOffered(
  places: readonly Place[],
  { placeIds }: TripToOffer,
) {
  const ids = new Set(placeIds);
  const offered = places.filter(place => ids.has(place.id));
  const last = offered.at(-1);
  if (!last) return [];
  const since = places
    .slice(places.indexOf(last) + 1)
    .filter(
      place =>
        !place.visitedAt &&
        offered.some(other => distanceMeters(place, other) <= SAME_TRIP_METERS),
    );
  return [...offered, ...since];
}

/** A list whose places all lie around one town is a trip's worth. */
export function offerOfList(places: readonly Place[]): TripToOffer | undefined {
  if (places.length < LEAST_OF_A_LIST) return undefined;
  const centre = places.find(
    ({ city }) =>
      city &&
      places.filter(other => other.city === city).length * 2 > places.length,
  );
  return centre?.city &&
    places.every(place => distanceMeters(place, centre) <= SAME_TRIP_METERS)
    ? { townName: centre.city, placeIds: places.map(({ id }) => id) }
    : undefined;
}
