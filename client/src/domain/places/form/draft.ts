import type { LatLng } from "@saved-places/common/geo";
import { MAX_NOTE_LENGTH } from "@/domain/data/fields";
import type { PlaceFields } from "@/domain/places/changes";
import { MAX_PLACE_NAME_LENGTH, placeSchema } from "@/domain/places/schema";
import { cutText } from "@/domain/wording";

/** A place as the form holds it, before it is checked. */
export interface PlaceDraft extends Omit<PlaceFields, "lat" | "lng"> {
  point?: LatLng;
}
export type DraftErrors = Partial<Record<"name" | "point" | "note", string>>;

const fieldsSchema = placeSchema.omit({
  id: true,
  isFavorite: true,
  visitedAt: true,
  createdAt: true,
  updatedAt: true,
  editedAt: true,
});

/** Cuts a name that is too long; the note keeps it all. */
export function cutName(full: string): Pick<PlaceDraft, "name" | "note"> {
  const name = cutText(full, MAX_PLACE_NAME_LENGTH);
  return name === full
    ? { name }
    : { name, note: cutText(full, MAX_NOTE_LENGTH) };
}

export function checkDraft({ point, ...draft }: PlaceDraft): {
  fields?: PlaceFields;
  errors: DraftErrors;
} {
  const optional = (text?: string) => text?.trim() || undefined;
  const parsed = fieldsSchema.safeParse({
    ...draft,
    ...point,
    name: draft.name.trim(),
    address: optional(draft.address),
    city: optional(draft.city),
    note: optional(draft.note),
  });
  const problem = (field: string) =>
    parsed.error?.issues.find(issue => issue.path[0] === field)?.message;
  return {
    fields: parsed.data,
    errors: {
      name: problem("name"),
      note: problem("note"),
      point: problem("lat") && "Search for the place, or drop a pin.",
    },
  };
}
