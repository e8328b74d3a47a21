import Navigation from "lucide-react-native/icons/navigation";
import { View } from "react-native";
import { hasRoute } from "@/domain/map/routeParts";
import { stopsOf } from "@/domain/schedule/plan";
import { listName } from "@/domain/trips/dates";
import { useEditor } from "@/screens/tripEditor/editor";
import Button from "@/ui/components/Button";
import { themedStyles } from "@/ui/theme";
import { space } from "@/ui/tokens/spacing";

interface Props {
  dayIndex: number | null;
}

export default function ListFooter({ dayIndex }: Props) {
  const styles = useStyles();
  const { plan, show, optimize, busyWith, columns } = useEditor();
  const count = stopsOf(plan, dayIndex).length;
  const day = plan.days[dayIndex ?? -1];
  return (
    <View style={[styles.row, columns.isNarrow && styles.narrow]}>
      <Button
        label="Add stops"
        spokenLabel={`Add stops to ${listName(dayIndex)}`}
        tone="link"
        size="small"
        style={styles.add}
        onPress={() => show({ kind: "add", dayIndex })}
      />
      {dayIndex !== null && (
        <>
          <Button
            label="Optimize order"
            tone="link"
            size="small"
            disabled={count < 2}
            style={styles.grows}
            isBusy={busyWith === dayIndex}
            onPress={() => optimize(dayIndex)}
          />
          <Button
            label="Open route"
            icon={columns.isNarrow ? undefined : Navigation}
            tone="strong"
            size="small"
            disabled={!day || !hasRoute(day)}
            style={styles.grows}
            onPress={() => show({ kind: "route", dayIndex })}
          />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
    padding: space.sm,
    paddingLeft: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  narrow: { columnGap: space.sm, paddingLeft: space.md },
  add: { flexGrow: 1, justifyContent: "flex-start" },
  grows: { flexGrow: 1 },
}));
