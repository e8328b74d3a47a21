import { useState } from "react";
import { isSameValue } from "@/domain/data/recordParts";
import { editPlaces } from "@/domain/places/changes";
import type { OpeningHours, Place } from "@/domain/places/schema";
import {
  draftOfHours,
  type HoursDraft,
  hoursOfDraft,
} from "@/domain/schedule/hoursDraft";
import { WEEKDAY_NAMES } from "@/domain/schedule/hoursWords";
import { useCommit } from "@/hooks/useCommit";
import { useDeviceClock } from "@/hooks/useDeviceClock";
import Button from "@/ui/components/Button";
import FormSheet from "@/ui/components/FormSheet";
import RangeFields from "./RangeFields";
import WeekdayChoice from "./WeekdayChoice";

interface Props {
  place: Place;
  onClose: () => void;
}

export default function HoursSheet({ place, onClose }: Props) {
  const commit = useCommit();
  const { readTime, writeTime } = useDeviceClock();
  const [opened] = useState(() => draftOfHours(place.hours, writeTime));
  const [draft, setDraft] = useState(opened);
  const hours = hoursOfDraft(draft, readTime);
  const isChanged = !isSameValue(draft, opened);
  const setDay = (weekday: number, day: HoursDraft["days"][number]) =>
    setDraft(now => ({
      ...now,
      days: now.days.map((each, at) => (at === weekday ? day : each)),
    }));

  function save(next?: OpeningHours) {
    const notice = `${next ? "Saved" : "Removed"} the hours of ${place.name}`;
    if (commit(editPlaces([place.id], { hours: next }), { notice }).ok)
      onClose();
  }

  return (
    <FormSheet
      title="Opening hours"
      subtitle={place.name}
      isChanged={isChanged}
      canSave={hours !== undefined}
      onSave={() => (isChanged ? save(hours) : onClose())}
      onClose={onClose}
    >
      <WeekdayChoice
        label="Closed on"
        chosen={draft.days.map(day => day === "closed")}
        onChange={(weekday, isOn) => setDay(weekday, isOn ? "closed" : "usual")}
      />
      <RangeFields
        ranges={draft.usual}
        onChange={usual => setDraft(now => ({ ...now, usual }))}
      />
      <WeekdayChoice
        label="Other hours on"
        chosen={draft.days.map(Array.isArray)}
        onChange={(weekday, isOn) =>
          setDay(weekday, isOn ? draft.usual : "usual")
        }
      />
      {draft.days.map(
        (day, weekday) =>
          Array.isArray(day) && (
            <RangeFields
              key={weekday}
              weekdayName={WEEKDAY_NAMES[weekday]}
              ranges={day}
              onChange={ranges => setDay(weekday, ranges)}
            />
          ),
      )}
      {place.hours && (
        <Button
          label="Remove the hours"
          tone="link"
          size="medium"
          onPress={() => save(undefined)}
        />
      )}
    </FormSheet>
  );
}
