import { type Change, inOneStep } from "@/domain/data/change";
import { type FormatTime, formatTime } from "@/domain/schedule/clockTime";
import { fixedStops } from "@/domain/schedule/fixedStops";
import {
  type LegAt,
  legTo,
  type PlannedDay,
  type PlannedStop,
  type TripPlan,
} from "@/domain/schedule/plan";
import {
  dayWarnings,
  type LimitWarning,
  type TimeWarning,
  type Warning,
  warningKey,
} from "@/domain/schedule/warnings";
import { firstOpenDay } from "./openDays";
import { splitAtDone } from "./posing/dayProblem";
import { earlierStart, rides, shorterStays } from "./remedies/adjustments";
import {
  type Candidate,
  stopsLeadingTo,
  type Trouble,
} from "./remedies/candidate";
import { overflows, toBackup, toOtherDays, withinDay } from "./remedies/moves";
import { changeInto, idOf, isHarmless } from "./revision";

/** One tap that clears a warning or, where none can, opens the leg or the stop that causes it. */
export type Remedy = { label: string; detail?: string } & (
  | { change: Change; notice: string }
  | LegAt
  | { stopId: string }
);

/** An earlier start by up to this much is a smaller change than moving a stop. */
const SMALL_SHIFT_MINUTES = 60;
const MOST_STOPS_TRIED = 4;

/** The first candidate that clears the warning and harms nothing, by the evaluator. */
function firstSound(
  trouble: Trouble,
  candidates: Iterable<Candidate>,
): Remedy[] {
  const { plan, day, warning, limitHours } = trouble;
  for (const { revised, tripChange, ...words } of candidates) {
    const remains = dayWarnings(revised.days[day.dayIndex] ?? day, limitHours)
      .map(warningKey)
      .includes(warningKey(warning));
    if (remains || !isHarmless(plan, revised, limitHours)) continue;
    const change = inOneStep(
      changeInto(plan, revised),
      tripChange ?? (data => data),
    );
    return [{ ...words, change }];
  }
  return [];
}

/** To another day and to the backup list, for the first set of stops that can go. */
function moving(trouble: Trouble, sets: Iterable<PlannedStop[]>): Remedy[] {
  for (const moved of sets) {
    const found = [
      ...firstSound(trouble, toOtherDays(trouble, moved)),
      ...firstSound(trouble, toBackup(trouble, moved)),
    ];
    if (found.length > 0) return found;
  }
  return [];
}

function legsOf(day: PlannedDay): LegAt[] {
  const legs = day.stops.flatMap(({ stop }, index) => {
    const leg = legTo(day, index);
    return leg ? { leg, arriving: stop } : [];
  });
  return day.returnHome ? [...legs, { leg: day.returnHome }] : legs;
}

function* forLimit(trouble: Trouble, warning: LimitWarning) {
  const { day, fixings, limitHours } = trouble;
  yield firstSound(trouble, rides(trouble, warning));
  yield moving(trouble, overflows(trouble));
  if ("seconds" in warning)
    yield firstSound(
      trouble,
      shorterStays(trouble, Math.ceil(warning.seconds / 60)),
    );
  const [longest] = legsOf(day).sort((a, b) => b.leg.seconds - a.leg.seconds);
  const isTyped = longest?.leg.mode === "typed";
  const label = isTyped ? "Change the long leg" : "Take a train or flight";
  if (longest && longest.leg.seconds > (limitHours * 3600) / 2)
    yield [{ ...longest, label }];
  const free = day.stops.filter(entry => !fixings.has(idOf(entry)));
  if (free.length > 0) yield firstSound(trouble, toBackup(trouble, free));
  const [slowest] = day.stops
    .map(({ stop }) => stop)
    .sort((a, b) => b.dwellMinutes - a.dwellMinutes);
  if (slowest)
    yield [{ label: "Shorten the longest stay", stopId: slowest.id }];
}

function* forTime(trouble: Trouble, warning: TimeWarning) {
  const { day, fixings } = trouble;
  const own = day.stops.find(entry => idOf(entry) === warning.stopId);
  const isFree = (entry: PlannedStop) => !fixings.has(idOf(entry));
  const movable = own && isFree(own) ? [[own]] : [];
  if (warning.kind === "closed") yield moving(trouble, movable);
  else {
    const { minutes } = warning;
    const start = () => firstSound(trouble, earlierStart(trouble, minutes));
    yield firstSound(trouble, shorterStays(trouble, minutes));
    if (minutes <= SMALL_SHIFT_MINUTES) yield start();
    yield firstSound(trouble, rides(trouble, { seconds: minutes * 60 }));
    // A booking may come sooner in its day, but not on another.
    const { isBooked, ...ties } = fixings.get(warning.stopId ?? "") ?? {};
    const isLoose = own && Object.keys(ties).length === 0;
    const earlier = stopsLeadingTo(trouble).filter(isFree).reverse();
    const { settled } = splitAtDone(trouble.plan, day);
    for (const entry of [...(isLoose ? [own] : []), ...earlier]
      .filter(entry => !settled.includes(entry))
      .slice(0, MOST_STOPS_TRIED))
      yield firstSound(trouble, withinDay(trouble, entry));
    yield moving(trouble, movable);
    yield moving(trouble, overflows(trouble));
    yield start();
  }
  const leg = legsOf(day).find(
    ({ arriving }) => arriving?.id === warning.stopId,
  );
  if (warning.kind === "lateDeparture" && leg)
    yield [{ ...leg, label: "Change the departure" }];
  const label = own?.stop.bookedTime ? "Change the booking" : "Change the stop";
  if (own) yield [{ label, stopId: idOf(own) }];
}

/**
 * The smallest remedy that clears a warning, and any as small. None brings
 * another warning to any day, or undoes what the user has fixed.
 */
export function remediesFor(
  plan: TripPlan,
  day: PlannedDay,
  warning: Warning,
  limitHours: number,
  device: { now: Date; formatTime?: FormatTime },
): Remedy[] {
  const trouble: Trouble = {
    plan,
    day,
    warning,
    limitHours,
    fixings: fixedStops(plan),
    firstOpenDay: firstOpenDay(plan, device.now),
    formatTime: device.formatTime ?? formatTime,
  };
  const fromSmallest =
    "seconds" in warning || "meters" in warning
      ? forLimit(trouble, warning)
      : forTime(trouble, warning);
  for (const remedies of fromSmallest) if (remedies.length > 0) return remedies;
  return [];
}
