import english from "i18n-iso-countries/langs/en.json";
import { addressWordsOf } from "./addressWords";
import { foldText } from "./fold";

/** What the most visited countries call themselves, and each other. */
const LOCAL_NAMES = {
  AT: "Österreich|Autriche",
  BE: "België|Belgique|Belgien",
  BR: "Brasil",
  CH: "Schweiz|Suisse|Svizzera|Suiza",
  CN: "中国|Chine",
  CZ: "Česko",
  DE: "Deutschland|Allemagne|Alemania|Germania",
  DK: "Danmark",
  ES: "España|Espagne|Spanien|Spagna",
  FI: "Suomi",
  FR: "Frankreich|Francia|França",
  GB: "Royaume-Uni|Vereinigtes Königreich|Reino Unido|Regno Unito",
  GR: "Ελλάδα|Grèce|Griechenland|Grecia",
  HR: "Hrvatska|Kroatien",
  HU: "Magyarország",
  IT: "Italia|Italie|Italien",
  JP: "日本|Japon|Giappone",
  KR: "대한민국",
  NL: "Nederland|Pays-Bas|Niederlande",
  NO: "Norge",
  PL: "Polska",
  RU: "Россия",
  SE: "Sverige",
  US: "États-Unis|Vereinigte Staaten|Estados Unidos|Stati Uniti",
};
const COUNTRY_CODES = new Map(
  [
    ...Object.entries(english.countries),
    ...Object.entries(LOCAL_NAMES),
  ].flatMap(([code, names]) =>
    [names]
      .flat()
      .flatMap(name => name.split("|"))
      .map(name => [foldText(name), code] as const),
  ),
);

/** The code of the country that this part of an address names. */
export const countryNamed = (part: string) => COUNTRY_CODES.get(foldText(part));

const STREET_WORDS = new Set(
  addressWordsOf(`avenue boulevard place street road drive lane square highway
  parkway route chemin impasse promenade carretera paseo calle rue via viale
  corso largo piazzale ulica jalan quai allee way weg gasse thanon soi ward
  district chome estrada alameda calzada`),
);

/** Whether this part of an address has a number, or a word such as "Street". */
export const isStreetLike = (part: string) =>
  /\d/.test(part) || addressWordsOf(part).some(word => STREET_WORDS.has(word));

export const partsOfAddress = (address = "") =>
  address
    .split(/[,،、，\n]| - /)
    .map(part => part.trim())
    .filter(Boolean);
