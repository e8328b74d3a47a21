import { createContext, use } from "react";
import type { Change } from "@/domain/data/change";
import type { Place } from "@/domain/places/schema";
import type { LeftOut } from "@/domain/planning/leftOut";
import type { LegAt, TripPlan } from "@/domain/schedule/plan";
import type { DeviceClock } from "@/hooks/useDeviceClock";
import type { CommitResult } from "@/store/dataStore";
import type { DayMove } from "./dayMoves";
import type { Columns } from "./list/columns";

export type OpenSheet =
  | { kind: "menu" | "share" | "details" | "home" | "delete" }
  | { kind: "day" | "editDay" | "swapDay" | "moveDay"; dayIndex: number }
  | { kind: "confirmDays"; move: DayMove }
  | { kind: "add"; dayIndex: number | null }
  | { kind: "route"; dayIndex?: number }
  | { kind: "sleep"; dayIndex: number; place?: Place }
  | { kind: "stop" | "move"; stopId: string }
  | { kind: "leftOut"; leftOut: LeftOut[]; hasFilled: boolean }
  | ({ kind: "leg" } & LegAt);

/** What every part of the editor reads and can do. */
export interface Editor {
  plan: TripPlan;
  limitHours: number;
  clock: DeviceClock;
  columns: Columns;
  /** The day that the trip has reached, if it is under way. */
  today?: number;
  /** Commits a change that can be undone, and says what it did. */
  edit: (change: Change, notice: string) => void;
  /** The same for what an action has committed. */
  announce: (result: CommitResult, notice: string) => void;
  lastEdit?: { notice: string; undo: () => void };
  /** With no sheet, it closes the open one. */
  show: (sheet?: OpenSheet) => void;
  /** The day being optimized, or "fill". */
  busyWith?: number | "fill";
  optimize: (dayIndex: number) => void;
  fill: () => void;
  /** Clears the days of all that is not fixed, and fills them. */
  fillAfresh: () => void;
  /** The first day that Fill days last changed. The list jumps there. */
  filled?: { dayIndex: number };
  /** The day that shows the way from the user's position. */
  locatedDay?: number;
  locate: (dayIndex: number) => void;
  position?: { lat: number; lng: number };
}

export const EditorContext = createContext<Editor | undefined>(undefined);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error("This belongs inside the Trip Editor.");
  return editor;
}
