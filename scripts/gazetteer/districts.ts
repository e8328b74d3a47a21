import type { Grid } from "../../common/src/gazetteer/grid";
import { spreadMeters } from "../../common/src/gazetteer/locality";
import { sizeOf, type Town } from "./geoNames";
import { readTable } from "./packageData";

const LEAST_CITY_PEOPLE = 40_000;
/** How many of GeoNames' divisions it takes to name a municipality. */
const MUNICIPAL_LEVELS: [countries: string, levels: number][] = [
  ["NL SE NO DK IS BR MX JP RO PT HR BG AR CO", 2],
  ["IT ES AT CH PL GR FI SK CL", 3],
  ["FR DE BE", 4],
];

const sharesDivisions = (a: Town, b: Town, levels: number) =>
  a.countryCode === b.countryCode &&
  a.divisions.slice(0, levels).every((code, at) => code === b.divisions[at]);

const isSection = (town: Town) => /^PPL(X|A5)$/.test(town.featureCode);

/** `depth` is the distance from the city's centre, as a share of its spread. */
function isPartOf(town: Town, city: Town, depth: number): boolean {
  if (town.parent || town.countryCode !== city.countryCode) return false;
  if (town.people * 2 > city.people) return false;
  const [, levels] =
    MUNICIPAL_LEVELS.find(([codes]) => codes.includes(city.countryCode)) ?? [];
  if (levels && city.divisions[levels - 1] && town.divisions[levels - 1])
    return sharesDivisions(town, city, levels);
  if (isSection(town)) return sharesDivisions(town, city, 1) || depth < 0.5;
  // In the United States, a town in the middle of a city is still a town.
  const isDeepInside = depth < 0.3 && town.people * 8 < city.people;
  return isDeepInside && city.people > 300_000 && city.countryCode !== "US";
}

/** Gives each district its city: by `towns/districts.txt`, then by GeoNames' divisions. */
export function findDistricts(towns: Town[], grid: Grid<Town>) {
  for (const [code, name, km, rule = "", but = ""] of readTable(
    "districts.txt",
  )) {
    const city = towns.find(it => it.countryCode === code && it.name === name);
    if (!city) throw new Error(`districts.txt: ${code} has no ${name}.`);
    const levels = Number(rule);
    for (const { item } of grid.within(city, Number(km) * 1_000)) {
      const isPart = Number.isNaN(levels)
        ? rule.split(";").includes(item.name)
        : sharesDivisions(item, city, levels);
      if (isPart && item !== city && !but.split(";").includes(item.name))
        item.parent = city;
    }
  }
  for (const city of towns) {
    if (city.people < LEAST_CITY_PEOPLE) break;
    if (city.parent || isSection(city)) continue;
    const spread = spreadMeters(sizeOf(city));
    for (const { item, meters } of grid.within(city, 1.3 * spread))
      if (isPartOf(item, city, meters / spread)) item.parent = city;
  }
}
