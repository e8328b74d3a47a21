import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
import ButtonRow from "@/ui/components/ButtonRow";
import Text from "@/ui/components/Text";
import LinkFailure, { type WaysOn } from "./LinkFailure";
import type { LinkState } from "./useLink";

const CAUSES = {
  offline: "No connection",
  busy: "The server is busy",
  "server-error": "The server answered with an error",
};

interface Props extends WaysOn {
  link: LinkState;
  /** Another try would then replace what the user has done. */
  isEdited: boolean;
  /** It is kept on Places already, whatever the user does here. */
  isWaiting?: boolean;
}

/** How reading the link is going, and the ways on if it failed. */
export default function LinkStatus({
  link,
  isEdited,
  isWaiting,
  ...waysOn
}: Props) {
  const { answer, isPending, askAgain } = link;
  const { onKeep } = waysOn;
  if (answer?.failure)
    return <LinkFailure reason={answer.failure} link={link} {...waysOn} />;
  if (isPending)
    return (
      <Text role="status" variant="meta" tone="secondary">
        Reading the link…
      </Text>
    );
  if (!answer?.requestFailure || isEdited || !onKeep) return null;
  const title = `${CAUSES[answer.requestFailure]}, so it was not looked up`;
  if (isWaiting)
    return (
      <Text role="status" variant="meta" tone="secondary">
        {title}
      </Text>
    );
  return (
    <Banner hue="neutral" title={title}>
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
