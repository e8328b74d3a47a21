import { travelModeSchema } from "@saved-places/common/wire/route";
import * as z from "zod";
import { clockTimeSchema } from "@/domain/data/fields";
import { longLegModeSchema } from "@/domain/trips/schema";

export const MIN_DAILY_LIMIT_HOURS = 4;
export const MAX_DAILY_LIMIT_HOURS = 16;

export const settingsSchema = z.object({
  defaultMode: travelModeSchema.default("walk"),
  dailyLimitHours: z
    .int()
    .min(MIN_DAILY_LIMIT_HOURS)
    .max(MAX_DAILY_LIMIT_HOURS)
    .default(10),
  longLegMode: longLegModeSchema.optional(),
  dayStartTime: clockTimeSchema.optional(),
  diagnosticsOn: z.boolean().default(false),
  userId: z.string().optional(),
  displayName: z.string().optional(),
  lastMapApp: z.enum(["google", "apple"]).optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** The settings that travel in an export: never the account, or a choice to report. */
export const planningSettings = ({
  defaultMode,
  longLegMode,
  dailyLimitHours,
  dayStartTime,
}: Settings) => ({
  defaultMode,
  longLegMode,
  dailyLimitHours,
  dayStartTime,
});
