import { atom } from "jotai";

/** The ids that Add Place saved last, for the screen that it closes onto. */
export const justSavedAtom = atom<readonly string[] | undefined>(undefined);

/** A town whose sights were just saved, with those saved earlier. */
export interface TripToOffer {
  townName: string;
  placeIds: readonly string[];
}
export const tripOfferAtom = atom<TripToOffer | undefined>(undefined);
