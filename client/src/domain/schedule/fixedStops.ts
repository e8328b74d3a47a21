import type { TripStop } from "@/domain/trips/schema";
import type { Leg } from "./legs";
import { hotelOf, legTo, type TripPlan } from "./plan";

/** A train or flight that the user typed, with the stops at its two ends. */
export interface TypedLeg {
  leg: Leg;
  dayIndex: number;
  /** Absent when it leaves from home. For a transfer, it is on an earlier day. */
  leaving?: TripStop;
  /** Absent for the return home. */
  arriving?: TripStop;
}

export function typedLegsOf({ days }: Pick<TripPlan, "days">): TypedLeg[] {
  const typed: TypedLeg[] = [];
  let leaving: TripStop | undefined;
  for (const day of days) {
    const { dayIndex, returnHome } = day;
    day.stops.forEach(({ stop }, index) => {
      const leg = legTo(day, index);
      if (leg?.mode === "typed")
        typed.push({ leg, dayIndex, leaving, arriving: stop });
      leaving = stop;
    });
    if (returnHome?.mode === "typed")
      typed.push({ leg: returnHome, dayIndex, leaving });
  }
  return typed;
}

/** The typed legs of one plan that another no longer has. */
export function endedTypedLegs(
  before: Pick<TripPlan, "days">,
  after: Pick<TripPlan, "days">,
): TypedLeg[] {
  const kept = new Set(typedLegsOf(after).map(({ arriving }) => arriving?.id));
  return typedLegsOf(before).filter(({ arriving }) => !kept.has(arriving?.id));
}

/** What tools and remedies must leave as it is. Any such stop keeps its day. */
export interface Fixing {
  /** It also keeps its position. */
  isDone?: true;
  isBooked?: true;
  /** A typed transfer arrives here, or the day returns here at its end. */
  staysFirst?: true;
  /** The night's hotel, the day's return to its first stop, or the start of a typed transfer or way home. */
  staysLast?: true;
  /** The stop that a typed leg comes from, which must stay just before it. */
  mustFollow?: string;
  /** The stop that a typed leg goes to, which must stay just after it. */
  mustPrecede?: string;
}

/** The stops that the user has fixed, by id. The others are free to move. */
export function fixedStops(plan: Pick<TripPlan, "days">): Map<string, Fixing> {
  const fixings = new Map<string, Fixing>();
  const fix = (stop: TripStop | undefined, fixing: Fixing) =>
    stop && fixings.set(stop.id, { ...fixings.get(stop.id), ...fixing });

  for (const { stops } of plan.days) {
    for (const { stop } of stops) {
      if (stop.doneAt) fix(stop, { isDone: true });
      if (stop.bookedTime) fix(stop, { isBooked: true });
    }
    const hotel = hotelOf(stops);
    fix(hotel?.stop, { staysLast: true });
    const [first] = stops;
    const last = stops.at(-1);
    if (stops.length > 1 && first?.place.id === last?.place.id) {
      fix(first?.stop, { staysFirst: true });
      fix(last?.stop, { staysLast: true });
    }
    // A day may also return to its car park before it goes on to the hotel.
    const lastVisit = hotel && stops.length > 3 ? stops.at(-2) : undefined;
    if (hotel && lastVisit && lastVisit.place.id === first?.place.id) {
      fix(first.stop, { staysFirst: true });
      fix(lastVisit.stop, { mustPrecede: hotel.stop.id });
      fix(hotel.stop, { mustFollow: lastVisit.stop.id });
    }
  }
  for (const { leaving, arriving } of typedLegsOf(plan)) {
    if (leaving && arriving && leaving.dayIndex === arriving.dayIndex) {
      fix(leaving, { mustPrecede: arriving.id });
      fix(arriving, { mustFollow: leaving.id });
    } else {
      fix(leaving, { staysLast: true });
      fix(arriving, { staysFirst: true });
    }
  }
  return fixings;
}
