import { type Change, editRecords } from "@/domain/data/change";
import type { Data } from "@/domain/data/data";
import { mendReferences } from "@/domain/data/references";
import { cutText } from "@/domain/wording";
import { MAX_TRIP_NAME_LENGTH, type Trip } from "./schema";

export type TripFields = Partial<
  Omit<Trip, "id" | "createdAt" | "updatedAt" | "editedAt">
>;

const COPY_MARK = " (copy)";

/** Creating the same id twice makes one trip, so a double tap is harmless. */
export const createTrip =
  (id: string, fields: TripFields & Pick<Trip, "name" | "dayCount">): Change =>
  (data, { now }) => {
    if (data.trips.some(trip => trip.id === id)) return data;
    const { defaultMode, longLegMode } = data.settings;
    const trip: Trip = {
      isRoundTrip: false,
      travelMode: defaultMode,
      longLegMode: fields.travelMode ? undefined : longLegMode,
      status: "draft",
      ...fields,
      id,
      createdAt: now,
      updatedAt: now,
      editedAt: undefined,
    };
    return { ...data, trips: [...data.trips, trip] };
  };

/** Fill days marks a walking trip's long legs as driven. A change to transit is meant for those too. */
function withoutDrives(
  { trips, tripStops }: Data,
  id: string,
  fields: TripFields,
) {
  const trip = trips.find(each => each.id === id);
  if (!fields.longLegMode || trip?.longLegMode) return tripStops;
  return tripStops.map(stop =>
    stop.tripId === id &&
    stop.arrivalLeg &&
    "mode" in stop.arrivalLeg &&
    stop.arrivalLeg.mode === "drive"
      ? { ...stop, arrivalLeg: undefined }
      : stop,
  );
}

/** Fewer days move the stranded stops to the backup list, in order. */
export const editTrip =
  (id: string, fields: TripFields): Change =>
  data =>
    mendReferences({
      ...data,
      trips: editRecords(data.trips, [id], () => fields),
      tripStops: withoutDrives(data, id, fields),
    });

/** The copy is a draft with the same stops, and nothing done or packed yet. */
export const duplicateTrip =
  (trip: Trip, tripId: string): Change =>
  (data, context) => {
    const name =
      cutText(trip.name, MAX_TRIP_NAME_LENGTH - COPY_MARK.length) + COPY_MARK;
    const copies = <Item extends { tripId: string }>(
      items: readonly Item[],
      patch?: Partial<Item>,
    ) =>
      items.concat(
        items
          .filter(item => item.tripId === trip.id)
          .map(item => ({ ...item, ...patch, tripId, id: context.newId() })),
      );
    return {
      ...createTrip(tripId, { ...trip, name, status: "draft" })(data, context),
      tripStops: copies(data.tripStops, { doneAt: undefined }),
      packingItems: copies(data.packingItems, { checked: false }),
    };
  };

export const deleteTrip =
  (id: string): Change =>
  data =>
    mendReferences({
      ...data,
      trips: data.trips.filter(trip => trip.id !== id),
    });
