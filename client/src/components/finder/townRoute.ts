import { sightsOfTown } from "@saved-places/common/gazetteer";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";

/** The Town screen's parameters, if this result is a town with sights to offer. */
export async function townRoute(hit: GeocodeHit) {
  if (!hit.isTown) return undefined;
  const found = await sightsOfTown(hit).catch(() => undefined);
  const { name, lat, lng } = hit;
  return found?.sights.length || found?.dayTrips.length
    ? { name, lat, lng }
    : undefined;
}
