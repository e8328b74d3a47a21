import { distanceMeters } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { countryName } from "./countries";
import { findDuplicate } from "./duplicates";
import { foldName } from "./foldName";
import type { Place } from "./schema";

/** Two sources put one sight up to this far apart. */
const SAME_SIGHT_METERS = 300;
const SAME_SIGHT_DEGREES = 0.003;

type Named = Pick<Place, "name" | "lat" | "lng" | "otherNames">;

const namesOf = ({ name, otherNames = [] }: Named) =>
  [name, ...otherNames].map(foldName);

const isSameSight = (a: Named, b: Named) =>
  Math.abs(a.lat - b.lat) < SAME_SIGHT_DEGREES &&
  distanceMeters(a, b) <= SAME_SIGHT_METERS &&
  namesOf(a).some(name => namesOf(b).includes(name));

/**
 * The saved place that a result stands for. A well-known sight has no branches,
 * so any of its names will do, a little further off than a duplicate.
 */
export const savedAs = (places: readonly Place[], hit: GeocodeHit) =>
  hit.rank
    ? places.find(place => isSameSight(place, hit))
    : findDuplicate(places, hit);

/** A friend's "Gwangjang mkt", once matched, is the saved Gwangjang Market. */
export const findUnderOtherName = (places: readonly Place[], subject: Named) =>
  places.find(
    place =>
      place.lat === subject.lat &&
      place.lng === subject.lng &&
      isSameSight(place, subject),
  );

/** The backend knows the well-known places too. Each is listed once. */
export const withoutKnown = (
  hits: readonly GeocodeHit[],
  known: readonly GeocodeHit[],
) => hits.filter(hit => !known.some(other => isSameSight(other, hit)));

export const keyOfHit = ({ name, lat, lng }: GeocodeHit) =>
  `${name} ${lat} ${lng}`;

const KIND_NAMES = new Map(
  Object.entries({
    nationalpark: "national park",
    themepark: "theme park",
    cablecar: "cable car",
    foodmarket: "food market",
    cafe: "café",
  }),
);

/** "Food market". */
export function nameKind(kind: string) {
  const words = KIND_NAMES.get(kind) ?? kind.replace(/_/g, " ");
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** "Castle · Kyoto, Japan", after the name that matched if it is another. */
export const describeHit = (hit: GeocodeHit) =>
  [
    hit.alias,
    nameKind(hit.kind),
    hit.address || (hit.countryCode && countryName(hit.countryCode)),
  ]
    .filter(Boolean)
    .join(" · ");
