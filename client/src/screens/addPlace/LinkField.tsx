import { getStringAsync } from "expo-clipboard";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Button from "@/ui/components/Button";
import SearchBox from "@/ui/components/SearchBox";
import { showToast } from "@/ui/toast";

const LINE_LENGTH = 24;

interface Props {
  text: string;
  onType: (text: string) => void;
}

export default function LinkField({ text, onType }: Props) {
  const paste = () =>
    getStringAsync().then(
      copied =>
        copied
          ? onType(copied)
          : showToast("There is no text on the clipboard."),
      () => showToast("Couldn't read the clipboard. Paste into the box."),
    );
  return (
    <>
      {/* A one-line field would drop the line breaks between names and links. */}
      <SearchBox
        label="Map link"
        hidesLabel={false}
        placeholder="Google or Apple Maps"
        multiline
        numberOfLines={text.length > LINE_LENGTH ? 3 : 1}
        inputMode="url"
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        value={text}
        onChangeText={onType}
        {...(!text && { trailing: null })}
      />
      {!text && (
        <Button
          label="Paste"
          icon={ClipboardPaste}
          tone="neutral"
          onPress={paste}
        />
      )}
    </>
  );
}
