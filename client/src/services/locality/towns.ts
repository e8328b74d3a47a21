import { iso1A2Code } from "@rapideditor/country-coder";
import { foldText } from "@saved-places/common/fold";
import {
  distanceMeters,
  type LatLng,
  townRemoteness,
} from "@saved-places/common/geo";
import townText from "./townList.json";

const REACH_KM = 30;
const REACH_DEGREES = REACH_KM / 111;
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

export interface Town extends LatLng {
  name: string;
  countryCode: string;
  population: number;
}

/** Largest first. */
export const TOWNS: Town[] = townText.split("\n").map(row => {
  const [name = "", countryCode = "", lat, lng, thousands] = row.split("|");
  return {
    name,
    countryCode,
    lat: Number(lat) / 1000,
    lng: Number(lng) / 1000,
    population: Number(thousands) * 1000,
  };
});

export function localityAt(point: LatLng): {
  city?: string;
  countryCode?: string;
} {
  const near = TOWNS.filter(
    town => Math.abs(town.lat - point.lat) < REACH_DEGREES,
  )
    .map(town => ({ ...town, km: distanceMeters(point, town) / 1000 }))
    .filter(town => town.km <= REACH_KM)
    .sort((a, b) => a.km - b.km);
  const coded = iso1A2Code([point.lng, point.lat], { level: "territory" });
  // The outlines depart from ISO 3166-1 in Ukraine and in northern Cyprus.
  const isUkraine =
    coded === "RU" &&
    !near.some(town => town.countryCode === "RU") &&
    near[0]?.countryCode === "UA";
  const countryCode =
    !coded || isUkraine ? near[0]?.countryCode : (PARENTS[coded] ?? coded);
  const remoteness = (town: (typeof near)[number]) =>
    townRemoteness(town.km * 1000, town.population);
  const [city] = near
    .filter(town => town.countryCode === countryCode)
    .sort((a, b) => remoteness(a) - remoteness(b));
  return { city: city?.name, countryCode };
}

let foldedNames: string[] | undefined;

export function townsNamed(typed: string, limit: number): Town[] {
  const start = foldText(typed);
  foldedNames ??= TOWNS.map(town => foldText(town.name));
  const names = foldedNames;
  return start
    ? TOWNS.filter((_, index) => names[index]?.startsWith(start)).slice(
        0,
        limit,
      )
    : [];
}
