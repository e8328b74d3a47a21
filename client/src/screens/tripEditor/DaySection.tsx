import { useAtomValue } from "jotai";
import Navigation from "lucide-react-native/icons/navigation";
import { StyleSheet, View } from "react-native";
import { formatDay, listName } from "@/domain/trips/dates";
import type { PlannedDay, TripPlan } from "@/domain/trips/plan";
import { dayWarnings } from "@/domain/trips/warnings";
import { formatDuration, markEstimate } from "@/domain/wording";
import { settingsAtom } from "@/store/atoms";
import Badge from "@/ui/components/Badge";
import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
import Card from "@/ui/components/Card";
import Divider from "@/ui/components/Divider";
import Text from "@/ui/components/Text";
import { GUTTER, space } from "@/ui/tokens/spacing";
import LegRow from "./LegRow";
import StopRow from "./StopRow";

interface Props {
  plan: TripPlan;
  /** Without one, this is the backup list. */
  day?: PlannedDay;
  onAdd: () => void;
  onRoute: () => void;
  onStop: (stopId: string) => void;
}

export default function DaySection({
  plan,
  day,
  onAdd,
  onRoute,
  onStop,
}: Props) {
  const { dailyLimitHours } = useAtomValue(settingsAtom);
  const stops = day?.stops ?? plan.backup;
  const name = listName(day?.dayIndex ?? null);
  const warnings = day ? dayWarnings(day, dailyLimitHours) : [];
  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <Text role="heading" variant="title">
          {name}
        </Text>
        <Text tone="secondary" style={styles.fill}>
          {day && formatDay(plan.trip, day.dayIndex)}
        </Text>
        <Badge
          size="large"
          hue={warnings.length > 0 ? "danger" : "neutral"}
          label={
            day
              ? markEstimate(formatDuration(day.totalSeconds), day.hasEstimate)
              : String(stops.length)
          }
        />
      </View>
      {warnings.map(warning => (
        <Banner key={warning} hue="danger" title={warning} />
      ))}
      <Card flush>
        {day?.transfer && (
          <LegRow leg={day.transfer} lead={`From ${day.transfer.from.name}`} />
        )}
        {stops.map(entry => (
          <StopRow key={entry.stop.id} entry={entry} onPress={onStop} />
        ))}
        {day?.returnHome && (
          <LegRow
            leg={day.returnHome}
            lead={`Home to ${day.returnHome.to.name}`}
          />
        )}
        {stops.length > 0 && <Divider />}
        <View style={[styles.row, styles.footer]}>
          <Button
            label="Add stops"
            spokenLabel={`Add stops to ${name}`}
            tone="link"
            size="medium"
            onPress={onAdd}
          />
          {day && (
            <Button
              label="Open route"
              icon={Navigation}
              tone="strong"
              size="medium"
              disabled={stops.length === 0}
              onPress={onRoute}
            />
          )}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: space.md,
    paddingHorizontal: GUTTER,
    paddingBottom: space.xxl,
  },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  fill: { flex: 1 },
  footer: {
    justifyContent: "space-between",
    padding: space.sm,
    paddingLeft: space.lg,
  },
});
