import { MAX_SHARED_TEXT_LENGTH } from "@saved-places/common/wire/links";
import * as z from "zod";
import {
  editedAtSchema,
  idSchema,
  instantSchema,
  noteSchema,
  textSchema,
} from "@/domain/data/fields";
import { listsSchema, MAX_PLACE_NAME_LENGTH } from "@/domain/places/schema";

/** Shared or pasted text that has not become a place yet. */
export const keptLinkSchema = z.object({
  id: idSchema,
  text: textSchema(MAX_SHARED_TEXT_LENGTH).min(1),
  name: textSchema(MAX_PLACE_NAME_LENGTH).optional(),
  note: noteSchema.optional(),
  lists: listsSchema.optional(),
  isFavorite: z.boolean().optional(),
  /** It has just arrived, and opens by itself. Otherwise it waits on Places. */
  isNew: z.boolean().optional(),
  createdAt: instantSchema,
  updatedAt: instantSchema.optional(),
  editedAt: editedAtSchema,
});
export type KeptLink = z.infer<typeof keptLinkSchema>;
