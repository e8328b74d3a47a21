import { foldWords } from "@/domain/places/foldName";
import type { Place } from "@/domain/places/schema";
import { holdsWord, searchTextOf } from "./searchText";

/** The newest places that have every word, one of them in a name: "Kyoto" is not all of Kyoto. */
export function findSavedByName(
  places: readonly Place[],
  query: string,
  limit: number,
): Place[] {
  const words = foldWords(query).split(" ").filter(Boolean);
  const tests = words.map(holdsWord);
  const found: Place[] = [];
  for (let at = places.length - 1; at >= 0 && found.length < limit; at--) {
    const place = places[at] as Place;
    const text = searchTextOf(place);
    if (!tests.every(test => test(text))) continue;
    const ownNames = text.names.slice(0, text.names.lastIndexOf("|"));
    const joined = ownNames.replace(/ /g, "");
    if (words.some(word => joined.includes(word))) found.push(place);
  }
  return found;
}
