import { type Change, inOneStep } from "@/domain/data/change";
import type { Job } from "@/domain/data/job";
import type { TripPlan } from "@/domain/schedule/plan";
import { createTrip } from "@/domain/trips/changes";
import { MAX_DAY_COUNT, MAX_TRIP_NAME_LENGTH } from "@/domain/trips/schema";
import { addStops } from "@/domain/trips/stopChanges";
import { cutText } from "@/domain/wording";
import { fillDays } from "./fillDays";
import { reasonNeverFilled } from "./leftOut";

const MOST_TRIES = 6;
/** A first guess at the way to each place, which is rather too low than too high. */
const LEAST_WAY_MINUTES = 10;

/** A new trip with these ideas. Their ids are given, since it is made once to plan and once to keep. */
export const draftTrip =
  (
    tripId: string,
    title: string,
    dayCount: number,
    stops: readonly { id: string; placeId: string }[],
  ): Change =>
  (data, context) => {
    const ids = stops.map(stop => stop.id).reverse();
    const name = cutText(title, MAX_TRIP_NAME_LENGTH);
    return inOneStep(
      createTrip(tripId, { name, dayCount }),
      addStops(
        tripId,
        null,
        stops.map(stop => stop.placeId),
      ),
    )(data, { ...context, newId: () => ids.pop() ?? context.newId() });
  };

/** The fewest days in which Fill days places all that more days could help it to. */
export function* fewestDays(
  planWith: (dayCount: number) => TripPlan | undefined,
  limitHours: number,
): Job<number> {
  const daysFor = (ideas: TripPlan["backup"]) =>
    ideas.reduce(
      (sum, { stop }) => sum + stop.dwellMinutes + LEAST_WAY_MINUTES,
      0,
    ) /
    (limitHours * 60);
  const sights = planWith(1)?.backup.filter(idea => !reasonNeverFilled(idea));
  let best = { dayCount: 1, leftCount: Infinity };
  let dayCount = Math.max(1, Math.ceil(daysFor(sights ?? [])));
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    if (dayCount >= MAX_DAY_COUNT) return MAX_DAY_COUNT;
    const plan = planWith(dayCount);
    if (!plan) break;
    const { leftOut } = yield* fillDays(plan, { limitHours });
    const left = leftOut.filter(idea => !reasonNeverFilled(idea));
    if (left.length >= best.leftCount) break;
    best = { dayCount, leftCount: left.length };
    if (left.length === 0) break;
    dayCount += Math.ceil(daysFor(left));
  }
  return best.dayCount;
}
