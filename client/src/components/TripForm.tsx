import { useState } from "react";
import { MAX_DAY_COUNT, type Trip, tripSchema } from "@/domain/trips/schema";
import Button from "@/ui/components/Button";
import DateField from "@/ui/components/DateField";
import DiscardDialog from "@/ui/components/DiscardDialog";
import Field from "@/ui/components/Field";
import NumberField, { readWhole } from "@/ui/components/NumberField";
import Segmented from "@/ui/components/Segmented";
import Sheet from "@/ui/components/Sheet";
import TravelModeField from "./TravelModeField";

const DAYS = { min: 1, max: MAX_DAY_COUNT };
export const STATUS_NAMES = {
  draft: "Draft",
  planned: "Planned",
  done: "Done",
};
const STATUSES = tripSchema.shape.status.options.map(value => ({
  value,
  label: STATUS_NAMES[value],
}));

export type TripFormValues = Pick<
  Trip,
  "name" | "startDate" | "dayCount" | "travelMode" | "status"
>;

interface Props {
  initial: TripFormValues;
  isNew?: boolean;
  onSave: (values: TripFormValues) => void;
  onClose: () => void;
}

export default function TripForm({ initial, isNew, onSave, onClose }: Props) {
  const { name, startDate, travelMode, status } = initial;
  const [start] = useState({
    name,
    startDate,
    travelMode,
    status,
    days: String(initial.dayCount),
  });
  const [draft, setDraft] = useState(start);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  const edit = (patch: Partial<typeof start>) =>
    setDraft(now => ({ ...now, ...patch }));
  const parsedName = tripSchema.shape.name.safeParse(draft.name.trim());

  function save() {
    const { days, ...values } = draft;
    const dayCount = readWhole(days, DAYS);
    if (parsedName.success && dayCount)
      onSave({ ...values, name: parsedName.data, dayCount });
    else setShowsErrors(true);
  }

  return (
    <Sheet
      title={isNew ? "New trip" : "Edit trip"}
      onClose={() => (draft === start ? onClose() : setLeaving(true))}
      footer={<Button label={isNew ? "Create trip" : "Save"} onPress={save} />}
    >
      <Field
        label="Name"
        isRequired
        value={draft.name}
        onChangeText={name => edit({ name })}
        error={showsErrors ? parsedName.error?.issues[0]?.message : undefined}
      />
      <DateField
        label="Start date"
        value={draft.startDate}
        onChange={startDate => edit({ startDate })}
      />
      <NumberField
        label="Days"
        {...DAYS}
        text={draft.days}
        onChangeText={days => edit({ days })}
      />
      <TravelModeField
        label="Travel mode"
        value={draft.travelMode}
        onChange={travelMode => edit({ travelMode })}
      />
      {!isNew && (
        <Segmented
          label="Status"
          options={STATUSES}
          value={draft.status}
          onChange={status => edit({ status })}
        />
      )}
      {isLeaving && (
        <DiscardDialog onKeep={() => setLeaving(false)} onDiscard={onClose} />
      )}
    </Sheet>
  );
}
