import { locateShortCode } from "../../coordinates";
import { distanceMeters, type LatLng } from "../../geo";
import { type NameIndex, NOTABLE_FAME } from "./nameIndex";
import { type Match, search } from "./search";
import { spell } from "./spelling";

const CLEAR_LEAD = 1.2;
const SAME_SPOT_METERS = 3_000;
const NEARBY_METERS = 100_000;
const MOST_POINTS = 3;
const MOST_ADDRESS_PARTS = 5;

/** The full matches that are about as likely as the best one. */
const contenders = (matches: Match[]) =>
  matches.filter(
    ({ isFull, score }) =>
      isFull && score > (matches[0]?.score ?? 0) - CLEAR_LEAD,
  );

export async function sureMatch(index: NameIndex, text: string, near?: LatLng) {
  const matches = await search(index, text, near);
  const [best, ...rivals] = contenders(matches);
  if (!best || best !== matches[0]) return undefined;
  const { entry, name } = best;
  const isAlone = rivals.every(
    rival => distanceMeters(rival.entry, entry) < SAME_SPOT_METERS,
  );
  // Some village or minor sight bears nearly every word, so it needs more proof.
  const hasProof =
    (near && distanceMeters(near, entry) < NEARBY_METERS) ||
    spell(text).length > spell(name).length ||
    (entry.fame >= NOTABLE_FAME && (best.isWhole || entry.fame >= 6));
  return isAlone && hasProof ? best : undefined;
}

/** A short code repeats every degree, so each likely namesake gives a point. */
export async function shortCodePoints(
  index: NameIndex,
  { code, town }: { code: string; town: string },
  near?: LatLng,
): Promise<LatLng[]> {
  const parts = town
    .split(/[,、]/)
    .map(part => part.replace(/\d+/g, ""))
    .filter(part => part.trim())
    .slice(-MOST_ADDRESS_PARTS);
  // A ward may be unknown, so parts are dropped from the front.
  for (let from = 0; from < parts.length; from++) {
    const text = parts.slice(from).join(" ");
    const points = contenders(await search(index, text, near))
      .filter(({ isWhole }) => isWhole)
      .flatMap(({ entry }) => locateShortCode(code, entry) ?? []);
    const distinct = points.filter(
      (point, at) =>
        points.findIndex(other => distanceMeters(point, other) < 1) === at,
    );
    if (distinct.length > 0) return distinct.slice(0, MOST_POINTS);
  }
  return [];
}
