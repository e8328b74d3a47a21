import type { Place } from "../src/domain/places/schema";
import { manyPlaces } from "./sampleData";

/** The large side of the benchmarks in a browser. */
export const MANY = 10_000;

const MINUTE_MS = 60_000;

/** As years of imports leave them: in no order of date, on lists, some pins unsure. */
export const travelersPlaces = (count: number): Place[] =>
  manyPlaces(count, 31).map((place, at) => ({
    ...place,
    createdAt: new Date(
      Date.parse(place.createdAt) - ((at * 7_919) % count) * 97 * MINUTE_MS,
    ).toISOString(),
    ...(at % 3 > 0 && { lists: [`List ${at % 14}`] }),
    ...(at % 5 === 0 && { isPinApproximate: true }),
  }));
