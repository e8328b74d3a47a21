import { useNavigation } from "@react-navigation/native";
import { findLinks } from "@saved-places/common/links/findLinks";
import { MAX_SHARED_TEXT_LENGTH } from "@saved-places/common/wire/links";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { type Change, inOneStep } from "@/domain/data/change";
import { removeKeptLink, storeLinks } from "@/domain/shares/keptLinks";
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
  return {
    kept,
    queued: kept
      ? links.filter(link => link.isNew && link.id !== kept.id).length
      : 0,
    /** Each link then opens in a form of its own. */
    openInTurn(text: string) {
      const change = inOneStep(
        removeKeptLink(kept?.id),
        storeLinks(text, "now"),
      );
      if (commit(change).ok) navigation.goBack();
    },
    keepForLater(text: string, ...others: Change[]) {
      if (!commit(inOneStep(storeLinks(text, "later"), ...others)).ok) return;
      navigation.goBack();
      showToast("Kept for later, on the Places tab");
    },
  };
}
