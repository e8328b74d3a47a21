import { atom } from "jotai";
import {
  filterPlaces,
  NO_FILTERS,
  type PlaceOrder,
  sortPlaces,
} from "@/domain/places/search";
import { categoriesByIdAtom, placesAtom } from "@/store/atoms";

export const filtersAtom = atom(NO_FILTERS);
export const orderAtom = atom<PlaceOrder>("newest");

const sortedPlacesAtom = atom(get =>
  sortPlaces(get(placesAtom), get(orderAtom)),
);

export const shownPlacesAtom = atom(get => {
  const filters = get(filtersAtom);
  // A deleted category has no chip left to turn it off with.
  const categoryIds = filters.categoryIds.filter(id =>
    get(categoriesByIdAtom).has(id),
  );
  return filterPlaces(get(sortedPlacesAtom), { ...filters, categoryIds });
});
