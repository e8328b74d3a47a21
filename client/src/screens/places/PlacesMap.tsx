import { useNavigation } from "@react-navigation/native";
import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import { useAtomValue, useSetAtom } from "jotai";
import List from "lucide-react-native/icons/list";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Plus from "lucide-react-native/icons/plus";
import Scan from "lucide-react-native/icons/scan";
import { useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import FilterChips from "@/components/FilterChips";
import { lastViewAtom } from "@/components/map/lastView";
import MapSurface from "@/components/map/MapSurface";
import Pin from "@/components/map/Pin";
import type { MapMarker } from "@/components/map/surface";
import { useFocus } from "@/components/map/useFocus";
import { clusterPlaces } from "@/domain/map/clusters";
import { around, fitBelowControls, type Viewport } from "@/domain/map/viewport";
import type { Place } from "@/domain/places/schema";
import { counted } from "@/domain/wording";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import { findPosition } from "@/services/location";
import { placesAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import IconButton from "@/ui/components/IconButton";
import MenuSheet from "@/ui/components/MenuSheet";
import Page from "@/ui/components/Page";
import { themedStyles } from "@/ui/theme";
import { showToast } from "@/ui/toast";
import { radius } from "@/ui/tokens/radii";
import { space } from "@/ui/tokens/spacing";
import { filtersAtom, shownPlacesAtom } from "./filters";
import NoMatch from "./NoMatch";
import PinCard from "./PinCard";
import PlaceSearch from "./PlaceSearch";

const NEIGHBOURHOOD_SPAN = 0.03;
/** Zooming cannot part places this close, so they are listed instead. */
const SAME_SPOT_METERS = 100;
const MAX_LISTED = 100;

interface Props {
  onShowList: () => void;
}

export default function PlacesMap({ onShowList }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const lookOf = useCategoryLook();
  const places = useAtomValue(shownPlacesAtom);
  const hasPlaces = useAtomValue(placesAtom).length > 0;
  const setLastView = useSetAtom(lastViewAtom);
  const [focus, setFocus] = useFocus(() => fitBelowControls(places));
  const [view, setView] = useState<Viewport>();
  const [position, setPosition] = useState<LatLng>();
  const hasCentredOnUser = useRef(false);
  const [chosenId, setChosenId] = useState<string>();
  const [stacked, setStacked] = useState<Place[]>();
  const spotsIn = useMemo(() => clusterPlaces(places), [places]);
  const chosen = places.find(place => place.id === chosenId);
  const fitAll = () => setFocus(now => fitBelowControls(places) ?? now);

  useEffect(() => void findPosition(false).then(setPosition), []);
  // biome-ignore lint/correctness/useExhaustiveDependencies: a filter moves the map, and a star does not
  useEffect(fitAll, [places.length]);

  async function locate() {
    const found = await findPosition(true);
    setPosition(found);
    hasCentredOnUser.current ||= found !== undefined;
    if (found) return setFocus(around(found, NEIGHBOURHOOD_SPAN));
    showToast("Your position isn't available. Allow location to see it.");
    fitAll();
  }

  function openCluster(members: Place[], centre: LatLng) {
    if (
      members.every(place => distanceMeters(place, centre) < SAME_SPOT_METERS)
    )
      setStacked(members.slice(0, MAX_LISTED));
    else setFocus(fitBelowControls(members));
  }

  const markers = spotsIn(view ?? focus).map(
    ({ lat, lng, ...spot }): MapMarker => {
      if ("count" in spot) {
        const { id, count, members } = spot;
        return {
          id: `${id}/${count}`,
          lat,
          lng,
          label: counted(count, "place"),
          view: <Pin count={count} />,
          onPress: () => openCluster(members(), { lat, lng }),
        };
      }
      const { id, name, categoryId, isPinApproximate } = spot.place;
      const pin = (
        <Pin
          key={id}
          look={lookOf(categoryId)}
          isChosen={id === chosenId}
          isApproximate={isPinApproximate}
        />
      );
      return {
        id: `${id}/${categoryId}/${name}/${isPinApproximate}/${id === chosenId}`,
        lat,
        lng,
        label: isPinApproximate ? `${name}, approximate pin` : name,
        view: pin,
        onPress: () => setChosenId(id),
      };
    },
  );
  if (position)
    markers.unshift({
      id: "you",
      ...position,
      label: "Your position",
      view: <Pin dot="position" />,
    });

  return (
    <Page>
      <MapSurface
        focus={focus}
        markers={markers}
        onViewChange={next => {
          setView(next);
          // Searches send the last view, which must not give the position away.
          if (!hasCentredOnUser.current) setLastView(next);
        }}
        onPress={() => setChosenId(undefined)}
        onLongPress={point =>
          navigation.navigate("AddPlace", { mode: "manual", ...point })
        }
      />
      <View style={styles.top}>
        <PlaceSearch
          placeholder="Search places"
          style={styles.search}
          boxStyle={styles.searchBox}
        />
        <Button
          label="List"
          icon={List}
          tone="floating"
          size="pill"
          onPress={onShowList}
        />
        <IconButton
          icon={Plus}
          tone="primary"
          label="Add place"
          onPress={() => navigation.navigate("AddPlace")}
        />
      </View>
      <FilterChips filtersAtom={filtersAtom} />
      <View style={styles.side}>
        <IconButton
          icon={LocateFixed}
          tone="floating"
          label="Show my position"
          onPress={locate}
        />
        <IconButton
          icon={Scan}
          tone="floating"
          label="Fit all places"
          onPress={fitAll}
        />
      </View>
      {hasPlaces && places.length === 0 && (
        <View style={styles.notice}>
          <NoMatch />
        </View>
      )}
      {chosen && (
        <PinCard place={chosen} onClose={() => setChosenId(undefined)} />
      )}
      {stacked && (
        <MenuSheet
          title="Places here"
          onClose={() => setStacked(undefined)}
          items={stacked.map(({ id, name, categoryId }) => ({
            title: name,
            icon: lookOf(categoryId).icon,
            onPress: () => setChosenId(id),
          }))}
        />
      )}
    </Page>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  top: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    margin: space.lg,
    marginBottom: space.xs,
  },
  search: { flex: 1 },
  searchBox: {
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.control,
  },
  side: { alignSelf: "flex-end", gap: space.sm, margin: space.lg },
  notice: { marginHorizontal: space.xxl },
}));
