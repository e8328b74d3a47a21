import type { Place } from "./schema";

export const LOCALITY_FIELDS = ["city", "countryCode"] as const;
export type LocalityField = (typeof LOCALITY_FIELDS)[number];

/** Empty, and not because the user emptied it. */
export const lacksField = (place: Place, field: LocalityField) =>
  !place[field] && !place.editedAt?.[field];

export const lacksLocality = (place: Place) =>
  LOCALITY_FIELDS.some(field => lacksField(place, field));
