import {
  type NavigationContainerRefWithCurrent,
  StackActions,
} from "@react-navigation/native";
import { MAX_SHARED_TEXT_LENGTH } from "@saved-places/common/wire/links";
import { useAtomValue, useStore } from "jotai";
import { useCallback, useEffect, useRef } from "react";
import { AppState } from "react-native";
import { removeKeptLink, storeLinks } from "@/domain/shares/keptLinks";
import { formatCount } from "@/domain/wording";
import { useCommit } from "@/hooks/useCommit";
import { onSecondChance } from "@/services/connectivity/onSecondChance";
import { watchShares } from "@/services/shares/watchShares";
import { dataStoreAtom } from "@/store/connection";
import { newLinksAtom, retryLinksAtom } from "@/store/sharedPlaces";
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
  const commit = useCommit();
  const { flush } = useAtomValue(dataStoreAtom);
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
    if (openId) return;
    const links = store.get(newLinksAtom);
    // Closing a new link's form, unsaved and not kept, lets the link go.
    if (links.some(link => link.id === closedId))
      return void commit(removeKeptLink(closedId));
    // A browser tab in the background leaves the link to the tab that got it.
    if (links[0] && AppState.currentState !== "background")
      navigator.dispatch(
        StackActions.push("AddPlace", { keptLinkId: links[0].id }),
      );
  }, [navigator, store, commit]);

  useEffect(() => {
    const retry = () => void store.set(retryLinksAtom);
    retry();
    const stops = [
      onSecondChance(retry),
      onSecondChance(showNext),
      store.sub(newLinksAtom, showNext),
      watchShares(async text => {
        if (text.length <= MAX_SHARED_TEXT_LENGTH)
          return commit(storeLinks(text, "now")).ok && flush();
        showToast(
          `Couldn't read this share: it is over ${formatCount(MAX_SHARED_TEXT_LENGTH)} characters.`,
        );
        return true;
      }),
    ];
    return () => {
      for (const stop of stops) stop();
    };
  }, [store, commit, flush, showNext]);

  return showNext;
}
