import { atom } from "jotai";
import { filterPlaces, NO_FILTERS } from "@/domain/places/search/filter";
import { createSorter, NEWEST_FIRST } from "@/domain/places/search/sort";
import { categoriesAtom, placesAtom } from "@/store/atoms";

export const filtersAtom = atom(NO_FILTERS);
export const orderAtom = atom(NEWEST_FIRST);

const sortPlaces = createSorter();
const sortedPlacesAtom = atom(get =>
  sortPlaces(get(placesAtom), get(orderAtom)),
);

/** How many places there were when their texts were last all folded. */
export const preparedCountAtom = atom(0);
/** A keystroke can fold this many and not be felt. */
const MOST_UNPREPARED = 300;

/** With more, the words wait for the background job, and typing stays smooth. */
const isSearchReadyAtom = atom(
  get => get(placesAtom).length - get(preparedCountAtom) <= MOST_UNPREPARED,
);

const matchesAtom = atom(get => {
  const filters = get(filtersAtom);
  return filterPlaces(
    get(sortedPlacesAtom),
    filters.query && !get(isSearchReadyAtom)
      ? { ...filters, query: "" }
      : filters,
    get(categoriesAtom),
  );
});
export const shownPlacesAtom = atom(get => get(matchesAtom).places);
export const isCloseMatchAtom = atom(get => get(matchesAtom).isClose);
