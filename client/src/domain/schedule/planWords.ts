import {
  formatDistance,
  formatDuration,
  joinDetails,
  markEstimate,
} from "@/domain/wording";
import type { TimedLeg } from "./clock";
import { type Leg, legMinutes } from "./legs";
import type { PlannedStop } from "./plan";

export const MODE_NAMES: Record<Leg["mode"], string> = {
  walk: "Walk",
  transit: "Transit",
  drive: "Drive",
  typed: "Train or flight",
};

export const formatLegTime = (leg: Leg) =>
  markEstimate(formatDuration(leg.seconds), leg.isEstimate);

/** "clocks +1 h", for a leg that ends on another clock than it began. */
export function describeClockShift(leg: TimedLeg): string | undefined {
  const shift = leg.arrivesAt - leg.leavesAt - legMinutes(leg);
  if (shift === 0) return undefined;
  return `clocks ${shift > 0 ? "+" : "−"}${formatDuration(Math.abs(shift) * 60)}`;
}

/** "Walk ≈ 15 min" and "1.1 km", or "Nozomi 21" and "2 h 20 min". */
export function describeLeg(leg: TimedLeg): { lead: string; detail: string } {
  const clocks = describeClockShift(leg);
  return leg.label
    ? { lead: leg.label, detail: joinDetails(formatLegTime(leg), clocks) }
    : {
        lead: `${MODE_NAMES[leg.mode]} ${formatLegTime(leg)}`,
        detail: joinDetails(formatDistance(leg.meters), clocks),
      };
}

export const transferTitle = (leg: Leg) => `From ${leg.from.name}`;
export const returnTitle = (leg: Leg) => `Going home: ${leg.to.name}`;

/** A typed leg within a sentence. */
export const typedLegName = (leg: Leg) =>
  leg.label ?? `The train or flight to ${leg.to.name}`;

/** "Stay 1 h", or "Sleep here" for the night's hotel. */
export function describeStay({ stop }: PlannedStop, isNight: boolean): string {
  const stay = `Stay ${formatDuration(stop.dwellMinutes * 60)}`;
  if (!isNight) return stay;
  return stop.dwellMinutes > 0 ? `Sleep here · ${stay}` : "Sleep here";
}
