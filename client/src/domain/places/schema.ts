import { latSchema, lngSchema } from "@saved-places/common/geo";
import { MAX_SHARED_TEXT_LENGTH } from "@saved-places/common/wire/links";
import * as z from "zod";
import {
  idSchema,
  instantSchema,
  nameSchema,
  textSchema,
} from "@/domain/data/fields";

export const MAX_PLACE_NAME_LENGTH = 120;
const MAX_NOTE_LENGTH = 2_000;
const MAX_CATEGORY_NAME_LENGTH = 40;

export const placeSchema = z.object({
  id: idSchema,
  name: nameSchema(MAX_PLACE_NAME_LENGTH),
  lat: latSchema,
  lng: lngSchema,
  address: z.string().optional(),
  city: z.string().optional(),
  countryCode: z.string().length(2).optional(),
  categoryId: idSchema,
  note: textSchema(MAX_NOTE_LENGTH).optional(),
  isFavorite: z.boolean(),
  visitedAt: instantSchema.optional(),
  sourceUrl: z.string().optional(),
  isPinApproximate: z.boolean().optional(),
  /** The pin is no longer where `sourceUrl` points. */
  isPinMoved: z.boolean().optional(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Place = z.infer<typeof placeSchema>;

export const categorySchema = z.object({
  id: idSchema,
  name: nameSchema(MAX_CATEGORY_NAME_LENGTH),
  icon: z.string(),
  color: z.string().regex(/^#(?:[0-9a-f]{3}){1,2}$/i, "Use a hex colour."),
  isBuiltIn: z.boolean(),
  updatedAt: instantSchema.optional(),
});
export type Category = z.infer<typeof categorySchema>;

/** Shared or pasted text that has not become a place yet. */
export const keptLinkSchema = z.object({
  id: idSchema,
  text: textSchema(MAX_SHARED_TEXT_LENGTH).min(1),
  /** It has just arrived, and opens by itself. Otherwise it waits on Places. */
  isNew: z.boolean().optional(),
  createdAt: instantSchema,
  updatedAt: instantSchema.optional(),
});
