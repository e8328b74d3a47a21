import { useStore } from "jotai";
import type { Change } from "@/domain/data/change";
import { indexById } from "@/domain/data/grouping";
import {
  type Filling,
  fillDays,
  USUAL_PADDING,
} from "@/domain/planning/fillDays";
import type { RoadTimes } from "@/domain/schedule/legs";
import { planTrip } from "@/domain/schedule/plan";
import { dayWarnings } from "@/domain/schedule/warnings";
import { editStops } from "@/domain/trips/stopChanges";
import { newId } from "@/services/ids";
import { runJob } from "@/services/jobs/runJob";
import { dataAtom } from "@/store/atoms";
import { loadLegsAtom, roadTimesAtom } from "@/store/legCache";
import { planConditionsAtom } from "@/store/planConditions";
import { type EstimatedLeg, estimatedLegs, useLegQueue } from "./useLegQueue";

/** Each try allows for slower roads than the last. */
const PADDINGS = [USUAL_PADDING, 2, 3, 5];
const ROAD_WAIT_MS = 1_500;
/** The further wait, once the first answers have put the plan in doubt. */
const DOUBT_WAIT_MS = 6_500;

const atMost = (ms: number, work: Promise<void>) =>
  new Promise(done => {
    const timer = setTimeout(done, ms);
    void work.then(done).then(() => clearTimeout(timer));
  });

function outgrowPadding(
  legs: EstimatedLeg[],
  roads: RoadTimes,
  padding: number,
) {
  let excess = 0;
  for (const { mode, from, to, seconds } of legs) {
    const road = roads(mode, from, to);
    if (road) excess += road.seconds - seconds * padding;
  }
  return excess > 0;
}

/**
 * Works out Fill days for a trip, as it would be after `prepare`. Where roads
 * are known, the result is checked against them and made again if a day is over.
 */
export function useDayFiller() {
  const store = useStore();
  const queue = useLegQueue();
  return async (
    tripId: string,
    prepare: Change = data => data,
  ): Promise<Filling | undefined> => {
    await store.set(loadLegsAtom);
    const context = { now: new Date().toISOString(), newId };
    const data = prepare(store.get(dataAtom), context);
    const trip = data.trips.find(each => each.id === tripId);
    if (!trip) return undefined;
    const limitHours = data.settings.dailyLimitHours;
    const places = indexById(data.places);
    const planOf = ({ tripStops } = data) =>
      planTrip(
        trip,
        tripStops.filter(stop => stop.tripId === tripId),
        places,
        store.get(planConditionsAtom),
      );

    let filling: Filling | undefined;
    for (const padding of PADDINGS) {
      filling = await runJob(fillDays(planOf(), limitHours, padding));
      const { patches, filledDays } = filling;
      const after = editStops(tripId, patches)(data, context);
      const days = () =>
        planOf(after).days.filter(day => filledDays.includes(day.dayIndex));
      const warningCount = () =>
        days().flatMap(day => dayWarnings(day, limitHours)).length;
      const expected = warningCount();
      const legs = estimatedLegs(days());
      const answered = queue.want(legs);
      await atMost(ROAD_WAIT_MS, answered);
      if (outgrowPadding(legs, store.get(roadTimesAtom), padding))
        await atMost(DOUBT_WAIT_MS, answered);
      if (warningCount() <= expected) break;
    }
    void queue.want([]);
    return filling;
  };
}
