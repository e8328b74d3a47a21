import * as z from "zod";
import { latLngSchema } from "../geo";

export const geocodeHitSchema = latLngSchema.extend({
  name: z.string(),
  address: z.string(),
  countryCode: z.string().length(2).optional(),
  city: z.string().optional(),
  /** "town", "street", "address", or an OpenStreetMap value like "museum". */
  kind: z.string(),
});
export type GeocodeHit = z.infer<typeof geocodeHitSchema>;

export const geocodeAnswerSchema = z.array(geocodeHitSchema);
