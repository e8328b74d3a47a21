import { useState } from "react";
import { lastTicked } from "@/domain/schedule/restOfDay";
import type { Today } from "@/domain/trips/today";

/** The preview opens by itself when a tick's delay breaks something. The user's own choice holds until the next tick. */
export function useReplanOffer({ day, rest, brokenByDelay }: Today) {
  const tick = lastTicked(day)?.stop.id;
  const [choice, setChoice] = useState<{ tick?: string; isOpen: boolean }>();
  const isWanted =
    choice && choice.tick === tick ? choice.isOpen : brokenByDelay.length > 0;
  return {
    isOpen: isWanted && rest.stops.length > 0,
    open: () => setChoice({ tick, isOpen: true }),
    close: () => setChoice({ tick, isOpen: false }),
  };
}
