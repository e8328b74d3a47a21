import { useState } from "react";
import { changedFields } from "@/domain/data/change";
import { MAX_STAY_MINUTES } from "@/domain/places/schema";
import type { PlannedStop } from "@/domain/schedule/plan";
import { editStop, type StopPatch } from "@/domain/trips/stopChanges";
import { formatDuration } from "@/domain/wording";
import { useEditor } from "@/screens/tripEditor/editor";
import { readWhole } from "@/ui/components/NumberField";
import { showToast } from "@/ui/toast";

export const STAY = { min: 0, max: MAX_STAY_MINUTES, step: 15 };

/** The stop sheet's fields. Saving keeps each one that can be read, and names any that cannot. */
export function useStopDraft({ stop, place }: PlannedStop) {
  const { clock, edit } = useEditor();
  const [opened] = useState(stop);
  const [draft, setDraft] = useState({
    stay: String(stop.dwellMinutes),
    booked: clock.writeTime(stop.bookedTime),
    note: stop.note ?? "",
  });

  function describeEdit(patch: StopPatch) {
    if (Object.keys(patch).length > 1) return `Updated ${place.name}`;
    if (patch.dwellMinutes !== undefined)
      return `Stay ${formatDuration(patch.dwellMinutes * 60)} at ${place.name}`;
    if ("note" in patch) return `Updated the note at ${place.name}`;
    return patch.bookedTime
      ? `${place.name} is booked for ${clock.writeTime(patch.bookedTime)}`
      : `${place.name} is no longer booked`;
  }

  function save() {
    const minutes = readWhole(draft.stay, STAY);
    const time = clock.readTime(draft.booked);
    const isTimeWrong = !time && draft.booked.trim() !== "";
    const { dwellMinutes, bookedTime, note } = opened;
    const patch = changedFields<StopPatch>(
      { dwellMinutes, bookedTime, note: note?.trim() || undefined },
      {
        dwellMinutes: minutes ?? dwellMinutes,
        bookedTime: isTimeWrong ? bookedTime : time,
        note: draft.note.trim() || undefined,
      },
    );
    const refusals = [
      minutes === undefined &&
        `The stay is still ${formatDuration(dwellMinutes * 60)}; it can be up to ${STAY.max} minutes.`,
      isTimeWrong &&
        `“${draft.booked.trim()}” is not a time, so it was not saved.`,
    ].filter(text => text !== false);
    if (Object.keys(patch).length > 0)
      edit(
        editStop(stop, patch),
        [describeEdit(patch), ...refusals].join(". "),
      );
    else if (refusals.length > 0) showToast(refusals.join(" "));
  }

  return {
    draft,
    change: (patch: Partial<typeof draft>) =>
      setDraft(now => ({ ...now, ...patch })),
    save,
  };
}
