// All that loads on first use. `index.ts` says what each answer is.
import type { LatLng } from "../geo";
import { type Atlas, unpack } from "./atlas";
import { type Box, type Entry, isSettlement, toHit } from "./entry";
import { findLocality } from "./locality";
import packedSights from "./packed/sights.json";
import packedTowns from "./packed/towns.json";
import { shortCodePoints, sureMatch } from "./search/certainty";
import { indexNames, type NameIndex } from "./search/nameIndex";
import { type Match, search } from "./search/search";
import { bestKnown, isInBox, isSight, sightsAndDayTrips } from "./surroundings";

let atlas: Promise<Atlas> | undefined;
let borders: typeof import("@rapideditor/country-coder") | undefined;
let names: Promise<NameIndex> | undefined;

const loadAtlas = () => (atlas ??= unpack(packedTowns, packedSights));
const loadNames = () => (names ??= loadAtlas().then(indexNames));

export const prepareSearch = async () => void (await loadNames());

const matchToHit = ({ entry, name, isFull }: Match) => ({
  ...toHit(entry),
  ...(name !== entry.name && { alias: name }),
  ...(isFull && { isFullMatch: true }),
});

export const findByName = async (query: string, near?: LatLng) =>
  (await search(await loadNames(), query, near)).map(matchToHit);

export async function findSureMatch(query: string, near?: LatLng) {
  const match = await sureMatch(await loadNames(), query, near);
  return match && matchToHit(match);
}

export const locateCode = async (
  short: { code: string; town: string },
  near?: LatLng,
) => shortCodePoints(await loadNames(), short, near);

export async function localityAt(point: LatLng) {
  borders ??= await import("@rapideditor/country-coder");
  const { iso1A2Code } = borders;
  const outlined = iso1A2Code([point.lng, point.lat], { level: "territory" });
  return findLocality(await loadAtlas(), point, outlined);
}

export async function sightsOfTown(town: LatLng & { name: string }) {
  const { sights, dayTrips } = sightsAndDayTrips(await loadAtlas(), town);
  return { sights: sights.map(toHit), dayTrips: dayTrips.map(toHit) };
}

export const sightsNear = async (point: LatLng, meters: number) =>
  (await loadAtlas()).grid
    .within(point, meters)
    .filter(({ item }) => isSight(item))
    .sort((a, b) => a.meters - b.meters)
    .map(({ item }) => toHit(item));

export const townNamesNear = async (point: LatLng, meters: number) =>
  (await loadAtlas()).grid
    .within(point, meters)
    .filter(({ item }) => isSettlement(item) || item.kind === "quarter")
    .flatMap(({ item }) => [item.name, ...item.otherNames]);

export async function sightsIn(box: Box, limit: number) {
  const passes = (entry: Entry) => isSight(entry) && isInBox(entry, box);
  return bestKnown((await loadAtlas()).sights, passes, limit).map(toHit);
}

export async function townsIn(
  area: Box | { countryCode: string },
  limit: number,
) {
  const passes = (entry: Entry) =>
    isSettlement(entry) &&
    ("countryCode" in area
      ? entry.region.country.code === area.countryCode
      : isInBox(entry, area));
  return bestKnown((await loadAtlas()).entries, passes, limit).map(toHit);
}
