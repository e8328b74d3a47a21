import { type Change, editRecords } from "@/domain/change";
import { mendReferences } from "@/domain/references";
import { renumberStops } from "./positions";
import { DEFAULT_DWELL_MINUTES, type Trip, type TripStop } from "./schema";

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

/** Fewer days move the stranded stops to the backup list, in order. */
export const editTrip =
  (id: string, fields: Partial<TripFields>): Change =>
  (data, { now }) =>
    mendReferences({
      ...data,
      trips: editRecords(data.trips, [id], now, () => fields),
    });

export const deleteTrip =
  (id: string): Change =>
  data =>
    mendReferences({
      ...data,
      trips: data.trips.filter(trip => trip.id !== id),
    });

const changeStop =
  (id: string, change: (stop: TripStop) => TripStop[]): Change =>
  (data, { now }) => {
    const stop = data.tripStops.find(each => each.id === id);
    if (!stop) return data;
    return {
      ...data,
      trips: editRecords(data.trips, [stop.tripId], now),
      tripStops: renumberStops(
        data.tripStops.flatMap(each => (each === stop ? change(stop) : each)),
      ),
    };
  };

/** Puts a stop at this position of a day or the backup list; by default last. */
export const moveStop = (
  id: string,
  dayIndex: number | null,
  position = Number.MAX_SAFE_INTEGER,
) =>
  changeStop(id, stop => {
    const isLater = stop.dayIndex === dayIndex && stop.position < position;
    return [{ ...stop, dayIndex, position: position + (isLater ? 0.5 : -0.5) }];
  });

export const setDwell = (id: string, dwellMinutes: number) =>
  changeStop(id, stop => [{ ...stop, dwellMinutes }]);

export const removeStop = (id: string) => changeStop(id, () => []);
