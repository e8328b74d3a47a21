import { useAtomValue } from "jotai";
import { useCallback } from "react";
import type { Change } from "@/domain/data/change";
import { dataStoreAtom } from "@/store/connection";
import type { CommitOptions, CommitResult } from "@/store/dataStore";
import { showToast } from "@/ui/toast";

interface Announcement {
  /** Says what was done in a toast that offers Undo. */
  notice?: string;
  onUndo?: () => void;
}

function showRefusal(result: CommitResult): CommitResult {
  if (!result.ok) showToast(result.reason);
  return result;
}

/** Tells the user how a commit went: why it was refused, or the notice with Undo. */
export function announceCommit(
  result: CommitResult,
  { notice, onUndo }: Announcement = {},
): CommitResult {
  if (!result.ok) return showRefusal(result);
  let undone: CommitResult | undefined;
  // The toast and a menu may both offer it, and it must happen only once.
  const undo = () => {
    if (undone?.ok) return undone;
    undone = showRefusal(result.undo());
    if (undone.ok) onUndo?.();
    return undone;
  };
  if (notice) showToast(notice, { label: "Undo", onPress: undo });
  return { ok: true, undo };
}

/** Commits one change from a screen, and announces it. */
export function useCommit() {
  const store = useAtomValue(dataStoreAtom);
  return useCallback(
    (change: Change, options: Announcement & CommitOptions = {}) =>
      announceCommit(store.commit(change, options), options),
    [store],
  );
}
