import { type Change, inOneStep } from "@/domain/data/change";
import type { Job } from "@/domain/data/job";
import { replanRestOfDay } from "@/domain/planning/replanRestOfDay";
import { clockTimeOf, MINUTES_PER_DAY } from "@/domain/schedule/clockTime";
import {
  type PlannedDay,
  type PlannedStop,
  planDay,
} from "@/domain/schedule/plan";
import { lastTicked, restOfDay } from "@/domain/schedule/restOfDay";
import { timeWarnings } from "@/domain/schedule/warnings";
import { editDay } from "./dayChanges";
import type { TripStop } from "./schema";
import { setStopDone } from "./stopChanges";
import type { Today } from "./today";

export interface Replan {
  /** The rest of the day, as it would be. */
  rest: PlannedDay;
  /** These would go to the backup list. */
  dropped: PlannedStop[];
  /** The day's new start, when it has none of its stops done. */
  startsAt?: number;
  /** Absent when there is nothing better to do than the plan. */
  change?: Change;
}

/** Today's times run on from the last tick, so a plan made from now moves that tick to now. */
const tickAgain = (stop: TripStop) =>
  inOneStep(
    setStopDone(stop, false),
    setStopDone({ ...stop, doneAt: undefined }, true),
  );

/** A preview of the rest of today, planned again from now. */
export function* replanToday(
  { plan, day, done, freeAt }: Pick<Today, "plan" | "day" | "done" | "freeAt">,
  limitHours: number,
): Job<Replan> {
  const { dayIndex } = day;
  const { kept, dropped, change } = yield* replanRestOfDay(
    plan,
    dayIndex,
    freeAt,
    limitHours,
  );
  const before = restOfDay(plan, day, freeAt);
  const rest = planDay(plan, before, kept);
  const isSame = before.stops.every(
    ({ stop }, index) => stop.id === kept[index]?.stop.id,
  );
  const changes = isSame ? [] : [change];
  const ticked = lastTicked(day);
  if (ticked && !isSame) changes.push(tickAgain(ticked.stop));
  // With no tick to run on from, only a later start can keep the preview's times.
  const startsLater =
    done.length === 0 &&
    freeAt > day.startsAt &&
    freeAt < MINUTES_PER_DAY &&
    timeWarnings(rest).length === 0;
  if (startsLater)
    changes.push(
      editDay(plan.trip.id, dayIndex, { startTime: clockTimeOf(freeAt) }),
    );
  return {
    rest,
    dropped,
    startsAt: startsLater ? freeAt : undefined,
    change: changes.length > 0 ? inOneStep(...changes) : undefined,
  };
}
