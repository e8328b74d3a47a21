import Pencil from "lucide-react-native/icons/pencil";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { View } from "react-native";
import { itemProblem } from "@/domain/packing/items";
import IconButton from "@/ui/components/IconButton";
import Text from "@/ui/components/Text";
import TextDialog from "@/ui/components/TextDialog";
import TickBox from "@/ui/components/TickBox";
import Touchable from "@/ui/components/Touchable";
import { themedStyles } from "@/ui/theme";
import { space } from "@/ui/tokens/spacing";

interface Props {
  text: string;
  /** A template's items have no tick. */
  tick?: { isOn: boolean; onChange: (isOn: boolean) => void };
  /** The texts of the whole list, this one included. */
  listed: readonly string[];
  onEdit: (text: string) => void;
  onRemove: () => void;
}

export default function ItemRow({
  text,
  tick,
  listed,
  onEdit,
  onRemove,
}: Props) {
  const styles = useStyles();
  const [isEditing, setEditing] = useState(false);
  return (
    <View style={styles.row}>
      {tick ? (
        <Touchable
          role="checkbox"
          aria-checked={tick.isOn}
          onPress={() => tick.onChange(!tick.isOn)}
          style={styles.target}
        >
          <TickBox isOn={tick.isOn} />
          <Text
            tone={tick.isOn ? "secondary" : "main"}
            style={[styles.text, tick.isOn && styles.struck]}
          >
            {text}
          </Text>
        </Touchable>
      ) : (
        <Text style={styles.text}>{text}</Text>
      )}
      <IconButton
        icon={Pencil}
        tone="quiet"
        label={`Edit ${text}`}
        onPress={() => setEditing(true)}
      />
      <IconButton
        icon={X}
        tone="quiet"
        label={`Remove ${text}`}
        onPress={onRemove}
      />
      {isEditing && (
        <TextDialog
          title="Edit item"
          label="Item"
          text={text}
          problemOf={typed =>
            itemProblem(
              typed,
              listed.filter(other => other !== text),
            )
          }
          onSave={onEdit}
          onClose={() => setEditing(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginLeft: space.lg,
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  target: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
  },
  text: { flex: 1 },
  struck: { textDecorationLine: "line-through" },
}));
