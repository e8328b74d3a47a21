import * as z from "zod";
import {
  editedAtSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from "@/domain/data/fields";

const MAX_CATEGORY_NAME_LENGTH = 40;

export const categorySchema = z.object({
  id: idSchema,
  name: nameSchema(MAX_CATEGORY_NAME_LENGTH),
  icon: z.string(),
  color: z.string().regex(/^#(?:[0-9a-f]{3}){1,2}$/i, "Use a hex colour."),
  isBuiltIn: z.boolean(),
  updatedAt: instantSchema.optional(),
  editedAt: editedAtSchema,
});
export type Category = z.infer<typeof categorySchema>;
