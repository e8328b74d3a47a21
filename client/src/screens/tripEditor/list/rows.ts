import { reasonNeverFilled } from "@/domain/planning/leftOut";
import type { TimedLeg, Visit } from "@/domain/schedule/clock";
import {
  hotelOf,
  legTo,
  type PlannedDay,
  type PlannedStop,
  type TripPlan,
} from "@/domain/schedule/plan";
import {
  limitWarnings,
  timeWarnings,
  type Warning,
  warningKey,
} from "@/domain/schedule/warnings";
import type { TripStop } from "@/domain/trips/schema";
import { keepFiguresWhole } from "@/domain/wording";
import type { DeviceClock } from "@/hooks/useDeviceClock";
import { space, TOUCH_TARGET } from "@/ui/tokens/spacing";
import { typeScale } from "@/ui/tokens/type";
import type { Columns } from "./columns";
import { lineCount } from "./lineCount";
import { stopDetail } from "./stopDetail";

/** The line from one stop's number down to the next. A walk's is dotted. */
export type Thread = "solid" | "dotted";

export interface StopContent {
  kind: "stop";
  entry: PlannedStop;
  /** Absent on the backup list. */
  visit?: Visit;
  isNight: boolean;
  canTick: boolean;
  detail: string;
  lines: number;
  detailLines: number;
}

export interface LegContent {
  kind: "leg" | "transfer" | "return";
  leg: TimedLeg;
  arriving?: TripStop;
}

type Content =
  | { kind: "water" | "fillOffer" | "above" | "below" | "empty" | "footer" }
  | { kind: "header"; day?: PlannedDay; hasSecondLine: boolean }
  | { kind: "you"; day: PlannedDay }
  | { kind: "tripNote" | "dayNote"; note: string }
  | { kind: "stopNote"; note: string; lines: number; thread?: Thread }
  | { kind: "free"; from: number; minutes: number; thread?: Thread }
  | { kind: "limitWarning" | "timeWarning"; day: PlannedDay; warning: Warning }
  | StopContent
  | LegContent;

export type Row = Content & {
  key: string;
  /** Its day, or null for the backup list. */
  list: number | null;
};

export const threadOf = (leg?: TimedLeg): Thread | undefined =>
  leg && (leg.mode === "walk" ? "dotted" : "solid");

export interface RowOptions {
  limitHours: number;
  columns: Columns;
  clock: DeviceClock;
  hasWater: boolean;
  today?: number;
  locatedDay?: number;
}

const MOST_LINES = { name: 3, detail: 4, note: 2 };
/** "Stay 10 h 30 min" needs this width to stay on one line. */
const LONGEST_STAY = 115;

type AddRow = (content: Content, key?: string) => void;

function addStop(
  add: AddRow,
  content: Omit<StopContent, "kind" | "detail" | "lines" | "detailLines">,
  { columns, clock }: RowOptions,
  thread?: Thread,
) {
  const { stop, place } = content.entry;
  const { subheading, meta } = typeScale;
  // The backup list has no times, and a day under way has ticks.
  const name =
    columns.name +
    (content.visit ? 0 : (columns.time - space.sm) / columns.fontScale);
  const room = name - (content.canTick ? TOUCH_TARGET / columns.fontScale : 0);
  const mark = place.isPinApproximate ? "Approximate · " : "";
  const linesOf = (text: string) =>
    lineCount(mark + text, meta.fontSize, room, MOST_LINES.detail);
  const words = stopDetail(content, clock);
  const detail =
    room >= LONGEST_STAY && linesOf(words) > 1
      ? keepFiguresWhole(words)
      : words;
  const lines = lineCount(
    place.name,
    subheading.fontSize,
    room,
    MOST_LINES.name,
  );
  const detailLines = linesOf(detail);
  add({ kind: "stop", detail, lines, detailLines, ...content }, stop.id);
  const { note } = stop;
  if (!note) return;
  const noteLines = lineCount(note, meta.fontSize, name, MOST_LINES.note);
  add({ kind: "stopNote", note, lines: noteLines, thread }, `note ${stop.id}`);
}

/** The rows inside a day's card, down to its footer. */
function addDay(add: AddRow, day: PlannedDay, options: RowOptions) {
  const { stops, dayIndex } = day;
  const warnings = timeWarnings(day);
  const addWarnings = (stopId: string | undefined, isOfLeg: boolean) => {
    for (const warning of warnings)
      if (
        warning.stopId === stopId &&
        (warning.kind === "lateDeparture") === isOfLeg
      )
        add(
          { kind: "timeWarning", day, warning },
          `${warningKey(warning)} ${dayIndex}`,
        );
  };
  function addLeg(content: LegContent) {
    const { kind, leg, arriving } = content;
    const key = `${kind} ${arriving?.id}`;
    const minutes = leg.freeMinutes;
    const thread = kind === "leg" ? threadOf(leg) : undefined;
    if (minutes > 0)
      add(
        { kind: "free", from: leg.leavesAt - minutes, minutes, thread },
        `wait for ${key}`,
      );
    add(content, key);
    addWarnings(arriving?.id, true);
  }

  if (day.transfer)
    addLeg({ kind: "transfer", leg: day.transfer, arriving: stops[0]?.stop });
  if (dayIndex === options.locatedDay && stops.length > 0)
    add({ kind: "you", day });
  if (stops.length > 0) add({ kind: "above" });
  const hotel = hotelOf(stops);
  const hasBegun = dayIndex <= (options.today ?? -1);
  stops.forEach((entry, index) => {
    const { stop, arrival, visit } = entry;
    const isNight = entry === hotel;
    const staysPut = isNight && arrival?.meters === 0 && arrival.seconds === 0;
    if (arrival && !staysPut)
      addLeg({ kind: "leg", leg: arrival, arriving: stop });
    const minutes = visit.startsAt - visit.arrivesAt;
    const thread = threadOf(arrival);
    if (minutes > 0)
      add(
        { kind: "free", from: visit.arrivesAt, minutes, thread },
        `wait for ${stop.id}`,
      );
    const canTick = stop.doneAt !== undefined || (hasBegun && !isNight);
    addStop(
      add,
      { entry, visit, isNight, canTick },
      options,
      threadOf(legTo(day, index + 1)),
    );
    addWarnings(stop.id, false);
  });
  add({ kind: stops.length > 0 ? "below" : "empty" });
  if (day.returnHome) addLeg({ kind: "return", leg: day.returnHome });
}

/** With fewer days, the backup list and its own button are in view. */
const LEAST_DAYS_FOR_OFFER = 3;

/** Whether all of a trip's sights are still on its backup list. */
function awaitsFilling({ days, backup, home }: TripPlan) {
  const isSight = (entry: PlannedStop) => !reasonNeverFilled(entry, home);
  return (
    days.length >= LEAST_DAYS_FOR_OFFER &&
    !days.some(day =>
      day.stops.some(entry => entry.stop.doneAt || isSight(entry)),
    ) &&
    backup.some(isSight)
  );
}

/** The whole editor as one flat list, so that only what is in view is drawn. */
export function buildRows(plan: TripPlan, options: RowOptions): Row[] {
  const { trip, backup } = plan;
  const rows: Row[] = [];
  let list: number | null = 0;
  const add: AddRow = (content, key = `${content.kind} ${list}`) => {
    rows.push(Object.assign(content, { key, list }));
  };

  if (trip.note) add({ kind: "tripNote", note: trip.note });
  if (awaitsFilling(plan)) add({ kind: "fillOffer" });
  if (options.hasWater) add({ kind: "water" });
  for (const day of plan.days) {
    list = day.dayIndex;
    const { title, note, startTime } = trip.days?.[list] ?? {};
    const hasSecondLine =
      day.stops.length > 0 || !!(day.returnHome || title || startTime);
    add({ kind: "header", day, hasSecondLine });
    if (note) add({ kind: "dayNote", note });
    for (const warning of limitWarnings(day, options.limitHours))
      add({ kind: "limitWarning", day, warning }, `${warning.kind} of ${list}`);
    addDay(add, day, options);
    add({ kind: "footer" });
  }

  list = null;
  add({ kind: "header", hasSecondLine: false });
  if (backup.length > 0) add({ kind: "above" });
  for (const entry of backup)
    addStop(add, { entry, isNight: false, canTick: false }, options);
  add({ kind: backup.length > 0 ? "below" : "empty" });
  add({ kind: "footer" });
  return rows;
}
