import { travelModeSchema } from "@saved-places/common/wire/route";
import * as z from "zod";

export const MIN_DAILY_LIMIT_HOURS = 4;
export const MAX_DAILY_LIMIT_HOURS = 16;

export const settingsSchema = z.object({
  defaultMode: travelModeSchema.default("walk"),
  dailyLimitHours: z
    .int()
    .min(MIN_DAILY_LIMIT_HOURS)
    .max(MAX_DAILY_LIMIT_HOURS)
    .default(10),
  diagnosticsOn: z.boolean().default(false),
  userId: z.string().optional(),
  displayName: z.string().optional(),
  lastMapApp: z.enum(["google", "apple"]).optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
