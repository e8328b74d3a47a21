import { View } from "react-native";
import Text from "@/ui/components/Text";
import { themedStyles } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";

interface Props {
  label: string;
  percent: number;
}

export default function Progress({ label, percent }: Props) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text variant="label">
        {label}… {percent}%
      </Text>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  progress: { flexGrow: 1, gap: space.xs },
  track: {
    height: 6,
    overflow: "hidden",
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  done: { height: "100%", backgroundColor: colors.primary },
}));
