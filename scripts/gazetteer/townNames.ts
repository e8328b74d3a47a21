import { nameKey, type Town } from "./geoNames";
import { readTable } from "./packageData";

const LEAST_PEOPLE_FOR_SCRIPT = 80_000;
const MOST_SCRIPT_NAMES = 3;
/** The countries that write in each script. */
const SCRIPTS: [countries: string, name: RegExp][] = [
  ["JP CN TW HK MO", /^\p{sc=Han}+$/u],
  ["KR KP", /^\p{sc=Hangul}+$/u],
  ["RU", /^[А-Яа-яЁё -]+$/],
  ["UA BY BG RS MK KZ KG MN", /^[\p{sc=Cyrillic} -]+$/u],
  ["GR CY", /^[\p{sc=Greek} ]+$/u],
  ["TH", /^\p{sc=Thai}+$/u],
  ["IL", /^[\p{sc=Hebrew} -]+$/u],
  ["GE", /^\p{sc=Georgian}+$/u],
  ["AM", /^\p{sc=Armenian}+$/u],
  ["EG MA TN DZ JO LB SA AE QA OM KW BH IQ SY", /^[\u0621-\u064a ]+$/],
];

/** The town's other names gain these, and the first becomes its name. */
export function rename(town: Town, names: string[]) {
  const all = [...names, town.name, ...town.otherNames];
  [town.name = "", ...town.otherNames] = all.filter(
    (name, at) => all.findIndex(it => nameKey(it) === nameKey(name)) === at,
  );
}

/** GeoNames' alternates have no language, so only a script tells a town's own. */
export function addScriptNames(town: Town) {
  if (town.people < LEAST_PEOPLE_FOR_SCRIPT && !town.fame) return;
  const [, script] =
    SCRIPTS.find(([countries]) => countries.includes(town.countryCode)) ?? [];
  const names = town.alternates.filter(name => script?.test(name));
  // 京都市 is also typed 京都.
  const short = names.map(name => name.replace(/(?<=..)[市시]$/, ""));
  const kept = [...new Set(short)].slice(0, town.fame ? 8 : MOST_SCRIPT_NAMES);
  const long = names.filter(name => town.fame && !short.includes(name));
  rename(town, [town.name, ...town.otherNames, ...kept, ...long]);
}

/** Applies `towns/names.txt`, each line to the largest town that has its first name. */
export function addWrittenNames(towns: Town[]) {
  for (const [countryCode, text = ""] of readTable("names.txt")) {
    const names = text.split(";");
    const town = towns.find(
      it =>
        it.countryCode === countryCode &&
        (names.includes(it.name) || it.alternates.includes(names[0] ?? "")),
    );
    if (!town) throw new Error(`names.txt: ${countryCode} has no ${names[0]}.`);
    rename(town, names);
    town.fame = 5;
  }
}
