import { useState } from "react";
import { View } from "react-native";
import { MODE_LOOKS } from "@/components/TravelModeField";
import { legBy } from "@/domain/schedule/legs";
import type { LegAt } from "@/domain/trips/remedies";
import { type LegChoice, MAX_TYPED_LEG_MINUTES } from "@/domain/trips/schema";
import { chooseLeg } from "@/domain/trips/stopChanges";
import { formatDistance, formatDuration } from "@/domain/wording";
import { useEditor } from "@/screens/tripEditor/editor";
import { legTime } from "@/screens/tripEditor/list/LegRow";
import Button from "@/ui/components/Button";
import ChoiceRow from "@/ui/components/ChoiceRow";
import NumberField, { readWhole } from "@/ui/components/NumberField";
import Sheet from "@/ui/components/Sheet";

const MINUTES = { min: 0, max: MAX_TYPED_LEG_MINUTES, step: 5 };
const FIRST_GUESS = "60";

export default function LegSheet({ leg, arriving }: LegAt) {
  const { plan, edit, show } = useEditor();
  const { from, to } = leg;
  const [text, setText] = useState(
    leg.mode === "typed" ? String(leg.seconds / 60) : undefined,
  );
  const minutes = readWhole(text ?? "", MINUTES);
  const fromPlaceId = from.id;

  function choose(choice: LegChoice, how: string) {
    show();
    edit(chooseLeg(plan.trip.id, arriving, choice), `${how} to ${to.name}`);
  }

  return (
    <Sheet
      title={`To ${to.name}`}
      subtitle={`From ${from.name}`}
      onClose={() => show()}
      footer={
        text !== undefined && (
          <Button
            label={
              minutes === undefined
                ? "Save"
                : `Save ${formatDuration(minutes * 60)}`
            }
            disabled={minutes === undefined}
            onPress={() =>
              minutes !== undefined &&
              choose({ fromPlaceId, minutes }, formatDuration(minutes * 60))
            }
          />
        )
      }
    >
      <View role="radiogroup" aria-label="How to get there">
        {(["walk", "transit", "drive"] as const).map(mode => {
          const { label, icon } = MODE_LOOKS[mode];
          const way = legBy(mode, from, to, plan.roadTimes);
          return (
            <ChoiceRow
              key={mode}
              flush
              icon={icon}
              title={label}
              detail={`${legTime(way)} · ${formatDistance(way.meters)}`}
              isOn={text === undefined && leg.mode === mode}
              onPress={() => choose({ fromPlaceId, mode }, label)}
            />
          );
        })}
        <ChoiceRow
          flush
          icon={MODE_LOOKS.typed.icon}
          title={MODE_LOOKS.typed.label}
          detail="Type its minutes"
          isOn={text !== undefined}
          onPress={() => setText(text ?? FIRST_GUESS)}
        />
      </View>
      {text !== undefined && (
        <NumberField
          label="Minutes"
          {...MINUTES}
          text={text}
          onChangeText={setText}
        />
      )}
    </Sheet>
  );
}
