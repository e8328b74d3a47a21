import { atom } from "jotai";

/** The ids that Add Place saved last, for the screen that it closes onto. */
export const justSavedAtom = atom<readonly string[] | undefined>(undefined);

/** A town whose sights were just saved, with those saved earlier: a trip to offer. */
export const tripOfferAtom = atom<
  { townName: string; placeIds: readonly string[] } | undefined
>(undefined);
