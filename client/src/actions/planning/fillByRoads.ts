import type { ActionContext } from "@/actions/context";
import type { Data } from "@/domain/data/data";
import {
  type Filling,
  fillDays,
  USUAL_PADDING,
} from "@/domain/planning/fillDays";
import { firstOpenDay } from "@/domain/planning/openDays";
import { warningsAdded } from "@/domain/planning/revision";
import type { RoadTimes } from "@/domain/schedule/legs";
import { planDays, type TripPlan } from "@/domain/schedule/plan";
import { roadTimesAtom } from "@/store/legCache";
import { readPlan } from "./readPlan";
import { type EstimatedLeg, estimatedLegs, legQueueOf, within } from "./roads";

/** Each try allows for slower roads than the last. */
const PADDINGS = [USUAL_PADDING, 2, 3, 5];
const ROAD_WAIT_MS = 1_500;
/** The further wait, once the first answers have put the plan in doubt. */
const DOUBT_WAIT_MS = 6_500;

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

function byRoads(plan: TripPlan, roadTimes: RoadTimes): TripPlan {
  const context = { ...plan, roadTimes };
  const lists = plan.days.map(day => day.stops);
  return { ...context, days: planDays(context, lists) };
}

/**
 * Works out Fill days for a trip in this data. Where roads are known, the
 * result is checked against them, and made again if they bring a warning.
 */
export async function fillByRoads(
  context: ActionContext,
  data: Data,
  tripId: string,
): Promise<Filling | undefined> {
  const { atoms, services } = context;
  const queue = legQueueOf(atoms, services.router);
  const limitHours = data.settings.dailyLimitHours;
  let filling: Filling | undefined;
  for (const padding of PADDINGS) {
    const plan = readPlan(context, tripId, data);
    if (!plan) break;
    filling = await services.runJob(
      fillDays(plan, {
        limitHours,
        padding,
        firstOpenDay: firstOpenDay(plan, new Date()),
      }),
    );
    const { plan: filled, filledDays } = filling;
    const legs = estimatedLegs(
      filledDays.flatMap(day => filled.days[day] ?? []),
    );
    const answered = queue.want(legs);
    await within(ROAD_WAIT_MS, answered);
    if (outgrowPadding(legs, atoms.get(roadTimesAtom), padding))
      await within(DOUBT_WAIT_MS, answered);
    const roads = atoms.get(roadTimesAtom);
    const [before, after] = [byRoads(plan, roads), byRoads(filled, roads)];
    if (warningsAdded(before, after, limitHours).length === 0) break;
  }
  void queue.want([]);
  return filling;
}
