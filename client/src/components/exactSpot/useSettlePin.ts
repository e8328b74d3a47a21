import { settlePin } from "@/actions/settlePin";
import type { Place } from "@/domain/places/schema";
import type { Spot } from "@/domain/shares/exactSpot";
import { useAction } from "@/hooks/useAction";
import { announceCommit } from "@/hooks/useCommit";

/** Makes a saved place's pin exact, and says so with Undo. */
export function useSettlePin() {
  const settle = useAction({ settlePin });
  return async ({ id, name }: Place, spot: Spot, isByHand = false) =>
    announceCommit(await settle(id, spot, { isByHand }), {
      notice: `${name} has its exact pin`,
    });
}
