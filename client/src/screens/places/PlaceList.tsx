import { useNavigation } from "@react-navigation/native";
import { distanceMeters } from "@saved-places/common/geo";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useAtomValue, useStore } from "jotai";
import { useCallback, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import PlaceRow, { PLACE_TEXT_INSET } from "@/components/PlaceRow";
import type { Place } from "@/domain/places/schema";
import { formatDistance } from "@/domain/wording";
import { useBatches } from "@/hooks/useBatches";
import { toggled } from "@/hooks/useSelection";
import Card from "@/ui/components/Card";
import Divider from "@/ui/components/Divider";
import { space } from "@/ui/tokens/spacing";
import { useTextRoom } from "@/ui/useTextRoom";
import { filtersAtom, orderAtom, shownPlacesAtom } from "./filters";
import NoMatch from "./NoMatch";
import { pickedIdsAtom } from "./selection";

/** Every mounted row is drawn again on each keystroke, so few wait unseen. */
const DRAW_AHEAD = 75;

interface Props {
  selected?: ReadonlySet<string>;
}

/** Keyed by place, rows would move on screen only, and be tabbed and read in the old order. */
const keyByPosition = (_: Place, index: number) => String(index);

const Separator = () => (
  <Divider inset={useTextRoom().isCramped ? space.lg : PLACE_TEXT_INSET} />
);

export default function PlaceList({ selected }: Props) {
  const navigation = useNavigation();
  const store = useStore();
  const { margin } = useTextRoom();
  const list = useRef<FlashListRef<Place>>(null);
  const places = useAtomValue(shownPlacesAtom);
  const { batch, more, reset } = useBatches(places);
  const order = useAtomValue(orderAtom);
  const toggle = useCallback(
    (id: string) => store.set(pickedIdsAtom, ids => toggled(ids ?? [], id)),
    [store],
  );
  const open = useCallback(
    (placeId: string) => navigation.navigate("PlaceDetail", { placeId }),
    [navigation],
  );

  useEffect(() => {
    const restart = () => {
      reset();
      list.current?.scrollToOffset({ offset: 0, animated: false });
    };
    const stops = [
      store.sub(filtersAtom, restart),
      store.sub(orderAtom, restart),
    ];
    return () => {
      for (const stop of stops) stop();
    };
  }, [store, reset]);

  return (
    <View style={[styles.frame, { paddingHorizontal: margin }]}>
      {places.length === 0 ? (
        <NoMatch />
      ) : (
        <Card flush style={styles.card}>
          <FlashList
            key={order.by}
            ref={list}
            data={batch}
            extraData={selected}
            keyExtractor={keyByPosition}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={more}
            drawDistance={DRAW_AHEAD}
            onEndReachedThreshold={2}
            ItemSeparatorComponent={Separator}
            renderItem={({ item }) => (
              <PlaceRow
                place={item}
                remark={
                  order.by === "distance"
                    ? formatDistance(distanceMeters(order.from, item))
                    : undefined
                }
                isSelected={selected?.has(item.id)}
                onPress={selected ? toggle : open}
                onLongPress={toggle}
              />
            )}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, paddingTop: space.sm },
  card: {
    flex: 1,
    overflow: "hidden",
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
