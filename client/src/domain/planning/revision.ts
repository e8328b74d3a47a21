import type { Change } from "@/domain/data/change";
import { isSameValue } from "@/domain/data/recordParts";
import { endedTypedLegs } from "@/domain/schedule/fixedStops";
import {
  type PlannedStop,
  planDays,
  type TripPlan,
} from "@/domain/schedule/plan";
import { newWarnings } from "@/domain/schedule/warnings";
import { editStops, type StopPatch } from "@/domain/trips/stopChanges";

/** The plan with other stops on some days. Stops that no day has now join the backup list. */
export function revise(
  plan: TripPlan,
  lists: Iterable<readonly [dayIndex: number, stops: readonly PlannedStop[]]>,
): TripPlan {
  const changed = new Map(lists);
  const days = planDays(
    plan,
    plan.days.map(day => changed.get(day.dayIndex) ?? day.stops),
    plan.days,
  );
  const placed = new Set([...changed.values()].flat().map(idOf));
  const backup = plan.backup
    .concat([...changed.keys()].flatMap(day => plan.days[day]?.stops ?? []))
    .filter(entry => !placed.has(idOf(entry)));
  return { ...plan, days, backup };
}

export const idOf = ({ stop }: PlannedStop) => stop.id;

/** The warnings that a revision brings, each with its day. */
export const warningsAdded = (
  before: TripPlan,
  after: TripPlan,
  limitHours: number,
) =>
  after.days.flatMap((day, dayIndex) => {
    const old = before.days[dayIndex];
    return old && old !== day
      ? newWarnings(old, day, limitHours).map(warning => ({
          warning,
          dayIndex,
        }))
      : [];
  });

/** The evaluator's word on a revision: it ends no typed leg, and brings no day a warning. */
export const isHarmless = (
  before: TripPlan,
  after: TripPlan,
  limitHours: number,
) =>
  warningsAdded(before, after, limitHours).length === 0 &&
  endedTypedLegs(before, after).length === 0;

const REVISED_FIELDS = ["dwellMinutes", "arrivalLeg", "isOvernight"] as const;

/** The change that turns a trip's stops into those of its revision. */
export const changeInto =
  (before: TripPlan, after: TripPlan): Change =>
  (data, context) => {
    const listsOf = (plan: TripPlan) => [
      ...plan.days.map(({ dayIndex, stops }) => ({ dayIndex, stops })),
      { dayIndex: null, stops: plan.backup },
    ];
    const olds = new Map(
      listsOf(before)
        .flatMap(({ stops }): PlannedStop[] => stops)
        .map(({ stop }) => [stop.id, stop]),
    );
    const patches = new Map<string, StopPatch>();
    let { tripStops } = data;
    for (const { dayIndex, stops } of listsOf(after))
      stops.forEach(({ stop }, position) => {
        const old = olds.get(stop.id);
        if (!old) {
          const id = context.newId();
          tripStops = [...tripStops, { ...stop, id, dayIndex, position }];
          return;
        }
        const edits = REVISED_FIELDS.filter(
          field => !isSameValue(old[field], stop[field]),
        ).map(field => [field, stop[field]]);
        if (
          edits.length ||
          old.dayIndex !== dayIndex ||
          old.position !== position
        )
          patches.set(stop.id, {
            dayIndex,
            position,
            ...Object.fromEntries(edits),
          });
      });
    return editStops(before.trip.id, patches)({ ...data, tripStops }, context);
  };
