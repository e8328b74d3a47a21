import * as z from "zod";

/** Closer in, a map enlarges the last tiles. */
export const STREET_ZOOMS = { min: 9, max: 14 };

export const streetCoverageSchema = z.object({
  /** Changes with the regions. It is part of each tile's address. */
  version: z.string(),
  /** West, south, east and north of each region. */
  bounds: z.array(z.tuple([z.number(), z.number(), z.number(), z.number()])),
});
export type StreetCoverage = z.infer<typeof streetCoverageSchema>;
type Bounds = StreetCoverage["bounds"][number];

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export function boundsOfTile({ z, x, y }: Tile): Bounds {
  const lng = (column: number) => (column / 2 ** z) * 360 - 180;
  const lat = (row: number) =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI;
  return [lng(x), lat(y + 1), lng(x + 1), lat(y)];
}

export const boundsOverlap = (a: Bounds, b: Bounds) =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
