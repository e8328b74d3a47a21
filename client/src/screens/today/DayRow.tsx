import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import StopDisc from "@/components/StopDisc";
import type { PlannedStop } from "@/domain/schedule/plan";
import { keepFiguresWhole } from "@/domain/wording";
import Text from "@/ui/components/Text";
import Touchable from "@/ui/components/Touchable";
import { useTheme } from "@/ui/theme";
import { space } from "@/ui/tokens/spacing";
import { useTodayTools } from "./todayContext";

const TIME_WIDTH = 44;
const MOST_TIME_SCALE = 1.5;

interface Props {
  at: number;
  /** Absent for home. */
  entry?: PlannedStop;
  number?: number;
  name: string;
  detail?: string;
  warnings?: string[];
  /** Inside the row's target. */
  tag?: ReactNode;
  /** A control of its own, beside the row's target. */
  action?: ReactNode;
  onPress?: () => void;
}

export default function DayRow(props: Props) {
  const { at, entry, number, name, detail, warnings = [], onPress } = props;
  const { colors } = useTheme();
  const { formatTime } = useTodayTools().clock;
  const scale = Math.min(useWindowDimensions().fontScale, MOST_TIME_SCALE);
  const isDone = entry?.stop.doneAt !== undefined;
  const isBooked = !isDone && entry?.stop.bookedTime !== undefined;
  const tone = warnings.length > 0 ? "danger" : isBooked ? "main" : "secondary";
  const [time, ...suffixes] = formatTime(at).split(" ");
  const Frame = onPress ? Touchable : View;

  return (
    <View style={styles.row}>
      <Frame style={styles.target} {...(onPress && { onPress })}>
        <View style={[styles.timeCell, { width: TIME_WIDTH * scale }]}>
          <Text
            variant={tone === "secondary" ? "meta" : "label"}
            tone={tone}
            maxFontSizeMultiplier={MOST_TIME_SCALE}
            style={styles.time}
          >
            {time}
          </Text>
          <View style={styles.underTime}>
            {isBooked && <Lock size={10} color={colors.text} />}
            {suffixes.length > 0 && (
              <Text
                variant="caption"
                tone={tone}
                maxFontSizeMultiplier={MOST_TIME_SCALE}
                style={styles.suffix}
              >
                {suffixes.join(" ")}
              </Text>
            )}
          </View>
        </View>
        <StopDisc entry={entry} number={number} />
        <View style={styles.words}>
          <Text
            variant={isDone ? "body" : "subheading"}
            tone={isDone ? "secondary" : "main"}
            numberOfLines={isDone ? 1 : 2}
          >
            {name}
          </Text>
          {detail ? (
            <Text variant="meta" tone="secondary">
              {keepFiguresWhole(detail)}
            </Text>
          ) : null}
          {warnings.map(warning => (
            <Text key={warning} variant="label" tone="danger">
              {warning}
            </Text>
          ))}
        </View>
        {props.tag}
      </Frame>
      {props.action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
  target: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: 6,
    paddingHorizontal: space.sm,
  },
  timeCell: { alignItems: "flex-end" },
  time: { lineHeight: 16, fontVariant: ["tabular-nums"] },
  underTime: { flexDirection: "row", alignItems: "center", gap: 2 },
  suffix: { fontSize: 11, lineHeight: 13 },
  words: { flex: 1, marginLeft: space.xs },
});
