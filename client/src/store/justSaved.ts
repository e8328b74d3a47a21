import { atom } from "jotai";
import type { TripToOffer } from "@/domain/places/tripOffer";

/** The ids that Add Place saved last, for the screen that it closes onto. */
export const justSavedAtom = atom<readonly string[] | undefined>(undefined);

export const tripOfferAtom = atom<TripToOffer | undefined>(undefined);
