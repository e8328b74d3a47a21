import { useState } from "react";
import { announceCommit } from "@/hooks/useCommit";
import { useEditPlan } from "@/hooks/useEditPlan";
import type { CommitResult } from "@/store/dataStore";
import type { Editor } from "./editor";

const KEPT_EDITS = 50;

/** Each edit can be undone from its toast, or later from the trip's menu. */
export function useEditHistory(
  tripId: string,
): Pick<Editor, "edit" | "announce" | "lastEdit"> {
  const editPlan = useEditPlan();
  const [edits, setEdits] = useState<NonNullable<Editor["lastEdit"]>[]>([]);

  function remember(
    notice: string,
    make: (onUndo: () => void) => CommitResult,
  ) {
    const result = make(() =>
      setEdits(now => now.filter(other => other !== entry)),
    );
    if (!result.ok) return;
    const entry = { notice, undo: result.undo };
    setEdits(now => [...now, entry].slice(-KEPT_EDITS));
  }

  return {
    edit: (change, notice) =>
      remember(notice, onUndo => editPlan(tripId, change, notice, onUndo)),
    announce: (result, notice) =>
      remember(notice, onUndo => announceCommit(result, { notice, onUndo })),
    lastEdit: edits.at(-1),
  };
}
