import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { type FocusEvent, Platform } from "react-native";
import Field from "./Field";
import IconButton from "./IconButton";

interface Range {
  min: number;
  max: number;
}

/** Undefined unless the text is a whole number in the range. */
export function readWhole(
  text: string,
  { min, max }: Range,
): number | undefined {
  const digits = text.normalize("NFKC").trim();
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max
    ? value
    : undefined;
}

/**
 * Safari needs the text selected again after the tap. `selectTextOnFocus` does
 * that even if a key came first, and the next key then replaces it.
 */
function selectInBrowser({ target }: FocusEvent) {
  const input = target as unknown as HTMLInputElement;
  const { value } = input;
  input.select();
  setTimeout(() => {
    if (input.value === value && input.matches(":focus")) input.select();
  });
}

interface Props extends Range {
  label: string;
  text: string;
  step?: number;
  onChangeText: (text: string) => void;
}

/** A whole number that is typed or stepped. */
export default function NumberField({
  label,
  text,
  min,
  max,
  step = 1,
  onChangeText,
}: Props) {
  const value = readWhole(text, { min, max });
  const move = (by: number) =>
    onChangeText(String(Math.min(max, Math.max(min, (value ?? 0) + by))));
  return (
    <Field
      label={label}
      inputMode="numeric"
      selectTextOnFocus={Platform.OS !== "web"}
      onFocus={Platform.OS === "web" ? selectInBrowser : undefined}
      value={text}
      onChangeText={onChangeText}
      error={
        value === undefined
          ? `Enter a whole number from ${min} to ${max}.`
          : undefined
      }
      trailing={
        <>
          <IconButton
            repeats
            icon={Minus}
            label={`Decrease ${label.toLowerCase()}`}
            disabled={value === min}
            onPress={() => move(-step)}
          />
          <IconButton
            repeats
            icon={Plus}
            label={`Increase ${label.toLowerCase()}`}
            disabled={value === max}
            onPress={() => move(step)}
          />
        </>
      }
    />
  );
}
