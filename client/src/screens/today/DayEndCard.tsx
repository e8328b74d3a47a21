import LivePanel from "@/components/LivePanel";
import { nextStopOf } from "@/domain/trips/today";
import Text from "@/ui/components/Text";
import { useTodayTools } from "./todayContext";

/** In place of the next stop when there is none: how tomorrow begins. */
export default function DayEndCard() {
  const { today, clock } = useTodayTools();
  const { plan, day, done } = today;
  const tomorrow = plan.days[day.dayIndex + 1];
  const first = tomorrow && nextStopOf(tomorrow);
  const outlook = !tomorrow
    ? "This is the trip's last day."
    : first
      ? `Tomorrow: ${first.place.name}, ${first.leg ? "leave by" : "at"} ${clock.formatTime(first.leaveBy)}.`
      : "Nothing is planned for tomorrow.";
  return (
    <LivePanel status={`Day ${day.dayIndex + 1} of ${plan.trip.dayCount}`}>
      <Text role="heading" variant="title">
        {done.length > 0 ? "All done for today" : "Nothing planned today"}
      </Text>
      <Text>{outlook}</Text>
    </LivePanel>
  );
}
