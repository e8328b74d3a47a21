// The world's well-known places. The data is large, so it loads on first use;
// in a browser that is offline and lacks it, these reject, and can be retried.
import { readCoordinates, splitShortCode } from "../coordinates";
import type { LatLng } from "../geo";
import type { GeocodeHit } from "../wire/geocode";
import type { Box, Locality } from "./entry";

export type { Box, Locality };

let loaded: typeof import("./answers") | undefined;

const load = async () => (loaded ??= await import("./answers"));

/** Starts loading, so that the first keystroke need not wait. */
export const prepareSearch = async (): Promise<void> =>
  (await load()).prepareSearch();

/** Sights, stations, airports and towns, best first. None rather than a guess. */
export const findByName = async (
  query: string,
  near?: LatLng,
): Promise<GeocodeHit[]> =>
  query.trim() ? (await load()).findByName(query, near) : [];

/** The one place that a name means beyond doubt, to be taken without asking. */
export const findSureMatch = async (
  query: string,
  near?: LatLng,
): Promise<GeocodeHit | undefined> => (await load()).findSureMatch(query, near);

/**
 * The points that coordinates, or a short plus code with its town, may mean.
 * With more than one, the user must choose.
 */
export async function findPoints(
  text: string,
  near?: LatLng,
): Promise<LatLng[]> {
  const short = splitShortCode(text);
  return short ? (await load()).locateCode(short, near) : readCoordinates(text);
}

/** The city that a traveler would name there, and its ISO 3166-1 country. */
export const localityAt = async (point: LatLng): Promise<Locality> =>
  (await load()).localityAt(point);

/** What to see in a town that `findByName` gave, best known first. */
export const sightsOfTown = async (
  town: LatLng & { name: string },
): Promise<{ sights: GeocodeHit[]; dayTrips: GeocodeHit[] }> =>
  (await load()).sightsOfTown(town);

/** Sights, stations and airports within this distance, nearest first. */
export const sightsNear = async (
  point: LatLng,
  meters: number,
): Promise<GeocodeHit[]> => (await load()).sightsNear(point, meters);

/** Every name of the towns, villages and quarters within this distance. */
export const townNamesNear = async (
  point: LatLng,
  meters: number,
): Promise<string[]> => (await load()).townNamesNear(point, meters);

/** Sights, stations and airports in a map's view, best known first. */
export const sightsIn = async (
  box: Box,
  limit: number,
): Promise<GeocodeHit[]> => (await load()).sightsIn(box, limit);

/** The towns in a map's view or in a country, best known first. */
export const townsIn = async (
  area: Box | { countryCode: string },
  limit: number,
): Promise<GeocodeHit[]> => (await load()).townsIn(area, limit);
