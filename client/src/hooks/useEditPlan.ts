import { editPlan } from "@/actions/editPlan";
import type { Change } from "@/domain/data/change";
import type { TypedLeg } from "@/domain/schedule/fixedStops";
import { typedLegName } from "@/domain/schedule/planWords";
import { useAction } from "./useAction";
import { announceCommit } from "./useCommit";

function withEndedLegs(notice: string, ended: TypedLeg[]) {
  const [first] = ended;
  if (!first) return notice;
  return ended.length === 1
    ? `${notice}. ${typedLegName(first.leg)} is no longer in the plan.`
    : `${notice}. ${ended.length} trains or flights are no longer in the plan.`;
}

/** Commits an edit of a trip. Its notice offers Undo, and names any typed leg that it ended. */
export function useEditPlan() {
  const edit = useAction({ editPlan });
  return (
    tripId: string,
    change: Change,
    notice: string,
    onUndo?: () => void,
  ) => {
    const { result, endedLegs } = edit(tripId, change);
    return announceCommit(result, {
      notice: withEndedLegs(notice, endedLegs),
      onUndo,
    });
  };
}
