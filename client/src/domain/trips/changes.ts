import { type Change, editRecords } from "@/domain/change";
import { DEFAULT_DWELL_MINUTES, type Trip } from "./schema";

export type TripFields = Pick<Trip, "name" | "dayCount" | "startDate">;

/** Creating the same id twice makes one trip, so a double tap is harmless. */
export const createTrip =
  (id: string, fields: TripFields): Change =>
  (data, { now }) => {
    if (data.trips.some(trip => trip.id === id)) return data;
    const trip: Trip = {
      id,
      ...fields,
      isRoundTrip: false,
      travelMode: data.settings.defaultMode,
      status: "draft",
      createdAt: now,
      updatedAt: now,
    };
    return { ...data, trips: [...data.trips, trip] };
  };

/** Appends stops to a day, or to the backup list when `dayIndex` is null. */
export const addStops =
  (
    tripId: string,
    dayIndex: number | null,
    placeIds: readonly string[],
  ): Change =>
  (data, { now, newId }) => {
    const taken = data.tripStops.filter(
      stop => stop.tripId === tripId && stop.dayIndex === dayIndex,
    ).length;
    const added = placeIds.map((placeId, offset) => ({
      id: newId(),
      tripId,
      placeId,
      dayIndex,
      position: taken + offset,
      dwellMinutes: DEFAULT_DWELL_MINUTES,
    }));
    return {
      ...data,
      trips: editRecords(data.trips, [tripId], now),
      tripStops: [...data.tripStops, ...added],
    };
  };
