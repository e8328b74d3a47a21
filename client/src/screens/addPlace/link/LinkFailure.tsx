import {
  isRequestFailure,
  type UnreadableReason,
} from "@saved-places/common/wire/links";
import Clock from "lucide-react-native/icons/clock";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Search from "lucide-react-native/icons/search";
import Unlink from "lucide-react-native/icons/unlink";
import ExactSpotButton from "@/components/exactSpot/ExactSpotButton";
import Button from "@/ui/components/Button";
import EmptyState from "@/ui/components/EmptyState";
import type { LinkState } from "./useLink";

const CAUSES: Record<UnreadableReason, string> = {
  "not-a-map-link": "It is not a link from a map app.",
  "no-place": "It doesn't say where the place is.",
  list: "It is a list, not a place. Share its places one by one.",
  search: "Choose one of its results in the map app, and share that.",
  offline: "There is no connection, and a short link needs one.",
  busy: "The server is busy. Try again in a minute.",
  "server-error": "The server answered with an error.",
  "dead-link": "The short link leads nowhere just now.",
  "too-long": "The text is over 20,000 characters.",
};

export interface WaysOn {
  onKeep?: () => void;
  onManual: () => void;
  /** Only a stored link can be removed. */
  onRemove?: () => void;
}

interface Props extends WaysOn {
  reason: UnreadableReason;
  link: LinkState;
}

export default function LinkFailure({
  reason,
  link,
  onKeep,
  onManual,
  onRemove,
}: Props) {
  const isSearch = reason === "search";
  const mayPass = reason === "dead-link" || isRequestFailure(reason);
  const isOffline = reason === "offline";
  const keep = onKeep && (
    <Button
      label="Keep for later"
      icon={Clock}
      tone={isOffline ? "primary" : "neutral"}
      onPress={onKeep}
    />
  );
  return (
    <EmptyState
      icon={isSearch ? Search : Unlink}
      hue={isSearch || isOffline ? "caution" : "danger"}
      title={
        isSearch
          ? "This link is a search, not a place"
          : "Couldn't read this link"
      }
      message={`${CAUSES[reason]} Your link is still in the box above.`}
    >
      {isOffline && keep}
      {mayPass && (
        <Button
          label="Retry"
          icon={RotateCw}
          tone={isOffline ? "neutral" : "primary"}
          onPress={link.askAgain}
        />
      )}
      {reason === "no-place" && (
        <ExactSpotButton
          place={{ sourceUrl: link.answer?.url }}
          onFound={link.settle}
        />
      )}
      {!isOffline && reason !== "too-long" && keep}
      <Button
        label="Add manually"
        icon={Pencil}
        tone="neutral"
        onPress={onManual}
      />
      {onRemove && <Button label="Remove" tone="danger" onPress={onRemove} />}
    </EmptyState>
  );
}
