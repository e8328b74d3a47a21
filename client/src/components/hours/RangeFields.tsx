import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import TimeField from "@/components/time/TimeField";
import type { RangeText } from "@/domain/schedule/hoursDraft";
import Button from "@/ui/components/Button";
import FieldRow from "@/ui/components/FieldRow";
import { space } from "@/ui/tokens/spacing";

const USUAL_OPENING_AT = 9 * 60;
const USUAL_CLOSING_AT = 17 * 60;

interface Props {
  /** Without one, these are the usual hours. */
  weekdayName?: string;
  ranges: RangeText[];
  onChange: (ranges: RangeText[]) => void;
}

/** A day's opening and closing times, and any second opening after a break. */
export default function RangeFields({ weekdayName, ranges, onChange }: Props) {
  const onDay = weekdayName ? ` on ${weekdayName}` : "";
  const set = (index: number, range: RangeText) =>
    onChange(ranges.map((each, at) => (at === index ? range : each)));
  return (
    <View style={styles.ranges}>
      {ranges.map(([opens, closes], index) => (
        <FieldRow key={index} leastWidth={130}>
          <TimeField
            label={`${index > 0 ? "Opens again" : "Opens"}${onDay}`}
            placeholder="Any time"
            suggestedAt={USUAL_OPENING_AT}
            text={opens}
            onChangeText={text => set(index, [text, closes])}
          />
          <TimeField
            label={`${index > 0 ? "Closes again" : "Closes"}${onDay}`}
            placeholder="Any time"
            suggestedAt={USUAL_CLOSING_AT}
            text={closes}
            onChangeText={text => set(index, [opens, text])}
          />
        </FieldRow>
      ))}
      {ranges.length === 1 && !!ranges[0]?.[1] && (
        <Button
          label="Opens again later"
          spokenLabel={`Opens again later${onDay}`}
          icon={Plus}
          tone="link"
          size="small"
          style={styles.more}
          onPress={() => onChange([...ranges, ["", ""]])}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ranges: { gap: space.sm },
  more: { alignSelf: "flex-start", marginVertical: -space.sm },
});
