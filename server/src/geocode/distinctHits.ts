import { distanceMeters } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { type IndexRow, LEAST_PLACE_WEIGHT } from "./repository";

const isTown = ({ hit }: IndexRow) => hit.isTown || hit.kind === "town";

function sameSpotMeters(a: IndexRow, b: IndexRow): number {
  if (isTown(a)) return 5_000;
  if (a.hit.kind === "street" && b.hit.kind === "street")
    return a.hit.city === b.hit.city ? 10_000 : 150;
  const wellKnown = [a, b].find(row => row.isWellKnown);
  if (!wellKnown) return 150;
  return wellKnown.hit.isApproximate ? 1_500 : 400;
}

/** A square, its bus stop and its car park share a name and a spot, and sources overlap. */
const isSamePlace = (a: IndexRow, b: IndexRow) =>
  isTown(a) === isTown(b) &&
  distanceMeters(a.hit, b.hit) < sameSpotMeters(a, b) &&
  (a.names.includes(b.names[0] ?? "") || b.names.includes(a.names[0] ?? ""));

/** The gazetteer knows what travelers call a place, and the map its door and hours. */
function combine([best, ...others]: [IndexRow, ...IndexRow[]]): IndexRow {
  const rows = [best, ...others];
  const wellKnown = rows.find(row => row.isWellKnown);
  if (!wellKnown) return best;
  const mapped = rows.find(
    row => !row.isWellKnown && !isTown(row) && row.weight >= LEAST_PLACE_WEIGHT,
  );
  const names = [...wellKnown.names, ...rows.flatMap(row => row.names)];
  if (!mapped) return { ...wellKnown, names };
  const { name, lat, lng, street, houseNumber, hours, address } = mapped.hit;
  const otherNames = new Set([
    name,
    ...(wellKnown.hit.otherNames ?? []),
    ...(mapped.hit.otherNames ?? []),
  ]);
  otherNames.delete(wellKnown.hit.name);
  const hit: GeocodeHit = {
    ...wellKnown.hit,
    ...(street && { address }),
    lat,
    lng,
    street,
    houseNumber,
    hours,
    otherNames: [...otherNames],
    isApproximate: undefined,
  };
  return { ...wellKnown, hit, names };
}

/** The first `count` places among these ranked rows, each once. */
export function distinctPlaces(ranked: IndexRow[], count: number): IndexRow[] {
  const places: [IndexRow, ...IndexRow[]][] = [];
  for (const row of ranked) {
    const same = places.find(([first]) => isSamePlace(first, row));
    if (same) same.push(row);
    else if (places.length < count) places.push([row]);
  }
  return places.map(combine);
}
