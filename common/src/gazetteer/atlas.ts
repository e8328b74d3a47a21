import polyline from "@mapbox/polyline";
import { createPace, forEachPaced } from "../pace";
import { type Country, type Entry, fameOfRank, type Region } from "./entry";
import { Grid } from "./grid";
import { type EntryKind, KIND_RADIUS_METERS } from "./kinds";
import {
  type PackedSights,
  type PackedTowns,
  sizeAt,
  TOWN_DECIMALS,
} from "./packFormat";

export interface Atlas {
  /** The written rows, and the airports. */
  sights: Entry[];
  /** The sights, then the towns. */
  entries: Entry[];
  grid: Grid<Entry>;
}

const NO_NAMES: readonly string[] = [];
const HAS_PARTS = /[;>*]/;

function readRegions(towns: PackedTowns): Region[] {
  const read = (line: string): Country => {
    const [code = "", names] = line.split("|");
    return { code, names: names ? names.split(";") : [] };
  };
  const countries = new Map(
    towns.countries.map(read).map(country => [country.code, country]),
  );
  return towns.regions.map(read).map(({ code, names }) => ({
    country: countries.get(code) as Country,
    names,
  }));
}

function readSight(line: string, regions: Region[]): Entry {
  const [
    names = "",
    kind,
    lat,
    lng,
    city = "",
    region,
    stay,
    rank,
    size,
    mark,
    km,
  ] = line.split("|");
  const [name = "", ...otherNames] = names.split(";");
  return {
    name,
    otherNames,
    kind: kind as EntryKind,
    lat: Number(lat),
    lng: Number(lng),
    city,
    region: regions[Number(region)] as Region,
    fame: Math.max(fameOfRank(Number(rank)), Number(size)),
    size: Number(size),
    visit: {
      stayMinutes: Number(stay),
      rank: Number(rank),
      isApproximate: mark === "~",
      radiusMeters: Number(km) * 1_000 || KIND_RADIUS_METERS[kind as EntryKind],
    },
  };
}

function readTown(text: string, point: number[], region: Region, size: number) {
  const town: Entry = {
    name: text,
    otherNames: NO_NAMES,
    kind: "town",
    lat: point[0] ?? 0,
    lng: point[1] ?? 0,
    city: text,
    region,
    fame: size,
    size,
    visit: undefined,
  };
  if (!HAS_PARTS.test(text)) return town;
  const [titles = "", fame] = text.split("*");
  const [names = "", city] = titles.split(">");
  const [name = "", ...otherNames] = names.split(";");
  town.name = name;
  town.otherNames = otherNames;
  town.city = city ?? name;
  if (city) town.kind = "quarter";
  if (fame) town.fame = Number(fame);
  return town;
}

export async function unpack(
  towns: PackedTowns,
  packedSights: PackedSights,
): Promise<Atlas> {
  const regions = readRegions(towns);
  const entries: Entry[] = [];
  const grid = new Grid<Entry>();
  const add = (entry: Entry) => {
    entries.push(entry);
    grid.add(entry);
  };
  await forEachPaced(packedSights, createPace(), line =>
    add(readSight(line, regions)),
  );
  const sights = [...entries];
  await forEachPaced(towns.runs, createPace(), (regionAt, run) => {
    const region = regions[regionAt] as Region;
    const points = polyline.decode(towns.points[run] ?? "", TOWN_DECIMALS);
    const sizes = towns.sizes[run] ?? "";
    towns.names[run]?.split("|").forEach((text, at) => {
      add(readTown(text, points[at] ?? [], region, sizeAt(sizes, at)));
    });
  });
  return { sights, entries, grid };
}
