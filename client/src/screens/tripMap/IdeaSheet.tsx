import Plus from "lucide-react-native/icons/plus";
import type { PlannedDay, PlannedStop } from "@/domain/schedule/plan";
import { listName } from "@/domain/trips/dates";
import { moveStops } from "@/domain/trips/stopChanges";
import { useEditPlan } from "@/hooks/useEditPlan";
import MenuSheet from "@/ui/components/MenuSheet";

interface Props {
  idea: PlannedStop;
  days: readonly PlannedDay[];
  onClose: () => void;
}

export default function IdeaSheet({
  idea: { stop, place },
  days,
  onClose,
}: Props) {
  const editPlan = useEditPlan();
  return (
    <MenuSheet
      title={place.name}
      subtitle="On the backup list"
      onClose={onClose}
      items={days.map(({ dayIndex }) => ({
        title: `Add to ${listName(dayIndex)}`,
        icon: Plus,
        onPress: () =>
          editPlan(
            stop.tripId,
            moveStops(stop.tripId, [stop.id], dayIndex),
            `Moved ${place.name} to ${listName(dayIndex)}`,
          ),
      }))}
    />
  );
}
