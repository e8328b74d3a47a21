import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import countries from "i18n-iso-countries";

const LANGUAGES = ["en", "de", "fr", "es", "it", "pt", "nl"];

export const packageFile = (path: string) =>
  createRequire(import.meta.url).resolve(path);
export const readPackageJson = <Value>(path: string): Value =>
  JSON.parse(readFileSync(packageFile(path), "utf8"));

export const countryName = (code = "") => countries.getName(code, "en");

/** The code, and the country's names in the languages people share in. */
export const countryNames = (code = "") => [
  code,
  ...LANGUAGES.flatMap(
    language => countries.getName(code, language, { select: "all" }) ?? [],
  ),
];
