import StickyNote from "lucide-react-native/icons/sticky-note";
import { StyleSheet, View } from "react-native";
import { useEditor } from "@/screens/tripEditor/editor";
import LinkedText from "@/ui/components/LinkedText";
import { useTheme } from "@/ui/theme";
import { space } from "@/ui/tokens/spacing";
import { typeScale } from "@/ui/tokens/type";
import { COLUMN_GAP } from "./columns";
import Rail from "./Rail";
import type { Thread } from "./rows";
import TimeCell from "./TimeCell";

interface Props {
  note: string;
  lines: number;
  thread?: Thread;
  isOnDay: boolean;
}

/** A row of its own, so that its links are not inside the stop's button. */
export default function StopNoteRow({ note, lines, thread, isOnDay }: Props) {
  const { colors } = useTheme();
  const { fontScale } = useEditor().columns;
  const minHeight = lines * typeScale.meta.lineHeight * fontScale + space.xs;
  return (
    <View style={[styles.row, !isOnDay && styles.idea, { minHeight }]}>
      {isOnDay && <TimeCell />}
      <Rail thread={thread} />
      <StickyNote size={13} color={colors.textSecondary} style={styles.icon} />
      <LinkedText
        variant="meta"
        tone="secondary"
        numberOfLines={lines}
        style={styles.note}
      >
        {note}
      </LinkedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: COLUMN_GAP, paddingRight: space.lg },
  idea: { paddingLeft: space.lg },
  icon: { marginTop: 3 },
  note: { flex: 1 },
});
