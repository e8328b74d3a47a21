import { distanceMeters, type LatLng } from "../geo";
import type { Atlas } from "./atlas";
import { type Box, type Entry, isArea, isSettlement } from "./entry";

const DAY_TRIP_METERS = 100_000;
const MOST_DAY_TRIPS = 8;
const NEXT_DOOR_METERS = 2_500;
const NOT_SIGHTS = ["airport", "station", "port", "hotel"];

/** The sort is stable, and a city's rows are written best known first. */
const byFame = (a: Entry, b: Entry) => b.fame - a.fame;

export function sightsAndDayTrips(
  atlas: Atlas,
  town: LatLng & { name: string },
) {
  const isItself = (entry: Entry) => entry.name === town.name && isArea(entry);
  const near = atlas.sights
    .filter(entry => Math.abs(entry.lat - town.lat) < 2)
    .map(entry => ({ entry, meters: distanceMeters(town, entry) }));
  const self = near.find(
    ({ entry, meters }) => isItself(entry) && meters < 100,
  );
  const reach = self?.entry.visit?.radiusMeters ?? NEXT_DOOR_METERS;
  const sights: Entry[] = [];
  const outings: { entry: Entry; appeal: number }[] = [];
  for (const { entry, meters } of near) {
    if (isItself(entry) || NOT_SIGHTS.includes(entry.kind)) continue;
    if (meters > Math.max(reach, DAY_TRIP_METERS)) continue;
    const isThere =
      entry.city === town.name ||
      (meters <= reach && entry.kind !== "region") ||
      // To a traveler, the Vatican is in Rome.
      (entry.region.country.code === "VA" && meters < 10_000);
    if (isThere) sights.push(entry);
    else if (entry.visit && entry.visit.rank <= 2)
      outings.push({ entry, appeal: entry.fame - meters / 50_000 });
  }
  outings.sort((a, b) => b.appeal - a.appeal);
  const dayTrips = outings
    .map(({ entry }) => entry)
    .filter(
      (entry, at, all) => all.findIndex(it => it.city === entry.city) === at,
    );
  return {
    sights: sights.sort(byFame),
    dayTrips: dayTrips.slice(0, MOST_DAY_TRIPS),
  };
}

export const isSight = (entry: Entry) =>
  entry.visit !== undefined && !isSettlement(entry);

export function isInBox({ lat, lng }: LatLng, box: Box): boolean {
  if (lat < box.south || lat > box.north) return false;
  const eastOf = (degrees: number) =>
    (((degrees - box.west) % 360) + 360) % 360;
  return box.east - box.west >= 360 || eastOf(lng) <= eastOf(box.east);
}

/** The best known of the entries that pass, without sorting them all. */
export function bestKnown(
  entries: Entry[],
  passes: (entry: Entry) => boolean,
  limit: number,
): Entry[] {
  let best: Entry[] = [];
  let bar = 0;
  for (const entry of entries) {
    if (entry.fame <= bar || !passes(entry)) continue;
    if (best.push(entry) < 2 * limit) continue;
    best = best.sort(byFame).slice(0, limit);
    bar = best[limit - 1]?.fame ?? 0;
  }
  return best.sort(byFame).slice(0, limit);
}
