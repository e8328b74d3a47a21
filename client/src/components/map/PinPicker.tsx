import { formatPoint, type LatLng } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { useAtom, useStore } from "jotai";
import { useEffect, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { around } from "@/domain/map/viewport";
import { keyOfHit } from "@/domain/places/results";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import { findWellKnown } from "@/services/geocoder";
import { placesAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import Card from "@/ui/components/Card";
import Row from "@/ui/components/Row";
import SearchBox from "@/ui/components/SearchBox";
import Sheet from "@/ui/components/Sheet";
import { space } from "@/ui/tokens/spacing";
import { lastViewAtom } from "./lastView";
import MapSurface from "./MapSurface";
import Pin from "./Pin";
import { useFocus } from "./useFocus";

const TOWN_SPAN = 0.08;
const QUARTER_SPAN = 0.015;
const LISTED_HITS = 4;

interface Props {
  initial?: LatLng;
  categoryId: string;
  onPick: (point: LatLng) => void;
  onClose: () => void;
}

export default function PinPicker({
  initial,
  categoryId,
  onPick,
  onClose,
}: Props) {
  const look = useCategoryLook()(categoryId);
  const [lastView, setLastView] = useAtom(lastViewAtom);
  const store = useStore();
  // A hotel is most likely in the town whose places were saved last.
  const [start] = useState(() => {
    const latest = store.get(placesAtom).at(-1);
    return initial
      ? around(initial)
      : !lastView && latest
        ? around(latest, TOWN_SPAN)
        : undefined;
  });
  const [focus, setFocus] = useFocus(() => start ?? lastView);
  const [point, setPoint] = useState(initial);
  const [typed, setTyped] = useState("");
  const [hits, setHits] = useState<GeocodeHit[]>([]);
  useEffect(
    () =>
      void findWellKnown(typed, focus).then(found =>
        setHits(found.slice(0, LISTED_HITS)),
      ),
    [typed, focus],
  );

  function jumpTo({ lat, lng, isTown }: GeocodeHit) {
    Keyboard.dismiss();
    setTyped("");
    setPoint({ lat, lng });
    setFocus(around({ lat, lng }, isTown ? TOWN_SPAN : QUARTER_SPAN));
  }

  return (
    <Sheet
      holdsList
      title="Drop a pin"
      subtitle={point ? formatPoint(point) : "Tap the map, then drag the pin."}
      onClose={onClose}
      footer={
        <Button
          label="Use this pin"
          disabled={!point}
          onPress={() => point && onPick(point)}
        />
      }
    >
      <MapSurface
        focus={focus}
        onPress={setPoint}
        onLongPress={setPoint}
        // Searches send the last view, and an earlier pin may be where the user stands.
        onViewChange={start ? undefined : setLastView}
        markers={
          point
            ? [
                {
                  id: "pin",
                  ...point,
                  label: "Dropped pin",
                  view: <Pin look={look} isChosen />,
                  onDragEnd: setPoint,
                },
              ]
            : []
        }
      />
      <Card flush style={styles.search}>
        <SearchBox
          label="Go to a town or a sight"
          boxStyle={styles.clear}
          placeholder="Go to a town or a sight"
          value={typed}
          onChangeText={setTyped}
        />
        <View>
          {hits.map(hit => (
            <Row
              key={keyOfHit(hit)}
              title={hit.name}
              detail={hit.address}
              onPress={() => jumpTo(hit)}
            />
          ))}
        </View>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  clear: { backgroundColor: "transparent" },
  search: { margin: space.lg },
});
