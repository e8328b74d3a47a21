import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { distanceMeters } from "@saved-places/common/geo";
import { useStore } from "jotai";
import X from "lucide-react-native/icons/x";
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { BUILT_IN } from "@/domain/categories/builtIn";
import type { Change } from "@/domain/data/change";
import type { PlaceFields as Fields } from "@/domain/places/changes";
import { checkDraft, type PlaceDraft } from "@/domain/places/draft";
import { findDuplicate } from "@/domain/places/duplicates";
import type { Place } from "@/domain/places/schema";
import { formatDistance } from "@/domain/wording";
import { useCommit } from "@/hooks/useCommit";
import type { SharedPlace } from "@/services/shares/findSharedPlace";
import { categoriesByIdAtom, placesAtom } from "@/store/atoms";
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
import PlaceFields from "./PlaceFields";
import type { DraftState } from "./usePlaceDraft";

interface Props {
  title: string;
  placeId: string;
  state: DraftState;
  shared?: SharedPlace;
  cancelLabel?: string;
  /** For a share, which may close onto a screen that does not show the place. */
  announcesSave?: boolean;
  toChange: (fields: Fields) => Change;
  hidesFields?: boolean;
  /** Above the fields. */
  children?: ReactNode;
}

export default function PlaceForm({
  title,
  placeId,
  state,
  shared,
  cancelLabel = "Cancel",
  announcesSave,
  toChange,
  hidesFields,
  children,
}: Props) {
  const navigation = useNavigation();
  const store = useStore();
  const commit = useCommit();
  const { draft, isLocating } = state;
  const { fields, errors } = checkDraft(draft);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isSaving, setSaving] = useState(false);
  const [warning, setWarning] = useState<{ about: PlaceDraft; twin: Place }>();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const isDone = useRef(false);
  const twin = warning?.about === draft ? warning.twin : undefined;

  usePreventRemove(state.isEdited, ({ data }) =>
    isDone.current ? navigation.dispatch(data.action) : setLeaving(data.action),
  );

  function leave(action: NavigationAction) {
    if (isDone.current) return;
    isDone.current = true;
    navigation.dispatch(action);
  }

  function save() {
    if (!fields) return setShowsErrors(true);
    const found = twin
      ? undefined
      : findDuplicate(store.get(placesAtom), { id: placeId, ...fields });
    if (found) return setWarning({ about: draft, twin: found });
    const categoryId = store.get(categoriesByIdAtom).has(fields.categoryId)
      ? fields.categoryId
      : BUILT_IN.other.id;
    if (!commit(toChange({ ...fields, categoryId })).ok) return;
    leave(StackActions.pop());
    if (announcesSave) showToast(`Saved ${fields.name}`);
  }

  // Saving waits for the city and country, which may still be loading.
  const saveNow = useEffectEvent(save);
  useEffect(() => {
    if (!isSaving || isLocating) return;
    setSaving(false);
    saveNow();
  }, [isSaving, isLocating]);

  return (
    <Page>
      <PageHeader title={title}>
        <IconButton icon={X} label="Close" onPress={navigation.goBack} />
      </PageHeader>
      <PageBody>
        {children}
        {!hidesFields && (
          <PlaceFields
            state={state}
            shared={shared}
            errors={showsErrors ? errors : { note: errors.note }}
          />
        )}
      </PageBody>
      {twin && fields ? (
        <PageFooter>
          <Banner
            hue="caution"
            title="You may have saved this already"
            message={`${twin.name} is ${formatDistance(distanceMeters(twin, fields))} from this pin.`}
          />
          <ButtonRow>
            <Button label="Save anyway" tone="neutral" onPress={save} />
            <Button
              label="Open existing"
              onPress={() =>
                leave(StackActions.replace("PlaceDetail", { placeId: twin.id }))
              }
            />
          </ButtonRow>
        </PageFooter>
      ) : (
        !hidesFields && (
          <PageFooter>
            {showsErrors && !fields && (
              <Banner
                hue="danger"
                title="Not saved yet: check the marked fields"
              />
            )}
            <ButtonRow>
              <Button
                label={cancelLabel}
                tone="neutral"
                onPress={navigation.goBack}
              />
              <Button
                label="Save"
                isBusy={isSaving}
                onPress={() => setSaving(true)}
              />
            </ButtonRow>
          </PageFooter>
        )
      )}
      {leaving && (
        <DiscardDialog
          onKeep={() => setLeaving(undefined)}
          onDiscard={() => leave(leaving)}
        />
      )}
    </Page>
  );
}
