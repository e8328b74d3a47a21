import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useAtomValue, useStore } from "jotai";
import { useCallback, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import PlaceRow, { PLACE_TEXT_INSET } from "@/components/PlaceRow";
import type { Place } from "@/domain/places/schema";
import Card from "@/ui/components/Card";
import Divider from "@/ui/components/Divider";
import { GUTTER, space } from "@/ui/tokens/spacing";
import { filtersAtom, orderAtom, shownPlacesAtom } from "./filters";
import NoMatch from "./NoMatch";

/** The list lays out every row that it is given, so it gets them in batches. */
const BATCH = 50;
/** Every mounted row is drawn again on each keystroke, so few wait unseen. */
const DRAW_AHEAD = 75;

interface Props {
  selected?: readonly string[];
  onToggle: (id: string) => void;
}

const Separator = () => <Divider inset={PLACE_TEXT_INSET} />;

export default function PlaceList({ selected, onToggle }: Props) {
  const navigation = useNavigation();
  const store = useStore();
  const list = useRef<FlashListRef<Place>>(null);
  const places = useAtomValue(shownPlacesAtom);
  const [limit, setLimit] = useState(BATCH);
  const open = useCallback(
    (placeId: string) => navigation.navigate("PlaceDetail", { placeId }),
    [navigation],
  );

  useEffect(() => {
    const restart = () => {
      setLimit(BATCH);
      list.current?.scrollToOffset({ offset: 0, animated: false });
    };
    const stops = [
      store.sub(filtersAtom, restart),
      store.sub(orderAtom, restart),
    ];
    return () => {
      for (const stop of stops) stop();
    };
  }, [store]);

  return (
    <View style={styles.frame}>
      {places.length === 0 ? (
        <NoMatch />
      ) : (
        <Card flush style={styles.card}>
          <FlashList
            ref={list}
            data={places.slice(0, limit)}
            extraData={selected}
            keyExtractor={place => place.id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() =>
              setLimit(now => Math.min(now * 2, Math.max(now, places.length)))
            }
            drawDistance={DRAW_AHEAD}
            onEndReachedThreshold={2}
            ItemSeparatorComponent={Separator}
            renderItem={({ item }) => (
              <PlaceRow
                place={item}
                isSelected={selected?.includes(item.id)}
                onPress={selected ? onToggle : open}
                onLongPress={onToggle}
              />
            )}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, paddingHorizontal: GUTTER, paddingTop: space.sm },
  card: {
    flex: 1,
    overflow: "hidden",
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
