import { type Change, inOneStep } from "@/domain/data/change";
import { legBy, MAX_WALK_METERS } from "@/domain/schedule/legs";
import {
  hotelOf,
  type LegAt,
  type PlannedDay,
  planDay,
  secondsWithTransfer,
  type TripPlan,
  walkingMetersWithTransfer,
} from "@/domain/schedule/plan";
import {
  MAX_WALKING_METERS_PER_DAY,
  type Warning,
} from "@/domain/schedule/warnings";
import { counted } from "@/domain/wording";
import { listName } from "./dates";
import { chooseLeg, moveStops } from "./stopChanges";

/** One tap that mends a warning, or that opens the leg which causes it. */
export type Remedy = { label: string } & (
  | { change: Change; notice: string }
  | LegAt
);

/** More stops than a day could hold, so the search for the overflow ends here. */
const MOST_KEPT = 100;

function legsAt(day: PlannedDay, withTransfer: boolean): LegAt[] {
  const legs = day.stops.flatMap(({ stop, arrival }) => {
    const leg = arrival ?? (withTransfer ? day.transfer : undefined);
    return leg ? { leg, arriving: stop } : [];
  });
  return day.returnHome ? [...legs, { leg: day.returnHome }] : legs;
}

/** Drives the longest walks until `excess` is saved, if it can be. */
function driveLongLegs(
  { trip, roadTimes }: TripPlan,
  legs: LegAt[],
  excess: number,
  unit: "meters" | "seconds",
): Remedy[] {
  const changes: Change[] = [];
  let left = excess;
  for (const { leg, arriving } of legs
    .filter(({ leg }) => leg.mode === "walk")
    .sort((a, b) => b.leg.meters - a.leg.meters)) {
    if (
      left <= 0 ||
      (unit === "seconds" && leg.meters <= MAX_WALK_METERS.transfer)
    )
      break;
    left -=
      unit === "meters"
        ? leg.meters
        : leg.seconds - legBy("drive", leg.from, leg.to, roadTimes).seconds;
    changes.push(
      chooseLeg(trip.id, arriving, { fromPlaceId: leg.from.id, mode: "drive" }),
    );
  }
  const subject =
    changes.length === 1 ? "the long leg" : `${changes.length} long legs`;
  return left > 0
    ? []
    : [
        {
          label: `Drive ${subject}`,
          change: inOneStep(...changes),
          notice: `Driving ${subject}`,
        },
      ];
}

/** Moves the fewest stops from the day's end that make it fit. The hotel stays. */
function moveOverflow(
  plan: TripPlan,
  day: PlannedDay,
  fits: (day: PlannedDay) => boolean,
): Remedy[] {
  const hotel = hotelOf(day.stops);
  const visits = hotel ? day.stops.slice(0, -1) : day.stops;
  const next = day.dayIndex + 1;
  return [...(next < plan.days.length ? [next] : []), null].flatMap(target => {
    // Stops that move to the next day take the way home with them.
    const ends = target === null ? day : { ...day, end: undefined };
    for (
      let kept = Math.min(visits.length - 1, MOST_KEPT);
      kept >= (hotel ? 0 : 1);
      kept--
    ) {
      if (!fits(planDay(plan, ends, visits.slice(0, kept).concat(hotel ?? []))))
        continue;
      const ids = visits.slice(kept).map(({ stop }) => stop.id);
      return {
        label: `Move ${ids.length === 1 ? "last stop" : `last ${ids.length}`} to ${target === null ? "backup" : listName(target)}`,
        change: moveStops(
          plan.trip.id,
          ids,
          target,
          target === null ? undefined : 0,
        ),
        notice: `Moved ${counted(ids.length, "stop")} to ${listName(target)}`,
      };
    }
    return [];
  });
}

export function remediesFor(
  plan: TripPlan,
  day: PlannedDay,
  { kind }: Warning,
  limitHours: number,
): Remedy[] {
  if (kind === "walking" || kind === "transferWalking")
    return driveLongLegs(
      plan,
      legsAt(day, true),
      walkingMetersWithTransfer(day) - MAX_WALKING_METERS_PER_DAY,
      "meters",
    );
  const limit = limitHours * 3600;
  // Clearing the transfer notice too is better, where that can be done.
  for (const withTransfer of kind === "hours" ? [true, false] : [true]) {
    const seconds = (each: PlannedDay) =>
      withTransfer ? secondsWithTransfer(each) : each.totalSeconds;
    const driving = driveLongLegs(
      plan,
      legsAt(day, withTransfer),
      seconds(day) - limit,
      "seconds",
    );
    const found =
      driving.length > 0
        ? driving
        : moveOverflow(plan, day, each => seconds(each) <= limit);
    if (found.length > 0) return found;
  }
  const [longest] = legsAt(day, true).sort(
    (a, b) => b.leg.seconds - a.leg.seconds,
  );
  if (longest && longest.leg.seconds > limit / 2)
    return [
      {
        ...longest,
        label:
          longest.leg.mode === "typed"
            ? "Change the long leg"
            : "Take a train or flight",
      },
    ];
  const ids = day.stops
    .filter(({ stop }) => !stop.isOvernight)
    .map(({ stop }) => stop.id);
  const subject = counted(ids.length, "stop");
  return [
    {
      label: `Move ${subject} to backup`,
      change: moveStops(plan.trip.id, ids, null),
      notice: `Moved ${subject} to ${listName(null)}`,
    },
  ];
}
