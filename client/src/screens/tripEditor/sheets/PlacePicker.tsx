import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { atom, useAtom, useAtomValue } from "jotai";
import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import FilterChips from "@/components/FilterChips";
import PlaceRow from "@/components/PlaceRow";
import { BUILT_IN } from "@/domain/categories/builtIn";
import type { Place } from "@/domain/places/schema";
import { filterPlaces, NO_FILTERS } from "@/domain/places/search/filter";
import { NEWEST_FIRST, sortPlaces } from "@/domain/places/search/sort";
import { listName } from "@/domain/trips/dates";
import { anchorsOf, nearestFirst } from "@/domain/trips/nearby";
import { counted, formatCount, formatDistance } from "@/domain/wording";
import { useBatches } from "@/hooks/useBatches";
import { useSelection } from "@/hooks/useSelection";
import { useEditor } from "@/screens/tripEditor/editor";
import { categoriesAtom, placesAtom } from "@/store/atoms";
import Button from "@/ui/components/Button";
import SearchBox from "@/ui/components/SearchBox";
import Sheet from "@/ui/components/Sheet";
import Text from "@/ui/components/Text";
import { GUTTER, space } from "@/ui/tokens/spacing";

/** Further off than this, a distance says less than the city does. */
const TOLD_METERS = 200_000;

interface Props {
  title: string;
  subtitle: string;
  /** The places nearest to this list come first. */
  dayIndex: number | null;
  putsStaysFirst?: boolean;
  onPickOne?: (place: Place) => void;
  onPickMany?: (ids: readonly string[]) => void;
}

export default function PlacePicker({
  dayIndex,
  putsStaysFirst,
  onPickOne,
  onPickMany,
  ...titles
}: Props) {
  const navigation = useNavigation();
  const editor = useEditor();
  const [plan] = useState(editor.plan);
  const all = useAtomValue(placesAtom);
  const categories = useAtomValue(categoriesAtom);
  const [filtersAtom] = useState(() => atom(NO_FILTERS));
  const [filters, setFilters] = useAtom(filtersAtom);
  const { selected = [], setSelected, toggle } = useSelection();
  const list = useRef<FlashListRef<Place>>(null);

  const { ordered, remarks, used } = useMemo(() => {
    const used = new Map(
      [...plan.backup, ...plan.days.flatMap(day => day.stops)].map(
        ({ stop }) => [stop.placeId, stop.dayIndex],
      ),
    );
    const anchors = anchorsOf(plan, dayIndex);
    const near = anchors.length > 0 ? nearestFirst(all, anchors) : undefined;
    const places =
      near?.map(({ item }) => item) ?? sortPlaces(all, NEWEST_FIRST);
    // What is already planned would otherwise always be the nearest.
    const leads = (place: Place) =>
      putsStaysFirst
        ? place.categoryId === BUILT_IN.stay.id
        : !used.has(place.id) ||
          (dayIndex !== null && used.get(place.id) === null);
    return {
      used,
      ordered: [
        ...places.filter(leads),
        ...places.filter(place => !leads(place)),
      ],
      remarks: new Map(
        near
          ?.filter(({ meters }) => meters > 0 && meters < TOLD_METERS)
          .map(({ item, meters }) => [item.id, meters]),
      ),
    };
  }, [all, plan, dayIndex, putsStaysFirst]);
  const places = useMemo(
    () => filterPlaces(ordered, filters, categories).places,
    [ordered, filters, categories],
  );
  const { batch, more } = useBatches(places);
  // biome-ignore lint/correctness/useExhaustiveDependencies: a new search starts at the top
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [filters],
  );

  function remarkOn({ id }: Place) {
    const [meters, where] = [remarks.get(id), used.get(id)];
    return [
      meters && formatDistance(meters),
      where !== undefined && listName(where),
    ]
      .filter(Boolean)
      .join(" · ");
  }

  const fresh = onPickMany
    ? places.filter(({ id }) => !used.has(id) && id !== plan.home?.id)
    : [];
  return (
    <Sheet
      holdsList
      {...titles}
      onClose={() => editor.show()}
      footer={
        onPickMany && (
          <View style={styles.footer}>
            <Button
              label={`Select all ${formatCount(fresh.length)}`}
              tone="link"
              size="medium"
              disabled={fresh.length === 0}
              onPress={() =>
                setSelected([
                  ...new Set([...selected, ...fresh.map(({ id }) => id)]),
                ])
              }
            />
            <Button
              label={`Add ${counted(selected.length, "stop")}`}
              disabled={selected.length === 0}
              style={styles.fill}
              onPress={() => onPickMany(selected)}
            />
          </View>
        )
      }
    >
      <SearchBox
        label="Search saved places"
        placeholder="Search saved places"
        value={filters.query}
        onChangeText={query => setFilters({ ...filters, query })}
        style={styles.search}
      />
      <FilterChips filtersAtom={filtersAtom} />
      {places.length === 0 && (
        <View style={styles.empty}>
          <Text tone="secondary" centered>
            {all.length === 0
              ? "You have no saved places yet."
              : "No saved place matches."}
          </Text>
          <Button
            label="Save a new place"
            tone="neutral"
            onPress={() => navigation.navigate("AddPlace", { mode: "manual" })}
          />
        </View>
      )}
      <FlashList
        ref={list}
        data={batch}
        extraData={selected}
        keyExtractor={place => place.id}
        onEndReached={more}
        onEndReachedThreshold={2}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.rows}
        renderItem={({ item }) => (
          <PlaceRow
            place={item}
            remark={remarkOn(item)}
            isSelected={selected.includes(item.id)}
            onPress={onPickOne ? () => onPickOne(item) : toggle}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: space.xs },
  rows: { paddingHorizontal: space.sm },
  empty: { padding: GUTTER, gap: space.lg },
  footer: { flexDirection: "row", gap: space.xl },
  fill: { flex: 1 },
});
