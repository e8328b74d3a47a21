import { View } from "react-native";
import { themedStyles } from "@/ui/theme";
import { RAIL_WIDTH } from "./columns";
import type { Thread } from "./rows";

interface Props {
  thread?: Thread;
}

/** The column of the stops' numbers, in a row between two stops. */
export default function Rail({ thread }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.rail}>
      {thread && (
        <View style={[styles.thread, thread === "dotted" && styles.dotted]} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  rail: { width: RAIL_WIDTH, alignSelf: "stretch", alignItems: "center" },
  // iOS draws a dotted border only when all four sides have one.
  thread: {
    flex: 1,
    width: 2,
    borderWidth: 1,
    borderColor: colors.outline,
    opacity: 0.5,
  },
  dotted: { borderStyle: "dotted" },
}));
