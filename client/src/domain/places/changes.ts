import { type Change, editRecords } from "@/domain/change";
import type { Place } from "./schema";

export type PlaceFields = Omit<
  Place,
  "id" | "isFavorite" | "visitedAt" | "createdAt" | "updatedAt"
>;

/** Adding the same id twice adds one place, so a double tap is harmless. */
export const addPlace =
  (id: string, fields: PlaceFields): Change =>
  (data, { now }) => {
    if (data.places.some(place => place.id === id)) return data;
    const stamps = { createdAt: now, updatedAt: now };
    const place = { id, ...fields, isFavorite: false, ...stamps };
    return { ...data, places: [...data.places, place] };
  };

export const setFavorite =
  (id: string, isFavorite: boolean): Change =>
  (data, { now }) => ({
    ...data,
    places: editRecords(data.places, [id], now, () => ({ isFavorite })),
  });

export const setVisited =
  (ids: readonly string[], isVisited: boolean): Change =>
  (data, { now }) => ({
    ...data,
    places: editRecords(data.places, ids, now, place => ({
      visitedAt: isVisited ? (place.visitedAt ?? now) : undefined,
    })),
  });
