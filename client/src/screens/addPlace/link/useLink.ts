import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent, useState } from "react";
import { fitName } from "@/domain/places/form/draft";
import { type Finding, findingOfHit } from "@/domain/places/form/finding";
import { useLatestAnswer } from "@/hooks/useLatestAnswer";
import type { FormControl } from "@/screens/addPlace/usePlaceForm";
import {
  findSharedPlace,
  type SharedPlace,
} from "@/services/shares/findSharedPlace";
import { retriedLinksAtom } from "@/store/sharedPlaces";

const TYPING_DELAY_MS = 150;

function findingOfShare(shared: SharedPlace): Finding {
  const { name, address, url, point, best, isApproximate } = shared;
  return {
    ...(best && findingOfHit(best)),
    ...(name && fitName(name)),
    ...(address && { address }),
    point: point && { lat: point.lat, lng: point.lng },
    sourceUrl: url,
    isPinApproximate: isApproximate,
  };
}

/** Reads the link in the box, if `text` is one, and puts its place in the form. */
export function useLink(
  { dispatch }: FormControl,
  text: string,
  isTyped: boolean,
) {
  const retried = useAtomValue(retriedLinksAtom);
  /** The answer whose place is in the form. */
  const [filled, setFilled] = useState<SharedPlace>();
  const { answer, askAgain } = useLatestAnswer(
    text,
    isTyped ? TYPING_DELAY_MS : 0,
    async question => retried.get(question) ?? findSharedPlace(question),
  );

  const take = useEffectEvent(() => {
    if (!answer || answer.failure) return;
    dispatch({ type: "link", link: findingOfShare(answer) });
    setFilled(answer);
  });
  useEffect(() => void (answer && take()), [answer]);

  /** Leaves an unreadable link for the form, with nothing of any link before it. */
  function giveUp() {
    const url = answer?.isOffline ? answer.url : undefined;
    dispatch({ type: "link", link: findingOfShare({ ...answer, url }) });
    setFilled(undefined);
  }

  return {
    answer,
    filled,
    /** The form must not be shown, since it is not about this link yet. */
    isPending: text !== "" && (!answer || answer !== filled),
    askAgain,
    giveUp,
  };
}
export type LinkState = ReturnType<typeof useLink>;
