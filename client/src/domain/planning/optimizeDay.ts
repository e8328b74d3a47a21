import type { Job } from "@/domain/data/job";
import type { Place } from "@/domain/places/schema";
import { type RoadTimes, resolveLeg } from "@/domain/schedule/legs";
import {
  hotelOf,
  type PlannedDay,
  type PlannedStop,
  planDay,
  secondsWithTransfer,
  type TripPlan,
} from "@/domain/schedule/plan";
import { findOrder } from "./shortestOrder";

export const MAX_OPTIMIZED_STOPS = 300;
const LEAST_SAVING_SECONDS = 30;

/** Last night's hotel, or home on the first day that has stops. */
function morningOf(plan: TripPlan, day: PlannedDay): Place | undefined {
  const earlier = plan.days
    .slice(0, day.dayIndex)
    .filter(each => each.stops.length > 0)
    .pop();
  return earlier ? hotelOf(earlier.stops)?.place : plan.home;
}

/**
 * A shorter order for a day, if there is one. Every order is judged by the
 * same `roadTimes`, since a road time against an estimate proves nothing.
 */
export function* optimizeDay(
  plan: TripPlan,
  day: PlannedDay,
  roadTimes?: RoadTimes,
): Job<{ stops: PlannedStop[]; savedSeconds: number } | undefined> {
  const { trip } = plan;
  const { stops, end } = day;
  const judged = (order: PlannedStop[]) =>
    planDay({ ...plan, roadTimes }, day, order);
  const before = judged(stops);
  const hotel = hotelOf(stops);

  function* reorder(morning?: Place): Job<PlannedStop[]> {
    // The two points after the stops are where the day begins and ends.
    const places = [...stops.map(({ place }) => place), morning, end];
    const [begin, finish] = [stops.length, stops.length + 1];
    const seconds = (a: number, b: number) => {
      const [from, to] = [places[a], places[b]];
      if (a === begin && !morning) return b === 0 ? 0 : Infinity;
      if (b === finish && hotel) return stops[a] === hotel ? 0 : Infinity;
      if (!from || !to) return 0;
      const choice = b === finish ? trip.returnLeg : stops[b]?.stop.arrivalLeg;
      return resolveLeg(
        trip,
        { from, to, choice, isTransfer: a === begin || b === finish },
        roadTimes,
      ).seconds;
    };
    const order = yield* findOrder(places.length, seconds, {
      first: begin,
      last: finish,
    });
    return order.flatMap(point => stops[point] ?? []);
  }

  // A shorter transfer may not be bought with a longer badge, so keeping the
  // first stop is the second try.
  for (const morning of new Set([morningOf(plan, day), undefined])) {
    const order = yield* reorder(morning);
    const after = judged(order);
    const savedSeconds =
      secondsWithTransfer(before) - secondsWithTransfer(after);
    const isNoLonger =
      after.totalSeconds <= before.totalSeconds &&
      planDay(plan, day, order).totalSeconds <= day.totalSeconds;
    if (savedSeconds >= LEAST_SAVING_SECONDS && isNoLonger)
      return { stops: order, savedSeconds };
  }
  return undefined;
}
