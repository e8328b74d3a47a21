import { foldText } from "@saved-places/common/fold";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";

const landmark = (
  name: string,
  city: string,
  countryCode: string,
  lat: number,
  lng: number,
): GeocodeHit => ({
  name,
  address: city,
  city,
  countryCode,
  lat,
  lng,
  kind: "attraction",
});

const LANDMARKS = [
  landmark("Eiffel Tower", "Paris", "FR", 48.85837, 2.29448),
  landmark("Belém Tower", "Lisbon", "PT", 38.69158, -9.21598),
  landmark("Kiyomizu-dera", "Kyoto", "JP", 34.9949, 135.785),
  landmark("Colosseum", "Rome", "IT", 41.89021, 12.49223),
  landmark("Sydney Opera House", "Sydney", "AU", -33.85678, 151.2153),
];

export function searchFixtures(query: string): GeocodeHit[] {
  const words = foldText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  return LANDMARKS.filter(hit => {
    const text = foldText(`${hit.name} ${hit.address}`);
    return words.length > 0 && words.every(word => text.includes(word));
  });
}
