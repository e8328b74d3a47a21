import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { atom, useAtomValue, useSetAtom } from "jotai";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import MapIcon from "lucide-react-native/icons/map";
import Plus from "lucide-react-native/icons/plus";
import { useCallback, useState } from "react";
import { BackHandler, Platform, StyleSheet } from "react-native";
import FilterChips from "@/components/FilterChips";
import { formatCount } from "@/domain/wording";
import { placesAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import IconButton from "@/ui/components/IconButton";
import Page from "@/ui/components/Page";
import PageHeader from "@/ui/components/PageHeader";
import { GUTTER, space } from "@/ui/tokens/spacing";
import CloseMatchesNote from "./CloseMatchesNote";
import FirstRun from "./FirstRun";
import { filtersAtom } from "./filters";
import HiddenNotice from "./HiddenNotice";
import PinChores from "./PinChores";
import PlaceList from "./PlaceList";
import PlaceSearch from "./PlaceSearch";
import PlacesMap from "./PlacesMap";
import SelectionBar from "./SelectionBar";
import SelectionHeader from "./SelectionHeader";
import SortSheet from "./SortSheet";
import { pickedIdsAtom, selectedIdsAtom } from "./selection";
import TripOffer from "./TripOffer";
import { useLocalityFill } from "./useLocalityFill";
import { usePreparedSearch } from "./usePreparedSearch";

const placeCountAtom = atom(get => get(placesAtom).length);

export default function PlacesScreen() {
  const navigation = useNavigation();
  const count = useAtomValue(placeCountAtom);
  const selected = useAtomValue(selectedIdsAtom);
  const setPicked = useSetAtom(pickedIdsAtom);
  usePreparedSearch(count);
  useLocalityFill();
  const [showsMap, setShowsMap] = useState(false);
  const [showsMenu, setShowsMenu] = useState(false);
  const backToList = useCallback(() => {
    setPicked(undefined);
    setShowsMap(false);
    return true;
  }, [setPicked]);

  const takesBack =
    Platform.OS === "android" && (showsMap || selected !== undefined);
  useFocusEffect(
    useCallback(
      () =>
        takesBack
          ? BackHandler.addEventListener("hardwareBackPress", backToList).remove
          : undefined,
      [takesBack, backToList],
    ),
  );

  if (showsMap) return <PlacesMap onShowList={backToList} />;
  return (
    <Page isMuted={count === 0}>
      {selected ? (
        <SelectionHeader count={selected.size} onDone={backToList} />
      ) : (
        <PageHeader
          title="Places"
          subtitle={count > 0 ? `${formatCount(count)} saved` : undefined}
        >
          {count > 0 && (
            <IconButton
              icon={Ellipsis}
              label="Sort and select"
              onPress={() => setShowsMenu(true)}
            />
          )}
          <Button
            label="Map"
            icon={MapIcon}
            tone="neutral"
            size="pill"
            onPress={() => setShowsMap(true)}
          />
          <IconButton
            icon={Plus}
            tone="primary"
            label="Add place"
            onPress={() => navigation.navigate("AddPlace")}
          />
        </PageHeader>
      )}
      <PinChores />
      {count === 0 ? (
        <FirstRun />
      ) : (
        <>
          <PlaceSearch
            placeholder="Search name, city or note"
            style={styles.search}
          />
          <FilterChips filtersAtom={filtersAtom} />
          <CloseMatchesNote />
          <HiddenNotice />
          <TripOffer />
          <PlaceList selected={selected} />
        </>
      )}
      {selected && (
        <SelectionBar placeIds={[...selected]} onDone={backToList} />
      )}
      {showsMenu && (
        <SortSheet
          onSelect={() => setPicked([])}
          onClose={() => setShowsMenu(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: space.sm },
});
