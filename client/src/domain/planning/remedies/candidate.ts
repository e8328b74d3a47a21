import type { Change } from "@/domain/data/change";
import type { FormatTime } from "@/domain/schedule/clockTime";
import type { Fixing } from "@/domain/schedule/fixedStops";
import type { PlannedDay, PlannedStop, TripPlan } from "@/domain/schedule/plan";
import type { Warning } from "@/domain/schedule/warnings";
import { abridge } from "@/domain/wording";

const LONGEST_NAME = 28;

/** A stop as a button names it. */
export const shortName = ({ place }: PlannedStop) =>
  abridge(place.name, LONGEST_NAME);

/** A warning, and all that its remedies are worked out from. */
export interface Trouble {
  plan: TripPlan;
  day: PlannedDay;
  warning: Warning;
  limitHours: number;
  fixings: ReadonlyMap<string, Fixing>;
  firstOpenDay: number;
  formatTime: FormatTime;
}

/** A change that may clear a warning. It is offered only once the evaluator agrees. */
export interface Candidate {
  label: string;
  notice: string;
  detail?: string;
  revised: TripPlan;
  /** What it changes on the trip itself, besides its stops. */
  tripChange?: Change;
}

/** The stops that come before a warning about time, or all of them for one about a limit. */
export function stopsLeadingTo({ day, warning }: Trouble) {
  const stopId = "stopId" in warning ? warning.stopId : undefined;
  const index = day.stops.findIndex(({ stop }) => stop.id === stopId);
  return index < 0 ? day.stops : day.stops.slice(0, index);
}
