import { StyleSheet, View } from "react-native";
import type { PlannedDay } from "@/domain/schedule/plan";
import { limitWarnings, warningKey } from "@/domain/schedule/warnings";
import { describeWarning } from "@/domain/schedule/warningWords";
import { remediesFor } from "@/domain/trips/remedies";
import { useEditor } from "@/screens/tripEditor/editor";
import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
import { space } from "@/ui/tokens/spacing";

interface Props {
  day: PlannedDay;
}

export default function DayWarnings({ day }: Props) {
  const { plan, limitHours, edit, show } = useEditor();
  return (
    <View style={styles.list}>
      {limitWarnings(day, limitHours).map(warning => (
        <Banner
          key={warningKey(warning)}
          isQuiet
          hue={warning.kind === "transfer" ? "caution" : "danger"}
          title={describeWarning(warning, day, limitHours).title}
          message={describeWarning(warning, day, limitHours).detail}
        >
          <View style={styles.remedies}>
            {remediesFor(plan, day, warning, limitHours).map(remedy => (
              <Button
                key={remedy.label}
                label={remedy.label}
                tone="floating"
                size="small"
                style={styles.remedy}
                onPress={() =>
                  "change" in remedy
                    ? edit(remedy.change, remedy.notice)
                    : show({ kind: "leg", ...remedy })
                }
              />
            ))}
          </View>
        </Banner>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingBottom: space.md },
  remedies: { flexDirection: "row", gap: space.sm, paddingBottom: space.xs },
  remedy: { flex: 1, paddingHorizontal: "5%" },
});
