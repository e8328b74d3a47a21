import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import { GUTTER } from "@/ui/tokens/spacing";
import Button from "./Button";
import CalendarDay from "./CalendarDay";
import MonthHeader from "./MonthHeader";
import PickerField from "./PickerField";

const NARROW_WIDTH = 370;
const THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

interface Props {
  label: string;
  /** YYYY-MM-DD. */
  value?: string;
  onChange: (value?: string) => void;
}

export default function DateField({ label, value, onChange }: Props) {
  const [isOpen, setOpen] = useState(false);
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const shown = value
    ? format(parseISO(`${value}T12:00`), "EEE d MMM yyyy")
    : "No date yet";

  function choose(date?: string) {
    setOpen(false);
    onChange(date);
  }

  return (
    <View style={styles.field}>
      <PickerField
        label={label}
        value={shown}
        icon={CalendarDays}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!isOpen);
        }}
      />
      {isOpen && (
        <Calendar
          hideExtraDays
          firstDay={1}
          current={value}
          markedDates={value ? { [value]: { selected: true } } : {}}
          customHeader={MonthHeader}
          dayComponent={CalendarDay}
          theme={THEME}
          style={isNarrow && styles.wide}
          onDayPress={day => choose(day.dateString)}
        />
      )}
      {isOpen && value && (
        <Button
          label="Remove the date"
          tone="link"
          size="medium"
          onPress={() => choose(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  // Seven 44-point days need all of a narrow phone's width.
  wide: { marginHorizontal: -GUTTER },
});
