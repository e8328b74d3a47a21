import { BUILT_IN } from "@/domain/categories/builtIn";
import { changedFields, inOneStep } from "@/domain/data/change";
import {
  addPlace,
  editPlaces,
  type PlaceFields,
} from "@/domain/places/changes";
import { findDuplicate, isDuplicate } from "@/domain/places/duplicates";
import { checkDraft } from "@/domain/places/form/draft";
import { EMPTY_FORM, type PlaceForm } from "@/domain/places/form/reducer";
import { draftOf, pointToLocate } from "@/domain/places/form/values";
import { LOCALITY_FIELDS } from "@/domain/places/locality";
import { findUnderOtherName } from "@/domain/places/results";
import type { Place } from "@/domain/places/schema";
import { giveWayToPlace } from "@/domain/shares/keptLinks";
import { justSavedAtom } from "@/store/justSaved";
import type { ActionContext } from "./context";
import { queueForMatching } from "./queueForMatching";

interface SaveRequest {
  placeId: string;
  form: PlaceForm;
  allowsDuplicate?: boolean;
  /** The waiting place or share that the form was opened for. */
  keptLinkId?: string;
}

export type SaveOutcome =
  | { type: "invalid" }
  | { type: "duplicate"; twin: Place; fields: PlaceFields }
  | { type: "refused"; reason: string }
  | { type: "saved"; fields: PlaceFields };

/** Saves the form as a new place, or writes what the user changed in a saved one. */
export async function savePlace(
  context: ActionContext,
  { placeId, form, allowsDuplicate, keptLinkId }: SaveRequest,
): Promise<SaveOutcome> {
  const { readData, commit, services, atoms } = context;
  // Save can be tapped before the pin's city and country have come.
  const point = pointToLocate(form);
  const locality = point
    ? { ...(await services.findLocality(point)), point }
    : form.locality;
  const { fields } = checkDraft(draftOf({ ...form, locality }));
  if (!fields) return { type: "invalid" };

  const { places, categories } = readData();
  const { saved } = form;
  const twin =
    findDuplicate(places, { id: placeId, ...fields }) ??
    (saved ? undefined : findUnderOtherName(places, fields));
  const isAccepted = twin && saved && isDuplicate(twin, saved);
  if (twin && !isAccepted && !allowsDuplicate)
    return { type: "duplicate", twin, fields };

  if (!categories.some(({ id }) => id === fields.categoryId))
    fields.categoryId = BUILT_IN.other.id;
  const opened = checkDraft(draftOf({ ...EMPTY_FORM, saved })).fields;
  const emptied = LOCALITY_FIELDS.filter(
    field => field in form.typed && !fields[field],
  );
  const change = saved
    ? editPlaces([placeId], changedFields(opened ?? {}, fields))
    : addPlace(placeId, fields, emptied);
  const result = commit(inOneStep(change, giveWayToPlace(keptLinkId, placeId)));
  if (!result.ok) return { type: "refused", reason: result.reason };
  // The backend may know the place, once it can be reached.
  if (!saved && form.link && !form.result && fields.isPinApproximate)
    queueForMatching(context, {
      places: readData().places.slice(-1),
      keptLinks: [],
    });
  atoms.set(justSavedAtom, [placeId]);
  return { type: "saved", fields };
}
