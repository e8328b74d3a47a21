import { wordsOf } from "@saved-places/common/fold";
import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import type { IndexRow, PlaceIndex } from "./repository";
import { findSharedAddress } from "./sharedAddress";

export type Search = (
  query: string,
  near?: LatLng,
) => GeocodeHit[] | Promise<GeocodeHit[]>;

export const MAX_HITS = 8;
const SAME_SPOT_METERS = 150;
const MAX_WORDS = 24;
const LARGE_TOWN = 100_000;
const HUGE_TOWN = 500_000;

/** How well one of a row's names, then where it is, account for every word. */
function rateMatch(row: IndexRow, words: string[]): number {
  const context = ` ${row.context} `;
  const isTown = row.kind === "town";
  const first = words[0] ?? "";
  let best = 0;
  row.names.split("|").forEach((text, rank) => {
    if (!text.includes(first)) return;
    const name = text.split(" ");
    let taken = 0;
    while (taken < words.length && name.includes(words[taken] ?? "")) taken++;
    const last = words.at(-1) ?? "";
    // One letter short of a small town is another word: Louvre, not Louvres.
    const isHalfTyped =
      taken === words.length - 1 &&
      (rank === 0 || !isTown || row.population >= HUGE_TOWN) &&
      name.some(
        word =>
          word.startsWith(last) &&
          (word.length > last.length + 1 ||
            !isTown ||
            row.population >= LARGE_TOWN),
      );
    const rest = isHalfTyped ? [] : words.slice(taken);
    if (taken === 0 && !isHalfTyped) return;
    if (
      !rest.every(word =>
        context.includes(word === last ? ` ${word}` : ` ${word} `),
      )
    )
      return;
    const isWhole =
      !isHalfTyped && name.every(word => words.slice(0, taken).includes(word));
    if (
      !isWhole &&
      isTown &&
      !(text.startsWith(first) && (rank === 0 || isHalfTyped))
    )
      return;
    const share = Math.min(1, (taken + Number(isHalfTyped)) / name.length);
    best = Math.max(
      best,
      (isWhole ? 10 : 4 * share) +
        (rank === 0 ? 1 : 0) -
        (rest.length > 0 ? 0.5 : 0),
    );
  });
  return best;
}

export function searchIndex(
  index: PlaceIndex,
  query: string,
  near?: LatLng,
): GeocodeHit[] {
  const parts = query
    .split(",")
    .map(wordsOf)
    .filter(part => part.length > 0);
  const words = parts.flat().slice(0, MAX_WORDS);
  if (words.length === 0) return [];
  const found = new Map<string, { row: IndexRow; score: number }>();
  const offer = (row: IndexRow, quality: number) => {
    if (quality <= 0) return;
    const closeness = near ? 8 / (1 + distanceMeters(near, row) / 20_000) : 0;
    const isInCity =
      row.city !== row.name &&
      wordsOf(row.city ?? "").every(word => words.includes(word));
    const score =
      quality + closeness + Number(isInCity) + Math.log10(row.population + 1);
    const key = `${row.name}|${row.kind}|${row.lat}|${row.lng}`;
    if (score > (found.get(key)?.score ?? 0)) found.set(key, { row, score });
  };

  const candidates = [
    ...index.holding(words),
    ...(near ? index.holding(words, near) : []),
  ];
  for (let length = 1; length <= words.length; length++)
    candidates.push(...index.named(words.slice(0, length)));
  for (const row of candidates) offer(row, rateMatch(row, words));

  if (found.size === 0)
    for (const { row, quality } of findSharedAddress(index, parts))
      offer(row, quality);

  const hits: GeocodeHit[] = [];
  for (const { row } of [...found.values()].sort((a, b) => b.score - a.score)) {
    const { names, context, population, ...hit } = row;
    // A square, its bus stop and its car park share a name and a spot.
    const isListed = hits.some(
      other =>
        other.name === hit.name &&
        distanceMeters(other, hit) < SAME_SPOT_METERS,
    );
    const alias = names
      .split("|")
      .find((name, rank) => rank > 0 && name === parts[0]?.join(" "));
    if (!isListed && hits.push({ ...hit, alias }) === MAX_HITS) break;
  }
  return hits;
}
