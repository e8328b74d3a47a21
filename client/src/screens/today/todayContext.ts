import { createContext, use } from "react";
import type { RoutePart } from "@/domain/map/routeParts";
import type { Place } from "@/domain/places/schema";
import type { Leg } from "@/domain/schedule/legs";
import type { PlannedStop } from "@/domain/schedule/plan";
import type { Today } from "@/domain/trips/today";
import type { DeviceClock } from "@/hooks/useDeviceClock";

export type OpenSheet =
  | { kind: "menu" | "route" | "share" }
  | { kind: "stop"; entry: PlannedStop; leg?: Leg }
  | { kind: "directions"; part: RoutePart };

/** What every part of the Today screen reads and does. */
interface TodayTools {
  today: Today;
  clock: DeviceClock;
  /** Opens a sheet, or closes the open one. */
  show: (sheet?: OpenSheet) => void;
  setDone: (entry: PlannedStop, isDone: boolean) => void;
  openDirections: (place: Place, arriving?: Leg) => void;
  openReplan: () => void;
}

export const TodayContext = createContext<TodayTools | undefined>(undefined);

export function useTodayTools(): TodayTools {
  const tools = use(TodayContext);
  if (!tools) throw new Error("This belongs inside the Today screen");
  return tools;
}
