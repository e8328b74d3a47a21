import { distanceMeters, type LatLng } from "@saved-places/common/geo";

const SAME_AREA_METERS = 60_000;
/** A long list moves from town to town, so only the lines around one count. */
const LINES_AROUND = 12;
const RUNNER_UP_WEIGHT = 0.4;
const LEAST_SUPPORT = 0.8;

/**
 * Where each line of a list probably lies, given the spots that each could
 * mean, likeliest first: the one that the lines around it agree with most.
 */
export function hintAt(
  spots: readonly (readonly LatLng[])[],
  line: number,
): LatLng | undefined {
  const others = spots
    .slice(Math.max(0, line - LINES_AROUND), line)
    .concat(spots.slice(line + 1, line + 1 + LINES_AROUND));
  const supportFor = (spot: LatLng) =>
    others.reduce((sum, theirs) => {
      const at = theirs.findIndex(
        other => distanceMeters(spot, other) <= SAME_AREA_METERS,
      );
      return sum + (at < 0 ? 0 : at === 0 ? 1 : RUNNER_UP_WEIGHT);
    }, 0);
  const bestOf = (choices: readonly LatLng[]) =>
    choices
      .map(spot => ({ spot, support: supportFor(spot) }))
      .filter(({ support }) => support >= LEAST_SUPPORT)
      .sort((a, b) => b.support - a.support)[0];
  const own = bestOf(spots[line] ?? []);
  if (own) return own.spot;
  // Each of these counts itself once, so one more must agree.
  const common = bestOf(others.flatMap(theirs => theirs[0] ?? []));
  return common && common.support >= 1 + LEAST_SUPPORT
    ? common.spot
    : undefined;
}
