import { wordsOf } from "@saved-places/common/fold";
import {
  type EntryKind,
  KIND_RADIUS_METERS,
} from "@saved-places/common/gazetteer/kinds";
import type { LatLng } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { suggestCategory } from "@/domain/categories/suggestCategory";
import { hoursSchema, stayMinutesSchema } from "@/domain/places/schema";
import { cutName, type PlaceDraft } from "./draft";

/** What one source says of a place: a search result, a link or the saved record. */
export interface Finding extends Partial<PlaceDraft> {
  /** How far the pin can go from `point` and still be at this place. */
  reachMeters?: number;
  /** A town's centre stands for the town, and is approximate for anything in it. */
  isTown?: boolean;
}

const STREET_REACH_METERS = 1_500;
/** Longer numbers are postcodes. */
const HOUSE_NUMBER = /(?:^|[\s,])(\d{1,4}(?: ?bis| ?ter|[a-z])?)(?=[\s,]|$)/gi;

/** "12 Rue Grimaldi" or "Landstraße 4", in the order that it was typed. */
function withHouseNumber(street: GeocodeHit, typed: string) {
  const known = wordsOf(`${street.name} ${street.address}`);
  const [found] = [...typed.matchAll(HOUSE_NUMBER)].filter(
    ([, number = ""]) => !known.includes(number.toLowerCase()),
  );
  if (!found) return undefined;
  return found.index === 0
    ? `${found[1]} ${street.name}`
    : `${street.name} ${found[1]}`;
}

/** A search result as the form takes it. `typed` is the search that found it. */
export function findingOfHit(hit: GeocodeHit, typed = ""): Finding {
  const isStreet = hit.kind === "street" && !hit.houseNumber;
  const door = isStreet ? withHouseNumber(hit, typed.trim()) : undefined;
  const isTown = hit.isTown || hit.kind === "town";
  // A street that has a rank is a sight in itself, such as La Rambla.
  const isAlongStreet = isStreet && (door !== undefined || !hit.rank);
  const rest = hit.address.split(", ").filter(part => part !== hit.name);
  return {
    ...cutName(door ?? hit.name),
    point: { lat: hit.lat, lng: hit.lng },
    address: (door ? [door, ...rest].join(", ") : hit.address) || undefined,
    city: hit.city,
    countryCode: hit.countryCode,
    isPinApproximate: isAlongStreet || (hit.isApproximate && !isTown),
    isTown,
    reachMeters: isAlongStreet
      ? STREET_REACH_METERS
      : KIND_RADIUS_METERS[hit.kind as EntryKind],
    ...(!isAlongStreet && {
      categoryId: suggestCategory(hit.kind),
      otherNames: [
        ...(hit.otherNames ?? []),
        ...(hit.alias ? [hit.alias] : []),
      ],
      stayMinutes: stayMinutesSchema.safeParse(hit.stayMinutes).data,
      hours: hoursSchema.safeParse(hit.hours).data,
    }),
  };
}

/** Words that found nothing still say what the user calls the place. */
export const findingOfWords = (words: string): Finding => ({
  ...cutName(words),
  ...(words.search(HOUSE_NUMBER) >= 0 && { address: words }),
});

export const isSamePoint = (a?: LatLng, b?: LatLng) =>
  a?.lat === b?.lat && a?.lng === b?.lng;
