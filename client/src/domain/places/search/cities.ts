import { byText, groupInto } from "@/domain/data/grouping";
import { foldName } from "@/domain/places/foldName";
import type { Place } from "@/domain/places/schema";

export interface City {
  name: string;
  countryCode?: string;
}

/** Few cities recur among many places, so each spelling is folded once. */
function cityFolder() {
  const folded = new Map<string, string>();
  return (name = "") => {
    const key = folded.get(name) ?? foldName(name);
    folded.set(name, key);
    return key;
  };
}

/** A place with no country counts in every city of its name. */
export function isInCity({ name, countryCode }: City) {
  const fold = cityFolder();
  const wanted = fold(name);
  return (place: Place) =>
    fold(place.city) === wanted &&
    (place.countryCode ?? countryCode) === countryCode;
}

/** The cities of these places, those with the most places first. */
export function citiesOf(places: readonly Place[]) {
  const fold = cityFolder();
  const namesakes = groupInto(places, place => fold(place.city));
  namesakes.delete("");
  return [...namesakes.values()]
    .flatMap(group => {
      const countries = groupInto(group, place => place.countryCode);
      const unknown = (countries.size > 1 && countries.get(undefined)) || [];
      if (unknown.length > 0) countries.delete(undefined);
      return [...countries].map(([countryCode, own]) => ({
        name: own[0]?.city ?? "",
        countryCode,
        count: own.length + unknown.length,
      }));
    })
    .sort((a, b) => b.count - a.count || byText(fold(a.name), fold(b.name)));
}
