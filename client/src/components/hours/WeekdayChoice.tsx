import { View } from "react-native";
import { shortWeekday, WEEKDAY_NAMES } from "@/domain/schedule/hoursWords";
import Text from "@/ui/components/Text";
import Touchable from "@/ui/components/Touchable";
import { themedStyles, useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";
import { MOST_SCALE } from "@/ui/tokens/type";

interface Props {
  /** A weekday's name completes it: "Closed on". */
  label: string;
  /** Monday first. */
  chosen: readonly boolean[];
  onChange: (weekday: number, isOn: boolean) => void;
}

export default function WeekdayChoice({ label, chosen, onChange }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View style={styles.days}>
        {chosen.map((isOn, weekday) => (
          <Touchable
            key={weekday}
            shrinks
            role="checkbox"
            aria-label={`${label} ${WEEKDAY_NAMES[weekday]}`}
            aria-checked={isOn}
            onPress={() => onChange(weekday, !isOn)}
            style={[styles.day, isOn && styles.dayOn]}
          >
            <Text
              variant="label"
              maxFontSizeMultiplier={MOST_SCALE.pinned}
              color={isOn ? colors.onStrong : colors.text}
            >
              {shortWeekday(weekday)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: 6 },
  days: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  day: {
    flexGrow: 1,
    maxWidth: 64,
    paddingHorizontal: space.xs,
    alignItems: "center",
    borderRadius: radius.small,
    backgroundColor: colors.field,
  },
  dayOn: { backgroundColor: colors.strong },
}));
