import CalendarDays from "lucide-react-native/icons/calendar-days";
import MapIcon from "lucide-react-native/icons/map";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Printer from "lucide-react-native/icons/printer";
import { useState } from "react";
import { type PlanFormat, sharePlan } from "@/actions/sharePlan";
import type { TripPlan } from "@/domain/schedule/plan";
import { editTrip } from "@/domain/trips/changes";
import { formatTripDates } from "@/domain/trips/dates";
import { useAction } from "@/hooks/useAction";
import { useCommit } from "@/hooks/useCommit";
import { useDeviceClock } from "@/hooks/useDeviceClock";
import Button from "@/ui/components/Button";
import DateField from "@/ui/components/DateField";
import Sheet from "@/ui/components/Sheet";
import Text from "@/ui/components/Text";
import ShareChoices, { announceShare } from "./ShareChoices";

interface Props {
  plan: TripPlan;
  onClose: () => void;
}

export default function SharePlanSheet({ plan, onClose }: Props) {
  const { trip, days, backup } = plan;
  const commit = useCommit();
  const share = useAction({ sharePlan });
  const { formatTime } = useDeviceClock();
  const [isAskingDate, setAskingDate] = useState(false);
  const [startDate, setStartDate] = useState<string>();
  const hasStops = days.some(day => day.stops.length > 0);
  const hasPins = hasStops || backup.length > 0;

  const sharer = (format: PlanFormat) => async () => {
    const outcome = await share(trip.id, format, formatTime);
    setAskingDate(outcome === "needsDate");
    return outcome;
  };

  async function shareFromDate() {
    if (commit(editTrip(trip.id, { startDate })).ok)
      announceShare(await sharer("calendar")());
  }

  return (
    <Sheet
      title="Share plan"
      subtitle={`${trip.name} · ${formatTripDates(trip)}`}
      onClose={onClose}
    >
      {isAskingDate ? (
        <>
          <Text>
            A calendar needs dates. When does this trip start? The date is saved
            with the trip.
          </Text>
          <DateField
            label="Start date"
            value={startDate}
            onChange={setStartDate}
          />
          <Button
            label="Make calendar file"
            disabled={!startDate}
            onPress={shareFromDate}
          />
        </>
      ) : (
        <ShareChoices
          choices={[
            {
              title: "Text",
              detail: "Day by day, for a message",
              icon: MessageSquareText,
              share: sharer("text"),
            },
            {
              title: "Print or PDF",
              detail: "Times, addresses and notes",
              icon: Printer,
              share: sharer("print"),
            },
            {
              title: "Calendar file",
              detail: hasStops
                ? "An event for each stop"
                : "Put a stop on a day first",
              icon: CalendarDays,
              disabled: !hasStops,
              share: sharer("calendar"),
            },
            {
              title: "Map file",
              detail: hasPins
                ? "The pins, for another map app"
                : "Add a stop first",
              icon: MapIcon,
              disabled: !hasPins,
              share: sharer("map"),
            },
          ]}
        />
      )}
    </Sheet>
  );
}
