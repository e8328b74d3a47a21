import { distanceMeters } from "@saved-places/common/geo";
import { type Change, inOneStep } from "@/domain/data/change";
import type { Job } from "@/domain/data/job";
import type { Place } from "@/domain/places/schema";
import { MAX_WALK_METERS } from "@/domain/schedule/legs";
import type { TripPlan } from "@/domain/schedule/plan";
import type { Settings } from "@/domain/settings/schema";
import { createTrip } from "@/domain/trips/changes";
import { MAX_DAY_COUNT, MAX_TRIP_NAME_LENGTH } from "@/domain/trips/schema";
import { isStayOrTransport } from "@/domain/trips/stays";
import { addStops } from "@/domain/trips/stopChanges";
import { cutText } from "@/domain/wording";
import { fillDays } from "./fillDays";
import { reasonNeverFilled } from "./leftOut";

const MOST_TRIES = 6;
/** This many places show how far a trip spreads. */
const MOST_COMPARED = 200;
/** A first guess at the way to each place, which is rather too low than too high. */
const LEAST_WAY_MINUTES = 10;

/**
 * Whether a new trip of these places starts as Walk + transit. Plain Walk would
 * drive its long legs, and someone on foot has no car.
 */
export function needsTransit(
  { defaultMode, longLegMode }: Settings,
  places: readonly Place[],
): boolean {
  if (defaultMode !== "walk" || longLegMode) return false;
  const sights = places
    .filter(place => !isStayOrTransport(place))
    .slice(0, MOST_COMPARED);
  const isFar = (a: Place, b: Place) =>
    distanceMeters(a, b) > MAX_WALK_METERS.transfer;
  return sights.some((a, at) => sights.slice(at + 1).some(b => isFar(a, b)));
}

interface Draft {
  tripId: string;
  title: string;
  dayCount: number;
  /** Their ids are given, since a draft is made once to plan and once to keep. */
  stops: readonly { id: string; placeId: string }[];
  addsTransit: boolean;
}

/** A new trip with these ideas on its backup list. */
export const draftTrip =
  ({ tripId, title, dayCount, stops, addsTransit }: Draft): Change =>
  (data, context) => {
    const ids = stops.map(stop => stop.id).reverse();
    const name = cutText(title, MAX_TRIP_NAME_LENGTH);
    return inOneStep(
      createTrip(tripId, {
        name,
        dayCount,
        ...(addsTransit && { longLegMode: "transit" }),
      }),
      addStops(
        tripId,
        null,
        stops.map(stop => stop.placeId),
      ),
    )(data, { ...context, newId: () => ids.pop() ?? context.newId() });
  };

/** The fewest days in which Fill days places all that more days could help it to. */
export function* fewestDays(
  planOf: (dayCount: number) => TripPlan | undefined,
  limitHours: number,
): Job<number> {
  const daysFor = (ideas: TripPlan["backup"]) =>
    ideas.reduce(
      (sum, { stop }) => sum + stop.dwellMinutes + LEAST_WAY_MINUTES,
      0,
    ) /
    (limitHours * 60);
  const sights = planOf(1)?.backup.filter(idea => !reasonNeverFilled(idea));
  let best = { dayCount: 1, leftCount: Infinity };
  let dayCount = Math.max(1, Math.ceil(daysFor(sights ?? [])));
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    if (dayCount >= MAX_DAY_COUNT) return MAX_DAY_COUNT;
    const plan = planOf(dayCount);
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
