import { useNavigation } from "@react-navigation/native";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { getStringAsync } from "expo-clipboard";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { Keyboard } from "react-native";
import PinButtons from "@/components/finder/PinButtons";
import PlaceBox from "@/components/finder/PlaceBox";
import { townRoute } from "@/components/finder/townRoute";
import { findingOfHit } from "@/domain/places/form/finding";
import { ownNameOf } from "@/domain/places/form/values";
import Button from "@/ui/components/Button";
import { showToast } from "@/ui/toast";
import PastedList from "./PastedList";
import PointChoice from "./PointChoice";
import SearchResults from "./SearchResults";
import type { Box } from "./useBox";
import type { FormControl } from "./usePlaceForm";

interface Props {
  control: FormControl;
  box: Box;
  autoFocus?: boolean;
  offersPaste?: boolean;
  /** Whatever is chosen is where the link's place lies. */
  isForLink?: boolean;
  isForTrip?: boolean;
}

/** The one box, what it finds, and the ways to set a pin without it. */
export default function BoxSection({
  control: { form, draft, dispatch },
  box,
  autoFocus,
  offersPaste,
  isForLink,
  isForTrip,
}: Props) {
  const navigation = useNavigation();
  const { content } = box;

  const paste = () =>
    getStringAsync().then(
      copied =>
        copied
          ? box.type(copied)
          : showToast("There is no text on the clipboard."),
      () => showToast("Couldn't read the clipboard. Paste into the box."),
    );

  async function choose(hit: GeocodeHit, words: string) {
    Keyboard.dismiss();
    // For a place that has a name already, a town is only where it lies.
    const town = ownNameOf(form) ? undefined : await townRoute(hit);
    if (town)
      return navigation.navigate(
        "Town",
        isForTrip ? { ...town, isForTrip } : town,
      );
    box.clear();
    const result = findingOfHit(hit, words);
    dispatch({ type: "choose", result, isMatch: isForLink });
  }

  return (
    <>
      <PlaceBox
        hidesLabel={false}
        autoFocus={autoFocus}
        value={box.text}
        onChangeText={box.type}
      />
      {offersPaste && content.kind === "empty" && !draft.point && (
        <Button
          label="Paste"
          icon={ClipboardPaste}
          tone="neutral"
          size="medium"
          onPress={paste}
        />
      )}
      {content.kind === "words" && (
        <SearchResults
          words={content.words}
          form={form}
          isForPin={Boolean(form.saved || isForLink)}
          onChoose={hit => choose(hit, content.words)}
        />
      )}
      {content.kind === "coordinates" && !content.point && (
        <PointChoice text={box.text.trim()} onChoose={box.setPin} />
      )}
      {content.kind === "list" && <PastedList text={content.text} />}
      {content.kind !== "link" && content.kind !== "list" && (
        <PinButtons
          pin={draft.point}
          categoryId={draft.categoryId}
          onPin={box.setPin}
        />
      )}
    </>
  );
}
