import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import StopDisc from "@/components/StopDisc";
import type { PlannedStop } from "@/domain/schedule/plan";
import { keepFiguresWhole } from "@/domain/wording";
import Text from "@/ui/components/Text";
import Touchable from "@/ui/components/Touchable";
import WordsAndAside from "@/ui/components/WordsAndAside";
import { useTheme } from "@/ui/theme";
import { space } from "@/ui/tokens/spacing";
import { MOST_SCALE } from "@/ui/tokens/type";
import { useTextRoom } from "@/ui/useTextRoom";
import { useTodayTools } from "./todayContext";

const TIME_WIDTH = 44;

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
  const scale = Math.min(useTextRoom().fontScale, MOST_SCALE.pinned);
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
            maxFontSizeMultiplier={MOST_SCALE.pinned}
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
                maxFontSizeMultiplier={MOST_SCALE.pinned}
                style={styles.suffix}
              >
                {suffixes.join(" ")}
              </Text>
            )}
          </View>
        </View>
        <StopDisc entry={entry} number={number} />
        <WordsAndAside aside={props.tag}>
          <Text
            variant={isDone ? "body" : "subheading"}
            tone={isDone ? "secondary" : "main"}
            numberOfLines={isDone ? 2 : 3}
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
        </WordsAndAside>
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
});
