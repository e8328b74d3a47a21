import type { FormatTime } from "@/domain/schedule/clockTime";
import { legMinutes } from "@/domain/schedule/legs";
import { legTo, type PlannedStop } from "@/domain/schedule/plan";
import type { TimeWarning, Warning } from "@/domain/schedule/warnings";
import { formatDuration } from "@/domain/wording";
import type { NextStop, Today } from "./today";

/** A smaller delay is not worth a remark. */
const NOTABLE_DELAY_MINUTES = 5;

export const formatMinutes = (minutes: number) => formatDuration(minutes * 60);

/** "Leave by" with its moment, or "Leave now" with none. */
export interface Cue {
  words: string;
  at?: number;
  /** "In 12 min", or "Planned for 13:00". */
  remark?: string;
}

/** What to do about the next stop. Once its time has passed, it only states the time: the traveler may be there. */
export function cueOf(
  { nowAt, rest, behindMinutes }: Today,
  { leg, leaveBy, arrivesAt }: NextStop,
  formatTime: FormatTime,
): Cue {
  if (nowAt < leaveBy)
    return {
      words: leg
        ? leg.departureTime
          ? "Departs at"
          : "Leave by"
        : "Starts at",
      at: leaveBy,
      remark: `In ${formatMinutes(leaveBy - nowAt)}`,
    };
  const isBehind = behindMinutes >= NOTABLE_DELAY_MINUTES;
  // The arrival may be on another zone's clock.
  const lastCall =
    leaveBy + (leg && leg.mode !== "typed" ? legMinutes(leg) : 0);
  if (leg?.departureTime && nowAt > lastCall)
    return { words: "Arrives at", at: arrivesAt };
  if (!leg || nowAt > lastCall)
    return { words: isBehind ? "Expected at" : "Planned for", at: arrivesAt };
  const remark =
    isBehind && leaveBy === rest.startsAt
      ? `Planned for ${formatTime(leaveBy - behindMinutes)}`
      : undefined;
  return { words: "Leave now", remark };
}

/** What a delay would cost, as a sentence. */
export function describeBreak(
  { rest }: Pick<Today, "rest">,
  warning: TimeWarning,
  formatTime: FormatTime,
): string {
  const index = rest.stops.findIndex(({ stop }) => stop.id === warning.stopId);
  const entry = rest.stops[index];
  const name = entry?.place.name;
  switch (warning.kind) {
    case "lateBooking":
      return `You would be ${formatMinutes(warning.minutes)} late for your booking at ${name}.`;
    case "lateDeparture": {
      const label = (entry ? legTo(rest, index) : rest.returnHome)?.label;
      const due = formatTime(warning.dueAt);
      return `You would be ${formatMinutes(warning.minutes)} late for ${label ? `${label} at ${due}` : `the ${due} departure`}.`;
    }
    case "closing": {
      const isShut = (entry?.visit.startsAt ?? 0) >= warning.closesAt;
      return `${name} closes at ${formatTime(warning.closesAt)}, ${isShut ? "before you would arrive" : `${formatMinutes(warning.minutes)} before your stay would end`}.`;
    }
    case "closed":
      return `${name} would be closed.`;
  }
}

/** Why an idea does not fit today, as a sentence. */
export function describeMisfit(
  { rest }: Pick<Today, "rest">,
  idea: PlannedStop,
  warning: Warning,
  formatTime: FormatTime,
): string {
  if ("meters" in warning) return "The day would be over the walking limit.";
  if ("seconds" in warning)
    return `The day would be ${formatDuration(Math.max(60, warning.seconds))} over your daily limit.`;
  if (warning.kind === "closing") {
    const { place } =
      rest.stops.find(({ stop }) => stop.id === warning.stopId) ?? idea;
    return `${place.name} closes at ${formatTime(warning.closesAt)}, too soon for the visit.`;
  }
  return warning.stopId === idea.stop.id
    ? warning.kind === "closed"
      ? "It is closed today."
      : "You would be late for its booking."
    : describeBreak({ rest }, warning, formatTime);
}
