import {
  legTo,
  type PlannedDay,
  secondsWithTransfer,
  walkingMetersWithTransfer,
} from "./plan";

export const MAX_WALKING_METERS_PER_DAY = 15_000;

/** About the day as a whole. The "transfer" kinds are over only with the transfer. */
export type LimitWarning =
  | { kind: "hours" | "transfer"; seconds: number }
  | { kind: "walking" | "transferWalking"; meters: number };

/** About one stop's time. A missed departure names the stop that its leg arrives at, or none for the way home. */
export type TimeWarning =
  | { kind: "lateBooking"; stopId: string; minutes: number; dueAt: number }
  | { kind: "lateDeparture"; stopId?: string; minutes: number; dueAt: number }
  | { kind: "closing"; stopId: string; minutes: number; closesAt: number }
  | { kind: "closed"; stopId: string; weekday: number };

/** Its seconds, meters or minutes say by how much. */
export type Warning = LimitWarning | TimeWarning;

export function limitWarnings(day: PlannedDay, limitHours: number) {
  const warnings: LimitWarning[] = [];
  const limit = limitHours * 3600;
  if (day.totalSeconds > limit)
    warnings.push({ kind: "hours", seconds: day.totalSeconds - limit });
  else if (secondsWithTransfer(day) > limit)
    warnings.push({
      kind: "transfer",
      seconds: secondsWithTransfer(day) - limit,
    });
  const alone = day.walkingMeters - MAX_WALKING_METERS_PER_DAY;
  const whole = walkingMetersWithTransfer(day) - MAX_WALKING_METERS_PER_DAY;
  if (alone > 0) warnings.push({ kind: "walking", meters: alone });
  else if (whole > 0) warnings.push({ kind: "transferWalking", meters: whole });
  return warnings;
}

/** In the day's order. A stop that is done has none. */
export function timeWarnings(day: PlannedDay) {
  const warnings: TimeWarning[] = [];
  const checkDeparture = (leg: PlannedDay["transfer"], stopId?: string) => {
    if (!leg?.lateMinutes) return;
    const { lateMinutes: minutes, leavesAt } = leg;
    const dueAt = leavesAt - minutes;
    warnings.push({ kind: "lateDeparture", stopId, minutes, dueAt });
  };
  day.stops.forEach(({ stop: { id: stopId, doneAt }, visit }, index) => {
    if (doneAt) return;
    checkDeparture(legTo(day, index), stopId);
    const { lateMinutes: minutes, closedWeekday: weekday, closesAt } = visit;
    if (minutes > 0) {
      const dueAt = visit.arrivesAt - minutes;
      warnings.push({ kind: "lateBooking", stopId, minutes, dueAt });
    }
    if (weekday !== undefined)
      warnings.push({ kind: "closed", stopId, weekday });
    if (closesAt !== undefined) {
      const minutes = visit.leavesAt - closesAt;
      warnings.push({ kind: "closing", stopId, minutes, closesAt });
    }
  });
  checkDeparture(day.returnHome);
  return warnings;
}

/** Everything that makes a day unrealistic. */
export const dayWarnings = (day: PlannedDay, limitHours: number): Warning[] => [
  ...limitWarnings(day, limitHours),
  ...timeWarnings(day),
];

/** The same for one warning before and after a change, whatever its size. */
export const warningKey = (warning: Warning) =>
  "stopId" in warning ? `${warning.kind} ${warning.stopId}` : warning.kind;

/** A day that is over a limit by itself is over it with the transfer too. */
const IMPLIED: Record<string, string> = {
  hours: "transfer",
  walking: "transferWalking",
};

/** The warnings that a change would bring to a day. */
export function newWarnings(
  before: PlannedDay,
  after: PlannedDay,
  limitHours: number,
): Warning[] {
  const had = new Set(
    dayWarnings(before, limitHours).flatMap(warning => [
      warningKey(warning),
      IMPLIED[warning.kind],
    ]),
  );
  return dayWarnings(after, limitHours).filter(
    warning => !had.has(warningKey(warning)),
  );
}
