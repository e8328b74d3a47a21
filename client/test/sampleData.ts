import { BUILT_IN_CATEGORIES } from "../src/domain/categories/builtIn";
import { type Data, EMPTY_DATA } from "../src/domain/data/data";
import type { Place } from "../src/domain/places/schema";
import { seededRandom } from "../src/domain/planning/solver/seededRandom";
import type { Trip, TripStop } from "../src/domain/trips/schema";

export const THEN = "2026-11-02T09:00:00.000Z";

let lastId = 0;
export const nextId = () =>
  `5a3b1e00-0000-4000-8000-${String(++lastId).padStart(12, "0")}`;

export { seededRandom };

export const aPlace = (fields: Partial<Place> = {}): Place => ({
  id: nextId(),
  name: "A place",
  lat: 35,
  lng: 135.76,
  categoryId: "00000000-0000-4000-8000-000000000009",
  isFavorite: false,
  createdAt: THEN,
  updatedAt: THEN,
  ...fields,
});

export const aTrip = (fields: Partial<Trip> = {}): Trip => ({
  id: nextId(),
  name: "A trip",
  dayCount: 1,
  isRoundTrip: false,
  travelMode: "walk",
  status: "draft",
  createdAt: THEN,
  updatedAt: THEN,
  ...fields,
});

/** The stops of one day, or of the backup list, in order. */
export const stopsAt = (
  trip: Trip,
  dayIndex: number | null,
  places: readonly Place[],
  dwellMinutes = 60,
): TripStop[] =>
  places.map((place, position) => ({
    id: nextId(),
    tripId: trip.id,
    placeId: place.id,
    dayIndex,
    position,
    dwellMinutes,
  }));

export const dataWith = (parts: Partial<Data>): Data => ({
  ...EMPTY_DATA,
  ...parts,
});

const CITIES = [
  ["Kyoto", "JP", 35.01, 135.77],
  ["Lisbon", "PT", 38.72, -9.14],
  ["Zürich", "CH", 47.37, 8.54],
  ["São Paulo", "BR", -23.55, -46.63],
  ["Kraków", "PL", 50.06, 19.94],
  ["Auckland", "NZ", -36.85, 174.76],
] as const;
const KINDS = ["Café", "Museum", "Garden", "Market", "Tower", "Straße", "寺"];
const NAMES = ["Old", "Royal", "Élysée", "Harbour", "North", "Tōkyō", "Grand"];

/** Made-up places around a few cities, the same for the same seed. */
export function manyPlaces(count: number, seed = 1): Place[] {
  const random = seededRandom(seed);
  const pick = <Item>(items: readonly Item[]) =>
    items[Math.floor(random() * items.length)] as Item;
  const near = (degrees: number) =>
    Number((degrees + (random() - 0.5) * 0.1).toFixed(6));
  return Array.from({ length: count }, (_, index) => {
    const [city, countryCode, lat, lng] = pick(CITIES);
    return aPlace({
      name: `${pick(NAMES)} ${pick(KINDS)} ${index + 1}`,
      lat: near(lat),
      lng: near(lng),
      city,
      countryCode,
      categoryId: pick(BUILT_IN_CATEGORIES).id,
      isFavorite: random() < 0.15,
      ...(random() < 0.6 && { address: `${pick(NAMES)} Road ${index % 90}` }),
      ...(random() < 0.3 && { note: "Go early, and book a table outside." }),
    });
  });
}

/** Stored beside the data, it keeps the app from giving sample places a city at its start. */
export const LEFT_UNFILLED = { savedPlacesUnfilled: "25000" };
