import type { LinkReading } from "@saved-places/common/wire/links";
import { getStringAsync } from "expo-clipboard";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Unlink from "lucide-react-native/icons/unlink";
import { useEffect, useEffectEvent } from "react";
import { readSharedText } from "@/services/links/readSharedText";
import Button from "@/ui/components/Button";
import EmptyState from "@/ui/components/EmptyState";
import Field from "@/ui/components/Field";
import Text from "@/ui/components/Text";
import { showToast } from "@/ui/toast";
import { useLatestAnswer } from "./useLatestAnswer";

const DEBOUNCE_MS = 150;

const CAUSES: Record<
  Extract<LinkReading, { type: "unreadable" }>["reason"],
  string
> = {
  "not-a-map-link": "It is not a Google Maps or Apple Maps link.",
  "no-place": "It doesn't say where the place is.",
  list: "It is a list, not a place.",
  offline: "A short link needs a connection.",
  "dead-link": "The short link leads nowhere.",
  "too-long": "The text is over 20,000 characters.",
};

interface Props {
  text: string;
  onType: (text: string) => void;
  onRead: (reading: Exclude<LinkReading, { type: "unreadable" }>) => void;
  onManual: () => void;
}

export default function LinkField({ text, onType, onRead, onManual }: Props) {
  const { answer, askAgain } = useLatestAnswer(
    text.trim(),
    DEBOUNCE_MS,
    readSharedText,
  );
  const deliver = useEffectEvent(onRead);
  useEffect(() => {
    if (answer && answer.type !== "unreadable") deliver(answer);
  }, [answer]);
  const paste = () =>
    getStringAsync().then(onType, () =>
      showToast("Couldn't read the clipboard. Paste into the box."),
    );

  return (
    <>
      <Field
        label="Map link"
        placeholder="From Google Maps or Apple Maps"
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        value={text}
        onChangeText={onType}
      />
      {!text && (
        <Button
          label="Paste"
          icon={ClipboardPaste}
          tone="neutral"
          onPress={paste}
        />
      )}
      {text.trim() !== "" && !answer && (
        <Text role="status" variant="meta" tone="secondary">
          Reading the link…
        </Text>
      )}
      {answer?.type === "unreadable" && (
        <EmptyState
          icon={Unlink}
          hue="danger"
          title="Couldn't read this link"
          message={`${CAUSES[answer.reason]} Your link is still in the box above.`}
        >
          {answer.reason === "offline" && (
            <Button label="Retry" onPress={askAgain} />
          )}
          <Button label="Add manually" tone="neutral" onPress={onManual} />
        </EmptyState>
      )}
    </>
  );
}
