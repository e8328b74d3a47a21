import type { ActionContext } from "@/actions/context";
import {
  type Filling,
  fillDays,
  USUAL_PADDING,
} from "@/domain/planning/fillDays";
import { firstOpenDay } from "@/domain/planning/openDays";
import { warningsAdded } from "@/domain/planning/revision";
import type { RoadTimes } from "@/domain/schedule/legs";
import { planWith, type TripPlan } from "@/domain/schedule/plan";
import { roadTimesAtom } from "@/store/legCache";
import { type EstimatedLeg, estimatedLegs, legQueueOf, within } from "./roads";

/** Each further try allows for slower roads than the last. */
const WIDER_PADDINGS = [2, 3, 5];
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

/** The road times that are known once a filling's new legs have been asked for. */
async function askRoads(
  { atoms, services }: ActionContext,
  { plan, filledDays }: Filling,
  padding: number,
): Promise<RoadTimes> {
  const legs = estimatedLegs(filledDays.flatMap(day => plan.days[day] ?? []));
  const answered = legQueueOf(atoms, services.router).want(legs);
  await within(ROAD_WAIT_MS, answered);
  if (outgrowPadding(legs, atoms.get(roadTimesAtom), padding))
    await within(DOUBT_WAIT_MS, answered);
  return atoms.get(roadTimesAtom);
}

/** Works out Fill days, checks it against the roads, and does it again if they bring a warning. */
export async function fillByRoads(
  context: ActionContext,
  given: TripPlan,
  limitHours: number,
): Promise<Filling> {
  const { atoms, services } = context;
  const options = { limitHours, firstOpenDay: firstOpenDay(given, new Date()) };
  const paddingsLeft = [...WIDER_PADDINGS];
  let padding: number | undefined = USUAL_PADDING;
  let plan = given;
  let filling: Filling;
  do {
    filling = await services.runJob(fillDays(plan, { ...options, padding }));
    const roadTimes = await askRoads(context, filling, padding);
    plan = planWith(plan, { roadTimes });
    const filled = planWith(filling.plan, { roadTimes });
    const holds = warningsAdded(plan, filled, limitHours).length === 0;
    padding = holds ? undefined : paddingsLeft.shift();
  } while (padding);
  void legQueueOf(atoms, services.router).want([]);
  return filling;
}
