import * as z from "zod";
import { BUILT_IN_CATEGORIES } from "@/domain/categories/builtIn";
import { categorySchema } from "@/domain/categories/schema";
import {
  packingItemSchema,
  packingTemplateSchema,
} from "@/domain/packing/schema";
import { placeSchema } from "@/domain/places/schema";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings/schema";
import { keptLinkSchema } from "@/domain/shares/schema";
import { tripSchema, tripStopSchema } from "@/domain/trips/schema";
import { idSchema } from "./fields";

export const FORMAT_VERSION = 2;

/** Stored text that could not be loaded, kept for the user to save. */
export const setAsideSchema = z.object({
  id: idSchema,
  source: z.string(),
  problem: z.string(),
  text: z.string(),
});
export type SetAside = z.infer<typeof setAsideSchema>;

export const LIST_SCHEMAS = {
  places: placeSchema,
  categories: categorySchema,
  trips: tripSchema,
  tripStops: tripStopSchema,
  packingTemplates: packingTemplateSchema,
  packingItems: packingItemSchema,
  keptLinks: keptLinkSchema,
  setAside: setAsideSchema,
};
export type ListName = keyof typeof LIST_SCHEMAS;
export const LIST_NAMES = Object.keys(LIST_SCHEMAS) as ListName[];

// The one list that is long enough to repay compiling its schema.
const compiledPlaceSchema = z.compile(placeSchema);
export const recordSchema = (name: ListName): z.ZodType<{ id: string }> =>
  name === "places" ? compiledPlaceSchema : LIST_SCHEMAS[name];

/** Everything that the app keeps. It is never changed in place. */
export type Data = {
  readonly [Name in ListName]: readonly z.infer<(typeof LIST_SCHEMAS)[Name]>[];
} & { readonly settings: Settings };

export const EMPTY_DATA: Data = {
  places: [],
  categories: BUILT_IN_CATEGORIES,
  trips: [],
  tripStops: [],
  packingTemplates: [],
  packingItems: [],
  keptLinks: [],
  setAside: [],
  settings: DEFAULT_SETTINGS,
};
