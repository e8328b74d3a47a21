import { finish } from "@/domain/data/job";
import { daysWithinTypedLegs } from "@/domain/planning/openDays";
import {
  type Allowance,
  allowanceFor,
  allowanceOf,
} from "@/domain/planning/posing/allowance";
import {
  solveDay,
  splitAtDone,
  stopAtFault,
} from "@/domain/planning/posing/dayProblem";
import { startsOfIdea } from "@/domain/planning/posing/visits";
import { idOf, revise } from "@/domain/planning/revision";
import { describeDayHours } from "@/domain/schedule/hoursWords";
import { weekdayOf } from "@/domain/schedule/openingHours";
import {
  hotelOf,
  type PlannedDay,
  type PlannedStop,
  planDay,
  secondsWithTransfer,
  type TripPlan,
} from "@/domain/schedule/plan";
import { MAX_WALKING_METERS_PER_DAY } from "@/domain/schedule/warnings";
import { listName } from "@/domain/trips/dates";
import { counted } from "@/domain/wording";
import { type Candidate, shortName, type Trouble } from "./candidate";

/** Remedies are worked out while the list draws, so their searches are short. */
const EFFORT = 0.05;
/** More stops than a day could hold. Any after these are moved unasked. */
const MOST_WEIGHED = 60;
const MOST_DAYS_TRIED = 5;
/** A day that has the time for a longer detour is still the wrong day. */
const MOST_ADDED_SECONDS = 2 * 3600;
const FAVORITE_WORTH = 1.01;
/** Of two stops that would do, the later one goes. */
const WORTH_PER_POSITION = 0.000_01;

/** What the day may use once its warning is cleared. */
function allowancesAfter({ day, warning, limitHours }: Trouble): Allowance[] {
  const present = allowanceOf(day, limitHours);
  const seconds = limitHours * 3600;
  const walkedMeters = MAX_WALKING_METERS_PER_DAY;
  const { transfer } = day;
  // Clearing it with the transfer too is better, where that can be done.
  if ("seconds" in warning)
    return (
      [0, ...(warning.kind === "hours" && transfer ? [transfer.seconds] : [])]
        // The solver counts whole minutes, so a plan that fits may not by seconds.
        .flatMap(extra => [extra, extra - 180])
        .map(extra => ({ ...present, seconds: seconds + extra }))
    );
  if ("meters" in warning)
    return [0, ...(transfer?.mode === "walk" ? [transfer.meters] : [])].map(
      extra => ({ ...present, walkedMeters: walkedMeters + extra }),
    );
  return [present];
}

/** The fewest stops whose leaving may clear the warning, as the solver finds them. */
export function* overflows(trouble: Trouble): Generator<PlannedStop[]> {
  const { plan, day, warning, fixings } = trouble;
  const split = splitAtDone(plan, day);
  const isFixed = (entry: PlannedStop) => fixings.has(idOf(entry));
  const weighed = split.rest.stops.filter(
    (entry, index) => index < MOST_WEIGHED || isFixed(entry),
  );
  const rest = planDay(plan, split.rest, weighed);
  const atFault = "minutes" in warning ? stopAtFault(day, warning) : undefined;
  for (const allowance of allowancesAfter(trouble))
    for (const keepsLast of [false, true]) {
      const isHeld = (entry: PlannedStop, index: number) =>
        isFixed(entry) ||
        idOf(entry) === atFault?.stop.id ||
        (keepsLast && index === weighed.length - 1);
      const kept = finish(
        solveDay(plan, {
          day: rest,
          fixings,
          allowance: allowanceFor(split.rest, day, allowance),
          keepsOrder: true,
          effort: EFFORT,
          isExcused: entry => idOf(entry) !== atFault?.stop.id,
          worthOf: (entry, index) =>
            isHeld(entry, index)
              ? undefined
              : (entry.place.isFavorite ? FAVORITE_WORTH : 1) -
                index * WORTH_PER_POSITION,
        }),
      );
      if (!kept || kept.length + split.settled.length === 0) break;
      const ids = new Set(kept.map(idOf));
      const moved = split.rest.stops.filter(entry => !ids.has(idOf(entry)));
      if (moved.length > 0) yield moved;
    }
}

/** "last stop", "last 2", "Louvre" or "3 stops"; nothing for the stop that the warning is under. */
function wordsFor({ day, warning }: Trouble, moved: PlannedStop[]) {
  const visits = hotelOf(day.stops) ? day.stops.slice(0, -1) : day.stops;
  const names = moved.map(shortName);
  const ids = moved.map(idOf).join();
  const subject =
    names.length === 1 ? names.join() : counted(names.length, "stop");
  if ("stopId" in warning && ids === warning.stopId)
    return { move: "Move", subject };
  if (ids === visits.slice(-moved.length).map(idOf).join())
    return {
      move: `Move last ${moved.length === 1 ? "stop" : moved.length}`,
      subject,
    };
  return { move: `Move ${subject}`, subject };
}

const without = ({ plan, day }: Trouble, moved: PlannedStop[]) => {
  const ids = new Set(moved.map(idOf));
  const stops = day.stops.filter(entry => !ids.has(idOf(entry)));
  return revise(plan, [[day.dayIndex, stops]]);
};

/** The plan with these stops where they cost least in a day, if they fit. */
function fitInto(
  { fixings, limitHours }: Trouble,
  plan: TripPlan,
  day: PlannedDay,
  ideas: PlannedStop[],
) {
  const { settled, rest } = splitAtDone(plan, day);
  const order = finish(
    solveDay(plan, {
      day: rest,
      fixings,
      ideas,
      allowance: allowanceFor(rest, day, allowanceOf(day, limitHours)),
      isExcused: () => true,
      effort: EFFORT,
    }),
  );
  const isOver = settled.some(entry => fixings.get(idOf(entry))?.staysLast);
  return order && !isOver
    ? revise(plan, [[day.dayIndex, [...settled, ...order]]])
    : undefined;
}

/** "Open 09:30–17:00 on Day 3". */
function describeHours(
  { plan, formatTime }: Trouble,
  { place }: PlannedStop,
  dayIndex: number,
) {
  const weekday = weekdayOf(plan.trip, dayIndex);
  return place.hours && weekday !== undefined
    ? `${describeDayHours(place.hours, weekday, formatTime)} on ${listName(dayIndex)}`
    : undefined;
}

const secondsOf = ({ days }: TripPlan) =>
  days.reduce((sum, day) => sum + secondsWithTransfer(day), 0);

/** Moving stops to another day that has not passed, the nearest with room first. */
export function* toOtherDays(
  trouble: Trouble,
  moved: PlannedStop[],
): Generator<Candidate> {
  const { day, limitHours, firstOpenDay, warning } = trouble;
  const plan = without(trouble, moved);
  const barred = daysWithinTypedLegs(plan);
  const staySeconds = moved.reduce(
    (sum, { stop }) => sum + stop.dwellMinutes * 60,
    0,
  );
  const remoteness = ({ dayIndex }: PlannedDay) =>
    Math.abs(dayIndex - day.dayIndex - 0.25);
  const targets = plan.days
    .slice(firstOpenDay)
    .filter(
      target =>
        target.dayIndex !== day.dayIndex &&
        !barred.has(target.dayIndex) &&
        secondsWithTransfer(target) + staySeconds <= limitHours * 3600 &&
        moved.every(entry => startsOfIdea(plan, target, entry).length > 0),
    )
    .sort((a, b) => remoteness(a) - remoteness(b))
    .slice(0, MOST_DAYS_TRIED);
  const { move, subject } = wordsFor(trouble, moved);
  const present = secondsOf(trouble.plan);
  for (const target of targets) {
    const revised = fitInto(trouble, plan, target, moved);
    const name = listName(target.dayIndex);
    if (revised && secondsOf(revised) - present <= MOST_ADDED_SECONDS)
      yield {
        label: `${move} to ${name}`,
        notice: `Moved ${subject} to ${name}`,
        detail:
          warning.kind === "closed" && moved[0]
            ? describeHours(trouble, moved[0], target.dayIndex)
            : undefined,
        revised,
      };
  }
}

export function* toBackup(
  trouble: Trouble,
  moved: PlannedStop[],
): Generator<Candidate> {
  const { move, subject } = wordsFor(trouble, moved);
  yield {
    label: `${move} to backup`,
    notice: `Moved ${subject} to ${listName(null)}`,
    revised: without(trouble, moved),
  };
}

/** Moving one stop to another time of its own day, while the others keep their order. */
export function* withinDay(
  trouble: Trouble,
  entry: PlannedStop,
): Generator<Candidate> {
  const plan = without(trouble, [entry]);
  const { dayIndex } = trouble.day;
  const day = plan.days[dayIndex];
  const revised = day && fitInto(trouble, plan, day, [entry]);
  const stops = revised?.days[dayIndex]?.stops ?? [];
  const at = stops.findIndex(each => idOf(each) === idOf(entry));
  const was = trouble.day.stops.findIndex(each => idOf(each) === idOf(entry));
  const neighbour = stops[at < was ? at + 1 : at - 1];
  if (!revised || !neighbour || at === was) return;
  const where = `${at < was ? "before" : "after"} ${shortName(neighbour)}`;
  const { move, subject } = wordsFor(trouble, [entry]);
  yield {
    label: `${move} ${where}`,
    notice: `Moved ${subject} ${where}`,
    revised,
  };
}
