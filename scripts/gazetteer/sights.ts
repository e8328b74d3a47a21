import { fameOfRank, isSettlement } from "../../common/src/gazetteer/entry";
import type { Grid } from "../../common/src/gazetteer/grid";
import { nameKey, sizeOf, type Town } from "./geoNames";
import type { Row } from "./rowFiles";
import { rename } from "./townNames";

const CITY_METERS = 45_000;
const SAME_PLACE_METERS = 6_000;
const MOST_TOWN_FAME = 7.6;

export type Sight = Omit<Row, "line"> & {
  /** The town of GeoNames that this row is too. */
  twin?: Town;
};

function townNamed(
  grid: Grid<Town>,
  sight: Sight,
  names: string[],
  meters: number,
) {
  const keys = names.map(nameKey);
  const near = grid
    .within(sight, meters)
    .filter(({ item }) => item.countryCode === sight.countryCode)
    .map(({ item }) => item)
    .sort((a, b) => b.people - a.people);
  const isNamed = (name: string) => keys.includes(nameKey(name));
  return (
    near.find(town => [town.name, ...town.otherNames].some(isNamed)) ??
    near.find(town => town.alternates.some(name => names.includes(name)))
  );
}

/** A town takes the name that its rows give it, and fame from them. */
export function linkCities(rows: Sight[], grid: Grid<Town>) {
  const found = new Map<string, Town | undefined>();
  const rowsOf = new Map<Town, Sight[]>();
  for (const row of rows) {
    const key = `${row.city}|${Math.round(row.lat)}|${Math.round(row.lng)}`;
    if (!found.has(key))
      found.set(key, townNamed(grid, row, [row.city], CITY_METERS));
    const town = found.get(key);
    if (town) rowsOf.set(town, [...(rowsOf.get(town) ?? []), row]);
  }
  for (const [town, own] of rowsOf) {
    rename(town, [own[0]?.city ?? town.name]);
    for (const row of own) row.city = town.name;
    const best = fameOfRank(Math.min(...own.map(row => row.rank)));
    const earned = best - 0.8 + 0.25 * Math.log2(own.length);
    const fame = Math.max(town.fame ?? 0, sizeOf(town) + 0.3, earned);
    town.fame = Math.min(MOST_TOWN_FAME, fame);
  }
}

/** A row for a village or a quarter stands in for GeoNames' own. */
export function findTwins(rows: Sight[], grid: Grid<Town>) {
  for (const row of rows) {
    if (!isSettlement(row) && row.kind !== "quarter") continue;
    const names = [row.name, ...row.otherNames];
    const town = townNamed(grid, row, names, SAME_PLACE_METERS);
    const isItsCity = !isSettlement(row) && town?.name === row.city;
    if (town && !isItsCity) row.twin = town;
  }
}
