import { distanceMeters } from "@saved-places/common/geo";
import { formatDistance } from "@/domain/wording";
import { foldName } from "./foldName";
import { haveSameId, identifyLink } from "./linkIdentity";
import { oncePer } from "./oncePer";
import type { Place } from "./schema";

const DUPLICATE_METERS = 30;
/** Over 30 m of latitude, so a duplicate lies in the same band or the next. */
const BAND_DEGREES = 0.0003;

/** A place, saved or not. */
export type Comparable = Pick<
  Place,
  "name" | "lat" | "lng" | "address" | "sourceUrl" | "isPinApproximate"
> & { id?: string };

const nameOf = oncePer(({ name }: Comparable) => foldName(name) || name);
const addressOf = oncePer(({ address = "" }: Comparable) => foldName(address));
const linkOf = oncePer(
  ({ sourceUrl }: Comparable) => (sourceUrl && identifyLink(sourceUrl)) || null,
);

/**
 * The same name at 30 m or less; the same map link or map-app id; or, with an
 * approximate pin, the same name and address. A place is not its own duplicate.
 */
export function isDuplicate(a: Comparable, b: Comparable): boolean {
  if (a.id !== undefined && a.id === b.id) return false;
  const isClose =
    Math.abs(a.lat - b.lat) < BAND_DEGREES &&
    distanceMeters(a, b) <= DUPLICATE_METERS;
  if (isClose && nameOf(a) === nameOf(b)) return true;
  const linkA = b.sourceUrl && linkOf(a);
  const linkB = linkA && linkOf(b);
  if (linkA && linkB) {
    // Two different ids are two places, such as a chain's branches.
    const isSameId = haveSameId(linkA, linkB);
    if (isSameId !== undefined) return isSameId;
    if (linkA.link === linkB.link) return true;
  }
  return Boolean(
    (a.isPinApproximate || b.isPinApproximate) &&
      a.address &&
      b.address &&
      nameOf(a) === nameOf(b) &&
      addressOf(a) &&
      addressOf(a) === addressOf(b),
  );
}

/** Why `twin` looks like the place in the form. */
export function describeDuplicate(twin: Comparable, subject: Comparable) {
  const meters = distanceMeters(twin, subject);
  return meters > DUPLICATE_METERS
    ? `${twin.name} has the same link or address.`
    : `${twin.name} is ${formatDistance(meters)} from this pin.`;
}

/** For a few look-ups. For many, `indexDuplicates` is quicker. */
export const findDuplicate = <Item extends Comparable>(
  places: readonly Item[],
  subject: Comparable,
) => places.find(place => isDuplicate(place, subject));

/** Two duplicates always share one of these, if one side takes three bands. */
function keysOf(place: Comparable, bandOffsets: readonly number[]) {
  const name = nameOf(place);
  const band = Math.floor(place.lat / BAND_DEGREES);
  const link = linkOf(place);
  const keys = bandOffsets.map(offset => `${band + offset} ${name}`);
  if (link) keys.unshift(link.link);
  if (link?.id) keys.unshift(`#${link.id.number}`);
  if (place.address) keys.push(`@${name} ${addressOf(place)}`);
  return keys;
}

/** Answers each look-up without going through all the places. */
export function indexDuplicates<Item extends Comparable>(
  places: readonly Item[] = [],
) {
  const placesByKey = new Map<string, Item[]>();
  function add(place: Item) {
    for (const key of keysOf(place, [0])) {
      const others = placesByKey.get(key);
      if (others) others.push(place);
      else placesByKey.set(key, [place]);
    }
  }
  /** `accepts` can pass over some, such as those that are already paired. */
  function find(subject: Comparable, accepts?: (place: Item) => boolean) {
    for (const key of keysOf(subject, [0, -1, 1])) {
      const found = placesByKey
        .get(key)
        ?.find(
          place => (accepts?.(place) ?? true) && isDuplicate(place, subject),
        );
      if (found) return found;
    }
    return undefined;
  }
  for (const place of places) add(place);
  return { add, find };
}
