import { foldText } from "@saved-places/common/fold";
import { distanceMeters } from "@saved-places/common/geo";
import type { Place } from "./schema";

const DUPLICATE_METERS = 30;

/** Another place of the same name, at 30 m or less. */
export const findDuplicate = (
  places: readonly Place[],
  subject: Pick<Place, "id" | "name" | "lat" | "lng">,
) =>
  places.find(
    place =>
      place.id !== subject.id &&
      distanceMeters(place, subject) <= DUPLICATE_METERS &&
      foldText(place.name) === foldText(subject.name),
  );
