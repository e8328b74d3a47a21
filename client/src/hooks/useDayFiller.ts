import { useStore } from "jotai";
import type { Change } from "@/domain/change";
import { indexById } from "@/domain/grouping";
import {
  type Filling,
  fillDays,
  USUAL_PADDING,
} from "@/domain/planning/fillDays";
import { planTrip } from "@/domain/trips/plan";
import { editStops } from "@/domain/trips/stopChanges";
import { dayWarnings } from "@/domain/trips/warnings";
import { newId } from "@/services/ids";
import { runJob } from "@/services/runJob";
import { dataAtom } from "@/store/atoms";
import { loadLegsAtom, roadTimesAtom } from "@/store/legCache";
import { estimatedLegs, useLegQueue } from "./useLegQueue";

/** Each try allows for slower roads than the last. */
const PADDINGS = [USUAL_PADDING, 2, 3, 5];
const ROAD_WAIT_MS = 1_500;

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
        store.get(roadTimesAtom),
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
      await new Promise(done => {
        const timer = setTimeout(done, ROAD_WAIT_MS);
        void queue
          .want(estimatedLegs(days()))
          .then(done)
          .then(() => clearTimeout(timer));
      });
      if (warningCount() <= expected) break;
    }
    void queue.want([]);
    return filling;
  };
}
