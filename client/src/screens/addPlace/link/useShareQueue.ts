import { useNavigation } from "@react-navigation/native";
import { findLinks } from "@saved-places/common/links/findLinks";
import { MAX_SHARED_TEXT_LENGTH } from "@saved-places/common/wire/links";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { type Change, inOneStep } from "@/domain/data/change";
import {
  letWait,
  removeKeptLink,
  sharedTextOf,
  storeLinks,
} from "@/domain/shares/keptLinks";
import { useCommit } from "@/hooks/useCommit";
import { keptLinksAtom } from "@/store/atoms";
import { showToast } from "@/ui/toast";

export const holdsSeveralLinks = (text: string) =>
  text.length <= MAX_SHARED_TEXT_LENGTH && findLinks(text).length > 1;

/** The stored link that this form was opened for, and those that wait behind it. */
export function useShareQueue(keptLinkId?: string) {
  const navigation = useNavigation();
  const commit = useCommit();
  const links = useAtomValue(keptLinksAtom);
  const [kept] = useState(links.find(link => link.id === keptLinkId));

  function leaveWith(change: Change, notice?: string) {
    const { ok } = commit(change, { notice });
    if (ok) navigation.goBack();
    return ok;
  }

  return {
    kept,
    queued: kept
      ? links.filter(link => link.isNew && link.id !== kept.id).length
      : 0,
    /** Each link then opens in a form of its own. */
    openInTurn: (text: string) =>
      leaveWith(inOneStep(removeKeptLink(kept?.id), storeLinks(text, "now"))),
    /** It waits on Places, and the next link opens. */
    keepForLater(text = "") {
      const isStored = kept && text === sharedTextOf(kept).trim();
      const changes = [
        ...(kept ? [letWait(kept.id)] : []),
        ...(isStored ? [] : [storeLinks(text, "later")]),
      ];
      if (leaveWith(inOneStep(...changes)))
        showToast("Kept for later, on the Places tab");
    },
    remove: kept && (() => leaveWith(removeKeptLink(kept.id), "Link removed")),
  };
}
