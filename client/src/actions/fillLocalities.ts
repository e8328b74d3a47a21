import type { Locality } from "@saved-places/common/gazetteer";
import { createPace } from "@saved-places/common/pace";
import { editRecords } from "@/domain/data/change";
import {
  LOCALITY_FIELDS,
  lacksField,
  lacksLocality,
} from "@/domain/places/locality";
import type { Place } from "@/domain/places/schema";
import type { ActionContext } from "./context";

/** Gives places the city and country that could not be looked up when they were saved. */
export async function fillLocalities({
  readData,
  commit,
  services,
}: ActionContext): Promise<void> {
  const lacking = readData().places.filter(lacksLocality);
  const found = new Map<Place, Locality>();
  const pace = createPace();
  for (const place of lacking) {
    await pace.rest();
    const locality = await services.findLocality(place);
    // A city across the border from the place's own country would be wrong.
    if ((place.countryCode ?? locality.countryCode) !== locality.countryCode)
      continue;
    const gained = LOCALITY_FIELDS.filter(
      field => locality[field] && lacksField(place, field),
    ).map(field => [field, locality[field]]);
    if (gained.length > 0) found.set(place, Object.fromEntries(gained));
  }
  if (found.size === 0) return;
  // A place that was edited meanwhile is a new object, and waits for the next time.
  const ids = [...found.keys()].map(place => place.id);
  commit(
    data => ({
      ...data,
      places: editRecords(data.places, ids, place => found.get(place) ?? {}),
    }),
    { keepsTimestamps: true },
  );
}
