import { groupInto } from "@/domain/data/grouping";
import type { TripStop } from "./schema";

export const byPosition = (a: TripStop, b: TripStop) => a.position - b.position;

/**
 * Numbers each day and backup list from 0, keeping their order. Stops that are
 * already right stay the same objects, so nothing is stored or drawn again.
 */
export function renumberStops(stops: readonly TripStop[]): readonly TripStop[] {
  const moved = new Map<TripStop, number>();
  const lists = groupInto(stops, stop => `${stop.tripId}/${stop.dayIndex}`);
  for (const list of lists.values())
    list.sort(byPosition).forEach((stop, position) => {
      if (stop.position !== position) moved.set(stop, position);
    });
  if (moved.size === 0) return stops;
  return stops.map(stop => {
    const position = moved.get(stop);
    return position === undefined ? stop : { ...stop, position };
  });
}
