// The streets of the rows whose name a business or another branch might carry too.
import type { GeocodeHit } from "../wire/geocode";
import streets from "./streets.json";

export const STREETS_BY_COUNTRY: Record<
  string,
  Record<string, string>
> = streets;

/** The telling words of each street that its address may give. None if they are not known. */
export const streetsOf = ({ countryCode = "", name }: GeocodeHit) =>
  STREETS_BY_COUNTRY[countryCode]?.[name]?.split(";") ?? [];
