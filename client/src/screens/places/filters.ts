import { atom } from "jotai";
import { filterPlaces, NO_FILTERS } from "@/domain/places/search/filter";
import { NEWEST_FIRST, sortPlaces } from "@/domain/places/search/sort";
import { categoriesAtom, placesAtom } from "@/store/atoms";

export const filtersAtom = atom(NO_FILTERS);
export const orderAtom = atom(NEWEST_FIRST);

const sortedPlacesAtom = atom(get =>
  sortPlaces(get(placesAtom), get(orderAtom)),
);

const matchesAtom = atom(get =>
  filterPlaces(get(sortedPlacesAtom), get(filtersAtom), get(categoriesAtom)),
);
export const shownPlacesAtom = atom(get => get(matchesAtom).places);
export const isCloseMatchAtom = atom(get => get(matchesAtom).isClose);
