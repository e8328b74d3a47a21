import { formatDay, listName } from "@/domain/trips/dates";
import { counted } from "@/domain/wording";
import { useEditor } from "@/screens/tripEditor/editor";
import MenuSheet from "@/ui/components/MenuSheet";

interface Props {
  title: string;
  subtitle?: string;
  /** The day that cannot be chosen. */
  except: number | null;
  onPick: (dayIndex: number) => void;
}

export default function DayPicker({ except, onPick, ...heading }: Props) {
  const { plan, show } = useEditor();
  return (
    <MenuSheet
      {...heading}
      onClose={() => show()}
      items={plan.days.map(({ dayIndex, stops }) => ({
        title: listName(dayIndex),
        detail: [
          formatDay(plan.trip, dayIndex),
          counted(stops.length, "stop"),
          plan.trip.days?.[dayIndex]?.title ?? stops[0]?.place.city,
        ]
          .filter(Boolean)
          .join(" · "),
        disabled: dayIndex === except,
        onPress: () => onPick(dayIndex),
      }))}
    />
  );
}
