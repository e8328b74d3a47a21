import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { hotelOf } from "@/domain/schedule/plan";
import Button from "@/ui/components/Button";
import Card from "@/ui/components/Card";
import Divider from "@/ui/components/Divider";
import LinkedText from "@/ui/components/LinkedText";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";
import DayRow from "./DayRow";
import RestRows from "./RestRows";
import Section from "./Section";
import { useTodayTools } from "./todayContext";

export default function DayList() {
  const navigation = useNavigation();
  const { today, show } = useTodayTools();
  const { plan, day, done, rest, next } = today;
  const { title, note } = plan.trip.days?.[day.dayIndex] ?? {};
  const visits = hotelOf(day.stops) ? day.stops.slice(0, -1) : day.stops;
  const doneCount = visits.filter(({ stop }) => stop.doneAt).length;

  return (
    <Section
      title={title || "The day"}
      remark={
        visits.length > 0 ? `${doneCount} of ${visits.length} done` : undefined
      }
      trailing={
        <Button
          label="Edit plan"
          tone="link"
          size="small"
          onPress={() =>
            navigation.navigate("TripEditor", { tripId: plan.trip.id })
          }
        />
      }
    >
      {note ? (
        <LinkedText variant="meta" style={styles.note}>
          {note}
        </LinkedText>
      ) : null}
      {(next || done.length > 0) && (
        <Card flush style={styles.card}>
          {done.map(entry => (
            <DayRow
              key={entry.stop.id}
              at={entry.visit.startsAt}
              entry={entry}
              name={entry.place.name}
              tag={
                <Text variant="caption" tone="secondary">
                  Done
                </Text>
              }
              onPress={() => show({ kind: "stop", entry })}
            />
          ))}
          {next && done.length > 0 && <Divider />}
          <RestRows rest={rest} />
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: space.md },
  card: { paddingVertical: 2 },
});
