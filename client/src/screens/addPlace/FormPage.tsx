import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useRef, useState } from "react";
import { keepExistingPlace } from "@/actions/keepExistingPlace";
import { type SaveOutcome, savePlace } from "@/actions/savePlace";
import { describeDuplicate } from "@/domain/places/duplicates";
import { checkDraft } from "@/domain/places/form/draft";
import { holdsTyping, type PlaceForm } from "@/domain/places/form/reducer";
import { useAction } from "@/hooks/useAction";
import { announceCommit } from "@/hooks/useCommit";
import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
import ButtonRow from "@/ui/components/ButtonRow";
import DiscardDialog from "@/ui/components/DiscardDialog";
import IconButton from "@/ui/components/IconButton";
import Page from "@/ui/components/Page";
import PageBody from "@/ui/components/PageBody";
import PageFooter from "@/ui/components/PageFooter";
import PageHeader from "@/ui/components/PageHeader";
import { showToast } from "@/ui/toast";
import PlaceFields, { type FieldsProps } from "./PlaceFields";

interface Props extends FieldsProps {
  title: string;
  placeId: string;
  hidesFields: boolean;
  /** With more links to go, "Skip" stands in for "Cancel". */
  onSkip?: () => void;
  /** The waiting place or share that the form was opened for. */
  keptLinkId?: string;
  /** Above the fields. */
  children?: ReactNode;
}

/** A look-up that arrives late is no reason to take a warning down. */
const isSameInput = (a: PlaceForm, b: PlaceForm) =>
  (["typed", "link", "result", "pin", "coordinates"] as const).every(
    part => a[part] === b[part],
  );

/** The page of Add Place and Edit Place: the fields, and saving or leaving them. */
export default function FormPage({
  title,
  placeId,
  hidesFields,
  onSkip,
  keptLinkId,
  children,
  ...fieldsProps
}: Props) {
  const navigation = useNavigation();
  const save = useAction({ savePlace });
  const keepExisting = useAction({ keepExistingPlace });
  const { form, draft } = fieldsProps.control;
  const { fields, errors } = checkDraft(draft);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isSaving, setSaving] = useState(false);
  const [last, setLast] = useState<{ form: PlaceForm; outcome: SaveOutcome }>();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const isDone = useRef(false);
  const duplicate =
    last?.outcome.type === "duplicate" && isSameInput(last.form, form)
      ? last.outcome
      : undefined;

  usePreventRemove(holdsTyping(form), ({ data }) =>
    isDone.current ? navigation.dispatch(data.action) : setLeaving(data.action),
  );

  function leave(action: NavigationAction) {
    if (isDone.current) return;
    isDone.current = true;
    navigation.dispatch(action);
  }

  async function submit(allowsDuplicate: boolean) {
    setSaving(true);
    const outcome = await save({ placeId, form, allowsDuplicate, keptLinkId });
    setSaving(false);
    setLast({ form, outcome });
    if (outcome.type === "invalid") setShowsErrors(true);
    if (outcome.type === "refused") showToast(outcome.reason);
    if (outcome.type !== "saved") return;
    leave(StackActions.pop());
    // A share may close onto a screen that does not show the place.
    if (keptLinkId) showToast(`Saved ${outcome.fields.name}`);
  }

  function openExisting(twinId: string) {
    if (announceCommit(keepExisting(twinId, form, keptLinkId)).ok)
      leave(StackActions.replace("PlaceDetail", { placeId: twinId }));
  }

  const footer = duplicate ? (
    <>
      <Banner
        hue="caution"
        title="You may have saved this already"
        message={describeDuplicate(duplicate.twin, duplicate.fields)}
      />
      <ButtonRow>
        <Button
          label="Save anyway"
          tone="neutral"
          onPress={() => submit(true)}
        />
        <Button
          label="Open existing"
          onPress={() => openExisting(duplicate.twin.id)}
        />
      </ButtonRow>
    </>
  ) : (
    <>
      {showsErrors && !fields && (
        <Banner hue="danger" title="Not saved yet: check the marked fields" />
      )}
      <ButtonRow>
        <Button
          label={onSkip ? "Skip" : "Cancel"}
          tone="neutral"
          onPress={onSkip ?? navigation.goBack}
        />
        <Button label="Save" isBusy={isSaving} onPress={() => submit(false)} />
      </ButtonRow>
    </>
  );

  return (
    <Page>
      <PageHeader title={title}>
        <IconButton icon={X} label="Close" onPress={navigation.goBack} />
      </PageHeader>
      <PageBody>
        {children}
        {!hidesFields && (
          <PlaceFields
            {...fieldsProps}
            errors={showsErrors ? errors : { note: errors.note }}
          />
        )}
      </PageBody>
      {!hidesFields && <PageFooter>{footer}</PageFooter>}
      {leaving && (
        <DiscardDialog
          onKeep={() => setLeaving(undefined)}
          onDiscard={() => leave(leaving)}
        />
      )}
    </Page>
  );
}
