import { View } from "react-native";
import { themedStyles } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";
import Text from "./Text";
import Touchable from "./Touchable";

interface Props {
  label: string;
  showsLabel?: boolean;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export default function Switch({ label, showsLabel, isOn, onChange }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.knob, isOn && styles.knobOn]} />
      </View>
      {showsLabel && <Text variant="bodyStrong">{label}</Text>}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  track: {
    width: 44,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.track,
  },
  trackOn: {
    alignItems: "flex-end",
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  knob: {
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  knobOn: { backgroundColor: colors.onPrimary },
}));
