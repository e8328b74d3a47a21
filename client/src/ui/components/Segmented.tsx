import { View } from "react-native";
import type { Icon } from "@/ui/icon";
import { themedStyles, useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";
import Text from "./Text";
import Touchable from "./Touchable";

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: Icon }[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(({ icon: Glyph, ...option }) => {
        const isOn = option.value === value;
        const ink = isOn ? colors.text : colors.textSecondary;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isOn}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isOn && styles.segmentOn]}>
              {Glyph && <Glyph size={16} color={ink} />}
              <Text variant="bodyStrong" color={ink} centered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: 2,
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  target: {
    flexGrow: 1,
    minWidth: "25%",
    paddingVertical: space.xs,
    paddingHorizontal: 2,
  },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.xs,
    borderRadius: radius.small,
  },
  segmentOn: { backgroundColor: colors.thumb },
}));
