import * as z from "zod";
import { latLngSchema, pointTextSchema } from "../geo";

const clockSchema = z.string().regex(/^\d\d:\d\d$/);

export const geocodeHitSchema = latLngSchema.extend({
  name: z.string(),
  address: z.string(),
  countryCode: z.string().length(2).optional(),
  city: z.string().optional(),
  /** Its other name, such as the English one, if that is what was asked for. */
  alias: z.string().optional(),
  /** "town", "street", "address", or an OpenStreetMap value like "museum". */
  kind: z.string(),
  /** Its names in other languages, and its short and official ones. */
  otherNames: z.array(z.string()).optional(),
  /** The state or province, which tells namesakes apart. */
  region: z.string().optional(),
  stayMinutes: z.number().optional(),
  /** From 1, world-famous, to 4, worth a visit. */
  rank: z.number().optional(),
  /** A town, village, island or region: it may have sights of its own. */
  isTown: z.boolean().optional(),
  /** The query holds one of its names, whole and with no slip. */
  isFullMatch: z.boolean().optional(),
  street: z.string().optional(),
  houseNumber: z.string().optional(),
  /** The point is only somewhere along a street, in a town or near the place. */
  isApproximate: z.boolean().optional(),
  /** Each weekday's opening and closing times, Monday first. */
  hours: z
    .array(z.array(z.tuple([clockSchema, clockSchema])))
    .length(7)
    .optional(),
});
export type GeocodeHit = z.infer<typeof geocodeHitSchema>;

export const geocodeAnswerSchema = z.array(geocodeHitSchema);

export const MAX_QUERY_LENGTH = 300;

export const geocodeQuerySchema = z.object({
  q: z.string().trim().min(1).max(MAX_QUERY_LENGTH),
  near: pointTextSchema.optional(),
});
