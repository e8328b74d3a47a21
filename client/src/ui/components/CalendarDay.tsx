import { format } from "date-fns/format";
import type { DateData } from "react-native-calendars/src/types";
import { themedStyles, useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import Text from "./Text";
import Touchable from "./Touchable";

/** As react-native-calendars passes them to a custom day. */
interface Props {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

export default function CalendarDay({ date, state, marking, onPress }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (!date) return null;
  const isOn = marking?.selected === true;
  const isToday = state === "today";
  return (
    <Touchable
      role="radio"
      aria-checked={isOn}
      aria-label={format(
        new Date(date.year, date.month - 1, date.day, 12),
        "EEEE d MMMM yyyy",
      )}
      onPress={() => onPress?.(date)}
      style={[styles.day, isOn && styles.chosen]}
    >
      <Text
        variant={isOn || isToday ? "bodyStrong" : "body"}
        tone={isToday ? "accent" : "main"}
        color={isOn ? colors.onPrimary : undefined}
        maxFontSizeMultiplier={1.5}
      >
        {date.day}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  day: { alignItems: "center", borderRadius: radius.pill },
  chosen: { backgroundColor: colors.primary },
}));
