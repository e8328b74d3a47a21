import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import type { Spot } from "@/domain/shares/exactSpot";
import {
  findingOfShare,
  salvageShare,
  withSpot,
} from "@/domain/shares/findingOfShare";
import type { KeptLink } from "@/domain/shares/schema";
import type { SharedPlace } from "@/domain/shares/sharedPlace";
import { useLatestAnswer } from "@/hooks/useLatestAnswer";
import type { FormControl } from "@/screens/addPlace/usePlaceForm";
import { onSecondChance } from "@/services/connectivity/onSecondChance";
import {
  findKeptPlace,
  findSharedPlace,
} from "@/services/shares/findSharedPlace";
import { retriedLinksAtom } from "@/store/sharedPlaces";

const TYPING_DELAY_MS = 150;

/**
 * Reads the link in the box, if `text` is one, and puts its place in the form.
 * `kept` is the stored link that the form is for, which `isAsShared` says is still in the box.
 */
export function useLink(
  { dispatch }: FormControl,
  text: string,
  kept: KeptLink | undefined,
  isAsShared: boolean,
) {
  const retried = useAtomValue(retriedLinksAtom);
  /** The answer whose place is in the form. */
  const [filled, setFilled] = useState<SharedPlace>();
  const [settled, setSettled] = useState<{ read?: SharedPlace; spot: Spot }>();
  const { answer: read, askAgain } = useLatestAnswer(
    text,
    isAsShared ? 0 : TYPING_DELAY_MS,
    async question => {
      if (!kept || !isAsShared) return findSharedPlace(question);
      const known = retried.get(kept.id);
      return known && !known.failure && !known.requestFailure
        ? known
        : findKeptPlace(kept);
    },
  );
  const answer = useMemo(
    () =>
      read && settled?.read === read ? withSpot(read, settled.spot) : read,
    [read, settled],
  );

  const take = useEffectEvent(() => {
    if (!answer || answer.failure) return;
    dispatch({ type: "link", link: findingOfShare(answer, kept) });
    setFilled(answer);
  });
  useEffect(() => void (answer && take()), [answer]);

  const retry = useEffectEvent(() => {
    if (read?.failure && read.requestFailure) askAgain();
  });
  useEffect(() => onSecondChance(() => retry()), []);

  return {
    answer,
    filled,
    /** The form must not be shown, since it is not about this link yet. */
    isPending: text !== "" && (!answer || answer !== filled),
    askAgain,
    /** Takes the exact spot that the map app's own page gave. */
    settle: (spot: Spot) => setSettled({ read, spot }),
    /** Leaves an unreadable link for the form, with nothing of any link before it. */
    giveUp() {
      dispatch({
        type: "link",
        link: findingOfShare(salvageShare(text, answer), kept),
      });
      setFilled(undefined);
    },
  };
}
export type LinkState = ReturnType<typeof useLink>;
