import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { clockTimeOf, minutesOf } from "@/domain/schedule/clockTime";
import { useDeviceClock } from "@/hooks/useDeviceClock";
import Button from "@/ui/components/Button";
import ButtonRow from "@/ui/components/ButtonRow";
import PickerField from "@/ui/components/PickerField";
import Sheet from "@/ui/components/Sheet";
import type { TimeFieldProps } from "./timeFieldProps";

/** The pickers take a date. On this one no clocks change, so every time exists. */
const dateAt = (minutes: number) => new Date(2001, 0, 10, 0, minutes);

export default function TimeField({
  label,
  placeholder,
  text,
  onChangeText,
  suggestedAt,
}: TimeFieldProps) {
  const { uses24Hours, readTime, writeTime } = useDeviceClock();
  /** What the iPhone's wheels show, while they are open. */
  const [turnedTo, setTurnedTo] = useState<Date>();

  function choose(date?: Date) {
    setTurnedTo(undefined);
    onChangeText(
      writeTime(date && clockTimeOf(date.getHours() * 60 + date.getMinutes())),
    );
  }

  function open() {
    Keyboard.dismiss();
    const time = readTime(text);
    const value = dateAt(time ? minutesOf(time) : suggestedAt);
    if (Platform.OS !== "android") return setTurnedTo(value);
    DateTimePickerAndroid.open({
      mode: "time",
      value,
      is24Hour: uses24Hours,
      neutralButton: time ? { label: "Clear" } : undefined,
      onValueChange: (_, date) => choose(date),
      onNeutralButtonPress: () => choose(),
    });
  }

  return (
    <>
      <PickerField
        label={label}
        value={text || placeholder}
        icon={Clock}
        onPress={open}
      />
      {turnedTo && (
        <Sheet title={label} onClose={() => setTurnedTo(undefined)}>
          <DateTimePicker
            testID="time wheels"
            mode="time"
            display="spinner"
            value={turnedTo}
            style={styles.wheels}
            onValueChange={(_, date) => setTurnedTo(date)}
          />
          <ButtonRow>
            <Button label="Clear" tone="neutral" onPress={() => choose()} />
            <Button label="Set time" onPress={() => choose(turnedTo)} />
          </ButtonRow>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: "center" } });
