import { useNavigation } from "@react-navigation/native";
import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import { useAtomValue, useSetAtom } from "jotai";
import List from "lucide-react-native/icons/list";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Plus from "lucide-react-native/icons/plus";
import Scan from "lucide-react-native/icons/scan";
import { useEffect, useMemo, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import FilterChips from "@/components/FilterChips";
import { lastViewAtom } from "@/components/map/lastView";
import MapSurface from "@/components/map/MapSurface";
import Pin from "@/components/map/Pin";
import { useFocus } from "@/components/map/useFocus";
import { clusterPlaces } from "@/domain/map/clusters";
import { around, fitBelowControls, type Viewport } from "@/domain/map/viewport";
import { isSamePoint } from "@/domain/places/form/finding";
import type { Place } from "@/domain/places/schema";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import { findPosition } from "@/services/location";
import { placesAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import IconButton from "@/ui/components/IconButton";
import Page from "@/ui/components/Page";
import { themedStyles } from "@/ui/theme";
import { showToast } from "@/ui/toast";
import { radius } from "@/ui/tokens/radii";
import { COLUMN_WIDTH, space } from "@/ui/tokens/spacing";
import CloseMatchesNote from "./CloseMatchesNote";
import ClusterSheet from "./ClusterSheet";
import { filtersAtom, shownPlacesAtom } from "./filters";
import HiddenNotice from "./HiddenNotice";
import NoMatch from "./NoMatch";
import PinCard from "./PinCard";
import PlaceSearch from "./PlaceSearch";
import { placeMarkers } from "./placeMarkers";
import TripOffer from "./TripOffer";

const NEIGHBOURHOOD_SPAN = 0.03;
/** Zooming cannot part places this close, so they are listed instead. */
const SAME_SPOT_METERS = 100;

const haveSamePins = (a: readonly Place[], b: readonly Place[]) =>
  a.length === b.length &&
  a.every((place, at) => place.id === b[at]?.id && isSamePoint(place, b[at]));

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
  const [stacked, setStacked] = useState<string[]>();
  const spotsIn = useMemo(() => clusterPlaces(places), [places]);
  const chosen = places.find(place => place.id === chosenId);
  const fitAll = () => setFocus(now => fitBelowControls(places) ?? now);

  useEffect(() => void findPosition(false).then(setPosition), []);
  // Other results move the map, and a star on one of them does not.
  const fitted = useRef(places);
  useEffect(() => {
    if (!haveSamePins(fitted.current, places))
      setFocus(now => fitBelowControls(places) ?? now);
    fitted.current = places;
  }, [places, setFocus]);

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
      members.some(place => distanceMeters(place, centre) >= SAME_SPOT_METERS)
    )
      return setFocus(fitBelowControls(members));
    // In the order of the list.
    const isMember = new Set(members);
    setStacked(places.filter(place => isMember.has(place)).map(({ id }) => id));
  }

  const shownView = view ?? focus;
  const markers = placeMarkers(spotsIn(shownView), {
    view: shownView,
    mapWidth: Math.min(useWindowDimensions().width, COLUMN_WIDTH),
    chosenId,
    lookOf,
    onChoose: setChosenId,
    onOpenCluster: openCluster,
  });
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
        offersSights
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
          placeholder="Search"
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
      <CloseMatchesNote />
      <HiddenNotice />
      <TripOffer />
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
        <ClusterSheet
          placeIds={stacked}
          onClose={() => setStacked(undefined)}
          onChoose={id => {
            setStacked(undefined);
            setChosenId(id);
          }}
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
