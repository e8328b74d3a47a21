import { useState } from "react";
import { View } from "react-native";
import { MODE_ICONS } from "@/components/modeIcons";
import TimeField from "@/components/time/TimeField";
import { isSameValue } from "@/domain/data/recordParts";
import { legBy, legMinutes } from "@/domain/schedule/legs";
import type { LegAt } from "@/domain/schedule/plan";
import { formatLegTime, MODE_NAMES } from "@/domain/schedule/planWords";
import {
  type LegChoice,
  MAX_LEG_LABEL_LENGTH,
  MAX_TYPED_LEG_MINUTES,
} from "@/domain/trips/schema";
import { chooseLeg } from "@/domain/trips/stopChanges";
import { formatDistance, formatDuration } from "@/domain/wording";
import { useEditor } from "@/screens/tripEditor/editor";
import ChoiceRow from "@/ui/components/ChoiceRow";
import Field from "@/ui/components/Field";
import FieldRow from "@/ui/components/FieldRow";
import FormSheet from "@/ui/components/FormSheet";
import NumberField, { readWhole } from "@/ui/components/NumberField";

const MINUTES = { min: 0, max: MAX_TYPED_LEG_MINUTES, step: 5 };
const FIRST_GUESS_MINUTES = 60;

export default function LegSheet({ leg, arriving }: LegAt) {
  const { plan, clock, edit, show } = useEditor();
  const { from, to } = leg;
  const fromPlaceId = from.id;
  const [isTyped, setTyped] = useState(leg.mode === "typed");
  const [opened] = useState({
    minutes: String(isTyped ? legMinutes(leg) : FIRST_GUESS_MINUTES),
    label: leg.label ?? "",
    departure: clock.writeTime(leg.departureTime),
  });
  const [draft, setDraft] = useState(opened);
  const change = (patch: Partial<typeof opened>) =>
    setDraft(now => ({ ...now, ...patch }));
  const minutes = readWhole(draft.minutes, MINUTES);
  const duration = minutes === undefined ? "" : formatDuration(minutes * 60);
  const departureTime = clock.readTime(draft.departure);

  function choose(choice: LegChoice, how: string) {
    show();
    edit(chooseLeg(plan.trip.id, arriving, choice), `${how} to ${to.name}`);
  }

  function saveTyped() {
    const label = draft.label.trim() || undefined;
    if (minutes !== undefined)
      choose({ fromPlaceId, minutes, label, departureTime }, label ?? duration);
  }

  return (
    <FormSheet
      title={`To ${to.name}`}
      subtitle={`From ${from.name}`}
      isChanged={!isSameValue(draft, opened)}
      saveLabel={`Save ${duration}`.trim()}
      canSave={!!duration && (!!departureTime || !draft.departure.trim())}
      onSave={isTyped ? saveTyped : undefined}
      onClose={() => show()}
    >
      <View role="radiogroup" aria-label="How to get there">
        {(["walk", "transit", "drive"] as const).map(mode => {
          const way = legBy(mode, from, to, plan.roadTimes);
          return (
            <ChoiceRow
              key={mode}
              flush
              icon={MODE_ICONS[mode]}
              title={MODE_NAMES[mode]}
              detail={`${formatLegTime(way)} · ${formatDistance(way.meters)}`}
              isOn={!isTyped && leg.mode === mode}
              onPress={() => choose({ fromPlaceId, mode }, MODE_NAMES[mode])}
            />
          );
        })}
        <ChoiceRow
          flush
          icon={MODE_ICONS.typed}
          title={MODE_NAMES.typed}
          detail="Type its minutes"
          isOn={isTyped}
          onPress={() => setTyped(true)}
        />
      </View>
      {isTyped && (
        <>
          <FieldRow>
            <NumberField
              label="Minutes"
              {...MINUTES}
              text={draft.minutes}
              onChangeText={text => change({ minutes: text })}
            />
            <TimeField
              label="Departure time"
              placeholder="Any time"
              suggestedAt={leg.leavesAt}
              text={draft.departure}
              onChangeText={departure => change({ departure })}
            />
          </FieldRow>
          <Field
            label="Label"
            placeholder="Nozomi 21, flight LH 714…"
            maxLength={MAX_LEG_LABEL_LENGTH}
            value={draft.label}
            onChangeText={label => change({ label })}
          />
        </>
      )}
    </FormSheet>
  );
}
