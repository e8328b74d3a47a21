import type { ReactNode } from "react";
import { View } from "react-native";
import Text from "@/ui/components/Text";
import { themedStyles } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";

interface Props {
  status: string;
  trailing?: ReactNode;
  children: ReactNode;
}

/** The tinted card for what is happening now: the trip under way, or the next stop. */
export default function LivePanel({ status, trailing, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={styles.head}>
        <View style={styles.dot} />
        <Text variant="label" tone="accent" style={styles.status}>
          {status}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.hues.accent.tint,
  },
  head: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.sm,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.hues.accent.ink,
  },
  status: { flexGrow: 1, maxWidth: "90%" },
}));
