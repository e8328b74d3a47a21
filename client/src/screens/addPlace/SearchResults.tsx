import { useNavigation } from "@react-navigation/native";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { Keyboard } from "react-native";
import NewResults from "@/components/finder/NewResults";
import ResultGroup from "@/components/finder/ResultGroup";
import ResultRow from "@/components/finder/ResultRow";
import { useResults } from "@/components/finder/useResults";
import { lastViewAtom } from "@/components/map/lastView";
import type { PlaceForm } from "@/domain/places/form/reducer";
import { findSavedByName } from "@/domain/places/search/savedByName";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import { placesAtom } from "@/store/atoms";

const LISTED_SAVED = 3;

interface Props {
  words: string;
  form: PlaceForm;
  /** Saved places are then not listed apart, since the search is only for a pin. */
  isForPin: boolean;
  onChoose: (hit: GeocodeHit) => void;
}

export default function SearchResults({
  words,
  form,
  isForPin,
  onChoose,
}: Props) {
  const navigation = useNavigation();
  const lookOf = useCategoryLook();
  const places = useAtomValue(placesAtom);
  const lastView = useAtomValue(lastViewAtom);
  // Never the user's own pin, which may be where they stand.
  const near = form.result?.point ?? form.link?.point ?? lastView;
  const results = useResults(words, near, isForPin);
  const named = useMemo(
    () => (isForPin ? [] : findSavedByName(places, words, LISTED_SAVED)),
    [isForPin, places, words],
  );
  const saved = [...new Set([...results.saved, ...named])];
  return (
    <>
      <ResultGroup title="Already saved">
        {saved.map(({ id, name, categoryId, city }) => (
          <ResultRow
            key={id}
            name={name}
            detail={[lookOf(categoryId).name, city].filter(Boolean).join(" · ")}
            categoryId={categoryId}
            actionLabel="Open"
            onPress={() => {
              Keyboard.dismiss();
              navigation.navigate("PlaceDetail", { placeId: id });
            }}
          />
        ))}
      </ResultGroup>
      <NewResults
        results={results}
        hasSavedMatch={saved.length > 0}
        onChoose={onChoose}
      />
    </>
  );
}
