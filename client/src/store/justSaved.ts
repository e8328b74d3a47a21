import { atom } from "jotai";

/** What Add Place saved last, for the screen that it closes onto. */
export interface JustSaved {
  placeIds: readonly string[];
  /** Set when they are a town's sights. `placeIds` here has those saved earlier too. */
  town?: { name: string; placeIds: readonly string[] };
}

export const justSavedAtom = atom<JustSaved | undefined>(undefined);
