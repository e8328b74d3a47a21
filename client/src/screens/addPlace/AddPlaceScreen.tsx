import { toPoint } from "@saved-places/common/coordinates";
import { findLinks } from "@saved-places/common/links/findLinks";
import { MAX_SHARED_TEXT_LENGTH } from "@saved-places/common/wire/links";
import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent, useState } from "react";
import { type Change, inOneStep } from "@/domain/data/change";
import { addPlace } from "@/domain/places/changes";
import { EMPTY_DRAFT } from "@/domain/places/draft";
import {
  keepAllForLater,
  removeKeptLink,
  storeLinks,
} from "@/domain/shares/keptLinks";
import { counted } from "@/domain/wording";
import { useCommit } from "@/hooks/useCommit";
import type { ScreenProps } from "@/navigation/routes";
import { newId } from "@/services/ids";
import {
  findSharedPlace,
  type SharedPlace,
} from "@/services/shares/findSharedPlace";
import { keptLinksAtom } from "@/store/atoms";
import { retriedLinksAtom } from "@/store/sharedPlaces";
import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
import ButtonRow from "@/ui/components/ButtonRow";
import Row from "@/ui/components/Row";
import Segmented from "@/ui/components/Segmented";
import Text from "@/ui/components/Text";
import { showToast } from "@/ui/toast";
import LinkFailure from "./LinkFailure";
import LinkField from "./LinkField";
import PlaceForm from "./PlaceForm";
import { useLatestAnswer } from "./useLatestAnswer";
import { usePlaceDraft } from "./usePlaceDraft";

const DEBOUNCE_MS = 150;
const MODES = [
  { value: "link", label: "Paste link" },
  { value: "manual", label: "Manual" },
] as const;

export default function AddPlaceScreen({
  navigation,
  route: { params },
}: ScreenProps<"AddPlace">) {
  const commit = useCommit();
  const links = useAtomValue(keptLinksAtom);
  const retried = useAtomValue(retriedLinksAtom);
  const [id] = useState(newId);
  const [kept] = useState(links.find(link => link.id === params?.keptLinkId));
  const [mode, setMode] = useState(
    params?.mode === "manual" ? "manual" : "link",
  );
  const [typed, setTyped] = useState(kept?.text ?? "");
  /** The answer whose place is in the form. */
  const [filled, setFilled] = useState<SharedPlace>();
  const state = usePlaceDraft(
    {
      ...EMPTY_DRAFT,
      point: toPoint(Number(params?.lat), Number(params?.lng)),
    },
    true,
  );

  const text = typed.trim();
  const isAsShared = text === kept?.text;
  const queued = kept
    ? links.filter(link => link.isNew && link.id !== kept.id).length
    : 0;
  // A late answer must not overwrite what is being entered by hand.
  const { answer, askAgain } = useLatestAnswer(
    mode === "link" ? text : "",
    isAsShared ? 0 : DEBOUNCE_MS,
    async question => {
      if (
        question.length > MAX_SHARED_TEXT_LENGTH ||
        findLinks(question).length < 2
      )
        return retried.get(question) ?? findSharedPlace(question);
      return "several" as const;
    },
  );
  const found = answer === "several" ? undefined : answer;

  const take = useEffectEvent(() => {
    if (answer === "several") {
      // Each link then opens in a form of its own.
      if (
        commit(inOneStep(removeKeptLink(kept?.id), storeLinks(text, "now"))).ok
      )
        navigation.goBack();
    } else if (answer && !answer.failure && answer !== filled) {
      state.prefill(answer);
      setFilled(answer);
    }
  });
  useEffect(() => void (answer && take()), [answer]);

  function keep(...others: Change[]) {
    if (!commit(inOneStep(storeLinks(text, "later"), ...others)).ok) return;
    navigation.goBack();
    showToast("Kept for later, on the Places tab");
  }

  function enterManually() {
    if (mode === "manual") return;
    // An earlier link's pin must not be left to pass for this one's.
    const isOutdated = state.isEdited
      ? found?.failure && filled && !state.isPinChosen
      : found?.name || filled;
    if (!isFilled && isOutdated) {
      state.prefill({
        ...found,
        url: found?.isOffline ? found.url : undefined,
      });
      setFilled(undefined);
    }
    setMode("manual");
  }

  const isFilled = found !== undefined && found === filled;
  const showsLink =
    !isAsShared || found?.failure !== undefined || mode === "manual";
  return (
    <PlaceForm
      title="Add Place"
      placeId={id}
      announcesSave={kept !== undefined}
      state={state}
      shared={isFilled ? filled : undefined}
      hidesFields={mode === "link" && !isFilled}
      cancelLabel={queued > 0 ? "Skip" : undefined}
      toChange={fields =>
        inOneStep(addPlace(id, fields), removeKeptLink(kept?.id))
      }
    >
      {queued > 0 && (
        <Row
          flush
          title={`${counted(queued, "more link")} to go`}
          trailing={
            <Button
              label="Keep all for later"
              tone="link"
              size="medium"
              onPress={() => keep(keepAllForLater)}
            />
          }
        />
      )}
      {showsLink && (
        <Segmented
          label="How to add"
          options={MODES}
          value={mode}
          onChange={next =>
            next === "manual" ? enterManually() : setMode(next)
          }
        />
      )}
      {showsLink && mode === "link" && (
        <LinkField text={typed} onType={setTyped} />
      )}
      {mode === "link" && text !== "" && !found && (
        <Text role="status" variant="meta" tone="secondary">
          Reading the link…
        </Text>
      )}
      {found?.failure && (
        <LinkFailure
          reason={found.failure}
          onRetry={askAgain}
          onKeep={() => keep()}
          onManual={enterManually}
        />
      )}
      {isFilled && found.isOffline && !state.isEdited && (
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
              onPress={() => keep()}
            />
          </ButtonRow>
        </Banner>
      )}
    </PlaceForm>
  );
}
