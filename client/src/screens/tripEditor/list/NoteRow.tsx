import Pencil from "lucide-react-native/icons/pencil";
import { StyleSheet, View } from "react-native";
import { listName } from "@/domain/trips/dates";
import { useEditor } from "@/screens/tripEditor/editor";
import IconButton from "@/ui/components/IconButton";
import LinkedText from "@/ui/components/LinkedText";
import { space } from "@/ui/tokens/spacing";

const SHOWN_LINES = 4;

interface Props {
  note: string;
  /** Without one, it is the trip's note. */
  dayIndex?: number;
}

export default function NoteRow({ note, dayIndex }: Props) {
  const { show } = useEditor();
  const isOfTrip = dayIndex === undefined;
  return (
    <View style={[styles.row, isOfTrip ? styles.trip : styles.day]}>
      <LinkedText
        variant="meta"
        tone="secondary"
        numberOfLines={SHOWN_LINES}
        style={styles.note}
      >
        {note}
      </LinkedText>
      <IconButton
        icon={Pencil}
        tone="quiet"
        label={`Edit the note of ${isOfTrip ? "the trip" : listName(dayIndex)}`}
        style={styles.edit}
        onPress={() =>
          show(isOfTrip ? { kind: "details" } : { kind: "editDay", dayIndex })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  trip: { paddingTop: space.lg },
  day: { paddingBottom: space.sm },
  note: { flex: 1 },
  edit: { marginRight: -space.md },
});
