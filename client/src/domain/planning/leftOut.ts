import type { Job } from "@/domain/data/job";
import type { Place } from "@/domain/places/schema";
import { isMeal } from "@/domain/schedule/meals";
import type { PlannedStop, TripPlan } from "@/domain/schedule/plan";
import { isStayOrTransport } from "@/domain/trips/stays";
import type { TripProblem } from "./posing/tripProblem";
import { idOf } from "./revision";
import type { Tour } from "./solve";

/** Why Fill days leaves an idea on the backup list, as the user is told. */
export const LEFT_OUT_REASONS = {
  noDays: "Every day of this trip has passed",
  full: "No day has time left",
  tooFar: "Too far from the rest of the trip",
  farFromHome:
    "Too far from home. Add your first and last stops, and type the train or flight",
  tooLong: "The stay is longer than your daily limit",
  closed: "Closed, or not open long enough, on every day left",
  hours: "Not open when there is time",
  meal: "It would come next to another meal",
  walking: "It would be too much walking",
  noGap: "No gap between fixed times and legs is long enough",
  booked: "Has a booked time, so its day is yours to choose",
  done: "Already done",
  home: "The trip starts and ends here",
  notSight: "Stay and Transport places are not scheduled as sights",
};
export type LeftOutReason = keyof typeof LEFT_OUT_REASONS;

export interface LeftOut extends PlannedStop {
  reason: LeftOutReason;
}

/** A way longer than this is the reason, even if the days are full too. */
const FAR_MINUTES = 120;

/** Why an idea is not even tried. */
export function reasonNeverFilled(
  { stop, place }: PlannedStop,
  home?: Place,
): LeftOutReason | undefined {
  if (place.id === home?.id) return "home";
  if (stop.doneAt) return "done";
  if (stop.bookedTime) return "booked";
  return stop.isOvernight || isStayOrTransport(place) ? "notSight" : undefined;
}

/** Each day's points from its start on, and what it has to spare, as the solver saw it. */
function loadsOf(
  { days, visits, journey, travel, walked }: TripProblem,
  tour: Tour,
) {
  let here = journey?.start;
  const lastFilled = tour.map(list => list.length > 0).lastIndexOf(true);
  return days.map(({ mostBusy = 0, mostWalked = 0, isClosed }, day) => {
    const own = tour[day] ?? [];
    const end = day >= lastFilled ? journey?.end : undefined;
    const points = [here, ...own, end].filter(point => point !== undefined);
    here = own.at(-1) ?? here;
    const sum = (measure?: (from: number, to: number) => number) =>
      points.reduce(
        (total, to, at) =>
          total + (at > 0 ? (measure?.(points[at - 1] as number, to) ?? 0) : 0),
        0,
      );
    const stays = own.reduce(
      (total, visit) => total + (visits[visit]?.stay ?? 0),
      0,
    );
    return {
      day,
      points,
      minutes: isClosed ? -1 : mostBusy - stays - sum(travel),
      meters: mostWalked - sum(walked),
    };
  });
}

export function* explainLeftOut(
  { backup, home }: TripPlan,
  problem: TripProblem,
  tour: Tour,
): Job<LeftOut[]> {
  const { visits, days, entries, ways } = problem;
  const visitsById = new Map(
    entries.map((entry, visit) => [idOf(entry), visit]),
  );
  const loads = loadsOf(problem, tour);
  const longestDay = Math.min(...days.map(day => day.mostBusy ?? 0));
  const landmarks = loads.flatMap(({ points }) =>
    points.filter((_, at) => at % 4 === 0 || at === points.length - 1),
  );

  const isOnlyHome =
    problem.journey?.end !== undefined && tour.flat().length === 0;

  function reasonFor(idea: PlannedStop, visit: number): LeftOutReason {
    const { stay, starts = [] } = visits[visit] ?? { stay: 0 };
    const wayFrom = (points: number[]) => {
      let [nearest, least] = [visit, Infinity];
      for (const point of points) {
        const meters = ways.meters(point, visit);
        if (meters < least) [nearest, least] = [point, meters];
      }
      return ways.way(nearest, visit);
    };
    const isOpen = ({ day }: { day: number }) => !!starts[day]?.length;
    if (days.length === 0) return "noDays";
    if (stay > longestDay) return "tooLong";
    if (!loads.some(isOpen)) return "closed";
    if (wayFrom(landmarks).minutes > FAR_MINUTES)
      return isOnlyHome ? "farFromHome" : "tooFar";
    const roomy = loads.filter(
      ({ minutes, points }) =>
        minutes >= stay && minutes >= stay + 2 * wayFrom(points).minutes,
    );
    if (roomy.length === 0) return "full";
    if (!roomy.some(isOpen)) return "hours";
    if (
      roomy.every(
        ({ meters, points }) => meters < 2 * wayFrom(points).walkedMeters,
      )
    )
      return "walking";
    if (isMeal(idea)) return "meal";
    return idea.place.hours ? "hours" : "noGap";
  }

  const leftOut: LeftOut[] = [];
  for (const idea of backup) {
    const reason =
      reasonNeverFilled(idea, home) ??
      reasonFor(idea, visitsById.get(idOf(idea)) ?? 0);
    if (leftOut.push({ ...idea, reason }) % 16 === 0) yield;
  }
  return leftOut;
}
