import { legMinutes } from "@/domain/schedule/legs";
import {
  type PlannedDay,
  secondsWithTransfer,
  shownLegs,
  walkingMetersWithTransfer,
} from "@/domain/schedule/plan";
import { MAX_WALKING_METERS_PER_DAY } from "@/domain/schedule/warnings";

/** What a day may use up. */
export interface Allowance {
  seconds: number;
  walkedMeters: number;
}

/** The day's limits, or what it uses now if that is more. */
export const allowanceOf = (
  day: PlannedDay,
  limitHours: number,
): Allowance => ({
  seconds: Math.max(limitHours * 3600, secondsWithTransfer(day)),
  walkedMeters: Math.max(
    MAX_WALKING_METERS_PER_DAY,
    walkingMetersWithTransfer(day),
  ),
});

/** What is left of an allowance for the rest of a day. */
export const allowanceFor = (
  rest: PlannedDay,
  day: PlannedDay,
  { seconds, walkedMeters }: Allowance,
): Allowance => ({
  seconds: seconds - secondsWithTransfer(day) + secondsWithTransfer(rest),
  walkedMeters:
    walkedMeters -
    walkingMetersWithTransfer(day) +
    walkingMetersWithTransfer(rest),
});

/**
 * The solver counts whole minutes, as the clock does, while limits are sums of
 * seconds. This is by how much the two differ on a day as it stands.
 */
export const roundingMinutes = (day: PlannedDay) =>
  shownLegs(day).reduce(
    (sum, leg) => sum + legMinutes(leg) - leg.seconds / 60,
    0,
  );
