import { byText, groupInto } from "@/domain/data/grouping";
import type { Job } from "@/domain/data/job";
import { countryName } from "@/domain/places/countries";
import type { Place } from "@/domain/places/schema";
import { MAX_DAY_COUNT, MAX_TRIP_NAME_LENGTH } from "@/domain/trips/schema";
import { cutText } from "@/domain/wording";
import { proximityGroups } from "./proximityGroups";

export const CLUSTER_STEP_METERS = 50_000;
export const MIN_CLUSTER_PLACES = 3;
const HOURS_PER_PLACE = 1.5;
const NAMED_COUNTRIES = 3;

export interface Proposal {
  /** The lowest id among its places. */
  id: string;
  title: string;
  places: Place[];
  dayCount: number;
  isMultiRegion: boolean;
}

/** The values that these places have, the most common first. */
const ranked = (
  places: Place[],
  valueFor: (place: Place) => string | undefined,
) =>
  [...groupInto(places, place => valueFor(place) ?? "")]
    .filter(([value]) => value)
    .sort((a, b) => b[1].length - a[1].length || byText(a[0], b[0]))
    .map(([value]) => value);

function propose(places: Place[], limitHours: number): Proposal {
  const first = places.reduce((a, b) => (b.id < a.id ? b : a));
  const countries = ranked(places, place => place.countryCode).map(countryName);
  const named = countries.slice(0, NAMED_COUNTRIES);
  const last =
    countries.length > NAMED_COUNTRIES
      ? `${countries.length - NAMED_COUNTRIES} more`
      : named.pop();
  const isMultiRegion = countries.length > 1;
  const title = isMultiRegion
    ? `${named.join(", ")} and ${last}`
    : (ranked(places, place => place.city)[0] ??
      last ??
      `Around ${first.name}`);
  return {
    id: first.id,
    title: cutText(title, MAX_TRIP_NAME_LENGTH),
    places,
    dayCount: Math.min(
      MAX_DAY_COUNT,
      Math.ceil((places.length * HOURS_PER_PLACE) / limitHours),
    ),
    isMultiRegion,
  };
}

/** Trips from clusters of unvisited places, which may cross borders. Largest first. */
export function* suggestTrips(
  places: readonly Place[],
  limitHours: number,
): Job<Proposal[]> {
  const proposals: Proposal[] = [];
  for (const group of yield* proximityGroups(
    places.filter(place => !place.visitedAt),
    CLUSTER_STEP_METERS,
  ))
    if (group.length >= MIN_CLUSTER_PLACES)
      yield void proposals.push(propose(group, limitHours));
  return proposals.sort(
    (a, b) =>
      b.places.length - a.places.length ||
      byText(a.title, b.title) ||
      byText(a.id, b.id),
  );
}
