// The two tables here are large, so the app loads this file with `import()`.
import lookUpZone from "@photostructure/tz-lookup";
import {
  getAllTimezones,
  getCountry,
  getTimezone,
} from "countries-and-timezones";
import { isKnownZone, type ZoneOf } from "./zones";

/** The zone map is coarse: a border town may lie this far inside its neighbour. */
const SEARCH_DEGREES = [0.05, 0.1, 0.2, 0.4, 0.8];
const BEARINGS = 12;

type Spot = Parameters<ZoneOf>[0];

function zoneInCountry({ lat, lng, countryCode }: Spot): string {
  const mapped = lookUpZone(lat, lng);
  const country = countryCode ? getCountry(countryCode) : undefined;
  if (!country) return mapped;
  const belongs = (zone: string) =>
    getTimezone(zone)?.countries.includes(country.id) ||
    country.timezones.some(own => own === zone);
  if (belongs(mapped)) return mapped;
  for (const degrees of SEARCH_DEGREES)
    for (let step = 0; step < BEARINGS; step++) {
      const angle = (2 * Math.PI * step) / BEARINGS;
      const zone = lookUpZone(
        Math.max(-90, Math.min(90, lat + degrees * Math.cos(angle))),
        ((lng + degrees * Math.sin(angle) + 540) % 360) - 180,
      );
      if (belongs(zone)) return zone;
    }
  const [only, another] = country.timezones;
  return only && !another ? only : mapped;
}

/**
 * A stand-in for a zone whose name this device lacks: an older name for it, else
 * a zone with the same offsets. Hermes on iOS may know Calcutta but not Kolkata.
 */
function knownTwin(zone: string): string {
  const wanted = getTimezone(zone);
  const twins = Object.values(getAllTimezones({ deprecated: true })).filter(
    ({ utcOffset, dstOffset }) =>
      utcOffset === wanted?.utcOffset && dstOffset === wanted.dstOffset,
  );
  const region = zone.split("/")[0] ?? "";
  return (
    [
      ...twins.filter(({ aliasOf }) => aliasOf === zone),
      ...twins.filter(({ name }) => name.startsWith(region)),
      ...twins,
    ].find(({ name }) => isKnownZone(name))?.name ?? zone
  );
}

const zones = new WeakMap<Spot, string>();

/** The zone at a place's position, held to the place's own country. */
export const zoneOf: ZoneOf = place => {
  let zone = zones.get(place);
  if (!zone) {
    zone = zoneInCountry(place);
    if (!isKnownZone(zone)) zone = knownTwin(zone);
    zones.set(place, zone);
  }
  return zone;
};
