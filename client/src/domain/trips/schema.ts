import { travelModeSchema } from "@saved-places/common/wire/route";
import * as z from "zod";
import { idSchema, instantSchema, nameSchema } from "@/domain/data/fields";

export const MAX_TRIP_NAME_LENGTH = 80;
export const MAX_DAY_COUNT = 60;
export const MAX_DWELL_MINUTES = 600;
export const DEFAULT_DWELL_MINUTES = 60;
export const MAX_TYPED_LEG_MINUTES = 2_880;

/** How the user makes one leg. It lapses if the leg starts anywhere else. */
export const legChoiceSchema = z.union([
  z.object({ fromPlaceId: idSchema, mode: travelModeSchema }),
  z.object({
    fromPlaceId: idSchema,
    minutes: z.int().min(0).max(MAX_TYPED_LEG_MINUTES),
  }),
]);
export type LegChoice = z.infer<typeof legChoiceSchema>;

export const tripSchema = z.object({
  id: idSchema,
  name: nameSchema(MAX_TRIP_NAME_LENGTH),
  startDate: z.iso.date().optional(),
  dayCount: z.int().min(1).max(MAX_DAY_COUNT),
  isRoundTrip: z.boolean(),
  homePlaceId: idSchema.optional(),
  travelMode: travelModeSchema,
  status: z.enum(["draft", "planned", "done"]),
  returnLeg: legChoiceSchema.optional(),
  createdAt: instantSchema,
  updatedAt: instantSchema.optional(),
});
export type Trip = z.infer<typeof tripSchema>;

export const tripStopSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  placeId: idSchema,
  /** Null is the backup list. */
  dayIndex: z.int().min(0).nullable().default(null),
  position: z.int(),
  dwellMinutes: z
    .int()
    .min(0)
    .max(MAX_DWELL_MINUTES)
    .default(DEFAULT_DWELL_MINUTES),
  arrivalLeg: legChoiceSchema.optional(),
  /** Where the traveler sleeps after this day. */
  isOvernight: z.boolean().optional(),
});
export type TripStop = z.infer<typeof tripStopSchema>;
