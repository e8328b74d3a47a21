import { latSchema, lngSchema } from "@saved-places/common/geo";
import * as z from "zod";
import {
  clockTimeSchema,
  editedAtSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
} from "@/domain/data/fields";

export const MAX_PLACE_NAME_LENGTH = 120;
export const MAX_LIST_NAME_LENGTH = 120;
export const MAX_STAY_MINUTES = 600;

export const listsSchema = z.array(nameSchema(MAX_LIST_NAME_LENGTH));
export const stayMinutesSchema = z.int().min(0).max(MAX_STAY_MINUTES);

/**
 * Each weekday's opening and closing times, Monday first. A day with none is
 * closed, and a closing time before its opening time is past midnight.
 */
export const hoursSchema = z
  .array(
    z.array(z.tuple([clockTimeSchema, clockTimeSchema.or(z.literal("24:00"))])),
  )
  .length(7);
export type OpeningHours = z.infer<typeof hoursSchema>;

export const placeSchema = z.object({
  id: idSchema,
  name: nameSchema(MAX_PLACE_NAME_LENGTH),
  lat: latSchema,
  lng: lngSchema,
  address: z.string().optional(),
  city: z.string().optional(),
  countryCode: z.string().length(2).optional(),
  categoryId: idSchema,
  note: noteSchema.optional(),
  isFavorite: z.boolean(),
  visitedAt: instantSchema.optional(),
  sourceUrl: z.string().optional(),
  isPinApproximate: z.boolean().optional(),
  /** The pin is no longer where `sourceUrl` points. */
  isPinMoved: z.boolean().optional(),
  otherNames: z.array(z.string()).optional(),
  lists: listsSchema.optional(),
  stayMinutes: stayMinutesSchema.optional(),
  hours: hoursSchema.optional(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  editedAt: editedAtSchema,
});
export type Place = z.infer<typeof placeSchema>;
