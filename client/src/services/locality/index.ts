// The gazetteer loads on first use. A browser may fail to, and then knows nothing.
import {
  type Box,
  type Locality,
  localityAt,
  sightsIn,
  townsIn,
} from "@saved-places/common/gazetteer";
import type { LatLng } from "@saved-places/common/geo";

export const findLocality = (point: LatLng): Promise<Locality> =>
  localityAt(point).catch(() => ({}));

export const findTownsIn = (
  area: Box | { countryCode: string },
  limit: number,
) => townsIn(area, limit).catch(() => []);

export const findSightsIn = (box: Box, limit: number) =>
  sightsIn(box, limit).catch(() => []);
