import { useState } from "react";
import { inOneStep } from "@/domain/change";
import { addStops, createTrip } from "@/domain/trips/changes";
import { MAX_DAY_COUNT, tripSchema } from "@/domain/trips/schema";
import { useCommit } from "@/hooks/useCommit";
import { newId } from "@/services/ids";
import Button from "@/ui/components/Button";
import Field from "@/ui/components/Field";
import Row from "@/ui/components/Row";
import Sheet from "@/ui/components/Sheet";
import Stepper from "@/ui/components/Stepper";

interface Props {
  /** They become the first day's stops. */
  placeIds?: readonly string[];
  onCreated: (tripId: string) => void;
  onClose: () => void;
}

const fieldsSchema = tripSchema.pick({
  name: true,
  dayCount: true,
  startDate: true,
});

export default function NewTripSheet({
  placeIds = [],
  onCreated,
  onClose,
}: Props) {
  const commit = useCommit();
  const [id] = useState(newId);
  const [name, setName] = useState("");
  const [date, setDate] = useState("");
  const [dayCount, setDayCount] = useState(1);
  const [showsErrors, setShowsErrors] = useState(false);
  const parsed = fieldsSchema.safeParse({
    name: name.trim(),
    dayCount,
    startDate: date.trim() || undefined,
  });
  const problem = (field: string) =>
    showsErrors
      ? parsed.error?.issues.find(issue => issue.path[0] === field)?.message
      : undefined;

  function create() {
    if (!parsed.success) return setShowsErrors(true);
    if (
      !commit(inOneStep(createTrip(id, parsed.data), addStops(id, 0, placeIds)))
        .ok
    )
      return;
    onClose();
    onCreated(id);
  }

  return (
    <Sheet
      title="New trip"
      onClose={onClose}
      footer={<Button label="Create trip" tone="strong" onPress={create} />}
    >
      <Field
        label="Name"
        isRequired
        value={name}
        onChangeText={setName}
        error={problem("name")}
      />
      <Field
        label="Start date"
        placeholder="YYYY-MM-DD"
        keyboardType="numbers-and-punctuation"
        value={date}
        onChangeText={setDate}
        error={problem("startDate") && "Write the date like 2027-04-30."}
      />
      <Row
        flush
        title="Days"
        trailing={
          <Stepper
            label="days"
            value={dayCount}
            min={1}
            max={MAX_DAY_COUNT}
            onChange={setDayCount}
          />
        }
      />
    </Sheet>
  );
}
