import { atom } from "jotai";
import {
  findSharedPlace,
  type SharedPlace,
} from "@/services/shares/findSharedPlace";
import { keptLinksAtom } from "./atoms";

export const newLinksAtom = atom(get =>
  get(keptLinksAtom).filter(link => link.isNew),
);
export const waitingLinksAtom = atom(get =>
  get(keptLinksAtom).filter(link => !link.isNew),
);

/** What a retry learned of each kept link, by its text. */
export const retriedLinksAtom = atom<ReadonlyMap<string, SharedPlace>>(
  new Map(),
);
const isRetryingAtom = atom(false);

/** Reads the kept links in turn, until one finds no connection. */
export const retryLinksAtom = atom(null, async (get, set) => {
  if (get(isRetryingAtom)) return;
  set(isRetryingAtom, true);
  for (const { text } of get(waitingLinksAtom)) {
    if (get(retriedLinksAtom).has(text)) continue;
    const found = await findSharedPlace(text);
    if (found.isOffline) break;
    set(retriedLinksAtom, known => new Map(known).set(text, found));
  }
  set(isRetryingAtom, false);
});
