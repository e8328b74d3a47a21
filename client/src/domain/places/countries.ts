import { getName, getNames, registerLocale } from "i18n-iso-countries/index";
import english from "i18n-iso-countries/langs/en.json";

registerLocale(english);

export const countryName = (code: string) => getName(code, "en") ?? code;

export const allCountries = () =>
  Object.entries(getNames("en"))
    .map(([code, name]) => ({ code, name }))
    .sort((a, b) => a.name.localeCompare(b.name));
