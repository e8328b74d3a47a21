import { atom } from "jotai";
import type { Review } from "@/domain/exchange/review";

/** What the Review screen shows. It is never stored. */
export const reviewAtom = atom<Review | undefined>(undefined);

/** The ids of the places and waiting places that the backend has yet to be asked about. */
export const unmatchedIdsAtom = atom<readonly string[]>([]);
