import * as z from "zod";
import { pointTextSchema } from "../geo";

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

export const MAX_ROUTE_POINTS = 20;

const pointsQuery = (max: number) =>
  z.object({
    mode: travelModeSchema,
    points: z
      .string()
      .transform(text => text.split(";"))
      .pipe(z.array(pointTextSchema).min(2).max(max)),
  });
export const routeQuerySchema = pointsQuery(MAX_ROUTE_POINTS);
export const matrixQuerySchema = pointsQuery(MAX_MATRIX_POINTS);

export const WALKING_KM_PER_HOUR = 4.8;
