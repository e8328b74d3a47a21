import { useAtom, useAtomValue, useSetAtom, useStore } from "jotai";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { NO_FILTERS } from "@/domain/places/search/filter";
import { counted } from "@/domain/wording";
import { placesByIdAtom } from "@/store/atoms";
import { justSavedAtom } from "@/store/justSaved";
import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
import { GUTTER, space } from "@/ui/tokens/spacing";
import { filtersAtom, shownPlacesAtom } from "./filters";

/** Says so when a filter hides what was just saved, until the filters change. */
export default function HiddenNotice() {
  const store = useStore();
  const [placeIds, setJustSaved] = useAtom(justSavedAtom);
  useEffect(
    () => store.sub(filtersAtom, () => setJustSaved(undefined)),
    [store, setJustSaved],
  );
  return placeIds && <HiddenPlaces placeIds={placeIds} />;
}

function HiddenPlaces({ placeIds }: { placeIds: readonly string[] }) {
  const placesById = useAtomValue(placesByIdAtom);
  const shown = useAtomValue(shownPlacesAtom);
  const setFilters = useSetAtom(filtersAtom);
  const [first, ...others] = placeIds
    .flatMap(id => placesById.get(id) ?? [])
    .filter(place => !shown.includes(place));
  if (!first) return null;
  const isOne = others.length === 0;
  const them = isOne ? "it" : "them";
  return (
    <View style={styles.notice}>
      <Banner
        hue="accent"
        icon={EyeOff}
        title={`Saved ${isOne ? first.name : counted(others.length + 1, "place")}`}
        message={`A filter hides ${them}.`}
        trailing={
          <Button
            label={`Show ${them}`}
            tone="link"
            size="medium"
            onPress={() => setFilters(NO_FILTERS)}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginTop: space.xs },
});
