import { type Change, editRecords } from "@/domain/data/change";
import { improvePin, toPlace } from "@/domain/exchange/additions";
import {
  isUntouchedGuess,
  type PlacedRow,
  rowOfPlace,
  rowOfWaiting,
} from "@/domain/exchange/placedRow";
import { findDuplicate } from "@/domain/places/duplicates";
import { hasShortLink } from "@/domain/shares/keptLinks";
import type { KeptLink } from "@/domain/shares/schema";
import { placeRow } from "@/services/imports/placeRows";
import { unmatchedIdsAtom } from "@/store/importing";
import type { ActionContext } from "./context";

/** It reads the record afresh, since the user may have changed it during the request. */
const applyMatch =
  (id: string, found: PlacedRow): Change =>
  (data, { now }) => {
    const waiting = data.keptLinks.find(link => link.id === id);
    if (!waiting) {
      const places = editRecords(data.places, [id], place =>
        improvePin(place, found),
      );
      return { ...data, places };
    }
    const { note, lists, isFavorite } = rowOfWaiting(waiting);
    const place = toPlace({ ...found, note, lists, isFavorite }, id, now);
    // What to do with a duplicate is the user's choice.
    if (!place || findDuplicate(data.places, place)) return data;
    return {
      ...data,
      places: [...data.places, place],
      keptLinks: data.keptLinks.filter(link => link !== waiting),
    };
  };

async function followLink({ services }: ActionContext, waiting: KeptLink) {
  const row = rowOfWaiting(waiting);
  const shared = await services.findKeptPlace(waiting);
  const local = shared.point ? await services.findLocality(shared.point) : {};
  return {
    ...row,
    ...shared,
    name: row.name ?? shared.name,
    address: row.address ?? shared.address,
    city: shared.city ?? local.city,
    countryCode: shared.countryCode ?? local.countryCode,
  };
}

/** Asks the backend about the next queued place whose pin is a guess, or missing. */
export async function matchQueuedPlace(
  context: ActionContext,
): Promise<"asked" | "unanswered" | "finished"> {
  const { atoms, services } = context;
  const { places, keptLinks } = context.readData();
  const guesses = places.filter(isUntouchedGuess);
  const openIds = new Set([...guesses, ...keptLinks].map(({ id }) => id));
  const id = atoms.get(unmatchedIdsAtom).find(each => openIds.has(each));
  const place = guesses.find(each => each.id === id);
  const waiting = keptLinks.find(each => each.id === id);
  const row = place ? rowOfPlace(place) : waiting && rowOfWaiting(waiting);
  if (!id || !row) {
    atoms.set(unmatchedIdsAtom, ids => (ids.length > 0 ? [] : ids));
    return "finished";
  }

  const found =
    waiting && hasShortLink(waiting)
      ? await followLink(context, waiting)
      : await placeRow(row, { geocoder: services.geocoder });
  const after = (ids: readonly string[]) => ids.slice(ids.indexOf(id) + 1);
  if (found.requestFailure) {
    // It goes to the back, so that a link that always fails holds up no others.
    atoms.set(unmatchedIdsAtom, ids => [...after(ids), id]);
    return "unanswered";
  }
  const isNews =
    found.point && !(found.isApproximate && found.point.lat === place?.lat);
  if (isNews) context.commit(applyMatch(id, found), { keepsTimestamps: true });
  atoms.set(unmatchedIdsAtom, after);
  return "asked";
}
