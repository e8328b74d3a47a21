import { foldText } from "@saved-places/common/fold";
import type { LatLng } from "@saved-places/common/geo";
import { byText } from "@/domain/data/grouping";
import { oncePer } from "@/domain/places/oncePer";
import type { Place } from "@/domain/places/schema";
import { nearestFirst } from "@/domain/trips/nearby";

const SORT_KEYS = {
  newest: (place: Place) => place.createdAt,
  name: oncePer((place: Place) => foldText(place.name)),
  // Places with no city come last.
  city: oncePer(
    ({ city, name }: Place) =>
      `${city ? foldText(city) : "\uffff"}\0${foldText(name)}`,
  ),
};

export type PlaceOrder =
  { by: keyof typeof SORT_KEYS } | { by: "distance"; from: LatLng };

export const NEWEST_FIRST: PlaceOrder = { by: "newest" };

export function sortPlaces(
  places: readonly Place[],
  order: PlaceOrder,
): Place[] {
  if (order.by === "distance")
    return nearestFirst(places, [order.from]).map(({ item }) => item);
  const keyOf = SORT_KEYS[order.by];
  const sorted = places
    .map(place => ({ place, key: keyOf(place) }))
    .sort((a, b) => byText(a.key, b.key))
    .map(({ place }) => place);
  return order.by === "newest" ? sorted.reverse() : sorted;
}
