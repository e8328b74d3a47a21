import {
  type NavigationContainerRefWithCurrent,
  StackActions,
} from "@react-navigation/native";
import { useStore } from "jotai";
import { useCallback, useEffect, useRef } from "react";
import { AppState } from "react-native";
import { receiveShare } from "@/actions/receiveShare";
import { retryWaitingLinks } from "@/actions/retryWaitingLinks";
import { takeNextShare } from "@/actions/takeNextShare";
import { counted } from "@/domain/wording";
import { useAction } from "@/hooks/useAction";
import { onSecondChance } from "@/services/connectivity/onSecondChance";
import { watchShares } from "@/services/shares/watchShares";
import { newLinksAtom } from "@/store/sharedPlaces";
import { showToast } from "@/ui/toast";
import type { StackParams } from "./routes";

/**
 * Stores what is shared in, and opens each new link in turn over whatever is
 * on screen. Call what it returns whenever the navigator's state changes.
 */
export function useShareInbox(
  navigator: NavigationContainerRefWithCurrent<StackParams>,
) {
  const store = useStore();
  const receive = useAction({ receiveShare });
  const takeNext = useAction({ takeNextShare });
  const retry = useAction({ retryWaitingLinks });
  const shownId = useRef<string>(undefined);

  const showNext = useCallback(() => {
    if (!navigator.isReady()) return;
    const openId = navigator
      .getRootState()
      ?.routes.map(
        ({ params }) => (params as StackParams["AddPlace"])?.keptLinkId,
      )
      .find(Boolean);
    const closedId = shownId.current;
    shownId.current = openId;
    if (openId || store.get(newLinksAtom).length === 0) return;
    const { nextId, waitingCount } = takeNext(closedId);
    if (waitingCount)
      showToast(
        `${counted(waitingCount, "link")} kept for later, on the Places tab`,
      );
    // A browser tab in the background leaves the link to the tab that got it.
    if (nextId && AppState.currentState !== "background")
      navigator.dispatch(StackActions.push("AddPlace", { keptLinkId: nextId }));
  }, [navigator, store, takeNext]);

  useEffect(() => {
    void retry();
    const stops = [
      onSecondChance(retry),
      onSecondChance(showNext),
      // The screen that stored the links gets to close itself first.
      store.sub(newLinksAtom, () => setTimeout(showNext)),
      watchShares(async text => {
        const { isSettled, refusal } = await receive(text);
        if (refusal) showToast(refusal);
        return isSettled;
      }),
    ];
    return () => {
      for (const stop of stops) stop();
    };
  }, [store, receive, retry, showNext]);

  return showNext;
}
