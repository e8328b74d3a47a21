import * as z from "zod";
import {
  editedAtSchema,
  idSchema,
  instantSchema,
  textSchema,
} from "@/domain/data/fields";

export const MAX_ITEM_LENGTH = 100;

export const itemTextSchema = textSchema(MAX_ITEM_LENGTH).min(
  1,
  "Enter an item.",
);

export const packingTemplateSchema = z.object({
  id: idSchema,
  name: z.string(),
  items: z.array(itemTextSchema),
  updatedAt: instantSchema.optional(),
  editedAt: editedAtSchema,
});
export type PackingTemplate = z.infer<typeof packingTemplateSchema>;

export const packingItemSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  text: itemTextSchema,
  checked: z.boolean(),
  updatedAt: instantSchema.optional(),
  editedAt: editedAtSchema,
});
export type PackingItem = z.infer<typeof packingItemSchema>;
