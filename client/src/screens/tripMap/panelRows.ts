import type { TimedLeg } from "@/domain/schedule/clock";
import {
  hotelOf,
  type PlannedDay,
  type TimedStop,
} from "@/domain/schedule/plan";

export type PanelRow = { key: string; dayIndex: number } & (
  | { kind: "stop"; entry: TimedStop; isNight: boolean }
  | { kind: "transfer" | "return"; leg: TimedLeg }
);

/** A day as the map lists it: its transfer, its stops and the way home. */
export function panelRows(day: PlannedDay): PanelRow[] {
  const { dayIndex, stops } = day;
  const legRow = (kind: "transfer" | "return", leg?: TimedLeg) =>
    leg ? [{ kind, key: `${kind} ${dayIndex}`, dayIndex, leg }] : [];
  return [
    ...legRow("transfer", day.transfer),
    ...stops.map(entry => ({
      kind: "stop" as const,
      key: entry.stop.id,
      dayIndex,
      entry,
      isNight: entry === hotelOf(stops),
    })),
    ...legRow("return", day.returnHome),
  ];
}
