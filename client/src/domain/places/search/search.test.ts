import { expect, test } from "vitest";
import { BUILT_IN, BUILT_IN_CATEGORIES } from "@/domain/categories/builtIn";
import { findCountries } from "@/domain/places/countries";
import { aPlace } from "../../../../test/sampleData";
import { citiesOf } from "./cities";
import { filterPlaces, NO_FILTERS } from "./filter";
import { findSavedByName } from "./savedByName";
import { sortPlaces } from "./sort";

const kyoto = { city: "Kyoto", countryCode: "JP" };
const places = [
  {
    name: "Sensō-ji",
    city: "Tokyo",
    countryCode: "JP",
    otherNames: ["浅草寺"],
  },
  { name: "Nishiki Market", ...kyoto, categoryId: BUILT_IN.food.id },
  { name: "Kinkakuji", ...kyoto, lists: ["Want to go"] },
  { name: "St. Mary’s", city: "London", countryCode: "GB", note: "バス 12" },
  { name: "Bar Trieste", city: "New York", countryCode: "US" },
  { name: "Mairie", city: "Bélâbre", address: "Hauptstraße 1" },
  { name: "Bran Castle", countryCode: "RO" },
].map(aPlace);

const search = (query, filters = {}) => {
  const found = filterPlaces(
    places,
    { ...NO_FILTERS, ...filters, query },
    BUILT_IN_CATEGORIES,
  );
  return (found.isClose ? "≈" : "") + found.places.map(place => place.name);
};

test.each([
  ["japan", "Sensō-ji,Nishiki Market,Kinkakuji"],
  ["food kyoto", "Nishiki Market"],
  ["sensoji", "Sensō-ji"],
  ["ＳＥＮＳＯ ji", "Sensō-ji"],
  ["kinkaku-ji", "Kinkakuji"],
  ["浅草", "Sensō-ji"],
  ["st marys", "St. Mary’s"],
  ["mary's uk", "St. Mary’s"],
  ["usa", "Bar Trieste"],
  ["newyork", "Bar Trieste"],
  ["want go", "Kinkakuji"],
  ["belabre mair hauptstrasse", "Mairie"],
  ["バス", "St. Mary’s"],
  ["ハス", ""],
  ["art", ""],
  ["nia", ""],
  ["(*+[", ""],
  ["nishki", "≈Nishiki Market"],
  ["snesoji", "≈Sensō-ji"],
  ["kinkakujji japn", "≈Kinkakuji"],
  ["the nishiki fish market", "≈Nishiki Market"],
  ["the zoo", ""],
])("%s finds %j", (query, names) => expect(search(query)).toBe(names));

test("close matches stay within the filters", () =>
  expect(search("nishki", { isFavorite: true })).toBe(""));

test("a city is one filter however it is spelt, and namesakes are apart", () => {
  const spread = [
    ["Paris", "FR"],
    ["PARIS", "FR"],
    ["Paris", undefined],
    ["Paris", "US"],
    [undefined, "FR"],
  ].map(([city, countryCode]) => aPlace({ city, countryCode }));
  const cities = citiesOf(spread);
  expect(cities).toEqual([
    { name: "Paris", countryCode: "FR", count: 3 },
    { name: "Paris", countryCode: "US", count: 2 },
  ]);
  for (const city of cities)
    expect(
      filterPlaces(spread, { ...NO_FILTERS, city }, []).places,
    ).toHaveLength(city.count);
});

test("by city, a place without one comes last; by distance, the nearest first", () => {
  const spread = [undefined, "Zug", "Évora"].map((city, lat) =>
    aPlace({ city, lat }),
  );
  const sorted = order => sortPlaces(spread, order).map(place => place.lat);
  expect(sorted({ by: "city" })).toEqual([2, 1, 0]);
  expect(sorted({ by: "distance", from: { lat: 0.9, lng: 135 } })).toEqual([
    1, 0, 2,
  ]);
});

test("the box lists a saved place by its name, not by its city alone", () => {
  expect(findSavedByName(places, "nishiki kyoto", 3)).toEqual([places[1]]);
  expect(findSavedByName(places, "kyoto", 3)).toEqual([]);
});

test.each([
  ["USA", "US"],
  ["u.s.a.", "US"],
  ["UK", "GB"],
  ["england", "GB"],
  ["cote d’iv", "CI"],
  ["south korea", "KR"],
])("the country picker leads %s with %s", (query, code) =>
  expect(findCountries(query)[0].code).toBe(code),
);
