import {
  addressWordsOf,
  withoutSmallWords,
} from "@saved-places/common/addressWords";
import countries from "i18n-iso-countries";

/** What a place is, in the languages that share a word for it in names. Each line folds to its first. */
const KINDS_OF_PLACE = [
  "museum musee museo museu muzeum",
  "castle chateau schloss castello castillo castell castelo kasteel",
  "palace palais palazzo palacio palau palast",
  "church eglise kirche chiesa iglesia esglesia igreja kerk",
  "cathedral cathedrale kathedrale cattedrale catedral",
  "chapel chapelle kapelle cappella capilla capella",
  "garden gardens jardin jardins garten giardino giardini jardim",
  "park parc parco parque",
  "beach plage spiaggia playa platja praia",
  "station gare bahnhof stazione estacion estacio",
  "market marche markt mercato mercado mercat",
  "theatre theater teatro teatre",
  "bridge pont brucke ponte puente",
  "lake lac lago llac",
  "hotel",
  "restaurant ristorante restaurante",
  "cafe caffe",
  "bar",
].map(line => line.split(" "));
const TRANSLATED = new Map(
  KINDS_OF_PLACE.flatMap(words =>
    words.map(word => [word, words[0] ?? word] as const),
  ),
);
/** Océanographique, oceanografico and botanischer end differently, and little else. */
const LEARNED_ENDING = /(?:ique|ical|ic[oa]|isch(?:e[mnrs]?)?)$/;
const COUNTRY_LANGUAGES = ["en", "de", "fr", "es", "it", "pt", "nl"];

/** The words that a text is indexed and searched by. */
export const termsOf = (text?: string): string[] =>
  withoutSmallWords(addressWordsOf(text)).map(
    word =>
      TRANSLATED.get(word) ??
      (word.length > 7
        ? word.replace(LEARNED_ENDING, "ic").replace("graph", "graf")
        : word),
  );

/** Equal for a name's words in any order. */
export const nameKey = (terms: string[]) => terms.toSorted().join(" ");

export const isKindOfPlace = (term: string) => TRANSLATED.has(term);
export const isHouseNumber = (term: string) => /^\d+[a-z]?$/.test(term);
export const isPostcode = (term: string) =>
  /^[a-z]{0,2}\d{4,}$|^[a-z]{2}\d{3}$/.test(term);

const countryTerms = new Map<string, string>();

/** The code, and the country's names in the languages that people share in. */
export function termsOfCountry(code = ""): string {
  if (!countryTerms.has(code)) {
    const names = COUNTRY_LANGUAGES.flatMap(
      language => countries.getName(code, language, { select: "all" }) ?? [],
    );
    countryTerms.set(
      code,
      [...new Set([code, ...names].flatMap(termsOf))].join(" "),
    );
  }
  return countryTerms.get(code) ?? "";
}
