import { foldText } from "@saved-places/common/fold";
import type { LatLng } from "@saved-places/common/geo";
import { byText, equalEnds } from "@/domain/data/grouping";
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

/** With more places changed, sorting afresh is as quick. */
const MOST_MOVED = 20;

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

/** Where `place` goes among `sorted`. Ties go by their order in `places`, as in a stable sort. */
function positionOf(
  place: Place,
  sorted: readonly Place[],
  places: readonly Place[],
  order: PlaceOrder,
) {
  const index = places.indexOf(place);
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    const other = sorted[middle] as Place;
    const pair =
      places.indexOf(other) < index ? [other, place] : [place, other];
    if (sortPlaces(pair, order)[0] === place) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** A `sortPlaces` that moves only what changed since its last call, so that a star sorts nothing. */
export function createSorter(): typeof sortPlaces {
  let last: { places: readonly Place[]; order?: PlaceOrder; sorted: Place[] } =
    {
      places: [],
      sorted: [],
    };
  function resort(places: readonly Place[], order: PlaceOrder) {
    const { start, tail } = equalEnds(last.places, places);
    const gone = last.places.slice(start, last.places.length - tail);
    const come = places.slice(start, places.length - tail);
    if (order !== last.order || gone.length + come.length > MOST_MOVED)
      return sortPlaces(places, order);
    const sorted = last.sorted.slice();
    for (const place of gone) sorted.splice(sorted.indexOf(place), 1);
    for (const place of come)
      sorted.splice(positionOf(place, sorted, places, order), 0, place);
    return sorted;
  }
  return (places, order) => {
    last = { places, order, sorted: resort(places, order) };
    return last.sorted;
  };
}
