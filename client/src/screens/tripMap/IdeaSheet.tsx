import Plus from "lucide-react-native/icons/plus";
import type { PlannedDay, PlannedStop } from "@/domain/schedule/plan";
import { listName } from "@/domain/trips/dates";
import { moveStops } from "@/domain/trips/stopChanges";
import { useCommit } from "@/hooks/useCommit";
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
  const commit = useCommit();
  return (
    <MenuSheet
      title={place.name}
      subtitle="On the backup list"
      onClose={onClose}
      items={days.map(({ dayIndex }) => ({
        title: `Add to ${listName(dayIndex)}`,
        icon: Plus,
        onPress: () =>
          commit(moveStops(stop.tripId, [stop.id], dayIndex), {
            notice: `Moved ${place.name} to ${listName(dayIndex)}`,
          }),
      }))}
    />
  );
}
