import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import type { ActionContext } from "@/actions/context";
import { estimateLeg } from "@/domain/schedule/estimate";
import { isRoadMode, type RoadTimes } from "@/domain/schedule/legs";
import {
  type PlannedDay,
  shownLegs,
  type TripPlan,
} from "@/domain/schedule/plan";
import type { Router } from "@/services/router";
import { createLegQueue, type WantedLeg } from "@/services/router/legQueue";
import { legKey, rememberLegsAtom } from "@/store/legCache";

/** One point off the backend's roads fails a matrix, so a far one is left out. */
const NEARBY_METERS = 50_000;

type Atoms = ActionContext["atoms"];
const queues = new WeakMap<Atoms, ReturnType<typeof createLegQueue>>();

/** The app's one queue, so that all who ask share its limit and its back-off. */
export function legQueueOf(atoms: Atoms, router: Router) {
  const queue =
    queues.get(atoms) ??
    createLegQueue(router, answers => atoms.set(rememberLegsAtom, answers));
  queues.set(atoms, queue);
  return queue;
}

export type EstimatedLeg = WantedLeg & { seconds: number };

export const estimatedLegs = (days: readonly PlannedDay[]): EstimatedLeg[] =>
  days
    .flatMap(shownLegs)
    .flatMap(({ mode, from, to, seconds, isEstimate }) =>
      isEstimate && isRoadMode(mode)
        ? { key: legKey(mode, from, to), mode, from, to, seconds }
        : [],
    );

/** The answer, or nothing if it takes longer than this. */
export const within = <Answer>(ms: number, work: Promise<Answer>) =>
  new Promise<Answer | undefined>(done => {
    const timer = setTimeout(done, ms);
    void work.then(done).then(() => clearTimeout(timer));
  });

/** The plan's road times, with those among all of a day's places, if the backend has them. */
export async function askRoadsOfDay(
  router: Router,
  { trip, roadTimes }: TripPlan,
  day: PlannedDay,
): Promise<RoadTimes | undefined> {
  const own = day.stops.map(({ place }) => place);
  const ends = [day.start, day.end].flatMap(end =>
    end && own.some(place => distanceMeters(place, end) < NEARBY_METERS)
      ? end
      : [],
  );
  const modes = [
    ...new Set([trip.travelMode, ...shownLegs(day).map(leg => leg.mode)]),
  ].filter(isRoadMode);
  for (const listed of ends.length > 0 ? [[...own, ...ends], own] : [own]) {
    const points: LatLng[] = [...new Set(listed)];
    const tables = await Promise.all(
      modes.map(mode => router.matrix(mode, points)),
    );
    if (!tables[0]) continue;
    return (mode, from, to) => {
      const known = roadTimes?.(mode, from, to);
      const row = tables[modes.indexOf(mode)]?.[points.indexOf(from)];
      const seconds = row?.[points.indexOf(to)];
      return typeof seconds === "number"
        ? { ...(known ?? estimateLeg(mode, from, to)), seconds }
        : known;
    };
  }
  return undefined;
}
