import { inOneStep } from "@/domain/data/change";
import { withLists } from "@/domain/lists/lists";
import { editPlaces } from "@/domain/places/changes";
import type { PlaceForm } from "@/domain/places/form/reducer";
import { draftOf } from "@/domain/places/form/values";
import { isNoteTooLong, joinNotes, PARAGRAPH_GAP } from "@/domain/places/notes";
import { giveWayToPlace } from "@/domain/shares/keptLinks";
import type { CommitResult } from "@/store/dataStore";
import type { ActionContext } from "./context";

/** "Open existing": the form is given up, and its new note and lists go to the twin. */
export function keepExistingPlace(
  { readData, commit }: ActionContext,
  twinId: string,
  form: PlaceForm,
  keptLinkId?: string,
): CommitResult {
  const twin = readData().places.find(place => place.id === twinId);
  if (!twin) return { ok: false, reason: "That place was deleted." };
  const draft = draftOf({ ...form, saved: undefined });
  const note = joinNotes([twin.note, draft.note], PARAGRAPH_GAP);
  if (isNoteTooLong(note))
    return {
      ok: false,
      reason: "Both notes together are too long. Shorten yours first.",
    };
  const lists = withLists(twin.lists, draft.lists ?? []);
  return commit(
    inOneStep(
      editPlaces([twinId], { note, lists }),
      giveWayToPlace(keptLinkId, twinId),
    ),
  );
}
