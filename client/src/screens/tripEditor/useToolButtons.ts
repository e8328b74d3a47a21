import { useRef, useState } from "react";
import { fillTrip } from "@/actions/fillTrip";
import { optimizeOrder } from "@/actions/optimizeOrder";
import type { LeftOut } from "@/domain/planning/leftOut";
import { useAction } from "@/hooks/useAction";
import { showToast } from "@/ui/toast";
import type { Editor } from "./editor";

/** Which tool's button is busy, and the showing of what came of it. */
export function useToolButtons(
  tripId: string,
  { announce, show, clock }: Pick<Editor, "announce" | "show" | "clock">,
): Pick<Editor, "busyWith" | "optimize" | "fill" | "fillAfresh" | "filled"> {
  const runFill = useAction({ fillTrip });
  const runOptimize = useAction({ optimizeOrder });
  const [busyWith, setBusyWith] = useState<Editor["busyWith"]>();
  const [filled, setFilled] = useState<Editor["filled"]>();
  const isBusy = useRef(false);

  function whileBusy(tool: Editor["busyWith"], work: () => Promise<void>) {
    if (isBusy.current) return;
    isBusy.current = true;
    setBusyWith(tool);
    void work().finally(() => {
      isBusy.current = false;
      setBusyWith(undefined);
    });
  }

  const optimize = (dayIndex: number) =>
    whileBusy(dayIndex, async () => {
      const { result, notice } = await runOptimize(
        tripId,
        dayIndex,
        clock.formatTime,
      );
      if (result) announce(result, notice);
      else showToast(notice);
    });

  const filling = (isAfresh: boolean) => () =>
    whileBusy("fill", async () => {
      const {
        result,
        notice,
        firstFilledDay,
        leftOut = [],
      } = await runFill(tripId, isAfresh);
      if (result) announce(result, notice);
      else if (leftOut.length === 0) showToast(notice);
      if (result?.ok === false) return;
      if (firstFilledDay !== undefined) setFilled({ dayIndex: firstFilledDay });
      // A hotel or home that stays on the backup list is no news, unless nothing else happened.
      const isNews = ({ reason }: LeftOut) =>
        reason !== "notSight" && reason !== "home";
      if (leftOut.some(idea => !result || isNews(idea)))
        show({ kind: "leftOut", leftOut, hasFilled: !!result });
    });

  return {
    busyWith,
    optimize,
    fill: filling(false),
    fillAfresh: filling(true),
    filled,
  };
}
