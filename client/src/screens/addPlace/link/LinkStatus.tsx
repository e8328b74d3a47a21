import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
import ButtonRow from "@/ui/components/ButtonRow";
import Text from "@/ui/components/Text";
import LinkFailure from "./LinkFailure";
import type { LinkState } from "./useLink";

interface Props {
  link: LinkState;
  /** Another try would then replace what the user has done. */
  isEdited: boolean;
  onKeep?: () => void;
  onManual: () => void;
}

/** How reading the link is going, and the ways on if it failed. */
export default function LinkStatus({
  link: { answer, isPending, askAgain },
  isEdited,
  onKeep,
  onManual,
}: Props) {
  if (answer?.failure)
    return (
      <LinkFailure
        reason={answer.failure}
        onRetry={askAgain}
        onKeep={onKeep}
        onManual={onManual}
      />
    );
  if (isPending)
    return (
      <Text role="status" variant="meta" tone="secondary">
        Reading the link…
      </Text>
    );
  if (!answer?.isOffline || isEdited || !onKeep) return null;
  return (
    <Banner hue="neutral" title="No connection, so it was not looked up">
      <ButtonRow>
        <Button
          label="Retry"
          tone="floating"
          size="medium"
          onPress={askAgain}
        />
        <Button
          label="Keep for later"
          tone="floating"
          size="medium"
          onPress={onKeep}
        />
      </ButtonRow>
    </Banner>
  );
}
