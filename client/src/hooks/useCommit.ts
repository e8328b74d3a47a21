import { useAtomValue } from "jotai";
import { useCallback } from "react";
import type { Change } from "@/domain/change";
import { dataStoreAtom } from "@/store/connection";
import type { CommitOptions, CommitResult } from "@/store/dataStore";
import { showToast } from "@/ui/toast";

interface Options extends CommitOptions {
  /** Says what was done in a toast that offers Undo. */
  notice?: string;
}

function showRefusal(result: CommitResult): CommitResult {
  if (!result.ok) showToast(result.reason);
  return result;
}

/** Commits a change, and tells the user if a limit refuses it. */
export function useCommit() {
  const store = useAtomValue(dataStoreAtom);
  return useCallback(
    (change: Change, { notice, ...options }: Options = {}) => {
      const result = showRefusal(store.commit(change, options));
      if (result.ok && notice)
        showToast(notice, {
          label: "Undo",
          onPress: () => showRefusal(result.undo()),
        });
      return result;
    },
    [store],
  );
}
