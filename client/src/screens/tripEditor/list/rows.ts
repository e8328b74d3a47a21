import type { Leg } from "@/domain/schedule/legs";
import type { PlannedDay, PlannedStop, TripPlan } from "@/domain/schedule/plan";
import { limitWarnings } from "@/domain/schedule/warnings";
import type { TripStop } from "@/domain/trips/schema";

type Content =
  | { kind: "water" | "above" | "below" | "empty" | "footer" }
  | { kind: "header" | "warnings" | "you"; day?: PlannedDay }
  | { kind: "stop"; entry: PlannedStop }
  | { kind: "leg" | "transfer" | "return"; leg: Leg; arriving?: TripStop };

export type Row = Content & {
  key: string;
  /** Its day, or null for the backup list. */
  list: number | null;
};

/** What a row is taken to measure until one like it has been drawn. */
export const USUAL_HEIGHTS: Record<Row["kind"], number> = {
  water: 70,
  header: 68,
  warnings: 110,
  you: 44,
  above: 6,
  below: 6,
  transfer: 44,
  stop: 52,
  leg: 44,
  return: 44,
  empty: 60,
  footer: 61,
};

/** Rows of one size share a key for their height. Those that may wrap do not. */
export const sizeKey = ({ kind, key, list }: Row) =>
  kind === "warnings" ||
  kind === "transfer" ||
  kind === "return" ||
  (list === null && kind !== "stop")
    ? key
    : kind;

export const isInCard = ({ kind }: Row) =>
  kind !== "water" && kind !== "header" && kind !== "warnings";

/** The whole editor as one flat list, so that only what is in view is drawn. */
export function buildRows(
  plan: TripPlan,
  limitHours: number,
  hasWater: boolean,
  locatedDay?: number,
): Row[] {
  const rows: Row[] = hasWater
    ? [{ kind: "water", key: "water", list: 0 }]
    : [];
  for (const day of [...plan.days, undefined]) {
    const list = day?.dayIndex ?? null;
    const stops = day?.stops ?? plan.backup;
    const add = (content: Content) =>
      rows.push({ ...content, key: `${content.kind} ${list}`, list });
    add({ kind: "header", day });
    if (day && limitWarnings(day, limitHours).length > 0)
      add({ kind: "warnings", day });
    if (day?.transfer)
      add({ kind: "transfer", leg: day.transfer, arriving: stops[0]?.stop });
    if (list === locatedDay && stops.length > 0) add({ kind: "you", day });
    if (stops.length > 0) add({ kind: "above" });
    for (const entry of stops) {
      const { stop } = entry;
      const arrival = day?.stops[stop.position]?.arrival;
      if (arrival)
        rows.push({
          kind: "leg",
          key: `to ${stop.id}`,
          list,
          leg: arrival,
          arriving: stop,
        });
      rows.push({ kind: "stop", key: stop.id, list, entry });
    }
    add({ kind: stops.length > 0 ? "below" : "empty" });
    if (day?.returnHome) add({ kind: "return", leg: day.returnHome });
    add({ kind: "footer" });
  }
  return rows;
}
