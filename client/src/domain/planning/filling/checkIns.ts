import { MAX_STOPS_PER_TRIP } from "@/domain/data/limits";
import { idOf, revise } from "@/domain/planning/revision";
import {
  hotelOf,
  type PlannedStop,
  type TripPlan,
} from "@/domain/schedule/plan";
import { nightLike } from "@/domain/trips/stays";

const nightId = (hotel: PlannedStop) => `night ${idOf(hotel)}`;

/**
 * A train typed straight to the night's hotel would leave its day empty. So the
 * hotel becomes two stops, arrival and night, and ideas may go between.
 */
export function withCheckIns(plan: TripPlan, firstOpenDay: number): TripPlan {
  let room = MAX_STOPS_PER_TRIP - plan.backup.length;
  for (const day of plan.days) room -= day.stops.length;
  return revise(
    plan,
    plan.days
      .slice(firstOpenDay)
      .flatMap(({ dayIndex, stops, transfer, returnHome }) => {
        const hotel = stops.length === 1 ? hotelOf(stops) : undefined;
        if (!hotel || hotel.stop.doneAt || transfer?.mode !== "typed")
          return [];
        if (returnHome?.mode === "typed" || room-- <= 0) return [];
        const { place, stop } = hotel;
        const night = nightLike(stop, nightId(hotel));
        const arrival = { ...stop, isOvernight: undefined };
        return [
          [dayIndex, [arrival, night].map(stop => ({ place, stop }))] as const,
        ];
      }),
  );
}

/** Whether a hotel was made two stops, and no idea came between them. */
export const isIdleCheckIn = ([arrival, night, ...others]: PlannedStop[]) =>
  !!arrival && night?.stop.id === nightId(arrival) && others.length === 0;
