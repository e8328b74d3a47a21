import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useDeviceClock } from "@/hooks/useDeviceClock";
import Field from "@/ui/components/Field";
import IconButton from "@/ui/components/IconButton";
import type { TimeFieldProps } from "./timeFieldProps";

/** What could still become a time is no error while it is being typed. */
const UNFINISHED = /^\s*\d{0,2}[:.]?\d?\s*$/;

/** In a browser a time is typed. Phones have their own pickers. */
export default function TimeField({
  label,
  placeholder,
  text,
  onChangeText,
}: TimeFieldProps) {
  const { readTime, writeTime } = useDeviceClock();
  const [isTyping, setTyping] = useState(false);
  const time = readTime(text);
  const isWrong = !time && text.trim() && !(isTyping && UNFINISHED.test(text));
  return (
    <Field
      label={label}
      placeholder={placeholder}
      autoCorrect={false}
      value={text}
      onChangeText={onChangeText}
      onFocus={() => setTyping(true)}
      onBlur={() => {
        setTyping(false);
        if (time) onChangeText(writeTime(time));
      }}
      error={isWrong ? `Enter a time like ${writeTime("13:30")}.` : undefined}
      trailing={
        text !== "" && (
          <IconButton
            icon={X}
            tone="quiet"
            label={`Clear ${label.toLowerCase()}`}
            onPress={() => onChangeText("")}
          />
        )
      }
    />
  );
}
