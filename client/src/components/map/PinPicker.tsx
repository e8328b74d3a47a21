import { formatPoint, type LatLng } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { useAtom } from "jotai";
import { useEffect, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { around } from "@/domain/map/viewport";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import { findWellKnown } from "@/services/geocoder";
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
const LISTED_TOWNS = 4;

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
  const [focus, setFocus] = useFocus(() =>
    initial ? around(initial) : lastView,
  );
  const [point, setPoint] = useState(initial);
  const [typed, setTyped] = useState("");
  const [towns, setTowns] = useState<GeocodeHit[]>([]);
  useEffect(
    () =>
      void findWellKnown(typed).then(hits =>
        setTowns(hits.filter(hit => hit.isTown).slice(0, LISTED_TOWNS)),
      ),
    [typed],
  );

  function jumpTo({ lat, lng }: LatLng) {
    Keyboard.dismiss();
    setTyped("");
    setPoint({ lat, lng });
    setFocus(around({ lat, lng }, TOWN_SPAN));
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
        onViewChange={initial ? undefined : setLastView}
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
          label="Go to a town"
          boxStyle={styles.clear}
          placeholder="Go to a town"
          value={typed}
          onChangeText={setTyped}
        />
        <View>
          {towns.map(town => (
            <Row
              key={formatPoint(town)}
              title={town.name}
              detail={town.address}
              onPress={() => jumpTo(town)}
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
