import { type Change, editRecords } from "@/domain/data/change";
import type { Data } from "@/domain/data/data";
import { mendReferences } from "@/domain/data/references";
import type { LocalityField } from "./locality";
import type { Place } from "./schema";

export type PlaceFields = Omit<
  Place,
  "id" | "isFavorite" | "visitedAt" | "createdAt" | "updatedAt" | "editedAt"
>;

/**
 * Adding the same id twice adds one place, so a double tap is harmless. Fields
 * that the user `emptied` count as edited, so that nothing fills them in.
 */
export const addPlace =
  (
    id: string,
    fields: PlaceFields,
    emptied: readonly LocalityField[] = [],
  ): Change =>
  (data, { now }) => {
    if (data.places.some(place => place.id === id)) return data;
    const stamps = {
      createdAt: now,
      updatedAt: now,
      ...(emptied.length > 0 && {
        editedAt: Object.fromEntries(emptied.map(field => [field, now])),
      }),
    };
    const place = { id, ...fields, isFavorite: false, ...stamps };
    return { ...data, places: [...data.places, place] };
  };

export const setFavorite =
  (id: string, isFavorite: boolean): Change =>
  data => ({
    ...data,
    places: editRecords(data.places, [id], () => ({ isFavorite })),
  });

export const setVisited =
  (ids: readonly string[], isVisited: boolean): Change =>
  (data, { now }) => ({
    ...data,
    places: editRecords(data.places, ids, place => ({
      visitedAt: isVisited ? (place.visitedAt ?? now) : undefined,
    })),
  });

export const editPlaces =
  (ids: readonly string[], fields: Partial<PlaceFields>): Change =>
  data => ({
    ...data,
    places: editRecords(data.places, ids, () => fields),
  });

/** The trips that hold any of these places: on a day, as backup or as home. */
export function tripsUsing(data: Data, placeIds: readonly string[]) {
  const ids = new Set<string | undefined>(placeIds);
  const tripIds = new Set(
    data.tripStops
      .filter(stop => ids.has(stop.placeId))
      .map(stop => stop.tripId),
  );
  return data.trips.filter(
    trip => tripIds.has(trip.id) || ids.has(trip.homePlaceId),
  );
}

export const deletePlaces =
  (placeIds: readonly string[]): Change =>
  data => {
    const ids = new Set(placeIds);
    return mendReferences({
      ...data,
      places: data.places.filter(place => !ids.has(place.id)),
    });
  };
