import type { LatLng } from "../geo";
import type { Atlas } from "./atlas";
import { type Entry, isArea, isSettlement, type Locality } from "./entry";

const REACH_METERS = 30_000;
/** A sight this small says what city its surroundings are in. */
const SMALL_SIGHT_METERS = 1_000;
const AT_ROW_METERS = 20;
const SIGHT_SPREAD_METERS = 900;
/** Past this a city is drawn by its districts, and would swallow its neighbours. */
const LARGEST_SIZE = 6.2;
const SMALLEST_VILLAGE_SIZE = 3.2;
/** Codes that ISO 3166-1 only reserves, and the countries they belong to. */
const PARENTS: Record<string, string> = {
  EA: "ES",
  IC: "ES",
  AC: "SH",
  TA: "SH",
  CP: "FR",
  DG: "IO",
  CQ: "GG",
};

type Neighbour = { item: Entry; meters: number };

const countryOf = ({ item }: Neighbour) => item.region.country.code;

/** About how far a town spreads: 1 km for 3,000 people, 10 km for a million. */
export const spreadMeters = (size: number) => 40 * 10 ** (0.4 * size);

/** Under 1 inside the place, and the least names the city. */
function remoteness({ item, meters }: Neighbour): number {
  if (!item.visit || item.size > 0 || isSettlement(item)) {
    const least = item.visit ? SMALLEST_VILLAGE_SIZE : 0;
    const size = Math.min(LARGEST_SIZE, Math.max(least, item.size));
    // A town's point is seldom its very middle, but a row's is where people go.
    return (meters + (item.visit ? 100 : 250)) / spreadMeters(size);
  }
  const { radiusMeters } = item.visit;
  if (item.kind === "airport") return meters / radiusMeters;
  const beside = meters / SIGHT_SPREAD_METERS;
  if (radiusMeters <= SMALL_SIGHT_METERS) return beside;
  // An island or a park names a spot only where no village does.
  const inside = 2.5 + (3 * meters) / radiusMeters;
  return isArea(item) ? inside : Math.min(beside + 0.5, inside);
}

function leastBy(near: Neighbour[], measure: (each: Neighbour) => number) {
  let least = Infinity;
  let found: Neighbour | undefined;
  for (const each of near) {
    const value = measure(each);
    if (value >= least) continue;
    least = value;
    found = each;
  }
  return found;
}

/** The outlines are rough, and depart from ISO 3166-1 in a few places. */
function findCountry(near: Neighbour[], outlined: string | null) {
  const nearest = leastBy(near, each => each.meters);
  const nearestCode = nearest && countryOf(nearest);
  const isAtRow = nearest?.item.visit && nearest.meters < AT_ROW_METERS;
  const isCrimea =
    outlined === "RU" &&
    nearestCode === "UA" &&
    !near.some(each => countryOf(each) === "RU");
  const isBaseInCyprus = outlined === "GB" && nearestCode === "CY";
  return !outlined || isAtRow || isCrimea || isBaseInCyprus
    ? nearestCode
    : (PARENTS[outlined] ?? outlined);
}

/** `outlined` is the territory whose outline holds the point, if any does. */
export function findLocality(
  { grid }: Atlas,
  point: LatLng,
  outlined: string | null,
): Locality {
  const near = grid.within(point, REACH_METERS);
  const countryCode = findCountry(near, outlined);
  const inCountry = near.filter(each => countryOf(each) === countryCode);
  return { city: leastBy(inCountry, remoteness)?.item.city, countryCode };
}
