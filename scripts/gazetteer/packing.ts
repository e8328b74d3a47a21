import polyline from "@mapbox/polyline";
import { isArea, isSettlement } from "../../common/src/gazetteer/entry";
import { Grid } from "../../common/src/gazetteer/grid";
import {
  type PackedSights,
  type PackedTowns,
  sizeToLetter,
  TOWN_DECIMALS,
} from "../../common/src/gazetteer/packFormat";
import { readAirports } from "./airports";
import { findDistricts } from "./districts";
import { readTowns, regionKey, sizeOf, type Town } from "./geoNames";
import { readTable } from "./packageData";
import { listRegions } from "./regions";
import { readRows } from "./rowFiles";
import { findTwins, linkCities, type Sight } from "./sights";
import { addScriptNames, addWrittenNames } from "./townNames";

export const PACKED_DIR = "common/src/gazetteer/packed";

/** The least people of a town that is kept: fewer where travelers go to villages. */
const LEAST_PEOPLE: [countries: RegExp, people: number][] = [
  [/AD|CH|FO|GR|HR|IE|IS|LI|LU|MC|ME|MT|NO|NZ|SI|SM/, 500],
  [/AT|ES|FR|GB|IT|NL|PT|DK|SE|JP/, 1_000],
  [/BE|CZ|DE|CA/, 2_000],
  [/US/, 3_000],
  [/./, 5_000],
];
/** A village is kept if it lies this close to a row, or is named in many languages. */
const BESIDE_A_ROW_METERS = 15_000;
const MANY_ALTERNATES = 18;
const TOWNS_PER_RUN = 64;
const BANDS_PER_DEGREE = 5;

const leastPeople = ({ countryCode }: Town) =>
  LEAST_PEOPLE.find(([countries]) => countries.test(countryCode))?.[1] ?? 0;

function gridOf<Item extends Town | Sight>(items: Item[]) {
  const grid = new Grid<Item>();
  for (const item of items) grid.add(item);
  return grid;
}

/** Back and forth in bands, so that each town is a short step from the last. */
function byPath(a: Town, b: Town): number {
  const [bandA = 0, bandB = 0] = [a, b].map(({ lat }) =>
    Math.floor(lat * BANDS_PER_DEGREE),
  );
  return bandA - bandB || (bandA % 2 ? a.lng - b.lng : b.lng - a.lng);
}

function townText(town: Town): string {
  const names = [town.name, ...town.otherNames].join(";");
  const city = town.parent ? `>${town.parent.name}` : "";
  const fame = town.fame && Math.max(town.fame, sizeOf(town));
  return names + city + (fame ? `*${fame.toFixed(1)}` : "");
}

/** Runs of towns that share a region, each short enough to unpack at once. */
function toRuns(towns: Town[]): Town[][] {
  const runs: Town[][] = [];
  const order = (a: Town, b: Town) =>
    Number(regionKey(a) > regionKey(b)) - Number(regionKey(a) < regionKey(b));
  for (const town of [...towns].sort((a, b) => order(a, b) || byPath(a, b))) {
    const run = runs.at(-1);
    if (run?.[0] && !order(run[0], town) && run.length < TOWNS_PER_RUN)
      run.push(town);
    else runs.push([town]);
  }
  return runs;
}

/** The rows, GeoNames' towns and the airports, as the app loads them. */
export function packGazetteer(): { towns: PackedTowns; sights: PackedSights } {
  const { rows, problems } = readRows();
  if (problems.length > 0) throw new Error(problems.join("\n"));
  const sights: Sight[] = rows;
  const towns = readTowns();
  const grid = gridOf(towns);
  addWrittenNames(towns);
  findDistricts(towns, grid);
  linkCities(sights, grid);
  findTwins(sights, grid);
  towns.forEach(addScriptNames);

  const rowGrid = gridOf(sights);
  const twins = new Set(sights.map(sight => sight.twin));
  const isKept = (town: Town) =>
    town.people >= leastPeople(town) ||
    town.fame ||
    town.featureCode === "PPLC" ||
    town.alternates.length >= MANY_ALTERNATES ||
    rowGrid.within(town, BESIDE_A_ROW_METERS).length > 0;
  const runs = toRuns(towns.filter(town => !twins.has(town) && isKept(town)));

  const regions = listRegions(towns);
  const runRegions = runs.map(([town]) =>
    regions.numberOf(regionKey(town as Town)),
  );
  function regionOf(sight: Sight): number {
    const nearest = (meters: number) =>
      grid
        .within(sight, meters)
        .filter(({ item }) => item.countryCode === sight.countryCode)
        .sort((a, b) => a.meters - b.meters)[0]?.item;
    const town = sight.twin ?? nearest(10_000) ?? nearest(150_000);
    return regions.numberOf(town ? regionKey(town) : `${sight.countryCode}.`);
  }
  const extents = new Map(
    readTable("extents.txt").flatMap(([km, names = ""]) =>
      names.split(";").map(name => [name, km]),
    ),
  );
  const sightLines = [...sights, ...readAirports()].map(sight => {
    const twin = isSettlement(sight) ? sight.twin : undefined;
    const names = [
      sight.name,
      ...sight.otherNames,
      ...(twin?.otherNames ?? []),
    ];
    return [
      [...new Set(names)].join(";"),
      sight.kind,
      sight.lat,
      sight.lng,
      sight.city,
      regionOf(sight),
      sight.stayMinutes,
      sight.rank,
      sight.twin ? sizeOf(sight.twin).toFixed(1) : "",
      sight.check === "~" ? "~" : "",
      isArea(sight) ? extents.get(sight.name) : "",
    ].join("|");
  });
  return {
    sights: sightLines,
    towns: {
      countries: regions.countryLines(),
      regions: regions.regionLines(),
      runs: runRegions,
      names: runs.map(run => run.map(townText).join("|")),
      points: runs.map(run =>
        polyline.encode(
          run.map(({ lat, lng }) => [lat, lng]),
          TOWN_DECIMALS,
        ),
      ),
      sizes: runs.map(run => run.map(sizeOf).map(sizeToLetter).join("")),
    },
  };
}
