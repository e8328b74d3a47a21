import * as z from "zod";

export const MAX_MATRIX_POINTS = 25;

export const travelModeSchema = z.enum(["walk", "drive"]);
export type TravelMode = z.infer<typeof travelModeSchema>;

export const routeAnswerSchema = z.object({
  seconds: z.int().min(0),
  meters: z.int().min(0),
});
export type RouteAnswer = z.infer<typeof routeAnswerSchema>;

export const matrixAnswerSchema = z.object({
  /** `seconds[from][to]`, or null where there is no path. */
  seconds: z.array(z.array(z.int().min(0).nullable())),
});
export type MatrixAnswer = z.infer<typeof matrixAnswerSchema>;
