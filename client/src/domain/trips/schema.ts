import { travelModeSchema } from "@saved-places/common/wire/route";
import * as z from "zod";
import {
  clockTimeSchema,
  editedAtSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  textSchema,
} from "@/domain/data/fields";
import { stayMinutesSchema } from "@/domain/places/schema";

export const MAX_TRIP_NAME_LENGTH = 80;
export const MAX_DAY_COUNT = 60;
export const DEFAULT_DWELL_MINUTES = 60;
export const MAX_TYPED_LEG_MINUTES = 2_880;
export const MAX_LEG_LABEL_LENGTH = 120;
export const MAX_DAY_TITLE_LENGTH = 120;

/** With the mode "walk", it makes "Walk + transit". */
export const longLegModeSchema = z.literal("transit");

/** How the user makes one leg. It lapses if the leg starts anywhere else. */
export const legChoiceSchema = z.union([
  z.object({
    fromPlaceId: idSchema,
    mode: z.enum([...travelModeSchema.options, "transit"]),
  }),
  z.object({
    fromPlaceId: idSchema,
    minutes: z.int().min(0).max(MAX_TYPED_LEG_MINUTES),
    label: textSchema(MAX_LEG_LABEL_LENGTH).optional(),
    departureTime: clockTimeSchema.optional(),
  }),
]);
export type LegChoice = z.infer<typeof legChoiceSchema>;

const tripDaySchema = z.object({
  title: textSchema(MAX_DAY_TITLE_LENGTH).optional(),
  note: noteSchema.optional(),
  startTime: clockTimeSchema.optional(),
});
export type TripDay = z.infer<typeof tripDaySchema>;

export const tripSchema = z.object({
  id: idSchema,
  name: nameSchema(MAX_TRIP_NAME_LENGTH),
  startDate: z.iso.date().optional(),
  dayCount: z.int().min(1).max(MAX_DAY_COUNT),
  isRoundTrip: z.boolean(),
  homePlaceId: idSchema.optional(),
  travelMode: travelModeSchema,
  longLegMode: longLegModeSchema.optional(),
  status: z.enum(["draft", "planned", "done"]),
  returnLeg: legChoiceSchema.optional(),
  note: noteSchema.optional(),
  /** By `dayIndex`. It may be shorter than the trip. */
  days: z.array(tripDaySchema).max(MAX_DAY_COUNT).optional(),
  /** Once days have been moved: the index that each had at first. */
  dayKeys: z
    .array(z.int().min(0))
    .max(MAX_DAY_COUNT)
    .refine(
      keys =>
        new Set(keys.filter(key => key < keys.length)).size === keys.length,
    )
    .optional(),
  createdAt: instantSchema,
  updatedAt: instantSchema.optional(),
  editedAt: editedAtSchema,
});
export type Trip = z.infer<typeof tripSchema>;

export const tripStopSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  placeId: idSchema,
  /** Null is the backup list. */
  dayIndex: z.int().min(0).nullable().default(null),
  position: z.int(),
  dwellMinutes: stayMinutesSchema.default(DEFAULT_DWELL_MINUTES),
  arrivalLeg: legChoiceSchema.optional(),
  /** Where the traveler sleeps after this day. */
  isOvernight: z.boolean().optional(),
  bookedTime: clockTimeSchema.optional(),
  note: noteSchema.optional(),
  doneAt: instantSchema.optional(),
  editedAt: editedAtSchema,
});
export type TripStop = z.infer<typeof tripStopSchema>;
