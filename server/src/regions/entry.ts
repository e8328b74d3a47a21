import type { GeocodeHit } from "@saved-places/common/wire/geocode";

/** Something to find, as a source describes it. */
export interface Entry extends GeocodeHit {
  otherNames: string[];
  /** Texts that say where it is, besides its address and country. */
  surroundings: string[];
  population?: number;
}

export const joinAddress = (...parts: (string | undefined)[]) =>
  [...new Set(parts.filter(Boolean))].join(", ");
