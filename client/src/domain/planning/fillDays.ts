import { distanceMeters } from "@saved-places/common/geo";
import type { Change } from "@/domain/data/change";
import type { Job } from "@/domain/data/job";
import { MAX_STOPS_PER_TRIP } from "@/domain/data/limits";
import type { Place } from "@/domain/places/schema";
import { choiceFrom, defaultLegMode } from "@/domain/schedule/legs";
import {
  hotelOf,
  type PlannedStop,
  type TripPlan,
} from "@/domain/schedule/plan";
import { explainLeftOut, type LeftOut, reasonNeverFilled } from "./leftOut";
import { isMeal, poseTrip } from "./posing/tripProblem";
import { changeInto, idOf, revise, warningsAdded } from "./revision";
import { solve } from "./solve";

/** Real walks took 1.1 to 1.8 times their straight-line estimate. */
export const USUAL_PADDING = 1.5;
/**
 * Phones run this without a compiler, so the search is short. A few ideas can
 * afford more of it, and more ideas than any trip's days hold need no more.
 */
const effortFor = (ideaCount: number) =>
  0.22 * Math.min(3, Math.max(0.6, 40 / ideaCount), 500 / ideaCount);

export interface FillOptions {
  limitHours: number;
  firstOpenDay?: number;
  padding?: number;
}

export interface Filling {
  change: Change;
  /** The plan as it would be. */
  plan: TripPlan;
  placedCount: number;
  filledDays: number[];
  leftOut: LeftOut[];
}

const nightId = (hotel: PlannedStop) => `night ${idOf(hotel)}`;

/**
 * A train typed straight to the night's hotel would leave its day empty. So the
 * hotel becomes two stops, arrival and night, and ideas may go between.
 */
function withCheckIns(plan: TripPlan, firstOpenDay: number): TripPlan {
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
        const { tripId, placeId, position } = stop;
        const night = {
          id: nightId(hotel),
          tripId,
          placeId,
          dayIndex,
          position,
          dwellMinutes: 0,
          isOvernight: true,
        };
        const arrival = { ...stop, isOvernight: undefined };
        return [
          [dayIndex, [arrival, night].map(stop => ({ place, stop }))] as const,
        ];
      }),
  );
}

/** The plan with these lists, where each new leg is made as the solver took it to be. */
function withLists(plan: TripPlan, lists: PlannedStop[][]): TripPlan {
  const cameFrom = new Map<string, Place | undefined>();
  for (const { stops, start } of plan.days)
    stops.forEach((entry, at) => {
      cameFrom.set(idOf(entry), stops[at - 1]?.place ?? start);
    });
  let here = plan.home;
  const withLeg = (entry: PlannedStop, position: number): PlannedStop => {
    const { stop, place } = entry;
    const from = here;
    here = place;
    if (!from) return entry;
    const choice = choiceFrom(from, stop.arrivalLeg);
    if (choice && cameFrom.get(stop.id) === from) return entry;
    const meters = Math.round(distanceMeters(from, place));
    const mode = defaultLegMode(plan.trip, meters, true);
    const isNew =
      cameFrom.get(stop.id) !== from || (position > 0 && stop.position === 0);
    const isDefault =
      !isNew || mode === defaultLegMode(plan.trip, meters, position === 0);
    if (isDefault && !choice) return entry;
    const arrivalLeg = isDefault ? undefined : { fromPlaceId: from.id, mode };
    return { place, stop: { ...stop, arrivalLeg } };
  };
  return revise(
    plan,
    plan.days.flatMap(({ dayIndex, stops }) => {
      const wanted = lists[dayIndex] ?? stops;
      const isIdleCheckIn =
        wanted.length === 2 &&
        stops[0] &&
        wanted[1]?.stop.id === nightId(stops[0]);
      const list = (isIdleCheckIn ? stops : wanted).map(withLeg);
      const isSame =
        list.length === stops.length &&
        list.every((entry, at) => entry.stop === stops[at]?.stop);
      return isSame ? [] : [[dayIndex, list] as const];
    }),
  );
}

/** Takes ideas out again until the evaluator finds no new warning, as known roads may bring. */
function* checked(
  plan: TripPlan,
  lists: PlannedStop[][],
  limitHours: number,
): Job<TripPlan> {
  const ideas = new Set(plan.backup.map(idOf));
  const isIdea = (entry: PlannedStop) => ideas.has(idOf(entry));
  for (;;) {
    const filled = withLists(plan, lists);
    yield;
    const faults = warningsAdded(plan, filled, limitHours);
    if (faults.length === 0) return filled;
    for (const dayIndex of new Set(faults.map(fault => fault.dayIndex))) {
      // A day with no ideas is at fault through its transfer, or its way home.
      const list = [...lists.slice(0, dayIndex + 1).reverse(), ...lists].find(
        each => each.some(isIdea),
      );
      if (!list) return plan;
      const stopId = faults
        .map(({ warning }) =>
          "stopId" in warning ? warning.stopId : undefined,
        )
        .find(id => list.some(entry => idOf(entry) === id));
      const upTo =
        list.findIndex(entry => idOf(entry) === stopId) + 1 || list.length;
      const before = list.slice(0, upTo).map(isIdea).lastIndexOf(true);
      const at = before < 0 ? list.findIndex(isIdea) : before;
      list.splice(at, 1);
      const pair = list.slice(Math.max(0, at - 1), at + 1);
      const meal = pair.length === 2 && pair.every(isMeal) && pair.find(isIdea);
      if (meal) list.splice(list.indexOf(meal), 1);
    }
  }
}

/** Spreads the backup list over the days that have not passed. */
export function* fillDays(
  plan: TripPlan,
  { limitHours, firstOpenDay = 0, padding = USUAL_PADDING }: FillOptions,
): Job<Filling> {
  const posed = withCheckIns(plan, firstOpenDay);
  const days = posed.days.slice(firstOpenDay);
  const ideas = plan.backup.filter(idea => !reasonNeverFilled(idea));
  const problem = yield* poseTrip({
    plan: posed,
    days,
    ideas,
    limitHours,
    padding,
  });
  const tour = yield* solve({ ...problem, effort: effortFor(ideas.length) });
  const lists = [
    ...plan.days.slice(0, firstOpenDay).map(day => [...day.stops]),
    ...tour.map(visits =>
      visits.flatMap(visit => problem.entries[visit] ?? []),
    ),
  ];
  const filled = yield* checked(plan, lists, limitHours);
  return {
    change: changeInto(plan, filled),
    plan: filled,
    placedCount: plan.backup.length - filled.backup.length,
    filledDays: filled.days
      .filter(day => day.stops.length !== plan.days[day.dayIndex]?.stops.length)
      .map(day => day.dayIndex),
    leftOut: yield* explainLeftOut(filled.backup, problem, tour),
  };
}
