import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import type { Place } from "@/domain/places/schema";
import {
  describeDayHours,
  describeWeek,
  WEEKDAY_NAMES,
} from "@/domain/schedule/hoursWords";
import { useDeviceClock } from "@/hooks/useDeviceClock";
import Button from "@/ui/components/Button";
import Row from "@/ui/components/Row";
import HoursSheet from "./HoursSheet";

interface Props {
  place: Place;
  /** Monday is 0. Without one, the whole week is shown. */
  weekday?: number;
  /** A further line, shown when the hours are known. */
  remark?: string;
}

/** A place's opening hours, and the way to set them. */
export default function HoursRow({ place, weekday, remark }: Props) {
  const { formatTime } = useDeviceClock();
  const [isEditing, setEditing] = useState(false);
  const { hours } = place;

  function words() {
    if (!hours) return { title: "Opening hours", detail: "Not known" };
    if (weekday === undefined)
      return {
        title: "Opening hours",
        detail: describeWeek(hours, formatTime)
          .concat(remark ?? [])
          .join("\n"),
      };
    return {
      title: describeDayHours(hours, weekday, formatTime),
      detail: `On ${WEEKDAY_NAMES[weekday]}s`,
    };
  }

  return (
    <>
      <Row
        flush
        icon={Clock}
        {...words()}
        aside={
          <Button
            label={hours ? "Edit hours" : "Add hours"}
            tone="link"
            size="medium"
            onPress={() => setEditing(true)}
          />
        }
      />
      {isEditing && (
        <HoursSheet place={place} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
