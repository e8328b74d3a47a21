import { parseCoordinates, toPoint } from "@saved-places/common/coordinates";
import { useEffect, useEffectEvent, useState } from "react";
import { findingOfWords } from "@/domain/places/form/finding";
import { EMPTY_FORM, isEdited } from "@/domain/places/form/reducer";
import { sharedTextOf } from "@/domain/shares/keptLinks";
import { counted } from "@/domain/wording";
import type { ScreenProps } from "@/navigation/routes";
import { newId } from "@/services/ids";
import Button from "@/ui/components/Button";
import Row from "@/ui/components/Row";
import BoxSection from "./BoxSection";
import FormPage from "./FormPage";
import LinkStatus from "./link/LinkStatus";
import { useLink } from "./link/useLink";
import { holdsSeveralLinks, useShareQueue } from "./link/useShareQueue";
import { useBox } from "./useBox";
import { usePlaceForm } from "./usePlaceForm";

export default function AddPlaceScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<"AddPlace">) {
  const [placeId] = useState(newId);
  const { kept, queued, ...queue } = useShareQueue(params.keptLinkId);
  const control = usePlaceForm({
    ...EMPTY_FORM,
    pin: toPoint(Number(params.lat), Number(params.lng)),
    coordinates: parseCoordinates(params.text ?? ""),
    words: params.name ? findingOfWords(params.name) : undefined,
  });
  const { form, draft } = control;
  const box = useBox(
    control,
    kept ? sharedTextOf(kept) : params.text,
    kept !== undefined,
  );
  const [isManual, setManual] = useState(params.mode === "manual");
  const [isSearching, setSearching] = useState(false);

  const text = box.content.kind === "link" ? box.content.text : "";
  const isSeveral = holdsSeveralLinks(text);
  const link = useLink(control, isSeveral ? "" : text, kept, box.isAsShared);
  const openInTurn = useEffectEvent(
    () => queue.openInTurn(text) && box.clear(),
  );
  useEffect(() => void (isSeveral && openInTurn()), [isSeveral]);

  function enterManually() {
    link.giveUp();
    box.clear();
    setManual(true);
  }

  function searchInstead() {
    box.type(draft.point ? "" : draft.name);
    setSearching(true);
  }

  const shared = form.link && link.filled;
  const isInDoubt = !draft.point || shared?.best || shared?.isApproximate;
  const showsBox = !box.isAsShared || link.answer?.failure !== undefined;
  const showsFields = text
    ? !link.isPending && !isSeveral
    : box.content.kind !== "words" &&
      Boolean(isManual || form.link || isEdited(form));
  return (
    <FormPage
      title="Add Place"
      placeId={placeId}
      control={control}
      onSkip={queued > 0 ? () => queue.keepForLater() : undefined}
      keptLinkId={kept?.id}
      hidesFields={!showsFields}
      shared={shared}
      onPin={box.setPin}
      onSpot={text ? link.settle : undefined}
      onSearch={text && isInDoubt ? searchInstead : undefined}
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
              onPress={navigation.goBack}
            />
          }
        />
      )}
      {showsBox && (
        <BoxSection
          control={control}
          box={box}
          autoFocus={isSearching || (!draft.point && !box.text)}
          offersPaste={!isManual && !form.link}
          isForLink={isSearching || kept !== undefined}
          isForTrip={params.isForTrip}
        />
      )}
      <LinkStatus
        link={link}
        isEdited={isEdited(form)}
        isWaiting={box.isAsShared && !kept?.isNew}
        onKeep={() => queue.keepForLater(text)}
        onManual={enterManually}
        onRemove={queue.remove}
      />
    </FormPage>
  );
}
