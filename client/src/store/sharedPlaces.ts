import { atom } from "jotai";
import type { SharedPlace } from "@/domain/shares/sharedPlace";
import { keptLinksAtom, placesAtom } from "./atoms";

export const newLinksAtom = atom(get =>
  get(keptLinksAtom).filter(link => link.isNew),
);
export const waitingLinksAtom = atom(get =>
  get(keptLinksAtom).filter(link => !link.isNew),
);
export const approximateCountAtom = atom(get =>
  get(placesAtom).reduce(
    (count, place) => (place.isPinApproximate ? count + 1 : count),
    0,
  ),
);

/** What the last try learned of each waiting link, by its id. The latest comes last. */
export const retriedLinksAtom = atom<ReadonlyMap<string, SharedPlace>>(
  new Map(),
);
/** The waiting links that have been read since, and need only a look and Save. */
export const readyCountAtom = atom(get => {
  const retried = get(retriedLinksAtom);
  return retried.size === 0
    ? 0
    : get(waitingLinksAtom).filter(({ id }) => retried.get(id)?.point).length;
});
export const isRetryingLinksAtom = atom(false);
