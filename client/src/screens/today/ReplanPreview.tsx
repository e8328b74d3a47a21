import Archive from "lucide-react-native/icons/archive";
import Clock from "lucide-react-native/icons/clock";
import Info from "lucide-react-native/icons/info";
import { ActivityIndicator, View } from "react-native";
import { timeWarnings } from "@/domain/schedule/warnings";
import { useCommit } from "@/hooks/useCommit";
import Badge from "@/ui/components/Badge";
import Button from "@/ui/components/Button";
import ButtonRow from "@/ui/components/ButtonRow";
import Card from "@/ui/components/Card";
import Text from "@/ui/components/Text";
import type { Icon } from "@/ui/icon";
import { themedStyles, useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";
import RestRows from "./RestRows";
import Section from "./Section";
import { useTodayTools } from "./todayContext";
import { useReplan } from "./useReplan";

interface Props {
  onClose: () => void;
}

export default function ReplanPreview({ onClose }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const commit = useCommit();
  const { today, clock } = useTodayTools();
  const { replan, isCurrent } = useReplan(today);
  const { rest, dropped = [], startsAt, change } = replan ?? {};

  function apply() {
    if (change && commit(change, { notice: "Replanned the rest of today" }).ok)
      onClose();
  }

  const remark = (Glyph: Icon, words: string, subject?: string) => (
    <View style={styles.remark}>
      <Glyph size={16} color={colors.textSecondary} />
      <Text variant="meta" style={styles.words}>
        {subject && <Text variant="label">{subject} </Text>}
        {words}
      </Text>
    </View>
  );

  return (
    <Section
      title="Replan the rest of today"
      trailing={<Badge label="Preview" />}
    >
      <Card flush style={styles.card}>
        {rest ? (
          <RestRows rest={rest} isPreview />
        ) : (
          <ActivityIndicator aria-label="Replanning" style={styles.waiting} />
        )}
        <View style={styles.foot}>
          {dropped.length > 0 &&
            remark(
              Archive,
              `${dropped.length === 1 ? "moves" : "move"} to the backup list`,
              dropped.map(({ place }) => place.name).join(", "),
            )}
          {startsAt !== undefined &&
            remark(Clock, `Today starts at ${clock.formatTime(startsAt)}`)}
          {rest &&
            !change &&
            remark(
              Info,
              timeWarnings(rest).length > 0
                ? "No other order would help."
                : "The rest of today works as it is.",
            )}
          <ButtonRow>
            <Button
              label="Keep my plan"
              tone="neutral"
              size="medium"
              onPress={onClose}
            />
            {change && (
              <Button
                label="Apply"
                size="medium"
                disabled={!isCurrent}
                onPress={apply}
              />
            )}
          </ButtonRow>
        </View>
      </Card>
    </Section>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { paddingTop: space.xs },
  waiting: { padding: space.xxl },
  foot: { gap: space.md, padding: space.md },
  remark: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  words: { flex: 1 },
}));
