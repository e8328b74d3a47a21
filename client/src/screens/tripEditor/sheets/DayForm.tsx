import { useState } from "react";
import NoteField from "@/components/NoteField";
import TimeField from "@/components/time/TimeField";
import { changedFields } from "@/domain/data/change";
import { isSameValue } from "@/domain/data/recordParts";
import { DEFAULT_DAY_START_TIME, minutesOf } from "@/domain/schedule/clockTime";
import { formatDay, listName } from "@/domain/trips/dates";
import { editDay } from "@/domain/trips/dayChanges";
import { MAX_DAY_TITLE_LENGTH, type TripDay } from "@/domain/trips/schema";
import { useEditor } from "@/screens/tripEditor/editor";
import Field from "@/ui/components/Field";
import FormSheet from "@/ui/components/FormSheet";

interface Props {
  dayIndex: number;
}

export default function DayForm({ dayIndex }: Props) {
  const { plan, clock, edit, show } = useEditor();
  const { trip, dayStartTime = DEFAULT_DAY_START_TIME } = plan;
  const day = trip.days?.[dayIndex];
  const [opened] = useState({
    start: clock.writeTime(day?.startTime),
    title: day?.title ?? "",
    note: day?.note ?? "",
  });
  const [draft, setDraft] = useState(opened);
  const change = (patch: Partial<typeof opened>) =>
    setDraft(now => ({ ...now, ...patch }));
  const fieldsOf = ({ start, title, note }: typeof opened): TripDay => ({
    startTime: clock.readTime(start),
    title: title.trim() || undefined,
    note: note.trim() || undefined,
  });

  function save() {
    show();
    const changed = changedFields(fieldsOf(opened), fieldsOf(draft));
    if (Object.keys(changed).length > 0)
      edit(
        editDay(trip.id, dayIndex, changed),
        `Updated ${listName(dayIndex)}`,
      );
  }

  return (
    <FormSheet
      title={listName(dayIndex)}
      subtitle={formatDay(trip, dayIndex)}
      isChanged={!isSameValue(draft, opened)}
      canSave={!draft.start.trim() || !!clock.readTime(draft.start)}
      onSave={save}
      onClose={() => show()}
    >
      <TimeField
        label="Start time"
        placeholder={`${clock.writeTime(dayStartTime)}, as in Settings`}
        suggestedAt={minutesOf(dayStartTime)}
        text={draft.start}
        onChangeText={start => change({ start })}
      />
      <Field
        label="Title"
        placeholder="Temples and tea"
        maxLength={MAX_DAY_TITLE_LENGTH}
        value={draft.title}
        onChangeText={title => change({ title })}
      />
      <NoteField
        label="Note for this day"
        value={draft.note}
        onChangeText={note => change({ note })}
      />
    </FormSheet>
  );
}
