import type { Category } from "@/domain/categories/schema";
import { onAnyList } from "@/domain/lists/lists";
import { allCountries } from "@/domain/places/countries";
import { foldWords } from "@/domain/places/foldName";
import type { Place } from "@/domain/places/schema";
import { type City, isInCity } from "./cities";
import {
  holdsSlip,
  holdsWord,
  searchTextOf,
  slipPattern,
  type WordTest,
} from "./searchText";

export interface PlaceFilters {
  query: string;
  categoryIds: readonly string[];
  lists: readonly string[];
  city?: City;
  isFavorite: boolean;
  isVisited: boolean;
}
export const NO_FILTERS: PlaceFilters = {
  query: "",
  categoryIds: [],
  lists: [],
  isFavorite: false,
  isVisited: false,
};

export interface Matches {
  places: readonly Place[];
  /** Nothing had every word, so these have a slip in one or leave some out. */
  isClose: boolean;
}

/** One slip turns a shorter word into too many others, and a longer one is no word. */
const SLIP_LENGTHS = { least: 4, most: 30 };
const MAX_CLOSE_WORDS = 8;
/** "the" and "de" are in too many names to make one a close match. */
const TELLING_WORD = /^.{4}|[^ -~]/;

/** A test of a place's own text, its country's names and its category's. */
function placeTest(
  inText: WordTest,
  inName: (words: string) => boolean,
  categories: readonly Category[],
) {
  const codes = new Set<string | undefined>(
    allCountries().flatMap(({ code, text }) => (inName(text) ? code : [])),
  );
  const ids = categories.flatMap(({ id, name }) =>
    inName(` ${foldWords(name)}`) ? id : [],
  );
  if (codes.size + ids.length === 0)
    return (place: Place) => inText(searchTextOf(place));
  return (place: Place) =>
    codes.has(place.countryCode) ||
    ids.includes(place.categoryId) ||
    inText(searchTextOf(place));
}

const exactTest = (word: string, categories: readonly Category[]) =>
  placeTest(holdsWord(word), text => text.includes(` ${word}`), categories);

/** The places that have the most of the words, each as typed or with one slip. */
function closeMatches(
  places: readonly Place[],
  words: readonly string[],
  categories: readonly Category[],
) {
  const scorers = words
    .filter(word => TELLING_WORD.test(word))
    .slice(0, MAX_CLOSE_WORDS)
    .map(word => {
      const isExact = exactTest(word, categories);
      if (word.length < SLIP_LENGTHS.least || word.length > SLIP_LENGTHS.most)
        return (place: Place) => (isExact(place) ? word.length : 0);
      const pattern = slipPattern(word);
      const isSlip = placeTest(
        holdsSlip(word),
        text => pattern.test(text),
        categories,
      );
      return (place: Place) =>
        isExact(place) ? word.length : isSlip(place) ? word.length - 1 : 0;
    });
  let best = 1;
  let found: Place[] = [];
  for (const place of places) {
    let score = 0;
    for (const scoreOf of scorers) score += scoreOf(place);
    if (score > best) [best, found] = [score, []];
    if (score === best) found.push(place);
  }
  return found;
}

/** The places that pass the filters and have every word, in the order given. */
export function filterPlaces(
  places: readonly Place[],
  filters: PlaceFilters,
  categories: readonly Category[],
): Matches {
  const { city, lists, isFavorite, isVisited } = filters;
  // A deleted category has no chip left to turn it off with.
  const categoryIds = filters.categoryIds.filter(id =>
    categories.some(category => category.id === id),
  );
  let passed = lists.length > 0 ? onAnyList(places, lists) : places;
  if (isFavorite) passed = passed.filter(place => place.isFavorite);
  if (isVisited) passed = passed.filter(place => place.visitedAt);
  if (city) passed = passed.filter(isInCity(city));
  if (categoryIds.length > 0)
    passed = passed.filter(place => categoryIds.includes(place.categoryId));

  const words = [...new Set(foldWords(filters.query).split(" "))].filter(
    Boolean,
  );
  let found = passed;
  for (const word of words)
    if (found.length > 0) found = found.filter(exactTest(word, categories));
  if (found.length > 0 || words.length === 0)
    return { places: found, isClose: false };
  const close = closeMatches(passed, words, categories);
  return { places: close, isClose: close.length > 0 };
}
