import { useEffect, useRef, useState, useSyncExternalStore } from "react";
import { useSharedValue } from "react-native-reanimated";
import type { PlannedStop } from "@/domain/schedule/plan";
import {
  type Layout,
  type Slot,
  slotAt,
} from "@/screens/tripEditor/list/rowLayout";
import { feel } from "@/services/haptics";

/** Auto-scroll starts this near an edge, once the finger has moved towards it. */
const EDGE = 72;
const LEAST_TRAVEL = 12;
const POINTS_PER_MS = 0.55;
/** Holding at the edge speeds it up, so that a long trip can be crossed. */
const SPEED_UP_MS = 1_500;
const MOST_SPEED_UP = 6;
const LONGEST_FRAME_MS = 50;

export interface Viewport {
  /** Where in the rows the visible part starts, and how high it is. */
  top: number;
  height: number;
}

export interface DragHandlers {
  start(stopId: string): void;
  /** How far the finger is below where it came down. */
  move(travel: number): void;
  end(isDropped: boolean): void;
}

interface Surface {
  layout: Layout;
  viewport: () => Viewport;
  scrollTo: (top: number) => void;
  onDrop: (entry: PlannedStop, slot: Slot) => void;
}

interface Held {
  entry: PlannedStop;
  slot: Slot;
  height: number;
  startMiddle: number;
  travel: number;
}

export function useStopDrag(surface: Surface) {
  const latest = useRef(surface);
  useEffect(() => {
    latest.current = surface;
  });
  /** The lifted row's top, within the visible part. */
  const liftedTop = useSharedValue(0);

  const [{ handlers, subscribe, getHeld }] = useState(() => {
    let held: Held | undefined;
    let frame = 0;
    let redraw: (() => void) | undefined;

    function aim() {
      if (!held) return;
      const { top, height } = latest.current.viewport();
      const middle = Math.max(
        0,
        Math.min(height, held.startMiddle + held.travel),
      );
      liftedTop.value = middle - held.height / 2;
      const slot = slotAt(latest.current.layout, top + middle, held.entry.stop);
      if (slot.top === held.slot.top && slot.dayIndex === held.slot.dayIndex)
        return;
      feel("tick");
      held = { ...held, slot };
      redraw?.();
    }

    function autoScroll(last: number, heldMs: number) {
      frame = requestAnimationFrame(() => {
        if (!held) return;
        const { top, height } = latest.current.viewport();
        const middle = held.startMiddle + held.travel;
        const up = held.travel < -LEAST_TRAVEL ? Math.max(0, EDGE - middle) : 0;
        const down =
          held.travel > LEAST_TRAVEL ? Math.max(0, middle - height + EDGE) : 0;
        const pull = Math.max(-1, Math.min(1, (down - up) / EDGE));
        const ms = Math.min(LONGEST_FRAME_MS, performance.now() - last);
        const speed =
          POINTS_PER_MS * Math.min(MOST_SPEED_UP, 1 + heldMs / SPEED_UP_MS);
        if (pull !== 0) latest.current.scrollTo(top + pull * speed * ms);
        aim();
        autoScroll(performance.now(), pull === 0 ? 0 : heldMs + ms);
      });
    }

    const handlers: DragHandlers = {
      start(stopId) {
        const placed = latest.current.layout.rows.find(
          ({ row }) => row.key === stopId,
        );
        if (held || placed?.row.kind !== "stop") return;
        const { entry } = placed.row;
        const { top, bottom } = placed;
        const { dayIndex, position } = entry.stop;
        const startMiddle = (top + bottom) / 2 - latest.current.viewport().top;
        held = {
          entry,
          slot: { dayIndex, position, top, bottom },
          height: bottom - top,
          startMiddle,
          travel: 0,
        };
        feel("lift");
        redraw?.();
        aim();
        autoScroll(performance.now(), 0);
      },
      move(travel) {
        if (held) held.travel = travel;
        aim();
      },
      end(isDropped) {
        cancelAnimationFrame(frame);
        const dropped = held;
        held = undefined;
        redraw?.();
        if (!dropped || !isDropped) return;
        feel("lift");
        latest.current.onDrop(dropped.entry, dropped.slot);
      },
    };
    return {
      handlers,
      getHeld: () => held,
      subscribe(listener: () => void) {
        redraw = listener;
        return () => handlers.end(false);
      },
    };
  });
  // Unlike state, a store is drawn before the next event, so even a slow device
  // drops on the slot that it shows.
  const drag = useSyncExternalStore(subscribe, getHeld);

  return { drag, liftedTop, handlers };
}
