import { View } from "react-native";
import type { Change } from "@/domain/change";
import { moveStop, removeStop, setDwell } from "@/domain/trips/changes";
import { listName } from "@/domain/trips/dates";
import type { TripPlan } from "@/domain/trips/plan";
import { MAX_DWELL_MINUTES } from "@/domain/trips/schema";
import { formatDuration } from "@/domain/wording";
import { useCommit } from "@/hooks/useCommit";
import Row from "@/ui/components/Row";
import Sheet from "@/ui/components/Sheet";
import Stepper from "@/ui/components/Stepper";

const DWELL_STEP_MINUTES = 15;

interface Props {
  plan: TripPlan;
  stopId: string;
  onClose: () => void;
}

export default function StopSheet({ plan, stopId, onClose }: Props) {
  const commit = useCommit();
  const isIt = (entry: { stop: { id: string } }) => entry.stop.id === stopId;
  const list =
    plan.days.find(day => day.stops.some(isIt))?.stops ?? plan.backup;
  const entry = list.find(isIt);
  if (!entry) return null;
  const { dayIndex, position, dwellMinutes } = entry.stop;

  const action = (title: string, change: Change, verb = "Moved") => ({
    title,
    flush: true,
    trailing: null,
    onPress() {
      onClose();
      commit(change, { notice: `${verb} ${entry.place.name}` });
    },
  });

  return (
    <Sheet
      title={entry.place.name}
      subtitle={listName(dayIndex)}
      onClose={onClose}
    >
      <View>
        <Row
          flush
          title="Stay"
          trailing={
            <Stepper
              label="stay"
              value={dwellMinutes}
              min={0}
              max={MAX_DWELL_MINUTES}
              step={DWELL_STEP_MINUTES}
              format={minutes => formatDuration(minutes * 60)}
              onChange={minutes => commit(setDwell(stopId, minutes))}
            />
          }
        />
        {position > 0 && (
          <Row
            {...action("Move up", moveStop(stopId, dayIndex, position - 1))}
          />
        )}
        {position < list.length - 1 && (
          <Row
            {...action("Move down", moveStop(stopId, dayIndex, position + 1))}
          />
        )}
        <Row
          tone="danger"
          {...action("Remove from trip", removeStop(stopId), "Removed")}
        />
        {[null, ...plan.days.keys()]
          .filter(other => other !== dayIndex)
          .map(other => (
            <Row
              key={String(other)}
              {...action(`Move to ${listName(other)}`, moveStop(stopId, other))}
            />
          ))}
      </View>
    </Sheet>
  );
}
