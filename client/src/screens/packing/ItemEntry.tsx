import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { isReturnPress, readItems } from "@/domain/packing/items";
import Field from "@/ui/components/Field";
import IconButton from "@/ui/components/IconButton";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";

interface Props {
  /** Says whether the items were taken. */
  onAdd: (items: string[]) => boolean;
}

export default function ItemEntry({ onAdd }: Props) {
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();

  function add(typed: string) {
    const read = readItems(typed);
    setError("error" in read ? read.error : undefined);
    setText("items" in read && onAdd(read.items) ? "" : typed.trim());
  }

  function change(typed: string) {
    if (typed.includes("\n")) add(isReturnPress(text, typed) ? text : typed);
    else setText(typed);
  }

  return (
    <View style={styles.row}>
      {/* A one-line field would drop the line breaks of a pasted list. */}
      <Field
        label="Add an item"
        placeholder="Add an item"
        hidesLabel
        multiline
        numberOfLines={1}
        value={text}
        error={error}
        onChangeText={change}
        style={styles.field}
      />
      <IconButton
        icon={Plus}
        tone="strong"
        label="Add item"
        onPress={() => add(text)}
        style={styles.add}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm, padding: space.lg },
  field: { flex: 1 },
  add: { width: 48, height: 48, borderRadius: radius.control },
});
