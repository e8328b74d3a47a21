import { distanceMeters } from "@saved-places/common/geo";
import type { TravelMode } from "@saved-places/common/wire/route";
import type { Place } from "../src/domain/places/schema";
import { resolveLeg } from "../src/domain/schedule/legs";
import { emptyDays, filled, planOf, tripOf } from "./sampleTrips";

function nearestNeighbourTour([first, ...left]: Place[]): Place[] {
  const tour = first ? [first] : [];
  for (let here = first; here && left.length > 0; here = tour.at(-1)) {
    const meters = left.map(place => distanceMeters(here, place));
    tour.push(...left.splice(meters.indexOf(Math.min(...meters)), 1));
  }
  return tour;
}

/** Reverses stretches of a path, its two ends included, while that shortens it. */
function improvedByTwoOpt(places: Place[]): Place[] {
  const table = places.map(a => places.map(b => distanceMeters(a, b)));
  const path = [...places.keys()];
  const meters = (a: number, b: number) =>
    table[path[a] ?? -1]?.[path[b] ?? -1] ?? 0;
  for (let isImproved = true; isImproved; ) {
    isImproved = false;
    for (let first = 0; first < path.length; first++)
      for (let last = first + 1; last < path.length; last++) {
        const now = meters(first - 1, first) + meters(last, last + 1);
        if (meters(first - 1, last) + meters(first, last + 1) > now - 0.01)
          continue;
        const stretch = path.slice(first, last + 1).reverse();
        path.splice(first, stretch.length, ...stretch);
        isImproved = true;
      }
  }
  return path.flatMap(at => places[at] ?? []);
}

/**
 * Fill days against a nearest-neighbour tour, improved by 2-opt, of the places that it scheduled,
 * as mean ratios. Both count transfers and drive their legs over 3 km.
 */
export function travelRatios(collections: Place[][], travelMode: TravelMode) {
  const travel = (path: Place[], unit: "meters" | "seconds") =>
    path.reduce(
      (sum, to, at) =>
        sum +
        resolveLeg(
          { travelMode },
          {
            from: path[at - 1] ?? to,
            to,
            isTransfer: true,
          },
        )[unit],
      0,
    );
  const means = { meters: 0, seconds: 0, scheduled: 0 };
  for (const places of collections) {
    const days = emptyDays(Math.ceil(places.length * 0.15));
    const ours = planOf(
      filled(tripOf(days, { travelMode }, places)),
    ).days.flatMap(day => day.stops.map(({ place }) => place));
    const theirs = improvedByTwoOpt(
      nearestNeighbourTour(places.filter(place => ours.includes(place))),
    );
    for (const unit of ["meters", "seconds"] as const)
      means[unit] +=
        travel(ours, unit) / travel(theirs, unit) / collections.length;
    means.scheduled += ours.length / places.length / collections.length;
  }
  return means;
}
