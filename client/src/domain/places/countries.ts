import type { Locality } from "@saved-places/common/gazetteer";
import { getName, getNames, registerLocale } from "i18n-iso-countries/index";
import english from "i18n-iso-countries/langs/en.json";
import { byText } from "@/domain/data/grouping";
import { foldName, foldWords } from "./foldName";

registerLocale(english);

/** What travelers call a country, beside its names in ISO 3166. */
const EVERYDAY_NAMES: Record<string, string[]> = {
  GB: ["England", "Scotland", "Wales", "Northern Ireland"],
  NL: ["Holland"],
  MM: ["Burma"],
  LA: ["Laos"],
  SY: ["Syria"],
  VA: ["Vatican"],
};

export const countryName = (code: string) => getName(code, "en") ?? code;

/** "Kyoto, Japan", or as much of it as is known. */
export const describeLocality = ({ city, countryCode }: Locality) =>
  [city, countryCode && countryName(countryCode)].filter(Boolean).join(", ");

interface Country {
  code: string;
  name: string;
  /** Each of its names, in one word. */
  wholeNames: string[];
  /** The words of all its names, each after a space. */
  text: string;
}

let countries: Country[] | undefined;

export function allCountries(): Country[] {
  countries ??= Object.entries(getNames("en", { select: "all" }))
    .map(([code, official]) => {
      const names = [...official, ...(EVERYDAY_NAMES[code] ?? [])];
      const wholeNames = names.map(foldName);
      const text = ` ${foldWords(names.join(" "))} ${wholeNames.join(" ")}`;
      return { code, name: countryName(code), wholeNames, text };
    })
    .sort((a, b) => byText(a.text, b.text));
  return countries;
}

/** By the starts of words in any of their names. "UK" leads with the United Kingdom. */
export function findCountries(query: string): Country[] {
  const words = foldWords(query).split(" ");
  const isNamed = (country: Country) =>
    Number(country.wholeNames.includes(foldName(query)));
  return allCountries()
    .filter(({ text }) => words.every(word => text.includes(` ${word}`)))
    .sort((a, b) => isNamed(b) - isNamed(a));
}
