import type { UnreadableReason } from "@saved-places/common/wire/links";
import Clock from "lucide-react-native/icons/clock";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Unlink from "lucide-react-native/icons/unlink";
import Button from "@/ui/components/Button";
import EmptyState from "@/ui/components/EmptyState";

const CAUSES: Record<UnreadableReason, string> = {
  "not-a-map-link": "It is not a map link from Google Maps or Apple Maps.",
  "no-place": "It doesn't say where the place is.",
  list: "It is a list, not a place. Share its places one by one.",
  search: "It is a search, not a place. Choose a result, and share that.",
  offline: "There is no connection, and a short link needs one.",
  busy: "The server is busy. Try again in a minute.",
  "server-error": "The server answered with an error.",
  "dead-link": "The short link leads nowhere.",
  "too-long": "The text is over 20,000 characters.",
};

interface Props {
  reason: UnreadableReason;
  onRetry: () => void;
  onKeep?: () => void;
  onManual: () => void;
}

export default function LinkFailure({
  reason,
  onRetry,
  onKeep,
  onManual,
}: Props) {
  return (
    <EmptyState
      icon={Unlink}
      hue="danger"
      title="Couldn't read this link"
      message={`${CAUSES[reason]} Your link is still in the box above.`}
    >
      {reason === "offline" && (
        <>
          <Button label="Retry" icon={RotateCw} onPress={onRetry} />
          {onKeep && (
            <Button
              label="Keep for later"
              icon={Clock}
              tone="neutral"
              onPress={onKeep}
            />
          )}
        </>
      )}
      <Button
        label="Add manually"
        icon={Pencil}
        tone="neutral"
        onPress={onManual}
      />
    </EmptyState>
  );
}
