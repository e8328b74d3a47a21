import { type ReactNode, useState } from "react";
import { changedFields } from "@/domain/data/change";
import { isSameValue } from "@/domain/data/recordParts";
import type { TripModes } from "@/domain/schedule/legs";
import { MAX_DAY_COUNT, type Trip, tripSchema } from "@/domain/trips/schema";
import DateField from "@/ui/components/DateField";
import Field from "@/ui/components/Field";
import FormSheet from "@/ui/components/FormSheet";
import NumberField, { readWhole } from "@/ui/components/NumberField";
import Segmented from "@/ui/components/Segmented";
import NoteField from "./NoteField";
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
  | "name"
  | "startDate"
  | "dayCount"
  | "travelMode"
  | "longLegMode"
  | "status"
  | "note"
>;

const draftOf = (trip: TripFormValues) => ({
  name: trip.name,
  startDate: trip.startDate,
  days: String(trip.dayCount),
  travelMode: trip.travelMode,
  longLegMode: trip.longLegMode,
  status: trip.status,
  note: trip.note ?? "",
});

const valuesOf = ({
  days,
  ...draft
}: ReturnType<typeof draftOf>): TripFormValues => ({
  ...draft,
  name: draft.name.trim(),
  dayCount: readWhole(days, DAYS) ?? 0,
  note: draft.note.trim() || undefined,
});

interface Props {
  initial: TripFormValues;
  isNew?: boolean;
  /** `changed` holds only what the user changed since the form opened. */
  onSave: (values: TripFormValues, changed: Partial<TripFormValues>) => void;
  onClose: () => void;
  /** More fields. `suggest` fills in the name and the mode, unless the user has set them. */
  children?: (suggest: (name: string, modes: TripModes) => void) => ReactNode;
}

export default function TripForm({
  initial,
  isNew,
  onSave,
  onClose,
  children,
}: Props) {
  const [opened] = useState(() => draftOf(initial));
  const [draft, setDraft] = useState(opened);
  const [showsErrors, setShowsErrors] = useState(false);
  const edit = (patch: Partial<typeof opened>) =>
    setDraft(now => ({ ...now, ...patch }));
  const [isNameTyped, setNameTyped] = useState(false);
  const [isModeChosen, setModeChosen] = useState(false);
  const values = valuesOf(draft);
  const nameError = tripSchema.shape.name.safeParse(values.name).error;

  function save() {
    if (nameError || values.dayCount === 0) setShowsErrors(true);
    else onSave(values, changedFields(valuesOf(opened), values));
  }

  return (
    <FormSheet
      title={isNew ? "New trip" : "Edit trip"}
      saveLabel={isNew ? "Create trip" : "Save"}
      isChanged={!isSameValue(draft, opened)}
      onSave={save}
      onClose={onClose}
    >
      <Field
        label="Name"
        isRequired
        value={draft.name}
        onChangeText={name => {
          setNameTyped(name !== "");
          edit({ name });
        }}
        error={showsErrors ? nameError?.issues[0]?.message : undefined}
      />
      {children?.((name, modes) =>
        edit({ ...(!isNameTyped && { name }), ...(!isModeChosen && modes) }),
      )}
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
        value={draft}
        onChange={modes => {
          setModeChosen(true);
          edit(modes);
        }}
      />
      {!isNew && (
        <>
          <Segmented
            label="Status"
            options={STATUSES}
            value={draft.status}
            onChange={status => edit({ status })}
          />
          <NoteField
            label="Note for this trip"
            value={draft.note}
            onChangeText={note => edit({ note })}
          />
        </>
      )}
    </FormSheet>
  );
}
