import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { atom, useAtom, useAtomValue } from "jotai";
import Check from "lucide-react-native/icons/check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ListChecks from "lucide-react-native/icons/list-checks";
import MapIcon from "lucide-react-native/icons/map";
import Plus from "lucide-react-native/icons/plus";
import { useCallback, useState } from "react";
import { BackHandler, Platform, StyleSheet } from "react-native";
import FilterChips from "@/components/FilterChips";
import { formatCount } from "@/domain/wording";
import { useSelection } from "@/hooks/useSelection";
import { placesAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import IconButton from "@/ui/components/IconButton";
import MenuSheet from "@/ui/components/MenuSheet";
import Page from "@/ui/components/Page";
import PageHeader from "@/ui/components/PageHeader";
import { GUTTER, space } from "@/ui/tokens/spacing";
import FirstRun from "./FirstRun";
import { filtersAtom, orderAtom } from "./filters";
import KeptLinks from "./KeptLinks";
import PlaceList from "./PlaceList";
import PlaceSearch from "./PlaceSearch";
import PlacesMap from "./PlacesMap";
import SelectionBar from "./SelectionBar";

const ORDERS = ["newest", "name", "city"] as const;
const placeCountAtom = atom(get => get(placesAtom).length);

export default function PlacesScreen() {
  const navigation = useNavigation();
  const count = useAtomValue(placeCountAtom);
  const [order, setOrder] = useAtom(orderAtom);
  const { selected, setSelected, toggle } = useSelection();
  const [showsMap, setShowsMap] = useState(false);
  const [showsMenu, setShowsMenu] = useState(false);
  const backToList = useCallback(() => {
    setSelected(undefined);
    setShowsMap(false);
    return true;
  }, [setSelected]);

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
        <PageHeader title={`${formatCount(selected.length)} selected`}>
          <Button
            label="Done"
            tone="neutral"
            size="pill"
            onPress={backToList}
          />
        </PageHeader>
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
      <KeptLinks />
      {count === 0 ? (
        <FirstRun />
      ) : (
        <>
          <PlaceSearch
            placeholder="Search name, city or note"
            style={styles.search}
          />
          <FilterChips filtersAtom={filtersAtom} />
          <PlaceList selected={selected} onToggle={toggle} />
        </>
      )}
      {selected && <SelectionBar placeIds={selected} onDone={backToList} />}
      {showsMenu && (
        <MenuSheet
          title="Sort and select"
          onClose={() => setShowsMenu(false)}
          items={[
            {
              title: "Select places",
              icon: ListChecks,
              onPress: () => setSelected([]),
            },
            ...ORDERS.map(each => ({
              title: `Sort by ${each}`,
              ...(each === order.by && {
                icon: Check,
                tone: "accent" as const,
              }),
              onPress: () => setOrder({ by: each }),
            })),
          ]}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: space.sm },
});
