import { atom } from "jotai";
import { type Data, EMPTY_DATA } from "@/domain/data/data";
import { groupInto, indexById } from "@/domain/data/grouping";

/** Set only by the data store; change it with `useCommit`. */
export const dataAtom = atom<Data>(EMPTY_DATA);

const part = <Name extends keyof Data>(name: Name) =>
  atom(get => get(dataAtom)[name]);

export const placesAtom = part("places");
export const categoriesAtom = part("categories");
export const tripsAtom = part("trips");
const tripStopsAtom = part("tripStops");
export const packingTemplatesAtom = part("packingTemplates");
export const packingItemsAtom = part("packingItems");
export const keptLinksAtom = part("keptLinks");
export const setAsideAtom = part("setAside");
export const settingsAtom = part("settings");

export const placesByIdAtom = atom(get => indexById(get(placesAtom)));
export const categoriesByIdAtom = atom(get => indexById(get(categoriesAtom)));
export const tripsByIdAtom = atom(get => indexById(get(tripsAtom)));
export const stopsByTripAtom = atom(get =>
  groupInto(get(tripStopsAtom), stop => stop.tripId),
);
