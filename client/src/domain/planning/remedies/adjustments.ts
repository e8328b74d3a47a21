import { idOf, revise } from "@/domain/planning/revision";
import { clockTimeOf } from "@/domain/schedule/clockTime";
import { legBy, MAX_WALK_METERS } from "@/domain/schedule/legs";
import {
  legTo,
  type PlannedStop,
  planWith,
  type TripPlan,
} from "@/domain/schedule/plan";
import type { TripFields } from "@/domain/trips/changes";
import { listName } from "@/domain/trips/dates";
import { editDay } from "@/domain/trips/dayChanges";
import { chooseLeg } from "@/domain/trips/stopChanges";
import { formatDuration } from "@/domain/wording";
import {
  type Candidate,
  shortName,
  stopsLeadingTo,
  type Trouble,
} from "./candidate";

const ROUND_MINUTES = 5;
const EARLIEST_START = 6 * 60;
/** A shorter walk is not worth a ride to save time. */
const LEAST_RIDDEN_METERS = MAX_WALK_METERS.withTransit;

const roundUp = (minutes: number) =>
  Math.ceil(minutes / ROUND_MINUTES) * ROUND_MINUTES;

const withTripFields = (plan: TripPlan, fields: TripFields) =>
  planWith(plan, { trip: { ...plan.trip, ...fields } });

/** A shorter stay at one stop, by no more than half: the late one itself, then those before it. */
export function* shorterStays(
  trouble: Trouble,
  minutes: number,
): Generator<Candidate> {
  const { plan, day, warning } = trouble;
  const leading = stopsLeadingTo(trouble);
  const own =
    warning.kind === "closing" ? day.stops[leading.length] : undefined;
  const isBooked = ({ stop }: PlannedStop) => Number(!!stop.bookedTime);
  const earlier = [...leading]
    .reverse()
    .sort((a, b) => isBooked(a) - isBooked(b));
  for (const entry of own ? [own, ...earlier] : earlier) {
    const { stop, place } = entry;
    const cut = [roundUp(minutes), minutes].find(
      each => each <= stop.dwellMinutes / 2,
    );
    if (stop.doneAt || !cut) continue;
    const shorter = { ...stop, dwellMinutes: stop.dwellMinutes - cut };
    const stops = day.stops.map(each =>
      each === entry ? { place, stop: shorter } : each,
    );
    const less = `Stay ${formatDuration(cut * 60)} less`;
    yield {
      label: entry === own ? less : `${less} at ${shortName(entry)}`,
      notice: `Staying ${formatDuration(shorter.dwellMinutes * 60)} at ${place.name}`,
      revised: revise(plan, [[day.dayIndex, stops]]),
    };
  }
}

/** An earlier start, for a day that has not begun. */
export function* earlierStart(
  { plan, day, firstOpenDay, formatTime }: Trouble,
  minutes: number,
): Generator<Candidate> {
  const startsAt = day.startsAt - roundUp(minutes);
  const hasBegun =
    day.dayIndex < firstOpenDay || day.stops.some(({ stop }) => stop.doneAt);
  if (hasBegun || startsAt < EARLIEST_START) return;
  const startTime = clockTimeOf(startsAt);
  const days = Array.from(
    { length: Math.max(day.dayIndex + 1, plan.trip.days?.length ?? 0) },
    (_, dayIndex) => ({
      ...plan.trip.days?.[dayIndex],
      ...(dayIndex === day.dayIndex && { startTime }),
    }),
  );
  yield {
    label: `Start at ${formatTime(startsAt)}`,
    notice: `${listName(day.dayIndex)} starts at ${formatTime(startsAt)}`,
    revised: withTripFields(plan, { days }),
    tripChange: editDay(plan.trip.id, day.dayIndex, { startTime }),
  };
}

/** Riding the longest walks, as few as will save this much. */
export function* rides(
  trouble: Trouble,
  excess: { seconds: number } | { meters: number },
): Generator<Candidate> {
  const { plan, day, warning } = trouble;
  const mode = plan.trip.longLegMode ?? "drive";
  const countsTransfer = warning.kind !== "hours" && warning.kind !== "walking";
  const lastIndex = stopsLeadingTo(trouble).length;
  const walks = [...day.stops.keys(), day.stops.length]
    .filter(index => index <= lastIndex && (index > 0 || countsTransfer))
    .flatMap(index => {
      const entry = day.stops[index];
      const leg = entry ? legTo(day, index) : day.returnHome;
      return leg?.mode === "walk" && !entry?.stop.doneAt ? { leg, entry } : [];
    })
    .filter(({ leg }) => "meters" in excess || leg.meters > LEAST_RIDDEN_METERS)
    .sort((a, b) => b.leg.meters - a.leg.meters);

  let left = "meters" in excess ? excess.meters : excess.seconds;
  let revised = plan;
  let tripChange: Candidate["tripChange"];
  for (const [index, { leg, entry }] of walks.entries()) {
    const choice = { fromPlaceId: leg.from.id, mode } as const;
    if (entry) {
      const ridden = { ...entry, stop: { ...entry.stop, arrivalLeg: choice } };
      const stops = (revised.days[day.dayIndex] ?? day).stops.map(each =>
        idOf(each) === idOf(entry) ? ridden : each,
      );
      revised = revise(revised, [[day.dayIndex, stops]]);
    } else {
      revised = withTripFields(revised, { returnLeg: choice });
      tripChange = chooseLeg(plan.trip.id, undefined, choice);
    }
    left -=
      "meters" in excess
        ? leg.meters
        : leg.seconds - legBy(mode, leg.from, leg.to, plan.roadTimes).seconds;
    if (left > 0) continue;
    const subject = index === 0 ? "the long leg" : `${index + 1} long legs`;
    const [label, notice] =
      mode === "drive"
        ? ["Drive", "Driving"]
        : ["Take transit on", "Taking transit on"];
    yield {
      label: `${label} ${subject}`,
      notice: `${notice} ${subject}`,
      revised,
      tripChange,
    };
  }
}
