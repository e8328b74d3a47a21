import type { Grid } from "../../common/src/gazetteer/grid";
import { spreadMeters } from "../../common/src/gazetteer/locality";
import { sizeOf, type Town } from "./geoNames";
import { readTable } from "./packageData";

const LEAST_CITY_PEOPLE = 40_000;
/** How many of GeoNames' divisions it takes to name a municipality. */
const MUNICIPAL_DEPTHS: [countries: string, depth: number][] = [
  ["NL SE NO DK IS BR MX JP RO PT HR BG AR CO", 2],
  ["IT ES AT CH PL GR FI SK CL", 3],
  ["FR DE BE", 4],
];

const sharesDivisions = (a: Town, b: Town, depth: number) =>
  a.countryCode === b.countryCode &&
  a.divisions.slice(0, depth).every((code, at) => code === b.divisions[at]);

function isPartOf(town: Town, city: Town, meters: number): boolean {
  if (town.parent || town.people * 2 > city.people) return false;
  const spread = spreadMeters(sizeOf(city));
  const [, depth] =
    MUNICIPAL_DEPTHS.find(([codes]) => codes.includes(city.countryCode)) ?? [];
  if (depth && city.divisions[depth - 1] && town.divisions[depth - 1])
    return sharesDivisions(town, city, depth) && meters <= 1.3 * spread;
  return (
    /^PPL(X|A5)$/.test(town.featureCode) &&
    sharesDivisions(town, city, 1) &&
    meters <= 1.3 * spread
  );
}

/** Gives each district its city: by `towns/districts.txt`, then by GeoNames' divisions. */
export function findDistricts(towns: Town[], grid: Grid<Town>) {
  for (const [code, name, km, rule = "", but = ""] of readTable(
    "districts.txt",
  )) {
    const city = towns.find(it => it.countryCode === code && it.name === name);
    if (!city) throw new Error(`districts.txt: ${code} has no ${name}.`);
    const depth = Number(rule);
    for (const { item } of grid.within(city, Number(km) * 1_000)) {
      const isPart = Number.isNaN(depth)
        ? rule.split(";").includes(item.name)
        : sharesDivisions(item, city, depth);
      if (isPart && item !== city && !but.split(";").includes(item.name))
        item.parent = city;
    }
  }
  for (const city of towns) {
    if (city.people < LEAST_CITY_PEOPLE) break;
    if (city.parent || city.featureCode === "PPLX") continue;
    const reach = 1.3 * spreadMeters(sizeOf(city));
    for (const { item, meters } of grid.within(city, reach))
      if (isPartOf(item, city, meters)) item.parent = city;
  }
}
