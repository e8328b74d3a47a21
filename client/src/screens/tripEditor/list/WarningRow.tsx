import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { type Remedy, remediesFor } from "@/domain/planning/remedies";
import type { PlannedDay } from "@/domain/schedule/plan";
import type { Warning } from "@/domain/schedule/warnings";
import { describeWarning } from "@/domain/schedule/warningWords";
import { useEditor } from "@/screens/tripEditor/editor";
import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
import FieldRow from "@/ui/components/FieldRow";
import { space } from "@/ui/tokens/spacing";

interface Props {
  day: PlannedDay;
  warning: Warning;
  /** There it shows only the smallest remedy, beside its words if they have room. */
  isUnderStop: boolean;
}

export default function WarningRow({ day, warning, isUnderStop }: Props) {
  const { plan, limitHours, clock, columns, edit, show } = useEditor();
  const { formatTime } = clock;
  const remedies = useMemo(
    () =>
      remediesFor(plan, day, warning, limitHours, {
        now: new Date(),
        formatTime,
      }),
    [plan, day, warning, limitHours, formatTime],
  );
  function apply(remedy: Remedy) {
    if ("change" in remedy) edit(remedy.change, remedy.notice);
    else if ("stopId" in remedy) show({ kind: "stop", stopId: remedy.stopId });
    else show({ kind: "leg", ...remedy });
  }
  const { title, detail } = describeWarning(
    warning,
    day,
    limitHours,
    formatTime,
  );
  const isBeside = isUnderStop && !columns.isNarrow;
  const buttons = remedies
    .slice(0, isUnderStop ? 1 : undefined)
    .map(remedy => (
      <Button
        key={remedy.label}
        label={remedy.label}
        tone="floating"
        size="small"
        style={isBeside ? styles.beside : styles.below}
        onPress={() => apply(remedy)}
      />
    ));
  const isOnlyWithTransfer =
    warning.kind === "transfer" || warning.kind === "transferWalking";
  return (
    <View style={isUnderStop ? styles.inCard : styles.aboveCard}>
      <Banner
        isQuiet
        hue={isOnlyWithTransfer ? "caution" : "danger"}
        title={title}
        message={detail ?? remedies[0]?.detail}
        trailing={isBeside && buttons}
      >
        {!isBeside && buttons.length > 0 && (
          <View style={styles.remedies}>
            <FieldRow leastWidth={140}>{buttons}</FieldRow>
          </View>
        )}
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  aboveCard: { paddingBottom: space.md },
  inCard: { paddingHorizontal: space.sm, paddingVertical: 2 },
  remedies: { paddingBottom: space.xs },
  below: { flexGrow: 1 },
  beside: { maxWidth: "50%", marginRight: -space.xs },
});
