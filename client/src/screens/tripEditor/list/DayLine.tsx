import Clock from "lucide-react-native/icons/clock";
import { StyleSheet, View } from "react-native";
import type { PlannedDay } from "@/domain/schedule/plan";
import { listName } from "@/domain/trips/dates";
import { useEditor } from "@/screens/tripEditor/editor";
import Button from "@/ui/components/Button";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";

interface Props {
  day: PlannedDay;
}

/** A day's title and start time, under its heading. */
export default function DayLine({ day: { dayIndex, startsAt } }: Props) {
  const { plan, clock, show } = useEditor();
  const label = `Starts ${clock.formatTime(startsAt)}`;
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
        {plan.trip.days?.[dayIndex]?.title}
      </Text>
      <Button
        label={label}
        spokenLabel={`${label}, edit ${listName(dayIndex)}`}
        icon={Clock}
        tone="link"
        size="small"
        onPress={() => show({ kind: "editDay", dayIndex })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginTop: -space.md,
  },
  title: { flex: 1 },
});
