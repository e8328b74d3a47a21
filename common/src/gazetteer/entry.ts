import type { LatLng } from "../geo";
import type { GeocodeHit } from "../wire/geocode";
import type { EntryKind } from "./kinds";

export interface Country {
  code: string;
  /** The usual English name first. */
  names: string[];
}

/** A state or province. */
export interface Region {
  country: Country;
  /** The usual English name first. A small country's region may have none. */
  names: string[];
}

export interface Entry extends LatLng {
  name: string;
  otherNames: readonly string[];
  kind: EntryKind;
  city: string;
  region: Region;
  /** On the scale of a town's people, in powers of ten: 6 is like a million. */
  fame: number;
  /** The people who live there, in powers of ten. 0 for a sight. */
  size: number;
  /** Only sights and airports have this. */
  visit?: {
    stayMinutes: number;
    rank: number;
    isApproximate: boolean;
    /** How far from its point one can stand and still be there. */
    radiusMeters: number;
  };
}

export interface Locality {
  city?: string;
  countryCode?: string;
}

/** `east` is less than `west`, or over 180, across the date line. */
export interface Box {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const fameOfRank = (rank: number) => [7, 6.2, 5.5, 5][rank - 1] ?? 4.5;

export const isSettlement = ({ kind }: { kind?: string }) =>
  kind === "town" || kind === "village";

/** Whether other places lie in it. */
export const isArea = (entry: { kind?: string }) =>
  isSettlement(entry) || entry.kind === "island" || entry.kind === "region";

export function toHit(entry: Entry): GeocodeHit {
  const { name, otherNames, kind, lat, lng, city, visit } = entry;
  const { country, names } = entry.region;
  const [region] = names;
  const within = [city, isArea(entry) && region, country.names[0]];
  return {
    name,
    address: [...new Set(within)]
      .filter((part, at) => part && (part !== name || at === 2))
      .join(", "),
    lat,
    lng,
    kind,
    city,
    countryCode: country.code,
    ...(region && { region }),
    ...(otherNames.length > 0 && { otherNames: [...otherNames] }),
    ...(visit && { stayMinutes: visit.stayMinutes, rank: visit.rank }),
    ...(visit?.isApproximate && { isApproximate: true }),
    ...(isArea(entry) && { isTown: true }),
  };
}
