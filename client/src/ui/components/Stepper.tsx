import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { themedStyles } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import IconButton from "./IconButton";
import Text from "./Text";

interface Props {
  /** Completes "Decrease …" and "Increase …". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
}

export default function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange,
}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <IconButton
        repeats
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text
        variant="bodyStrong"
        centered
        aria-live="polite"
        style={styles.value}
      >
        {format(value)}
      </Text>
      <IconButton
        repeats
        icon={Plus}
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  value: { minWidth: 32, fontVariant: ["tabular-nums"] },
}));
