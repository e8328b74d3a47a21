import { foldText } from "@saved-places/common/fold";
import { byText } from "@/domain/data/grouping";
import type { Place } from "./schema";

export interface PlaceFilters {
  query: string;
  categoryIds: readonly string[];
  isFavorite: boolean;
  isVisited: boolean;
}
export const NO_FILTERS: PlaceFilters = {
  query: "",
  categoryIds: [],
  isFavorite: false,
  isVisited: false,
};

export type PlaceOrder = "newest" | "name" | "city";

/** Records never change in place, so what is derived from one stays true. */
function oncePerPlace(derive: (place: Place) => string) {
  const known = new WeakMap<Place, string>();
  return (place: Place) => {
    let text = known.get(place);
    if (text === undefined) {
      text = derive(place);
      known.set(place, text);
    }
    return text;
  };
}

export const foldPlace = ({
  name,
  city = "",
  address = "",
  note = "",
}: Place) => foldText(`${name} ${city} ${address} ${note}`);
const searchText = oncePerPlace(foldPlace);

export function filterPlaces(
  places: readonly Place[],
  filters: PlaceFilters,
): readonly Place[] {
  const { categoryIds, isFavorite, isVisited } = filters;
  const words = foldText(filters.query).split(/[ ,]/).filter(Boolean);
  let found = places;
  if (isFavorite) found = found.filter(place => place.isFavorite);
  if (isVisited) found = found.filter(place => place.visitedAt);
  if (categoryIds.length > 0)
    found = found.filter(place => categoryIds.includes(place.categoryId));
  for (const word of words)
    found = found.filter(place => searchText(place).includes(word));
  return found;
}

const SORT_KEYS: Record<PlaceOrder, (place: Place) => string> = {
  newest: place => place.createdAt,
  name: oncePerPlace(place => foldText(place.name)),
  // Places with no city come last.
  city: oncePerPlace(
    ({ city, name }) =>
      `${city ? foldText(city) : "\uffff"}\0${foldText(name)}`,
  ),
};

export function sortPlaces(
  places: readonly Place[],
  order: PlaceOrder,
): Place[] {
  const keyOf = SORT_KEYS[order];
  const sorted = places
    .map(place => ({ place, key: keyOf(place) }))
    .sort((a, b) => byText(a.key, b.key))
    .map(({ place }) => place);
  return order === "newest" ? sorted.reverse() : sorted;
}
