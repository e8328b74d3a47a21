import type { LatLng } from "@saved-places/common/geo";

/** The town list is large, so it loads on first use. A browser may fail to. */
export const loadTowns = () => import("./towns").catch(() => undefined);

export const findLocality = async (
  point: LatLng,
): Promise<{ city?: string; countryCode?: string }> =>
  (await loadTowns())?.localityAt(point) ?? {};
