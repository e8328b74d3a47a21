import { useState } from "react";
import type { Place } from "@/domain/places/schema";
import { listName } from "@/domain/trips/dates";
import { sleepAt } from "@/domain/trips/stopChanges";
import { counted } from "@/domain/wording";
import { useEditor } from "@/screens/tripEditor/editor";
import Button from "@/ui/components/Button";
import NumberField, { readWhole } from "@/ui/components/NumberField";
import Sheet from "@/ui/components/Sheet";
import Text from "@/ui/components/Text";
import PlacePicker from "./PlacePicker";

interface Props {
  dayIndex: number;
  /** Without one, it is asked for first. */
  place?: Place;
}

export default function SleepSheet({ dayIndex, place }: Props) {
  const { plan, edit, show } = useEditor();
  const [text, setText] = useState("1");
  const range = { min: 1, max: plan.trip.dayCount - dayIndex };
  const nights = readWhole(text, range);
  if (!place)
    return (
      <PlacePicker
        title="Sleep here"
        subtitle={`The night after ${listName(dayIndex)}`}
        dayIndex={dayIndex}
        putsStaysFirst
        onPickOne={picked => show({ kind: "sleep", dayIndex, place: picked })}
      />
    );

  function save() {
    if (!place || !nights) return;
    show();
    edit(
      sleepAt(plan.trip.id, place.id, dayIndex, nights),
      `${counted(nights, "night")} at ${place.name}`,
    );
  }

  return (
    <Sheet
      title={place.name}
      subtitle={`From the night after ${listName(dayIndex)}`}
      onClose={() => show()}
      footer={<Button label="Sleep here" disabled={!nights} onPress={save} />}
    >
      <NumberField
        label="Nights"
        {...range}
        text={text}
        onChangeText={setText}
      />
      <Text variant="meta" tone="secondary">
        Each of these days ends here, and the next one starts from here.
      </Text>
    </Sheet>
  );
}
