import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import IconButton from "./IconButton";
import Text from "./Text";

const WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

/** As react-native-calendars passes them to a custom header. */
interface Props {
  month: { toString(pattern: string): string };
  addMonth: (count: number) => void;
}

export default function MonthHeader({ month, addMonth }: Props) {
  return (
    <>
      <View style={styles.row}>
        <IconButton
          repeats
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => addMonth(-1)}
        />
        <Text variant="heading" centered style={styles.fill}>
          {month.toString("MMMM yyyy")}
        </Text>
        <IconButton
          repeats
          icon={ChevronRight}
          label="Next month"
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map(name => (
          <Text
            key={name}
            variant="caption"
            tone="secondary"
            centered
            maxFontSizeMultiplier={1.3}
            style={styles.fill}
          >
            {name}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
});
