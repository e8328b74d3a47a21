import { BUILT_IN } from "@/domain/categories/builtIn";
import type { Place } from "@/domain/places/schema";
import { DEFAULT_DWELL_MINUTES, type TripStop } from "./schema";

/** Hotels and stations are passed through rather than visited. */
export const isStayOrTransport = ({ categoryId }: Pick<Place, "categoryId">) =>
  categoryId === BUILT_IN.stay.id || categoryId === BUILT_IN.transport.id;

/** The stay that a new stop at this place starts with. */
export const usualStayMinutes = (place: Place) =>
  place.stayMinutes ?? (isStayOrTransport(place) ? 0 : DEFAULT_DWELL_MINUTES);

/** A new stop for a night at the same place, with none of this one's leg, booking or note. */
export const nightLike = (
  { tripId, placeId, dayIndex, position }: TripStop,
  id: string,
): TripStop => ({
  id,
  tripId,
  placeId,
  dayIndex,
  position,
  dwellMinutes: 0,
  isOvernight: true,
});
