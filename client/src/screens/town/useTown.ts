import { findByName, sightsOfTown } from "@saved-places/common/gazetteer";
import type { LatLng } from "@saved-places/common/geo";
import { isSamePoint } from "@/domain/places/form/finding";
import { useLatestAnswer } from "@/hooks/useLatestAnswer";

async function loadTown(name: string, centre: LatLng) {
  const towns = (await findByName(name, centre)).filter(hit => hit.isTown);
  const town = towns.find(hit => isSamePoint(hit, centre));
  return { town, ...(await sightsOfTown(town ?? { name, ...centre })) };
}

/** A town of the gazetteer and its sights. Null if a browser could not load them. */
export const useTown = (name: string, centre: LatLng) =>
  useLatestAnswer(name, 0, () => loadTown(name, centre).catch(() => null))
    .answer;
