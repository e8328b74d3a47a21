import { useState } from "react";
import type { Change } from "@/domain/data/change";
import { useEditPlan } from "@/hooks/useEditPlan";
import type { Editor } from "./editor";

const KEPT_EDITS = 50;

/** Each edit can be undone from its toast, or later from the trip's menu. */
export function useEditHistory(
  tripId: string,
): Pick<Editor, "edit" | "lastEdit"> {
  const editPlan = useEditPlan();
  const [edits, setEdits] = useState<NonNullable<Editor["lastEdit"]>[]>([]);

  function edit(change: Change, notice: string) {
    const result = editPlan(tripId, change, notice, () =>
      setEdits(now => now.filter(other => other !== entry)),
    );
    if (!result.ok) return;
    const entry = { notice, undo: result.undo };
    setEdits(now => [...now, entry].slice(-KEPT_EDITS));
  }

  return { edit, lastEdit: edits.at(-1) };
}
