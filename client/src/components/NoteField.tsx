import { StyleSheet, View } from "react-native";
import { MAX_NOTE_LENGTH } from "@/domain/data/fields";
import { formatCount } from "@/domain/wording";
import Field from "@/ui/components/Field";
import LinkedText from "@/ui/components/LinkedText";
import Text from "@/ui/components/Text";
import { splitAtLinks } from "@/ui/links";
import { space } from "@/ui/tokens/spacing";

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A note being edited. Its links are listed below, since a field's text cannot be tapped. */
export default function NoteField(field: Props) {
  const links = splitAtLinks(field.value).filter(({ url }) => url);
  return (
    <View>
      <Field {...field} multiline maxLength={MAX_NOTE_LENGTH} />
      {field.value.length >= MAX_NOTE_LENGTH && (
        <Text role="alert" variant="caption" tone="caution">
          A note holds at most {formatCount(MAX_NOTE_LENGTH)} characters.
        </Text>
      )}
      {links.map(({ text }, index) => (
        <LinkedText key={index} numberOfLines={1} style={styles.link}>
          {text}
        </LinkedText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ link: { paddingVertical: space.md } });
