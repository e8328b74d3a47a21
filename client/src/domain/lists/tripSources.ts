import type { Place } from "@/domain/places/schema";
import { type City, citiesOf, isInCity } from "@/domain/places/search/cities";
import { isOnList, listsOf } from "./lists";

/** A list or a city, whose places a new trip starts with. */
export interface TripSource extends City {
  type: "list" | "city";
}

const unvisited = (places: readonly Place[]) =>
  places.filter(place => !place.visitedAt);

/** Those that have somewhere left to go, with the number of such places. */
export function tripSources(
  places: readonly Place[],
): (TripSource & { count: number })[] {
  const ideas = unvisited(places);
  return [
    ...listsOf(ideas).map(list => ({ ...list, type: "list" as const })),
    ...citiesOf(ideas).map(city => ({ ...city, type: "city" as const })),
  ];
}

export const ideasOf = (places: readonly Place[], source: TripSource) =>
  unvisited(places).filter(
    source.type === "list" ? isOnList(source.name) : isInCity(source),
  );
